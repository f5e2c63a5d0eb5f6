"""Nail poses and the crops around them. Training and inference share these definitions."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from lunula.tryon.nail import RgbImage

FloatArray = NDArray[np.float64]

LOCATOR_STRIDE = 4
REFINER_INPUT_SIDE = 96
REFINER_CROP_NAIL_SIZES = 2.6
"""The side of the refiner's crop, as a multiple of `NailPose.size`."""
MIN_SIZE_TO_LENGTH_RATIO = 0.55


@dataclass(frozen=True, eq=False)
class NailPose:
    center: FloatArray
    size: float
    """In pixels; see `get_nail_size`."""
    direction: FloatArray
    """Unit vector from the cuticle to the tip."""


def get_nail_size(covariance: FloatArray) -> float:
    """Return the geometric mean of a nail's length and width, given its pixels' covariance.

    The lower bound keeps long nails and side-on slivers inside the refiner's crop.
    """
    width, length = 4 * np.sqrt(np.maximum(np.linalg.eigvalsh(covariance), 0.1))
    return float(max(math.sqrt(width * length), MIN_SIZE_TO_LENGTH_RATIO * length))


def get_center_and_covariance(moments: dict[str, float]) -> tuple[FloatArray, FloatArray]:
    """Convert the result of `cv2.moments` for a region of non-zero area."""
    center = np.array([moments["m10"], moments["m01"]])
    covariance = np.array([[moments["mu20"], moments["mu11"]], [moments["mu11"], moments["mu02"]]])
    return center / moments["m00"], covariance / moments["m00"]


def normalize_vector(vector: FloatArray) -> FloatArray:
    length = math.hypot(*vector)
    return vector / length if length > 0 else np.array([0.0, -1.0])


def get_crop_transform(linear: FloatArray, center: FloatArray, side: int) -> FloatArray:
    """Return the 2x3 image-to-crop matrix that maps `center` to the middle of a square crop."""
    return np.column_stack([linear, (side - 1) / 2 - linear @ center])


def get_upright_matrix(pose: NailPose) -> FloatArray:
    """Return the 2x2 matrix that scales a nail for the refiner and turns its tip upwards."""
    x, y = pose.direction
    scale = REFINER_INPUT_SIDE / (REFINER_CROP_NAIL_SIZES * pose.size)
    return np.array([[-y, x], [-x, -y]], np.float64) * scale


class ImagePyramid:
    """An image and its successive halvings, for reductions without aliasing."""

    def __init__(self, image: RgbImage) -> None:
        self._levels = [image]
        self.image_size: FloatArray = np.array(image.shape[1::-1], np.float64)

    def warp(self, transform: FloatArray, width: int, height: int) -> RgbImage:
        """Apply the 2x3 image-to-output `transform`. Pixels beyond the image are mid-grey."""
        linear = transform[:, :2]
        scale = math.sqrt(abs(np.linalg.det(linear)))
        level_index = max(0, math.floor(0.4 - math.log2(scale)))
        factor = 2**level_index
        offset = transform[:, 2] + linear.sum(axis=1) * (factor - 1) / 2
        warped = cv2.warpAffine(
            self._get_level(level_index),
            np.column_stack([linear * factor, offset]),
            (width, height),
            borderValue=(128, 128, 128),
        )
        return np.asarray(warped, np.uint8)

    def _get_level(self, level_index: int) -> RgbImage:
        while len(self._levels) <= level_index:
            previous = self._levels[-1]
            if min(previous.shape[:2]) < 2:
                return previous
            halved = cv2.resize(previous, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
            self._levels.append(np.asarray(halved, np.uint8))
        return self._levels[level_index]
