"""The chosen colour with a white tip behind a crisp smile line."""

import numpy as np

from lunula.tryon.rendering.arrays import FloatArray, clamp, lerp
from lunula.tryon.rendering.coat import Coat, Palette
from lunula.tryon.rendering.color import get_whiteness, mix_pigments, parse_hex_color
from lunula.tryon.rendering.surface import NailSurface

TIP_WHITE = parse_hex_color("#FBFAF8")


def create_coat(surface: NailSurface, palette: Palette) -> Coat:
    pointedness = surface.pointedness
    free_edge_length = surface.length - surface.bed_length
    tip_length = clamp(
        0.16 + 0.42 * free_edge_length + 0.14 * pointedness,
        0.2 * surface.length,
        0.34 * surface.length,
    )
    smile_depth = min(0.24 + 0.2 * pointedness + 0.16 * free_edge_length, 0.36 * surface.length)
    # An elliptic arc, cut before it turns parallel to the side walls.
    arc = (1 - np.sqrt(1 - 0.9 * surface.across**2)) / (1 - 0.1**0.5)
    smile_y = surface.length - tip_length - smile_depth * arc
    tip = surface.threshold_field((surface.y - smile_y) / (1 + 1.5 * arc))
    return create_tip_coat(palette, tip)


def create_tip_coat(palette: Palette, tip: FloatArray) -> Coat:
    """Paint the mask `tip` white. A near-white base goes on sheer, so that the tip stands out."""
    base = mix_pigments(palette.polish, palette.nail_bed, 0.5 * get_whiteness(palette.polish))
    return Coat(albedo=lerp(base, TIP_WHITE, tip))
