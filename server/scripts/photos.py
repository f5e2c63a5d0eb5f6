"""Loads photos with their detected nails."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from lunula.tryon.detection import NailDetector
from lunula.tryon.image_codec import decode_image
from lunula.tryon.nail import DetectedNail, RgbImage
from lunula.tryon.options import DesignOptions, NailLength, NailShape, NailStyle, PhotoKind
from lunula.tryon.rendering import RenderedDesign, render_design

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
SAMPLE_DIRECTORY = REPOSITORY_DIRECTORY / "src/assets/samples"
SAMPLE_KINDS = {
    "hand_light": PhotoKind.HAND,
    "hand_deep": PhotoKind.HAND,
    "foot_light": PhotoKind.FOOT,
    "foot_deep": PhotoKind.FOOT,
}

CHERRY_RED = "#B0122F"
MILKY_PINK = "#F2BFC7"
MILKY_WHITE = "#F4EDE6"
DEEP_PLUM = "#5C1745"
LILAC = "#B79CE0"
REVIEW_COLORS = (
    CHERRY_RED,
    MILKY_PINK,
    MILKY_WHITE,
    DEEP_PLUM,
    LILAC,
    "#1B191E",
    "#C39576",
    "#E8327C",
    "#0E6B4F",
    "#AECDEB",
)


@dataclass(frozen=True)
class Photo:
    name: str
    kind: PhotoKind
    image: RgbImage
    nails: list[DetectedNail]

    def render_design(
        self, shape: NailShape, length: NailLength, style: NailStyle, color_hex: str
    ) -> RenderedDesign:
        options = DesignOptions(self.kind, shape, length, style, color_hex)
        return render_design(self.image, self.nails, options)


@cache
def load_detector() -> NailDetector:
    return NailDetector.load()


def load_photo(path: Path, kind: PhotoKind) -> Photo:
    image = decode_image(path.read_bytes(), min_short_side=1).pixels
    return Photo(path.stem, kind, image, load_detector().detect_nails(image, kind))


@cache
def load_sample(name: str) -> Photo:
    return load_photo(SAMPLE_DIRECTORY / f"{name}.jpg", SAMPLE_KINDS[name])
