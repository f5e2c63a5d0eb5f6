"""An airbrushed glow of the chosen colour in the centre of a paler base."""

import numpy as np

from lunula.tryon.rendering.arrays import compute_magnitude, smoothstep
from lunula.tryon.rendering.coat import Coat, Palette
from lunula.tryon.rendering.color import (
    create_pastel,
    get_luminance,
    get_whiteness,
    mix_pigments,
    spray_pigment,
)
from lunula.tryon.rendering.surface import NailSurface


def create_coat(surface: NailSurface, palette: Palette) -> Coat:
    whiteness = get_whiteness(palette.polish)
    # A pastel glow would vanish on a pale base, so it is sprayed in more layers.
    layer_count = 1 + 1.8 * smoothstep(0.25, 0.6, get_luminance(palette.polish)) * (1 - whiteness)
    core_color = palette.polish**layer_count
    # Nothing is paler than white, so a near-white glow sits on a nude base.
    pale_base = mix_pigments(create_pastel(palette.polish, 0.11, 0.86), palette.nail_bed, 0.2)
    base = mix_pigments(pale_base, 0.92 * palette.nail_bed, whiteness)

    radius = compute_magnitude(surface.x / 0.33, (surface.along - 0.48) / 0.3)
    spray = 1 + 0.025 * surface.generate_noise(feature_length=0.014, feature_width=0.014)
    density = np.exp(-0.8 * (radius * spray) ** 2.4)
    return Coat(albedo=spray_pigment(base, core_color, density))
