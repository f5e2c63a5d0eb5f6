from collections import Counter
from functools import partial
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import text

from lunula.tryon.errors import FailureReason, TryOnError
from tests.helpers.api_user import get_error
from tests.helpers.concurrency import run_in_background, run_in_parallel, wait_until
from tests.helpers.images import OTHER_PHOTO, PHOTO


def start_paused_generation(user, model, design_id, **fields):
    """Return the future of a request that the model has received and will not finish yet."""
    render_count = model.render_count
    model.pause_rendering()
    future = run_in_background(partial(user.post_generation, design_id, **fields))
    wait_until(lambda: model.render_count > render_count)
    return future


def test_generation_returns_jpeg_and_spends_one_credit(pack_user, clock):
    response = pack_user.post_generation(pack_user.reserve_design())
    clock.advance_time(days=1)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["X-Nail-Count"] == "5"
    assert response.headers["X-Nail-Bounds"] == "1,2,30,40"
    assert Image.open(BytesIO(response.content)).size == (512, 640)
    assert pack_user.get_balance() == 9


def test_generation_without_reservation_returns_409(pack_user, model):
    assert get_error(pack_user.post_generation(uuid4())) == (409, "reservation_not_found")
    assert model.render_count == 0


@pytest.mark.parametrize(
    ("model_error", "expected_error"),
    [
        (RuntimeError("failed"), (500, "model_error")),
        (TryOnError(FailureReason.NO_NAILS, "none"), (422, "no_nails")),
        (TryOnError(FailureReason.SAFETY_REFUSAL, "refused"), (422, "safety_refusal")),
    ],
)
def test_model_failure_is_refunded(pack_user, model, model_error, expected_error):
    model.error = model_error

    assert get_error(pack_user.post_generation(pack_user.reserve_design())) == expected_error
    assert pack_user.get_balance() == 10


def test_retry_after_failure_costs_one_credit(pack_user, model):
    design_id = pack_user.reserve_design()
    model.error = RuntimeError("failed")
    pack_user.post_generation(design_id)
    model.error = None

    assert get_error(pack_user.post_generation(design_id)) == (409, "reservation_not_found")
    pack_user.post_reservation(design_id)
    assert pack_user.post_generation(design_id).status_code == 200
    assert pack_user.get_balance() == 9


def test_replay_is_free_even_at_zero_balance(pack_user, clock):
    design_id = pack_user.create_design()
    pack_user.create_designs(9)
    clock.advance_time(days=30)

    assert pack_user.post_reservation(design_id).json() == {"source": "pack", "balance": 0}
    assert pack_user.post_generation(design_id).status_code == 200


def test_replay_ignores_color_name_and_hex_case(pack_user):
    design_id = pack_user.create_design()

    response = pack_user.post_generation(design_id, colorName="Kirsche", colorHex="#b3122e")

    assert response.status_code == 200


@pytest.mark.parametrize(
    "change",
    [
        {"image": OTHER_PHOTO},
        {"kind": "foot"},
        {"shape": "oval"},
        {"length": "long"},
        {"style": "aura"},
        {"colorHex": "#B3122F"},
    ],
    ids=lambda change: next(iter(change)),
)
def test_different_request_under_committed_id_returns_409(pack_user, change):
    design_id = pack_user.create_design()

    assert get_error(pack_user.post_generation(design_id, **change)) == (409, "design_conflict")
    assert pack_user.get_balance() == 9


@pytest.mark.parametrize("fields", [{}, {"shape": "square"}])
def test_failed_replay_does_not_refund_committed_design(pack_user, model, fields):
    design_id = pack_user.create_design()
    model.error = RuntimeError("failed")

    assert pack_user.post_generation(design_id, **fields).is_error
    assert pack_user.get_balance() == 9


def test_parallel_different_requests_cannot_share_one_credit(pack_user, model):
    design_id = pack_user.reserve_design()
    futures = [
        start_paused_generation(pack_user, model, design_id, shape=shape)
        for shape in ("almond", "oval", "coffin")
    ]

    model.resume_rendering()

    assert Counter(future.result().status_code for future in futures) == {200: 1, 409: 2}
    assert pack_user.get_balance() == 9


def test_parallel_identical_requests_cost_one_credit(pack_user):
    responses = run_in_parallel(
        [partial(pack_user.post_generation, pack_user.reserve_design())] * 4
    )

    assert [response.status_code for response in responses] == [200] * 4
    assert pack_user.get_balance() == 9


def test_refund_during_rendering_withholds_image(pack_user, model):
    design_id = pack_user.reserve_design()
    future = start_paused_generation(pack_user, model, design_id)

    pack_user.post_refund(design_id).raise_for_status()
    model.resume_rendering()

    assert get_error(future.result()) == (409, "reservation_not_found")
    assert pack_user.get_balance() == 10


def test_expiry_during_rendering_withholds_image(pack_user, model, clock):
    future = start_paused_generation(pack_user, model, pack_user.reserve_design())

    clock.advance_time(seconds=90)
    model.resume_rendering()

    assert get_error(future.result()) == (409, "reservation_not_found")
    assert pack_user.get_balance() == 10


@pytest.mark.parametrize("first_error", [None, RuntimeError("failed")])
def test_cancelled_attempt_does_not_settle_its_retry(pack_user, model, first_error):
    design_id = pack_user.reserve_design()
    model.error = first_error
    first_future = start_paused_generation(pack_user, model, design_id)
    pack_user.post_refund(design_id)
    pack_user.post_reservation(design_id)
    model.error = None

    model.resume_rendering()

    assert first_future.result().is_error
    assert pack_user.post_generation(design_id, OTHER_PHOTO).status_code == 200
    assert pack_user.get_balance() == 9


def test_no_transaction_is_open_during_rendering(pack_user, model, engine):
    future = start_paused_generation(pack_user, model, pack_user.reserve_design())

    with engine.connect() as connection:
        open_transaction_count = connection.scalar(
            text(
                "SELECT count(*) FROM pg_stat_activity"
                " WHERE datname = current_database() AND state = 'idle in transaction'"
            )
        )
    model.resume_rendering()

    assert open_transaction_count == 0
    assert future.result().status_code == 200


@pytest.mark.settings(render_worker_count=1, render_queue_size_per_worker=0)
def test_overload_returns_503_and_refunds(pack_user, model):
    future = start_paused_generation(pack_user, model, pack_user.reserve_design())

    response = pack_user.post_generation(pack_user.reserve_design())
    model.resume_rendering()

    assert get_error(response) == (503, "server_busy")
    assert int(response.headers["Retry-After"]) > 0
    assert future.result().status_code == 200
    assert pack_user.get_balance() == 9


def test_nail_check_is_free_and_returns_outlines(user):
    assert user.post_nail_check(PHOTO).json() == {
        "width": 512,
        "height": 640,
        "nails": [
            {
                "outline": [{"x": 10, "y": 10}, {"x": 30.3, "y": 10}, {"x": 20, "y": 40}],
                "confidence": 0.9,
            }
        ],
    }
