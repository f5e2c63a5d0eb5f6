from io import BytesIO
from pathlib import Path

import numpy as np
from PIL import Image

REPOSITORY_ROOT = Path(__file__).parents[3]
HAND_SAMPLE_PATH = REPOSITORY_ROOT / "src/assets/samples/hand_light.jpg"


def save_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_flat_image(width=512, height=640, color="tan", image_format="JPEG"):
    return save_image(Image.new("RGB", (width, height), color), image_format)


def create_noise_png(byte_count):
    """Return a PNG of about `byte_count` bytes."""
    side = round((byte_count / 3) ** 0.5)
    pixels = np.random.default_rng(0).integers(0, 256, (side, side, 3), np.uint8)
    return save_image(Image.fromarray(pixels), "PNG", compress_level=0)


PHOTO = create_flat_image()
OTHER_PHOTO = create_flat_image(color="sienna")
