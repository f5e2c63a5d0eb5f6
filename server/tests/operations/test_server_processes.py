"""Separate server processes on one database."""

import json
from collections import Counter
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest
from websockets.sync.client import connect

from lunula.ledger.router import POLL_INTERVAL_SECONDS
from tests.helpers.api_user import ApiUser
from tests.helpers.concurrency import (
    TIMEOUT_SECONDS,
    run_in_background,
    run_in_parallel,
    wait_until,
)
from tests.helpers.servers import ServerProcess


def start_server(database_url, gate_directory):
    environment = {"DATABASE_URL": database_url, "RATE_LIMIT_NAIL_CHECK": "2/hour"}
    return ServerProcess(["tests.helpers.gated_server", str(gate_directory)], environment)


def create_pack_user(server):
    user = ApiUser(server.client)
    user.redeem_receipt(
        {"store": "app_store", "productId": "lunula.pack10", "token": f"dev-{uuid4()}"}
    )
    return user


@pytest.fixture(scope="module")
def servers(database_url, tmp_path_factory):
    gate_directory = tmp_path_factory.mktemp("gate")
    (gate_directory / "open").touch()
    with (
        start_server(database_url, gate_directory) as first_server,
        start_server(database_url, gate_directory) as second_server,
    ):
        yield first_server.wait_until_ready(), second_server.wait_until_ready()


@pytest.fixture
def user_views(servers):
    """One user, as a client of the first server and of the second."""
    user = create_pack_user(servers[0])
    return user, ApiUser(servers[1].client, user.credentials)


@pytest.fixture
def rendering(empty_database_url, tmp_path):
    """A server that is in the middle of a design, its user, and the future of the response."""
    with start_server(empty_database_url, tmp_path) as server:
        user = create_pack_user(server.wait_until_ready())
        future = run_in_background(user.post_generation, user.reserve_design())
        wait_until((tmp_path / "started").exists)
        yield server, user, future


def test_two_processes_never_overspend(user_views):
    responses = run_in_parallel([view.post_reservation for view in user_views] * 15)

    assert Counter(response.status_code for response in responses) == {200: 10, 402: 20}


def test_reservation_of_one_process_is_committed_by_other(user_views):
    design_id = user_views[0].reserve_design()

    assert user_views[1].post_generation(design_id).status_code == 200
    assert user_views[0].post_refund(design_id).status_code == 409


def test_rate_limit_holds_across_processes(user_views):
    statuses = [view.post_nail_check().status_code for view in user_views * 2]

    assert statuses == [200, 200, 429, 429]


def test_change_is_pushed_across_processes(servers, user_views):
    url = servers[1].url.replace("http", "ws") + "/entitlement-events"
    with connect(url, proxy=None) as websocket:
        websocket.send(user_views[0].token)
        websocket.recv(TIMEOUT_SECONDS)

        user_views[0].reserve_design()

        # A shorter timeout than the polling interval shows that a notification caused the push.
        assert json.loads(websocket.recv(POLL_INTERVAL_SECONDS - 5))["balance"] == 9


def test_server_killed_mid_render_costs_nothing(rendering, services, clock):
    server, user, future = rendering

    server.process.kill()

    with pytest.raises(httpx.TransportError):
        future.result()
    clock.now = datetime.now(UTC)
    clock.advance_time(seconds=90)
    assert services.ledger.get_entitlement(user.public_id).balance == 10


def test_sigterm_finishes_design_in_progress(rendering, services, clock, tmp_path):
    server, user, future = rendering

    server.process.terminate()
    wait_until(lambda: not server.is_listening())
    (tmp_path / "open").touch()

    assert future.result().status_code == 200
    server.process.wait(TIMEOUT_SECONDS)
    clock.now = datetime.now(UTC)
    clock.advance_time(seconds=90)
    assert services.ledger.get_entitlement(user.public_id).balance == 9
