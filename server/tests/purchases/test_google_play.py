from datetime import timedelta

import pytest
from sqlalchemy import select

from lunula.ledger.models import PackGrant, Subscription
from tests.helpers.api_user import get_error


@pytest.fixture
def weekly_receipt(user, google_play, clock):
    """A weekly plan, two days old, with two designs used."""
    receipt = google_play.buy_plan("lunula.weekly")
    user.redeem_receipt(receipt)
    user.create_designs(2)
    clock.advance_time(days=2)
    return receipt


def get_plan_and_balance(entitlement):
    return entitlement["plan"], entitlement["balance"]


def test_pack_grants_ten_credits_for_each_paid_unit(user, google_play):
    receipt = google_play.buy_pack(quantity=3, refundableQuantity=2)

    assert user.redeem_receipt(receipt)["packCredits"] == 20


@pytest.mark.parametrize("is_pack", [True, False])
def test_recorded_purchase_is_acknowledged(user, google_play, is_pack):
    receipt = google_play.buy_pack() if is_pack else google_play.buy_plan("lunula.monthly")

    user.redeem_receipt(receipt)

    assert google_play.is_acknowledged(receipt)


def test_test_purchases_are_granted_and_recorded_as_sandbox(user, google_play, engine):
    user.redeem_receipt(google_play.buy_pack(purchaseType=0))
    user.redeem_receipt(google_play.buy_plan("lunula.weekly", testPurchase={}))

    assert user.get_balance() == 15
    with engine.connect() as connection:
        flags = connection.execute(
            select(PackGrant.is_sandbox).union_all(select(Subscription.is_sandbox))
        )
        assert flags.scalars().all() == [True, True]


def test_pending_pack_is_granted_only_after_payment(user, google_play):
    receipt = google_play.buy_pack(purchaseState=2)

    assert get_error(user.post_receipt(receipt)) == (409, "purchase_pending")
    assert not google_play.is_acknowledged(receipt)
    google_play.get_purchase(receipt)["purchaseState"] = 0
    assert user.redeem_receipt(receipt)["balance"] == 10


def test_cancelled_pack_grants_nothing(user, google_play):
    assert user.redeem_receipt(google_play.buy_pack(purchaseState=1))["balance"] == 0


@pytest.mark.parametrize("token", ["unknown-token", "a/../../voidedpurchases?type=1"])
def test_unknown_token_grants_nothing(user, token):
    receipt = {"store": "google_play", "productId": "lunula.pack10", "token": token}

    assert get_error(user.post_receipt(receipt)) == (422, "invalid_receipt")


def test_token_of_other_product_grants_nothing(user, google_play):
    receipt = google_play.buy_pack(productId="lunula.other")

    assert get_error(user.post_receipt(receipt)) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    ("state", "expected_balance"),
    [("CANCELED", 5), ("IN_GRACE_PERIOD", 5), ("ON_HOLD", 0), ("PAUSED", 0), ("EXPIRED", 0)],
)
def test_subscription_state_decides_access(user, google_play, state, expected_balance):
    receipt = google_play.buy_plan("lunula.weekly")
    google_play.set_state(receipt, state)

    assert user.redeem_receipt(receipt)["balance"] == expected_balance


def test_payment_in_grace_period_keeps_usage(user, google_play, weekly_receipt, clock):
    renewal_time = google_play.get_expiry_time(weekly_receipt)
    line_item = google_play.get_purchase(weekly_receipt)["lineItems"][0]
    line_item["expiryTime"] = (renewal_time + timedelta(days=3)).isoformat()
    google_play.set_state(weekly_receipt, "IN_GRACE_PERIOD")
    clock.advance_time(days=6)
    user.create_design()

    google_play.renew_plan(weekly_receipt, period_start=renewal_time)

    assert user.redeem_receipt(weekly_receipt)["balance"] == 4


def test_full_price_upgrade_replaces_plan(user, google_play, weekly_receipt):
    receipt = google_play.replace_plan(weekly_receipt, "lunula.monthly", "CHARGE_FULL_PRICE")

    assert get_plan_and_balance(user.redeem_receipt(receipt)) == ("monthly", 20)
    assert google_play.is_acknowledged(receipt)


def test_days_carried_over_by_upgrade_open_no_window(user, google_play, weekly_receipt, clock):
    receipt = google_play.replace_plan(weekly_receipt, "lunula.monthly", "CHARGE_FULL_PRICE", 10)
    user.redeem_receipt(receipt)
    user.create_design()

    clock.advance_time(days=35)
    assert user.get_balance() == 19
    google_play.renew_plan(receipt)
    clock.advance_time(days=7)
    assert user.get_balance() == 20


def test_replaced_token_links_user_without_changing_plan(
    user, other_user, google_play, weekly_receipt
):
    receipt = google_play.replace_plan(weekly_receipt, "lunula.monthly", "CHARGE_FULL_PRICE")
    user.redeem_receipt(receipt)

    assert get_plan_and_balance(other_user.redeem_receipt(weekly_receipt)) == ("monthly", 20)


def test_replaced_token_posted_after_its_replacement_grants_nothing(user, google_play):
    old_receipt = google_play.buy_plan("lunula.weekly")
    user.redeem_receipt(
        google_play.buy_plan("lunula.monthly", linkedPurchaseToken=old_receipt["token"])
    )

    assert get_plan_and_balance(user.redeem_receipt(old_receipt)) == ("monthly", 20)


def test_deferred_change_takes_effect_at_renewal(user, google_play, weekly_receipt, clock):
    receipt = google_play.replace_plan(weekly_receipt, "lunula.monthly", "DEFERRED")

    entitlement = user.redeem_receipt(receipt)
    assert get_plan_and_balance(entitlement) == ("weekly", 3)
    assert entitlement["willRenew"] is True
    google_play.renew_plan(receipt)
    clock.advance_time(days=5)
    entitlement = user.get_entitlement()
    assert (entitlement["balance"], entitlement["quotaResetsAt"]) == (20, "2027-04-17T12:00:00Z")


@pytest.mark.parametrize("replacement_mode", ["WITHOUT_PRORATION", "WITH_TIME_PRORATION", None])
def test_uncharged_change_grants_nothing_until_renewal(
    user, google_play, weekly_receipt, clock, replacement_mode
):
    receipt = google_play.replace_plan(weekly_receipt, "lunula.monthly", replacement_mode)

    assert get_plan_and_balance(user.redeem_receipt(receipt)) == ("weekly", 3)
    google_play.renew_plan(receipt)
    clock.advance_time(days=5)
    assert get_plan_and_balance(user.get_entitlement()) == ("monthly", 20)


def test_time_credit_from_yearly_plan_does_not_reset_quota(user, google_play, clock):
    yearly_receipt = google_play.buy_plan("lunula.yearly")
    user.redeem_receipt(yearly_receipt)
    user.create_design()
    clock.advance_time(days=1)

    receipt = google_play.replace_plan(yearly_receipt, "lunula.monthly", "WITH_TIME_PRORATION")

    assert user.redeem_receipt(receipt)["balance"] == 19


def test_deferred_change_after_uncharged_change_does_not_reset_quota(user, google_play, clock):
    receipt = google_play.buy_plan("lunula.yearly")
    user.redeem_receipt(receipt)
    user.create_design()
    clock.advance_time(days=1)
    receipt = google_play.replace_plan(receipt, "lunula.monthly", "WITH_TIME_PRORATION")
    user.redeem_receipt(receipt)

    receipt = google_play.replace_plan(receipt, "lunula.weekly", "DEFERRED")

    assert user.redeem_receipt(receipt)["balance"] == 19


def test_uncharged_change_through_unposted_token_keeps_usage(user, google_play, weekly_receipt):
    unposted_receipt = google_play.replace_plan(
        weekly_receipt, "lunula.yearly", "WITHOUT_PRORATION"
    )
    receipt = google_play.replace_plan(unposted_receipt, "lunula.monthly", "WITHOUT_PRORATION")

    assert get_plan_and_balance(user.redeem_receipt(receipt)) == ("weekly", 3)


def test_replacement_of_token_that_store_no_longer_lists_is_granted(user, google_play):
    receipt = google_play.buy_plan("lunula.monthly", linkedPurchaseToken="expired-token")

    assert user.redeem_receipt(receipt)["balance"] == 20


def test_signing_up_again_before_expiry_keeps_usage(user, google_play, weekly_receipt):
    receipt = google_play.replace_plan(weekly_receipt, "lunula.weekly", "WITHOUT_PRORATION")
    user.redeem_receipt(weekly_receipt)

    assert user.redeem_receipt(receipt)["balance"] == 3


def test_pending_replacement_keeps_current_plan(user, google_play, weekly_receipt):
    receipt = google_play.buy_plan("lunula.monthly", linkedPurchaseToken=weekly_receipt["token"])
    google_play.set_state(receipt, "PENDING")

    assert get_error(user.post_receipt(receipt)) == (409, "purchase_pending")
    assert get_plan_and_balance(user.get_entitlement()) == ("weekly", 3)


def test_access_token_is_reused_until_it_expires(user, google_play, clock):
    user.redeem_receipt(google_play.buy_pack())
    user.redeem_receipt(google_play.buy_pack())
    assert google_play.token_request_count == 1

    clock.advance_time(hours=1)
    user.redeem_receipt(google_play.buy_pack())
    assert google_play.token_request_count == 2
