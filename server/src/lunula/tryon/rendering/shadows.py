"""The shadows that the new nail casts on the skin and on the background."""

import cv2
import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import blur_field, lerp, smoothstep
from lunula.tryon.rendering.color import create_color
from lunula.tryon.rendering.frame import NailGrid
from lunula.tryon.rendering.lighting import SceneLight
from lunula.tryon.rendering.region import Region
from lunula.tryon.rendering.silhouette import Silhouette

CELLS_PER_WIDTH = 32
CONTACT_ABSORPTION = create_color(0.3, 0.48, 0.52)
"""Skin scatters red light furthest, so a shadow on it is warm."""
CAST_ABSORPTION = create_color(0.11, 0.11, 0.105)
SKIN_CAST_ABSORPTION = create_color(0.2, 0.27, 0.28)
"""Skin behind a nail, such as the palm, is close to it and receives a deeper shadow."""
CAST_SIGMA = 0.14


def draw_shadows(image: RgbImage, silhouette: Silhouette, light: SceneLight) -> None:
    """Darken `image`, in place, around and under the new nail."""
    finger = silhouette.finger
    frame, width = finger.nail.frame, finger.full_width
    away_from_light = -(frame.basis @ light.direction[:2]) * width
    cast_outline = silhouette.outline + 0.42 * away_from_light
    contact_outline = silhouette.outline + 0.04 * away_from_light

    points = np.vstack([cast_outline, contact_outline])
    margin = 2.6 * CAST_SIGMA * width
    left, top = (points.min(axis=0) - margin).tolist()
    right, bottom = (points.max(axis=0) + margin).tolist()
    grid = NailGrid.cover_ranges(frame, (left, right), (top, bottom), width / CELLS_PER_WIDTH)

    bed_position = grid.y / finger.bed_length
    contact = blur_field(grid.rasterize_polygon(contact_outline), 0.028 * CELLS_PER_WIDTH)
    contact *= smoothstep(
        1.1, 0.95, finger.fingertip.compute_radius(grid.x / width, grid.y / width)
    )
    free_edge = grid.rasterize_polygon(cast_outline) * smoothstep(0.5, 1.0, bed_position)
    cast = blur_field(free_edge, CAST_SIGMA * CELLS_PER_WIDTH)
    cast_absorption = lerp(SKIN_CAST_ABSORPTION, CAST_ABSORPTION, finger.classifier.reliability)
    absorption = np.maximum(CONTACT_ABSORPTION * contact, cast_absorption * cast)

    region = Region.enclose_points(frame.to_image(points), margin, image)
    factor = grid.project_planes(255 * (1 - absorption), region)
    image[region.slices] = cv2.multiply(image[region.slices], factor, scale=1 / 255)
