"""Sheets that show every style, and every shape and length, on the bundled samples."""

from collections.abc import Sequence

import cv2
from PIL import Image

from lunula.tryon.nail import RgbImage
from lunula.tryon.options import NailLength, NailShape, NailStyle, PhotoKind
from scripts.layout import add_label, arrange_tiles, compute_crop_box, crop_image
from scripts.photos import Photo

STYLE_TILE_SIZE = (176, 300)
SHAPE_TILE_SIZES = {PhotoKind.HAND: (240, 320), PhotoKind.FOOT: (300, 250)}


def draw_style_sheet(rows: Sequence[tuple[Photo, NailShape, str]]) -> Image.Image:
    """Return one column for each style, and one row for each (photo, shape, color_hex)."""
    tiles = []
    for row_index, (photo, shape, color_hex) in enumerate(rows):
        for style in NailStyle:
            image = photo.render_design(shape, NailLength.MEDIUM, style, color_hex).image
            tile = _crop_main_nail(photo, image, STYLE_TILE_SIZE, extension=0.5)
            is_last_row = row_index == len(rows) - 1
            tiles.append(add_label(tile, style) if is_last_row else tile)
    return arrange_tiles(tiles, len(NailStyle))


def draw_shape_sheet(photo: Photo, color_hex: str) -> Image.Image:
    """Return one column for each shape and one row for each length."""
    extension = 1.3 if photo.kind is PhotoKind.HAND else 0.7
    tiles = []
    for length in NailLength:
        for shape in NailShape:
            image = photo.render_design(shape, length, NailStyle.PLAIN, color_hex).image
            tile = _crop_main_nail(photo, image, SHAPE_TILE_SIZES[photo.kind], extension)
            tiles.append(add_label(tile, f"{shape}, {length}"))
    return arrange_tiles(tiles, len(NailShape))


def _crop_main_nail(
    photo: Photo, image: RgbImage, size: tuple[int, int], extension: float
) -> Image.Image:
    """Crop the middle finger, which reaches highest, or the big toe, which is the largest."""
    if photo.kind is PhotoKind.HAND:
        nail = min(photo.nails, key=lambda nail: nail.outline[:, 1].min())
    else:
        nail = max(photo.nails, key=lambda nail: cv2.contourArea(nail.outline))
    return crop_image(image, compute_crop_box(image, [nail], size[0] / size[1], extension), size)
