import { StyleSheet } from 'react-native';

import { colors, radii, shadows } from '../../../theme';

export const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    padding: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.scrim,
    boxShadow: shadows.glow,
  },
  disc: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
});
