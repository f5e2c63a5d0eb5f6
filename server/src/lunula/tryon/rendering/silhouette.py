"""Builds the new outline: the photo's cuticle and side walls, and the chosen free edge."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from lunula.tryon.options import DesignOptions, NailShape, PhotoKind
from lunula.tryon.rendering.arrays import FloatArray, clamp, lerp, smoothstep
from lunula.tryon.rendering.finger import Finger
from lunula.tryon.rendering.polygons import (
    compute_convex_hull,
    measure_sides,
    offset_polygon,
    resample_polygon,
    smooth_polygon,
)
from lunula.tryon.rendering.shapes import SHAPE_PROFILES, get_free_edge_share

ROW_COUNT = 160
OUTLINE_POINT_COUNT = 256
OUTLINE_HARMONIC_COUNT = 36
OVERLAP_SHARE = 0.012
"""Growth of the outline as a share of its width, which hides the detector's error."""

SMALL_TOE_FREE_EDGE = 0.55
SMALL_TOE_ROUNDING = 0.4
"""A small toe gets this share of the big toe's free edge, and is filed this much rounder."""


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
    silhouettes = []
    for finger in fingers:
        smallness = 0.0
        if options.kind is PhotoKind.FOOT:
            smallness = smoothstep(0.85, 0.6, finger.full_width / max_width).item()
        share = get_free_edge_share(options.kind, options.shape, options.length)
        share *= 1 - (1 - SMALL_TOE_FREE_EDGE) * smallness
        length = _match_length(finger, share, median_aspect)
        silhouettes.append(
            _build_silhouette(finger, options, length, SMALL_TOE_ROUNDING * smallness)
        )
    return silhouettes


def _match_length(finger: Finger, free_edge_share: float, median_aspect: float) -> float:
    """Move the length towards that of the other nails, keeping half of the foreshortening."""
    matched_bed_length = (finger.bed_length + median_aspect * finger.full_width) / 2
    matched_free_edge = matched_bed_length * (1 + free_edge_share) - finger.bed_length
    free_edge = free_edge_share * finger.bed_length
    # A stubby bed would make every length look short.
    bed_deficit = max(finger.full_width - finger.bed_length, 0)
    extra_length = 0.6 * free_edge_share * bed_deficit
    return (
        finger.bed_length
        + extra_length
        + clamp(matched_free_edge, 0.6 * free_edge, 1.3 * free_edge)
    )


def _build_silhouette(
    finger: Finger, options: DesignOptions, length: float, rounding: float
) -> Silhouette:
    nail = finger.nail
    overlap = OVERLAP_SHARE * nail.width
    bed_outline = offset_polygon(nail.outline, overlap)
    # Cosine spacing puts more rows at both ends, where the width changes fastest.
    row_y = -overlap + (length + overlap) * (1 - np.cos(np.linspace(0, np.pi, ROW_COUNT))) / 2
    # The side walls continue straight from the widest part of the bed, so the join has no step.
    left, right = measure_sides(bed_outline, np.minimum(row_y, 0.8 * finger.bed_length))
    left, right = np.minimum.accumulate(left), np.maximum.accumulate(right)
    center, half_width = (right[-1] + left[-1]) / 2, (right[-1] - left[-1]) / 2

    unit = finger.full_width
    chosen_widths, oval_widths = (
        SHAPE_PROFILES[shape].compute_widths(
            row_y / unit, length / unit, finger.bed_length / unit, options.kind
        )
        for shape in (options.shape, NailShape.OVAL)
    )
    widths = lerp(chosen_widths, np.maximum(chosen_widths, oval_widths), rounding)

    # The tip lies on the nail's ridge, which a rolled finger shows off centre.
    ridge_x = center + 0.55 * np.sin(finger.roll) * half_width
    sides = [ridge_x + (side - ridge_x) * widths for side in (left, right)]
    points = np.column_stack([np.concatenate(sides), np.tile(row_y, 2)])
    outline = resample_polygon(compute_convex_hull(points), OUTLINE_POINT_COUNT)

    # The body's width is the outline's, read at a y that levels off before the tip's rounding.
    body_y = row_y - 0.14 * length * (row_y / length).clip(0) ** 6
    body_widths = np.interp(body_y, row_y, widths)
    return Silhouette(
        finger=finger,
        outline=smooth_polygon(outline, OUTLINE_HARMONIC_COUNT),
        length=length,
        row_y=row_y,
        row_center=ridge_x + (center - ridge_x) * body_widths,
        row_half_width=half_width * body_widths,
        pointedness=1 - float(np.interp(length - 0.2 * unit, row_y, widths)),
    )
