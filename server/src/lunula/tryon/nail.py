"""The detector's output, which is the renderer's input."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

RgbImage = NDArray[np.uint8]
"""An sRGB image of shape (height, width, 3)."""

SUBPIXEL_BITS = 4


@dataclass(frozen=True, eq=False)
class DetectedNail:
    outline: NDArray[np.float32]
    """Closed polygon of the visible nail, shape (point_count, 2).

    Points are (x, y) in image pixels, with pixel centres at integer coordinates.
    """
    direction: NDArray[np.float32]
    """Unit vector (x, y) from the cuticle to the tip."""
    confidence: float


def draw_instance_mask(nails: Sequence[DetectedNail], height: int, width: int) -> NDArray[np.uint8]:
    """Return a mask in which 0 is background and `index + 1` is `nails[index]`."""
    mask = np.zeros((height, width), np.uint8)
    for index, nail in enumerate(nails):
        points = np.round(nail.outline * (1 << SUBPIXEL_BITS)).astype(np.int32)
        cv2.fillPoly(mask, [points], (index + 1,), shift=SUBPIXEL_BITS)
    return mask
