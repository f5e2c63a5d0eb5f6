"""The mixture of real photos, renders and mined hard examples that both networks sample."""

import json
from pathlib import Path

import numpy as np
from numpy.random import Generator

from detection.photos import LabelledNail, LabelledPhoto, load_real_photos, load_render
from lunula.tryon.detection.geometry import NailPose

NO_NAILS_SHARE = 0.07
MAX_RENDER_SHARE = 0.3
RENDER_COUNT_AT_MAX_SHARE = 500
MIN_LONG_NAIL_ELONGATION = 2.8


class TrainingSet:
    def __init__(self, photos_directory: Path, renders_directory: Path, run_directory: Path):
        real_photos = load_real_photos(photos_directory, "train", run_directory / "directions.json")
        self.photos_by_id = {photo.photo_id: photo for photo in real_photos}
        self._hands = [photo for photo in real_photos if photo.nails]
        self._photos_without_nails = [photo for photo in real_photos if not photo.nails]
        self._renders: list[LabelledPhoto] = []
        self._renders_directory = renders_directory
        self._hard_examples_path = run_directory / "hard_examples.json"
        self.hard_positives: list[tuple[LabelledPhoto, LabelledNail]] = []
        self.hard_negatives: list[tuple[LabelledPhoto, NailPose]] = []
        self.load_new_files()

    def load_new_files(self) -> None:
        """Load renders and hard examples that other processes have written since the last call."""
        for label_path in sorted(self._renders_directory.glob("*.json")):
            if label_path.stem not in self.photos_by_id:
                render = load_render(label_path)
                self.photos_by_id[render.photo_id] = render
                self._renders.append(render)
        if not self._hard_examples_path.exists():
            return
        examples = json.loads(self._hard_examples_path.read_text())
        photos = self.photos_by_id
        self.hard_positives = [
            (photos[photo_id], photos[photo_id].nails[nail_index])
            for photo_id, nail_index in examples["positives"]
        ]
        # Long nails and side-on slivers are rare, and their tips are the part most often missed.
        self.hard_positives += [
            (photo, nail)
            for photo in self._hands
            for nail in photo.nails
            if nail.elongation >= MIN_LONG_NAIL_ELONGATION
        ]
        self.hard_negatives = [
            (photos[photo_id], NailPose(np.array(center), size, np.array(direction)))
            for photo_id, center, size, direction in examples["negatives"]
        ]

    def sample_photo(self, random: Generator) -> LabelledPhoto:
        render_share = MAX_RENDER_SHARE * min(1, len(self._renders) / RENDER_COUNT_AT_MAX_SHARE)
        value = random.random()
        if value < render_share:
            photos = self._renders
        elif value < render_share + NO_NAILS_SHARE:
            photos = self._photos_without_nails
        else:
            photos = self._hands
        return photos[random.integers(len(photos))]

    def sample_hard_negative(self, random: Generator) -> tuple[LabelledPhoto, NailPose]:
        return self.hard_negatives[random.integers(len(self.hard_negatives))]

    def sample_hard_positive(self, random: Generator) -> tuple[LabelledPhoto, LabelledNail]:
        return self.hard_positives[random.integers(len(self.hard_positives))]
