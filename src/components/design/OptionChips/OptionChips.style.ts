import { StyleSheet } from 'react-native';

import { colors, radii } from '../../../theme';

export const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 9,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  empty: {
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: 'transparent',
  },
  swatch: {
    width: 24,
    height: 24,
    justifyContent: 'center',
    marginLeft: -5,
    borderRadius: radii.pill,
    backgroundColor: colors.tile,
  },
});
