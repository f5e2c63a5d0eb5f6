"""Decodes photos to upright sRGB pixels, and encodes results without metadata."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from itertools import product

import cv2
import numpy as np
from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from lunula.tryon.errors import FailureReason, TryOnError
from lunula.tryon.nail import RgbImage

MIN_SHORT_SIDE = 512
MAX_LONG_SIDE = 1536
MAX_PIXEL_COUNT = 25_000_000
JPEG_QUALITY = 92
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
TRANSPOSITION_BY_ORIENTATION: dict[object, Image.Transpose] = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
# Pillow has no exception type of its own for malformed data.
PARSING_ERRORS = (OSError, SyntaxError, ValueError, TypeError, LookupError, struct.error)

SRGB_PROFILE = ImageCms.createProfile("sRGB")
PROBE_COLORS = np.array([list(product(range(0, 256, 51), repeat=3))], np.uint8)


@dataclass(frozen=True)
class DecodedImage:
    pixels: RgbImage
    """The upright image, scaled down to at most `MAX_LONG_SIDE`."""
    source_size: tuple[int, int]
    """The upright image's width and height before scaling."""


def decode_image(data: bytes, min_short_side: int = MIN_SHORT_SIDE) -> DecodedImage:
    if not data:
        raise TryOnError(FailureReason.EMPTY_IMAGE, "image file is empty")
    try:
        with Image.open(BytesIO(data), formats=SUPPORTED_FORMATS) as image:
            _validate_size(image.size, min_short_side)
            return _read_pixels(image)
    except UnidentifiedImageError:
        message = f"image format is none of {', '.join(SUPPORTED_FORMATS)}"
        raise TryOnError(FailureReason.UNSUPPORTED_IMAGE, message) from None
    except Image.DecompressionBombError:
        message = f"image exceeds max_pixel_count={MAX_PIXEL_COUNT}"
        raise TryOnError(FailureReason.IMAGE_TOO_LARGE, message) from None
    except PARSING_ERRORS:
        raise TryOnError(FailureReason.CORRUPT_IMAGE, "image is truncated or corrupt") from None


def encode_image(pixels: RgbImage, image_format: str = "JPEG") -> bytes:
    buffer = BytesIO()
    # Chroma subsampling would bleed a saturated polish into the skin around it.
    Image.fromarray(pixels).save(buffer, image_format, quality=JPEG_QUALITY, subsampling="4:4:4")
    return buffer.getvalue()


def _validate_size(size: tuple[int, int], min_short_side: int) -> None:
    width, height = size
    if width * height > MAX_PIXEL_COUNT:
        message = f"image of {width}x{height} px exceeds max_pixel_count={MAX_PIXEL_COUNT}"
        raise TryOnError(FailureReason.IMAGE_TOO_LARGE, message)
    if min(size) < min_short_side:
        message = f"image short side {min(size)} px is below min_short_side={min_short_side}"
        raise TryOnError(FailureReason.IMAGE_TOO_SMALL, message)


def _read_pixels(image: Image.Image) -> DecodedImage:
    width, height = image.size
    scaled_size = _get_scaled_size(width, height)
    # A large JPEG decodes several times faster at 1/2, 1/4 or 1/8 scale.
    image.draft(None, scaled_size)
    image.load()
    transposition = _get_transposition(image)
    icc_profile = image.info.get("icc_profile")

    image = _normalize_mode(image)
    if image.size != scaled_size:
        scaled_pixels = cv2.resize(np.asarray(image), scaled_size, interpolation=cv2.INTER_AREA)
        image = Image.frombytes(image.mode, scaled_size, scaled_pixels.tobytes())
    if transposition is not None:
        image = image.transpose(transposition)
    source_size = (width, height) if image.size == scaled_size else (height, width)
    return DecodedImage(np.array(_convert_to_srgb(image, icc_profile)), source_size)


def _get_transposition(image: Image.Image) -> Image.Transpose | None:
    """Unlike `ImageOps.exif_transpose`, accept a photo whose other EXIF tags are malformed."""
    try:
        return TRANSPOSITION_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation))
    except PARSING_ERRORS:
        return None


def _get_scaled_size(width: int, height: int) -> tuple[int, int]:
    scale = min(1.0, MAX_LONG_SIDE / max(width, height))
    return max(1, round(width * scale)), max(1, round(height * scale))


def _normalize_mode(image: Image.Image) -> Image.Image:
    """Return an 8-bit L, RGB or CMYK image, with any transparency composited on white."""
    if image.mode == "I;16":
        return Image.fromarray((np.asarray(image) >> 8).astype(np.uint8))
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Like image viewers, treat an image with an unusable profile as sRGB."""
    if icc_profile:
        with suppress(ImageCms.PyCMSError):
            profile = ImageCms.getOpenProfile(BytesIO(icc_profile))
            transform = ImageCms.buildTransform(profile, SRGB_PROFILE, image.mode, "RGB")
            if image.mode != "RGB" or _changes_colors(transform):
                return transform.apply(image)
    return image if image.mode == "RGB" else image.convert("RGB")


def _changes_colors(transform: ImageCms.ImageCmsTransform) -> bool:
    """Many photos carry an sRGB profile, whose transform costs more than their decoding."""
    converted_colors = np.asarray(transform.apply(Image.fromarray(PROBE_COLORS)), np.int16)
    return bool(np.abs(converted_colors - PROBE_COLORS).max() > 1)
