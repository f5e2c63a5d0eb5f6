import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  tab: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    paddingTop: 15,
  },
  halfWidthTab: { flexBasis: '40%' },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  chosenBar: { backgroundColor: colors.borderStrong },
  currentBar: { backgroundColor: colors.highlight, boxShadow: shadows.selection },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  currentLabel: { fontWeight: '800' },
});
