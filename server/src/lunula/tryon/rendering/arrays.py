"""Array types and elementwise helpers.

Colour images are planar, with shape (3, height, width), and single colours have shape (3, 1, 1).
Both broadcast against a scalar field of shape (height, width), and NumPy's inner loop stays long.
"""

from typing import Any

import cv2
import numpy as np
from numpy.typing import ArrayLike, NDArray

from lunula.tryon.nail import RgbImage

FloatArray = NDArray[np.floating[Any]]
Shape = tuple[int, ...]
"""(height, width)"""

MAX_DIRECT_BLUR_SIGMA = 4.0


def to_float32(values: ArrayLike) -> FloatArray:
    return np.asarray(values, np.float32)


def to_planar(interleaved: NDArray[Any]) -> FloatArray:
    return np.ascontiguousarray(interleaved.transpose(2, 0, 1), np.float32)


def to_interleaved(planes: FloatArray) -> RgbImage:
    """Round and saturate planar values to an 8-bit image."""
    return to_uint8(cv2.merge([cv2.convertScaleAbs(plane) for plane in np.maximum(planes, 0)]))


def to_uint8(values: ArrayLike) -> NDArray[np.uint8]:
    return np.asarray(values, np.uint8)


def clamp(value: float | np.floating[Any], minimum: float, maximum: float) -> float:
    return min(max(float(value), minimum), maximum)


def compute_quantile(values: ArrayLike, fraction: float) -> float:
    """Return the nearest-rank quantile, at a tenth of the cost of `np.quantile` on small arrays."""
    ordered = np.sort(values, axis=None)
    return float(ordered[int(fraction * (ordered.size - 1))])


def compute_magnitude(x: FloatArray, y: FloatArray) -> FloatArray:
    """Return `np.hypot(x, y)`, several times faster."""
    return np.sqrt(x * x + y * y)


def smoothstep(start: float, end: float, values: ArrayLike) -> FloatArray:
    """Return 0 at `start`, 1 at `end` and a cubic ramp between; `end` may be below `start`."""
    ramp = ((to_float32(values) - start) * (1 / (end - start))).clip(0, 1)
    return to_float32(ramp * ramp * (3 - 2 * ramp))


def lerp(start: FloatArray | float, end: FloatArray | float, weight: ArrayLike) -> FloatArray:
    return to_float32(start + (end - start) * to_float32(weight))


def evaluate_gaussian(values: FloatArray, sigma: float) -> FloatArray:
    return to_float32(np.exp(values * values * (-0.5 / sigma**2)))


def blur_field(field: FloatArray, sigma: float) -> FloatArray:
    """Apply a Gaussian blur, at reduced resolution when `sigma` is large."""
    height, width = field.shape
    reduction = int(2 * sigma / MAX_DIRECT_BLUR_SIGMA)
    if reduction < 2:
        return to_float32(cv2.GaussianBlur(field, (0, 0), sigma))
    reduced_size = (max(width // reduction, 1), max(height // reduction, 1))
    reduced = cv2.resize(field, reduced_size, interpolation=cv2.INTER_AREA)
    blurred = cv2.GaussianBlur(reduced, (0, 0), sigma / reduction)
    return to_float32(cv2.resize(blurred, (width, height), interpolation=cv2.INTER_LINEAR))


def blur_planes(planes: FloatArray, sigma: float) -> FloatArray:
    return np.stack([blur_field(plane, sigma) for plane in planes])


def resize_field(field: NDArray[Any], shape: Shape) -> FloatArray:
    height, width = shape
    interpolation = cv2.INTER_AREA if width < field.shape[1] else cv2.INTER_LINEAR
    return to_float32(cv2.resize(field, (width, height), interpolation=interpolation))


def resize_planes(planes: FloatArray, shape: Shape) -> FloatArray:
    return np.stack([resize_field(plane, shape) for plane in planes])


def compute_gradient(field: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the derivatives along columns and rows, per pixel."""
    return (
        to_float32(cv2.Scharr(field, cv2.CV_32F, 1, 0, scale=1 / 32)),
        to_float32(cv2.Scharr(field, cv2.CV_32F, 0, 1, scale=1 / 32)),
    )


def generate_noise(
    generator: np.random.Generator, shape: Shape, cell_size: tuple[float, float]
) -> FloatArray:
    """Return smooth noise of about unit variance; `cell_size` is (height, width) in pixels."""
    height, width = shape
    grid_shape = (int(height / cell_size[0]) + 2, int(width / cell_size[1]) + 2)
    grid = generator.standard_normal(grid_shape, np.float32)
    return to_float32(cv2.resize(grid, (width, height), interpolation=cv2.INTER_CUBIC))
