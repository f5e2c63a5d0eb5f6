import { StyleSheet } from 'react-native';

import { colors, radii } from '../../../theme';

export const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.plum,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.white, backgroundColor: colors.accent },
});
