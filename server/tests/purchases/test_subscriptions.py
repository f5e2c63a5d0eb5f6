"""The subscription rules that hold for both stores."""

from datetime import UTC, datetime

import httpx
import pytest

from tests.helpers.api_user import get_error


@pytest.fixture(params=["app_store", "google_play"])
def store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def exhausted_weekly_receipt(user, store):
    receipt = store.buy_plan("lunula.weekly")
    user.redeem_receipt(receipt)
    user.create_designs(5)
    return receipt


@pytest.mark.parametrize(
    ("plan", "expected_limit", "expected_period_end", "expected_reset_time"),
    [
        ("weekly", 5, "2027-03-17T12:00:00Z", "2027-03-17T12:00:00Z"),
        ("monthly", 20, "2027-04-10T12:00:00Z", "2027-04-10T12:00:00Z"),
        ("yearly", 20, "2028-03-10T12:00:00Z", "2027-04-10T12:00:00Z"),
    ],
)
def test_purchase_starts_plan(
    user, store, plan, expected_limit, expected_period_end, expected_reset_time
):
    assert user.redeem_receipt(store.buy_plan(f"lunula.{plan}")) == {
        "publicId": str(user.public_id),
        "plan": plan,
        "periodStart": "2027-03-10T12:00:00Z",
        "periodEnd": expected_period_end,
        "quotaResetsAt": expected_reset_time,
        "willRenew": True,
        "isInGracePeriod": False,
        "planUsed": 0,
        "planLimit": expected_limit,
        "packCredits": 0,
        "balance": expected_limit,
    }


def test_reposted_receipt_does_not_reset_quota(user, exhausted_weekly_receipt, clock):
    clock.advance_time(days=3)

    user.redeem_receipt(exhausted_weekly_receipt)

    assert get_error(user.post_reservation()) == (402, "insufficient_credits")


def test_unused_designs_do_not_roll_over(user, store, clock):
    user.redeem_receipt(store.buy_plan("lunula.yearly"))
    user.create_designs(2)

    clock.advance_time(days=31)

    assert user.get_balance() == 20


def test_renewal_is_found_without_worker_or_notification(
    user, store, exhausted_weekly_receipt, clock
):
    store.renew_plan(exhausted_weekly_receipt)
    clock.advance_time(days=7)

    assert user.post_reservation().json() == {"source": "plan", "balance": 4}


def test_renewal_is_found_before_pack_credit_is_spent(user, store, exhausted_weekly_receipt, clock):
    user.redeem_receipt(store.buy_pack())
    store.renew_plan(exhausted_weekly_receipt)
    clock.advance_time(days=7)

    assert user.post_reservation().json()["source"] == "plan"


def test_late_renewal_is_found_before_refusal(user, store, exhausted_weekly_receipt, clock):
    clock.advance_time(days=7)
    assert user.get_entitlement()["plan"] == "none"
    store.renew_plan(exhausted_weekly_receipt)
    clock.advance_time(seconds=10)

    assert user.post_reservation().json() == {"source": "plan", "balance": 4}


def test_early_renewal_does_not_open_window_early(user, store, exhausted_weekly_receipt, clock):
    clock.advance_time(days=6, hours=1)
    store.renew_plan(exhausted_weekly_receipt)

    assert user.redeem_receipt(exhausted_weekly_receipt)["balance"] == 0


def test_renewal_keeps_anchor_on_31st(user, store, clock):
    clock.now = datetime(2027, 1, 31, 12, tzinfo=UTC)
    receipt = store.buy_plan("lunula.monthly")
    user.redeem_receipt(receipt)
    store.renew_plan(receipt)
    clock.now = datetime(2027, 3, 1, tzinfo=UTC)

    assert user.get_entitlement()["quotaResetsAt"] == "2027-03-31T12:00:00Z"


def test_unpolled_renewals_keep_anchor_on_31st(user, app_store, clock):
    clock.now = datetime(2027, 1, 31, 12, tzinfo=UTC)
    receipt = app_store.buy_plan("lunula.monthly")
    user.redeem_receipt(receipt)
    app_store.renew_plan(receipt, period_start=datetime(2027, 4, 30, 12, tzinfo=UTC))
    clock.now = datetime(2027, 5, 10, tzinfo=UTC)

    assert user.get_entitlement()["quotaResetsAt"] == "2027-05-31T12:00:00Z"


def test_payment_after_lapse_sets_anchor(user, store, exhausted_weekly_receipt, clock):
    clock.advance_time(days=10)
    store.renew_plan(exhausted_weekly_receipt, period_start=clock())

    entitlement = user.get_entitlement()

    assert (entitlement["balance"], entitlement["quotaResetsAt"]) == (5, "2027-03-27T12:00:00Z")


def test_cancelled_plan_lasts_until_period_end(pack_user, store, clock):
    receipt = store.buy_plan("lunula.weekly")
    store.cancel_plan(receipt)
    pack_user.redeem_receipt(receipt)

    clock.advance_time(days=7, seconds=-1)
    entitlement = pack_user.get_entitlement()
    assert (entitlement["plan"], entitlement["willRenew"]) == ("weekly", False)
    clock.advance_time(seconds=1)
    entitlement = pack_user.get_entitlement()
    assert (entitlement["plan"], entitlement["balance"]) == ("none", 10)


def test_expired_receipt_grants_nothing(user, store, clock):
    receipt = store.buy_plan("lunula.weekly")
    clock.advance_time(days=8)

    assert user.redeem_receipt(receipt)["balance"] == 0


@pytest.mark.parametrize("failure", [httpx.ReadTimeout("timed out"), 401, 429, 500, 200])
def test_store_outage_grants_nothing_and_loses_nothing(user, store, failure):
    receipt = store.buy_pack()
    store.failure = failure

    response = user.post_receipt(receipt)

    assert get_error(response) == (503, "store_unavailable")
    assert "Retry-After" in response.headers
    assert user.get_balance() == 0
    store.failure = None
    assert user.redeem_receipt(receipt)["balance"] == 10


@pytest.mark.usefixtures("exhausted_weekly_receipt")
def test_outage_at_due_renewal_is_retryable_error(user, store, clock):
    clock.advance_time(days=7)
    store.failure = httpx.ReadTimeout("timed out")

    assert get_error(user.post_reservation()) == (503, "store_unavailable")
    assert user.get_balance() == 0


def test_outage_at_due_renewal_leaves_pack_usable(pack_user, store, clock):
    pack_user.redeem_receipt(store.buy_plan("lunula.weekly"))
    clock.advance_time(days=7)
    store.failure = 503

    assert pack_user.post_reservation().json() == {"source": "pack", "balance": 9}


def test_outage_after_cancelled_plan_ends_returns_402(user, store, clock):
    receipt = store.buy_plan("lunula.weekly")
    store.cancel_plan(receipt)
    user.redeem_receipt(receipt)
    clock.advance_time(days=7)
    store.failure = 503

    assert get_error(user.post_reservation()) == (402, "insufficient_credits")
