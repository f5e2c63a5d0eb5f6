import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  trailing: { justifyContent: 'flex-end', gap: spacing.sm },
  intrinsic: { flexBasis: 'auto' },
});
