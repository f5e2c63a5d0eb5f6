"""Distributions of placement, camera, light and background for the training set."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np

from synthetic.limb import Limb
from synthetic.makehuman import LimbKind
from synthetic.numerics import FloatArray, Random, build_rotation, normalize
from synthetic.props import build_paper
from synthetic.random_appearance import sample_limb_surfaces, sample_skin_tone
from synthetic.random_limb import Gesture, is_palm_up
from synthetic.scene import (
    MIRROR,
    AreaLight,
    Camera,
    Environment,
    Floor,
    Placement,
    Scene,
    build_look_at_basis,
)
from synthetic.textures import sample_floor_texture

LONG_SIDE, SHORT_SIDE = 448, 336
ENVIRONMENT_MAPS = ["city", "courtyard", "forest", "interior", "studio", "sunset"]
PAIR_SHARE = 0.25
PAPER_SHARE = 0.25
CLOSE_UP_SHARES = {LimbKind.HAND: 0.4, LimbKind.FOOT: 0.1}
FLASH_SHARE = 0.22
CAMERA_ATTEMPT_COUNT = 12
MINIMUM_FACING_COSINE = 0.5


def sample_scene(rng: Random, limb: Limb, gesture: Gesture, photo_paths: Sequence[Path]) -> Scene:
    is_foot = limb.kind is LimbKind.FOOT
    placements = _sample_placements(rng, limb, gesture)
    skin_points = limb.skin.vertices[::40]
    extremity = skin_points[limb.posed.stem_weights[::40] < 0.5]
    support = placements[0].transform_points(skin_points if is_palm_up(gesture) else extremity)
    floor_height = support[:, 2].min() + 1
    if not is_foot and rng.random() < 0.4:
        floor_height -= rng.uniform(20, 300)

    framed = _sample_framed_points(rng, limb, extremity, may_be_close_up=len(placements) == 1)
    framed = np.concatenate([placement.transform_points(framed) for placement in placements])
    for _ in range(CAMERA_ATTEMPT_COUNT):
        camera = _sample_camera(rng, framed, limb, gesture)
        if gesture is Gesture.UNDERSIDE or _shows_nails(camera, limb, placements[0]):
            break
    lights, environment = _sample_lighting(rng, camera, framed.mean(axis=0))

    props = []
    if rng.random() < (PAPER_SHARE if is_foot else PAPER_SHARE / 3):
        center = support.mean(axis=0)[:2] + rng.normal((0, -45), 12)
        props.append(build_paper(rng, np.append(center, floor_height + 0.3)))
    floor = Floor(
        height=floor_height,
        texture=sample_floor_texture(rng, photo_paths),
        tile_size=rng.uniform(250, 650),
        rotation=rng.uniform(0, 360),
        roughness=rng.uniform(0.25, 0.9),
    )
    skin_tone = sample_skin_tone(rng)
    surfaces = sample_limb_surfaces(rng, limb, skin_tone)
    return Scene(limb, skin_tone, surfaces, placements, floor, camera, lights, environment, props)


def _sample_placements(rng: Random, limb: Limb, gesture: Gesture) -> list[Placement]:
    matrix = build_rotation()
    if is_palm_up(gesture):
        matrix = build_rotation(roll=180 + rng.normal(0, 5 if gesture is Gesture.UNDERSIDE else 16))
    elif limb.kind is LimbKind.HAND:
        matrix = build_rotation(pitch=rng.uniform(0, 12), roll=rng.normal(-5, 10))
    if limb.kind is LimbKind.FOOT and gesture is Gesture.UNDERSIDE:
        matrix = build_rotation(pitch=20) @ matrix
    if rng.random() > PAIR_SHARE:
        return [Placement(MIRROR @ matrix if rng.random() < 0.5 else matrix)]

    placements = []
    extremity = limb.skin.vertices[::40][limb.posed.stem_weights[::40] < 0.5]
    for reflection in (np.eye(3), MIRROR):
        turned = build_rotation(rng.normal(-2, 7)) @ matrix
        clearance = (extremity @ turned.T)[:, 0].max() + rng.uniform(0, 18)
        offset = np.array([-clearance, rng.normal(0, 14), 0])
        placements.append(Placement(reflection @ turned, reflection @ offset))
    return placements


def _sample_framed_points(
    rng: Random, limb: Limb, extremity: FloatArray, may_be_close_up: bool
) -> FloatArray:
    """Return a few neighbouring nails, or all five with a random share of `extremity`."""
    is_close_up = may_be_close_up and rng.random() < CLOSE_UP_SHARES[limb.kind]
    first_index = int(rng.integers(3))
    plates = limb.plates[first_index : first_index + 3] if is_close_up else limb.plates
    nail_points = np.concatenate([plate.centerline_ends for plate in plates])
    if is_close_up:
        distances = np.linalg.norm(extremity[:, None] - nail_points, axis=-1).min(axis=1)
        is_framed = distances < rng.uniform(12, 28)
    else:
        depth = rng.uniform(25, 110) if rng.random() < 0.6 else 250
        is_framed = extremity[:, 1] > nail_points[:, 1].min() - depth
    return np.concatenate([extremity[is_framed], nail_points])


def _sample_camera(rng: Random, framed: FloatArray, limb: Limb, gesture: Gesture) -> Camera:
    """Aim at `framed`; a positive tilt moves the camera from overhead to beyond the tips."""
    tilt, side = rng.normal(8, 18), rng.normal(0, 17)
    distance = rng.uniform(250, 550)
    if gesture is Gesture.UNDERSIDE:
        tilt, side = rng.normal(-12, 6), rng.normal(0, 6)
    elif gesture is Gesture.HALF_FIST:
        tilt = rng.uniform(-15, 40)
    elif limb.kind is LimbKind.HAND and gesture is Gesture.CURLED:
        tilt = rng.uniform(10, 60)
    elif limb.kind is LimbKind.FOOT:
        # The shin would hide the toes from a camera that is tilted further back than it.
        shin_tilt = np.degrees(np.arcsin(limb.posed.stem_direction[1]))
        is_frontal = rng.random() < 0.5
        tilt = rng.uniform(12, 55) if is_frontal else rng.uniform(max(shin_tilt, -25), 12)
        distance = rng.uniform(300, 950)
    direction = build_rotation(pitch=-np.clip(tilt, -50, 60), roll=np.clip(side, -45, 45))[:, 2]
    target = (framed.min(axis=0) + framed.max(axis=0)) / 2 + rng.normal(0, 5, 3)
    position = target + direction * distance
    roll = rng.normal(180 if tilt > 15 else 0, 18) if rng.random() < 0.8 else rng.uniform(0, 360)
    basis = build_look_at_basis(position, target, build_rotation(roll)[:, 1])

    extents = np.abs(Camera(position, basis, 1, 0, 0).project_points(framed)).max(axis=0)
    width, height = (LONG_SIDE, SHORT_SIDE) if extents[0] > extents[1] else (SHORT_SIDE, LONG_SIDE)
    focal_length = min(width / extents[0], height / extents[1]) / 2 * rng.uniform(0.72, 1)
    return Camera(position, basis, focal_length, width, height)


def _shows_nails(camera: Camera, limb: Limb, placement: Placement) -> bool:
    """Return whether most plates face `camera` rather than being seen edge-on."""
    cosines = [camera.measure_facing(placement.matrix @ plate.normal) for plate in limb.plates]
    return bool(np.median(cosines) > MINIMUM_FACING_COSINE)


def _sample_lighting(
    rng: Random, camera: Camera, target: FloatArray
) -> tuple[list[AreaLight], Environment]:
    map_name = ENVIRONMENT_MAPS[rng.integers(len(ENVIRONMENT_MAPS))]
    if rng.random() < FLASH_SHARE:
        position = camera.position + camera.basis @ np.append(rng.normal(0, 14, 2), 0)
        flash = AreaLight(position, target, (8, 8), 1)
        return [flash], Environment(rng.uniform(0.05, 0.5), map_name, rng.uniform(0, 360))

    direction = normalize(np.append(rng.normal(0, 0.7, 2), 1))
    width, height = np.exp(rng.uniform(4, 7)) * rng.uniform(0.6, 1.4, 2)
    warmth = rng.normal(0.03, 0.09)
    key = AreaLight(
        position=target + 1200 * direction,
        target=target,
        size=(width, height),
        intensity=rng.uniform(0.15, 1.2),
        color=(1 + warmth, 1, 1 - 1.5 * warmth),
    )
    if rng.random() < 0.3:
        return [key], Environment(rng.uniform(0.2, 0.8))
    return [key], Environment(rng.uniform(0.25, 1), map_name, rng.uniform(0, 360))
