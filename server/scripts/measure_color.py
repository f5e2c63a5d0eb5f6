"""Prints the CIEDE2000 difference between each of the app's colours and its plain nails."""

import math
import re

import cv2
import numpy as np
from numpy.typing import ArrayLike

from lunula.tryon.nail import draw_instance_mask
from lunula.tryon.options import NailLength, NailShape, NailStyle
from scripts.photos import REPOSITORY_DIRECTORY, SAMPLE_KINDS, load_sample

COLOR_SOURCE_PATH = REPOSITORY_DIRECTORY / "src/data/colors.ts"

Lab = tuple[float, float, float]


def convert_to_lab(srgb: ArrayLike) -> Lab:
    pixel = np.asarray(srgb, np.float32).reshape(1, 1, 3) / 255
    lightness, a, b = cv2.cvtColor(pixel, cv2.COLOR_RGB2Lab).ravel().tolist()
    return lightness, a, b


def compute_ciede2000(first: Lab, second: Lab) -> float:
    lightness, a, b = np.array([first, second]).T
    a *= 1.5 - 0.5 * _weigh_chroma(np.hypot(a, b).mean())
    chroma, hue = np.hypot(a, b), np.arctan2(b, a)
    hue_step = math.remainder(hue[1] - hue[0], math.tau)
    mean_hue = math.degrees(hue[0] + hue_step / 2) % 360
    hue_weight = 1 + sum(
        amplitude * math.cos(math.radians(harmonic * mean_hue + phase))
        for amplitude, harmonic, phase in (
            (-0.17, 1, -30),
            (0.24, 2, 0),
            (0.32, 3, 6),
            (-0.2, 4, -63),
        )
    )
    lightness_offset = (lightness.mean() - 50) ** 2
    lightness_scale = 1 + 0.015 * lightness_offset / math.sqrt(20 + lightness_offset)
    lightness_term = (lightness[1] - lightness[0]) / lightness_scale
    chroma_term = (chroma[1] - chroma[0]) / (1 + 0.045 * chroma.mean())
    hue_distance = 2 * math.sqrt(chroma.prod()) * math.sin(hue_step / 2)
    hue_term = hue_distance / (1 + 0.015 * chroma.mean() * hue_weight)
    rotation_angle = math.radians(60) * math.exp(-(((mean_hue - 275) / 25) ** 2))
    rotation = -2 * _weigh_chroma(chroma.mean()) * math.sin(rotation_angle)
    return math.sqrt(
        lightness_term**2 + chroma_term**2 + hue_term**2 + rotation * chroma_term * hue_term
    )


def _weigh_chroma(chroma: float) -> float:
    return math.sqrt(chroma**7 / (chroma**7 + 25**7))


def measure_sample(name: str, color_hex: str) -> list[float]:
    """Return the difference for each nail's median colour inside its detected outline."""
    photo = load_sample(name)
    design = photo.render_design(NailShape.SQUOVAL, NailLength.MEDIUM, NailStyle.PLAIN, color_hex)
    mask = draw_instance_mask(photo.nails, *photo.image.shape[:2])
    swatch = convert_to_lab(list(bytes.fromhex(color_hex[1:])))
    return [
        compute_ciede2000(swatch, convert_to_lab(np.median(design.image[mask == label], axis=0)))
        for label in range(1, len(photo.nails) + 1)
    ]


def print_differences() -> None:
    colors = re.findall(r"#[0-9A-F]{6}", COLOR_SOURCE_PATH.read_text())
    print(f"{len(colors)} colours; CIEDE2000 of each nail's median colour")
    for name in SAMPLE_KINDS:
        differences = np.array([measure_sample(name, color_hex) for color_hex in colors])
        worst_color = colors[differences.max(axis=1).argmax()]
        print(
            f"{name:12} median {np.median(differences):.1f}"
            f"  max {differences.max():.1f} ({worst_color})"
        )


if __name__ == "__main__":
    print_differences()
