"""Magnetic gel: a deep base with a bright, finely speckled diagonal band."""

import numpy as np

from lunula.tryon.rendering.arrays import evaluate_gaussian, lerp, smoothstep
from lunula.tryon.rendering.coat import Coat, Palette
from lunula.tryon.rendering.color import get_luminance, get_whiteness, normalize_brightness
from lunula.tryon.rendering.surface import NailSurface


def create_coat(surface: NailSurface, palette: Palette) -> Coat:
    base = (0.45 + 0.14 * get_whiteness(palette.polish)) * palette.polish**1.2
    hue = normalize_brightness(palette.polish)
    brightness = 0.5 + 0.3 * get_luminance(palette.polish) ** 0.5

    # The band bends where the surface turns away at the side walls.
    diagonal = surface.x * (1 + 0.9 * surface.x**2) - 0.95 * (surface.along - 0.5)
    distance = diagonal / (1 + (0.95 / surface.length) ** 2) ** 0.5
    border_fade = 0.35 + 0.65 * smoothstep(0.0, 0.2, surface.edge_distance)
    core = evaluate_gaussian(distance, 0.055) * border_fade
    halo = evaluate_gaussian(distance, 0.17) * border_fade

    flake_size = max(0.014, 0.9 * surface.pixel_size)
    flakes = np.exp(0.34 * surface.generate_noise(flake_size, flake_size))
    shimmer = hue * (0.03 + 0.42 * halo) + lerp(hue, 1.0, 0.55) * 0.62 * core
    return Coat(albedo=base + brightness * shimmer * flakes)
