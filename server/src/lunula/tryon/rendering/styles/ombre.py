"""A smooth fade from nude at the cuticle to the chosen colour at the tip."""

from lunula.tryon.rendering.arrays import smoothstep
from lunula.tryon.rendering.bare_nail import KERATIN
from lunula.tryon.rendering.coat import Coat, Palette
from lunula.tryon.rendering.color import mix_pigments, spray_pigment
from lunula.tryon.rendering.surface import NailSurface


def create_coat(surface: NailSurface, palette: Palette) -> Coat:
    nude = mix_pigments(palette.nail_bed, KERATIN, 0.12)
    spray = 0.008 * surface.generate_noise(feature_length=0.016, feature_width=0.016)
    fade = smoothstep(0.12, 0.88, surface.along + 0.05 * surface.across**2 + spray)
    return Coat(albedo=spray_pigment(nude, palette.polish, fade))
