"""Writes sheets of zoomed nails, for judging the renderer by eye."""

import json
import random
from collections.abc import Iterator, Sequence
from dataclasses import asdict
from itertools import cycle, islice
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from PIL import Image

from lunula.tryon.nail import RgbImage
from lunula.tryon.options import DesignOptions, NailLength, NailShape, NailStyle, PhotoKind
from lunula.tryon.rendering import render_design
from scripts.layout import (
    add_label,
    arrange_tiles,
    compute_crop_box,
    crop_image,
    save_jpeg,
    select_neighbors,
)
from scripts.option_sheets import draw_shape_sheet, draw_style_sheet
from scripts.photos import CHERRY_RED, REVIEW_COLORS, SAMPLE_KINDS, Photo, load_photo, load_sample

TILE_SIZE = (390, 390)
PHOTOS_PER_SHEET = 6
BLIND_CROPS_PER_SHEET = 9

Item = TypeVar("Item")
HandPaths = Annotated[
    list[Path] | None, typer.Option("--hand", exists=True, help="A photo, or a directory of JPEGs.")
]
FootPaths = Annotated[
    list[Path] | None, typer.Option("--foot", exists=True, help="A photo, or a directory of JPEGs.")
]

cli = typer.Typer(help=__doc__, add_completion=False)


@cli.command("options")
def write_option_sheets(output_directory: Path) -> None:
    """Write every style in five colours, and every shape and length, on each sample."""
    for name in SAMPLE_KINDS:
        photo = load_sample(name)
        rows = [(photo, *design) for design in zip(NailShape, REVIEW_COLORS, strict=False)]
        save_jpeg(draw_style_sheet(rows), output_directory / f"styles-{name}.jpg")
        save_jpeg(draw_shape_sheet(photo, CHERRY_RED), output_directory / f"shapes-{name}.jpg")


@cli.command("photos")
def write_photo_sheets(
    output_directory: Path,
    hand_paths: HandPaths = None,
    foot_paths: FootPaths = None,
    seed: int = 0,
) -> None:
    """Write each photo before and after a random design; without photos, use the samples."""
    photos = _load_photos(hand_paths, foot_paths) or _load_samples()
    tiles = []
    for photo, options in _assign_designs(photos, random.Random(seed)):
        design = render_design(photo.image, photo.nails, options)
        label = f"{options.shape}, {options.length}, {options.style}, {options.color_hex}"
        tiles.append(add_label(_crop_nails(photo, photo.image), photo.name))
        tiles.append(add_label(_crop_nails(photo, design.image), label))
    _save_sheets(tiles, 2 * PHOTOS_PER_SHEET, 4, output_directory / "photos")


@cli.command("blind")
def write_blind_sheets(
    output_directory: Path,
    key_path: Path,
    hand_paths: HandPaths = None,
    foot_paths: FootPaths = None,
    crop_count: int = 45,
    seed: int = 0,
) -> None:
    """Write shuffled, numbered crops of the samples and the photos, and a separate answer key."""
    generator = random.Random(seed)
    own_photos = _load_photos(hand_paths, foot_paths)
    generator.shuffle(own_photos)
    photos = own_photos[: 3 * crop_count // 4]
    photos += islice(cycle(_load_samples()), crop_count - len(photos))
    generator.shuffle(photos)

    tiles, answers = [], {}
    for number, (photo, options) in enumerate(_assign_designs(photos, generator), start=1):
        design = render_design(photo.image, photo.nails, options)
        tiles.append(add_label(_crop_nails(photo, design.image), str(number)))
        answers[number] = {"photo": photo.name, **asdict(options)}
    _save_sheets(tiles, BLIND_CROPS_PER_SHEET, 3, output_directory / "blind")
    key_path.write_text(json.dumps(answers, indent=2) + "\n")


def _load_samples() -> list[Photo]:
    return [load_sample(name) for name in SAMPLE_KINDS]


def _load_photos(hand_paths: list[Path] | None, foot_paths: list[Path] | None) -> list[Photo]:
    """Return the photos in which the detector finds a nail."""
    photos = [
        load_photo(file_path, kind)
        for kind, paths in ((PhotoKind.HAND, hand_paths), (PhotoKind.FOOT, foot_paths))
        for path in paths or []
        for file_path in (sorted(path.glob("*.jpg")) if path.is_dir() else [path])
    ]
    for photo in photos:
        if not photo.nails:
            typer.echo(f"no nails detected in photo={photo.name}", err=True)
    return [photo for photo in photos if photo.nails]


def _assign_designs(
    photos: Sequence[Photo], generator: random.Random
) -> Iterator[tuple[Photo, DesignOptions]]:
    shapes = _sample_evenly(list(NailShape), len(photos), generator)
    lengths = _sample_evenly(list(NailLength), len(photos), generator)
    styles = _sample_evenly(list(NailStyle), len(photos), generator)
    colors = _sample_evenly(REVIEW_COLORS, len(photos), generator)
    for photo, shape, length, style, color_hex in zip(
        photos, shapes, lengths, styles, colors, strict=True
    ):
        yield photo, DesignOptions(photo.kind, shape, length, style, color_hex)


def _sample_evenly(values: Sequence[Item], count: int, generator: random.Random) -> list[Item]:
    """Return `count` items in random order, with each of `values` about equally often."""
    items = list(islice(cycle(generator.sample(values, len(values))), count))
    generator.shuffle(items)
    return items


def _crop_nails(photo: Photo, image: RgbImage) -> Image.Image:
    is_hand = photo.kind is PhotoKind.HAND
    nails = select_neighbors(photo.nails, 2) if is_hand else photo.nails
    return crop_image(image, compute_crop_box(image, nails, 1, 1.2 if is_hand else 0.6), TILE_SIZE)


def _save_sheets(
    tiles: Sequence[Image.Image], tiles_per_sheet: int, column_count: int, path_prefix: Path
) -> None:
    for number, start in enumerate(range(0, len(tiles), tiles_per_sheet), start=1):
        sheet = arrange_tiles(tiles[start : start + tiles_per_sheet], column_count)
        save_jpeg(sheet, Path(f"{path_prefix}-{number:02}.jpg"))


if __name__ == "__main__":
    cli()
