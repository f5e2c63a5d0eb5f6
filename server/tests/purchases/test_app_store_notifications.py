from functools import partial

import pytest

from tests.helpers.api_user import get_error
from tests.helpers.certificates import CertificateChain
from tests.helpers.concurrency import run_in_parallel


@pytest.fixture
def post_notification(client):
    return lambda body: client.post("/store-notifications/app-store", json=body)


def test_notification_ahead_of_receipt_grants_once_to_its_owner(user, app_store, post_notification):
    receipt = app_store.buy_pack(appAccountToken=str(user.public_id))

    post_notification(app_store.create_notification("ONE_TIME_CHARGE", receipt))

    assert user.get_balance() == 10
    assert user.redeem_receipt(receipt)["balance"] == 10


def test_purchase_without_owner_waits_for_its_receipt(pack_user, app_store, post_notification):
    receipt = app_store.buy_plan("lunula.weekly")

    post_notification(app_store.create_notification("SUBSCRIBED", receipt)).raise_for_status()

    assert pack_user.get_balance() == 10
    assert pack_user.redeem_receipt(receipt)["balance"] == 15


def test_duplicate_notifications_racing_receipt_grant_once(user, app_store, post_notification):
    receipt = app_store.buy_pack(appAccountToken=str(user.public_id))
    notification = app_store.create_notification("ONE_TIME_CHARGE", receipt)

    responses = run_in_parallel(
        [partial(post_notification, notification), partial(user.post_receipt, receipt)] * 5
    )

    assert {response.status_code for response in responses} == {200}
    assert user.get_balance() == 10


def test_charge_notification_after_refund_grants_nothing(user, app_store, post_notification):
    receipt = app_store.buy_pack(appAccountToken=str(user.public_id))
    charge_notification = app_store.create_notification("ONE_TIME_CHARGE", receipt)
    app_store.refund_purchase(receipt)

    post_notification(app_store.create_notification("REFUND", receipt))
    post_notification(charge_notification).raise_for_status()

    assert user.get_balance() == 0


def test_refund_removes_only_unspent_credits_of_its_pack(user, app_store, post_notification):
    receipt = app_store.buy_pack()
    user.redeem_receipt(receipt)
    user.create_designs(3)
    user.redeem_receipt(app_store.buy_pack())
    app_store.refund_purchase(receipt)

    post_notification(app_store.create_notification("REFUND", receipt))

    assert user.get_balance() == 10


def test_credit_reserved_from_refunded_pack_is_not_returned(user, app_store, post_notification):
    receipt = app_store.buy_pack()
    user.redeem_receipt(receipt)
    design_id = user.reserve_design()
    app_store.refund_purchase(receipt)

    post_notification(app_store.create_notification("REFUND", receipt))

    assert user.get_balance() == 0
    assert user.post_refund(design_id).json()["balance"] == 0


def test_prorated_refund_removes_its_share(user, app_store, post_notification):
    receipt = app_store.buy_pack()
    user.redeem_receipt(receipt)
    app_store.refund_purchase(receipt, revocationPercentage=40_000)

    post_notification(app_store.create_notification("REFUND", receipt))

    assert user.get_balance() == 6


def test_reversed_refund_returns_unspent_credits(user, app_store, post_notification):
    receipt = app_store.buy_pack()
    user.redeem_receipt(receipt)
    user.create_design()
    app_store.refund_purchase(receipt)
    post_notification(app_store.create_notification("REFUND", receipt))
    del app_store.get_transaction(receipt)["revocationDate"]

    post_notification(app_store.create_notification("REFUND_REVERSED", receipt))

    assert user.get_balance() == 9


def test_refund_ends_plan_and_keeps_packs(pack_user, app_store, post_notification):
    receipt = app_store.buy_plan("lunula.yearly")
    pack_user.redeem_receipt(receipt)
    app_store.refund_purchase(receipt)

    post_notification(app_store.create_notification("REFUND", receipt))

    entitlement = pack_user.get_entitlement()
    assert (entitlement["plan"], entitlement["balance"]) == ("none", 10)


def test_refund_of_plan_before_upgrade_keeps_new_plan(user, app_store, post_notification, clock):
    receipt = app_store.buy_plan("lunula.weekly")
    app_store.refund_purchase(receipt)
    refund_notification = app_store.create_notification("REFUND", receipt)
    clock.advance_time(days=1)
    user.redeem_receipt(app_store.buy_plan_again(receipt, "lunula.monthly"))

    post_notification(refund_notification).raise_for_status()

    assert user.get_entitlement()["plan"] == "monthly"


def test_cancellation_turns_renewal_off(user, app_store, post_notification):
    receipt = app_store.buy_plan("lunula.monthly", environment="Sandbox")
    user.redeem_receipt(receipt)
    app_store.cancel_plan(receipt)

    post_notification(app_store.create_notification("DID_CHANGE_RENEWAL_STATUS", receipt))

    assert user.get_entitlement()["willRenew"] is False


@pytest.mark.parametrize("notification_type", ["TEST", "UNDOCUMENTED_TYPE"])
def test_notification_without_transaction_is_accepted(
    app_store, post_notification, notification_type
):
    assert post_notification(app_store.create_notification(notification_type)).status_code == 200


@pytest.mark.parametrize(
    "options", [{"chain": CertificateChain()}, {"bundleId": "com.example.other"}, {"appAppleId": 1}]
)
def test_unverified_notification_grants_nothing(user, app_store, post_notification, options):
    receipt = app_store.buy_pack(appAccountToken=str(user.public_id))

    response = post_notification(app_store.create_notification("SUBSCRIBED", receipt, **options))

    assert get_error(response) == (400, "invalid_notification")
    assert user.get_balance() == 0


def test_store_outage_makes_apple_retry(app_store, post_notification):
    notification = app_store.create_notification("ONE_TIME_CHARGE", app_store.buy_pack())
    app_store.failure = 500

    assert get_error(post_notification(notification)) == (503, "store_unavailable")
