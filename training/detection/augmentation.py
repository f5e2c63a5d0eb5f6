"""Random changes of geometry, light and camera quality."""

import math

import cv2
import numpy as np
from numpy.random import Generator

from lunula.tryon.detection.geometry import FloatArray
from lunula.tryon.nail import RgbImage

LUMA_WEIGHTS = np.array([0.299, 0.587, 0.114])
EXPOSURE_RANGES = ((0.35, 0.8), (0.8, 1.2), (1.2, 1.6))
EXPOSURE_RANGE_SHARES = (0.2, 0.68, 0.12)


def sample_log_uniform(random: Generator, low: float, high: float) -> float:
    return math.exp(random.uniform(math.log(low), math.log(high)))


def get_rotation_matrix(angle: float) -> FloatArray:
    cosine, sine = math.cos(angle), math.sin(angle)
    return np.array([[cosine, -sine], [sine, cosine]])


def sample_distortion(random: Generator) -> FloatArray:
    """Return a 2x2 matrix that keeps area: a stretch along a random axis, mirrored or not."""
    axis = get_rotation_matrix(random.uniform(0, math.pi))
    stretch = math.exp(random.normal(0, 0.07))
    mirror = np.diag([random.choice([-1.0, 1.0]), 1.0])
    return np.asarray(mirror @ axis.T @ np.diag([stretch, 1 / stretch]) @ axis)


def change_color(random: Generator, image: RgbImage) -> RgbImage:
    saturation = math.exp(random.normal(0, 0.25))
    mixing = saturation * np.eye(3) + (1 - saturation) * LUMA_WEIGHTS
    mixing += random.normal(0, 0.02, (3, 3))
    warmth = random.normal(0.02, 0.09)
    exposure = random.uniform(*random.choice(EXPOSURE_RANGES, p=EXPOSURE_RANGE_SHARES))
    gains = exposure * np.exp([warmth, random.normal(0, 0.025), -warmth])
    black_level = max(0.0, random.normal(0, 0.05))
    tones = np.linspace(0, 1, 256)[:, None] ** math.exp(random.normal(0.05, 0.25))
    table = np.clip(255 * (black_level + (1 - black_level) * tones * gains), 0, 255)
    changed = cv2.LUT(cv2.transform(image, mixing), table.astype(np.uint8)[None])
    return np.asarray(changed, np.uint8)


def degrade_image(random: Generator, image: RgbImage) -> RgbImage:
    degraded: cv2.typing.MatLike = image
    if random.random() < 0.2:
        degraded = cv2.GaussianBlur(degraded, (0, 0), random.uniform(0.4, 1.2))
    elif random.random() < 0.2:
        degraded = cv2.addWeighted(degraded, 1.8, cv2.GaussianBlur(degraded, (0, 0), 1.2), -0.8, 0)
    if random.random() < 0.3:
        noise = random.standard_normal((*image.shape[:2], 1), np.float32) * random.uniform(1, 6)
        degraded = np.clip(degraded + noise, 0, 255).astype(np.uint8)
    if random.random() < 0.2:
        quality = (cv2.IMWRITE_JPEG_QUALITY, int(random.integers(35, 90)))
        encoded = cv2.imencode(".jpg", degraded, quality)[1]
        degraded = np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR))
    return np.asarray(degraded, np.uint8)


def augment_image(random: Generator, image: RgbImage) -> RgbImage:
    if random.random() < 0.85:
        image = change_color(random, image)
    return degrade_image(random, image)
