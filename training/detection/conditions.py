"""Changes of orientation and light under which the evaluation repeats, and skin tone ranking."""

from collections.abc import Callable
from functools import partial

import cv2
import numpy as np

from detection.photos import LabelledPhoto, create_photo

GAMMA = 2.2
SKIN_SAMPLE_NAIL_SIZES = 1.2


def rotate_photo(photo: LabelledPhoto, quarter_turn_count: int) -> LabelledPhoto:
    image, mask = (
        np.rot90(array, quarter_turn_count).copy() for array in (photo.image, photo.mask)
    )
    return create_photo(photo.photo_id, photo.kind, image, mask, {})


def mirror_photo(photo: LabelledPhoto) -> LabelledPhoto:
    image, mask = (np.fliplr(array).copy() for array in (photo.image, photo.mask))
    return create_photo(photo.photo_id, photo.kind, image, mask, {})


def relight_photo(photo: LabelledPhoto, linear_gains: tuple[float, float, float]) -> LabelledPhoto:
    image = (photo.image * np.array(linear_gains) ** (1 / GAMMA)).clip(0, 255).astype(np.uint8)
    return create_photo(photo.photo_id, photo.kind, image, photo.mask, {})


CONDITIONS: dict[str, Callable[[LabelledPhoto], LabelledPhoto]] = {
    "Turned 90°": partial(rotate_photo, quarter_turn_count=1),
    "Turned 180°": partial(rotate_photo, quarter_turn_count=2),
    "Turned 270°": partial(rotate_photo, quarter_turn_count=3),
    "Mirrored": mirror_photo,
    "Dim (two stops)": partial(relight_photo, linear_gains=(0.25, 0.25, 0.25)),
    "Warm light": partial(relight_photo, linear_gains=(1.1, 0.8, 0.45)),
}


def measure_skin_lightness(photo: LabelledPhoto) -> float | None:
    """Return the median CIE L* behind the cuticles, or None when no nail has a direction."""
    points = [
        nail.center - SKIN_SAMPLE_NAIL_SIZES * nail.size * nail.direction
        for nail in photo.nails
        if nail.direction is not None
    ]
    if not points:
        return None
    patches = np.vstack([cv2.getRectSubPix(photo.image, (5, 5), xy.tolist()) for xy in points])
    lab = cv2.cvtColor(patches.astype(np.float32) / 255, cv2.COLOR_RGB2Lab)
    return float(np.median(np.asarray(lab)[..., 0]))
