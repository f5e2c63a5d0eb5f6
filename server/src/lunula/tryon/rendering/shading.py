"""Lights a coat on the nail's surface, in linear light."""

import numpy as np

from lunula.tryon.rendering.arrays import FloatArray, compute_quantile, smoothstep, to_float32
from lunula.tryon.rendering.coat import Coat
from lunula.tryon.rendering.color import create_color, create_pastel
from lunula.tryon.rendering.environment import Environment, sample_map
from lunula.tryon.rendering.finger import Finger
from lunula.tryon.rendering.lighting import SceneLight
from lunula.tryon.rendering.surface import NailSurface

AMBIENT_SHARE = 0.25
MEDIAN_DIFFUSE = 0.97
MAX_LIT_DIFFUSE = 1.22
WINDOW_TINT = create_color(0.94, 0.98, 1.06)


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
    on_bed = smoothstep(1.05 * surface.bed_length, 0.55 * surface.bed_length, surface.y)
    diffuse = _compute_diffuse(surface, finger, light) * _compute_occlusion(surface, on_bed)
    diffuse *= _compute_diffuse_gain(surface, diffuse)

    # Light in the shade has scattered in the pigment and bounced off the skin, and both tint it.
    shade = np.clip(0.92 - diffuse, 0, 1)
    bounce = create_pastel(finger.skin_color, 0.6, 1.0) * (shade * (0.36 + 0.2 * on_bed))
    albedo = coat.albedo * (1 - 1.25 * shade * (1 - np.sqrt(coat.albedo)))
    radiance = albedo * irradiance * (diffuse + bounce)
    if coat.transmittance is not None:
        radiance += coat.transmittance * backdrop
    if coat.metallic is not None:
        radiance += coat.metallic * irradiance * sample_map(environment.rough_map, surface.normal)

    grazing = 1 - surface.normal[2]
    radiance += 0.3 * grazing * grazing * grazing * (backdrop - radiance)
    # The skin folds hide the room from the border of the bed.
    visibility = 1 - on_bed * smoothstep(0.06, 0.015, surface.edge_distance)
    # A light source stays bright in a dim photo.
    source_color = WINDOW_TINT * irradiance**0.75
    highlight = sample_map(environment.sharp_map, surface.normal) * visibility
    return to_float32(radiance + highlight * source_color)


def _compute_diffuse(surface: NailSurface, finger: Finger, light: SceneLight) -> FloatArray:
    light_x, light_y, light_z = light.direction.tolist()
    normal_x, normal_y, normal_z = surface.normal
    key = np.maximum(normal_x * light_x + normal_y * light_y + normal_z * light_z, 0)
    diffuse = AMBIENT_SHARE * normal_z + (1 - AMBIENT_SHARE) * key
    return to_float32(diffuse * np.exp(0.7 * finger.shading_slope * surface.x))


def _compute_diffuse_gain(surface: NailSurface, diffuse: FloatArray) -> float:
    """Return the factor that makes the nail's median colour the swatch."""
    interior = diffuse[surface.edge_distance >= 0.05 * surface.edge_distance.max()]
    # Under hard side light the lit half shows the swatch, and the rest falls below it.
    median, lit = (compute_quantile(interior[::7], fraction) for fraction in (0.5, 0.85))
    return min(MEDIAN_DIFFUSE / median, MAX_LIT_DIFFUSE / lit)


def _compute_occlusion(surface: NailSurface, on_bed: FloatArray) -> FloatArray:
    """Darken the border: widely in the groove of the skin folds, narrowly on the free edge."""
    groove = 0.42 * np.exp(surface.edge_distance * (-1 / 0.07))
    free_edge = 0.26 * np.exp(surface.edge_distance * (-1 / 0.035))
    return to_float32(1 - free_edge - (groove - free_edge) * on_bed)
