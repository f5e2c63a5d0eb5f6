import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  summary: { gap: spacing.xxs, padding: spacing.lg },
  track: {
    height: 6,
    marginTop: 10,
    marginBottom: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  remaining: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.gold },
  quota: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
