"""The interface between a style and the shading."""

from dataclasses import dataclass
from typing import Protocol

from lunula.tryon.rendering.arrays import FloatArray
from lunula.tryon.rendering.surface import NailSurface


@dataclass(frozen=True, eq=False)
class Palette:
    """Linear albedos of shape (3, 1, 1)."""

    polish: FloatArray
    """The chosen colour."""
    nail_bed: FloatArray
    """A bare nail that suits the photo's skin tone."""


@dataclass(frozen=True, eq=False)
class Coat:
    """The layers under the clear top coat. Each field broadcasts to (3, *surface.grid.shape)."""

    albedo: FloatArray
    transmittance: FloatArray | None = None
    """The share of the background that shows through."""
    metallic: FloatArray | None = None
    """The strength and tint of a blurred reflection of the room."""


class Style(Protocol):
    """A module in the `styles` package, named after its `NailStyle` value."""

    def create_coat(self, surface: NailSurface, palette: Palette) -> Coat: ...
