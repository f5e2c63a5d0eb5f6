import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  glow: { marginBottom: spacing.xl, borderRadius: radii.dialog, boxShadow: shadows.glow },
  frame: { borderRadius: radii.dialog, overflow: 'hidden' },
  photo: { aspectRatio: 0.75 },
  track: {
    width: 200,
    height: 6,
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
});
