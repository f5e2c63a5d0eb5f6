import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  illustration: { alignItems: 'center' },
  frame: {
    marginBottom: -44,
    padding: spacing.sm,
    borderRadius: radii.card + spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    boxShadow: shadows.glow,
  },
  photo: { width: 196, height: 236, borderRadius: radii.card },
  compactPhoto: { width: 112, height: 112 },
  text: { maxWidth: 320 },
  charge: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.md },
  tips: {
    alignSelf: 'stretch',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
});
