"""A saturated translucent tint over the bare nail; light passes through the free edge."""

import numpy as np

from lunula.tryon.rendering.arrays import lerp, smoothstep
from lunula.tryon.rendering.bare_nail import compute_bare_albedo, compute_free_edge
from lunula.tryon.rendering.coat import Coat, Palette
from lunula.tryon.rendering.color import normalize_brightness
from lunula.tryon.rendering.surface import NailSurface


def create_coat(surface: NailSurface, palette: Palette) -> Coat:
    free_edge = compute_free_edge(surface, softness=0.07)
    # The dye keeps the polish's hue at a higher brightness, and is thickest at the border.
    dye = lerp(palette.polish, normalize_brightness(palette.polish), 0.3) + 0.012
    thickness = 0.8 + 0.45 * smoothstep(0.2, 0.0, surface.edge_distance) - 0.18 * free_edge
    tint = np.exp(np.log(dye) * thickness)
    bare_albedo = compute_bare_albedo(surface, lerp(palette.nail_bed, 0.8, 0.25), free_edge)
    return Coat(
        albedo=tint * bare_albedo * (1.08 - 0.36 * free_edge),
        transmittance=0.42 * tint * free_edge,
    )
