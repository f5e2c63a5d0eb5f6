"""A smooth fade from nude at the cuticle to the chosen colour at the tip."""

import numpy as np

from lunula.tryon.rendering.arrays import smoothstep
from lunula.tryon.rendering.bare_nail import KERATIN
from lunula.tryon.rendering.coat import Coat, Palette
from lunula.tryon.rendering.color import get_luminance, mix_pigments, parse_hex_color, spray_pigment
from lunula.tryon.rendering.surface import NailSurface

PALE_NUDE = parse_hex_color("#E6C0B6")
DEEP_NUDE = parse_hex_color("#C9958A")
PALE_LUMINANCE = 0.5


def create_coat(surface: NailSurface, palette: Palette) -> Coat:
    nude = mix_pigments(palette.nail_bed, KERATIN, 0.12)
    # A colour close to the nude would hide the fade, so the nude moves away from it.
    separation = np.abs(np.sqrt(nude) - np.sqrt(palette.polish)).max()
    is_pale = get_luminance(palette.polish) > PALE_LUMINANCE
    nude = mix_pigments(
        nude, DEEP_NUDE if is_pale else PALE_NUDE, smoothstep(0.22, 0.1, separation)
    )
    spray = 0.008 * surface.generate_noise(feature_length=0.016, feature_width=0.016)
    fade = smoothstep(0.12, 0.88, surface.along + 0.05 * surface.across**2 + spray)
    return Coat(albedo=spray_pigment(nude, palette.polish, fade))
