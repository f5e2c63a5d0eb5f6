"""One module for each `NailStyle`, named after its value and implementing `Style`."""

from importlib import import_module
from typing import cast

from lunula.tryon.options import NailStyle
from lunula.tryon.rendering.coat import Style

STYLES = {style: cast(Style, import_module(f"{__name__}.{style.value}")) for style in NailStyle}
