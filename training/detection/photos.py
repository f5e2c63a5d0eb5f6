"""Loading of labelled photos: the real photo sets and the synthetic renders."""

import csv
import json
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import NDArray

from lunula.tryon.detection.geometry import FloatArray, get_center_and_covariance, get_nail_size
from lunula.tryon.nail import RgbImage

SKIN_LABEL = 255
MIN_NAIL_PIXELS = 4

Directions = dict[str, list[float]]
"""Cuticle-to-tip unit vectors, by the nail's value in the instance mask."""


@dataclass(frozen=True, eq=False)
class LabelledNail:
    label: int
    center: FloatArray
    covariance: FloatArray
    direction: FloatArray | None

    @property
    def size(self) -> float:
        return get_nail_size(self.covariance)

    @property
    def elongation(self) -> float:
        """The ratio of the longer principal axis to the shorter."""
        shorter, longer = np.linalg.eigvalsh(self.covariance).clip(min=0.1)
        return float(np.sqrt(longer / shorter))


@dataclass(frozen=True, eq=False)
class LabelledPhoto:
    photo_id: str
    kind: str
    """`hand`, `foot`, or `none` for a real photo without nails."""
    image: RgbImage
    mask: NDArray[np.uint8]
    nails: list[LabelledNail]


def read_image(path: Path, flags: int = cv2.IMREAD_COLOR_RGB) -> NDArray[np.uint8]:
    image = cv2.imread(str(path), flags)
    if image is None:
        raise FileNotFoundError(f"cannot read image path={path}")
    return np.asarray(image, np.uint8)


def create_photo(
    photo_id: str, kind: str, image: RgbImage, mask: NDArray[np.uint8], directions: Directions
) -> LabelledPhoto:
    nails = []
    for label in np.flatnonzero(np.bincount(mask.ravel())[1:] >= MIN_NAIL_PIXELS) + 1:
        moments = cv2.moments((mask == label).astype(np.uint8), binaryImage=True)
        direction = np.array(directions[str(label)]) if str(label) in directions else None
        nails.append(LabelledNail(int(label), *get_center_and_covariance(moments), direction))
    return LabelledPhoto(photo_id, kind, image, mask, nails)


def load_real_photos(
    photos_directory: Path, split: str, directions_path: Path | None = None
) -> list[LabelledPhoto]:
    directions = json.loads(directions_path.read_text()) if directions_path else {}
    with (photos_directory / "manifest.csv").open() as manifest:
        rows = [row for row in csv.DictReader(manifest) if row["split"] == split]
    return [
        create_photo(
            row["id"],
            row["kind"],
            read_image(photos_directory / row["source"] / "images" / f"{row['id']}.jpg"),
            read_image(
                photos_directory / row["source"] / "masks" / f"{row['id']}.png",
                cv2.IMREAD_GRAYSCALE,
            ),
            directions.get(row["id"], {}),
        )
        for row in rows
        if row["has_mask"] == "1"
    ]


def load_render(label_path: Path) -> LabelledPhoto:
    labels = json.loads(label_path.read_text())
    mask = read_image(label_path.with_suffix(".png"), cv2.IMREAD_GRAYSCALE)
    mask[mask == SKIN_LABEL] = 0
    image = read_image(label_path.with_suffix(".jpg"))
    return create_photo(label_path.stem, labels["kind"], image, mask, labels["directions"])


def load_evaluation_feet(labels_path: Path, images_directory: Path) -> list[LabelledPhoto]:
    """Load the labelled rows of a JSON Lines file, whose polygons are in relative coordinates."""
    photos = []
    for row in map(json.loads, labels_path.read_text().splitlines()):
        if "nails" not in row:
            continue
        image = read_image(images_directory / f"{row['id']}.jpg")
        height, width, _ = image.shape
        outlines = [np.array(polygon) * (width, height) - 0.5 for polygon in row["nails"]]
        mask = np.zeros((height, width), np.uint8)
        for index, outline in enumerate(outlines):
            cv2.fillPoly(mask, [outline.round().astype(np.int32)], (index + 1,))
        photos.append(create_photo(row["id"], "foot", image, mask, {}))
    return photos
