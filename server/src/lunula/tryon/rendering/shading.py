"""Lights a coat on the nail's surface, in linear light."""

import numpy as np

from lunula.tryon.rendering.arrays import FloatArray, smoothstep, to_float32
from lunula.tryon.rendering.coat import Coat
from lunula.tryon.rendering.color import get_luminance
from lunula.tryon.rendering.environment import Environment, sample_map
from lunula.tryon.rendering.finger import Finger
from lunula.tryon.rendering.lighting import SceneLight
from lunula.tryon.rendering.surface import NailSurface

AMBIENT_SHARE = 0.3


def shade_nail(
    surface: NailSurface,
    coat: Coat,
    finger: Finger,
    light: SceneLight,
    environment: Environment,
    backdrop: FloatArray,
) -> FloatArray:
    """Return the nail's radiance; `backdrop` is the radiance behind it, on the same grid."""
    irradiance = light.get_irradiance(finger)
    on_bed = smoothstep(surface.bed_length, 0.7 * surface.bed_length, surface.y)
    diffuse = _compute_diffuse(surface, light) * _compute_occlusion(surface, on_bed)

    # Light that the key does not supply has bounced off the skin, and has its colour.
    skin_hue = finger.skin_color / get_luminance(finger.skin_color)
    bounce = np.clip(1 - diffuse, 0, 1) * (0.1 + 0.14 * on_bed)
    radiance = coat.albedo * irradiance * (diffuse + bounce * np.minimum(skin_hue, 2))
    radiance += coat.transmittance * backdrop
    radiance += coat.metallic * irradiance * sample_map(environment.rough_map, surface.normal)

    grazing = 1 - surface.normal[2]
    fresnel = 0.55 * grazing * grazing * grazing
    surroundings = finger.background_color + (finger.skin_color - finger.background_color) * on_bed
    highlight = sample_map(environment.sharp_map, surface.normal)
    return to_float32(radiance + fresnel * (surroundings - radiance) + highlight * irradiance)


def _compute_diffuse(surface: NailSurface, light: SceneLight) -> FloatArray:
    """Return the irradiance factor, which is about 1 on the ridge."""
    light_x, light_y, light_z = light.direction.tolist()
    normal_x, normal_y, normal_z = surface.normal
    key = np.maximum(normal_x * light_x + normal_y * light_y + normal_z * light_z, 0) / light_z
    return to_float32(AMBIENT_SHARE * normal_z + (1 - AMBIENT_SHARE) * key)


def _compute_occlusion(surface: NailSurface, on_bed: FloatArray) -> FloatArray:
    """Darken the border: widely in the groove of the skin folds, narrowly on the free edge."""
    groove = 0.36 * np.exp(surface.edge_distance * (-1 / 0.04))
    free_edge = 0.25 * np.exp(surface.edge_distance * (-1 / 0.02))
    return to_float32(1 - free_edge - (groove - free_edge) * on_bed)
