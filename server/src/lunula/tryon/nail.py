"""The detector's output, which is the renderer's input."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

RgbImage = NDArray[np.uint8]
"""An sRGB image of shape (height, width, 3)."""

SUPERSAMPLING_FACTOR = 8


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
        left, top = np.clip(np.floor(nail.outline.min(axis=0)), 0, (width, height)).astype(int)
        right, bottom = np.clip(np.ceil(nail.outline.max(axis=0)) + 1, 0, (width, height)).astype(
            int
        )
        # `fillPoly` also fills every pixel that the outline touches, which enlarges small nails.
        canvas = np.zeros(np.array([bottom - top, right - left]) * SUPERSAMPLING_FACTOR, np.uint8)
        if canvas.size == 0:
            continue
        points = (nail.outline - (left, top) + 0.5) * SUPERSAMPLING_FACTOR
        cv2.fillPoly(canvas, [points.astype(np.int32)], (1,))
        middle = SUPERSAMPLING_FACTOR // 2
        is_inside = canvas[middle::SUPERSAMPLING_FACTOR, middle::SUPERSAMPLING_FACTOR] > 0
        mask[top:bottom, left:right][is_inside] = index + 1
    return mask
