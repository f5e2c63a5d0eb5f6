"""A saturated translucent tint over the bare nail; light passes through the free edge."""

import numpy as np

from lunula.tryon.rendering.arrays import lerp, smoothstep
from lunula.tryon.rendering.bare_nail import compute_bare_albedo, compute_free_edge
from lunula.tryon.rendering.coat import Coat, Palette
from lunula.tryon.rendering.color import normalize_brightness
from lunula.tryon.rendering.surface import NailSurface


def create_coat(surface: NailSurface, palette: Palette) -> Coat:
    free_edge = compute_free_edge(surface, softness=0.06)
    # The dye keeps the polish's hue, is purer for a pastel, and is thickest at the border.
    hue = normalize_brightness(palette.polish)
    brightness = palette.polish.max().item() ** 0.7
    dye = hue ** (1 + 1.4 * hue.min() * brightness**2) * brightness + 0.01
    thickness = 0.66 + 0.5 * smoothstep(0.24, 0.0, surface.edge_distance) - 0.12 * free_edge
    thickness *= 0.72 + 0.28 * smoothstep(0.0, 0.5, surface.y)
    tint = np.exp(np.log(dye) * thickness)
    bare_albedo = compute_bare_albedo(surface, lerp(palette.nail_bed, 0.85, 0.32), free_edge)
    return Coat(
        albedo=tint * bare_albedo * (1.0 - 0.3 * free_edge),
        transmittance=0.55 * tint * free_edge,
    )
