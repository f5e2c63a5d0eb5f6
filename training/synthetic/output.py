"""Writes a photo and its labels."""

import json
from itertools import product
from pathlib import Path

import cv2
import numpy as np

from synthetic.numerics import ByteImage, normalize
from synthetic.scene import SKIN_LABEL, Scene

# A plate with fewer visible pixels, or one that is seen from beneath, is labelled as skin.
MINIMUM_NAIL_AREA = 4
MINIMUM_FACING_COSINE = -0.4


def write_photo(path: Path, photo: ByteImage, jpeg_quality: int) -> None:
    parameters = [cv2.IMWRITE_JPEG_QUALITY, jpeg_quality]
    _write_atomically(path, cv2.imencode(".jpg", photo[..., ::-1], parameters)[1].tobytes())


def write_labels(path: Path, scene: Scene, rendered_labels: ByteImage) -> None:
    """Write the mask beside `path`, with visible nails numbered 1..N, then the JSON at `path`."""
    placed_plates = product(scene.placements, scene.limb.plates)
    mask = rendered_labels.copy()
    directions: dict[str, list[float]] = {}
    for label, (placement, plate) in enumerate(placed_plates, start=1):
        is_nail = rendered_labels == label
        facing_cosine = scene.camera.measure_facing(placement.matrix @ plate.normal)
        if np.count_nonzero(is_nail) < MINIMUM_NAIL_AREA or facing_cosine < MINIMUM_FACING_COSINE:
            mask[is_nail] = SKIN_LABEL
            continue
        centerline_ends = placement.transform_points(plate.centerline_ends)
        cuticle, tip = scene.camera.project_points(centerline_ends)
        instance = len(directions) + 1
        mask[is_nail] = instance
        directions[str(instance)] = normalize(tip - cuticle).round(4).tolist()

    metadata = {
        "kind": scene.limb.kind,
        "skin_tone": round(scene.skin_tone, 3),
        "directions": directions,
    }
    _write_atomically(path.with_suffix(".png"), cv2.imencode(".png", mask)[1].tobytes())
    _write_atomically(path, json.dumps(metadata).encode())


def _write_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f".{path.name}.partial")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)
