import { useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { createNailGeometry, createOutlinePath } from '../../components/nail/nailGeometry';
import { colors } from '../../theme';
import type { PhotoKind } from '../../types';
import { GUIDE_HEIGHT, GUIDE_OUTLINES, GUIDE_WIDTH } from './guideOutlines';

const NAIL_PATHS: Record<PhotoKind, string> = {
  hand: createOutlinePath(createNailGeometry('hand', 'almond', 'medium')),
  foot: createOutlinePath(createNailGeometry('foot', 'squoval', 'short')),
};

const CORNER_BRACKETS =
  'M-24 46V26q0-18 18-18h20M314 46V26q0-18-18-18h-20' +
  'M-24 354v20q0 18 18 18h20M314 354v20q0 18-18 18h-20';

interface GuideIllustrationProps {
  kind: PhotoKind;
  /** Draws lines only, so that the camera's live view shows through. */
  isOverlay?: boolean;
  /** The outlines are of a right hand and foot. */
  isMirrored?: boolean;
}

/** The pose for a good photo. Fills its parent. */
export function GuideIllustration({
  kind,
  isOverlay = false,
  isMirrored = false,
}: GuideIllustrationProps) {
  const id = useId();
  const { path, nailTransforms } = GUIDE_OUTLINES[kind];
  const margin = isOverlay ? 0 : 30;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${-margin} 0 ${GUIDE_WIDTH + 2 * margin} ${GUIDE_HEIGHT}`}
    >
      <Defs>
        <LinearGradient id={`${id}fill`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.highlight} stopOpacity={0.45} />
          <Stop offset={0.95} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id={`${id}stroke`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.6} stopColor={colors.white} />
          <Stop offset={1} stopColor={colors.white} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G transform={isMirrored ? `translate(${GUIDE_WIDTH} 0) scale(-1 1)` : undefined}>
        {isOverlay ? (
          <Path
            d={path}
            fill="none"
            stroke={colors.background}
            strokeOpacity={0.3}
            strokeWidth={4.5}
          />
        ) : (
          <Path
            d={CORNER_BRACKETS}
            fill="none"
            stroke={colors.plum}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
        <Path
          d={path}
          fill={isOverlay ? 'none' : `url(#${id}fill)`}
          stroke={`url(#${id}stroke)`}
          strokeWidth={isOverlay ? 2 : 2.8}
          strokeLinejoin="round"
        />
        {!isOverlay &&
          nailTransforms.map(transform => (
            <Path key={transform} d={NAIL_PATHS[kind]} transform={transform} fill="#FFE6F8" />
          ))}
      </G>
    </Svg>
  );
}
