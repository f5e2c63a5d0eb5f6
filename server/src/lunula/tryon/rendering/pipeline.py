"""Runs the rendering stages in order."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from lunula.tryon.nail import DetectedNail, RgbImage
from lunula.tryon.options import DesignOptions
from lunula.tryon.rendering.bare_nail import estimate_nail_bed
from lunula.tryon.rendering.camera import measure_camera
from lunula.tryon.rendering.coat import Palette
from lunula.tryon.rendering.color import linearize_image, parse_hex_color
from lunula.tryon.rendering.compositing import composite_nail, sort_back_to_front
from lunula.tryon.rendering.environment import build_environment
from lunula.tryon.rendering.finger import measure_fingers
from lunula.tryon.rendering.fitting import fit_nail
from lunula.tryon.rendering.lighting import estimate_light
from lunula.tryon.rendering.region import Region
from lunula.tryon.rendering.removal import remove_old_nails
from lunula.tryon.rendering.shading import shade_nail
from lunula.tryon.rendering.shadows import draw_shadows
from lunula.tryon.rendering.silhouette import build_silhouettes
from lunula.tryon.rendering.styles import STYLES
from lunula.tryon.rendering.surface import build_surface


@dataclass(frozen=True, eq=False)
class RenderedDesign:
    image: RgbImage
    bounds: Region
    """Covers all new nails, inside the image; the whole image when no nail was drawable."""


def render_design(
    image: RgbImage, nails: Sequence[DetectedNail], options: DesignOptions
) -> RenderedDesign:
    """Return a copy of `image` with the design on `nails`. Degenerate outlines are skipped."""
    image = np.ascontiguousarray(image)
    output = image.copy()
    fitted_nails = [fitted for nail in nails if (fitted := fit_nail(image, nail))]
    if not fitted_nails:
        return RenderedDesign(output, Region(0, 0, image.shape[1], image.shape[0]))

    fingers = measure_fingers(image, fitted_nails, options.kind)
    light = estimate_light(image, fingers)
    environment = build_environment(light)
    palette = Palette(parse_hex_color(options.color_hex), estimate_nail_bed(light))
    silhouettes = sort_back_to_front(build_silhouettes(fingers, options))

    remove_old_nails(output, silhouettes)
    for index, silhouette in enumerate(silhouettes):
        finger = silhouette.finger
        surface = build_surface(silhouette, light, seed=index)
        coat = STYLES[options.style].create_coat(surface, palette)
        backdrop = linearize_image(surface.grid.sample_image(output))
        radiance = shade_nail(surface, coat, finger, light, environment, backdrop)
        draw_shadows(output, silhouette, silhouettes[:index], light)
        composite_nail(output, silhouette, surface.grid, radiance, measure_camera(image, finger))

    outline_points = np.vstack([silhouette.image_outline for silhouette in silhouettes])
    return RenderedDesign(output, Region.enclose_points(outline_points, 1, image))
