"""The choices that define a design."""

from dataclasses import dataclass
from enum import StrEnum


class PhotoKind(StrEnum):
    HAND = "hand"
    FOOT = "foot"


class NailShape(StrEnum):
    ALMOND = "almond"
    OVAL = "oval"
    SQUOVAL = "squoval"
    COFFIN = "coffin"
    STILETTO = "stiletto"


class NailLength(StrEnum):
    SHORT = "short"
    MEDIUM = "medium"
    LONG = "long"
    XLONG = "xlong"


class NailStyle(StrEnum):
    PLAIN = "plain"
    FRENCH = "french"
    MICRO_FRENCH = "micro_french"
    CHROME_GLAZED = "chrome_glazed"
    JELLY = "jelly"
    MILKY = "milky"
    AURA = "aura"
    CAT_EYE = "cat_eye"
    OMBRE = "ombre"


@dataclass(frozen=True)
class DesignOptions:
    kind: PhotoKind
    shape: NailShape
    length: NailLength
    style: NailStyle
    color_hex: str
    """An sRGB colour in the form `#RRGGBB`."""
