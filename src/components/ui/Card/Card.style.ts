import { StyleSheet } from 'react-native';

import { colors, radii } from '../../../theme';

export const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
