import type { Size } from '../../../src/types';

/** Scales `size` down, never up, until its longer side is at most `maxSide`. */
export function fitSize({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
