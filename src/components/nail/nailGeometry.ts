import type { NailLength, NailShape, PhotoKind, Point } from '../../types';

// Nail coordinates: the origin is the middle of the cuticle, and the tip is at y = -height.

export const NAIL_WIDTH = 100;

const HALF_WIDTH = NAIL_WIDTH / 2;
const CUTICLE_CURVE_HEIGHT = 42;
const SAMPLES_PER_CURVE = 14;

const BED_LENGTHS: Record<PhotoKind, number> = { hand: 124, foot: 96 };

/** The free edge as a fraction of the bed length. */
const FREE_EDGE_RATIOS: Record<PhotoKind, Record<NailLength, number>> = {
  hand: { short: 0.15, medium: 0.5, long: 0.8, xlong: 1.15 },
  foot: { short: 0.04, medium: 0.16, long: 0.3, xlong: 0.46 },
};

/** The last three points of a cubic Bézier curve. */
type Curve = [control1: Point, control2: Point, end: Point];
type TipCurve = [x1: number, y1: number, x2: number, y2: number, x: number, y: number];

interface TipProfile {
  maxTaperLength: number;
  /** The tip's right half. `y` runs from 0 at the start of the taper to 1 at the tip. */
  curves: TipCurve[];
  /** How far the smile line of a French tip descends at the side walls. */
  smileDepth: number;
}

const TIP_PROFILES: Record<NailShape, TipProfile> = {
  almond: { maxTaperLength: 150, smileDepth: 22, curves: [[50, 0.42, 25, 1, 0, 1]] },
  oval: { maxTaperLength: 68, smileDepth: 18, curves: [[50, 0.6, 28, 1, 0, 1]] },
  squoval: { maxTaperLength: 30, smileDepth: 13, curves: [[50, 0.85, 38, 1, 0, 1]] },
  coffin: {
    maxTaperLength: 150,
    smileDepth: 20,
    curves: [
      [50, 0.3, 38, 0.68, 30, 0.95],
      [28.5, 1, 26, 1, 0, 1],
    ],
  },
  stiletto: {
    maxTaperLength: 185,
    smileDepth: 26,
    curves: [
      [50, 0.34, 24, 0.7, 4, 0.98],
      [2.5, 1, 1, 1, 0, 1],
    ],
  },
};

export interface NailGeometry {
  height: number;
  bedLength: number;
  smileDepth: number;
  /** The right half of the outline, from the cuticle to the tip. */
  side: Point[];
}

function sampleCurve(start: Point, [control1, control2, end]: Curve): Point[] {
  return Array.from({ length: SAMPLES_PER_CURVE }, (_, index) => {
    const t = (index + 1) / SAMPLES_PER_CURVE;
    const interpolate = (axis: keyof Point) =>
      (1 - t) ** 3 * start[axis] +
      3 * (1 - t) ** 2 * t * control1[axis] +
      3 * (1 - t) * t ** 2 * control2[axis] +
      t ** 3 * end[axis];
    return { x: interpolate('x'), y: interpolate('y') };
  });
}

export function getNailHeight(kind: PhotoKind, length: NailLength): number {
  return BED_LENGTHS[kind] * (1 + FREE_EDGE_RATIOS[kind][length]);
}

export function createNailGeometry(
  kind: PhotoKind,
  shape: NailShape,
  length: NailLength,
): NailGeometry {
  const height = getNailHeight(kind, length);
  const profile = TIP_PROFILES[shape];
  const taperLength = Math.min(profile.maxTaperLength, height - CUTICLE_CURVE_HEIGHT);
  const getTipPoint = (x: number, progress: number): Point => ({
    x,
    y: taperLength * (1 - progress) - height,
  });
  const wallStart = { x: HALF_WIDTH, y: -CUTICLE_CURVE_HEIGHT };
  const wallEnd = getTipPoint(HALF_WIDTH, 0);
  const curves: Curve[] = [
    [{ x: 31, y: 0 }, { x: HALF_WIDTH, y: -13 }, wallStart],
    [wallStart, wallEnd, wallEnd],
    ...profile.curves.map(([x1, y1, x2, y2, x, y]): Curve => [
      getTipPoint(x1, y1),
      getTipPoint(x2, y2),
      getTipPoint(x, y),
    ]),
  ];

  let start: Point = { x: 0, y: 0 };
  const side = [start];
  for (const curve of curves) {
    side.push(...sampleCurve(start, curve));
    start = curve[2];
  }
  return { height, bedLength: BED_LENGTHS[kind], smileDepth: profile.smileDepth, side };
}

/** The outline's distance from the nail's axis at `y`, or 0 beyond either end. */
function getHalfWidth({ side }: NailGeometry, y: number): number {
  const index = side.findIndex(point => point.y <= y);
  const lower = side[index - 1];
  const upper = side[index];
  if (!lower || !upper) {
    return 0;
  }
  return lower.x + ((upper.x - lower.x) * (y - lower.y)) / (upper.y - lower.y);
}

function formatSymmetricPath(side: Point[]): string {
  const mirroredSide = side.map(({ x, y }) => ({ x: -x, y })).reverse();
  const points = [...side, ...mirroredSide].map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${points.join('L')}`;
}

export function createOutlinePath(geometry: NailGeometry): string {
  return `${formatSymmetricPath(geometry.side)}Z`;
}

/** The area beyond a smile line whose centre lies `tipLength` below the tip. */
export function createTipPath(geometry: NailGeometry, tipLength: number): string {
  const centerY = tipLength - geometry.height;
  const wallY = centerY + geometry.smileDepth;
  const halfWidth = getHalfWidth(geometry, wallY);
  const side = [{ x: halfWidth, y: wallY }, ...geometry.side.filter(({ y }) => y < wallY)];
  const controlX = halfWidth * 0.55;
  const controlY = centerY - geometry.smileDepth / 3;
  const smileLine = `C${-controlX} ${controlY} ${controlX} ${controlY} ${halfWidth} ${wallY}`;
  return `${formatSymmetricPath(side)}${smileLine}Z`;
}

/** A window's reflection that follows the left wall and tapers towards the cuticle. */
export function createHighlightPath(geometry: NailGeometry): string {
  const top = -geometry.height * 0.82;
  const middle = -geometry.height * 0.56;
  const bottom = -geometry.height * 0.16;
  const topX = -getHalfWidth(geometry, top) * 0.52;
  const middleX = -getHalfWidth(geometry, middle) * 0.78;
  return (
    `M${topX - 3} ${top}Q${middleX - 5} ${middle} -32 ${bottom}` +
    `Q${middleX + 11} ${middle} ${topX + 4} ${top + 2}Q${topX + 3} ${top - 6} ${topX - 3} ${top}Z`
  );
}

/** A thin secondary reflection along the right wall. */
export function createRimLightPath(geometry: NailGeometry): string {
  const top = -geometry.height * 0.46;
  return `M${getHalfWidth(geometry, top) * 0.76} ${top}Q43 ${top * 0.55} 28 -20`;
}
