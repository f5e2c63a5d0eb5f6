"""Reads image files."""

from pathlib import Path

import cv2
import numpy as np

from synthetic.numerics import FloatArray, decode_srgb


def read_linear_image(path: Path) -> FloatArray:
    """Return the sRGB image at `path` as linear RGB."""
    pixels = cv2.imdecode(np.fromfile(path, dtype=np.uint8), cv2.IMREAD_COLOR_RGB)
    if pixels is None:
        raise ValueError(f"{path} is not a decodable image")
    return decode_srgb(pixels)
