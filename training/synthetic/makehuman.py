"""Loads the left hand or foot from MakeHuman's CC0 mesh, rig, targets and skins."""

import json
from collections.abc import Mapping
from enum import StrEnum
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import ArrayLike
from scipy.ndimage import map_coordinates

from synthetic.images import read_linear_image
from synthetic.mesh import build_smoothing_matrix, build_subdivision
from synthetic.numerics import FloatArray, IntArray, decode_srgb

MILLIMETRES_PER_UNIT = 100


class LimbKind(StrEnum):
    HAND = "hand"
    FOOT = "foot"


DIGIT_NAMES = {LimbKind.HAND: "finger", LimbKind.FOOT: "toe"}
# The wrist or ankle, then the elbow or knee.
STEM_JOINTS = {LimbKind.HAND: ("hand", "elbow"), LimbKind.FOOT: ("ankle", "knee")}
STEM_BONES = {LimbKind.HAND: "lowerarm", LimbKind.FOOT: "lowerleg"}
ROOT_BONES = {LimbKind.HAND: ("wrist", "metacarpal"), LimbKind.FOOT: ("foot",)}


class LimbTemplate:
    """The parts of a limb that no seed changes. The stem is the forearm or the shin."""

    def __init__(self, assets_directory: Path, kind: LimbKind, subdivision_levels: int) -> None:
        self.kind = kind
        self._body_vertices, uvs, faces = _read_body(assets_directory / "3dobjs/base.obj")
        self._vertex_groups = json.loads(
            (assets_directory / "mesh_metadata/basemesh_vertex_groups.json").read_text()
        )
        self._targets = {
            path.name.removesuffix(".target.gz"): np.loadtxt(path, ndmin=2)
            for path in assets_directory.glob("targets/*/*.target.gz")
        }
        self._bone_weights = json.loads(
            (assets_directory / "rigs/standard/weights.default.json").read_text()
        )["weights"]

        self.segment_counts = [2 if kind is LimbKind.FOOT else 3, 3, 3, 3, 3]
        segment_weights = [
            self._sum_weights(f"{DIGIT_NAMES[kind]}{digit + 1}-{segment + 1}")
            for digit, segment_count in enumerate(self.segment_counts)
            for segment in range(segment_count)
        ]
        weights = np.column_stack(
            [
                self._sum_weights(*ROOT_BONES[kind]),
                self._sum_weights(STEM_BONES[kind]),
                *segment_weights,
            ]
        )
        faces = faces[(weights.sum(axis=1)[faces[..., 0]] > 0.6).all(axis=1)]
        self._vertex_indices, quads = np.unique(faces[..., 0], return_inverse=True)
        self.quads: IntArray = quads.reshape(-1, 4)
        weights = weights[self._vertex_indices]
        # Columns: root, stem, then each digit's segments from proximal to distal.
        self.weights: FloatArray = weights / weights.sum(axis=1, keepdims=True)
        first_columns = np.cumsum([2, *self.segment_counts[:-1]])
        self.digit_weights: FloatArray = np.add.reduceat(self.weights, first_columns, axis=1)

        corner_uvs = uvs[faces[..., 1]]
        nail_mask = read_linear_image(
            assets_directory / f"textures/mpfb_{DIGIT_NAMES[kind]}nails.jpg"
        )
        is_nail_face = _sample_image(nail_mask, corner_uvs.mean(axis=1))[:, 0] > decode_srgb(128)
        self.is_stock_nail = np.isin(np.arange(len(weights)), self.quads[is_nail_face])
        self.smoothing_matrix = build_smoothing_matrix(self.quads)
        self.subdivision = build_subdivision(self.quads, corner_uvs, subdivision_levels)
        self.skin_paths = sorted(assets_directory.glob("skins/*.png"))
        self._skin_variations: dict[int, FloatArray] = {}

    def morph_body(
        self, target_weights: Mapping[str, float]
    ) -> tuple[FloatArray, list[FloatArray], FloatArray]:
        """Return the limb's vertices, each digit's joints and the two stem joints."""
        body = self._body_vertices.copy()
        for name, weight in target_weights.items():
            target = self._targets[name]
            body[target[:, 0].astype(int)] += weight * target[:, 1:]
        body *= MILLIMETRES_PER_UNIT

        def locate_joints(*names: str) -> FloatArray:
            ranges = [self._vertex_groups[f"joint-l-{name}"][0] for name in names]
            return np.array([body[first : last + 1].mean(axis=0) for first, last in ranges])

        prefix = DIGIT_NAMES[self.kind]
        digit_joints = [
            locate_joints(*(f"{prefix}-{digit + 1}-{joint + 1}" for joint in range(count + 1)))
            for digit, count in enumerate(self.segment_counts)
        ]
        return body[self._vertex_indices], digit_joints, locate_joints(*STEM_JOINTS[self.kind])

    def get_skin_variation(self, skin_index: int) -> FloatArray:
        """Return a skin texture's per-vertex ratio to its own local mean colour."""
        if skin_index not in self._skin_variations:
            texture = read_linear_image(self.skin_paths[skin_index])
            ratio = (texture + 0.01) / (cv2.blur(texture, (41, 41)) + 0.01)
            variation = _sample_image(ratio, self.subdivision.vertex_uvs)
            self._skin_variations[skin_index] = np.clip(variation, 0.6, 1.3)
        return self._skin_variations[skin_index]

    def _sum_weights(self, *prefixes: str) -> FloatArray:
        total = np.zeros(len(self._body_vertices))
        for name, pairs in self._bone_weights.items():
            if name.startswith(prefixes) and name.endswith(".L"):
                for index, weight in pairs:
                    total[index] += weight
        return total


def _read_body(path: Path) -> tuple[FloatArray, FloatArray, IntArray]:
    """Return vertices, UVs and the `body` group's faces as (vertex, UV) index pairs."""
    vertices, uvs, faces = [], [], []
    group = ""
    for line in path.read_text().splitlines():
        match line.split():
            case ["v", *values]:
                vertices.append(values)
            case ["vt", *values]:
                uvs.append(values)
            case ["g", name]:
                group = name
            case ["f", *corners] if group == "body":
                faces.append([corner.split("/") for corner in corners])
    return np.array(vertices, float), np.array(uvs, float), np.array(faces, int) - 1


def _sample_image(image: ArrayLike, uvs: FloatArray) -> FloatArray:
    pixels = np.asarray(image, dtype=np.float32)
    coordinates = [(1 - uvs[:, 1]) * pixels.shape[0] - 0.5, uvs[:, 0] * pixels.shape[1] - 0.5]
    channels = np.moveaxis(pixels, -1, 0)
    return np.column_stack([map_coordinates(channel, coordinates, order=1) for channel in channels])
