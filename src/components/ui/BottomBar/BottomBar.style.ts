import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  bar: { paddingTop: spacing.md },
  raised: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    overflow: 'hidden',
  },
});
