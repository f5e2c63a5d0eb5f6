"""Array types and small numeric functions. Lengths are in millimetres, angles in degrees."""

from typing import Any

import numpy as np
from numpy.typing import ArrayLike, NDArray
from scipy.ndimage import map_coordinates

FloatArray = NDArray[np.floating[Any]]
IntArray = NDArray[np.integer[Any]]
ByteImage = NDArray[np.uint8]
Random = np.random.Generator

LUMINANCE_WEIGHTS = np.array([0.2126, 0.7152, 0.0722])
NOISE_LATTICE_SIZE = 32


def smoothstep(start: float, end: float, values: ArrayLike) -> FloatArray:
    """Ramp smoothly from 0 at `start` to 1 at `end`; `start` may exceed `end`."""
    ramp: FloatArray = np.clip((np.asarray(values) - start) / (end - start), 0, 1)
    return np.asarray(ramp * ramp * (3 - 2 * ramp))


def gaussian(values: ArrayLike, width: ArrayLike) -> FloatArray:
    return np.asarray(np.exp(-np.square(np.asarray(values) / np.asarray(width))))


def normalize(vectors: ArrayLike) -> FloatArray:
    lengths = np.linalg.norm(np.asarray(vectors), axis=-1, keepdims=True)
    return np.asarray(vectors / np.maximum(lengths, 1e-12))


def mix_colors(first: ArrayLike, second: ArrayLike, weights: ArrayLike) -> FloatArray:
    """Interpolate RGB values by `weights`, which has no channel axis."""
    start = np.asarray(first)
    return np.asarray(start + (np.asarray(second) - start) * np.asarray(weights)[..., None])


def decode_srgb(color: ArrayLike) -> FloatArray:
    """Convert sRGB in 0..255 to linear RGB in 0..1."""
    values = np.asarray(color, dtype=np.float32) / 255
    return np.where(values < 0.04045, values / 12.92, ((values + 0.055) / 1.055) ** 2.4)


def encode_srgb(color: FloatArray) -> FloatArray:
    """Convert linear RGB to sRGB, both in 0..1."""
    values = np.clip(color, 0, 1)
    return np.where(values < 0.0031308, values * 12.92, 1.055 * values ** (1 / 2.4) - 0.055)


def build_rotation(yaw: float = 0, pitch: float = 0, roll: float = 0) -> FloatArray:
    """Positive yaw turns +Y to +X, positive pitch +Y to +Z, and positive roll +Z to +X."""
    angles = np.radians([yaw, pitch, roll])
    (cos_yaw, cos_pitch, cos_roll), (sin_yaw, sin_pitch, sin_roll) = np.cos(angles), np.sin(angles)
    about_z = np.array([[cos_yaw, sin_yaw, 0], [-sin_yaw, cos_yaw, 0], [0, 0, 1]])
    about_x = np.array([[1, 0, 0], [0, cos_pitch, -sin_pitch], [0, sin_pitch, cos_pitch]])
    about_y = np.array([[cos_roll, 0, sin_roll], [0, 1, 0], [-sin_roll, 0, cos_roll]])
    return np.asarray(about_z @ about_x @ about_y)


def build_basis(forward: ArrayLike, up: ArrayLike) -> FloatArray:
    """Return orthonormal columns with Y along `forward` and Z closest to `up`."""
    y_axis = normalize(forward)
    x_axis = normalize(np.cross(y_axis, np.asarray(up)))
    return np.column_stack([x_axis, y_axis, np.cross(x_axis, y_axis)])


def sample_noise(rng: Random, points: FloatArray, cell_size: ArrayLike) -> FloatArray:
    """Evaluate new value noise, with a standard deviation near 1, at 2D or 3D `points`."""
    dimension_count = points.shape[-1]
    lattice = rng.standard_normal((NOISE_LATTICE_SIZE,) * dimension_count, dtype=np.float32)
    coordinates = points / np.asarray(cell_size) + rng.random(dimension_count)
    cells = np.floor(coordinates)
    coordinates = cells % (NOISE_LATTICE_SIZE - 1) + smoothstep(0, 1, coordinates - cells)
    lattice = np.pad(lattice[(slice(-1),) * dimension_count], (0, 1), mode="wrap")
    return np.asarray(1.5 * map_coordinates(lattice, np.moveaxis(coordinates, -1, 0), order=1))
