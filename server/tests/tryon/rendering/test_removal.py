from dataclasses import replace

import numpy as np
import pytest

from lunula.tryon.options import NailLength, NailShape
from lunula.tryon.rendering import render_design
from tests.tryon.rendering.scenes import (
    BACKGROUND,
    IMAGE_SIZE,
    Finger,
    create_options,
    draw_photo,
    render_fingers,
)

BLACK = (10, 10, 10)
LONG_NAIL_FINGER = Finger(nail_color=BLACK, nail_length=135)


@pytest.mark.parametrize("shape", NailShape)
def test_no_pixel_of_a_longer_black_nail_remains(shape):
    design = render_fingers(
        LONG_NAIL_FINGER, shape=shape, length=NailLength.SHORT, color_hex="#F7F3EE"
    )

    assert design.image.max(axis=2).min() > 140


def test_removed_tip_shows_the_background():
    image = render_fingers(LONG_NAIL_FINGER, length=NailLength.SHORT).image

    assert LONG_NAIL_FINGER.get_pixel(image, 0, 122) == pytest.approx(BACKGROUND, abs=4)


def test_removed_tip_has_the_texture_of_the_background():
    photo = np.random.default_rng(0).integers(60, 140, (IMAGE_SIZE, IMAGE_SIZE, 1), np.uint8)
    photo = photo.repeat(3, axis=2)
    LONG_NAIL_FINGER.draw_into(photo)
    options = create_options(length=NailLength.SHORT)

    image = render_design(photo, [LONG_NAIL_FINGER.create_nail()], options).image

    removed_tip = image[90:110, 190:210]
    assert removed_tip.std() == pytest.approx(photo[:50].std(), rel=0.3)


def test_outline_that_is_too_small_leaves_no_halo():
    finger = Finger(nail_color=BLACK)
    nail = finger.create_nail()
    center = nail.outline.mean(axis=0)
    undersized = replace(nail, outline=center + 0.92 * (nail.outline - center))

    design = render_design(draw_photo(finger), [undersized], create_options(color_hex="#F7F3EE"))

    assert design.image.max(axis=2).min() > 130
