"""The shadows that the new nail casts on the skin and on the background."""

from collections.abc import Sequence

import cv2
import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import blur_field, lerp, smoothstep
from lunula.tryon.rendering.color import create_color, get_luminance
from lunula.tryon.rendering.frame import NailGrid
from lunula.tryon.rendering.lighting import SceneLight
from lunula.tryon.rendering.region import Region
from lunula.tryon.rendering.silhouette import Silhouette

CELLS_PER_WIDTH = 28
CONTACT_SIGMA = 0.028
OVERLAP_SIGMA = 0.07
CAST_SIGMA = 0.14
"""Blur radii in nail widths."""
CONTACT_ABSORPTION = create_color(0.3, 0.48, 0.52)
"""Skin scatters red light furthest, so a shadow on it is warm."""
OVERLAP_ABSORPTION = 0.5
CAST_ABSORPTION = 0.14
SKIN_CAST_ABSORPTION = create_color(0.26, 0.34, 0.35)
"""Skin behind a nail, such as the palm, is close to it and receives a deeper shadow."""


def draw_shadows(
    image: RgbImage, silhouette: Silhouette, lower_nails: Sequence[Silhouette], light: SceneLight
) -> None:
    """Darken `image`, in place, around the new nail; `lower_nails` are already drawn."""
    finger = silhouette.finger
    frame, width = finger.nail.frame, finger.full_width
    away_from_light = -(frame.basis @ light.direction[:2]) * width
    cast_outline = silhouette.outline + 0.52 * away_from_light
    contact_outline = silhouette.outline + 0.04 * away_from_light

    points = np.vstack([cast_outline, contact_outline])
    margin = 2.8 * CAST_SIGMA * width
    grid = NailGrid.cover_points(frame, points, margin, width / CELLS_PER_WIDTH)
    coverage = grid.rasterize_polygon(contact_outline)

    on_finger = smoothstep(
        1.1, 0.95, finger.fingertip.compute_radius(grid.x / width, grid.y / width)
    )
    contact = CONTACT_ABSORPTION * blur_field(coverage, CONTACT_SIGMA * CELLS_PER_WIDTH) * on_finger

    free_edge = grid.rasterize_polygon(cast_outline) * smoothstep(
        0.5, 1, grid.y / finger.bed_length
    )
    cast = blur_field(free_edge, CAST_SIGMA * CELLS_PER_WIDTH)
    cast_absorption = lerp(CAST_ABSORPTION, SKIN_CAST_ABSORPTION, finger.classifier.hue_similarity)
    absorption = np.maximum(contact, cast_absorption * cast)

    for lower_nail in lower_nails:
        lower_outline = frame.to_local(lower_nail.image_outline)
        if grid.contains_any(lower_outline):
            overlap = blur_field(coverage, OVERLAP_SIGMA * CELLS_PER_WIDTH)
            overlap *= grid.rasterize_polygon(lower_outline)
            absorption = np.maximum(absorption, OVERLAP_ABSORPTION * overlap)

    # Overexposure washes shadows out.
    absorption /= max(get_luminance(light.irradiance), 1) ** 2
    region = Region.enclose_points(frame.to_image(points), margin, image)
    factor = grid.project_planes(255 * (1 - absorption), region)
    image[region.slices] = cv2.multiply(image[region.slices], factor, scale=1 / 255)
