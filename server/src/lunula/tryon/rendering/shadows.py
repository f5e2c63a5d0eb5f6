"""The shadows that the new nail casts on the skin and on the background."""

import cv2
import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import blur_field, smoothstep
from lunula.tryon.rendering.color import create_color
from lunula.tryon.rendering.frame import NailGrid
from lunula.tryon.rendering.lighting import SceneLight
from lunula.tryon.rendering.region import Region
from lunula.tryon.rendering.silhouette import Silhouette

CELLS_PER_WIDTH = 40
CONTACT_ABSORPTION = create_color(0.26, 0.36, 0.38)
"""Skin scatters red light furthest, so a shadow on it is warm."""
CAST_ABSORPTION = 0.17
CAST_SIGMA = 0.15
MIN_ABSORPTION = 0.003


def draw_shadows(image: RgbImage, silhouette: Silhouette, light: SceneLight) -> None:
    """Darken `image`, in place, around and under the new nail."""
    finger = silhouette.finger
    frame, width = finger.nail.frame, finger.full_width
    away_from_light = -(frame.basis @ light.direction[:2]) * width
    cast_outline = silhouette.outline + 0.6 * away_from_light
    contact_outline = silhouette.outline + 0.04 * away_from_light

    points = np.vstack([cast_outline, contact_outline])
    margin = 2.6 * CAST_SIGMA * width
    left, top = (points.min(axis=0) - margin).tolist()
    right, bottom = (points.max(axis=0) + margin).tolist()
    grid = NailGrid.cover_ranges(frame, (left, right), (top, bottom), width / CELLS_PER_WIDTH)

    bed_position = grid.y / finger.bed_length
    contact = blur_field(grid.rasterize_polygon(contact_outline), 0.028 * CELLS_PER_WIDTH)
    contact *= smoothstep(1.1, 0.8, bed_position)
    free_edge = grid.rasterize_polygon(cast_outline) * smoothstep(0.75, 1.15, bed_position)
    cast = blur_field(free_edge, CAST_SIGMA * CELLS_PER_WIDTH)
    absorption = CONTACT_ABSORPTION * contact + CAST_ABSORPTION * cast

    region = Region.enclose_points(frame.to_image(points), margin, image)
    factor = grid.project_planes(np.minimum(1 + MIN_ABSORPTION - absorption, 1), region)
    image[region.slices] = cv2.multiply(
        image[region.slices], cv2.merge(list(factor)), dtype=cv2.CV_8U
    )
