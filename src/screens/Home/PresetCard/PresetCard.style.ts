import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    width: 132,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: 10,
    borderRadius: radii.card,
  },
  wideTile: { width: 230 },
  tag: { alignSelf: 'flex-start' },
});
