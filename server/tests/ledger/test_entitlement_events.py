from contextlib import contextmanager
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect

from lunula.ledger import router


@contextmanager
def subscribe_user(user):
    with user.client.websocket_connect("/entitlement-events") as websocket:
        websocket.send_text(user.token)
        assert websocket.receive_json() == user.get_entitlement()
        yield websocket


@pytest.fixture(autouse=True)
def _disable_polling(monkeypatch):
    monkeypatch.setattr(router, "POLL_INTERVAL_SECONDS", 3600)


def test_purchase_reserve_and_refund_are_pushed(user, google_play):
    with subscribe_user(user) as websocket:
        user.redeem_receipt(google_play.buy_pack())
        assert websocket.receive_json()["balance"] == 10
        design_id = user.reserve_design()
        assert websocket.receive_json()["balance"] == 9
        user.post_refund(design_id)
        assert websocket.receive_json()["balance"] == 10


def test_changes_by_linked_user_are_pushed_after_merge(user, other_user, google_play):
    receipt = google_play.buy_pack()
    other_user.redeem_receipt(receipt)

    with subscribe_user(user) as websocket:
        user.redeem_receipt(receipt)
        assert websocket.receive_json()["balance"] == 10
        other_user.create_design()
        assert websocket.receive_json()["balance"] == 9


def test_expired_reservation_is_pushed(pack_user, clock, monkeypatch):
    monkeypatch.setattr(router, "POLL_INTERVAL_SECONDS", 0.05)
    pack_user.reserve_design()

    with subscribe_user(pack_user) as websocket:
        clock.advance_time(seconds=90)
        assert websocket.receive_json()["balance"] == 10


@pytest.mark.parametrize("message", [{"text": str(uuid4())}, {"text": "{}"}, {"bytes": b"\xff"}])
def test_unknown_token_closes_with_4401(client, message):
    with client.websocket_connect("/entitlement-events") as websocket:
        websocket.send({"type": "websocket.receive", **message})
        with pytest.raises(WebSocketDisconnect) as error:
            websocket.receive_json()

    assert error.value.code == 4401


def test_missing_token_closes_with_4408(client, monkeypatch):
    monkeypatch.setattr(router, "TOKEN_TIMEOUT_SECONDS", 0.05)

    with (
        client.websocket_connect("/entitlement-events") as websocket,
        pytest.raises(WebSocketDisconnect) as error,
    ):
        websocket.receive_json()

    assert error.value.code == 4408
