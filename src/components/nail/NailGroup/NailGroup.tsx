import { useId } from 'react';
import { Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { getNailColor } from '../../../data/colors';
import { colors } from '../../../theme';
import type { DesignOptions, NailStyle, PhotoKind } from '../../../types';
import {
  createHighlightPath,
  createNailGeometry,
  createOutlinePath,
  createRimLightPath,
  createTipPath,
  NAIL_WIDTH,
  type NailGeometry,
} from '../nailGeometry';
import {
  createPolishGradient,
  CURVATURE_GRADIENT,
  HIGHLIGHT_GRADIENT,
  type PolishGradient,
} from '../polishGradients';

const SHADOW_COLOR = '#5A2E24';
/** Stacked translucent strokes stand in for a blur filter, which is slow on phones. */
const SHADOW_STROKE_WIDTHS = [14, 8, 2];
const SPECKLE_COUNT = 22;

function renderGradient(id: string, gradient: PolishGradient, { height }: NailGeometry) {
  const stops = gradient.stops.map(([offset, color, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  return gradient.type === 'linear' ? (
    // In bounding box units, a diagonal gradient has one angle on phones and another in browsers.
    <LinearGradient
      id={id}
      gradientUnits="userSpaceOnUse"
      x1={(gradient.x1 - 0.5) * NAIL_WIDTH}
      y1={(gradient.y1 - 1) * height}
      x2={(gradient.x2 - 0.5) * NAIL_WIDTH}
      y2={(gradient.y2 - 1) * height}
    >
      {stops}
    </LinearGradient>
  ) : (
    <RadialGradient id={id} cx={gradient.cx} cy={gradient.cy} r={gradient.r}>
      {stops}
    </RadialGradient>
  );
}

/** Dots scattered along the cat-eye's diagonal band. */
function createSpecklePath({ height }: NailGeometry): string {
  return Array.from({ length: SPECKLE_COUNT }, (_, index) => {
    const progress = index / SPECKLE_COUNT - 0.55;
    const x = progress * height * 0.24 + Math.sin(index * 12.9) * 9;
    return `M${x} ${-height * (0.5 + progress * 0.48)}h0.1`;
  }).join('');
}

function renderStyleDetail(style: NailStyle, geometry: NailGeometry) {
  const freeEdgeLength = geometry.height - geometry.bedLength;
  switch (style) {
    case 'french':
      return <Path d={createTipPath(geometry, 16 + freeEdgeLength * 0.5)} fill={colors.white} />;
    case 'micro_french':
      return <Path d={createTipPath(geometry, 10 + freeEdgeLength * 0.1)} fill={colors.white} />;
    case 'jelly':
      return (
        <Path d={createTipPath(geometry, 8 + freeEdgeLength)} fill={colors.white} opacity={0.22} />
      );
    case 'cat_eye':
      return (
        <Path
          d={createSpecklePath(geometry)}
          stroke={colors.white}
          strokeOpacity={0.7}
          strokeWidth={1.7}
          strokeLinecap="round"
        />
      );
    default:
      return null;
  }
}

interface NailGroupProps {
  kind: PhotoKind;
  options: DesignOptions;
  /** One SVG transform for each nail. An untransformed nail is 100 wide, with its cuticle at 0, 0. */
  transforms: readonly string[];
}

/** Glossy nails of one design. Render it inside an `Svg`. */
export function NailGroup({ kind, options, transforms }: NailGroupProps) {
  const id = useId();
  const geometry = createNailGeometry(kind, options.shape, options.length);
  const outline = createOutlinePath(geometry);
  const polish = createPolishGradient(options.style, getNailColor(options.colorId).hex);

  const layers = (
    <>
      {SHADOW_STROKE_WIDTHS.map(strokeWidth => (
        <Path
          key={strokeWidth}
          d={outline}
          transform="translate(4 6)"
          fill={SHADOW_COLOR}
          fillOpacity={0.045}
          stroke={SHADOW_COLOR}
          strokeOpacity={0.035}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      ))}
      <Path d={outline} fill={`url(#${id}polish)`} />
      {renderStyleDetail(options.style, geometry)}
      <Path
        d={outline}
        fill={`url(#${id}curvature)`}
        stroke={SHADOW_COLOR}
        strokeOpacity={0.25}
        strokeWidth={1.2}
      />
      <Path d={createHighlightPath(geometry)} fill={`url(#${id}highlight)`} />
      <Path
        d={createRimLightPath(geometry)}
        fill="none"
        stroke={colors.white}
        strokeOpacity={0.36}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </>
  );

  return (
    <G>
      <Defs>
        {renderGradient(`${id}polish`, polish, geometry)}
        {renderGradient(`${id}curvature`, CURVATURE_GRADIENT, geometry)}
        {renderGradient(`${id}highlight`, HIGHLIGHT_GRADIENT, geometry)}
      </Defs>
      {transforms.map(transform => (
        <G key={transform} transform={transform}>
          {layers}
        </G>
      ))}
    </G>
  );
}
