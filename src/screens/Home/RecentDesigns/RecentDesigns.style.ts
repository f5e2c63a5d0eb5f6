import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  thumbnail: { borderRadius: radii.button, overflow: 'hidden' },
  emptyCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: 14 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  illustration: { width: 108, height: 108 },
  narrowIllustration: { width: 84, height: 84 },
  emptyText: { flexShrink: 1, gap: spacing.xs },
});
