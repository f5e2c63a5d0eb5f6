"""The five shapes and four lengths, as functions of the nail's bed."""

from dataclasses import dataclass

import numpy as np

from lunula.tryon.options import NailLength, NailShape, PhotoKind
from lunula.tryon.rendering.arrays import FloatArray, to_float32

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

MIN_TAPER_START_SHARES = {PhotoKind.HAND: 0.48, PhotoKind.FOOT: 0.58}
"""The share of the bed that keeps its full width, whatever the shape."""

TOE_TAPER_ALLOWANCE = 0.35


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

    def compute_widths(
        self, y: FloatArray, length: float, bed_length: float, kind: PhotoKind
    ) -> FloatArray:
        """Return the share of the full width that remains at each `y`."""
        # A stubby bed keeps straight side walls past its end, or the nail would be a triangle.
        min_taper_start = max(MIN_TAPER_START_SHARES[kind] * bed_length, min(0.6, 0.42 * length))
        taper_start = max(min(0.62 * bed_length, length - self.min_taper_length), min_taper_start)
        taper_position = np.clip((y - taper_start) / (length - taper_start), 0, 1)
        # A short taper is more curved, or it would start with a corner.
        exponent = self.taper_exponent + 0.8 * max(1 - (length - taper_start), 0)
        taper = 1 - (1 - self.tip_width) * taper_position**exponent
        cap_position = np.clip(1 - (length - y) / min(self.cap_length, length - taper_start), 0, 1)
        return to_float32(taper * (1 - cap_position**self.cap_exponent) ** self.cap_sharpness)


SHAPE_PROFILES = {
    NailShape.OVAL: ShapeProfile(0.88, 2.0, 0.55, 0.58, 2.1, 0.5),
    NailShape.ALMOND: ShapeProfile(0.64, 2.0, 0.95, 1.7, 2.4, 0.51, 0.28),
    NailShape.STILETTO: ShapeProfile(0.07, 1.4, 0.85, 0.06, 2.0, 0.5, 0.36),
    NailShape.SQUOVAL: ShapeProfile(0.95, 2.0, 0.4, 0.27, 3.0, 0.3),
    NailShape.COFFIN: ShapeProfile(0.56, 1.35, 0.75, 0.06, 3.5, 0.28, 0.28),
}


def get_free_edge_share(kind: PhotoKind, shape: NailShape, length: NailLength) -> float:
    share = FREE_EDGE_SHARES[kind][length]
    min_share = SHAPE_PROFILES[shape].min_free_edge_share
    # Toe lengths lie below any minimum, so the taper gets extra room instead.
    return (
        max(share, min_share) if kind is PhotoKind.HAND else share + TOE_TAPER_ALLOWANCE * min_share
    )
