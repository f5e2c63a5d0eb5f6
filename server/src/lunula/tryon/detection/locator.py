"""The first stage: proposes nail poses from the whole photo and an optional detail view."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from lunula.tryon.detection.geometry import (
    LOCATOR_STRIDE,
    FloatArray,
    ImagePyramid,
    NailPose,
    normalize_vector,
)
from lunula.tryon.detection.network import Network, apply_sigmoid
from lunula.tryon.options import PhotoKind

DETAIL_PIXEL_COUNT = 448**2
INPUT_SIDE_MULTIPLE = 32
MAX_INPUT_SIDE = 1024
MIN_PEAK_SCORE = 0.08
MIN_AMBIGUOUS_SCORE = 0.25
MIN_CONFIDENT_SCORE = 0.55
NAILS_PER_LIMB = 5
MAX_PROPOSAL_COUNT = 20
SAME_NAIL_DISTANCE_RATIO = 0.5


@dataclass(frozen=True)
class ViewSettings:
    overview_pixel_count: int
    detail_nail_size: float
    """The size in pixels to which the detail view scales the median nail."""
    detail_margin: float
    """The detail view's margin around the nails, in nail sizes."""


# Toenails are smaller in an ordinary photo than fingernails, and closer together.
VIEW_SETTINGS = {
    PhotoKind.HAND: ViewSettings(304**2, detail_nail_size=22, detail_margin=5.5),
    PhotoKind.FOOT: ViewSettings(480**2, detail_nail_size=28, detail_margin=4),
}


@dataclass(frozen=True)
class Proposal:
    pose: NailPose
    score: float


class Locator:
    def __init__(self, weights: bytes) -> None:
        self._network = Network(weights)

    def propose_nails(self, pyramid: ImagePyramid, kind: PhotoKind) -> list[Proposal]:
        """Return proposals in order of descending score."""
        image_size = pyramid.image_size
        settings = VIEW_SETTINGS[kind]
        scale = math.sqrt(settings.overview_pixel_count / image_size.prod())
        overview = self._scan_region(pyramid, np.zeros(2), image_size, scale, is_mirrored=False)
        if not overview or is_conclusive(overview):
            return overview
        origin, size, scale = get_detail_view(overview, image_size, settings)
        detail = self._scan_region(pyramid, origin, size, scale, is_mirrored=True)
        return merge_proposals(overview, detail)

    def _scan_region(
        self,
        pyramid: ImagePyramid,
        origin: FloatArray,
        size: FloatArray,
        scale: float,
        *,
        is_mirrored: bool,
    ) -> list[Proposal]:
        scale = min(scale, MAX_INPUT_SIDE / size.max())
        input_size = np.ceil(size * scale / INPUT_SIDE_MULTIPLE) * INPUT_SIDE_MULTIPLE
        scales = np.array([-scale if is_mirrored else scale, scale])
        offset = (input_size - 1) / 2 - scales * (origin + (size - 1) / 2)
        view = pyramid.warp(np.column_stack([np.diag(scales), offset]), *input_size.astype(int))
        [output] = self._network.run_inference(view)
        scores = apply_sigmoid(output[0])
        is_peak = (scores >= MIN_PEAK_SCORE) & (
            scores == cv2.dilate(scores, np.ones((3, 3), np.uint8))
        )
        proposals = []
        for row, column in np.argwhere(is_peak):
            center = (np.array([column, row]) + 0.5) * LOCATOR_STRIDE - 0.5
            pose = NailPose(
                center=(center - offset) / scales,
                size=math.exp(output[1, row, column]) / scale,
                direction=normalize_vector(output[2:4, row, column] / scales),
            )
            proposals.append(Proposal(pose, float(scores[row, column])))
        return remove_duplicates(proposals)


def is_conclusive(proposals: list[Proposal]) -> bool:
    """Return whether `proposals` has a multiple of five confident scores and no ambiguous one."""
    scores = [item.score for item in proposals if item.score >= MIN_AMBIGUOUS_SCORE]
    return bool(scores) and len(scores) % NAILS_PER_LIMB == 0 and min(scores) >= MIN_CONFIDENT_SCORE


def get_detail_view(
    proposals: list[Proposal], image_size: FloatArray, settings: ViewSettings
) -> tuple[FloatArray, FloatArray, float]:
    """Return the origin, size and scale of a region around the strongest `proposals`."""
    poses = [item.pose for item in proposals if item.score >= 0.5 * proposals[0].score]
    nail_size = float(np.median([pose.size for pose in poses]))
    centers = np.array([pose.center for pose in poses]).clip(0, image_size)
    margin = settings.detail_margin * nail_size
    origin = np.maximum(centers.min(axis=0) - margin, 0)
    size = np.minimum(centers.max(axis=0) + margin, image_size) - origin
    scale = min(settings.detail_nail_size / nail_size, math.sqrt(DETAIL_PIXEL_COUNT / size.prod()))
    return origin, size, scale


def is_same_nail(first: NailPose, second: NailPose) -> bool:
    distance = math.dist(first.center, second.center)
    return distance < SAME_NAIL_DISTANCE_RATIO * min(first.size, second.size)


def remove_duplicates(proposals: list[Proposal]) -> list[Proposal]:
    distinct: list[Proposal] = []
    for proposal in sorted(proposals, key=lambda item: -item.score):
        if len(distinct) == MAX_PROPOSAL_COUNT:
            break
        if not any(is_same_nail(proposal.pose, other.pose) for other in distinct):
            distinct.append(proposal)
    return distinct


def get_score_at(pose: NailPose, proposals: list[Proposal]) -> float:
    return max((item.score for item in proposals if is_same_nail(pose, item.pose)), default=0.0)


def merge_proposals(overview: list[Proposal], detail: list[Proposal]) -> list[Proposal]:
    """Keep each nail's stronger pose, with the mean of its scores in the two views."""
    merged = [
        Proposal(
            item.pose, (get_score_at(item.pose, overview) + get_score_at(item.pose, detail)) / 2
        )
        for item in remove_duplicates(overview + detail)
    ]
    return sorted(merged, key=lambda item: -item.score)
