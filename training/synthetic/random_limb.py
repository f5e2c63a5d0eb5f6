"""Distributions of body shape, pose and nail shape for the training set."""

from enum import Enum, auto

import numpy as np

from synthetic.limb import Limb, build_limb
from synthetic.makehuman import LimbKind, LimbTemplate
from synthetic.nail_geometry import NailShape
from synthetic.numerics import Random
from synthetic.posing import LimbPose, SegmentPose

# Largest weight of each pair of `-incr` and `-decr` targets.
SHAPE_TARGET_LIMITS = {
    LimbKind.HAND: {
        "l-hand-fingers-diameter": 0.7,
        "l-hand-fingers-length": 0.6,
        "l-hand-fingers-distance": 0.3,
        "l-lowerarm-fat": 1,
        "measure-wrist-circ": 0.6,
    },
    LimbKind.FOOT: {
        "l-foot-scale-horiz": 0.5,
        "l-foot-scale-depth": 0.35,
        "l-foot-scale-vert": 0.4,
        "l-lowerleg-fat": 1,
        "measure-ankle-circ": 0.7,
    },
}


class Gesture(Enum):
    SPREAD = auto()
    TOGETHER = auto()
    CURLED = auto()
    FIST = auto()  # Fingertips folded onto the palm, seen from the palm side.
    HALF_FIST = auto()  # As FIST, but looser, and some fingers may be extended.
    UNDERSIDE = auto()  # An open palm or a sole, which shows no nail.


def sample_gesture(rng: Random, kind: LimbKind) -> Gesture:
    is_hand = kind is LimbKind.HAND
    shares = [0.16, 0.14, 0.15, 0.22, 0.25, 0.08] if is_hand else [0.15, 0.4, 0.405, 0, 0, 0.045]
    return list(Gesture)[rng.choice(len(Gesture), p=shares)]


def sample_limb(rng: Random, template: LimbTemplate, gesture: Gesture) -> Limb:
    target_weights = _sample_target_weights(rng, template.kind)
    if template.kind is LimbKind.HAND:
        pose = LimbPose(
            target_weights,
            digits=_sample_fingers(rng, gesture),
            stem_yaw=rng.normal(0, 10),
            stem_elevation=rng.uniform(-20, -5) if is_palm_up(gesture) else rng.uniform(3, 20),
            tip_inflation=rng.uniform(0.3, 1),
        )
        nail_shapes = _sample_fingernails(rng, may_be_long=gesture is not Gesture.UNDERSIDE)
    else:
        pose = LimbPose(
            target_weights,
            digits=_sample_toes(rng, gesture),
            stem_yaw=rng.normal(0, 9),
            stem_elevation=rng.uniform(45, 88),
            tip_inflation=rng.uniform(0.3, 1.5),
        )
        nail_shapes = _sample_toenails(rng)
    return build_limb(rng, template, pose, nail_shapes, relief_strength=rng.uniform(0.6, 2.4))


def is_palm_up(gesture: Gesture) -> bool:
    return gesture in (Gesture.FIST, Gesture.HALF_FIST, Gesture.UNDERSIDE)


def _sample_target_weights(rng: Random, kind: LimbKind) -> dict[str, float]:
    sex = "female" if rng.random() < 0.65 else "male"
    age = "young" if rng.random() < 0.7 else "old"
    ancestries = zip(("african", "asian", "caucasian"), rng.dirichlet([0.7] * 3), strict=True)
    weights = {f"{ancestry}-{sex}-{age}": float(weight) for ancestry, weight in ancestries}
    build = "maxweight" if rng.random() < 0.65 else "minweight"
    weights[f"universal-{sex}-{age}-averagemuscle-{build}"] = rng.random()
    for name, limit in SHAPE_TARGET_LIMITS[kind].items():
        weight = rng.uniform(-0.7 * limit, limit)
        weights[f"{name}-{'incr' if weight > 0 else 'decr'}"] = abs(weight)
    return weights


def _sample_fingers(rng: Random, gesture: Gesture) -> list[list[SegmentPose]]:
    is_spread = gesture in (Gesture.SPREAD, Gesture.UNDERSIDE)
    spread = rng.uniform(0.3, 1.4) if is_spread else rng.uniform(-0.2, 0.15)
    flexion = rng.uniform((-3, 2, 0), (10, 16, 12))
    thumb_yaw, thumb_flexion = 22 + 22 * spread + rng.normal(0, 5), rng.uniform(-12, 25)
    thumb_pitch, thumb_roll = rng.uniform(-25, -5), rng.uniform(30, 85)
    if gesture is Gesture.CURLED:
        spread = rng.uniform(-0.1, 0.8)
        flexion = rng.uniform((0, 20, 10), (25, 50, 30))
    elif gesture in (Gesture.FIST, Gesture.HALF_FIST):
        flexion = rng.uniform((35, 92, 38), (72, 108, 58))
        thumb_yaw, thumb_flexion = rng.uniform(22, 50), rng.uniform(0, 40)
        thumb_pitch, thumb_roll = rng.uniform(-55, -25), rng.uniform(85, 135)
    elif gesture is Gesture.UNDERSIDE:
        thumb_roll = rng.uniform(15, 35)

    is_extended = np.zeros(4, dtype=bool)
    if gesture is Gesture.HALF_FIST:
        spread = rng.uniform(-0.15, 0.5)
        flexion *= rng.uniform(0.78, 0.95)
        is_extended[: rng.choice(4, p=[0.45, 0.25, 0.22, 0.08])] = True
        is_extended = np.roll(is_extended, rng.choice([0, -1], p=[0.7, 0.3]))

    digits = [
        [
            SegmentPose(thumb_yaw + 6, thumb_pitch, thumb_roll + 10),
            SegmentPose(0, -abs(thumb_flexion) / 2, -10),
            SegmentPose(0, -thumb_flexion),
        ]
    ]
    for index, (closed_yaw, spread_yaw) in enumerate(((-1, 11), (0, 0), (1, -10), (2, -23))):
        first, second, third = flexion * (0.1 if is_extended[index] else 1) + rng.normal(0, 3.5, 3)
        yaw = closed_yaw + spread * spread_yaw + rng.normal(0, 1.2)
        digits.append(
            [
                SegmentPose(yaw, -first),
                SegmentPose(rng.normal(0, 1.5), -second),
                SegmentPose(rng.normal(0, 2), -third, rng.normal(0, 4)),
            ]
        )
    return digits


def _sample_toes(rng: Random, gesture: Gesture) -> list[list[SegmentPose]]:
    spread = rng.uniform(0.3, 1.2) if gesture is Gesture.SPREAD else rng.uniform(-0.2, 0.35)
    curl = rng.uniform(15, 42) if gesture is Gesture.CURLED else rng.uniform(0, 18)
    length, girth = rng.uniform(0.78, 1.12), rng.uniform(1.02, 1.2)
    bulb = rng.uniform(1, 1.16)
    valgus = rng.uniform(-2, 9) + rng.exponential(3) * (gesture is not Gesture.SPREAD)
    hallux_length = length * rng.uniform(0.9, 1.12)
    digits = [
        [
            SegmentPose(3 + 7 * spread - valgus, rng.uniform(-3, 3), 0, hallux_length, girth),
            SegmentPose(
                rng.normal(-3, 4), rng.uniform(-6, 9), rng.normal(3, 6), hallux_length, girth * 1.05
            ),
        ]
    ]
    for rank in range(4):
        flexion = curl * rng.uniform(0.6, 1.2) + 3 * rank
        toe_length = length * rng.uniform(0.93, 1.07)
        yaw = -0.6 * valgus / (1 + rank) - 2 - spread * 5 * rank + rng.normal(0, 2)
        inward = rng.uniform(0, 3 + 4 * rank)
        roll = -rng.uniform(0, 4 + 3 * rank**2)
        digits.append(
            [
                SegmentPose(yaw, 0.42 * flexion, roll / 3, toe_length, girth),
                SegmentPose(inward, -0.7 * flexion, roll / 3, toe_length, girth),
                SegmentPose(inward, -0.5 * flexion, roll / 3, toe_length, girth * bulb),
            ]
        )
    return digits


def _sample_fingernails(rng: Random, may_be_long: bool) -> list[NailShape]:
    width_ratio, aspect_ratio = rng.uniform(0.62, 0.8), rng.uniform(0.95, 1.35)
    tip_inset, free_edge, tip_roundness, tip_exponent = 1.2, rng.uniform(0.4, 2.6), 0.65, 2.3
    category = rng.random()
    if category < 0.18 or not may_be_long:  # Bitten or cut to the bed.
        aspect_ratio, tip_inset, free_edge = rng.uniform(0.65, 1.05), rng.uniform(1.8, 3.5), 0.2
    elif category > 0.52:  # Long, from square to stiletto.
        width_ratio, free_edge = rng.uniform(0.72, 0.84), rng.uniform(3, 22)
        pointedness = rng.random()
        tip_roundness = 0.4 + pointedness * (0.6 + free_edge / 6)
        tip_exponent = 3.8 - 2.4 * pointedness
    return [
        NailShape(
            width_ratio=width_ratio * rng.uniform(0.96, 1.04),
            aspect_ratio=aspect_ratio * rng.uniform(0.93, 1.07) * (0.9 if index == 0 else 1),
            tip_inset=tip_inset,
            free_edge_length=free_edge * rng.uniform(0.85, 1.15),
            tip_roundness=tip_roundness,
            tip_exponent=tip_exponent,
            cuticle_roundness=rng.uniform(0.7, 1),
            fold_height=rng.uniform(0.15, 0.45),
            groove_depth=rng.uniform(0.05, 0.3),
        )
        for index in range(5)
    ]


def _sample_toenails(rng: Random) -> list[NailShape]:
    size, elongation = rng.uniform(0.86, 1.1), rng.uniform(0.65, 1.2)
    free_edge, inset = rng.uniform(0.1, 1.5), rng.uniform(1.0, 3.2)
    width_ratios = size * np.array([0.65, 0.63, 0.61, 0.58, 0.5]) * rng.uniform(0.9, 1.08, 5)
    aspect_ratios = (
        elongation * np.array([0.8, 0.72, 0.72, 0.68, 0.62]) * rng.uniform(0.85, 1.15, 5)
    )
    return [
        NailShape(
            width_ratio=width_ratios[index],
            aspect_ratio=aspect_ratios[index],
            tip_inset=inset * rng.uniform(0.8, 1.2) + (index == 0),
            free_edge_length=free_edge * rng.uniform(0.5, 1.2) * (1.5 if index == 0 else 0.8),
            tip_roundness=rng.uniform(0.35, 0.8),
            tip_exponent=rng.uniform(2, 3),
            cuticle_roundness=rng.uniform(0.5, 0.95),
            cuticle_exponent=rng.uniform(2, 3.2),
            taper=rng.uniform(0, 0.2),
            distal_taper=rng.uniform(0, 0.12),
            fold_height=rng.uniform(0.1, 0.8),
            groove_depth=rng.uniform(0.03, 0.3),
        )
        for index in range(5)
    ]
