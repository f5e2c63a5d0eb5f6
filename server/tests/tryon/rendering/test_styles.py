from itertools import combinations

import numpy as np
import pytest

from lunula.tryon.options import NailLength, NailShape, NailStyle
from tests.tryon.rendering.scenes import (
    BARE_NAIL,
    DEEP_SKIN,
    LIGHT_SKIN,
    Finger,
    count_different_pixels,
    find_polish_mask,
    measure_length,
    render_fingers,
)

FINGER = Finger()


@pytest.mark.parametrize("skin_color", [LIGHT_SKIN, DEEP_SKIN])
@pytest.mark.parametrize("color_hex", ["#F7F3EE", "#F2C4CC", "#C39576", "#B3122E", "#111111"])
def test_styles_differ_from_each_other(skin_color, color_hex):
    finger = Finger(skin_color=skin_color)
    images = {
        style: render_fingers(finger, style=style, color_hex=color_hex).image for style in NailStyle
    }

    similar_pairs = [
        (first, second)
        for first, second in combinations(NailStyle, 2)
        if count_different_pixels(images[first], images[second]) < 100
    ]

    assert similar_pairs == []


@pytest.mark.parametrize("angle_degrees", range(0, 360, 45))
def test_french_tip_is_white_at_the_tip_end(angle_degrees):
    finger = Finger((200, 200), angle_degrees)
    length = measure_length(render_fingers(finger).image, finger)

    image = render_fingers(finger, style=NailStyle.FRENCH).image

    assert finger.get_pixel(image, 0, length - 10).min() > 225
    assert finger.get_row_color(image, 25)[0] < 100


def test_micro_french_tip_is_thinner_than_french_tip():
    plain, micro_french, french = (
        find_polish_mask(render_fingers(FINGER, style=style).image).sum()
        for style in (NailStyle.PLAIN, NailStyle.MICRO_FRENCH, NailStyle.FRENCH)
    )

    assert 0 < plain - micro_french < (plain - french) / 2


def test_ombre_fades_from_nude_to_the_color():
    image = render_fingers(FINGER, style=NailStyle.OMBRE).image

    red_levels = [FINGER.get_row_color(image, y)[0] for y in (15, 40, 60, 85)]

    assert red_levels == sorted(red_levels, reverse=True)
    assert red_levels[0] - red_levels[-1] > 140


@pytest.mark.parametrize("color_hex", ["#E8C4B0", "#D3A294", "#C39576"])
@pytest.mark.parametrize("skin_color", [LIGHT_SKIN, DEEP_SKIN])
def test_ombre_is_visible_in_a_nude_color(skin_color, color_hex):
    finger = Finger(skin_color=skin_color)

    image = render_fingers(finger, style=NailStyle.OMBRE, color_hex=color_hex).image

    assert np.abs(finger.get_row_color(image, 16) - finger.get_row_color(image, 74)).max() > 20


def test_aura_is_deepest_in_the_center():
    image = render_fingers(FINGER, style=NailStyle.AURA).image

    center, cuticle, tip = (FINGER.get_pixel(image, 2, y)[0] for y in (46, 6, 90))

    assert center + 80 < min(cuticle, tip)


def test_jelly_is_lighter_on_the_free_edge():
    image = render_fingers(FINGER, style=NailStyle.JELLY, shape=NailShape.SQUOVAL).image

    assert FINGER.get_row_color(image, 82).sum() > FINGER.get_row_color(image, 35).sum() + 20


@pytest.mark.parametrize("style", [NailStyle.MILKY, NailStyle.JELLY, NailStyle.OMBRE])
def test_black_polish_does_not_show_through_a_sheer_style(style):
    over_bare, over_black = (
        render_fingers(
            Finger(nail_color=nail_color), style=style, length=NailLength.SHORT, color_hex="#F7F3EE"
        ).image
        for nail_color in (BARE_NAIL, (10, 10, 10))
    )

    nail_mask = find_polish_mask(render_fingers(FINGER, length=NailLength.SHORT).image)
    assert np.abs(over_bare.astype(int) - over_black)[nail_mask].max() < 12
