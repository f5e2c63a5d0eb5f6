"""Rectangles of the photo, and polygon rasterisation inside them."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import FloatArray, Shape, resize_field, to_float32, to_planar

SUBPIXEL_BITS = 4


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

    @property
    def shape(self) -> Shape:
        return self.height, self.width

    @property
    def corners(self) -> FloatArray:
        """The top left and the bottom right pixel."""
        right, bottom = self.left + self.width - 1, self.top + self.height - 1
        return to_float32([[self.left, self.top], [right, bottom]])

    def scale_shape(self, scale: float) -> Shape:
        return max(round(self.height * scale), 1), max(round(self.width * scale), 1)

    def read_pixels(self, image: RgbImage, shape: Shape | None = None) -> FloatArray:
        """Return planar sRGB values, resampled to `shape` if it is given."""
        crop = image[self.slices]
        return to_planar(crop if shape is None else resize_field(crop, shape))

    def blend_pixels(self, image: RgbImage, color: RgbImage, alpha: FloatArray) -> None:
        """Blend `color` into `image`, in place; `alpha` may have any resolution."""
        alpha = resize_field(alpha, self.shape)
        image[self.slices] = cv2.blendLinear(color, image[self.slices], alpha, 1 - alpha)

    def rasterize_polygon(
        self, polygon: FloatArray, shape: Shape | None = None, factor: int = 2
    ) -> FloatArray:
        """Return the share of each cell that `polygon` covers, supersampled by `factor`."""
        height, width = shape or self.shape
        samples = np.zeros((height * factor, width * factor), np.uint8)
        scale = (factor * width / self.width, factor * height / self.height)
        points = (polygon - (self.left, self.top) + 0.5) * scale - 0.5
        fixed_points = np.round(points * (1 << SUBPIXEL_BITS)).astype(np.int32)
        cv2.fillPoly(samples, [fixed_points], (255,), cv2.LINE_AA, shift=SUBPIXEL_BITS)
        return resize_field(samples, (height, width)) / 255
