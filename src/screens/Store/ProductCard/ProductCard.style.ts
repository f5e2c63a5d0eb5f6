import { StyleSheet } from 'react-native';

import { colors, shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  card: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
  },
  selected: { borderColor: colors.highlight, boxShadow: shadows.selection },
  content: { flex: 1, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  description: { flexShrink: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  price: { alignItems: 'flex-end' },
});
