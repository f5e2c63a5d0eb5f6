import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../../theme';

export const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 15,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.white },
  selectedTrend: { backgroundColor: colors.gold },
  label: { fontSize: 14 },
});
