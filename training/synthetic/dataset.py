"""Renders the training set, one image per seed."""

import csv
import logging
import time
from collections.abc import Sequence
from pathlib import Path

import numpy as np

from synthetic.blender_renderer import RenderQuality, render_scene
from synthetic.camera_response import develop_photo, sample_response
from synthetic.makehuman import LimbKind, LimbTemplate
from synthetic.output import write_labels, write_photo
from synthetic.random_limb import sample_gesture, sample_limb
from synthetic.random_scene import sample_scene

FOOT_SHARE = 0.6
SUBDIVISION_LEVELS = 3
QUALITY = RenderQuality(sample_count=2, bounce_count=1, has_accurate_denoising=False)

logger = logging.getLogger(__name__)


def list_background_photos(photos_directory: Path) -> list[Path]:
    """Return the training split's photos without nails, from the `neg_*` sets."""
    with (photos_directory / "manifest.csv").open(newline="") as file:
        return [
            path
            for row in csv.DictReader(file)
            if row["source"].startswith("neg_") and (row["split"], row["kind"]) == ("train", "none")
            for path in (photos_directory / row["source"] / "images").glob(f"{row['id']}.*")
        ]


def render_dataset(
    assets_directory: Path, output_directory: Path, seeds: range, photo_paths: Sequence[Path]
) -> None:
    """Render `seeds`, skipping those that `output_directory` already holds."""
    templates = {
        kind: LimbTemplate(assets_directory, kind, SUBDIVISION_LEVELS) for kind in LimbKind
    }
    for seed in seeds:
        labels_path = output_directory / f"{seed:06d}.json"
        if labels_path.exists():
            continue
        start_time = time.process_time()
        rng = np.random.default_rng(seed)
        kind = LimbKind.FOOT if rng.random() < FOOT_SHARE else LimbKind.HAND
        gesture = sample_gesture(rng, kind)
        scene = sample_scene(rng, sample_limb(rng, templates[kind], gesture), gesture, photo_paths)
        render = render_scene(scene, QUALITY)
        response = sample_response(rng, render.radiance, render.labels, scene.skin_tone)
        photo = develop_photo(rng, render.radiance, response)
        write_photo(labels_path.with_suffix(".jpg"), photo, int(rng.integers(80, 96)))
        write_labels(labels_path, scene, render.labels)
        cpu_seconds = time.process_time() - start_time
        logger.info("seed %d: %s, %s, %.2f CPU s", seed, kind, gesture.name, cpu_seconds)
