import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes } from '../../../theme';

export const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    backgroundColor: colors.backdrop,
    overflow: 'hidden',
  },
  dialogBackdrop: { justifyContent: 'center', paddingHorizontal: sizes.screenMargin },
  sheetBackdrop: { justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
  content: { width: '100%', flexShrink: 1 },
  dialog: { maxWidth: sizes.maxDialogWidth, borderRadius: radii.dialog, boxShadow: shadows.glow },
  sheet: { maxWidth: sizes.maxContentWidth },
});
