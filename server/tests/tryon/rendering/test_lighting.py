import numpy as np
import pytest

from lunula.tryon.options import NailLength, NailShape
from lunula.tryon.rendering import render_design
from tests.tryon.rendering.scenes import (
    BACKGROUND,
    DEEP_SKIN,
    LIGHT_SKIN,
    NAIL_WIDTH,
    Finger,
    create_options,
    draw_photo,
    find_polish_mask,
    render_fingers,
)


def measure_highlight_x(image, finger):
    """Return the local x of the brightest line along the bed."""
    candidates = range(-18, 19)
    return max(
        candidates, key=lambda x: sum(finger.get_pixel(image, x, y)[0] for y in range(15, 60))
    )


@pytest.mark.parametrize(
    "finger", [Finger(), Finger(skin_color=DEEP_SKIN, nail_color=(178, 128, 112))]
)
@pytest.mark.parametrize("color", [(244, 238, 232), (226, 160, 170), (179, 18, 46), (60, 30, 70)])
def test_plain_nail_has_the_chosen_color(finger, color):
    mask = find_polish_mask(render_fingers(finger).image)

    image = render_fingers(finger, color_hex=f"#{bytes(color).hex()}").image

    assert np.median(image[mask], axis=0) == pytest.approx(color, abs=16)


@pytest.mark.parametrize("side", [-1, 1])
def test_highlights_are_on_the_lit_side_of_every_finger(side):
    fingers = [Finger((x, 220), brightness_slope=0.15 * side) for x in (90, 200, 310)]

    image = render_fingers(*fingers).image

    assert all(side * measure_highlight_x(image, finger) > 2 for finger in fingers)


def test_nail_in_shadow_is_darker():
    lit = [Finger((90, 220)), Finger((200, 220))]
    shaded = Finger(
        (310, 220), skin_color=tuple(np.array(LIGHT_SKIN) // 2), nail_color=(111, 86, 82)
    )

    image = render_fingers(*lit, shaded, color_hex="#E0E0E0").image

    assert shaded.get_row_color(image, 30).mean() < 0.75 * lit[0].get_row_color(image, 30).mean()


def test_dim_photo_gives_a_dim_nail():
    finger = Finger()
    options = create_options(color_hex="#FFFFFF")

    image = render_design(draw_photo(finger) // 2, [finger.create_nail()], options).image

    assert finger.get_row_color(image, 30).mean() < 160


def test_extension_casts_a_shadow_away_from_the_light():
    finger = Finger(brightness_slope=-0.15)

    image = render_fingers(finger, shape=NailShape.SQUOVAL, length=NailLength.LONG).image

    lit_side, shadow_side = (
        finger.get_pixel(image, side * (NAIL_WIDTH / 2 + 4), 90)[0] for side in (-1, 1)
    )
    assert shadow_side + 6 < lit_side <= BACKGROUND[0]
