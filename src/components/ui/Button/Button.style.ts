import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  button: { borderRadius: radii.button },
  primary: { boxShadow: shadows.button },
  secondary: { backgroundColor: colors.card },
  danger: { boxShadow: shadows.floating },
  content: {
    flexGrow: 1,
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
