"""The chosen colour with a white line of about 1 mm along the free edge."""

from lunula.tryon.rendering.arrays import smoothstep
from lunula.tryon.rendering.coat import Coat, Palette
from lunula.tryon.rendering.styles.french import create_tip_coat
from lunula.tryon.rendering.surface import NailSurface

LINE_WIDTH = 0.088
"""In nail widths; a fingernail is about 11 mm wide."""
MIN_LINE_PIXELS = 1.4


def create_coat(surface: NailSurface, palette: Palette) -> Coat:
    line_length = min(0.36 + 0.9 * surface.pointedness, 0.55 * surface.length)
    taper = smoothstep(surface.length - line_length, surface.length - 0.1 * line_length, surface.y)
    line_width = max(LINE_WIDTH, MIN_LINE_PIXELS * surface.pixel_size) * taper
    line = surface.threshold_field(line_width - surface.edge_distance) * smoothstep(0, 0.1, taper)
    return create_tip_coat(palette, line)
