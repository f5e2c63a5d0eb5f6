import { StyleSheet } from 'react-native';

import { colors, radii } from '../../../theme';

export const styles = StyleSheet.create({
  tile: {
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
});
