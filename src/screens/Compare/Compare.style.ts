import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  frame: { borderRadius: radii.card, backgroundColor: colors.tile, overflow: 'hidden' },
  letter: { position: 'absolute', bottom: 10, left: 10 },
  tableRow: { marginHorizontal: spacing.lg, paddingVertical: spacing.md },
  separated: { borderTopWidth: 1, borderColor: colors.border },
  values: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
  secondValue: { textAlign: 'right' },
});
