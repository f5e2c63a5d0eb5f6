import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
  guideCard: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  stacked: { flexDirection: 'column' },
  column: { flex: 1 },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: spacing.xs },
  recentPhoto: { width: 80, height: 96, borderRadius: radii.button },
  sample: {
    aspectRatio: 1,
    borderRadius: radii.card,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
  // Samples are 3:4, with the nails in the upper part.
  sampleImage: { position: 'absolute', top: '-4%', width: '100%', height: '133%' },
});
