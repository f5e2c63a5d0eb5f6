"""Fills a hole in an image from its surroundings."""

import cv2
import numpy as np

from lunula.tryon.rendering.arrays import FloatArray, to_float32, to_planar


def interpolate_hole(planes: FloatArray, known: FloatArray) -> FloatArray:
    """Extend `planes` smoothly from where `known` is 1 to where it is 0 (pull-push)."""
    levels = [to_float32(cv2.merge([*(planes * known), known]))]
    while min(levels[-1].shape[:2]) > 2:
        levels.append(to_float32(cv2.pyrDown(levels[-1])))
    coarsest = levels.pop()
    filled = coarsest / np.maximum(coarsest[..., 3:], 1e-6)
    for level in reversed(levels):
        height, width = level.shape[:2]
        # The gain makes a cell that is half known ignore the coarser level.
        gain = 1 / np.maximum(level[..., 3:], 0.5)
        weighted = level * gain
        coarser = to_float32(cv2.pyrUp(filled, dstsize=(width, height)))
        filled = weighted + coarser * (1 - weighted[..., 3:])
    return to_planar(filled[..., :3])
