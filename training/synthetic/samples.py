"""The app's four bundled sample photos, from fixed parameters that no training seed uses."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from pathlib import Path

import numpy as np

from synthetic.blender_renderer import RenderQuality, render_scene
from synthetic.camera_response import CameraResponse, develop_photo
from synthetic.limb import build_limb
from synthetic.makehuman import LimbKind, LimbTemplate
from synthetic.nail_color import NailStyle
from synthetic.nail_geometry import NailShape
from synthetic.numerics import Random, build_rotation, decode_srgb
from synthetic.output import write_labels, write_photo
from synthetic.posing import LimbPose, SegmentPose
from synthetic.scene import (
    MIRROR,
    AreaLight,
    Camera,
    Environment,
    Floor,
    Material,
    Placement,
    Scene,
    build_look_at_basis,
    paint_limb,
)
from synthetic.skin_color import SkinStyle

WIDTH, HEIGHT = 1152, 1536
CAMERA_DISTANCE = 600
SUBDIVISION_LEVELS = 5
JPEG_QUALITY = 92
QUALITY = RenderQuality(sample_count=20, bounce_count=4, has_accurate_denoising=True)
RESPONSE = CameraResponse(np.ones(3), contrast=0.2, sharpening=0.3, grain=0.004, local_contrast=0.1)
# Frame height, and the space above the longest digit, in millimetres.
FRAME_HEIGHTS = {LimbKind.HAND: 222, LimbKind.FOOT: 190}
HEADROOMS = {LimbKind.HAND: 35, LimbKind.FOOT: 38}

FINGERS = [
    [SegmentPose(37, -14, 46), SegmentPose(-9, -2, -18), SegmentPose(-1, 1, -14, 1.04, 0.96)],
    [SegmentPose(5, -2), SegmentPose(-1.5, -7), SegmentPose(-1.5, -3, 0, 1.04)],
    [SegmentPose(-1, -2), SegmentPose(0, -8), SegmentPose(0, -3, 0, 1.04)],
    [SegmentPose(-7, -2), SegmentPose(1, -8), SegmentPose(1, -3, 0, 1.04)],
    [SegmentPose(-15, -2, 0, 1.08), SegmentPose(2, -6, 0, 1.1), SegmentPose(2, -3, 0, 1.08, 1.04)],
]
TOES = [
    [SegmentPose(1, 1), SegmentPose(-3, 4, 0, 1.04, 0.96)],
    [SegmentPose(0, 5), SegmentPose(0, -6), SegmentPose(0, 0, 0, 0.96, 1.02)],
    [SegmentPose(-2, 5), SegmentPose(1, -6), SegmentPose(1, 0)],
    [SegmentPose(-3, 5, 0, 1.05), SegmentPose(3, -6, 0, 1.05), SegmentPose(2, 2, 0, 1.08, 0.9)],
    [SegmentPose(-4, 5, 0, 1.05), SegmentPose(4, -5, 0, 1.05), SegmentPose(4, 0, 0, 1.05, 1.02)],
]
FINGERNAIL = NailShape(
    0.7, 1.24, 1.1, 1.2, tip_roundness=0.85, cuticle_roundness=0.92, fold_height=0.2
)
TOENAIL = NailShape(0.65, 0.88, 1.2, 0.8, tip_roundness=0.62, tip_exponent=2.4, fold_height=0.2)
NAIL_SHAPES = {
    LimbKind.HAND: [replace(FINGERNAIL, aspect_ratio=1.12), *[FINGERNAIL] * 4],
    LimbKind.FOOT: [
        replace(TOENAIL, aspect_ratio=0.92, tip_inset=1.7, free_edge_length=1.2),
        TOENAIL,
        TOENAIL,
        replace(TOENAIL, width_ratio=0.6, aspect_ratio=0.85),
        replace(TOENAIL, width_ratio=0.56, aspect_ratio=0.82),
    ],
}
LUNULA_SIZES = {LimbKind.HAND: (0.25, 0.19, 0.17, 0.14, 0), LimbKind.FOOT: (0.2, 0, 0, 0, 0)}


@dataclass(frozen=True)
class Sample:
    kind: LimbKind
    target_weights: Mapping[str, float]
    skin_style: SkinStyle
    skin_material: Material
    backdrop_color: tuple[int, int, int]
    is_mirrored: bool = False


LIGHT_SKIN = SkinStyle(
    0.19, redness=0.07, mottling=0.7, tip_flush=0.14, texture_index=7, groove_darkening=0.15
)
DEEP_SKIN = SkinStyle(
    0.79, redness=0.07, mottling=0.6, joint_darkening=0.8, texture_index=7, groove_darkening=0.15
)
LIGHT_MATERIAL = Material(0.46, 0.42, has_skin_detail=True)
DEEP_MATERIAL = Material(0.42, 0.26, has_skin_detail=True)
SAMPLES = {
    "hand_light": Sample(
        LimbKind.HAND,
        {
            "caucasian-female-young": 0.7,
            "asian-female-young": 0.3,
            "l-hand-fingers-length-incr": 0.3,
        },
        LIGHT_SKIN,
        LIGHT_MATERIAL,
        backdrop_color=(222, 220, 230),
    ),
    "hand_deep": Sample(
        LimbKind.HAND,
        {
            "african-female-young": 0.7,
            "caucasian-female-young": 0.3,
            "l-hand-fingers-length-incr": 0.2,
        },
        DEEP_SKIN,
        DEEP_MATERIAL,
        backdrop_color=(232, 224, 218),
        is_mirrored=True,
    ),
    "foot_light": Sample(
        LimbKind.FOOT,
        {"caucasian-female-young": 0.7, "asian-female-young": 0.3},
        replace(LIGHT_SKIN, tone=0.22),
        LIGHT_MATERIAL,
        backdrop_color=(218, 223, 229),
        is_mirrored=True,
    ),
    "foot_deep": Sample(
        LimbKind.FOOT,
        {"african-female-young": 0.8, "asian-female-young": 0.2},
        replace(DEEP_SKIN, tone=0.76),
        DEEP_MATERIAL,
        backdrop_color=(231, 223, 224),
    ),
}


def render_samples(
    assets_directory: Path,
    output_directory: Path,
    names: Sequence[str],
    labels_directory: Path | None,
) -> None:
    for name in names:
        sample = SAMPLES[name]
        rng = np.random.default_rng(list(name.encode()))
        template = LimbTemplate(assets_directory, sample.kind, SUBDIVISION_LEVELS)
        scene = build_sample_scene(rng, template, sample)
        render = render_scene(scene, QUALITY)
        photo = develop_photo(rng, render.radiance, RESPONSE)
        write_photo(output_directory / f"{name}.jpg", photo, JPEG_QUALITY)
        if labels_directory is not None:
            write_labels(labels_directory / f"{name}.json", scene, render.labels)


def build_sample_scene(rng: Random, template: LimbTemplate, sample: Sample) -> Scene:
    if sample.kind is LimbKind.HAND:
        pose = LimbPose(sample.target_weights, FINGERS, -3, 6, tip_inflation=0.68)
    else:
        pose = LimbPose(sample.target_weights, TOES, 0, 42, tip_inflation=0.35)
    limb = build_limb(rng, template, pose, NAIL_SHAPES[sample.kind], relief_strength=0.9)
    nail_styles = [
        NailStyle(0.18, lunula_size=size, free_edge_opacity=0.72)
        for size in LUNULA_SIZES[sample.kind]
    ]
    surfaces = paint_limb(
        rng, limb, sample.skin_style, sample.skin_material, nail_styles, Material(0.24)
    )

    placement = Placement(MIRROR if sample.is_mirrored else np.eye(3))
    points = placement.transform_points(limb.skin.vertices[limb.posed.stem_weights < 0.5])
    lower, upper = points.min(axis=0), points.max(axis=0)
    frame_height = FRAME_HEIGHTS[sample.kind]
    target_y = upper[1] + HEADROOMS[sample.kind] - frame_height / 2
    target = np.array([(lower[0] + upper[0]) / 2, target_y, lower[2] + 15])
    position = target + build_rotation(pitch=-7)[:, 2] * CAMERA_DISTANCE
    basis = build_look_at_basis(position, target, np.array([0, 1.0, 0]))
    return Scene(
        limb=limb,
        skin_tone=sample.skin_style.tone,
        limb_surfaces=surfaces,
        placements=[placement],
        floor=Floor(lower[2] + 1, decode_srgb([[sample.backdrop_color]])),
        camera=Camera(position, basis, HEIGHT * CAMERA_DISTANCE / frame_height, WIDTH, HEIGHT),
        lights=[
            AreaLight(target + np.array([-560, 480, 900]), target, (600, 850), 0.8),
            AreaLight(target + np.array([800, 50, 600]), target, (900, 900), 0.14),
        ],
        environment=Environment(0.3),
    )
