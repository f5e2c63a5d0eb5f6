"""Run the exported networks on the training set to extend its labels.

Writes the locator's false proposals to `hard_negatives.json`. With `--directions`, also gives a
predicted direction to each real nail in `directions.json` that the landmarks left without one.
"""

import argparse
import json
import math
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from detection.augmentation import change_color, get_rotation_matrix
from detection.photos import LabelledNail, LabelledPhoto
from detection.training_set import TrainingSet
from lunula.tryon.detection.geometry import FloatArray, ImagePyramid, NailPose, normalize_vector
from lunula.tryon.detection.locator import Locator
from lunula.tryon.detection.refiner import Refiner
from lunula.tryon.options import PhotoKind

MIN_NEGATIVE_DISTANCE_RATIO = 0.35
NO_NAILS_PASS_COUNT = 4
MIN_DIRECTION_AGREEMENT = 0.9
DIRECTION_TRIAL_COUNT = 3


def mine_hard_negatives(random: Generator, locator: Locator, photo: LabelledPhoto) -> list[NailPose]:
    is_foot = photo.kind == "foot" or (not photo.nails and random.random() < 0.5)
    pyramid = ImagePyramid(change_color(random, photo.image))
    proposals = locator.propose_nails(pyramid, PhotoKind.FOOT if is_foot else PhotoKind.HAND)
    distances = cv2.distanceTransform((photo.mask == 0).astype(np.uint8), cv2.DIST_L2, 3)
    poses = []
    for proposal in proposals:
        column, row = proposal.pose.center.clip(0, pyramid.image_size - 1).astype(int)
        if distances[row, column] > MIN_NEGATIVE_DISTANCE_RATIO * proposal.pose.size:
            poses.append(proposal.pose)
    return poses


def predict_direction(
    refiner: Refiner, pyramid: ImagePyramid, nail: LabelledNail
) -> FloatArray | None:
    """Return the refiner's direction if it is the same for several rotations of the crop."""
    directions = []
    for index in range(DIRECTION_TRIAL_COUNT):
        start = get_rotation_matrix(2 * math.pi * index / DIRECTION_TRIAL_COUNT)[0]
        pose = NailPose(nail.center, nail.size, start)
        segmentation = refiner.segment_nail(pyramid, pose, average_with_mirror=False)
        if segmentation is None:
            return None
        directions.append(segmentation.pose.direction)
    mean = np.mean(directions, axis=0)
    return normalize_vector(mean) if np.linalg.norm(mean) >= MIN_DIRECTION_AGREEMENT else None


def complete_directions(refiner: Refiner, photos: list[LabelledPhoto], path: Path) -> None:
    directions = json.loads(path.read_text())
    for photo in photos:
        if photo.photo_id not in directions:
            continue
        pyramid = ImagePyramid(photo.image)
        for nail in photo.nails:
            direction = predict_direction(refiner, pyramid, nail) if nail.direction is None else None
            if direction is not None:
                directions[photo.photo_id][str(nail.label)] = direction.round(4).tolist()
    path.write_text(json.dumps(directions))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--photos", type=Path, required=True)
    parser.add_argument("--renders", type=Path, required=True)
    parser.add_argument("--run-directory", type=Path, required=True)
    parser.add_argument("--weights", type=Path, required=True, help="directory of ONNX files")
    parser.add_argument("--directions", action="store_true")
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()
    cv2.setNumThreads(1)
    random = np.random.default_rng(arguments.seed)
    training_set = TrainingSet(arguments.photos, arguments.renders, arguments.run_directory)
    photos = list(training_set.photos_by_id.values())

    locator = Locator((arguments.weights / "locator.onnx").read_bytes())
    rows = [
        (photo.photo_id, pose.center.tolist(), pose.size, pose.direction.tolist())
        for photo in photos
        for _ in range(NO_NAILS_PASS_COUNT if photo.kind == "none" else 1)
        for pose in mine_hard_negatives(random, locator, photo)
    ]
    temporary_path = arguments.run_directory / "hard_negatives.tmp"
    temporary_path.write_text(json.dumps(rows))
    temporary_path.replace(temporary_path.with_suffix(".json"))
    print(f"hard_negative_count={len(rows)}")

    if arguments.directions:
        refiner = Refiner((arguments.weights / "refiner.onnx").read_bytes())
        complete_directions(refiner, photos, arguments.run_directory / "directions.json")


if __name__ == "__main__":
    main()
