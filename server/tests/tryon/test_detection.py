import cv2
import numpy as np
import pytest
from PIL import Image

from lunula.tryon.detection import NailDetector
from lunula.tryon.nail import draw_instance_mask
from lunula.tryon.options import PhotoKind
from tests.helpers.images import HAND_SAMPLE_PATH

SAMPLE_NAMES = ["hand_light", "hand_deep", "foot_light", "foot_deep"]


@pytest.fixture(scope="module")
def detector():
    return NailDetector.load()


def read_sample(name):
    return np.array(Image.open(HAND_SAMPLE_PATH.with_stem(name)))


def detect_mask(detector, image):
    return draw_instance_mask(detector.detect_nails(image, PhotoKind.HAND), *image.shape[:2]) > 0


def compute_iou(first_mask, second_mask):
    return (first_mask & second_mask).sum() / (first_mask | second_mask).sum()


@pytest.mark.parametrize("name", SAMPLE_NAMES)
def test_sample_has_five_nails(detector, name):
    kind = PhotoKind(name.split("_")[0])

    assert len(detector.detect_nails(read_sample(name), kind)) == 5


def test_directions_point_up_on_an_upright_hand(detector):
    nails = detector.detect_nails(read_sample("hand_deep"), PhotoKind.HAND)

    assert max(nail.direction[1] for nail in nails) < -0.4


@pytest.mark.parametrize("quarter_turn_count", [1, 2, 3])
def test_mask_turns_with_the_photo(detector, quarter_turn_count):
    image = read_sample("hand_light")
    expected = np.rot90(detect_mask(detector, image), quarter_turn_count)

    mask = detect_mask(detector, np.rot90(image, quarter_turn_count).copy())

    assert compute_iou(mask, expected) > 0.9


def test_mask_is_stable_in_dim_light(detector):
    image = read_sample("hand_deep")

    assert compute_iou(detect_mask(detector, image // 2), detect_mask(detector, image)) > 0.85


def test_two_hands_have_ten_nails(detector):
    image = np.hstack([read_sample("hand_light")[:, ::-1], read_sample("hand_deep")])

    nails = detector.detect_nails(cv2.resize(image, (1536, 1024)), PhotoKind.HAND)

    assert len(nails) == 10


def test_back_of_a_hand_without_fingers_has_no_nails(detector):
    assert detector.detect_nails(read_sample("hand_light")[1050:], PhotoKind.HAND) == []


@pytest.mark.parametrize("shape", [(1, 1), (2, 1536), (1536, 3), (1536, 1152)])
def test_noise_of_any_size_has_no_nails(detector, shape):
    image = np.random.default_rng(0).integers(0, 256, (*shape, 3), np.uint8)

    assert detector.detect_nails(image, PhotoKind.HAND) == []
