"""The new nail as a curved solid, sampled on a raster aligned with the nail."""

from dataclasses import dataclass

import cv2
import numpy as np

from lunula.tryon.rendering.arrays import (
    FloatArray,
    blur_field,
    clamp,
    compute_gradient,
    generate_noise,
    smoothstep,
    to_float32,
)
from lunula.tryon.rendering.frame import NailGrid
from lunula.tryon.rendering.lighting import SceneLight
from lunula.tryon.rendering.silhouette import Silhouette

SUPERSAMPLING = 1.1
MIN_CELLS_PER_WIDTH = 48
MAX_CELLS_PER_WIDTH = 128
MAX_CELL_COUNT = 40_000
GRID_MARGIN = 0.09


@dataclass(frozen=True, eq=False)
class NailSurface:
    """Fields that broadcast to `grid.shape`. Lengths are in nail widths."""

    grid: NailGrid
    across: FloatArray
    """-1 at the left side wall, 0 on the ridge and 1 at the right side wall."""
    x: FloatArray
    """Signed distance from the ridge."""
    y: FloatArray
    """Distance from the cuticle."""
    edge_distance: FloatArray
    """Distance to the outline; 0 outside the nail."""
    normal: FloatArray
    """Planes x, y and z of the unit normal, in image axes; z points at the camera."""
    length: float
    bed_length: float
    pointedness: float
    cell_size: float
    pixel_size: float
    """The size of one photo pixel."""
    seed: int

    @property
    def along(self) -> FloatArray:
        """0 at the cuticle and 1 at the tip."""
        return self.y / self.length

    def threshold_field(self, signed_distance: FloatArray) -> FloatArray:
        """Return an anti-aliased mask of where `signed_distance` is positive."""
        return smoothstep(-self.cell_size, self.cell_size, signed_distance)

    def generate_noise(self, feature_length: float, feature_width: float) -> FloatArray:
        cell_size = (feature_length / self.cell_size, feature_width / self.cell_size)
        return generate_noise(np.random.default_rng(self.seed), self.grid.shape, cell_size)


def build_surface(silhouette: Silhouette, light: SceneLight, seed: int) -> NailSurface:
    finger = silhouette.finger
    width = finger.full_width
    grid = _create_grid(silhouette)
    cell_size = grid.step / width
    coverage = grid.rasterize_polygon(silhouette.outline)

    center = to_float32(np.interp(grid.y, silhouette.row_y, silhouette.row_center))
    half_width = to_float32(np.interp(grid.y, silhouette.row_y, silhouette.row_half_width))
    across = np.clip((grid.x - center) / half_width, -1, 1)
    # The radius of the C-curve shrinks more slowly than the outline tapers.
    curve_half_width = 0.7 * half_width + 0.3 * half_width.max()
    curve_position = np.clip((grid.x - center) / curve_half_width, -1.1, 1.1)

    y, length, bed_length = grid.y / width, silhouette.length / width, finger.bed_length / width
    slope_x = _compute_transverse_slope(curve_position, finger.roll)
    slope_y = _compute_longitudinal_slope(y, length) + _compute_pitch(grid, light)
    bevel_x, bevel_y = _compute_bevel_slopes(coverage, y / bed_length, cell_size)
    ripple_x, ripple_y = _compute_ripple_slopes(grid.shape, cell_size, seed)
    return NailSurface(
        grid=grid,
        across=across,
        x=(grid.x - center) / width,
        y=y,
        edge_distance=_compute_edge_distance(coverage) * cell_size,
        normal=_compute_normal(grid, slope_x + bevel_x + ripple_x, slope_y + bevel_y + ripple_y),
        length=length,
        bed_length=bed_length,
        pointedness=silhouette.pointedness,
        cell_size=cell_size,
        pixel_size=1 / width,
        seed=seed,
    )


def _create_grid(silhouette: Silhouette) -> NailGrid:
    """Supersample small nails and undersample large ones, so that the cost stays bounded."""
    width = silhouette.finger.full_width
    margin = GRID_MARGIN * width
    area = float((np.ptp(silhouette.outline, axis=0) + 2 * margin).prod())
    cells_per_width = clamp(SUPERSAMPLING * width, MIN_CELLS_PER_WIDTH, MAX_CELLS_PER_WIDTH)
    step = max(width / cells_per_width, (area / MAX_CELL_COUNT) ** 0.5)
    return NailGrid.cover_points(silhouette.finger.nail.frame, silhouette.outline, margin, step)


def _compute_edge_distance(coverage: FloatArray) -> FloatArray:
    inside = (coverage > 0.5).astype(np.uint8)
    distance = to_float32(cv2.distanceTransform(inside, cv2.DIST_L2, cv2.DIST_MASK_5))
    return blur_field(np.maximum(distance - 1, 0) + coverage / 2, 0.8)


def _compute_transverse_slope(position: FloatArray, roll: float) -> FloatArray:
    """Return the slope of the C-curve, which is flatter on the ridge than at the side walls."""
    angle = position * (0.56 + 0.3 * position * position) + 0.5 * roll
    angle = angle.clip(-1.3, 1.3)
    return to_float32(np.sin(angle) / np.cos(angle))


def _compute_longitudinal_slope(y: FloatArray, length: float) -> FloatArray:
    """Return the slope of the arch, which rises from the cuticle to an apex and then falls."""
    along = np.clip(y / length, 0, 1)
    return to_float32(0.42 * (along - 0.47) - 0.2 * np.exp(-np.maximum(y, 0) / 0.22))


def _compute_pitch(grid: NailGrid, light: SceneLight) -> float:
    """Return the least pitch at which the nail shows the key light; the true one is unknown."""
    required_slope = float(light.mirror_normal @ grid.frame.axis)
    return required_slope - clamp(required_slope, -0.07, 0.04)


def _compute_bevel_slopes(
    coverage: FloatArray, bed_position: FloatArray, cell_size: float
) -> tuple[FloatArray, FloatArray]:
    """Return the slopes of the gel's rounded border and of its dome behind the cuticle."""
    border_x, border_y = compute_gradient(blur_field(coverage, 0.03 / cell_size))
    dome_x, dome_y = compute_gradient(blur_field(coverage, 0.11 / cell_size))
    border_height = 0.04 / cell_size
    dome_height = (0.03 + 0.06 * smoothstep(0.7, 0.1, bed_position)) / cell_size
    return (
        -border_height * border_x - dome_height * dome_x,
        -border_height * border_y - dome_height * dome_y,
    )


def _compute_ripple_slopes(
    shape: tuple[int, int], cell_size: float, seed: int
) -> tuple[FloatArray, FloatArray]:
    """Return the nail's tilt and the unevenness of brushed gel, which vary the highlights."""
    generator = np.random.default_rng(seed)
    ripple_cell = (0.4 / cell_size, 0.22 / cell_size)
    tilt_x, tilt_y = generator.uniform(-0.07, 0.07, 2).tolist()
    return (
        tilt_x + 0.013 * generate_noise(generator, shape, ripple_cell),
        tilt_y + 0.025 * generate_noise(generator, shape, ripple_cell),
    )


def _compute_normal(grid: NailGrid, slope_x: FloatArray, slope_y: FloatArray) -> FloatArray:
    normal_z = 1 / np.sqrt(1 + slope_x * slope_x + slope_y * slope_y)
    (lateral_x, lateral_y), (axis_x, axis_y) = grid.frame.basis.tolist()
    normal_x = (slope_x * lateral_x + slope_y * axis_x) * normal_z
    normal_y = (slope_x * lateral_y + slope_y * axis_y) * normal_z
    return np.stack([normal_x, normal_y, normal_z])
