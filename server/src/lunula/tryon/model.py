"""The try-on model: from an image file's bytes to its nails, or to a finished design."""

from dataclasses import dataclass
from typing import Protocol

import numpy as np

from lunula.tryon.detection import NailDetector
from lunula.tryon.errors import FailureReason, TryOnError
from lunula.tryon.image_codec import decode_image, encode_image
from lunula.tryon.nail import DetectedNail
from lunula.tryon.options import DesignOptions, PhotoKind
from lunula.tryon.rendering import render_design


@dataclass(frozen=True)
class DetectionResult:
    width: int
    height: int
    nails: list[DetectedNail]


@dataclass(frozen=True)
class GeneratedDesign:
    image_bytes: bytes
    nail_count: int
    bounds: tuple[int, int, int, int]
    """Left, top, width and height of the new nails, in pixels."""


class TryOnModel(Protocol):
    """Its methods are thread-safe, and raise `TryOnError` for a photo that they cannot use."""

    def detect_nails(self, image_bytes: bytes, kind: PhotoKind) -> DetectionResult: ...

    def generate_design(self, image_bytes: bytes, options: DesignOptions) -> GeneratedDesign: ...

    def is_ready(self) -> bool:
        return True

    def close(self) -> None:
        return None


class NailTryOnModel(TryOnModel):
    def __init__(self, detector: NailDetector, output_format: str = "JPEG"):
        self._detector = detector
        self._output_format = output_format

    def detect_nails(self, image_bytes: bytes, kind: PhotoKind) -> DetectionResult:
        pixels = decode_image(image_bytes).pixels
        height, width = pixels.shape[:2]
        return DetectionResult(width, height, self._detector.detect_nails(pixels, kind))

    def generate_design(self, image_bytes: bytes, options: DesignOptions) -> GeneratedDesign:
        pixels = decode_image(image_bytes).pixels
        nails = self._detector.detect_nails(pixels, options.kind)
        design = render_design(pixels, nails, options)
        # The renderer skips degenerate outlines, and an unchanged photo must not cost a credit.
        if np.array_equal(design.image, pixels):
            raise TryOnError(FailureReason.NO_NAILS, f"no nails detected for kind={options.kind}")
        bounds = design.bounds
        return GeneratedDesign(
            image_bytes=encode_image(design.image, self._output_format),
            nail_count=len(nails),
            bounds=(bounds.left, bounds.top, bounds.width, bounds.height),
        )
