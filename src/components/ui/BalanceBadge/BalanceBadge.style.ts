import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../../theme';

export const styles = StyleSheet.create({
  badge: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 9,
    paddingRight: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.goldBorder,
    backgroundColor: colors.scrim,
  },
  count: { flexShrink: 0, fontWeight: '800', fontVariant: ['tabular-nums'] },
});
