import jwt
import pytest
from sqlalchemy import select

from lunula.ledger.models import PackGrant
from lunula.ledger.products import ProductId, Store
from tests.helpers.api_user import get_error
from tests.helpers.certificates import CertificateChain

INVALID_RECEIPT = (422, "invalid_receipt")


def test_pack_grants_ten_credits_for_each_unit(user, app_store):
    assert user.redeem_receipt(app_store.buy_pack(quantity=3))["packCredits"] == 30


def test_sandbox_purchase_is_granted_and_recorded_as_sandbox(user, app_store, engine):
    assert user.redeem_receipt(app_store.buy_pack(environment="Sandbox"))["balance"] == 10
    with engine.connect() as connection:
        assert connection.scalar(select(PackGrant.is_sandbox)) is True


def test_sandbox_transaction_id_does_not_match_production_purchase(user, other_user, app_store):
    user.redeem_receipt(app_store.buy_pack(originalTransactionId="7", quantity=2))

    sandbox_receipt = app_store.buy_pack(originalTransactionId="7", environment="Sandbox")

    assert other_user.redeem_receipt(sandbox_receipt)["balance"] == 10
    assert user.get_balance() == 20


def test_receipt_signed_by_other_root_grants_nothing(user, app_store):
    receipt = app_store.buy_pack()
    receipt["token"] = CertificateChain().sign_payload(app_store.get_transaction(receipt))

    assert get_error(user.post_receipt(receipt)) == INVALID_RECEIPT
    assert user.get_balance() == 0


def test_receipt_with_altered_payload_grants_nothing(user, app_store):
    receipt = app_store.buy_pack()
    header, _, signature = receipt["token"].split(".")
    other_payload = app_store.buy_pack(quantity=9)["token"].split(".")[1]
    receipt["token"] = f"{header}.{other_payload}.{signature}"

    assert get_error(user.post_receipt(receipt)) == INVALID_RECEIPT


def test_unsigned_receipt_grants_nothing(user, app_store):
    receipt = app_store.buy_pack(environment="Xcode")
    receipt["token"] = jwt.encode(app_store.get_transaction(receipt), None, "none")

    assert get_error(user.post_receipt(receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Xcode"},
        {"quantity": 0},
        {"inAppOwnershipType": "FAMILY_SHARED"},
    ],
)
def test_receipt_with_invalid_field_grants_nothing(user, app_store, fields):
    assert get_error(user.post_receipt(app_store.buy_pack(**fields))) == INVALID_RECEIPT
    assert user.get_balance() == 0


def test_receipt_for_unknown_product_grants_nothing(user, app_store):
    receipt = app_store.buy_plan("lunula.weekly", productId="lunula.unknown")

    assert (
        get_error(user.post_receipt({**receipt, "productId": "lunula.weekly"})) == INVALID_RECEIPT
    )


def test_pack_receipt_posted_as_plan_grants_nothing(user, app_store):
    receipt = {**app_store.buy_pack(), "productId": "lunula.yearly"}

    assert get_error(user.post_receipt(receipt)) == INVALID_RECEIPT


def test_store_decides_plan_rather_than_posted_product_id(user, app_store):
    receipt = {**app_store.buy_plan("lunula.weekly"), "productId": "lunula.yearly"}

    assert user.redeem_receipt(receipt)["plan"] == "weekly"


@pytest.mark.parametrize("is_pack", [True, False])
def test_receipt_signed_before_refund_grants_nothing(user, app_store, is_pack):
    receipt = app_store.buy_pack() if is_pack else app_store.buy_plan("lunula.yearly")
    app_store.refund_purchase(receipt)

    assert user.redeem_receipt(receipt)["balance"] == 0


def test_upgrade_sets_anchor(user, app_store, clock):
    receipt = app_store.buy_plan("lunula.weekly")
    user.redeem_receipt(receipt)
    user.create_designs(2)
    clock.advance_time(days=2)

    entitlement = user.redeem_receipt(app_store.buy_plan_again(receipt, "lunula.monthly"))

    assert (entitlement["balance"], entitlement["quotaResetsAt"]) == (20, "2027-04-12T12:00:00Z")


def test_receipt_from_before_upgrade_keeps_new_plan_and_usage(user, app_store, clock):
    old_receipt = app_store.buy_plan("lunula.weekly")
    clock.advance_time(days=2)
    user.redeem_receipt(app_store.buy_plan_again(old_receipt, "lunula.monthly"))
    user.create_design()
    clock.advance_time(days=1)

    entitlement = user.redeem_receipt(old_receipt)

    assert (entitlement["plan"], entitlement["balance"]) == ("monthly", 19)


def test_downgrade_takes_effect_at_renewal(user, app_store, clock):
    receipt = app_store.buy_plan("lunula.monthly")
    user.redeem_receipt(receipt)
    clock.advance_time(days=31)
    app_store.renew_plan(receipt, "lunula.weekly")

    entitlement = user.get_entitlement()

    assert (entitlement["balance"], entitlement["quotaResetsAt"]) == (5, "2027-04-17T12:00:00Z")


def test_downgrade_that_is_billed_early_keeps_plan_until_period_end(user, app_store, clock):
    receipt = app_store.buy_plan("lunula.monthly")
    user.redeem_receipt(receipt)
    clock.advance_time(days=30, hours=1)
    app_store.renew_plan(receipt, "lunula.weekly")

    assert user.redeem_receipt(receipt)["balance"] == 20
    clock.advance_time(hours=23)
    assert user.get_balance() == 5


def test_purchase_soon_after_refund_opens_new_window(user, app_store, clock):
    receipt = app_store.buy_plan("lunula.weekly")
    user.redeem_receipt(receipt)
    user.create_designs(5)
    app_store.refund_purchase(receipt)
    clock.advance_time(minutes=5)

    assert user.redeem_receipt(app_store.buy_plan_again(receipt))["balance"] == 5


def test_grace_period_serves_until_its_end(user, app_store, clock):
    receipt = app_store.buy_plan("lunula.weekly")
    user.redeem_receipt(receipt)
    app_store.start_grace_period(receipt, days=6)

    clock.advance_time(days=8)
    entitlement = user.get_entitlement()
    assert (entitlement["isInGracePeriod"], entitlement["balance"]) == (True, 5)
    clock.advance_time(days=5)
    assert user.get_entitlement()["plan"] == "none"


def test_payment_in_grace_period_keeps_usage(user, app_store, clock):
    receipt = app_store.buy_plan("lunula.weekly")
    user.redeem_receipt(receipt)
    app_store.start_grace_period(receipt, days=6)
    clock.advance_time(days=8)
    user.create_designs(2)

    app_store.renew_plan(receipt)

    entitlement = user.redeem_receipt(receipt)
    assert (entitlement["isInGracePeriod"], entitlement["balance"]) == (False, 3)


def test_slow_store_response_does_not_overwrite_newer_state(
    user, app_store, store_verifiers, services, clock
):
    receipt = app_store.buy_pack()
    stale_time = clock()
    stale_state = store_verifiers[Store.APP_STORE].verify_receipt(ProductId.PACK, receipt["token"])
    clock.advance_time(seconds=1)
    app_store.refund_purchase(receipt)
    user.redeem_receipt(receipt)

    services.purchases.record_state(stale_state, stale_time)

    assert user.get_balance() == 0
