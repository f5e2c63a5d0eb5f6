"""Removes the old nail: a fringe of old polish, and any tip that the design will not cover."""

from collections.abc import Sequence

import cv2
import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import (
    FloatArray,
    blur_field,
    lerp,
    resize_field,
    resize_planes,
    smoothstep,
    to_interleaved,
)
from lunula.tryon.rendering.color import create_color, encode_srgb
from lunula.tryon.rendering.finger import Finger
from lunula.tryon.rendering.inpainting import extract_texture, find_source_region, interpolate_hole
from lunula.tryon.rendering.polygons import compute_convex_hull, offset_polygon, resample_polygon
from lunula.tryon.rendering.region import Region
from lunula.tryon.rendering.silhouette import Silhouette
from lunula.tryon.rendering.skin import compute_color_distance

MAX_CELLS_PER_WIDTH = 40
NARROW_MARGIN = 0.018
WIDE_MARGIN = 0.085
"""In nail widths. The wide margin is for polish, which smudges, and for an overhanging edge."""
EXTENSION_MARGIN = 0.17
"""The detector rounds off the corners of an old extension."""
MAX_BARE_LIGHTENING = 70
"""In sRGB levels."""
MIN_CLONED_AREA = 0.06
"""In square nail widths. A smaller patch of background passes without texture."""
SEARCH_RADIUS = 1.7
LIMB_DARKENING = create_color(0.05, 0.11, 0.11)
"""A fingertip is darker and redder where it curves away from the camera."""


def remove_old_nails(image: RgbImage, silhouettes: Sequence[Silhouette]) -> None:
    """Replace the old nails in `image`, in place, by the skin and background around them."""
    hole_outlines = [_compute_hole_outline(silhouette.finger) for silhouette in silhouettes]
    all_holes = np.zeros(image.shape[:2], np.uint8)
    for outline in hole_outlines:
        cv2.fillPoly(all_holes, [np.round(outline).astype(np.int32)], (255,))
    for silhouette, outline in zip(silhouettes, hole_outlines, strict=True):
        _remove_old_nail(image, silhouette, outline, all_holes)


def _compute_hole_outline(finger: Finger) -> FloatArray:
    hull = resample_polygon(compute_convex_hull(finger.nail.detected_outline), 96)
    x, y = finger.nail.frame.to_local(hull).T[..., None] / finger.full_width
    # A bare nail on skin leaves no visible fringe, and a margin there would eat the toe's contour.
    radius = finger.fingertip.compute_radius(x, y)
    overhang = smoothstep(0.96, 1.08, radius)
    # On deep skin a bare nail is the lighter of the two, so its brightness alone is not polish.
    nail_color, skin_color = encode_srgb(finger.nail_color), finger.classifier.skin
    lightening = np.clip((nail_color - skin_color).mean(), 0, MAX_BARE_LIGHTENING)
    polish = smoothstep(20, 40, compute_color_distance(nail_color - lightening, skin_color))
    margin = lerp(NARROW_MARGIN, WIDE_MARGIN, np.maximum(overhang, polish))
    margin = lerp(margin, EXTENSION_MARGIN, smoothstep(1.25, 1.8, radius))
    return offset_polygon(hull, margin * finger.full_width + 0.8)


def _remove_old_nail(
    image: RgbImage, silhouette: Silhouette, hole_outline: FloatArray, all_holes: RgbImage
) -> None:
    finger = silhouette.finger
    width = finger.full_width
    region = Region.enclose_points(hole_outline, 0.16 * width + 3, image)
    scale = min(MAX_CELLS_PER_WIDTH / width, 1)
    shape = region.scale_shape(scale)
    pixels = region.read_pixels(image, shape)
    known = smoothstep(40, 0, resize_field(all_holes[region.slices], shape))
    hole = region.rasterize_polygon(hole_outline, shape)
    x, y = finger.nail.frame.compute_local_fields(region, shape)
    radius = finger.fingertip.compute_radius(x / width, y / width)
    distal = smoothstep(0.55, 0.8, y / finger.bed_length)

    skin = _complete_skin_mask(pixels, known, finger, radius)
    limb = smoothstep(0.7, 1.0, radius) * distal * smoothstep(0.5, 1.0, blur_field(hole, 2.0))
    skin_fill = interpolate_hole(pixels, known * skin**2) * (1 - LIMB_DARKENING * limb)
    background_fill = interpolate_hole(pixels, known * (1 - skin) ** 2)
    fill = lerp(background_fill, skin_fill, skin)

    # Along the bed, the photo's own cuticle stays wherever it shows no trace of the old nail.
    residue = smoothstep(12, 36, np.abs(pixels - fill).max(axis=0))
    old_nail = region.rasterize_polygon(finger.nail.detected_outline, shape)
    weight = np.maximum(old_nail, hole * np.maximum(residue, distal))

    exposed = hole * (1 - skin) * (1 - region.rasterize_polygon(silhouette.image_outline, shape))
    replacement = resize_planes(fill, region.shape)
    if exposed.sum() > MIN_CLONED_AREA * (width * scale) ** 2:
        source = find_source_region(image, all_holes, region, fill, exposed, SEARCH_RADIUS * width)
        if source is not None:
            texture = extract_texture(image, source, region, known * (1 - skin) ** 2)
            texture_weight = np.minimum(3 * blur_field(exposed, 1.0), 1) * (1 - skin)
            replacement += texture * resize_field(texture_weight, region.shape)
    region.blend_pixels(
        image, to_interleaved(replacement), np.minimum(1.6 * blur_field(weight, 0.6), 1)
    )


def _complete_skin_mask(
    pixels: FloatArray, known: FloatArray, finger: Finger, radius: FloatArray
) -> FloatArray:
    """Return a mask that is observed where `known` is 1, and the fitted fingertip elsewhere."""
    fitted = smoothstep(1.06, 0.94, radius)
    observed = finger.classifier.classify_pixels(pixels)
    # The correction joins both contours at the hole's border, and fades away from the fingertip.
    correction = interpolate_hole((observed - fitted)[None], known)[0]
    mask = smoothstep(0.15, 0.85, fitted + correction * smoothstep(1.4, 1.1, radius))
    return lerp(smoothstep(1.2, 0.8, radius), mask, finger.classifier.reliability)
