"""Per-vertex anatomy that the MakeHuman mesh lacks: creases, knuckles, tendons and veins."""

from dataclasses import dataclass

import numpy as np

from synthetic.makehuman import LimbKind
from synthetic.numerics import FloatArray, Random, gaussian, sample_noise, smoothstep
from synthetic.posing import PosedLimb, Segment

CREASE_SPACING = 1.1


@dataclass(frozen=True)
class SkinFeatures:
    """Masks in 0..1, `relief` in millimetres, and zero-mean noise at three scales."""

    creases: FloatArray
    joints: FloatArray
    tips: FloatArray
    tendons: FloatArray
    veins: FloatArray
    relief: FloatArray
    coarse_noise: FloatArray
    medium_noise: FloatArray
    fine_noise: FloatArray


def compute_skin_features(rng: Random, limb: PosedLimb, kind: LimbKind) -> SkinFeatures:
    vertices = limb.vertices
    creases, joints, tips, tendons, knuckles = np.zeros((5, len(vertices)), dtype=np.float32)
    dorsal = smoothstep(-0.1, 0.6, limb.dorsality)
    back = dorsal * smoothstep(0.95, 0.3, limb.digit_weights.sum(axis=1))
    back_indices = np.flatnonzero(back > 0)
    back_points = vertices[back_indices]

    for digit_index, segments in enumerate(limb.digits):
        indices = np.flatnonzero(limb.digit_weights[:, digit_index] > 0.3)
        points = vertices[indices]
        membership = smoothstep(0.3, 0.7, limb.digit_weights[indices, digit_index])
        for segment in segments[1:]:
            is_wide = segment is not segments[-1] or digit_index == 0
            extent = (6.5 if is_wide else 3.4) * (1 if kind is LimbKind.HAND else 0.7)
            lines, patch = _draw_joint(rng, segment, points, extent)
            palmar = smoothstep(0, -0.4, limb.dorsality[indices])
            palmar_line = gaussian(segment.localize_points(points)[:, 1], 0.6) * palmar
            creases[indices] += (lines * dorsal[indices] + palmar_line) * membership
            joints[indices] += patch * dorsal[indices] * membership
        distal = segments[-1].localize_points(points)[:, 1] / segments[-1].length
        tips[indices] += smoothstep(-0.1, 0.9, distal) * membership

        if digit_index > 0 or kind is LimbKind.FOOT:
            knuckle = segments[0].origin[:2] - np.array([0, 9])
            knuckles += gaussian(np.linalg.norm(vertices[:, :2] - knuckle, axis=1), 8.5) * dorsal
            progress = back_points[:, 1] / knuckle[1]
            offsets = back_points[:, 0] - knuckle[0] * (0.25 + 0.75 * progress)
            extent_weights = smoothstep(0.25, 0.8, progress) * smoothstep(1.12, 0.95, progress)
            tendons[back_indices] += gaussian(offsets, 3) * extent_weights * rng.uniform(0.6, 1)

    veins = np.zeros_like(creases)
    veins[back_indices] = _draw_veins(rng, back_points, limb.digits[2][0].origin[1])
    veins *= back
    tendons *= back
    medium_noise = sample_noise(rng, vertices, 4.5)
    relief = (
        -0.15 * creases
        + 0.35 * joints
        + 0.9 * knuckles
        + 0.55 * tendons
        + 0.36 * veins
        + 0.025 * medium_noise
    )
    return SkinFeatures(
        creases=np.clip(creases, 0, 1),
        joints=np.clip(joints + 0.7 * knuckles, 0, 1),
        tips=tips,
        tendons=tendons,
        veins=veins,
        relief=relief,
        coarse_noise=sample_noise(rng, vertices, 19),
        medium_noise=medium_noise,
        fine_noise=sample_noise(rng, vertices, 1.3),
    )


def _draw_joint(
    rng: Random, segment: Segment, points: FloatArray, extent: float
) -> tuple[FloatArray, FloatArray]:
    """Return a lens of broken transverse creases around the joint, and the patch it covers."""
    across, along, height = segment.localize_points(points).T
    patch = gaussian(along, 1.25 * extent) * gaussian(across, 10) * gaussian(height / 22, 1) ** 2
    is_near = patch > 0.02
    plane = np.column_stack([across, along])[is_near]
    phase = plane[:, 1] * (1 + np.square(plane[:, 0] / 9)) / CREASE_SPACING
    phase += 0.22 * sample_noise(rng, plane, (5.5, 1.9)) + rng.random()
    continuity = smoothstep(-1.6, 1.6, sample_noise(rng, plane, (6, 0.9)))
    lines = np.zeros_like(patch)
    lines[is_near] = gaussian(phase % 1 - 0.5, 0.22) * continuity
    return lines * smoothstep(0.2, 0.85, patch), patch


def _draw_veins(rng: Random, points: FloatArray, knuckle_distance: float) -> FloatArray:
    """Draw meandering paths that converge on the wrist or ankle."""
    across, along = points[:, 0], points[:, 1]
    progress = along / knuckle_distance
    veins = np.zeros_like(along)
    for start in np.linspace(-26, 26, 4) + rng.normal(0, 4, 4):
        path = start * (0.35 + 0.65 * progress) + rng.normal(0, 9) * (1 - progress)
        for wavelength in (95, 41):
            path += 0.035 * wavelength * np.sin(2 * np.pi * (along / wavelength + rng.random()))
        veins = np.maximum(veins, gaussian(across - path, rng.uniform(1.6, 2.6)))
    visibility = smoothstep(-1.2, 1, sample_noise(rng, points, 26))
    return veins * visibility * smoothstep(0.9, 0.6, progress) * smoothstep(-0.4, 0.1, progress)
