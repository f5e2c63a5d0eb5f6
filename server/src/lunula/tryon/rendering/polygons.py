"""Operations on closed polygons of shape (point_count, 2)."""

import cv2
import numpy as np

from lunula.tryon.rendering.arrays import FloatArray, to_float32


def compute_convex_hull(points: FloatArray) -> FloatArray:
    return np.asarray(cv2.convexHull(to_float32(points)), np.float64).reshape(-1, 2)


def resample_polygon(polygon: FloatArray, point_count: int) -> FloatArray:
    """Return `point_count` points at equal distances along `polygon`."""
    closed = np.concatenate([polygon, polygon[:1]])
    distances = np.concatenate([[0], np.cumsum(np.hypot(*(closed[1:] - polygon).T))])
    targets = np.arange(point_count) * (distances[-1] / point_count)
    return np.column_stack([np.interp(targets, distances, values) for values in closed.T])


def smooth_polygon(polygon: FloatArray, harmonic_count: float) -> FloatArray:
    """Attenuate the Fourier harmonics above `harmonic_count`, without shrinking `polygon`."""
    spectrum = np.fft.rfft(polygon, axis=0)
    gain = np.exp(-((np.arange(len(spectrum)) / harmonic_count) ** 4))
    return np.fft.irfft(spectrum * gain[:, None], len(polygon), axis=0)


def compute_normals(polygon: FloatArray) -> FloatArray:
    """Return outward unit normals."""
    wrapped = np.concatenate([polygon[-1:], polygon, polygon[:1]])
    tangents = wrapped[2:] - wrapped[:-2]
    orientation = np.sign(cv2.contourArea(to_float32(polygon), oriented=True))
    normals = tangents[:, ::-1] * (orientation, -orientation)
    return np.asarray(normals / (np.hypot(*normals.T)[:, None] + 1e-9))


def offset_polygon(polygon: FloatArray, distance: FloatArray | float) -> FloatArray:
    return polygon + compute_normals(polygon) * distance


def measure_sides(hull: FloatArray, y: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the smallest and largest x of a convex polygon at each `y`."""
    points = np.roll(hull, -int(hull[:, 1].argmin()), axis=0)
    tip_index = int(points[:, 1].argmax())
    first_side = points[: tip_index + 1]
    second_side = np.vstack([points[:1], points[tip_index:][::-1]])
    first_x, second_x = (np.interp(y, side[:, 1], side[:, 0]) for side in (first_side, second_side))
    return np.minimum(first_x, second_x), np.maximum(first_x, second_x)
