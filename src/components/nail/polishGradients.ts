import { adjustHue, darken, lighten, mix, saturate, toHex } from 'color2k';

import { colors } from '../../theme';
import type { NailStyle } from '../../types';

export type GradientStop = [offset: number, color: string, opacity?: number];

/** Coordinates are fractions of the nail's bounding box, with the tip at y = 0. */
export type PolishGradient =
  | { type: 'linear'; x1: number; y1: number; x2: number; y2: number; stops: GradientStop[] }
  | { type: 'radial'; cx: number; cy: number; r: number; stops: GradientStop[] };

const NATURAL_NAIL = '#F0C9BC';
const PEARL = '#FFF4EE';
const SHADE = '#2A0410';

const LEFT_TO_RIGHT = { type: 'linear', x1: 0, y1: 0, x2: 1, y2: 0 } as const;
const CUTICLE_TO_TIP = { type: 'linear', x1: 0, y1: 1, x2: 0, y2: 0 } as const;

/** Darkens the side walls and lightens the crown, so that any polish looks curved. */
export const CURVATURE_GRADIENT: PolishGradient = {
  ...LEFT_TO_RIGHT,
  stops: [
    [0, SHADE, 0.2],
    [0.16, SHADE, 0],
    [0.17, colors.white, 0],
    [0.33, colors.white, 0.17],
    [0.55, colors.white, 0],
    [0.68, SHADE, 0],
    [1, SHADE, 0.24],
  ],
};

export const HIGHLIGHT_GRADIENT: PolishGradient = {
  ...CUTICLE_TO_TIP,
  stops: [
    [0.16, colors.white, 0.1],
    [0.64, colors.white, 0.92],
    [0.84, colors.white, 0.95],
  ],
};

function mixHex(color: string, otherColor: string, weight: number): string {
  return toHex(mix(color, otherColor, weight));
}

export function createPolishGradient(style: NailStyle, hex: string): PolishGradient {
  switch (style) {
    case 'plain':
    case 'french':
    case 'micro_french':
      return {
        ...LEFT_TO_RIGHT,
        stops: [
          [0, hex],
          [1, hex],
        ],
      };
    case 'chrome_glazed':
      return {
        ...LEFT_TO_RIGHT,
        y1: 0.45,
        y2: 0.55,
        stops: [
          [0.05, mixHex(hex, PEARL, 0.15)],
          [0.26, mixHex(hex, '#FFE9D6', 0.5)],
          [0.44, mixHex(hex, PEARL, 0.86)],
          [0.62, mixHex(hex, '#FFB8DC', 0.34)],
          [0.82, mixHex(hex, '#C4C0FF', 0.56)],
          [1, mixHex(hex, PEARL, 0.2)],
        ],
      };
    case 'jelly': {
      const tint = toHex(saturate(hex, 0.15));
      return {
        type: 'radial',
        cx: 0.5,
        cy: 0.5,
        r: 0.6,
        stops: [
          [0, mixHex(lighten(tint, 0.08), NATURAL_NAIL, 0.3)],
          [0.7, mixHex(lighten(tint, 0.05), NATURAL_NAIL, 0.16)],
          [1, tint],
        ],
      };
    }
    case 'milky':
      return {
        type: 'radial',
        cx: 0.48,
        cy: 0.58,
        r: 0.6,
        stops: [
          [0, mixHex(hex, '#FBE9E4', 0.72)],
          [1, mixHex(hex, colors.white, 0.42)],
        ],
      };
    case 'aura':
      return {
        type: 'radial',
        cx: 0.5,
        cy: 0.55,
        r: 0.47,
        stops: [
          [0.08, hex],
          [0.45, mixHex(hex, PEARL, 0.34)],
          [0.8, mixHex(hex, PEARL, 0.72)],
          [1, mixHex(hex, PEARL, 0.8)],
        ],
      };
    case 'cat_eye':
      return {
        type: 'linear',
        x1: 0,
        y1: 0.36,
        x2: 1,
        y2: 0.64,
        stops: [
          [0.05, mixHex(darken(hex, 0.1), SHADE, 0.35)],
          [0.36, hex],
          [0.5, mixHex(lighten(adjustHue(hex, 6), 0.25), PEARL, 0.45)],
          [0.64, hex],
          [0.95, mixHex(darken(hex, 0.1), SHADE, 0.42)],
        ],
      };
    case 'ombre':
      return {
        ...CUTICLE_TO_TIP,
        stops: [
          [0.12, NATURAL_NAIL],
          [0.48, mixHex(hex, NATURAL_NAIL, 0.48)],
          [0.85, hex],
        ],
      };
  }
}
