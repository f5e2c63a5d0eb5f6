"""Run the exported networks on the training set to extend its labels.

Writes the locator's false proposals and weakly scored nails to `hard_examples.json`. With
`--directions`, also predicts a direction for each real nail that has none in `directions.json`.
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
from lunula.tryon.detection.locator import Locator, Proposal, get_score_at
from lunula.tryon.detection.refiner import Refiner
from lunula.tryon.options import PhotoKind

MIN_NEGATIVE_DISTANCE_RATIO = 0.35
ALWAYS_KEPT_SCORE = 0.2
"""False proposals under this score are kept with a probability that falls with the score."""
NO_NAILS_PASS_COUNT = 3
HARD_POSITIVE_SCORE_RANGE = (0.3, 0.7)
MIN_HARD_POSITIVE_SIZE = 7
MIN_DIRECTION_AGREEMENT = 0.9
DIRECTION_TRIAL_COUNT = 3


def propose_nails(random: Generator, locator: Locator, photo: LabelledPhoto) -> list[Proposal]:
    is_foot = photo.kind == "foot" or (not photo.nails and random.random() < 0.5)
    pyramid = ImagePyramid(change_color(random, photo.image))
    return locator.propose_nails(pyramid, PhotoKind.FOOT if is_foot else PhotoKind.HAND)


def select_false_poses(
    random: Generator, photo: LabelledPhoto, proposals: list[Proposal]
) -> list[NailPose]:
    distances = cv2.distanceTransform((photo.mask == 0).astype(np.uint8), cv2.DIST_L2, 3)
    last_pixel = np.array(photo.mask.shape[::-1]) - 1
    poses = []
    for proposal in proposals:
        column, row = proposal.pose.center.clip(0, last_pixel).astype(int)
        is_false = distances[row, column] > MIN_NEGATIVE_DISTANCE_RATIO * proposal.pose.size
        if is_false and random.random() < (proposal.score / ALWAYS_KEPT_SCORE) ** 2:
            poses.append(proposal.pose)
    return poses


def select_weak_nail_indices(
    random: Generator, photo: LabelledPhoto, proposals: list[Proposal]
) -> list[int]:
    """Select each nail with a probability that rises as the locator's score for it falls."""
    return [
        index
        for index, nail in enumerate(photo.nails)
        if nail.size >= MIN_HARD_POSITIVE_SIZE
        and random.uniform(*HARD_POSITIVE_SCORE_RANGE)
        > get_score_at(NailPose(nail.center, nail.size, np.zeros(2)), proposals)
    ]


def mine_hard_examples(
    random: Generator, locator: Locator, photos: list[LabelledPhoto], path: Path
) -> None:
    positives = []
    negatives = []
    for photo in photos:
        for _ in range(NO_NAILS_PASS_COUNT if photo.kind == "none" else 1):
            proposals = propose_nails(random, locator, photo)
            for index in select_weak_nail_indices(random, photo, proposals):
                positives.append((photo.photo_id, index))
            for pose in select_false_poses(random, photo, proposals):
                center, direction = pose.center.tolist(), pose.direction.tolist()
                negatives.append((photo.photo_id, center, pose.size, direction))
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_text(json.dumps({"positives": positives, "negatives": negatives}))
    temporary_path.replace(path)
    print(f"positive_count={len(positives)} negative_count={len(negatives)}")


def predict_direction(
    refiner: Refiner, pyramid: ImagePyramid, nail: LabelledNail
) -> FloatArray | None:
    """Return the refiner's direction if it is the same for several rotations of the crop."""
    directions = []
    for index in range(DIRECTION_TRIAL_COUNT):
        start = get_rotation_matrix(2 * math.pi * index / DIRECTION_TRIAL_COUNT)[0]
        pose = NailPose(nail.center, nail.size, start)
        segmentation = refiner.segment_nail(pyramid, pose)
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
            direction = (
                predict_direction(refiner, pyramid, nail) if nail.direction is None else None
            )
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
    mine_hard_examples(random, locator, photos, arguments.run_directory / "hard_examples.json")
    if arguments.directions:
        refiner = Refiner((arguments.weights / "refiner.onnx").read_bytes())
        complete_directions(refiner, photos, arguments.run_directory / "directions.json")


if __name__ == "__main__":
    main()
