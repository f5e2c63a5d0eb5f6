import struct
import zlib
from io import BytesIO

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from lunula.tryon.errors import FailureReason, TryOnError
from lunula.tryon.image_codec import decode_image, encode_image
from tests.helpers.icc_profiles import create_display_p3_profile, create_srgb_profile
from tests.helpers.images import HAND_SAMPLE_PATH, create_flat_image, save_image

SAMPLE = Image.open(HAND_SAMPLE_PATH).convert("RGB").resize((576, 768))
# How a camera stores an upright image under each EXIF orientation.
STORAGE_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def assert_decodes_to(data, expected_image):
    pixels = decode_image(data).pixels
    expected_pixels = np.asarray(expected_image.convert("RGB"))
    assert pixels.shape == expected_pixels.shape
    assert np.abs(pixels.astype(int) - expected_pixels).mean() < 3


def save_with_orientation(image, orientation, image_format="JPEG"):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored_image = image.transpose(STORAGE_TRANSPOSITIONS[orientation])
    return save_image(stored_image, image_format, exif=exif, quality=95)


def get_failure_reason(data):
    with pytest.raises(TryOnError) as error:
        decode_image(data)
    return error.value.reason


@pytest.mark.parametrize("orientation", STORAGE_TRANSPOSITIONS)
def test_exif_orientation_is_applied(orientation):
    assert_decodes_to(save_with_orientation(SAMPLE, orientation), SAMPLE)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_exif_orientation_is_applied_outside_jpeg(image_format):
    assert_decodes_to(save_with_orientation(SAMPLE, 6, image_format), SAMPLE)


@pytest.mark.parametrize(
    ("mode", "image_format", "options"),
    [
        ("RGB", "JPEG", {"progressive": True}),
        ("RGB", "JPEG", {"icc_profile": create_srgb_profile()}),
        ("RGB", "JPEG", {"icc_profile": b"not a profile"}),
        ("RGB", "JPEG", {"exif": b"Exif\0\0not exif"}),
        ("CMYK", "JPEG", {}),
        ("L", "JPEG", {}),
        ("L", "JPEG", {"icc_profile": create_srgb_profile()}),
        ("RGBA", "PNG", {}),
        ("LA", "PNG", {}),
        ("P", "PNG", {}),
        ("RGB", "WEBP", {}),
        ("RGB", "MPO", {"save_all": True, "append_images": [Image.new("RGB", (64, 64))]}),
    ],
)
def test_ordinary_encodings_decode_to_same_image(mode, image_format, options):
    image = SAMPLE.convert(mode)

    assert_decodes_to(save_image(image, image_format, quality=95, **options), image)


def test_16_bit_greyscale_png_is_scaled_to_8_bits():
    grey_image = SAMPLE.convert("L")
    deep_image = Image.fromarray(np.asarray(grey_image).astype(np.uint16) * 257)

    assert_decodes_to(save_image(deep_image, "PNG"), grey_image)


def test_transparency_is_composited_on_white():
    data = save_image(Image.new("RGBA", (512, 512), (0, 0, 0, 0)), "PNG")

    assert (decode_image(data).pixels == 255).all()


def test_display_p3_is_converted_to_srgb():
    srgb_red_in_display_p3 = (234, 51, 35)
    image = Image.new("RGB", (512, 512), srgb_red_in_display_p3)

    pixels = decode_image(save_image(image, "PNG", icc_profile=create_display_p3_profile())).pixels

    assert pixels[0, 0].tolist() == pytest.approx([255, 0, 0], abs=3)


def test_rotated_12_megapixel_photo_is_scaled_to_1536():
    data = save_with_orientation(SAMPLE.resize((3024, 4032)), 6)

    assert_decodes_to(data, SAMPLE.resize((1152, 1536)))
    assert decode_image(data).source_size == (3024, 4032)


def test_encoded_image_has_no_metadata():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    data = save_image(SAMPLE, exif=exif, icc_profile=create_srgb_profile(), comment="private")

    result = Image.open(BytesIO(encode_image(decode_image(data).pixels)))

    assert [marker for marker, _ in result.applist] == ["APP0"]


@pytest.mark.parametrize("side", [5001, 60_000])
def test_pixel_limit_is_checked_from_header_alone(side):
    data = bytearray(create_flat_image(image_format="PNG"))
    struct.pack_into(">II", data, 16, side, side)
    struct.pack_into(">I", data, 29, zlib.crc32(data[12:29]))

    assert get_failure_reason(bytes(data)) is FailureReason.IMAGE_TOO_LARGE


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_file_is_corrupt(image_format):
    data = save_image(SAMPLE, image_format)

    assert get_failure_reason(data[: len(data) // 2]) is FailureReason.CORRUPT_IMAGE


def test_format_outside_supported_list_is_refused():
    assert get_failure_reason(save_image(SAMPLE, "TIFF")) is FailureReason.UNSUPPORTED_IMAGE


SMALL_FILES = [
    save_with_orientation(SAMPLE.resize((48, 64)), 6, image_format)
    for image_format in ("JPEG", "PNG", "WEBP")
]


@pytest.mark.filterwarnings("ignore::UserWarning")
@settings(max_examples=300, derandomize=True, database=None, deadline=None)
@given(
    st.sampled_from(SMALL_FILES),
    st.dictionaries(st.integers(0, 400), st.integers(0, 255), min_size=1, max_size=6),
)
def test_damaged_file_decodes_or_raises_try_on_error(original_data, byte_by_offset):
    data = bytearray(original_data)
    for offset, value in byte_by_offset.items():
        data[offset] = value

    try:
        pixels = decode_image(bytes(data), min_short_side=1).pixels
    except TryOnError:
        return
    assert (pixels.dtype, pixels.shape[2]) == (np.uint8, 3)
