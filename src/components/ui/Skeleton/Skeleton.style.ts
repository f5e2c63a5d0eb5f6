import { StyleSheet } from 'react-native';

import { colors, radii } from '../../../theme';

export const styles = StyleSheet.create({
  skeleton: {
    borderRadius: radii.button,
    backgroundColor: colors.border,
    opacity: 0.55,
    overflow: 'hidden',
  },
});
