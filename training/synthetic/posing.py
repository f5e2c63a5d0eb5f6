"""Shapes and poses a limb by linear blend skinning.

Limb space has its origin at the wrist or ankle, +X towards the thumb or big toe, +Y towards the
tips and +Z dorsal.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np
from scipy.spatial.transform import Rotation

from synthetic.makehuman import LimbKind, LimbTemplate
from synthetic.mesh import compute_normals
from synthetic.numerics import FloatArray, build_basis, build_rotation, normalize, smoothstep

UP = np.array([0.0, 0.0, 1.0])
STOCK_NAIL_SMOOTHING_STEPS = 5
STEM_EXTENSION = 350


@dataclass(frozen=True)
class SegmentPose:
    """A phalanx's scale, and its angles relative to its parent."""

    yaw: float = 0
    pitch: float = 0
    roll: float = 0
    length_scale: float = 1
    girth_scale: float = 1


@dataclass(frozen=True)
class LimbPose:
    target_weights: Mapping[str, float]
    digits: Sequence[Sequence[SegmentPose]]
    stem_yaw: float
    stem_elevation: float
    tip_inflation: float = 0


@dataclass(frozen=True)
class Segment:
    origin: FloatArray
    basis: FloatArray
    length: float

    def localize_points(self, points: FloatArray) -> FloatArray:
        return (points - self.origin) @ self.basis

    def globalize_points(self, points: FloatArray) -> FloatArray:
        return points @ self.basis.T + self.origin


@dataclass(frozen=True)
class PosedLimb:
    """The subdivided skin. `dorsality` runs from -1 on the palm or sole to 1 on the back."""

    vertices: FloatArray
    normals: FloatArray
    dorsality: FloatArray
    stem_weights: FloatArray
    digit_weights: FloatArray
    digits: list[list[Segment]]
    stem_direction: FloatArray


def pose_limb(template: LimbTemplate, pose: LimbPose) -> PosedLimb:
    vertices, digit_joints, rest_stem_direction = _morph_in_limb_space(template, pose)
    normals = compute_normals(vertices, template.quads)
    digit_ups = np.tile(UP, (5, 1))
    if template.kind is LimbKind.HAND:
        digit_ups = _measure_nail_normals(template, vertices, normals)
    vertex_ups = normalize(UP + template.digit_weights @ (digit_ups - UP))
    dorsality = (normals * vertex_ups).sum(axis=1)
    vertices = _round_tips(template, vertices, pose.tip_inflation)

    stem_direction = build_rotation(pose.stem_yaw, -pose.stem_elevation) @ np.array([0, -1.0, 0])
    stem_rotation = Rotation.align_vectors([stem_direction], [rest_stem_direction])[0]
    # Stretching the cut end keeps it outside the frame.
    stem_distances = vertices @ rest_stem_direction
    stretch = smoothstep(0.7, 1.2, stem_distances / stem_distances.max()) * STEM_EXTENSION
    candidates = [vertices, stem_rotation.apply(vertices) + np.outer(stretch, stem_direction)]

    digits = []
    for joints, up, segment_poses in zip(digit_joints, digit_ups, pose.digits, strict=True):
        segments = []
        origin, basis = joints[0], np.eye(3)
        for head, tail, segment_pose in zip(joints[:-1], joints[1:], segment_poses, strict=True):
            rest = Segment(head, build_basis(tail - head, up), float(np.linalg.norm(tail - head)))
            basis = basis @ build_rotation(segment_pose.yaw, segment_pose.pitch, segment_pose.roll)
            segment = Segment(origin, basis, rest.length * segment_pose.length_scale)
            girth = segment_pose.girth_scale
            scale = np.array([girth, segment_pose.length_scale, girth])
            candidates.append(segment.globalize_points(rest.localize_points(vertices) * scale))
            origin = origin + basis[:, 1] * segment.length
            segments.append(segment)
        digits.append(segments)

    interpolate_values = template.subdivision.interpolate_values
    skin = interpolate_values(np.einsum("vb,bvc->vc", template.weights, np.array(candidates)))
    return PosedLimb(
        vertices=skin,
        normals=compute_normals(skin, template.subdivision.quads),
        dorsality=interpolate_values(template.smoothing_matrix @ dorsality),
        stem_weights=interpolate_values(template.weights[:, 1]),
        digit_weights=interpolate_values(template.digit_weights),
        digits=digits,
        stem_direction=stem_direction,
    )


def _morph_in_limb_space(
    template: LimbTemplate, pose: LimbPose
) -> tuple[FloatArray, list[FloatArray], FloatArray]:
    vertices, digit_joints, (origin, stem_end) = template.morph_body(pose.target_weights)
    if template.kind is LimbKind.HAND:
        forward = digit_joints[2][0] - origin
        basis = build_basis(forward, np.cross(digit_joints[1][0] - digit_joints[4][0], forward))
    else:
        basis = build_basis([0, 0, 1], [0, 1, 0])
    return (
        (vertices - origin) @ basis,
        [(joints - origin) @ basis for joints in digit_joints],
        normalize((stem_end - origin) @ basis),
    )


def _measure_nail_normals(
    template: LimbTemplate, vertices: FloatArray, normals: FloatArray
) -> FloatArray:
    """Return the normal of each stock nail's best-fit plane."""
    nail_normals = []
    for weights in template.digit_weights.T:
        is_nail = template.is_stock_nail & (weights > 0.5)
        normal = np.linalg.svd(vertices[is_nail] - vertices[is_nail].mean(axis=0))[2][-1]
        nail_normals.append(normal * np.sign(normal @ normals[is_nail].mean(axis=0)))
    return np.array(nail_normals)


def _round_tips(template: LimbTemplate, vertices: FloatArray, inflation: float) -> FloatArray:
    """Smooth the stock nails away, then inflate the tips by `inflation` millimetres."""
    smoothing = template.smoothing_matrix
    weights = smoothing @ template.is_stock_nail.astype(float)
    weights = np.clip(4 * (smoothing @ weights), 0, 1)
    for _ in range(STOCK_NAIL_SMOOTHING_STEPS):
        vertices = vertices + weights[:, None] * (smoothing @ vertices - vertices)
    weights = smoothing @ (smoothing @ weights)
    normals = compute_normals(vertices, template.quads)
    return np.asarray(vertices + normals * weights[:, None] * inflation)
