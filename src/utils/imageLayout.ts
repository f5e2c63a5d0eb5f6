import type { Point, Rectangle, Size } from '../types';

const DEFAULT_MARGIN_RATIO = 0.06;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function addMargin(focus: Rectangle, image: Size, marginRatio: number): Rectangle {
  const margin = Math.max(focus.width, focus.height) * marginRatio;
  const left = Math.max(focus.left - margin, 0);
  const top = Math.max(focus.top - margin, 0);
  return {
    left,
    top,
    width: Math.min(focus.left + focus.width + margin, image.width) - left,
    height: Math.min(focus.top + focus.height + margin, image.height) - top,
  };
}

/** Centres `focusCenter` as far as possible without uncovering the viewport. */
function getOffset(imageLength: number, focusCenter: number, viewportLength: number): number {
  const overflow = imageLength - viewportLength;
  return overflow < 0 ? -overflow / 2 : clamp(viewportLength / 2 - focusCenter, -overflow, 0);
}

interface ImageLayoutOptions {
  image: Size;
  /** The region that must stay visible, in pixels of `image`.  */
  focus: Rectangle;
  viewport: Size;
  /** How far to zoom in on `focus`, relative to the scale that just covers the viewport. */
  maxZoom?: number;
  /** The margin kept around `focus`, as a fraction of its longer side. */
  marginRatio?: number;
  /** Edges of the viewport that `focus` stays out of. */
  insets?: { top: number; bottom: number };
}

/** Where to draw an image so that it covers the viewport, unless that would hide part of `focus`. */
export function getImageLayout({
  image,
  focus,
  viewport,
  maxZoom = 1,
  marginRatio = DEFAULT_MARGIN_RATIO,
  insets = { top: 0, bottom: 0 },
}: ImageLayoutOptions): Rectangle {
  const region = addMargin(focus, image, marginRatio);
  const safeBottom = viewport.height - insets.bottom;
  const coverScale = Math.max(viewport.width / image.width, viewport.height / image.height);
  const focusScale = Math.min(
    viewport.width / region.width,
    (safeBottom - insets.top) / region.height,
  );
  const scale = Math.min(focusScale, coverScale * maxZoom);
  const width = image.width * scale;
  const height = image.height * scale;
  const centeredTop = getOffset(height, (region.top + region.height / 2) * scale, viewport.height);
  return {
    left: getOffset(width, (region.left + region.width / 2) * scale, viewport.width),
    top: clamp(
      centeredTop,
      insets.top - region.top * scale,
      safeBottom - (region.top + region.height) * scale,
    ),
    width,
    height,
  };
}

export function getBoundingBox(points: readonly Point[]): Rectangle {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}
