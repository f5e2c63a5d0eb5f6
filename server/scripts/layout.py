"""Crops nails out of photos and arranges the crops on a sheet."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from lunula.tryon.nail import DetectedNail, RgbImage

Box = tuple[float, float, float, float]
"""Left, top, right and bottom in pixels."""

GAP = 6
LABEL_HEIGHT = 34
SHEET_COLOR = "#FFFFFF"
LABEL_COLOR = "#24103A"


def select_neighbors(nails: Sequence[DetectedNail], count: int) -> list[DetectedNail]:
    """Return the `count` nails that are closest to the median position of `nails`."""
    centers = np.array([nail.outline.mean(axis=0) for nail in nails])
    distances = np.linalg.norm(centers - np.median(centers, axis=0), axis=1)
    return [nails[index] for index in distances.argsort()[:count]]


def compute_crop_box(
    image: RgbImage, nails: Sequence[DetectedNail], aspect_ratio: float, extension: float
) -> Box:
    """Return a box inside `image` with room for tips `extension` nail lengths beyond `nails`."""
    point_sets = []
    for nail in nails:
        nail_length = np.ptp(nail.outline @ nail.direction)
        point_sets += [
            nail.outline + nail.direction * nail_length * offset for offset in (-0.5, extension)
        ]
    points = np.vstack(point_sets)
    minimum, maximum = points.min(axis=0), points.max(axis=0)
    image_size = np.array(image.shape[1::-1])
    unit_size = np.array([aspect_ratio, 1])
    size = unit_size * min(
        1.12 * ((maximum - minimum) / unit_size).max(), (image_size / unit_size).min()
    )
    corner = np.clip((minimum + maximum - size) / 2, 0, np.maximum(image_size - size, 0))
    left, top, right, bottom = np.append(corner, np.minimum(corner + size, image_size)).tolist()
    return left, top, right, bottom


def crop_image(image: RgbImage, box: Box, size: tuple[int, int]) -> Image.Image:
    return Image.fromarray(image).resize(size, Image.Resampling.LANCZOS, box)


def add_label(tile: Image.Image, label: str) -> Image.Image:
    labelled = Image.new("RGB", (tile.width, tile.height + LABEL_HEIGHT), SHEET_COLOR)
    labelled.paste(tile)
    position = (tile.width / 2, tile.height + LABEL_HEIGHT / 2)
    font = ImageFont.load_default(LABEL_HEIGHT // 2)
    ImageDraw.Draw(labelled).text(position, label, LABEL_COLOR, font, anchor="mm")
    return labelled


def arrange_tiles(tiles: Sequence[Image.Image], column_count: int) -> Image.Image:
    """Return a grid of `tiles`, row by row; a row is as high as its highest tile."""
    rows = [tiles[start : start + column_count] for start in range(0, len(tiles), column_count)]
    row_heights = [max(tile.height for tile in row) + GAP for row in rows]
    column_width = tiles[0].width + GAP
    sheet_size = (column_count * column_width - GAP, sum(row_heights) - GAP)
    sheet = Image.new("RGB", sheet_size, SHEET_COLOR)
    for row_index, row in enumerate(rows):
        for column_index, tile in enumerate(row):
            sheet.paste(tile, (column_index * column_width, sum(row_heights[:row_index])))
    return sheet


def save_jpeg(image: Image.Image, path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    image.save(path, quality=90, subsampling="4:4:4")
    print(path)
