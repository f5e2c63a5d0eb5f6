import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    borderRadius: radii.dialog,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.xxl },
  badge: { marginBottom: spacing.sm },
  message: { marginBottom: spacing.md },
});
