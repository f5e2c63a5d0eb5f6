"""A synthetic bare nail, which sheer styles show in place of the photo's nail or old polish."""

import math

import numpy as np

from lunula.tryon.rendering.arrays import FloatArray, compute_magnitude, lerp, smoothstep
from lunula.tryon.rendering.color import get_luminance, mix_pigments, parse_hex_color
from lunula.tryon.rendering.lighting import SceneLight
from lunula.tryon.rendering.surface import NailSurface

LIGHT_NAIL_BED = parse_hex_color("#E4B3A8")
DEEP_NAIL_BED = parse_hex_color("#B27F6E")
KERATIN = parse_hex_color("#EFE2D4")
LIGHT_SKIN_LOG_ALBEDO = math.log(0.45)
DEEP_SKIN_LOG_ALBEDO = math.log(0.06)


def estimate_nail_bed(light: SceneLight) -> FloatArray:
    """Return the albedo of a bare nail bed for the photo's skin tone."""
    skin_albedo = light.skin_color / light.irradiance
    log_albedo = math.log(get_luminance(skin_albedo))
    depth = smoothstep(LIGHT_SKIN_LOG_ALBEDO, DEEP_SKIN_LOG_ALBEDO, log_albedo)
    typical = mix_pigments(LIGHT_NAIL_BED, DEEP_NAIL_BED, depth)
    skin_hue = skin_albedo * (get_luminance(typical) / get_luminance(skin_albedo))
    return np.minimum(mix_pigments(typical, skin_hue, 0.42), 0.9)


def compute_free_edge(surface: NailSurface, softness: float) -> FloatArray:
    """Return 1 where the nail has left its bed, with a transition of `softness` nail widths."""
    bed_end = min(0.92 * surface.bed_length, 0.84 * surface.length)
    smile_y = bed_end - 0.95 * surface.x * surface.x
    return smoothstep(-softness, softness, surface.y - smile_y)


def compute_bare_albedo(
    surface: NailSurface, nail_bed: FloatArray, free_edge: FloatArray
) -> FloatArray:
    """Return the pink bed with its lunula and faint ridges, and keratin on `free_edge`."""
    lunula = smoothstep(1.25, 0.75, compute_magnitude(surface.x / 0.33, (surface.y + 0.04) / 0.27))
    ridges = 1 + 0.02 * surface.generate_noise(feature_length=1.0, feature_width=0.05)
    return lerp(nail_bed, KERATIN, np.maximum(0.4 * lunula, 0.85 * free_edge)) * ridges
