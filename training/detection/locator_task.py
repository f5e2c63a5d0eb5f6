"""Training examples and loss for the locator."""

import math

import cv2
import numpy as np
import torch
from numpy.random import Generator
from numpy.typing import NDArray
from torch import Tensor
from torch.nn import functional

from detection.augmentation import (
    augment_image,
    get_rotation_matrix,
    sample_distortion,
    sample_log_uniform,
)
from detection.photos import LabelledPhoto
from detection.training_set import TrainingSet
from lunula.tryon.detection.geometry import (
    LOCATOR_STRIDE,
    FloatArray,
    ImagePyramid,
    get_crop_transform,
    get_nail_size,
    normalize_vector,
)
from lunula.tryon.nail import RgbImage

CROP_SIDE = 192
GRID_SIDE = CROP_SIDE // LOCATOR_STRIDE
NAIL_SIZE_RANGE = (9.0, 54.0)
HARD_NEGATIVE_SHARE = 0.15
HARD_POSITIVE_SHARE = 0.25
CELL_CENTERS = (np.indices((GRID_SIDE, GRID_SIDE)).T + 0.5) * LOCATOR_STRIDE - 0.5


def sample_view(
    random: Generator, training_set: TrainingSet
) -> tuple[LabelledPhoto, FloatArray, float]:
    """Return a photo, a point of interest in it, and the scale at which to show it."""
    nail_size = sample_log_uniform(random, *NAIL_SIZE_RANGE)
    if training_set.hard_negatives and random.random() < HARD_NEGATIVE_SHARE:
        photo, pose = training_set.sample_hard_negative(random)
        return photo, pose.center, nail_size / pose.size
    if training_set.hard_positives and random.random() < HARD_POSITIVE_SHARE:
        photo, nail = training_set.sample_hard_positive(random)
        return photo, nail.center, nail_size / nail.size
    photo = training_set.sample_photo(random)
    long_side = max(photo.mask.shape)
    random_point = random.uniform(0.15, 0.85, 2) * photo.mask.shape[::-1]
    if not photo.nails:
        return photo, random_point, sample_log_uniform(random, 220, 700) / long_side
    scale = nail_size / float(np.median([nail.size for nail in photo.nails]))
    if random.random() < 0.12:
        return photo, random_point, scale
    return photo, photo.nails[random.integers(len(photo.nails))].center, scale


def create_targets(photo: LabelledPhoto, transform: FloatArray) -> NDArray[np.float32]:
    """Return the targets of the locator's five channels, then the regression weight."""
    linear = transform[:, :2]
    targets = np.zeros((6, GRID_SIDE, GRID_SIDE), np.float32)
    for nail in photo.nails:
        center = linear @ nail.center + transform[:, 2]
        covariance = linear @ nail.covariance @ linear.T
        offsets = CELL_CENTERS - center
        precision = np.linalg.inv(0.5 * covariance + 3.0 * np.eye(2))
        gaussian = np.exp(-0.5 * ((offsets @ precision) * offsets).sum(-1))
        is_inside = center.min() >= 0 and center.max() < CROP_SIDE
        if is_inside:
            gaussian /= gaussian.max()
        cells = gaussian > np.maximum(targets[0], 0.05)
        targets[0, cells] = gaussian[cells]
        targets[1, cells] = math.log(get_nail_size(covariance))
        if nail.direction is not None:
            targets[2:4, cells] = normalize_vector(linear @ nail.direction)[:, None]
        if is_inside:
            targets[5, cells] = gaussian[cells] / gaussian.sum()
    mask = cv2.warpAffine((photo.mask > 0).astype(np.float32), transform, (CROP_SIDE, CROP_SIDE))
    targets[4] = cv2.resize(mask, (GRID_SIDE, GRID_SIDE), interpolation=cv2.INTER_AREA)
    return targets


def sample_example(
    random: Generator, training_set: TrainingSet
) -> tuple[RgbImage, list[NDArray[np.float32]]]:
    photo, point, scale = sample_view(random, training_set)
    scale = float(np.clip(scale, 0.8 * CROP_SIDE / max(photo.mask.shape), 2.2))
    # Moving towards the photo's middle shows more of the hand and less of the border.
    center = point + random.uniform(-0.3, 0.3, 2) * CROP_SIDE / scale
    photo_size = np.array(photo.mask.shape[::-1])
    margin = np.minimum(0.4 * CROP_SIDE / scale, photo_size / 2)
    center = np.clip(center, margin, photo_size - margin)
    angle = int(random.integers(4)) * math.pi / 2
    if random.random() < 0.6:
        angle = random.uniform(0, 2 * math.pi)
    linear = scale * get_rotation_matrix(angle) @ sample_distortion(random)
    transform = get_crop_transform(linear, center, CROP_SIDE)
    image = ImagePyramid(photo.image).warp(transform, CROP_SIDE, CROP_SIDE)
    return augment_image(random, image), [create_targets(photo, transform)]


def compute_losses(output: Tensor, targets: list[Tensor]) -> dict[str, Tensor]:
    [target] = targets
    heatmap, weight = target[:, 0], target[:, 5]
    is_center = heatmap == 1
    nail_count = 3.0 * len(target)
    # The penalty-reduced focal loss of CenterNet (Zhou et al., 2019).
    probability = output[:, 0].sigmoid()
    center_loss = -torch.where(
        is_center,
        (1 - probability) ** 2 * functional.logsigmoid(output[:, 0]),
        (1 - heatmap) ** 4 * probability**2 * functional.logsigmoid(-output[:, 0]),
    )
    has_direction = target[:, 2:4].abs().sum(1) > 0
    direction_error = (output[:, 2:4] - target[:, 2:4]).abs().sum(1) * has_direction
    mask = output[:, 4].sigmoid()
    dice = 2 * (mask * target[:, 4]).sum() / (mask.sum() + target[:, 4].sum() + 1)
    mask_loss = functional.binary_cross_entropy_with_logits(output[:, 4], target[:, 4])
    return {
        "center": center_loss.sum() / nail_count,
        "size": ((output[:, 1] - target[:, 1]).abs() * weight).sum() / nail_count,
        "direction": 0.7 * (direction_error * weight).sum() / nail_count,
        "mask": 5 * mask_loss + 1 - dice,
    }
