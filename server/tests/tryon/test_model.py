import asyncio
import multiprocessing
from io import BytesIO
from unittest.mock import Mock

import numpy as np
import pytest
from PIL import ExifTags, Image

from lunula.tryon.detection import NailDetector
from lunula.tryon.errors import FailureReason, TryOnError
from lunula.tryon.model import NailTryOnModel
from lunula.tryon.nail import DetectedNail
from lunula.tryon.options import DesignOptions, NailLength, NailShape, NailStyle, PhotoKind
from lunula.tryon.process_model import ProcessPoolModel
from tests.helpers.concurrency import wait_until
from tests.helpers.icc_profiles import create_display_p3_profile
from tests.helpers.images import HAND_SAMPLE_PATH, PHOTO, save_image

HAND_PHOTO = HAND_SAMPLE_PATH.read_bytes()
OPTIONS = DesignOptions(
    PhotoKind.HAND, NailShape.ALMOND, NailLength.MEDIUM, NailStyle.FRENCH, "#B3122E"
)


@pytest.fixture(scope="module")
def real_model():
    return NailTryOnModel(NailDetector.load())


@pytest.fixture(scope="module")
def sample_design(real_model):
    return real_model.generate_design(HAND_PHOTO, OPTIONS)


@pytest.fixture(scope="module")
def process_model():
    model = asyncio.run(ProcessPoolModel.load(worker_count=1))
    yield model
    model.close()


def test_design_has_photo_size_and_five_nails(sample_design):
    result = Image.open(BytesIO(sample_design.image_bytes))

    assert (result.format, result.size) == ("JPEG", Image.open(HAND_SAMPLE_PATH).size)
    assert sample_design.nail_count == 5


def test_phone_photo_gives_same_nails_as_clean_jpeg(real_model, sample_design):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    stored_image = Image.open(HAND_SAMPLE_PATH).resize((3024, 4032)).rotate(90, expand=True)
    photo = save_image(stored_image, exif=exif, icc_profile=create_display_p3_profile(), quality=90)

    design = real_model.generate_design(photo, OPTIONS)

    assert design.nail_count == sample_design.nail_count
    assert design.bounds == pytest.approx(sample_design.bounds, abs=20)


def test_nails_that_cannot_be_drawn_are_reported_as_no_nails():
    outline = np.array([[100, 100], [101, 100], [101, 300], [100, 300]], np.float32)
    detector = Mock(NailDetector)
    detector.detect_nails.return_value = [DetectedNail(outline, np.array([0, -1], np.float32), 0.9)]

    with pytest.raises(TryOnError) as error:
        NailTryOnModel(detector).generate_design(PHOTO, OPTIONS)

    assert error.value.reason is FailureReason.NO_NAILS


def test_worker_process_gives_same_design(process_model, sample_design):
    assert process_model.generate_design(HAND_PHOTO, OPTIONS) == sample_design


def test_worker_process_reports_no_nails(process_model):
    assert process_model.detect_nails(PHOTO, PhotoKind.HAND).nails == []
    with pytest.raises(TryOnError) as error:
        process_model.generate_design(PHOTO, OPTIONS)

    assert error.value.reason is FailureReason.NO_NAILS


def test_killed_worker_process_is_replaced(process_model):
    (worker_process,) = multiprocessing.active_children()

    worker_process.kill()
    worker_process.join()

    wait_until(process_model.is_ready)
    assert len(process_model.detect_nails(HAND_PHOTO, PhotoKind.HAND).nails) == 5
