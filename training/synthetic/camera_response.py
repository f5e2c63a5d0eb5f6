"""Turns linear radiance into an 8-bit photo, as a phone camera's processing does."""

from dataclasses import dataclass

import cv2
import numpy as np

from synthetic.numerics import (
    LUMINANCE_WEIGHTS,
    ByteImage,
    FloatArray,
    Random,
    encode_srgb,
    smoothstep,
)

SHOULDER_START = 0.6


@dataclass(frozen=True)
class CameraResponse:
    gains: FloatArray  # Exposure and white balance, per channel.
    contrast: float
    sharpening: float
    grain: float
    local_contrast: float = 0
    blur_sigma: float = 0


def sample_response(
    rng: Random, radiance: FloatArray, is_limb: ByteImage, tone: float
) -> CameraResponse:
    """Expose for the limb's `tone` without clipping the frame, then add a random error."""
    luminance = radiance @ LUMINANCE_WEIGHTS
    limb_level = np.median(luminance[is_limb > 0]) + 1e-4
    gain = min(0.4 * 0.2**tone / limb_level, 1.25 / np.percentile(luminance, 90))
    gain *= np.exp(rng.normal(0, 0.2)) * (rng.uniform(0.35, 0.7) if rng.random() < 0.2 else 1)
    warmth, tint = rng.normal(0, 0.07), rng.normal(0, 0.025)
    return CameraResponse(
        gains=gain * np.exp([warmth, tint, -1.3 * warmth]),
        contrast=rng.uniform(0, 0.4),
        sharpening=rng.uniform(0, 0.6),
        grain=rng.uniform(0.002, 0.014),
        local_contrast=rng.uniform(0, 0.5),
        blur_sigma=rng.uniform(0.5, 1.2) if rng.random() < 0.2 else 0,
    )


def develop_photo(rng: Random, radiance: FloatArray, response: CameraResponse) -> ByteImage:
    exposed = (radiance * response.gains).astype(np.float32)
    headroom = 1 - SHOULDER_START
    shoulder = SHOULDER_START + headroom * np.tanh((exposed - SHOULDER_START) / headroom)
    image = encode_srgb(np.where(exposed > SHOULDER_START, shoulder, exposed))
    image = image + response.contrast * (smoothstep(0, 1, image) - image)
    if response.blur_sigma > 0:
        image = _blur_image(image, response.blur_sigma)
    for amount, sigma in ((response.local_contrast, 6), (response.sharpening, 1)):
        luma = image @ LUMINANCE_WEIGHTS
        image = image + amount * (luma - _blur_image(luma, sigma))[..., None]
    image = image + rng.normal(0, response.grain, (*image.shape[:2], 1))
    return np.asarray(np.rint(np.clip(image, 0, 1) * 255), dtype=np.uint8)


def _blur_image(image: FloatArray, sigma: float) -> FloatArray:
    return np.asarray(cv2.GaussianBlur(image.astype(np.float32), (0, 0), sigma))
