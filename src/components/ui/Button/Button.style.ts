import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { boxShadow: shadows.button },
  secondary: { backgroundColor: colors.card },
  danger: { boxShadow: shadows.floating },
  // A separate layer, so that the border lies over the gradient.
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
