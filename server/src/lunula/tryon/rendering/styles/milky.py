"""A whitened, semi-sheer wash through which the nail bed's warmth shows."""

from lunula.tryon.rendering.arrays import lerp, smoothstep
from lunula.tryon.rendering.bare_nail import compute_bare_albedo, compute_free_edge
from lunula.tryon.rendering.coat import Coat, Palette
from lunula.tryon.rendering.color import create_pastel, get_luminance, mix_pigments
from lunula.tryon.rendering.surface import NailSurface


def create_coat(surface: NailSurface, palette: Palette) -> Coat:
    free_edge = compute_free_edge(surface, softness=0.14)
    # A pale colour is already whitened, and keeps more of its saturation.
    saturation = 0.4 + 0.3 * get_luminance(palette.polish)
    pastel = create_pastel(
        palette.polish, saturation, 0.47 + 0.5 * palette.polish.max().item() ** 0.5
    )
    wash = mix_pigments(pastel, palette.polish, 0.18)
    thickness = smoothstep(-0.04, 0.16, surface.edge_distance) * smoothstep(-0.5, 0.6, surface.y)
    bare_albedo = compute_bare_albedo(surface, palette.nail_bed, free_edge)
    albedo = lerp(bare_albedo, wash, 0.36 + 0.34 * thickness + 0.1 * free_edge)
    return Coat(albedo=albedo * (1 - 0.16 * free_edge), transmittance=0.22 * wash * free_edge)
