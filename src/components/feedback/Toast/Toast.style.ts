import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
});
