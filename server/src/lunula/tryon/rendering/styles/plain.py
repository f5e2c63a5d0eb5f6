"""Opaque gel."""

from lunula.tryon.rendering.coat import Coat, Palette
from lunula.tryon.rendering.surface import NailSurface


def create_coat(surface: NailSurface, palette: Palette) -> Coat:
    return Coat(albedo=palette.polish)
