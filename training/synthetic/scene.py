"""A renderer-independent description of one image. Lengths are in millimetres."""

from collections.abc import Sequence
from dataclasses import dataclass, field

import numpy as np

from synthetic.limb import Limb
from synthetic.mesh import Mesh
from synthetic.nail_color import NailStyle, paint_nail
from synthetic.numerics import FloatArray, Random, build_basis
from synthetic.skin_color import SkinStyle, paint_skin

BACKGROUND_LABEL = 0
SKIN_LABEL = 255
MIRROR = np.diag([-1.0, 1, 1])  # Turns the left limb into a right one.


@dataclass(frozen=True)
class Material:
    roughness: float
    specular: float = 0.5
    metallic: float = 0
    has_skin_detail: bool = False  # Subsurface scattering and pores, which cost several times more.


@dataclass(frozen=True)
class Surface:
    mesh: Mesh
    colors: FloatArray  # Linear RGB: one colour, or one per vertex.
    material: Material
    label: int = BACKGROUND_LABEL


@dataclass(frozen=True)
class Placement:
    """A rigid transform from limb space to the world, which may include a reflection."""

    matrix: FloatArray = field(default_factory=lambda: np.eye(3))
    offset: FloatArray = field(default_factory=lambda: np.zeros(3))

    def transform_points(self, points: FloatArray) -> FloatArray:
        return points @ self.matrix.T + self.offset


@dataclass(frozen=True)
class Camera:
    position: FloatArray
    basis: FloatArray  # Columns: right, up, backward.
    focal_length: float  # In pixels.
    width: int
    height: int

    def measure_facing(self, normal: FloatArray) -> float:
        """Return 1 for a unit `normal` that faces the camera, and -1 for one that faces away."""
        return float(normal @ self.basis[:, 2])

    def project_points(self, points: FloatArray) -> FloatArray:
        """Return pixel coordinates, with y down."""
        local = (points - self.position) @ self.basis
        offsets = self.focal_length * local[..., :2] / -local[..., 2:] * np.array([1, -1])
        return np.asarray(offsets + np.array([self.width, self.height]) / 2)


@dataclass(frozen=True)
class AreaLight:
    position: FloatArray
    target: FloatArray
    size: tuple[float, float]
    intensity: float  # Radiance of a white surface that faces the light at `target`.
    color: tuple[float, float, float] = (1, 1, 1)


@dataclass(frozen=True)
class Environment:
    strength: float
    map_name: str | None = None  # One of Blender's bundled studio lights; None is uniform white.
    rotation: float = 0


@dataclass(frozen=True)
class Floor:
    height: float
    texture: FloatArray
    tile_size: float = 1000
    rotation: float = 0
    roughness: float = 0.8


@dataclass(frozen=True)
class Scene:
    """`limb_surfaces` appear once per placement; copy `n` adds `5 * n` to its nail labels."""

    limb: Limb
    skin_tone: float
    limb_surfaces: Sequence[Surface]
    placements: Sequence[Placement]
    floor: Floor
    camera: Camera
    lights: Sequence[AreaLight]
    environment: Environment
    props: Sequence[Surface] = ()


def build_look_at_basis(position: FloatArray, target: FloatArray, up: FloatArray) -> FloatArray:
    right, forward, upward = build_basis(target - position, up).T
    return np.column_stack([right, upward, -forward])


def paint_limb(
    rng: Random,
    limb: Limb,
    skin_style: SkinStyle,
    skin_material: Material,
    nail_styles: Sequence[NailStyle],
    nail_material: Material,
) -> list[Surface]:
    """Return the skin and the five plates, labelled 1 (thumb or big toe) to 5."""
    surfaces = [Surface(limb.skin, paint_skin(limb, skin_style), skin_material, SKIN_LABEL)]
    for label, (plate, style) in enumerate(zip(limb.plates, nail_styles, strict=True), start=1):
        colors = paint_nail(rng, plate, skin_style, style)
        surfaces.append(Surface(plate.mesh, colors, nail_material, label))
    return surfaces
