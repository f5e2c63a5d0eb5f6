import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../../theme';

export const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  overlay: { backgroundColor: colors.scrim },
  plain: { backgroundColor: 'transparent' },
});
