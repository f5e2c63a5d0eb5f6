"""Fits a nail plate to a distal phalanx and forms the skin folds around it."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial import KDTree

from synthetic.mesh import Mesh, build_grid_mesh
from synthetic.numerics import FloatArray, IntArray, gaussian, smoothstep
from synthetic.posing import PosedLimb

BED_DEPTH = 0.55
LONGITUDINAL_RADIUS = 55
MINIMUM_TRANSVERSE_DROP = 0.2


@dataclass(frozen=True)
class NailShape:
    width_ratio: float  # Plate width / digit width.
    aspect_ratio: float  # Bed length / plate width.
    tip_inset: float  # From the end of the bed to the tip of the digit.
    free_edge_length: float
    tip_roundness: float = 0.6  # Length of the distal curve / half of the plate width.
    tip_exponent: float = 2.3
    cuticle_roundness: float = 0.8
    cuticle_exponent: float = 2.4
    taper: float = 0.08  # Relative narrowing at the cuticle.
    distal_taper: float = 0.07
    fold_height: float = 0.3
    groove_depth: float = 0.14


@dataclass(frozen=True)
class NailPlate:
    """`coordinates` holds (across, along) per vertex, from the middle of the cuticle."""

    mesh: Mesh
    coordinates: FloatArray
    edge_distances: FloatArray
    half_width: float
    bed_length: float
    centerline_ends: FloatArray
    normal: FloatArray


@dataclass(frozen=True)
class NailFold:
    """The skin near a plate. `outline_distances` is negative under the plate."""

    vertex_indices: IntArray
    displacements: FloatArray
    outline_distances: FloatArray
    bed_positions: FloatArray  # 0 at the cuticle, 1 at the end of the bed.
    dorsal_weights: FloatArray


def fit_nail(
    limb: PosedLimb, digit_index: int, shape: NailShape, resolution: int
) -> tuple[NailPlate, NailFold]:
    """Build a plate of `resolution` columns on the digit, and the fold that holds it."""
    segment = limb.digits[digit_index][-1]
    indices = np.flatnonzero(limb.digit_weights[:, digit_index] > 0.6)
    points = segment.localize_points(limb.vertices[indices])
    is_distal = (points[:, 1] > -8) & (np.hypot(points[:, 0], points[:, 2]) < 24)
    indices, points = indices[is_distal], points[is_distal]
    upward = limb.normals[indices] @ segment.basis[:, 2]

    tip = points[:, 1].max()
    section = points[points[:, 1] > tip - 0.6 * segment.length, 0]
    half_width = float(np.ptp(section) * shape.width_ratio / 2)
    bed_length = 2 * half_width * shape.aspect_ratio
    near_tip = points[points[:, 1] > tip - 0.25 * segment.length, 0]
    center = (near_tip.min() + near_tip.max()) / 2
    origin = np.array([center, tip - shape.tip_inset - bed_length, 0])
    points = points - origin
    across, along, height = points.T

    is_bed = (
        (np.abs(across) < half_width)
        & (along > -1.5)
        & (along < max(0.5 * bed_length, bed_length + shape.tip_inset - 3.5))
        & (upward > 0.2)
    )
    coefficients = _fit_surface(points[is_bed], half_width)

    grid = _build_plate_grid(shape, half_width, bed_length, resolution)
    outline = _resample_outline(grid)
    outline_tree = KDTree(outline)
    coordinates = grid.reshape(-1, 2)
    edge_distances = outline_tree.query(coordinates)[0]
    plate_heights = _evaluate_surface(coefficients, coordinates)
    plate_heights -= shape.groove_depth * np.square(1 - np.clip(edge_distances / 0.6, 0, 1))
    plate_points = segment.globalize_points(np.column_stack([coordinates, plate_heights]) + origin)
    plate_points = plate_points.reshape(*grid.shape[:2], 3)

    distances, nearest = outline_tree.query(points[:, :2])
    tangents = (np.roll(outline, -1, axis=0) - np.roll(outline, 1, axis=0))[nearest]
    distances *= np.sign(np.cross(points[:, :2] - outline[nearest], tangents))
    surface = _evaluate_surface(coefficients, points[:, :2])
    # The fold flattens distally, so that the free edge emerges without a notch.
    fold_weights = smoothstep(bed_length + shape.tip_inset - 0.5, 0.35 * bed_length, along)
    profile = (
        -BED_DEPTH
        + (BED_DEPTH - shape.groove_depth) * smoothstep(-0.6, 0.1, distances)
        + (shape.fold_height + shape.groove_depth) * smoothstep(-0.1, 1.1, distances) * fold_weights
    )
    offsets = surface + profile - height
    dorsal_weights = smoothstep(-0.1, 0.5, upward)
    reach = 2.0 + 2.5 * smoothstep(0.4 * bed_length, 0, along)
    blend = gaussian(np.maximum(distances, 0), reach) * smoothstep(-8, -3, along + origin[1])
    lift_weights = smoothstep(0.05, 0.8, upward) * fold_weights
    offsets *= blend * np.where(offsets > 0, lift_weights, dorsal_weights)

    plate = NailPlate(
        mesh=build_grid_mesh(plate_points),
        coordinates=coordinates,
        edge_distances=edge_distances,
        half_width=half_width,
        bed_length=bed_length,
        centerline_ends=plate_points[[0, -1], resolution // 2],
        normal=segment.basis[:, 2],
    )
    displacements = np.outer(offsets, segment.basis[:, 2])
    return plate, NailFold(indices, displacements, distances, along / bed_length, dorsal_weights)


def _fit_surface(points: FloatArray, half_width: float) -> FloatArray:
    """Fit the coefficients of 1, x, y and x² in a height field of fixed longitudinal radius."""
    across, along, height = points.T
    terms = np.column_stack([np.ones_like(across), across, along, across**2])
    coefficients = np.linalg.lstsq(terms, height + along**2 / (2 * LONGITUDINAL_RADIUS), None)[0]
    coefficients[3] = min(coefficients[3], -MINIMUM_TRANSVERSE_DROP / half_width)
    return np.asarray(coefficients)


def _evaluate_surface(coefficients: FloatArray, coordinates: FloatArray) -> FloatArray:
    across, along = coordinates.T
    terms = np.column_stack([np.ones_like(across), across, along, across**2])
    return np.asarray(terms @ coefficients - along**2 / (2 * LONGITUDINAL_RADIUS))


def _build_plate_grid(
    shape: NailShape, half_width: float, bed_length: float, resolution: int
) -> FloatArray:
    """Return (rows, columns, 2) points between two superelliptic ends, denser at the edges."""
    length = bed_length + shape.free_edge_length
    columns = np.sin(np.linspace(-np.pi / 2, np.pi / 2, resolution))
    rows = (1 - np.cos(np.linspace(0, np.pi, resolution * 3 // 2)))[:, None] / 2

    def compute_setback(roundness: float, exponent: float, limit: float) -> FloatArray:
        curve = 1 - (1 - np.abs(columns) ** exponent) ** (1 / exponent)
        return np.asarray(min(roundness * half_width, limit) * curve)

    start = compute_setback(shape.cuticle_roundness, shape.cuticle_exponent, 0.5 * bed_length)
    end = length - compute_setback(
        shape.tip_roundness, shape.tip_exponent, 0.9 * (length - start[0])
    )
    along = start + (end - start) * rows
    across = columns * half_width * (1 - shape.taper * smoothstep(0.7 * bed_length, 0, along))
    across *= 1 - shape.distal_taper * smoothstep(0.45 * bed_length, 1.1 * bed_length, along)
    return np.stack([across, along], axis=-1)


def _resample_outline(grid: FloatArray) -> FloatArray:
    """Return the grid's boundary, counter-clockwise, at a spacing of 0.04 mm."""
    loop = np.concatenate([grid[0, :-1], grid[:-1, -1], grid[-1, :0:-1], grid[::-1, 0]])
    arc = np.concatenate([[0], np.cumsum(np.linalg.norm(np.diff(loop, axis=0), axis=1))])
    return np.column_stack([np.interp(np.arange(0, arc[-1], 0.04), arc, axis) for axis in loop.T])
