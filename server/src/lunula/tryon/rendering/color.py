"""Conversions between sRGB and linear light. Arrays have the channel as their first axis."""

import cv2
import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import FloatArray, smoothstep, to_float32, to_planar

HIGHLIGHT_KNEE = 0.9


def create_color(red: float, green: float, blue: float) -> FloatArray:
    return to_float32([red, green, blue]).reshape(3, 1, 1)


def parse_hex_color(color_hex: str) -> FloatArray:
    """Return the linear colour of `#RRGGBB`."""
    return decode_srgb(create_color(*bytes.fromhex(color_hex.removeprefix("#"))))


def decode_srgb(encoded: FloatArray) -> FloatArray:
    """Convert sRGB values in [0, 255] to linear light in [0, 1]."""
    unit = encoded / 255
    return to_float32(np.where(unit <= 0.04045, unit / 12.92, ((unit + 0.055) / 1.055) ** 2.4))


DECODING_TABLE = decode_srgb(to_float32(np.arange(256)))


def linearize_image(image: RgbImage) -> FloatArray:
    """Convert an sRGB image to planar linear light."""
    return to_planar(cv2.LUT(np.ascontiguousarray(image), DECODING_TABLE))


def encode_srgb(linear: FloatArray) -> FloatArray:
    """Convert linear light to sRGB values in [0, 255], with a camera's highlight roll-off."""
    headroom = 1 - HIGHLIGHT_KNEE
    excess = np.maximum(linear - HIGHLIGHT_KNEE, 0)
    unit = np.clip(linear, 1e-6, HIGHLIGHT_KNEE) + headroom * excess / (excess + headroom)
    power_segment = 1.055 * cv2.pow(unit.reshape(3, -1), 1 / 2.4).reshape(unit.shape) - 0.055
    return to_float32(255 * np.where(unit <= 0.0031308, unit * 12.92, power_segment))


def compute_luminance(color: FloatArray) -> FloatArray:
    return to_float32(0.2126 * color[0] + 0.7152 * color[1] + 0.0722 * color[2])


def get_luminance(color: FloatArray) -> float:
    """Return the luminance of a single colour, floored so that it can be a divisor."""
    return max(compute_luminance(color).item(), 1e-4)


def compute_median_color(planes: FloatArray) -> FloatArray:
    values = np.sort(planes.reshape(3, -1), axis=1)
    return create_color(*values[:, values.shape[1] // 2])


def mix_pigments(first: FloatArray, second: FloatArray, weight: FloatArray | float) -> FloatArray:
    """Blend two albedos on a square-root scale, on which a fade looks even."""
    root = np.sqrt(first) + (np.sqrt(second) - np.sqrt(first)) * weight
    return to_float32(root * root)


def normalize_brightness(color: FloatArray) -> FloatArray:
    """Scale a single colour so that its largest channel is 1; black becomes white."""
    offset_color = color + 0.002
    return to_float32(offset_color / offset_color.max())


def create_pastel(color: FloatArray, saturation: float, brightness: float) -> FloatArray:
    """Return a tint with the hue of `color`; mixing a deep colour with white would give grey."""
    return to_float32(normalize_brightness(color) ** saturation * brightness)


def spray_pigment(base: FloatArray, pigment: FloatArray, density: FloatArray) -> FloatArray:
    """Fade from `base` to `pigment` through the pigment's hue, as a thin layer of it does."""
    hue = create_pastel(pigment, 0.45, 1.0)
    thin_layer = 1 + (hue - 1) * (2.4 * density * (1 - density) * (1 - pigment.max()))
    return to_float32(mix_pigments(base, pigment, density) * thin_layer)


def get_whiteness(color: FloatArray) -> float:
    """Return 1 for a colour that would vanish beside white, and 0 for a pastel or deeper one."""
    return smoothstep(0.45, 0.75, color.min()).item()
