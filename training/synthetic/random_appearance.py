"""Distributions of skin colour, nail colour and accessories for the training set."""

from dataclasses import replace

from synthetic.limb import Limb
from synthetic.makehuman import LimbKind
from synthetic.nail_color import NailStyle, Polish, PolishPattern
from synthetic.numerics import FloatArray, Random
from synthetic.props import build_cuff, build_hair, build_ring
from synthetic.scene import Material, Surface, paint_limb
from synthetic.skin_color import SkinStyle
from synthetic.textures import sample_color

POLISH_SHARES = {LimbKind.HAND: 0.55, LimbKind.FOOT: 0.25}
RING_SHARES = {LimbKind.HAND: 0.45, LimbKind.FOOT: 0.03}
HAIR_SHARES = {LimbKind.HAND: 0.1, LimbKind.FOOT: 0.35}
# In the order of PolishPattern.
PATTERN_SHARES = {
    LimbKind.HAND: [0.28, 0.04, 0.03, 0.18, 0.22, 0.07, 0.09, 0.09],
    LimbKind.FOOT: [0.62, 0.1, 0.07, 0.07, 0.02, 0.05, 0.03, 0.04],
}
CUFF_SHARE = 0.45


def sample_skin_tone(rng: Random) -> float:
    """Draw from a uniform distribution with extra mass on the deepest third."""
    return rng.uniform(2 / 3, 1) if rng.random() < 0.15 else rng.random()


def sample_limb_surfaces(rng: Random, limb: Limb, skin_tone: float) -> list[Surface]:
    skin_style = SkinStyle(
        tone=skin_tone,
        redness=rng.normal(0.04, 0.11),
        tip_flush=rng.uniform(0, 0.42),
        mottling=rng.uniform(0.8, 2.8),
        joint_darkening=rng.uniform(0.4, 1.8),
        cuticle_paleness=rng.uniform(0, 0.6),
        groove_darkening=rng.uniform(0, 0.9),
        texture_index=int(rng.integers(len(limb.template.skin_paths))),
    )
    skin_material = Material(rng.uniform(0.42, 0.65), rng.uniform(0.2, 0.5) - 0.12 * skin_tone)
    nail_styles = _sample_bare_nails(rng, limb.kind)
    nail_material = Material(rng.uniform(0.2, 0.5), rng.uniform(0.35, 0.7))
    if rng.random() < POLISH_SHARES[limb.kind]:
        nail_styles = _add_polish(rng, limb.kind, nail_styles)
        roughness = rng.uniform(0.06, 0.25) if rng.random() < 0.88 else 0.55
        nail_material = Material(roughness, metallic=0.7 * (rng.random() < 0.08))

    surfaces = paint_limb(rng, limb, skin_style, skin_material, nail_styles, nail_material)
    for build_accessory, share in (
        (build_cuff, CUFF_SHARE),
        (build_ring, RING_SHARES[limb.kind]),
        (build_ring, RING_SHARES[limb.kind] / 2),
        (build_hair, HAIR_SHARES[limb.kind]),
    ):
        if rng.random() < share:
            surfaces.append(build_accessory(rng, limb))
    return surfaces


def _sample_bare_nails(rng: Random, kind: LimbKind) -> list[NailStyle]:
    is_foot = kind is LimbKind.FOOT
    similarity = rng.uniform(0.2, 0.9) if is_foot else rng.uniform(0, 0.75)
    yellowing = rng.uniform(0.15, 0.8) * (rng.random() < (0.35 if is_foot else 0.08))
    wear, coolness = rng.uniform(0.1, 1 if is_foot else 0.5), rng.normal(0.08, 0.1)
    brightness, free_edge_opacity = rng.uniform(0.8, 1.15), rng.uniform(0.05, 0.85)
    return [
        NailStyle(
            skin_similarity=similarity * (0.8 if index == 0 else 1),
            brightness=brightness * rng.uniform(0.94, 1.06),
            lunula_size=rng.uniform(-0.1, 0.32) if index == 0 or not is_foot else 0,
            free_edge_opacity=free_edge_opacity * rng.uniform(0.7, 1.1),
            yellowing=yellowing * rng.uniform(0.4, 1),
            streakiness=rng.uniform(0.005, 0.03) + 0.06 * yellowing,
            mottling=wear * rng.uniform(0.05, 0.16),
            coolness=coolness,
            edge_darkening=wear**2 * rng.uniform(0, 1.2),
        )
        for index in range(5)
    ]


def _add_polish(rng: Random, kind: LimbKind, styles: list[NailStyle]) -> list[NailStyle]:
    pattern = list(PolishPattern)[rng.choice(len(PolishPattern), p=PATTERN_SHARES[kind])]
    polish = Polish(
        _sample_polish_color(rng), _sample_polish_color(rng), rng.choice([0, 0.3, 1]), pattern
    )
    is_multicolored = rng.random() < 0.12
    return [
        replace(
            style,
            polish=replace(polish, color=_sample_polish_color(rng)) if is_multicolored else polish,
        )
        for style in styles
    ]


def _sample_polish_color(rng: Random) -> FloatArray:
    palettes = [
        ((0.9, 1.02), (0.7, 1), (0.35, 0.95)),  # Reds and bright pinks.
        ((0.93, 1.07), (0.12, 0.45), (0.6, 0.95)),  # Nudes.
        ((0, 1), (0.2, 0.95), (0.3, 0.95)),  # Any hue.
        ((0, 1), (0, 0.8), (0.04, 0.25)),  # Near black.
        ((0, 1), (0, 0.1), (0.8, 0.96)),  # Near white.
    ]
    return sample_color(rng, *palettes[rng.choice(len(palettes), p=[0.35, 0.2, 0.25, 0.12, 0.08])])
