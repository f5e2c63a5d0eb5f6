"""Derive cuticle-to-tip directions for the real photos from MediaPipe's hand landmarks."""

import argparse
import json
import math
from pathlib import Path

import cv2
import numpy as np
from mediapipe.python.solutions.hands import Hands

from detection.photos import Directions, LabelledNail, LabelledPhoto, load_real_photos
from lunula.tryon.detection.geometry import FloatArray, normalize_vector

FINGERTIP_LANDMARKS = np.array([4, 8, 12, 16, 20])
# The palm detector misses hands that fill the frame, so each photo is tried with two margins.
MARGIN_RATIOS = (0.05, 0.45)
MIN_ELONGATION = 1.3
MIN_AGREEMENT_COSINE = math.cos(math.radians(30))


def find_distal_segments(hands: Hands, photo: LabelledPhoto, margin_ratio: float) -> FloatArray:
    """Return each finger's last joint and tip in pixels, shape (finger_count, 2, 2)."""
    margin = round(margin_ratio * max(photo.image.shape))
    padded = cv2.copyMakeBorder(photo.image, margin, margin, margin, margin, cv2.BORDER_CONSTANT)
    segments: list[tuple[FloatArray, FloatArray]] = []
    for hand in hands.process(padded).multi_hand_landmarks or []:
        points = np.array([(point.x, point.y) for point in hand.landmark])
        points = points * padded.shape[1::-1] - margin
        segments += zip(points[FINGERTIP_LANDMARKS - 1], points[FINGERTIP_LANDMARKS], strict=True)
    return np.array(segments).reshape(-1, 2, 2)


def match_finger_direction(nail: LabelledNail, segments: FloatArray) -> FloatArray | None:
    """Return the direction of the finger that ends at `nail`, unless it is foreshortened."""
    if len(segments) == 0:
        return None
    distances = np.linalg.norm(segments[:, 1] - nail.center, axis=1)
    joint, tip = segments[distances.argmin()]
    if distances.min() > 0.9 * nail.size or np.linalg.norm(tip - joint) < 0.9 * nail.size:
        return None
    return normalize_vector(tip - joint)


def combine_directions(nail: LabelledNail, estimates: list[FloatArray]) -> FloatArray | None:
    """Average the estimates; an elongated mask's own axis is more exact and replaces them."""
    if not estimates or estimates[0] @ estimates[-1] < MIN_AGREEMENT_COSINE:
        return None
    direction = normalize_vector(np.sum(estimates, axis=0))
    _, axes = np.linalg.eigh(nail.covariance)
    cosine = float(axes[:, 1] @ direction)
    if nail.elongation > MIN_ELONGATION and abs(cosine) > MIN_AGREEMENT_COSINE:
        return normalize_vector(axes[:, 1] * cosine)
    return direction


def label_photo(hands: Hands, photo: LabelledPhoto) -> Directions:
    passes = [find_distal_segments(hands, photo, ratio) for ratio in MARGIN_RATIOS]
    directions = {}
    for nail in photo.nails:
        matches = (match_finger_direction(nail, segments) for segments in passes)
        direction = combine_directions(nail, [match for match in matches if match is not None])
        if direction is not None:
            directions[str(nail.label)] = direction.round(4).tolist()
    return directions


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--photos", type=Path, required=True)
    parser.add_argument("--output", type=Path, required=True)
    arguments = parser.parse_args()
    with Hands(static_image_mode=True, max_num_hands=2, min_detection_confidence=0.3) as hands:
        directions = {
            photo.photo_id: label_photo(hands, photo)
            for split in ("train", "validation")
            for photo in load_real_photos(arguments.photos, split)
            if photo.kind == "hand"
        }
    arguments.output.write_text(json.dumps(directions))


if __name__ == "__main__":
    main()
