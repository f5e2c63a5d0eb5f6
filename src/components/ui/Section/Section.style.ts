import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  headingAlone: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  headingWithAction: { marginTop: -spacing.xs },
});
