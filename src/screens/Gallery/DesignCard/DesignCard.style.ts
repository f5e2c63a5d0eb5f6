import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
  text: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  title: { marginRight: 24 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.highlight,
  },
  selectionMark: {
    position: 'absolute',
    top: 10,
    right: 10,
    borderWidth: 2,
    borderColor: colors.white,
  },
  favorite: { position: 'absolute', right: 0 },
});
