"""Assembles a limb's geometry: posed skin, nail plates and skin relief."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from synthetic.makehuman import LimbKind, LimbTemplate
from synthetic.mesh import Mesh
from synthetic.nail_geometry import NailFold, NailPlate, NailShape, fit_nail
from synthetic.numerics import Random
from synthetic.posing import LimbPose, PosedLimb, pose_limb
from synthetic.skin_features import SkinFeatures, compute_skin_features


@dataclass(frozen=True)
class Limb:
    template: LimbTemplate
    posed: PosedLimb
    skin: Mesh
    features: SkinFeatures
    plates: list[NailPlate]
    folds: list[NailFold]

    @property
    def kind(self) -> LimbKind:
        return self.template.kind


def build_limb(
    rng: Random,
    template: LimbTemplate,
    pose: LimbPose,
    nail_shapes: Sequence[NailShape],
    relief_strength: float,
) -> Limb:
    """`relief_strength` scales creases, tendons and veins; 1 is typical of a young adult."""
    posed = pose_limb(template, pose)
    features = compute_skin_features(rng, posed, template.kind)
    vertices = posed.vertices + posed.normals * (relief_strength * features.relief)[:, None]
    plate_resolution = 3 * 2 ** len(template.subdivision.matrices) + 1
    plates, folds = [], []
    for digit_index, shape in enumerate(nail_shapes):
        plate, fold = fit_nail(posed, digit_index, shape, plate_resolution)
        near_nail = np.clip(2 - fold.outline_distances / 1.5, 0, 1)[:, None]
        indices = fold.vertex_indices
        vertices[indices] += near_nail * (posed.vertices[indices] - vertices[indices])
        vertices[indices] += fold.displacements
        plates.append(plate)
        folds.append(fold)
    return Limb(
        template, posed, Mesh(vertices, template.subdivision.quads), features, plates, folds
    )
