"""Measures the finger or toe around a nail: its colours, its tip, its roll and its shading."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.options import PhotoKind
from lunula.tryon.rendering.arrays import (
    FloatArray,
    blur_planes,
    clamp,
    lerp,
)
from lunula.tryon.rendering.color import compute_luminance, compute_median_color, decode_srgb
from lunula.tryon.rendering.fitting import FittedNail
from lunula.tryon.rendering.frame import NailGrid
from lunula.tryon.rendering.polygons import measure_sides
from lunula.tryon.rendering.skin import SkinClassifier

CELLS_PER_WIDTH = 24
TYPICAL_BED_ASPECT = 1.35
MIN_BED_ASPECT = 1.15
MAX_BED_ASPECT = 1.65
MAX_ROLL_RADIANS = 1.0


@dataclass(frozen=True, eq=False)
class Finger:
    """A finger or a toe. Colours are in linear light, as photographed."""

    nail: FittedNail
    full_width: float
    """The width that the nail would have if it faced the camera."""
    bed_length: float
    """The distance from the cuticle to the fingertip."""
    roll: float
    """Rotation about the axis in radians; positive turns the nail towards local +x."""
    skin_color: FloatArray
    nail_color: FloatArray
    background_color: FloatArray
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
    patch = blur_planes(grid.sample_image(image), 0.7)
    x, y = grid.x / full_width, grid.y / full_width
    visible_bed = min(nail.length / full_width, TYPICAL_BED_ASPECT)

    skin_area = (np.abs(x) < 0.4) & (y > -0.7) & (y < -0.12)
    nail_area = (np.abs(grid.x) < 0.3 * nail.width + grid.step) & (
        np.abs(y - 0.45 * visible_bed) < 0.25 * visible_bed + 1 / CELLS_PER_WIDTH
    )
    background_area = np.broadcast_to(grid.y > nail.length + 0.4 * full_width, grid.shape)
    skin, nail_color, background = (
        compute_median_color(patch[:, area]) for area in (skin_area, nail_area, background_area)
    )

    classifier = SkinClassifier(skin, background)
    reliability = classifier.reliability
    skin_weight = classifier.classify_pixels(patch)
    left_fold, right_fold = _trace_folds(grid, skin_weight, nail, full_width)

    bed_rows = (y[:, 0] > 0) & (y[:, 0] < 0.7 * visible_bed + 1 / CELLS_PER_WIDTH)
    fold_asymmetry = reliability * float((left_fold - right_fold)[bed_rows].mean())
    roll_magnitude = 0.35 + float(np.arccos(nail.width / full_width))
    fold_end = _find_fold_end(grid, np.maximum(left_fold, right_fold))
    return Finger(
        nail=nail,
        full_width=full_width,
        bed_length=_estimate_bed_length(nail, full_width, fold_end, reliability, kind),
        roll=clamp(1.5 * fold_asymmetry, -1, 1) * min(roll_magnitude, MAX_ROLL_RADIANS),
        skin_color=decode_srgb(skin),
        nail_color=decode_srgb(nail_color),
        background_color=decode_srgb(background),
        classifier=classifier,
        shading_slope=_measure_shading_slope(patch, x, y, fold_asymmetry),
    )


def _trace_folds(
    grid: NailGrid, skin_weight: FloatArray, nail: FittedNail, full_width: float
) -> tuple[FloatArray, FloatArray]:
    """Return, for each row, the share of skin just outside the left and the right side wall."""
    left, right = measure_sides(nail.outline, grid.y)
    bands = (
        np.abs(grid.x - center) < 0.07 * full_width
        for center in (left - 0.12 * full_width, right + 0.12 * full_width)
    )
    left_fold, right_fold = (
        (skin_weight * band).sum(axis=1) / np.maximum(band.sum(axis=1), 1) for band in bands
    )
    return left_fold, right_fold


def _find_fold_end(grid: NailGrid, fold: FloatArray) -> float:
    """Return the y of the step from skin to background that best fits `fold`."""
    step_scores = np.cumsum((fold - 0.5) * (grid.y[:, 0] > 0))
    return float(grid.y[step_scores.argmax(), 0])


def _estimate_bed_length(
    nail: FittedNail, full_width: float, fold_end: float, reliability: float, kind: PhotoKind
) -> float:
    """Use the end of the skin folds where skin and background differ, else typical anatomy."""
    min_bed_share = 0.9 if kind is PhotoKind.HAND else 1.0
    minimum = min(min_bed_share * nail.length, MIN_BED_ASPECT * full_width)
    maximum = min(nail.length + 0.1 * full_width, MAX_BED_ASPECT * full_width)
    measured = clamp(fold_end + 0.2 * full_width, minimum, maximum)
    typical = min(nail.length, TYPICAL_BED_ASPECT * full_width)
    return lerp(typical, measured, reliability).item()


def _measure_shading_slope(
    patch: FloatArray, x: FloatArray, y: FloatArray, fold_asymmetry: float
) -> float:
    """Compare both halves of the skin behind the cuticle, which is close to a cylinder."""
    log_luminance = 2.2 * np.log(compute_luminance(patch) + 8)
    rows = (y > -1.0) & (y < -0.15)
    finger_x = x + 0.3 * fold_asymmetry
    left, right = (
        np.median(log_luminance[rows & (np.abs(finger_x - center) < 0.14)])
        for center in (-0.36, 0.36)
    )
    return clamp((right - left) / 0.72, -1.2, 1.2)
