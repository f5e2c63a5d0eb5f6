import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: {
    flexGrow: 1,
    minWidth: 76,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  separated: { borderLeftWidth: 1, borderColor: colors.border },
  inlineAction: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
