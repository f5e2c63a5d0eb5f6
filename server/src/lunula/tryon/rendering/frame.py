"""Coordinate systems aligned with a nail."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import FloatArray, Shape, to_float32, to_interleaved, to_uint8
from lunula.tryon.rendering.region import Region


@dataclass(frozen=True, eq=False)
class NailFrame:
    """Local coordinates in image pixels: x across the nail, y from the cuticle to the tip."""

    origin: FloatArray
    axis: FloatArray

    @property
    def basis(self) -> FloatArray:
        """The matrix whose rows are the local x and y directions in the image."""
        return np.array([[-self.axis[1], self.axis[0]], self.axis])

    def to_local(self, points: FloatArray) -> FloatArray:
        return (points - self.origin) @ self.basis.T

    def to_image(self, points: FloatArray) -> FloatArray:
        return points @ self.basis + self.origin

    def compute_local_fields(self, region: Region, shape: Shape) -> tuple[FloatArray, FloatArray]:
        """Return the local x and y of each cell of a raster of `shape` over `region`."""
        (left, top), (right, bottom) = region.corners - self.origin
        columns = np.linspace(left, right, shape[1])[None, :]
        rows = np.linspace(top, bottom, shape[0])[:, None]
        x, y = (to_float32(columns * unit[0] + rows * unit[1]) for unit in self.basis)
        return x, y


@dataclass(frozen=True, eq=False)
class NailGrid:
    """A raster in a `NailFrame`. Row 0 is at the cuticle end."""

    frame: NailFrame
    x: FloatArray
    """Local x of each column, shape (1, column_count)."""
    y: FloatArray
    """Local y of each row, shape (row_count, 1)."""
    step: float
    """Image pixels per grid cell."""

    @classmethod
    def cover_ranges(
        cls,
        frame: NailFrame,
        x_range: tuple[float, float],
        y_range: tuple[float, float],
        step: float,
    ) -> "NailGrid":
        x, y = (
            to_float32(start + step * np.arange(math.ceil((end - start) / step) + 1))
            for start, end in (x_range, y_range)
        )
        return cls(frame, x[None, :], y[:, None], step)

    @classmethod
    def cover_points(
        cls, frame: NailFrame, local_points: FloatArray, margin: float, step: float
    ) -> "NailGrid":
        left, top = (local_points.min(axis=0) - margin).tolist()
        right, bottom = (local_points.max(axis=0) + margin).tolist()
        return cls.cover_ranges(frame, (left, right), (top, bottom), step)

    @property
    def shape(self) -> tuple[int, int]:
        return self.y.size, self.x.size

    def contains_any(self, local_points: FloatArray) -> bool:
        x, y = local_points.T
        is_inside = (
            (x > self.x.min()) & (x < self.x.max()) & (y > self.y.min()) & (y < self.y.max())
        )
        return bool(is_inside.any())

    def sample_image(self, image: RgbImage) -> RgbImage:
        return _warp_image(image, self._get_image_transform(), self.shape, cv2.WARP_INVERSE_MAP)

    def project_planes(self, planes: FloatArray, region: Region) -> RgbImage:
        """Resample `planes`, with values in [0, 255], from this grid to the pixels of `region`."""
        transform = self._get_image_transform()
        transform[:, 2] -= (region.left, region.top)
        return _warp_image(to_interleaved(planes), transform, region.shape)

    def rasterize_polygon(self, local_polygon: FloatArray) -> FloatArray:
        cells = (local_polygon - (self.x[0, 0], self.y[0, 0])) / self.step
        return Region(0, 0, self.x.size, self.y.size).rasterize_polygon(cells)

    def _get_image_transform(self) -> FloatArray:
        first_cell = self.frame.to_image(np.array([self.x[0, 0], self.y[0, 0]]))
        return np.column_stack([self.frame.basis.T * self.step, first_cell])


def _warp_image(image: RgbImage, transform: FloatArray, shape: Shape, flags: int = 0) -> RgbImage:
    flags |= cv2.INTER_LINEAR
    border_mode = cv2.BORDER_REPLICATE
    return to_uint8(cv2.warpAffine(image, transform, shape[::-1], None, flags, border_mode))
