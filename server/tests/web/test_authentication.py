from uuid import UUID, uuid4

import pytest
from sqlalchemy import text

from tests.helpers.api_user import get_error

AUTHENTICATED_ROUTES = [
    ("GET", "/entitlement"),
    ("POST", "/photos/detect-nails"),
    ("POST", "/designs/reserve"),
    ("POST", "/designs/generate"),
    ("POST", f"/designs/{UUID(int=0)}/refund"),
    ("POST", "/purchases"),
    ("POST", "/support-requests"),
]


def test_create_user_returns_two_distinct_ids(client):
    response = client.post("/users")

    assert response.status_code == 201
    assert UUID(response.json()["appUserId"]) != UUID(response.json()["publicId"])


def test_every_user_route_requires_token(client):
    for method, path in AUTHENTICATED_ROUTES:
        assert get_error(client.request(method, path)) == (401, "missing_token"), path


@pytest.mark.parametrize("token", [str(uuid4()), "not-a-uuid"])
def test_unknown_token_returns_401(client, token):
    response = client.get("/entitlement", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unknown_user")


def test_public_id_is_not_a_token(user):
    user.headers = {"Authorization": f"Bearer {user.public_id}"}

    assert get_error(user.send_request("GET", "/entitlement")) == (401, "unknown_user")


def test_body_app_user_id_of_other_user_returns_403(pack_user, other_user, google_play):
    other_user.token = pack_user.token

    assert get_error(other_user.post_reservation()) == (403, "user_mismatch")
    assert get_error(other_user.post_receipt(google_play.buy_pack())) == (403, "user_mismatch")
    assert pack_user.get_balance() == 10


def test_database_does_not_hold_token(user, engine):
    with engine.connect() as connection:
        row_text = connection.scalar(text("SELECT users::text FROM users"))

    assert str(user.public_id) in row_text
    assert UUID(user.token).hex not in row_text.replace("-", "")
