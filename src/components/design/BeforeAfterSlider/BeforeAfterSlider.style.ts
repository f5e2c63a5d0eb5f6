import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  layers: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  image: { position: 'absolute' },
  label: { position: 'absolute', paddingHorizontal: 10, paddingVertical: spacing.xs },
  topLabel: { top: spacing.md },
  before: { left: spacing.md },
  after: { right: spacing.md },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  handle: {
    position: 'absolute',
    top: '76%',
    left: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginTop: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
});
