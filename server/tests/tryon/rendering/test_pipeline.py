import cv2
import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lunula.tryon.nail import DetectedNail
from lunula.tryon.options import DesignOptions, NailStyle
from lunula.tryon.rendering import Region, render_design
from tests.tryon.rendering.scenes import (
    DEFAULT_OPTIONS,
    IMAGE_SIZE,
    NAIL_WIDTH,
    Finger,
    create_options,
    draw_photo,
    find_polish_mask,
    render_fingers,
)

pytestmark = pytest.mark.filterwarnings("error::RuntimeWarning")

FINGER = Finger()
UP = np.array([0, -1], np.float32)


@st.composite
def generate_nails(draw):
    """Generate polygons from specks and slivers to blobs that overflow the photo."""
    center = draw(st.tuples(st.integers(-10, 110), st.integers(-10, 110)))
    size = draw(st.tuples(*[st.sampled_from([0.5, 1.5, 3, 10, 30, 120])] * 2))
    coordinate = st.integers(-10, 10).map(lambda value: value / 10)
    points = draw(st.lists(st.tuples(coordinate, coordinate), min_size=3, max_size=10))
    angle = np.radians(draw(st.integers(0, 359)))
    direction = np.array([np.cos(angle), np.sin(angle)], np.float32)
    return DetectedNail((np.array(points) * size + center).astype(np.float32), direction, 1.0)


@pytest.mark.parametrize("style", NailStyle)
def test_output_is_deterministic(style):
    first, second = (render_fingers(FINGER, style=style).image for _ in range(2))

    assert np.array_equal(first, second)


@pytest.mark.parametrize("style", NailStyle)
def test_pixels_away_from_the_nails_are_unchanged(style):
    photo = draw_photo(FINGER)
    photo += np.random.default_rng(0).integers(0, 8, photo.shape, np.uint8)
    outside_nail = ~find_polish_mask(render_fingers(FINGER).image)
    distance = cv2.distanceTransform(outside_nail.astype(np.uint8), cv2.DIST_L2, 5)

    image = render_design(photo, [FINGER.create_nail()], create_options(style=style)).image

    is_far = distance > 0.65 * NAIL_WIDTH
    assert np.array_equal(image[is_far], photo[is_far])


def test_input_is_not_modified():
    photo = draw_photo(FINGER)

    render_design(photo, [FINGER.create_nail()], DEFAULT_OPTIONS)

    assert np.array_equal(photo, draw_photo(FINGER))


@pytest.mark.parametrize("cuticle", [(200, 40), (5, 200), (395, 200), (200, 425), (0, 30)])
def test_nail_at_the_frame_edge_is_drawn(cuticle):
    design = render_fingers(Finger(cuticle))

    assert find_polish_mask(design.image).sum() > 300


@pytest.mark.parametrize(
    "outline",
    [
        [],
        [(50, 50)],
        [(50, 50), (60, 60), (70, 70)],
        [(50, 50), (51, 50), (51, 51)],
        [(50, 50), (80, 50), (np.nan, 90)],
        [(500, 500), (540, 500), (520, 560)],
    ],
)
def test_degenerate_outline_is_skipped(outline):
    photo = draw_photo(FINGER)
    nail = DetectedNail(np.array(outline, np.float32).reshape(-1, 2), UP, 1.0)

    design = render_design(photo, [nail], DEFAULT_OPTIONS)

    assert np.array_equal(design.image, photo)
    assert design.bounds == Region(0, 0, IMAGE_SIZE, IMAGE_SIZE)


@settings(max_examples=60, derandomize=True, deadline=None, database=None)
@given(
    nails=st.lists(generate_nails(), min_size=1, max_size=3),
    options=st.builds(DesignOptions, color_hex=st.sampled_from(["#000000", "#FFFFFF", "#FF0000"])),
    level_range=st.sampled_from([(0, 1), (255, 256), (0, 256)]),
)
def test_arbitrary_outlines_give_bounds_inside_the_image(nails, options, level_range):
    photo = np.random.default_rng(0).integers(*level_range, (100, 100, 3), np.uint8)

    bounds = render_design(photo, nails, options).bounds

    assert 0 <= bounds.left < bounds.left + bounds.width <= 100
    assert 0 <= bounds.top < bounds.top + bounds.height <= 100
