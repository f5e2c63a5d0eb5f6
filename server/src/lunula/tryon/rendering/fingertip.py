"""Fits the finger's end, which the old nail partly hides, to the skin around the nail."""

from dataclasses import dataclass

import numpy as np

from lunula.tryon.rendering.arrays import FloatArray, to_float32

HALF_WIDTHS, ARC_LENGTHS = (
    to_float32(values.reshape(-1, 1))
    for values in np.meshgrid([0.18, 0.3, 0.42, 0.52, 0.59, 0.66, 0.74, 0.84], [0.5, 0.7, 0.95])
)
"""Candidate semi-axes. The narrow ones fit the nail's side of a finger in profile."""
TYPICAL_HALF_WIDTH = 0.66
TYPICAL_ARC_LENGTH = 0.65
TIP_CANDIDATE_COUNT = 12
BACKGROUND_VOTE_WEIGHT = 1.6
"""Background inside the contour contradicts it, whereas skin outside may be another finger."""


@dataclass(frozen=True)
class Fingertip:
    """A contour with one elliptic arc on each side of the axis. Lengths are in nail widths."""

    tip_y: float
    left_semi_axes: tuple[float, float]
    right_semi_axes: tuple[float, float]

    def compute_radius(self, x: FloatArray, y: FloatArray) -> FloatArray:
        """Return 1 on the contour and less inside it."""
        left, right = (
            _compute_radius(x, self.tip_y - y, *semi_axes)
            for semi_axes in (self.left_semi_axes, self.right_semi_axes)
        )
        return np.where(x < 0, left, right)


def fit_fingertip(
    points: FloatArray,
    skin_weights: FloatArray,
    reliability: float,
    tip_range: tuple[float, float],
    typical_tip_y: float,
) -> Fingertip:
    """Return the contour that best separates the skin among `points`, of shape (2, point_count).

    The result tends to typical anatomy as `reliability` falls to 0.
    """
    votes = skin_weights - BACKGROUND_VOTE_WEIGHT * (1 - skin_weights)
    votes *= reliability / max(votes.size, 1)
    tip_candidates = to_float32(np.linspace(*tip_range, TIP_CANDIDATE_COUNT))
    deviation = np.abs(HALF_WIDTHS - TYPICAL_HALF_WIDTH) + np.abs(ARC_LENGTHS - TYPICAL_ARC_LENGTH)

    side_scores = []
    for side in (points[0] < 0, points[0] >= 0):
        x, y = points[:, side]
        radius = _compute_radius(x, tip_candidates[:, None, None] - y, HALF_WIDTHS, ARC_LENGTHS)
        side_scores.append(to_float32(radius < 1) @ votes[side] - 0.03 * deviation[:, 0])

    tip_scores = np.max(side_scores, axis=2).sum(axis=0)
    tip_index = (tip_scores - 0.1 * np.abs(tip_candidates - typical_tip_y)).argmax()
    left, right = (
        (HALF_WIDTHS[arc_index].item(), ARC_LENGTHS[arc_index].item())
        for arc_index in np.argmax(side_scores, axis=2)[:, tip_index]
    )
    return Fingertip(float(tip_candidates[tip_index]), left, right)


def _compute_radius(
    x: FloatArray, depth: FloatArray, half_width: FloatArray | float, arc_length: FloatArray | float
) -> FloatArray:
    return to_float32(np.sqrt((x / half_width) ** 2 + np.maximum(1 - depth / arc_length, 0) ** 2))
