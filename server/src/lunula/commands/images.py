"""Commands that run the model on files. They need no database."""

import re
from collections import Counter
from dataclasses import replace
from pathlib import Path
from typing import Annotated

import numpy as np
import typer
from PIL import Image

from lunula.commands.errors import exit_on_error, print_error
from lunula.tryon.detection import NailDetector
from lunula.tryon.errors import TryOnError
from lunula.tryon.image_codec import SUPPORTED_FORMATS, decode_image
from lunula.tryon.model import NailTryOnModel
from lunula.tryon.nail import draw_instance_mask
from lunula.tryon.options import DesignOptions, NailLength, NailShape, NailStyle, PhotoKind


def detect_nails(
    image_paths: Annotated[list[Path], typer.Argument(metavar="IMAGE...")],
    output_directory: Annotated[Path, typer.Option(file_okay=False)],
    kind: PhotoKind = PhotoKind.HAND,
) -> None:
    """Write OUTPUT_DIRECTORY/<stem>.png for each image: 0 is background, 1..N are nails."""
    mask_paths = [output_directory / f"{image_path.stem}.png" for image_path in image_paths]
    path_counts = Counter(path.resolve() for path in (*set(image_paths), *mask_paths))
    for mask_path in mask_paths:
        if path_counts[mask_path.resolve()] > 1:
            raise typer.BadParameter(f"{mask_path} would overwrite an image or another mask")
    with exit_on_error(OSError):
        output_directory.mkdir(parents=True, exist_ok=True)

    detector = NailDetector.load()
    has_failure = False
    for image_path, mask_path in zip(image_paths, mask_paths, strict=True):
        try:
            nail_count = _write_mask(detector, image_path, mask_path, kind)
        except (TryOnError, OSError) as error:
            print_error(f"{image_path}: {error}")
            has_failure = True
        else:
            typer.echo(f"{mask_path}: {nail_count} nails")
    if has_failure:
        raise typer.Exit(1)


def render_design(
    image_path: Annotated[Path, typer.Argument(metavar="IMAGE")],
    output_path: Annotated[Path, typer.Argument(metavar="OUTPUT")],
    color_hex: Annotated[str, typer.Option(help="An sRGB colour, as #RRGGBB.")],
    shape: Annotated[NailShape, typer.Option()],
    length: Annotated[NailLength, typer.Option()],
    style: NailStyle = NailStyle.PLAIN,
    kind: PhotoKind = PhotoKind.HAND,
) -> None:
    """Render one design, in the format of OUTPUT's extension: .jpg, .png or .webp."""
    if not re.fullmatch(r"#[0-9A-Fa-f]{6}", color_hex):
        raise typer.BadParameter(f"{color_hex!r} is not #RRGGBB", param_hint="--color-hex")
    output_format = Image.registered_extensions().get(output_path.suffix.lower())
    if output_format not in SUPPORTED_FORMATS:
        raise typer.BadParameter("extension is not .jpg, .png or .webp", param_hint="OUTPUT")
    if output_path.resolve() == image_path.resolve():
        raise typer.BadParameter("it would overwrite IMAGE", param_hint="OUTPUT")

    model = NailTryOnModel(NailDetector.load(), output_format)
    options = DesignOptions(kind, shape, length, style, color_hex.upper())
    with exit_on_error(TryOnError, OSError):
        design = model.generate_design(image_path.read_bytes(), options)
        output_path.parent.mkdir(parents=True, exist_ok=True)
        output_path.write_bytes(design.image_bytes)
    typer.echo(f"{output_path}: {design.nail_count} nails")


def _write_mask(detector: NailDetector, image_path: Path, mask_path: Path, kind: PhotoKind) -> int:
    """Detect at the size that the server uses, and draw the mask at the image's own size."""
    image = decode_image(image_path.read_bytes(), min_short_side=1)
    width, height = image.source_size
    scale = np.array(image.source_size, np.float32) / image.pixels.shape[1::-1]
    nails = [
        replace(nail, outline=((nail.outline + 0.5) * scale - 0.5).astype(np.float32))
        for nail in detector.detect_nails(image.pixels, kind)
    ]
    Image.fromarray(draw_instance_mask(nails, height, width)).save(mask_path)
    return len(nails)
