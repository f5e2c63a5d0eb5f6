"""Fits a smooth convex outline and a local frame to a detected nail."""

from dataclasses import dataclass

import cv2
import numpy as np

from lunula.tryon.nail import DetectedNail, RgbImage
from lunula.tryon.rendering.arrays import FloatArray, to_float32
from lunula.tryon.rendering.axis import refine_axis
from lunula.tryon.rendering.frame import NailFrame
from lunula.tryon.rendering.polygons import (
    compute_convex_hull,
    measure_sides,
    resample_polygon,
    smooth_polygon,
)

OUTLINE_POINT_COUNT = 128
MIN_THICKNESS_PIXELS = 2.0
MAX_ELONGATION = 14.0


@dataclass(frozen=True, eq=False)
class FittedNail:
    """The nail in the photo. The frame's origin is the middle of the cuticle."""

    frame: NailFrame
    outline: FloatArray
    """Smooth convex polygon in local coordinates."""
    detected_outline: FloatArray
    """The detector's polygon in image coordinates."""
    width: float
    length: float


def fit_nail(image: RgbImage, nail: DetectedNail) -> FittedNail | None:
    """Return None when `nail` is degenerate or lies outside `image`."""
    if not _is_drawable(image, nail):
        return None
    hull = resample_polygon(compute_convex_hull(nail.outline), OUTLINE_POINT_COUNT)
    # A slender outline needs more harmonics for the same curvature at its cuticle.
    thickness, extent = _measure_extents(hull)
    smoothed = compute_convex_hull(smooth_polygon(hull, 4.6 + 1.4 * extent / thickness))
    outline = resample_polygon(smoothed, OUTLINE_POINT_COUNT)
    axis = refine_axis(image, outline, nail.direction / np.linalg.norm(nail.direction))

    centered_frame = NailFrame(outline.mean(axis=0), axis)
    centered_outline = centered_frame.to_local(outline)
    cuticle_y = centered_outline[:, 1].min()
    width, length = np.ptp(centered_outline, axis=0)
    left, right = measure_sides(centered_outline, cuticle_y + length * np.linspace(0.2, 0.6, 5))
    origin = centered_frame.to_image(np.array([(left + right).mean() / 2, cuticle_y]))
    frame = NailFrame(origin, axis)
    return FittedNail(frame, frame.to_local(outline), nail.outline, float(width), float(length))


def _is_drawable(image: RgbImage, nail: DetectedNail) -> bool:
    is_finite = np.isfinite(nail.outline).all() and np.isfinite(nail.direction).all()
    if len(nail.outline) < 3 or not is_finite or np.linalg.norm(nail.direction) == 0:
        return False
    height, width = image.shape[:2]
    if (nail.outline.max(axis=0) < 0).any() or (nail.outline.min(axis=0) > (width, height)).any():
        return False
    thickness, extent = _measure_extents(nail.outline)
    return thickness >= max(MIN_THICKNESS_PIXELS, extent / MAX_ELONGATION)


def _measure_extents(outline: FloatArray) -> list[float]:
    """Return the short and the long side of the smallest rectangle around `outline`."""
    return sorted(cv2.minAreaRect(to_float32(outline))[1])
