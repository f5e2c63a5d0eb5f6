"""Comparison of one photo's detections with its labels."""

import math
from dataclasses import dataclass

import numpy as np

from detection.photos import LabelledPhoto
from lunula.tryon.nail import DetectedNail, draw_instance_mask

MIN_RECALLED_PIXEL_SHARE = 0.5
MIN_TRUE_POSITIVE_PIXEL_SHARE = 0.25


@dataclass(frozen=True)
class PhotoResult:
    photo: LabelledPhoto
    detections: list[DetectedNail]
    iou: float
    """Intersection over union of nail pixels; 1 when there are none on either side."""
    recalled_count: int
    false_positives: list[DetectedNail]
    direction_errors: list[float]
    """In degrees, for each recalled nail with a direction label."""

    @property
    def missed_count(self) -> int:
        return len(self.photo.nails) - self.recalled_count


def compare_with_labels(photo: LabelledPhoto, detections: list[DetectedNail]) -> PhotoResult:
    predicted = draw_instance_mask(detections, *photo.mask.shape)
    is_labelled, is_predicted = photo.mask > 0, predicted > 0
    union = np.count_nonzero(is_labelled | is_predicted)
    iou = np.count_nonzero(is_labelled & is_predicted) / union if union else 1.0

    recalled_count = 0
    direction_errors = []
    for nail in photo.nails:
        values = predicted[photo.mask == nail.label]
        if np.mean(values > 0) < MIN_RECALLED_PIXEL_SHARE:
            continue
        recalled_count += 1
        if nail.direction is not None:
            detection = detections[np.bincount(values)[1:].argmax()]
            cosine = np.clip(detection.direction @ nail.direction, -1, 1)
            direction_errors.append(math.degrees(math.acos(cosine)))

    false_positives = []
    for index, detection in enumerate(detections):
        overlap = is_labelled[predicted == index + 1]
        if overlap.sum() < MIN_TRUE_POSITIVE_PIXEL_SHARE * overlap.size:
            false_positives.append(detection)
    return PhotoResult(photo, detections, iou, recalled_count, false_positives, direction_errors)


def get_recall(results: list[PhotoResult]) -> float:
    nail_count = sum(len(result.photo.nails) for result in results)
    return sum(result.recalled_count for result in results) / nail_count


def get_mean_iou(results: list[PhotoResult]) -> float:
    return float(np.mean([result.iou for result in results]))


def get_false_positive_rate(results: list[PhotoResult]) -> float:
    return float(np.mean([len(result.false_positives) for result in results]))
