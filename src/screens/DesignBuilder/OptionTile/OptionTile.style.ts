import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  pressable: { flexGrow: 1 },
  ring: {
    position: 'absolute',
    inset: -5,
    borderRadius: radii.button + 5,
    borderWidth: 2.5,
    borderColor: colors.highlight,
    boxShadow: shadows.selection,
  },
  tile: { flexGrow: 1, paddingTop: spacing.sm, paddingBottom: 6, paddingHorizontal: 3 },
  text: { flexGrow: 1, justifyContent: 'center', minHeight: 22 },
  label: { fontSize: 12.5, lineHeight: 15, letterSpacing: -0.3 },
  trendMark: {
    position: 'absolute',
    top: 6,
    left: 6,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
  selectionMark: { position: 'absolute', top: 4, right: 4 },
});
