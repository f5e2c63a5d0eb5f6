import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, sizes } from '../theme';

const COMPACT_HEIGHT = 700;
const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

export function useLayoutMetrics() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** The width inside the screen margins. */
    contentWidth: Math.min(width, sizes.maxContentWidth) - 2 * sizes.screenMargin,
    windowHeight: height,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isCompact: height < COMPACT_HEIGHT,
    isNarrow: width < NARROW_WIDTH,
    isWide: width >= sizes.maxContentWidth,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
