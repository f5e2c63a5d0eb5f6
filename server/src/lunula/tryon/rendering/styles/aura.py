"""An airbrushed glow of the chosen colour in the centre of a paler base."""

import numpy as np

from lunula.tryon.rendering.arrays import smoothstep
from lunula.tryon.rendering.coat import Coat, Palette
from lunula.tryon.rendering.color import get_luminance, mix_pigments, parse_hex_color
from lunula.tryon.rendering.surface import NailSurface

BASE_WHITE = parse_hex_color("#F7EFEC")


def create_coat(surface: NailSurface, palette: Palette) -> Coat:
    paleness = smoothstep(0.3, 0.75, get_luminance(palette.polish))
    # A pale glow would vanish on a pale base, so it is sprayed in more layers.
    glow_color = palette.polish ** (1 + 1.6 * paleness)
    base = mix_pigments(mix_pigments(BASE_WHITE, palette.nail_bed, 0.35), palette.polish, 0.14)
    radius = np.hypot(surface.x / 0.3, (surface.along - 0.47) / 0.28)
    spray = 1 + 0.035 * surface.generate_noise(feature_length=0.016, feature_width=0.016)
    glow = np.exp(-0.75 * (radius * spray) ** 2.4)
    return Coat(albedo=mix_pigments(base, glow_color, glow))
