import type { Rectangle, Size } from '../../types';

/** The thumbnail's side as a multiple of the longer side of the nails' bounds. */
const PADDING_FACTOR = 1.25;
/** Keeps a single small nail from being enlarged until it blurs. */
const MIN_SIDE = 400;

function getCenteredOffset(center: number, length: number, limit: number): number {
  return Math.round(Math.min(Math.max(center - length / 2, 0), limit - length));
}

/** Returns a region of the image that contains `nailBounds`, square if the image allows it. */
export function getThumbnailRegion(nailBounds: Rectangle, imageSize: Size): Rectangle {
  const boundsSide = Math.max(nailBounds.width, nailBounds.height);
  const paddedSide = Math.max(Math.round(boundsSide * PADDING_FACTOR), MIN_SIDE);
  const side = Math.max(Math.min(paddedSide, imageSize.width, imageSize.height), boundsSide);
  const width = Math.min(side, imageSize.width);
  const height = Math.min(side, imageSize.height);
  return {
    left: getCenteredOffset(nailBounds.left + nailBounds.width / 2, width, imageSize.width),
    top: getCenteredOffset(nailBounds.top + nailBounds.height / 2, height, imageSize.height),
    width,
    height,
  };
}
