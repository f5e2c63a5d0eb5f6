"""Measures the finger or toe around a nail: its colours, its tip, its roll and its shading."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from lunula.tryon.nail import RgbImage
from lunula.tryon.options import PhotoKind
from lunula.tryon.rendering.arrays import (
    FloatArray,
    blur_planes,
    clamp,
    compute_quantile,
    to_planar,
)
from lunula.tryon.rendering.color import compute_luminance, compute_median_color, decode_srgb
from lunula.tryon.rendering.fingertip import Fingertip, fit_fingertip
from lunula.tryon.rendering.fitting import FittedNail
from lunula.tryon.rendering.frame import NailGrid
from lunula.tryon.rendering.skin import SkinClassifier

CELLS_PER_WIDTH = 20
TYPICAL_BED_ASPECT = 1.45
MIN_BED_ASPECT = 1.22
MAX_BED_ASPECT = 1.85
MAX_BARE_TIP = 0.08
"""The most skin beyond a bitten nail, in nail widths, that counts as nail bed."""
BORDER_MARGINS = (0.07, 0.26)
"""The band around the nail, in nail widths, that shows the finger's contour."""
MAX_ROLL_RADIANS = 1.0


@dataclass(frozen=True, eq=False)
class Finger:
    """A finger or a toe. Colours are in linear light, as photographed."""

    nail: FittedNail
    full_width: float
    """The width that the nail would have if it faced the camera."""
    fingertip: Fingertip
    bed_length: float
    """The distance from the cuticle to where the free edge is measured from."""
    roll: float
    """Rotation about the axis in radians; positive turns the nail towards local +x."""
    skin_color: FloatArray
    nail_color: FloatArray
    classifier: SkinClassifier
    shading_slope: float
    """Change of log luminance across the finger, per nail width."""


def measure_fingers(image: RgbImage, nails: Sequence[FittedNail], kind: PhotoKind) -> list[Finger]:
    median_aspect = float(np.median([nail.length / nail.width for nail in nails]))
    median_width = float(np.median([nail.width for nail in nails]))
    fingers = []
    for nail in nails:
        # A nail that is more slender than its neighbours is seen from the side.
        expected_width = min(nail.length / max(median_aspect, 1.1), 1.3 * median_width)
        full_width = max(nail.width, 0.9 * expected_width, nail.length / 4)
        fingers.append(_measure_finger(image, nail, full_width, kind))
    return fingers


def _measure_finger(
    image: RgbImage, nail: FittedNail, full_width: float, kind: PhotoKind
) -> Finger:
    grid = NailGrid.cover_ranges(
        nail.frame,
        (-full_width, full_width),
        (-1.1 * full_width, nail.length + 0.8 * full_width),
        full_width / CELLS_PER_WIDTH,
    )
    patch = blur_planes(to_planar(grid.sample_image(image)), 0.7)
    x, y = grid.x / full_width, grid.y / full_width
    aspect = nail.length / full_width
    half_width = nail.width / full_width / 2
    visible_bed = min(aspect, TYPICAL_BED_ASPECT)
    bed_rows = np.abs(y - 0.45 * visible_bed) < 0.25 * visible_bed + 1 / CELLS_PER_WIDTH

    skin_area = (np.abs(x) < 0.4) & (y > -0.7) & (y < -0.12)
    nail_area = (np.abs(x) < 0.6 * half_width + 1 / CELLS_PER_WIDTH) & bed_rows
    background_area = np.broadcast_to(y > aspect + 0.4, grid.shape)
    skin_color, nail_color, background_color = (
        compute_median_color(patch[:, area]) for area in (skin_area, nail_area, background_area)
    )
    classifier = SkinClassifier(skin_color, background_color)
    skin_weights = classifier.classify_pixels(patch)

    border = _find_border(grid, nail)
    tip_border = border & (y > 0.4 * visible_bed)
    points = np.stack(np.broadcast_arrays(x, y))[:, tip_border]
    fingertip = _fit_fingertip(
        points, skin_weights[tip_border], classifier.reliability, aspect, kind
    )

    folds = border & (y > 0) & (y < 0.7 * visible_bed)
    fold_asymmetry = classifier.reliability * _measure_fold_asymmetry(skin_weights, x, folds)
    max_roll = min(0.35 + float(np.arccos(2 * half_width)), MAX_ROLL_RADIANS)

    log_luminance = 2.2 * np.log(compute_luminance(patch) + 8)
    skin_slope = _measure_shading_slope(log_luminance, x + 0.3 * fold_asymmetry, y < -0.15, 0.36)
    nail_slope = _measure_shading_slope(log_luminance, x, bed_rows, 0.56 * half_width)
    return Finger(
        nail=nail,
        full_width=full_width,
        fingertip=fingertip,
        bed_length=min(fingertip.tip_y, aspect + MAX_BARE_TIP) * full_width,
        roll=clamp(1.5 * fold_asymmetry, -1, 1) * max_roll,
        skin_color=decode_srgb(skin_color),
        nail_color=decode_srgb(nail_color),
        classifier=classifier,
        shading_slope=(skin_slope + nail_slope) / 2,
    )


def _find_border(grid: NailGrid, nail: FittedNail) -> NDArray[np.bool_]:
    outside = (grid.rasterize_polygon(nail.outline) < 0.5).astype(np.uint8)
    distance = cv2.distanceTransform(outside, cv2.DIST_L2, cv2.DIST_MASK_3) / CELLS_PER_WIDTH
    return (distance > BORDER_MARGINS[0]) & (distance < BORDER_MARGINS[1])


def _measure_fold_asymmetry(
    skin_weights: FloatArray, x: FloatArray, folds: NDArray[np.bool_]
) -> float:
    """Return the left side's share of skin minus the right's; a rolled finger shows one fold."""
    left_share, right_share = (
        skin_weights[side].sum() / max(side.sum(), 1) for side in (folds & (x < 0), folds & (x > 0))
    )
    return float(left_share - right_share)


def _fit_fingertip(
    points: FloatArray, skin_weights: FloatArray, reliability: float, aspect: float, kind: PhotoKind
) -> Fingertip:
    """Search the range that anatomy allows for a nail whose length is `aspect` widths."""
    min_bed_share = 0.88 if kind is PhotoKind.HAND else 1.0
    tip_range = (min(min_bed_share * aspect, MIN_BED_ASPECT), min(aspect + 0.3, MAX_BED_ASPECT))
    typical_tip_y = min(aspect, TYPICAL_BED_ASPECT)
    return fit_fingertip(points, skin_weights, reliability, tip_range, typical_tip_y)


def _measure_shading_slope(
    log_luminance: FloatArray, x: FloatArray, rows: NDArray[np.bool_], offset: float
) -> float:
    """Compare the bands at `offset` on both sides of x = 0; medians ignore highlights."""
    left, right = (
        compute_quantile(log_luminance[rows & (np.abs(x - center) < 0.12)], 0.5)
        for center in (-offset, offset)
    )
    return clamp((right - left) / (2 * offset), -2, 2)
