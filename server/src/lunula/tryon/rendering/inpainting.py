"""Fills a hole in an image from its surroundings."""

import cv2
import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import (
    FloatArray,
    blur_field,
    blur_planes,
    resize_planes,
    to_float32,
    to_planar,
)
from lunula.tryon.rendering.region import Region

MATCH_CELLS_PER_RADIUS = 20
TEXTURE_SIGMA_CELLS = 3.0
INTERIOR_MATCH_WEIGHT = 0.5


def interpolate_hole(planes: FloatArray, known: FloatArray) -> FloatArray:
    """Extend `planes` smoothly from where `known` is 1 to where it is 0 (pull-push)."""
    # The floor turns an image without known pixels into its mean instead of a division by 0.
    weight = known + 1e-6
    levels = [to_float32(cv2.merge([*(planes * weight), weight]))]
    while max(levels[-1].shape[:2]) > 3:
        levels.append(to_float32(cv2.pyrDown(levels[-1])))
    coarsest = levels[-1].sum(axis=(0, 1))
    filled = to_float32(coarsest / coarsest[-1]).reshape(1, 1, -1)
    for level in reversed(levels):
        # A cell that is at least half known ignores the coarser level.
        level_weight = cv2.merge([level[..., -1]] * level.shape[2])
        coarser = to_float32(cv2.resize(filled, level.shape[1::-1]))
        filled = level / np.maximum(level_weight, 0.5) + coarser * np.maximum(
            1 - 2 * level_weight, 0
        )
    return to_planar(filled[..., :-1])


def find_source_region(
    image: RgbImage,
    forbidden: RgbImage,
    target: Region,
    estimate: FloatArray,
    hole: FloatArray,
    search_radius: float,
) -> Region | None:
    """Return the nearby region that best resembles `estimate` in and around `hole`.

    `estimate` and `hole` cover `target` at any resolution. None means that every candidate has a
    nonzero pixel of `forbidden` under the hole.
    """
    search = Region.enclose_points(target.corners, search_radius, image)
    scale = min(MATCH_CELLS_PER_RADIUS / search_radius, 1)
    search_shape, target_shape = search.scale_shape(scale), target.scale_shape(scale)
    candidates = cv2.resize(image[search.slices], search_shape[::-1], interpolation=cv2.INTER_AREA)
    obstacles = cv2.resize(
        forbidden[search.slices], search_shape[::-1], interpolation=cv2.INTER_AREA
    )
    template = resize_planes(np.concatenate([estimate, hole[None]]), target_shape)
    vicinity = np.minimum(4 * blur_field(template[3], 1.5), 1)
    weight = vicinity * (1 - (1 - INTERIOR_MATCH_WEIGHT) * template[3])

    errors = cv2.matchTemplate(
        to_float32(candidates), cv2.merge(list(template[:3])), cv2.TM_SQDIFF, mask=weight
    )
    overlaps = cv2.matchTemplate(to_float32(obstacles > 0), vicinity, cv2.TM_CCORR)
    is_allowed = overlaps < 0.5
    if not is_allowed.any():
        return None
    row, column = np.unravel_index(np.where(is_allowed, errors, np.inf).argmin(), errors.shape)
    left = search.left + min(round(int(column) / scale), search.width - target.width)
    top = search.top + min(round(int(row) / scale), search.height - target.height)
    return Region(left, top, target.width, target.height)


def extract_texture(
    image: RgbImage, source: Region, target: Region, known: FloatArray
) -> FloatArray:
    """Return the fine detail of `source`, limited to the contrast of `target` where `known` is 1.

    The limit keeps an object in `source` from being copied onto a plain background.
    """
    sigma = TEXTURE_SIGMA_CELLS
    pixels = target.read_pixels(image, known.shape)[1]
    local_mean = blur_field(pixels * known, sigma) / (blur_field(known, sigma) + 1e-3)
    contrast = float((np.abs(pixels - local_mean) * known).sum() / (known.sum() + 1e-3))
    source_mean = blur_planes(source.read_pixels(image, known.shape), sigma)
    detail = source.read_pixels(image) - resize_planes(source_mean, source.shape)
    return np.clip(detail, -2.5 * contrast, 2.5 * contrast)
