import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  // The corners are rounded outside the captured view, because a JPEG has no transparency.
  frame: { borderRadius: radii.dialog, overflow: 'hidden' },
  card: { padding: spacing.sm, backgroundColor: colors.paper },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  body: { paddingHorizontal: 10 },
  colorRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  swatch: {
    width: 52,
    height: 52,
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.paperBorder,
  },
  colorText: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  before: { alignItems: 'center', gap: spacing.xxs },
  beforeImage: { borderRadius: radii.sm },
  section: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.paperBorder },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  detail: { flexGrow: 1, maxWidth: '100%' },
});
