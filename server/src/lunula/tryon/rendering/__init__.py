"""Draws a design on the detected nails of a photo."""

from lunula.tryon.rendering.pipeline import RenderedDesign, render_design
from lunula.tryon.rendering.region import Region

__all__ = ["Region", "RenderedDesign", "render_design"]
