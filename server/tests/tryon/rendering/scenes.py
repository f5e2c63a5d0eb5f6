"""Flat drawings of a finger with a known nail, so that the tests do not depend on the detector."""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from lunula.tryon.nail import DetectedNail
from lunula.tryon.options import DesignOptions, NailLength, NailShape, NailStyle, PhotoKind
from lunula.tryon.rendering import render_design

IMAGE_SIZE = 400
NAIL_WIDTH = 48
BED_LENGTH = 64
BACKGROUND = (214, 218, 222)
LIGHT_SKIN = (216, 170, 146)
DEEP_SKIN = (104, 66, 48)
BARE_NAIL = (222, 172, 164)
DEFAULT_OPTIONS = DesignOptions(
    PhotoKind.HAND, NailShape.ALMOND, NailLength.MEDIUM, NailStyle.PLAIN, "#1030C0"
)


@dataclass(frozen=True)
class Finger:
    """Local coordinates are pixels: x across the finger, y from the cuticle to the tip."""

    cuticle: tuple[float, float] = (200, 220)
    angle_degrees: float = 0
    """Clockwise from pointing up."""
    skin_color: tuple[int, int, int] = LIGHT_SKIN
    nail_color: tuple[int, int, int] = BARE_NAIL
    nail_length: float = BED_LENGTH
    brightness_slope: float = 0
    """Relative change of brightness per nail width, towards local +x."""

    @property
    def direction(self):
        angle = np.radians(self.angle_degrees)
        return np.array([np.sin(angle), -np.cos(angle)])

    @property
    def basis(self):
        return np.array([[-self.direction[1], self.direction[0]], self.direction])

    def to_image(self, points):
        return np.asarray(points) @ self.basis + self.cuticle

    def to_local(self, points):
        return (np.asarray(points) - self.cuticle) @ self.basis.T

    def get_pixel(self, image, x, y):
        column, row = np.round(self.to_image((x, y))).astype(int)
        return image[row, column].astype(int)

    def get_row_color(self, image, y):
        """Return the median colour across the middle of the nail, which ignores highlights."""
        return np.median([self.get_pixel(image, x, y) for x in range(-12, 13)], axis=0)

    def create_nail(self):
        angles = np.linspace(0, 2 * np.pi, 64, endpoint=False)
        circle = np.column_stack([np.cos(angles), np.sin(angles)])
        superellipse = np.sign(circle) * np.abs(circle) ** 0.6
        outline = (superellipse + np.array([0, 1])) * (NAIL_WIDTH / 2, self.nail_length / 2)
        return DetectedNail(
            self.to_image(outline).astype(np.float32), self.direction.astype(np.float32), 1.0
        )

    def draw_into(self, image):
        rows, columns = np.indices(image.shape[:2])
        x, y = np.moveaxis(self.to_local(np.dstack([columns, rows])), 2, 0)
        radius = 0.68 * NAIL_WIDTH
        is_skin = np.hypot(x, np.maximum(y - BED_LENGTH + radius, 0)) < radius
        brightness = 1 + self.brightness_slope * x[is_skin, None] / NAIL_WIDTH
        image[is_skin] = np.clip(brightness * self.skin_color, 0, 255)
        cv2.fillPoly(
            image, [np.round(self.create_nail().outline).astype(np.int32)], self.nail_color
        )


def draw_photo(*fingers, background=BACKGROUND):
    image = np.full((IMAGE_SIZE, IMAGE_SIZE, 3), background, np.uint8)
    for finger in fingers:
        finger.draw_into(image)
    return image


def create_options(**overrides):
    return replace(DEFAULT_OPTIONS, **overrides)


def render_fingers(*fingers, **overrides):
    nails = [finger.create_nail() for finger in fingers]
    return render_design(draw_photo(*fingers), nails, create_options(**overrides))


def find_polish_mask(image):
    """Return the pixels that have the default blue polish."""
    return image[..., 2].astype(int) - image[..., 0] > 50


def find_polish_points(image, finger):
    """Return the local coordinates of the pixels that have the default blue polish."""
    return finger.to_local(np.argwhere(find_polish_mask(image))[:, ::-1])


def measure_length(image, finger):
    return find_polish_points(image, finger)[:, 1].max()


def count_different_pixels(first, second, min_difference=12):
    return int((cv2.absdiff(first, second).max(axis=2) >= min_difference).sum())
