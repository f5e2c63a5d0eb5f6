import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.sm },
  frame: {
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.highlight, boxShadow: shadows.selection },
  invalid: { borderColor: colors.danger },
  input: {
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.lg,
    color: colors.text,
    fontSize: 16,
    fontWeight: '500',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    paddingTop: spacing.md,
    paddingBottom: 0,
    textAlignVertical: 'top',
  },
  counter: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    fontVariant: ['tabular-nums'],
  },
});
