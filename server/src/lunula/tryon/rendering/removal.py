"""Removes the parts of the old nail that the new one will not cover."""

import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import FloatArray, blur_field, lerp, resize_planes, smoothstep
from lunula.tryon.rendering.inpainting import interpolate_hole
from lunula.tryon.rendering.polygons import compute_convex_hull, offset_polygon, resample_polygon
from lunula.tryon.rendering.region import Region
from lunula.tryon.rendering.silhouette import Silhouette

MAX_WORKING_WIDTH = 56


def remove_old_nail(image: RgbImage, silhouette: Silhouette) -> None:
    """Replace the old nail in `image`, in place, by the skin and background around it."""
    finger = silhouette.finger
    nail = finger.nail
    margin = 0.045 * finger.full_width + 1.2
    hull = resample_polygon(compute_convex_hull(nail.detected_outline), 96)
    hole_outline = offset_polygon(hull, margin)
    region = Region.enclose_points(hole_outline, 0.15 * finger.full_width + 3, image)
    pixels = region.read_pixels(image)
    hole = region.rasterize_polygon(hole_outline)
    fill = _compute_fill(pixels, hole, min(MAX_WORKING_WIDTH / finger.full_width, 1))
    core = region.rasterize_polygon(offset_polygon(hull, 0.3 * margin))
    difference = np.abs(pixels - fill).max(axis=0)
    weight = np.maximum(core, hole * smoothstep(14, 40, difference))
    region.write_pixels(image, lerp(pixels, fill, blur_field(weight, 0.6)))


def _compute_fill(pixels: FloatArray, hole: FloatArray, scale: float) -> FloatArray:
    height, width = hole.shape
    reduced_size = max(round(height * scale), 1), max(round(width * scale), 1)
    reduced = resize_planes(np.concatenate([pixels, hole[None]]), *reduced_size)
    fill = interpolate_hole(reduced[:3], smoothstep(0.1, 0.0, reduced[3]))
    return resize_planes(fill, height, width)
