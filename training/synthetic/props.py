"""Objects that appear beside nails in real photos: cuffs, rings, hair and paper."""

import numpy as np

from synthetic.limb import Limb
from synthetic.makehuman import LimbKind
from synthetic.mesh import Mesh, build_grid_mesh
from synthetic.numerics import (
    FloatArray,
    Random,
    build_basis,
    build_rotation,
    decode_srgb,
    mix_colors,
    normalize,
    sample_noise,
)
from synthetic.scene import SKIN_LABEL, Material, Surface
from synthetic.textures import sample_color

PAPER_SIZE = (210, 297)
RING_COLORS = [(235, 195, 115), (220, 220, 222), (230, 175, 150)]


def build_cuff(rng: Random, limb: Limb) -> Surface:
    """Build a wrinkled trouser leg or sleeve around the stem."""
    is_foot = limb.kind is LimbKind.FOOT
    basis = build_basis(limb.posed.stem_direction, [1, 0, 0])
    start = rng.uniform(15, 130) if is_foot else rng.uniform(5, 70)
    angles, distances = np.meshgrid(np.linspace(2 * np.pi, 0, 60), np.linspace(0, 1, 70) ** 2 * 700)
    radii = (rng.uniform(56, 72) if is_foot else rng.uniform(36, 46)) + np.minimum(
        distances / 7, 30
    )
    points = np.dstack([radii * np.cos(angles), start + distances, radii * np.sin(angles)])
    points[..., ::2] *= 1 + 0.06 * sample_noise(rng, points, (28, 55, 28))[..., None]
    points[..., 1] += 4 * sample_noise(rng, points, 45)
    stripes = (np.sin(angles * rng.integers(4, 16)) > 0.3) * (rng.random() < 0.25)
    colors = mix_colors(sample_color(rng, value=(0.05, 0.6)), sample_color(rng), stripes)
    colors *= np.exp(rng.normal(0, 0.1, angles.shape))[..., None]
    return Surface(build_grid_mesh(points @ basis.T), colors.reshape(-1, 3), Material(0.9, 0.1))


def build_ring(rng: Random, limb: Limb) -> Surface:
    """Build a metal band, sometimes with a nail-sized boss, on a proximal phalanx."""
    digit_index = int(rng.integers(1, 5))
    segment = limb.posed.digits[digit_index][0]
    points = segment.localize_points(
        limb.skin.vertices[limb.posed.digit_weights[:, digit_index] > 0.7]
    )
    position = 0.68 * segment.length
    section = points[np.argsort(np.abs(points[:, 1] - position))[:200]]
    center, radii = (section.max(axis=0) + section.min(axis=0)) / 2, np.ptp(section, axis=0) / 2
    around, tube = np.meshgrid(np.linspace(2 * np.pi, 0, 49), np.linspace(-np.pi, np.pi, 13))
    boss = 1 + rng.choice([0, 1.6]) * np.maximum(np.sin(around), 0) ** 14
    bulge = 0.3 + np.cos(tube) * boss
    band = np.dstack(
        [
            (radii[0] + bulge) * np.cos(around),
            rng.uniform(1, 2.8) * np.sin(tube) * boss,
            (radii[2] + bulge) * np.sin(around),
        ]
    )
    color = decode_srgb(RING_COLORS[rng.integers(len(RING_COLORS))])
    mesh = build_grid_mesh(segment.globalize_points(band + center))
    return Surface(mesh, color, Material(0.25, metallic=1))


def build_hair(rng: Random, limb: Limb) -> Surface:
    """Build curved ribbons on the stem, the back of the limb and the proximal phalanges."""
    posed = limb.posed
    density = 5 * posed.stem_weights + 0.15 * (posed.dorsality > 0.8) * (limb.features.tips == 0)
    density = np.maximum(density.astype(float), 0)
    roots = rng.choice(len(density), int(rng.integers(300, 2500)), p=density / density.sum())
    normals = posed.normals[roots]
    forward = normalize(np.cross(normals, rng.normal((0, 1, 0.5), 0.6, normals.shape)))
    sideways = np.cross(normals, forward)
    steps = np.linspace(0, 1, 5)[:, None, None]
    curls = rng.normal(0, 0.4, (len(roots), 1))
    offsets = steps * forward + steps**2 * curls * sideways + 0.3 * steps * (1.3 - steps) * normals
    lengths = rng.uniform(3, 7, (len(roots), 1)) * (1 + posed.stem_weights[roots, None])
    spines = limb.skin.vertices[roots] + offsets * lengths
    ribbons = np.stack([spines - 0.04 * sideways, spines + 0.04 * sideways], axis=2).swapaxes(0, 1)
    ribbon_quads = build_grid_mesh(ribbons[0]).quads
    quads = ribbon_quads + 2 * len(steps) * np.arange(len(roots))[:, None, None]
    mesh = Mesh(ribbons.reshape(-1, 3), quads.reshape(-1, 4))
    return Surface(mesh, decode_srgb((48, 34, 26)), Material(0.6, 0.2), SKIN_LABEL)


def build_paper(rng: Random, center: FloatArray) -> Surface:
    axes = [np.linspace(-side / 2, side / 2, 2) for side in PAPER_SIZE]
    points = np.dstack([*np.meshgrid(*axes), np.zeros((2, 2))])
    points = points @ build_rotation(rng.normal(0, 8)).T + center
    color = sample_color(rng, saturation=(0, 0.05), value=(0.82, 0.95))
    return Surface(build_grid_mesh(points), color, Material(0.8, 0.2))
