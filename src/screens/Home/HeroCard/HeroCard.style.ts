import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.card },
  image: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
  body: {
    padding: 14,
    paddingBottom: spacing.xxs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  balance: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  balanceText: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  balanceFont: { fontSize: 14, lineHeight: 19 },
  link: { marginLeft: 'auto' },
});
