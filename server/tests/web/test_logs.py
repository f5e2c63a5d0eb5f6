import json
import logging

import httpx
import pytest
import structlog

from lunula.logging_config import configure_logging
from tests.helpers.images import PHOTO

IMAGE_MARKER = "private-image-bytes"


@pytest.fixture
def capture_logs(capsys):
    """Return a function that runs an action and returns what the server logged meanwhile."""
    root_logger = logging.getLogger()
    original_level = root_logger.level

    def run_action(action):
        configure_logging("DEBUG")
        action()
        return capsys.readouterr().out

    yield run_action
    root_logger.handlers.clear()
    root_logger.setLevel(original_level)
    structlog.reset_defaults()


def test_request_is_logged_as_json_with_its_id(user, capture_logs):
    responses = []

    output = capture_logs(lambda: responses.append(user.post_reservation()))

    (entry,) = [item for item in map(json.loads, output.splitlines()) if item["event"] == "request"]
    assert entry["request_id"] == responses[0].headers["X-Request-ID"]
    assert (entry["route"], entry["status"]) == ("/designs/reserve", 402)
    assert (entry["public_id"], entry["error_code"]) == (
        str(user.public_id),
        "insufficient_credits",
    )


def test_logs_hold_no_token_receipt_or_image(user, app_store, google_play, model, capture_logs):
    receipts = [app_store.buy_pack(), google_play.buy_pack(), google_play.buy_plan("lunula.weekly")]
    image = PHOTO + IMAGE_MARKER.encode()

    def use_every_route():
        for receipt in receipts:
            user.redeem_receipt(receipt)
            user.post_receipt({**receipt, "token": receipt["token"] + "x"})
            user.post_receipt({**receipt, "token": receipt["token"] + " "})
        google_play.failure = httpx.ConnectError(f"cannot fetch {receipts[1]['token']}")
        user.post_receipt(receipts[1])
        user.post_nail_check(image)
        user.post_generation(user.reserve_design(), image)
        user.post_generation(user.reserve_design(), image, shape="square")
        model.error = RuntimeError("failed")
        user.post_generation(user.reserve_design(), image)
        user.post_support_request()
        with user.client.websocket_connect("/entitlement-events") as websocket:
            websocket.send_text(user.token)
            websocket.receive_json()

    output = capture_logs(use_every_route)

    assert "model_failed" in output
    assert "store_unavailable" in output
    for secret in (user.token, IMAGE_MARKER, "JFIF", *(item["token"][-30:] for item in receipts)):
        assert secret not in output
