"""Builds the new outline: the photo's cuticle and side walls, and the chosen free edge."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from lunula.tryon.options import DesignOptions, NailLength, NailShape, PhotoKind
from lunula.tryon.rendering.arrays import FloatArray, lerp, smoothstep
from lunula.tryon.rendering.finger import Finger
from lunula.tryon.rendering.polygons import (
    compute_convex_hull,
    measure_sides,
    offset_polygon,
    resample_polygon,
    smooth_polygon,
)

ROW_COUNT = 160
OUTLINE_POINT_COUNT = 256
OUTLINE_HARMONIC_COUNT = 36
OVERLAP_SHARE = 0.012
"""Growth of the outline as a share of its width, which hides the detector's error."""

FREE_EDGE_SHARES = {
    PhotoKind.HAND: {
        NailLength.SHORT: 0.2,
        NailLength.MEDIUM: 0.5,
        NailLength.LONG: 0.85,
        NailLength.XLONG: 1.25,
    },
    PhotoKind.FOOT: {
        NailLength.SHORT: 0.03,
        NailLength.MEDIUM: 0.15,
        NailLength.LONG: 0.29,
        NailLength.XLONG: 0.45,
    },
}
"""Length beyond the fingertip, as a share of the nail bed."""

SMALL_TOE_SHARE = 0.6


@dataclass(frozen=True)
class ShapeProfile:
    """A taper that ends in a superelliptic cap. Lengths are in nail widths."""

    tip_width: float
    taper_exponent: float
    """1 gives straight sides and 2 a parabola."""
    min_taper_length: float
    cap_length: float
    cap_exponent: float
    """2 gives an ellipse; larger values give a flat end with corners."""


SHAPE_PROFILES = {
    NailShape.OVAL: ShapeProfile(0.86, 2.0, 0.55, 0.52, 2.05),
    NailShape.ALMOND: ShapeProfile(0.36, 2.0, 0.85, 0.26, 1.9),
    NailShape.STILETTO: ShapeProfile(0.07, 1.4, 0.85, 0.06, 2.0),
    NailShape.SQUOVAL: ShapeProfile(0.95, 2.0, 0.4, 0.25, 3.2),
    NailShape.COFFIN: ShapeProfile(0.54, 1.35, 0.7, 0.06, 3.5),
}


@dataclass(frozen=True, eq=False)
class Silhouette:
    """The new nail, in the local coordinates of `finger.nail.frame`."""

    finger: Finger
    outline: FloatArray
    length: float
    profile: ShapeProfile
    row_y: FloatArray
    row_center: FloatArray
    row_half_width: FloatArray
    """Half the width of the tapered body, without the rounding of the cuticle and of the cap."""

    @property
    def image_outline(self) -> FloatArray:
        return self.finger.nail.frame.to_image(self.outline)


def build_silhouettes(fingers: Sequence[Finger], options: DesignOptions) -> list[Silhouette]:
    median_aspect = float(np.median([finger.bed_length / finger.full_width for finger in fingers]))
    max_width = max(finger.full_width for finger in fingers)
    silhouettes = []
    for finger in fingers:
        # Averaging with the other beds gives a matched set, and keeps half the foreshortening.
        reference_length = (finger.bed_length + median_aspect * finger.full_width) / 2
        free_edge = FREE_EDGE_SHARES[options.kind][options.length] * reference_length
        if options.kind is PhotoKind.FOOT:
            big_toe_weight = smoothstep(0.6, 0.85, finger.full_width / max_width)
            free_edge *= lerp(SMALL_TOE_SHARE, 1, big_toe_weight).item()
        length = finger.bed_length + free_edge
        silhouettes.append(_build_silhouette(finger, SHAPE_PROFILES[options.shape], length))
    return silhouettes


def _build_silhouette(finger: Finger, profile: ShapeProfile, length: float) -> Silhouette:
    nail = finger.nail
    overlap = OVERLAP_SHARE * nail.width + 0.2
    bed_outline = offset_polygon(nail.outline, overlap)
    # Cosine spacing puts more rows at both ends, where the width changes fastest.
    row_y = -overlap + (length + overlap) * (1 - np.cos(np.linspace(0, np.pi, ROW_COUNT))) / 2
    left, right = measure_sides(bed_outline, np.minimum(row_y, 0.8 * finger.bed_length))
    left, right = np.minimum.accumulate(left), np.maximum.accumulate(right)
    half_width = (right[-1] - left[-1]) / 2

    taper_start = min(0.62 * finger.bed_length, length - profile.min_taper_length * nail.width)
    taper_start = max(taper_start, 0.42 * finger.bed_length)
    taper_position = np.clip((row_y - taper_start) / (length - taper_start), 0, 1)
    taper = 1 - (1 - profile.tip_width) * taper_position**profile.taper_exponent

    cap_length = min(profile.cap_length * finger.full_width, length - taper_start)
    cap_position = np.clip(1 - (length - row_y) / cap_length, 0, 1)
    cap = (1 - cap_position**profile.cap_exponent) ** (1 / profile.cap_exponent)

    # The tip lies on the nail's ridge, which a rolled finger shows off centre.
    center = (left[-1] + right[-1]) / 2
    ridge_x = center + 0.55 * np.sin(finger.roll) * half_width
    sides = [ridge_x + (side - ridge_x) * taper * cap for side in (left, right)]
    points = np.column_stack([np.concatenate(sides), np.tile(row_y, 2)])
    outline = resample_polygon(compute_convex_hull(points), OUTLINE_POINT_COUNT)
    return Silhouette(
        finger=finger,
        outline=smooth_polygon(outline, OUTLINE_HARMONIC_COUNT),
        length=length,
        profile=profile,
        row_y=row_y,
        row_center=ridge_x + (center - ridge_x) * taper,
        row_half_width=half_width * taper,
    )
