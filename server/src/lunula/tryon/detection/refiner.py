"""The second stage: segments and verifies one nail on an upright crop of the full-size photo."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from lunula.tryon.detection.geometry import (
    REFINER_INPUT_SIDE,
    FloatArray,
    ImagePyramid,
    NailPose,
    get_center_and_covariance,
    get_crop_transform,
    get_nail_size,
    get_upright_matrix,
    normalize_vector,
)
from lunula.tryon.detection.network import Network, apply_sigmoid

OUTLINE_GRID_SIDE = 4 * REFINER_INPUT_SIDE
OUTLINE_POINT_STEP = 4
MIN_OUTLINE_AREA = 400
MASK_LOGIT_THRESHOLD = -0.3


@dataclass(frozen=True, eq=False)
class Segmentation:
    pose: NailPose
    outline: NDArray[np.float32]
    probability: float


class Refiner:
    def __init__(self, weights: bytes) -> None:
        self._network = Network(weights)

    def segment_nail(self, pyramid: ImagePyramid, pose: NailPose) -> Segmentation | None:
        """Return the nail near `pose`, or None when the predicted mask is empty."""
        transform = get_crop_transform(get_upright_matrix(pose), pose.center, REFINER_INPUT_SIDE)
        crop = pyramid.warp(transform, REFINER_INPUT_SIDE, REFINER_INPUT_SIDE)
        [mask_logits], summary = self._network.run_inference(crop)
        crop_outline = trace_outline(mask_logits)
        if crop_outline is None:
            return None
        inverse = np.linalg.inv(transform[:, :2])
        outline = ((crop_outline - transform[:, 2]) @ inverse.T).astype(np.float32)
        center, covariance = get_center_and_covariance(cv2.moments(outline))
        direction = normalize_vector(inverse @ summary[1:])
        return Segmentation(
            NailPose(center, get_nail_size(covariance), direction),
            outline,
            float(apply_sigmoid(summary[0])),
        )


def trace_outline(mask_logits: NDArray[np.float32]) -> FloatArray | None:
    """Return the outline of the mask's largest region, in the crop's pixels."""
    grid_size = (OUTLINE_GRID_SIDE, OUTLINE_GRID_SIDE)
    logits = np.asarray(cv2.resize(mask_logits, grid_size, interpolation=cv2.INTER_CUBIC))
    mask = (logits > MASK_LOGIT_THRESHOLD).astype(np.uint8)
    contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_NONE)
    contour = max(contours, key=cv2.contourArea, default=None)
    if contour is None or cv2.contourArea(contour) < MIN_OUTLINE_AREA:
        return None
    points = np.asarray(contour, np.float64).reshape(-1, 2)
    # Averaging runs of neighbouring points removes the grid's steps.
    points = points[: len(points) - len(points) % OUTLINE_POINT_STEP]
    smoothed: FloatArray = points.reshape(-1, OUTLINE_POINT_STEP, 2).mean(axis=1)
    return (smoothed + 0.5) * REFINER_INPUT_SIDE / OUTLINE_GRID_SIDE - 0.5
