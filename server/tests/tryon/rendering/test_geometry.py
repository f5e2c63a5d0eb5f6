from dataclasses import replace
from itertools import combinations, pairwise

import numpy as np
import pytest

from lunula.tryon.options import NailLength, NailShape, PhotoKind
from lunula.tryon.rendering import render_design
from tests.tryon.rendering.scenes import (
    BED_LENGTH,
    NAIL_WIDTH,
    Finger,
    count_different_pixels,
    create_options,
    draw_photo,
    find_polish_mask,
    find_polish_points,
    measure_length,
    render_fingers,
)

FINGER = Finger()


def measure_tip_width(shape):
    points = find_polish_points(render_fingers(FINGER, shape=shape).image, FINGER)
    return np.ptp(points[points[:, 1] > points[:, 1].max() - 6, 0])


@pytest.mark.parametrize("kind", PhotoKind)
@pytest.mark.parametrize("shape", NailShape)
def test_each_length_is_longer_than_the_previous(kind, shape):
    lengths = [
        measure_length(render_fingers(FINGER, kind=kind, shape=shape, length=length).image, FINGER)
        for length in NailLength
    ]

    assert all(longer > shorter + 4 for shorter, longer in pairwise(lengths))


@pytest.mark.parametrize(
    ("length", "expected_share"), list(zip(NailLength, [0.2, 0.5, 0.85, 1.25], strict=True))
)
def test_free_edge_is_a_share_of_the_bed(length, expected_share):
    image = render_fingers(FINGER, shape=NailShape.OVAL, length=length).image

    expected_length = BED_LENGTH * (1 + expected_share)
    assert measure_length(image, FINGER) == pytest.approx(expected_length, rel=0.06)


def test_toenail_is_shorter_than_fingernail():
    toe_image = render_fingers(FINGER, kind=PhotoKind.FOOT, length=NailLength.XLONG).image
    finger_image = render_fingers(FINGER, length=NailLength.LONG).image

    assert measure_length(toe_image, FINGER) < measure_length(finger_image, FINGER)


def test_tip_widens_from_stiletto_to_squoval():
    shapes = [NailShape.STILETTO, NailShape.ALMOND, NailShape.COFFIN, NailShape.SQUOVAL]

    widths = [measure_tip_width(shape) for shape in shapes]

    assert all(wider > narrower for narrower, wider in pairwise(widths))


@pytest.mark.parametrize("kind", PhotoKind)
def test_short_shapes_differ_from_each_other(kind):
    images = [
        render_fingers(FINGER, kind=kind, shape=shape, length=NailLength.SHORT).image
        for shape in NailShape
    ]

    assert all(count_different_pixels(*pair, 60) > 40 for pair in combinations(images, 2))


@pytest.mark.parametrize("error_degrees", [-15, 15])
def test_tip_follows_the_finger_despite_a_direction_error(error_degrees):
    wrong_direction = Finger(angle_degrees=error_degrees).create_nail().direction
    nail = replace(FINGER.create_nail(), direction=wrong_direction)
    options = create_options(shape=NailShape.STILETTO, length=NailLength.XLONG)

    points = find_polish_points(render_design(draw_photo(FINGER), [nail], options).image, FINGER)

    tip_x, tip_y = points[points[:, 1].argmax()]
    assert abs(np.degrees(np.arctan2(tip_x, tip_y))) < 5


def test_polish_stays_off_the_skin():
    points = find_polish_points(render_fingers(FINGER, shape=NailShape.SQUOVAL).image, FINGER)

    assert np.abs(points[:, 0]).max() <= NAIL_WIDTH / 2 + 2
    assert points[:, 1].min() >= -2


def test_bounds_enclose_the_new_nails_tightly():
    design = render_fingers(Finger((100, 220), -20), Finger((280, 260), 30))

    rows, columns = np.nonzero(find_polish_mask(design.image))
    bounds = design.bounds
    margins = [
        columns.min() - bounds.left,
        rows.min() - bounds.top,
        bounds.left + bounds.width - 1 - columns.max(),
        bounds.top + bounds.height - 1 - rows.max(),
    ]
    assert all(0 <= margin <= 4 for margin in margins)


def test_overlap_does_not_depend_on_the_detection_order():
    fingers = [Finger((200, 220)), Finger((95, 190), 90)]
    photo = draw_photo(*fingers)
    nails = [finger.create_nail() for finger in fingers]
    options = create_options(length=NailLength.XLONG)

    forward, backward = (render_design(photo, order, options) for order in (nails, nails[::-1]))

    assert count_different_pixels(forward.image, backward.image) == 0
