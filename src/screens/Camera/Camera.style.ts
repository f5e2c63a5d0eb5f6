import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: spacing.md },
  viewfinder: {
    flex: 1,
    borderRadius: radii.dialog,
    backgroundColor: colors.black,
    overflow: 'hidden',
  },
  guide: { position: 'absolute', inset: spacing.lg, pointerEvents: 'none' },
  photo: { position: 'absolute', inset: 0, backgroundColor: colors.black },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  torch: { width: sizes.touchTarget },
  shutter: {
    width: 76,
    height: 76,

    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.highlight,
  },
  shutterDisc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.white },
  reviewActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingVertical: 10 },
  reviewButton: { flexGrow: 1, minWidth: 130 },
});
