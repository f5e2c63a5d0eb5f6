"""Joins the locator, the refiner and the final selection."""

import math
from pathlib import Path
from statistics import fmean
from typing import Self

import numpy as np

from lunula.tryon.detection.geometry import ImagePyramid, NailPose
from lunula.tryon.detection.locator import Locator, Proposal
from lunula.tryon.detection.refiner import Refiner
from lunula.tryon.detection.selection import select_nails
from lunula.tryon.nail import DetectedNail, RgbImage
from lunula.tryon.options import PhotoKind

LOCATOR_WEIGHTS_PATH = Path(__file__).parent / "weights" / "locator.onnx"
REFINER_WEIGHTS_PATH = Path(__file__).parent / "weights" / "refiner.onnx"
MIN_PROPOSAL_SCORE = 0.1
MIN_PROBABILITY = 0.15
MAX_PASS_COUNT = 3
MAX_FINAL_POSE_CHANGE = 0.14


class NailDetector:
    """Safe to share between threads."""

    def __init__(self, locator_weights: bytes, refiner_weights: bytes) -> None:
        self._locator = Locator(locator_weights)
        self._refiner = Refiner(refiner_weights)

    @classmethod
    def load(cls) -> Self:
        return cls(LOCATOR_WEIGHTS_PATH.read_bytes(), REFINER_WEIGHTS_PATH.read_bytes())

    def detect_nails(self, image: RgbImage, kind: PhotoKind) -> list[DetectedNail]:
        pyramid = ImagePyramid(image)
        proposals = self._locator.propose_nails(pyramid, kind)
        candidates = (self._refine_proposal(pyramid, proposal) for proposal in proposals)
        return select_nails([candidate for candidate in candidates if candidate is not None])

    def _refine_proposal(self, pyramid: ImagePyramid, proposal: Proposal) -> DetectedNail | None:
        """Repeat the refiner on its own pose until it sees a centred, upright nail."""
        if proposal.score < MIN_PROPOSAL_SCORE:
            return None
        pose = proposal.pose
        probabilities = []
        for _ in range(MAX_PASS_COUNT):
            segmentation = self._refiner.segment_nail(pyramid, pose)
            if segmentation is None or segmentation.probability < MIN_PROBABILITY:
                return None
            probabilities.append(segmentation.probability)
            if get_pose_change(pose, segmentation.pose) < MAX_FINAL_POSE_CHANGE:
                break
            pose = segmentation.pose
        assert segmentation is not None
        return DetectedNail(
            outline=segmentation.outline,
            direction=segmentation.pose.direction.astype(np.float32),
            confidence=fmean(probabilities) * math.sqrt(proposal.score),
        )


def get_pose_change(before: NailPose, after: NailPose) -> float:
    """Return the largest of the relative changes in centre, size and direction."""
    return max(
        math.dist(before.center, after.center) / after.size,
        abs(math.log(after.size / before.size)),
        math.dist(before.direction, after.direction),
    )
