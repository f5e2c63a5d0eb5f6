"""Tells skin from background near one nail, by colour."""

from dataclasses import dataclass

import numpy as np

from lunula.tryon.rendering.arrays import FloatArray, smoothstep, to_float32


@dataclass(frozen=True, eq=False)
class SkinClassifier:
    """Both colours are sRGB."""

    skin: FloatArray
    background: FloatArray

    @property
    def reliability(self) -> float:
        """0 when the background looks like skin, as a palm does, and 1 when it is distinct."""
        return smoothstep(10, 24, compute_color_distance(self.background, self.skin)).item()

    @property
    def hue_similarity(self) -> float:
        """1 when the background has the skin's hue at any brightness, as a shaded palm does."""
        log_ratio = np.log((self.background + 8) / (self.skin + 8))
        return smoothstep(0.24, 0.12, np.ptp(log_ratio)).item()

    def classify_pixels(self, pixels: FloatArray) -> FloatArray:
        """Return 1 for skin and 0 for background."""
        skin_distance = compute_color_distance(pixels, self.skin)
        background_distance = compute_color_distance(pixels, self.background)
        return smoothstep(0.62, 0.38, skin_distance / (skin_distance + background_distance + 1e-3))


def compute_color_distance(colors: FloatArray, reference: FloatArray) -> FloatArray:
    """Return an sRGB distance that discounts brightness, which shading changes most."""
    red, green, blue = colors - reference
    brightness = (red + green + blue) / 3
    return to_float32(np.sqrt((red - green) ** 2 + (green - blue) ** 2 + (0.3 * brightness) ** 2))
