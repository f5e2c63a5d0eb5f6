"""Training examples and loss for the refiner."""

import math

import cv2
import numpy as np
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
from detection.photos import LabelledNail, LabelledPhoto
from detection.training_set import TrainingSet
from lunula.tryon.detection.geometry import (
    REFINER_INPUT_SIDE,
    FloatArray,
    ImagePyramid,
    NailPose,
    get_crop_transform,
    get_upright_matrix,
    normalize_vector,
)
from lunula.tryon.nail import RgbImage

MASK_SIDE = REFINER_INPUT_SIDE // 2
HARD_NEGATIVE_SHARE = 0.2
HARD_POSITIVE_SHARE = 0.25
RANDOM_DIRECTION_SHARE = 0.07
MIN_NAIL_SIZE = 4.5
SMALL_JITTER = 0.1
LARGE_JITTER = 0.25
LARGE_JITTER_SHARE = 0.3


def sample_direction(random: Generator) -> FloatArray:
    return normalize_vector(random.normal(size=2))


def sample_subject(
    random: Generator, training_set: TrainingSet
) -> tuple[LabelledPhoto, NailPose, LabelledNail | None]:
    """Return a photo, a pose in it, and the nail at that pose if there is one."""
    if training_set.hard_negatives and random.random() < HARD_NEGATIVE_SHARE:
        return *training_set.sample_hard_negative(random), None
    photo = training_set.sample_photo(random)
    nails = [nail for nail in photo.nails if nail.size >= MIN_NAIL_SIZE]
    if not nails:
        center = random.uniform(0.1, 0.9, 2) * photo.mask.shape[::-1]
        size = sample_log_uniform(random, 10, 80)
        return photo, NailPose(center, size, sample_direction(random)), None
    nail = nails[random.integers(len(nails))]
    if training_set.hard_positives and random.random() < HARD_POSITIVE_SHARE:
        photo, nail = training_set.sample_hard_positive(random)
    direction = nail.direction
    if direction is None or random.random() < RANDOM_DIRECTION_SHARE:
        direction = sample_direction(random)
    return photo, NailPose(nail.center, nail.size, direction), nail


def sample_example(
    random: Generator, training_set: TrainingSet
) -> tuple[RgbImage, list[NDArray[np.float32]]]:
    photo, pose, nail = sample_subject(random, training_set)
    # The jitter imitates the locator's errors in centre, size and direction.
    spread = LARGE_JITTER if random.random() < LARGE_JITTER_SHARE else SMALL_JITTER
    center = pose.center + random.normal(0, 0.7 * spread * pose.size, 2)
    jitter = math.exp(random.normal(0, spread)) * get_rotation_matrix(random.normal(0, 0.28))
    linear = jitter @ sample_distortion(random) @ get_upright_matrix(pose)
    transform = get_crop_transform(linear, center, REFINER_INPUT_SIDE)
    image = ImagePyramid(photo.image).warp(transform, REFINER_INPUT_SIDE, REFINER_INPUT_SIDE)
    mask = np.zeros((1, REFINER_INPUT_SIDE, REFINER_INPUT_SIDE), np.float32)
    summary = np.zeros(3, np.float32)
    if nail is not None:
        nail_mask = (photo.mask == nail.label).astype(np.float32)
        mask[0] = cv2.warpAffine(nail_mask, transform, (REFINER_INPUT_SIDE, REFINER_INPUT_SIDE))
        summary[0] = 1
        if nail.direction is not None:
            summary[1:] = normalize_vector(linear @ nail.direction)
    return augment_image(random, image), [mask, summary]


def compute_losses(output: tuple[Tensor, Tensor], targets: list[Tensor]) -> dict[str, Tensor]:
    mask_logits, summary = output
    target_mask, target_summary = targets
    is_nail = target_summary[:, 0] > 0
    logits = functional.interpolate(mask_logits[is_nail], scale_factor=2.0, mode="bilinear")
    mask, target_mask = logits.sigmoid(), target_mask[is_nail]
    difference = (mask - target_mask).abs().sum((1, 2, 3))
    dice_loss = difference / ((mask + target_mask).sum((1, 2, 3)) + 1)
    has_direction = target_summary[:, 1:].abs().sum(1) > 0
    direction_error = (summary[:, 1:] - target_summary[:, 1:]).abs().sum(1) * has_direction
    return {
        "mask": 5 * functional.binary_cross_entropy_with_logits(logits, target_mask),
        "dice": 3 * dice_loss.mean(),
        "nail": functional.binary_cross_entropy_with_logits(summary[:, 0], target_summary[:, 0]),
        "direction": 0.7 * direction_error.mean(),
    }
