from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from lunula.jobs import Job, run_job
from lunula.rate_limits.models import RateLimitCounter
from tests.helpers.api_user import ApiUser, get_error
from tests.helpers.fakes import FakeMailer

RATE_LIMITED = (429, "rate_limited")


def post_user(app, address):
    return TestClient(app, client=(address, 50000)).post("/users")


@pytest.mark.settings(rate_limit_user_creation="2/hour")
def test_limit_resets_after_retry_after(client, clock):
    client.post("/users")
    clock.advance_time(minutes=10)
    client.post("/users")

    response = client.post("/users")

    assert get_error(response) == RATE_LIMITED
    assert response.headers["Retry-After"] == "3000"
    clock.advance_time(seconds=3000)
    assert client.post("/users").status_code == 201


@pytest.mark.settings(rate_limit_user_creation="1/hour")
@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 201),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 201),
    ],
)
def test_user_creation_is_limited_by_address(app, first_address, second_address, expected_status):
    post_user(app, first_address)

    assert post_user(app, second_address).status_code == expected_status


@pytest.mark.settings(rate_limit_nail_check="1/hour", rate_limit_users_per_address=2)
def test_nail_checks_are_limited_by_user_and_by_address(client, user, other_user):
    assert user.post_nail_check().status_code == 200
    assert get_error(user.post_nail_check()) == RATE_LIMITED
    assert other_user.post_nail_check().status_code == 200
    assert get_error(ApiUser(client).post_nail_check()) == RATE_LIMITED


@pytest.mark.settings(rate_limit_purchase="1/hour")
def test_limited_purchase_can_be_posted_later(pack_user, google_play, clock):
    receipt = google_play.buy_pack()

    assert get_error(pack_user.post_receipt(receipt)) == RATE_LIMITED
    clock.advance_time(hours=1)
    assert pack_user.redeem_receipt(receipt)["balance"] == 20


@pytest.mark.settings(rate_limit_support_request="1/hour")
def test_support_requests_are_limited(user):
    assert user.post_support_request().status_code == 202
    assert get_error(user.post_support_request()) == RATE_LIMITED


@pytest.mark.settings(rate_limit_unpaid_generation="1/hour")
def test_paid_generations_are_not_limited(pack_user):
    pack_user.create_designs(10)

    assert pack_user.get_balance() == 0


@pytest.mark.settings(rate_limit_unpaid_generation="2/hour")
def test_failures_and_replays_share_limit_that_costs_no_credit(pack_user):
    pack_user.post_generation(pack_user.create_design()).raise_for_status()
    pack_user.post_generation(pack_user.reserve_design(), b"not an image")

    assert get_error(pack_user.post_generation(pack_user.reserve_design())) == RATE_LIMITED
    assert pack_user.get_balance() == 9


@pytest.mark.settings(rate_limit_unpaid_generation="1/hour", rate_limit_users_per_address=1)
def test_failures_of_other_user_at_same_address_do_not_block_generation(pack_user, other_user):
    other_user.post_generation(uuid4())

    assert pack_user.post_generation(pack_user.reserve_design()).status_code == 200


def test_job_deletes_only_expired_counters(app, services, engine, clock):
    post_user(app, "192.0.2.1")
    clock.advance_time(hours=1)
    post_user(app, "192.0.2.2")

    run_job(Job.DELETE_EXPIRED_COUNTERS, services, FakeMailer())

    with engine.connect() as connection:
        assert connection.scalar(select(func.count()).select_from(RateLimitCounter)) == 1
