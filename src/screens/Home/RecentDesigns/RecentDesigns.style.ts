import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  thumbnail: { borderRadius: radii.button, overflow: 'hidden' },
  emptyCard: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 10 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  illustration: { width: 84, height: 84, borderRadius: radii.md },

  emptyText: { flexShrink: 1, gap: spacing.xxs },
});
