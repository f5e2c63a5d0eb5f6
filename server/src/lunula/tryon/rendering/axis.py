"""Refines the detector's cuticle-to-tip direction, whose error grows with the extension."""

import math

import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import (
    FloatArray,
    blur_field,
    compute_gradient,
    compute_magnitude,
    evaluate_gaussian,
    to_planar,
)
from lunula.tryon.rendering.frame import NailFrame, NailGrid
from lunula.tryon.rendering.polygons import compute_normals

CELLS_PER_WIDTH = 20
CANDIDATE_ANGLES = np.radians(np.arange(-36.0, 37.0))
DETECTOR_SIGMA = math.radians(20)
EDGE_KERNEL = evaluate_gaussian(
    CANDIDATE_ANGLES[:, None] - np.radians(np.arange(-90, 91)), math.radians(9)
)
"""The support that each one-degree bin of edge angles gives to each candidate."""
DETECTOR_WEIGHT = 0.6


def refine_axis(image: RgbImage, outline: FloatArray, direction: FloatArray) -> FloatArray:
    """Average `direction` with the directions of the side walls and of the finger's edges."""
    frame = NailFrame(outline.mean(axis=0), direction)
    local_outline = frame.to_local(outline)
    angles, weights = zip(
        (0.0, DETECTOR_WEIGHT),
        _measure_side_walls(local_outline),
        _measure_finger_edges(image, frame, local_outline),
        strict=True,
    )
    angle = np.average(angles, weights=weights)
    return np.asarray(np.array([math.sin(angle), math.cos(angle)]) @ frame.basis)


def _measure_side_walls(local_outline: FloatArray) -> tuple[float, float]:
    """Return the angle and weight of the outline's own axis; a round outline has no weight."""
    normals = compute_normals(local_outline)
    normal_angles = -np.arctan2(normals[:, 1], normals[:, 0])
    # The second harmonic of the normals measures elongation, and the fourth, squareness.
    elongation = np.exp(2j * normal_angles).mean()
    squareness = np.exp(4j * normal_angles).mean()
    elongation_weight = (6 if elongation.real > 0 else 3) * max(abs(elongation.real) - 0.08, 0)
    # A nail that is wider than long has its axis across the elongation.
    elongation *= np.sign(elongation.real)
    squareness_weight = 2.5 * max(squareness.real, 0)
    weight = elongation_weight + squareness_weight + 1e-6
    angle = (
        elongation_weight * np.angle(elongation) / 2 + squareness_weight * np.angle(squareness) / 4
    )
    return float(angle / weight), float(weight)


def _measure_finger_edges(
    image: RgbImage, frame: NailFrame, local_outline: FloatArray
) -> tuple[float, float]:
    """Return the angle and weight of the dominant edges on both sides of the last phalanx."""
    width, length = np.ptp(local_outline, axis=0)
    scale = float(max(width, length / 3))
    cuticle_y = float(local_outline[:, 1].min())
    grid = NailGrid.cover_ranges(
        frame,
        (-1.3 * scale, 1.3 * scale),
        (cuticle_y - 1.1 * scale, cuticle_y + 0.5 * scale),
        scale / CELLS_PER_WIDTH,
    )
    brightness = to_planar(grid.sample_image(image)).sum(axis=0)
    gradient_x, gradient_y = compute_gradient(blur_field(brightness, 1.0))
    magnitudes = compute_magnitude(gradient_x, gradient_y)
    magnitudes *= evaluate_gaussian(np.abs(grid.x) / scale - 0.75, 0.3)
    edge_bins = np.rint((90 - np.degrees(np.arctan2(gradient_y, gradient_x))) % 180).astype(int)

    side_angles, side_weights = [], []
    for side in (grid.x[0] < 0, grid.x[0] > 0):
        histogram = np.bincount(edge_bins[:, side].ravel(), magnitudes[:, side].ravel() ** 2, 181)
        support = EDGE_KERNEL @ histogram / (histogram.sum() + 1e3)
        best_index = (support * evaluate_gaussian(CANDIDATE_ANGLES, DETECTOR_SIGMA)).argmax()
        side_angles.append(CANDIDATE_ANGLES[best_index])
        side_weights.append(support[best_index])
    # A finger tapers, so only the mean of both edges is its axis.
    return float(np.mean(side_angles)), float(1.5 * min(side_weights))
