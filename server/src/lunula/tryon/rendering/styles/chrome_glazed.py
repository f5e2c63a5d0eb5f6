"""Pearl chrome powder: a continuous sheen whose hue shifts across the curve."""

import numpy as np

from lunula.tryon.rendering.arrays import evaluate_gaussian, lerp
from lunula.tryon.rendering.coat import Coat, Palette
from lunula.tryon.rendering.color import create_color, get_luminance, normalize_brightness
from lunula.tryon.rendering.surface import NailSurface

INTERFERENCE_AMPLITUDES = create_color(0.13, 0.08, 0.24)
INTERFERENCE_PHASES = create_color(0.0, 1.2, 3.6)
"""The hue swings between gold, pink and lilac, and avoids green."""


def create_coat(surface: NailSurface, palette: Palette) -> Coat:
    lateral_x, lateral_y = surface.grid.frame.basis[0].tolist()
    tilt = surface.normal[0] * lateral_x + surface.normal[1] * lateral_y
    interference = 1 + INTERFERENCE_AMPLITUDES * np.cos(
        6.5 * tilt + 1.2 * surface.along + INTERFERENCE_PHASES
    )
    pearl = lerp(normalize_brightness(palette.polish), 1.0, 0.5) * interference
    lightness = get_luminance(palette.polish) ** 0.5
    pearl *= 0.72 + 0.1 * lightness
    sheen = 0.04 + 0.28 * evaluate_gaussian(np.abs(tilt) - 0.36, 0.14)
    base = (0.6 + 0.14 * lightness) * palette.polish
    return Coat(albedo=base + sheen * pearl, metallic=1.5 * pearl)
