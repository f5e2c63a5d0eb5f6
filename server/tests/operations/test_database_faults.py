import json

import pytest
from websockets.sync.client import connect

from lunula.ledger import router
from tests.helpers.api_user import get_error
from tests.helpers.concurrency import TIMEOUT_SECONDS, run_in_background, wait_until
from tests.helpers.database_proxy import DatabaseProxy

DATABASE_UNAVAILABLE = (503, "database_unavailable")


@pytest.fixture
def proxy(engine):
    with DatabaseProxy(engine) as proxy:
        yield proxy
        proxy.shutdown()
        proxy.stop_database()


@pytest.fixture
def setting_overrides(proxy):
    return {"database_url": proxy.database_url}


def test_requests_fail_with_503_until_database_returns(pack_user, proxy):
    proxy.stop_database()

    assert get_error(pack_user.post_reservation()) == DATABASE_UNAVAILABLE
    assert get_error(pack_user.client.get("/health")) == DATABASE_UNAVAILABLE
    proxy.start_database()
    assert pack_user.post_reservation().json()["balance"] == 9


def test_restart_during_rendering_still_charges_once(pack_user, proxy, model):
    model.pause_rendering()
    future = run_in_background(pack_user.post_generation, pack_user.reserve_design())
    wait_until(lambda: model.render_count == 1)

    proxy.stop_database()
    proxy.start_database()
    model.resume_rendering()

    assert future.result().status_code == 200
    assert pack_user.get_balance() == 9


def test_outage_at_commit_withholds_image_and_charges_nothing(pack_user, proxy, model, clock):
    model.pause_rendering()
    future = run_in_background(pack_user.post_generation, pack_user.reserve_design())
    wait_until(lambda: model.render_count == 1)

    proxy.stop_database()
    model.resume_rendering()

    assert get_error(future.result()) == DATABASE_UNAVAILABLE
    proxy.start_database()
    clock.advance_time(seconds=90)
    assert pack_user.get_balance() == 10


def test_entitlement_events_continue_after_restart(live_url, live_user, proxy, monkeypatch):
    monkeypatch.setattr(router, "POLL_INTERVAL_SECONDS", 3600)
    with connect(live_url.replace("http", "ws") + "/entitlement-events", proxy=None) as websocket:
        websocket.send(live_user.token)
        websocket.recv(TIMEOUT_SECONDS)
        proxy.stop_database()
        proxy.start_database()

        live_user.reserve_design()

        assert json.loads(websocket.recv(TIMEOUT_SECONDS))["balance"] == 9
