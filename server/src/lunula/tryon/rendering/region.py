"""Rectangles of the photo, and polygon rasterisation inside them."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from lunula.tryon.nail import SUBPIXEL_BITS, RgbImage
from lunula.tryon.rendering.arrays import FloatArray, to_float32, to_planar

MAX_SUPERSAMPLING = 8
MAX_SUPERSAMPLED_PIXELS = 600_000


@dataclass(frozen=True)
class Region:
    """A rectangle in pixels."""

    left: int
    top: int
    width: int
    height: int

    @classmethod
    def enclose_points(cls, points: FloatArray, margin: float, image: RgbImage) -> "Region":
        """Return the bounding box of `points` plus `margin`, clipped to `image` and never empty."""
        image_height, image_width = image.shape[:2]
        minimum, maximum = points.min(axis=0) - margin, points.max(axis=0) + margin
        left = min(max(math.floor(minimum[0]), 0), image_width - 1)
        top = min(max(math.floor(minimum[1]), 0), image_height - 1)
        right = min(max(math.ceil(maximum[0]), left) + 1, image_width)
        bottom = min(max(math.ceil(maximum[1]), top) + 1, image_height)
        return cls(left, top, right - left, bottom - top)

    @property
    def slices(self) -> tuple[slice, slice]:
        return slice(self.top, self.top + self.height), slice(self.left, self.left + self.width)

    def read_pixels(self, image: RgbImage) -> FloatArray:
        return to_planar(image[self.slices])

    def write_pixels(self, image: RgbImage, planes: FloatArray) -> None:
        image[self.slices] = cv2.merge(list(np.clip(planes + 0.5, 0, 255).astype(np.uint8)))

    def rasterize_polygon(self, polygon: FloatArray) -> FloatArray:
        """Return the share of each pixel that `polygon`, in image coordinates, covers."""
        affordable_factor = math.isqrt(MAX_SUPERSAMPLED_PIXELS // (self.width * self.height))
        factor = min(max(affordable_factor, 2), MAX_SUPERSAMPLING)
        samples = np.zeros((self.height * factor, self.width * factor), np.uint8)
        points = (polygon - (self.left, self.top) + 0.5) * factor - 0.5
        fixed_points = np.round(points * (1 << SUBPIXEL_BITS)).astype(np.int32)
        cv2.fillPoly(samples, [fixed_points], (255,), shift=SUBPIXEL_BITS)
        coverage = cv2.resize(samples, (self.width, self.height), interpolation=cv2.INTER_AREA)
        return to_float32(coverage) / 255
