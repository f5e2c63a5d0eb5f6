"""Builds the new outline: the photo's cuticle and side walls, and the chosen free edge."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from lunula.tryon.options import DesignOptions, NailLength, NailShape, PhotoKind
from lunula.tryon.rendering.arrays import FloatArray, clamp, lerp, smoothstep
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
    """A taper that ends in a rounded cap. Lengths are in nail widths."""

    tip_width: float
    taper_exponent: float
    """1 gives straight sides and 2 a parabola."""
    min_taper_length: float
    cap_length: float
    cap_exponent: float
    """2 curves the whole cap; larger values give a flat end with corners."""
    cap_sharpness: float
    """0.5 gives a round end and 1 a point."""
    min_free_edge_share: float = 0.0
    """A tapered shape cannot be filed from less fingernail than this share of the bed."""


SHAPE_PROFILES = {
    NailShape.OVAL: ShapeProfile(0.88, 2.0, 0.55, 0.58, 2.1, 0.5),
    NailShape.ALMOND: ShapeProfile(0.66, 2.0, 0.95, 1.0, 2.3, 0.53, 0.28),
    NailShape.STILETTO: ShapeProfile(0.07, 1.4, 0.85, 0.06, 2.0, 0.5, 0.36),
    NailShape.SQUOVAL: ShapeProfile(0.95, 2.0, 0.4, 0.27, 3.0, 0.3),
    NailShape.COFFIN: ShapeProfile(0.56, 1.35, 0.75, 0.06, 3.5, 0.28, 0.28),
}


@dataclass(frozen=True, eq=False)
class Silhouette:
    """The new nail, in the local coordinates of `finger.nail.frame`."""

    finger: Finger
    outline: FloatArray
    length: float
    row_y: FloatArray
    row_center: FloatArray
    row_half_width: FloatArray
    """Half the width of the tapered body, without the rounding of the cuticle and of the tip."""
    pointedness: float
    """The share of the width that is lost near the tip: about 0 for squoval, 0.8 for stiletto."""

    @property
    def image_outline(self) -> FloatArray:
        return self.finger.nail.frame.to_image(self.outline)


def build_silhouettes(fingers: Sequence[Finger], options: DesignOptions) -> list[Silhouette]:
    median_aspect = float(np.median([finger.bed_length / finger.full_width for finger in fingers]))
    max_width = max(finger.full_width for finger in fingers)
    profile = SHAPE_PROFILES[options.shape]
    silhouettes = []
    for finger in fingers:
        share = FREE_EDGE_SHARES[options.kind][options.length]
        if options.kind is PhotoKind.HAND:
            share = max(share, profile.min_free_edge_share)
        else:
            big_toe_weight = smoothstep(0.6, 0.85, finger.full_width / max_width)
            share *= lerp(SMALL_TOE_SHARE, 1, big_toe_weight).item()
        # Averaging with the other beds gives a matched set, and keeps half the foreshortening.
        matched_bed = (finger.bed_length + median_aspect * finger.full_width) / 2
        matched_free_edge = matched_bed * (1 + share) - finger.bed_length
        own_free_edge = share * finger.bed_length
        length = finger.bed_length + clamp(
            matched_free_edge, 0.6 * own_free_edge, 1.3 * own_free_edge
        )
        silhouettes.append(_build_silhouette(finger, profile, length))
    return silhouettes


def _build_silhouette(finger: Finger, profile: ShapeProfile, length: float) -> Silhouette:
    nail = finger.nail
    overlap = OVERLAP_SHARE * nail.width
    bed_outline = offset_polygon(nail.outline, overlap)
    # Cosine spacing puts more rows at both ends, where the width changes fastest.
    row_y = -overlap + (length + overlap) * (1 - np.cos(np.linspace(0, np.pi, ROW_COUNT))) / 2
    left, right = measure_sides(bed_outline, np.minimum(row_y, 0.8 * finger.bed_length))
    left, right = np.minimum.accumulate(left), np.maximum.accumulate(right)
    half_width = (right[-1] - left[-1]) / 2

    taper_start = min(0.62 * finger.bed_length, length - profile.min_taper_length * nail.width)
    taper_start = max(taper_start, 0.48 * finger.bed_length)
    taper_position = np.clip((row_y - taper_start) / (length - taper_start), 0, 1)
    taper = 1 - (1 - profile.tip_width) * taper_position**profile.taper_exponent

    cap_length = min(profile.cap_length * finger.full_width, length - taper_start)
    cap_position = np.clip(1 - (length - row_y) / cap_length, 0, 1)
    cap = (1 - cap_position**profile.cap_exponent) ** profile.cap_sharpness

    # The tip lies on the nail's ridge, which a rolled finger shows off centre.
    center = (left[-1] + right[-1]) / 2
    ridge_x = center + 0.55 * np.sin(finger.roll) * half_width
    sides = [ridge_x + (side - ridge_x) * taper * cap for side in (left, right)]
    points = np.column_stack([np.concatenate(sides), np.tile(row_y, 2)])
    outline = resample_polygon(compute_convex_hull(points), OUTLINE_POINT_COUNT)
    body = taper * np.maximum(cap, 0.6) ** smoothstep(0.3, 1.0, profile.cap_length)
    return Silhouette(
        finger=finger,
        outline=smooth_polygon(outline, OUTLINE_HARMONIC_COUNT),
        length=length,
        row_y=row_y,
        row_center=ridge_x + (center - ridge_x) * body,
        row_half_width=half_width * body,
        pointedness=1 - float(np.interp(length - 0.2 * nail.width, row_y, taper * cap)),
    )
