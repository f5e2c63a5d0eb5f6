"""Clients that disconnect in the middle of a request, over a real socket."""

import socket

import pytest

from lunula.web.uploads import MEGABYTE
from tests.helpers.concurrency import TIMEOUT_SECONDS, wait_until
from tests.helpers.images import create_noise_png


@pytest.fixture(scope="module")
def image():
    return create_noise_png(3 * MEGABYTE)


def send_generation(user, design_id, image, body_fraction=1.0):
    request = user.build_generation_request(design_id, image)
    body = request.read()
    header_lines = "".join(f"{name}: {value}\r\n" for name, value in request.headers.items())
    connection = socket.create_connection((request.url.host, request.url.port), TIMEOUT_SECONDS)
    connection.sendall(f"POST {request.url.path} HTTP/1.1\r\n{header_lines}\r\n".encode())
    connection.sendall(body[: round(len(body) * body_fraction)])
    return connection


def test_disconnect_mid_upload_is_not_charged(live_user, image, model, clock):
    send_generation(live_user, live_user.reserve_design(), image, body_fraction=0.5).close()
    clock.advance_time(seconds=90)

    assert live_user.get_balance() == 10
    assert model.render_count == 0


def test_disconnect_mid_render_is_refunded(live_user, image, model):
    model.pause_rendering()
    with send_generation(live_user, live_user.reserve_design(), image):
        wait_until(lambda: model.render_count == 1)
    assert live_user.get_balance() == 9

    model.resume_rendering()

    wait_until(lambda: live_user.get_balance() == 10)


def test_disconnect_mid_response_recovers_design_for_one_credit(live_user, image):
    design_id = live_user.reserve_design()
    with send_generation(live_user, design_id, image) as connection:
        assert connection.recv(12) == b"HTTP/1.1 200"

    assert live_user.post_refund(design_id).json()["code"] == "already_committed"
    assert live_user.post_generation(design_id, image).status_code == 200
    assert live_user.get_balance() == 9
