"""Measures the photo's blur and grain near a nail, so that the new nail can match them."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import (
    FloatArray,
    blur_field,
    clamp,
    compute_gradient,
    compute_magnitude,
    compute_quantile,
    to_uint8,
)
from lunula.tryon.rendering.color import compute_luminance
from lunula.tryon.rendering.finger import Finger
from lunula.tryon.rendering.region import Region

MAX_PATCH_RADIUS = 48
PROBE_SIGMA = 2.0
GRADIENT_OPERATOR_VARIANCE = 0.55
MIN_BLUR_SIGMA = 0.45
MAX_BLUR_SIGMA = 3.0
MAX_GRAIN_SIGMA = 2.2
BLURRED_NOISE_SIGMA = 36.0


@dataclass(frozen=True)
class CameraResponse:
    blur_sigma: float
    """In pixels."""
    grain_sigma: float
    """In sRGB levels."""


def measure_camera(image: RgbImage, finger: Finger) -> CameraResponse:
    nail = finger.nail
    side_x = math.copysign(nail.width / 2, finger.roll)
    radius = min(finger.full_width, MAX_PATCH_RADIUS) + 4
    center = nail.frame.to_image(np.array([[side_x, 0.7 * finger.bed_length]]))
    luma = compute_luminance(Region.enclose_points(center, radius, image).read_pixels(image))
    max_blur_sigma = clamp(0.05 * finger.full_width, MIN_BLUR_SIGMA, MAX_BLUR_SIGMA)
    return CameraResponse(
        blur_sigma=clamp(_measure_blur(luma), MIN_BLUR_SIGMA, max_blur_sigma),
        grain_sigma=min(_measure_grain(luma), MAX_GRAIN_SIGMA),
    )


def add_grain(image: RgbImage, camera: CameraResponse) -> RgbImage:
    height, width = image.shape[:2]
    noise = np.random.default_rng((height, width)).integers(0, 256, (height, width), np.uint8)
    grain = cv2.cvtColor(cv2.GaussianBlur(noise, (3, 3), 0.6), cv2.COLOR_GRAY2RGB)
    gain = camera.grain_sigma / BLURRED_NOISE_SIGMA
    return to_uint8(cv2.addWeighted(image, 1, grain, gain, -127.5 * gain))


def _measure_blur(luma: FloatArray) -> float:
    """Blur the strongest edges again: the sharper they were, the more gradient they lose."""
    gradient = compute_magnitude(*compute_gradient(luma))
    probe_gradient = compute_magnitude(*compute_gradient(blur_field(luma, PROBE_SIGMA)))
    is_edge = probe_gradient >= 0.85 * probe_gradient.max()
    ratio = float(gradient[is_edge].max() / (probe_gradient.max() + 1e-3))
    variance = PROBE_SIGMA**2 / max(ratio**2 - 1, 1e-3)
    return math.sqrt(max(variance - GRADIENT_OPERATOR_VARIANCE, 0))


def _measure_grain(luma: FloatArray) -> float:
    """Use a low quantile of the fine detail, which edges and skin texture do not reach."""
    residual = np.abs(luma - blur_field(luma, 1.2))
    return 1.7 * compute_quantile(residual[::2, ::2], 0.3)
