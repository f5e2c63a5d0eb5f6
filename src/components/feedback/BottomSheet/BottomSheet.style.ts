import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.md,
  },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
});
