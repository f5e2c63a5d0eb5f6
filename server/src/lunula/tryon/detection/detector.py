"""Joins the locator, the refiner and the final selection."""

import math
from pathlib import Path
from typing import Self

import numpy as np

from lunula.tryon.detection.geometry import ImagePyramid
from lunula.tryon.detection.locator import Locator, Proposal
from lunula.tryon.detection.refiner import Refiner
from lunula.tryon.detection.selection import select_nails
from lunula.tryon.nail import DetectedNail, RgbImage
from lunula.tryon.options import PhotoKind

LOCATOR_WEIGHTS_PATH = Path(__file__).parent / "weights" / "locator.onnx"
REFINER_WEIGHTS_PATH = Path(__file__).parent / "weights" / "refiner.onnx"
MIN_PROPOSAL_SCORE = 0.1
MIN_FIRST_PASS_PROBABILITY = 0.2


class NailDetector:
    """Safe to share between threads."""

    def __init__(self, locator_weights: bytes, refiner_weights: bytes) -> None:
        self._locator = Locator(locator_weights)
        self._refiner = Refiner(refiner_weights)

    @classmethod
    def load(cls) -> Self:
        return cls(LOCATOR_WEIGHTS_PATH.read_bytes(), REFINER_WEIGHTS_PATH.read_bytes())

    def detect_nails(self, image: RgbImage, kind: PhotoKind) -> list[DetectedNail]:
        return select_nails(self.find_candidates(image, kind))

    def find_candidates(self, image: RgbImage, kind: PhotoKind) -> list[DetectedNail]:
        """Return every segmented proposal, including weak and overlapping ones."""
        pyramid = ImagePyramid(image)
        proposals = self._locator.propose_nails(pyramid, kind)
        candidates = (self._refine_proposal(pyramid, proposal) for proposal in proposals)
        return [candidate for candidate in candidates if candidate is not None]

    def _refine_proposal(self, pyramid: ImagePyramid, proposal: Proposal) -> DetectedNail | None:
        if proposal.score < MIN_PROPOSAL_SCORE:
            return None
        # The first pass corrects the pose, so that the second sees a centred, upright nail.
        first = self._refiner.segment_nail(pyramid, proposal.pose)
        if first is None or first.probability < MIN_FIRST_PASS_PROBABILITY:
            return None
        second = self._refiner.segment_nail(pyramid, first.pose)
        if second is None:
            return None
        probability = (first.probability + second.probability) / 2
        return DetectedNail(
            outline=second.outline,
            direction=second.pose.direction.astype(np.float32),
            confidence=probability * math.sqrt(proposal.score),
        )
