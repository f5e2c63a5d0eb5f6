import pytest

from lunula.jobs import Job, run_job
from tests.helpers.fakes import FakeMailer


@pytest.fixture
def execute_job(services):
    return lambda job: run_job(job, services, FakeMailer())


def test_reconciliation_records_renewal_near_expiry(user, google_play, clock, execute_job):
    receipt = google_play.buy_plan("lunula.weekly")
    user.redeem_receipt(receipt)
    clock.advance_time(days=6, hours=23)
    execute_job(Job.RECONCILE_SUBSCRIPTIONS)
    google_play.renew_plan(receipt)
    clock.advance_time(minutes=30)

    execute_job(Job.RECONCILE_SUBSCRIPTIONS)

    assert user.get_entitlement()["periodEnd"] == "2027-03-24T12:00:00Z"


def test_reconciliation_finds_cancellation_within_one_day(user, google_play, clock, execute_job):
    receipt = google_play.buy_plan("lunula.yearly")
    user.redeem_receipt(receipt)
    google_play.cancel_plan(receipt)
    clock.advance_time(days=1)

    execute_job(Job.RECONCILE_SUBSCRIPTIONS)

    assert user.get_entitlement()["willRenew"] is False


def test_reconciliation_continues_after_store_failure(
    user, other_user, app_store, google_play, clock, execute_job
):
    other_user.redeem_receipt(app_store.buy_plan("lunula.yearly"))
    clock.advance_time(seconds=1)
    receipt = google_play.buy_plan("lunula.yearly")
    user.redeem_receipt(receipt)
    google_play.cancel_plan(receipt)
    app_store.failure = 500
    clock.advance_time(days=1)

    execute_job(Job.RECONCILE_SUBSCRIPTIONS)

    assert user.get_entitlement()["willRenew"] is False
    assert other_user.get_balance() == 20


def test_subscription_that_store_no_longer_lists_is_checked_once(
    user, google_play, clock, execute_job
):
    receipt = google_play.buy_plan("lunula.weekly")
    user.redeem_receipt(receipt)
    google_play.delete_purchase(receipt)
    google_play.purchase_request_count = 0

    for _ in range(2):
        clock.advance_time(days=70)
        execute_job(Job.RECONCILE_SUBSCRIPTIONS)
        assert user.post_reservation().status_code == 402

    assert google_play.purchase_request_count == 1


def test_failed_acknowledgements_are_retried(user, google_play, execute_job):
    receipts = [google_play.buy_pack(), google_play.buy_plan("lunula.weekly")]
    google_play.is_acknowledgement_failing = True
    for receipt in receipts:
        user.redeem_receipt(receipt)
    assert user.get_balance() == 15
    google_play.is_acknowledgement_failing = False

    execute_job(Job.RETRY_ACKNOWLEDGEMENTS)

    assert all(google_play.is_acknowledged(receipt) for receipt in receipts)
    assert user.get_balance() == 15


def test_voided_pack_stays_voided_when_its_receipt_is_reposted(user, google_play, execute_job):
    receipt = google_play.buy_pack()
    user.redeem_receipt(receipt)
    user.create_design()
    google_play.void_order(receipt)

    execute_job(Job.POLL_VOIDED_PURCHASES)

    assert user.get_balance() == 0
    assert user.redeem_receipt(receipt)["balance"] == 0


def test_partial_refunds_are_applied_once(user, google_play, execute_job):
    receipt = google_play.buy_pack(quantity=3)
    user.redeem_receipt(receipt)
    google_play.void_order(receipt, voidedQuantity=1)
    google_play.void_order(receipt, voidedQuantity=1)

    execute_job(Job.POLL_VOIDED_PURCHASES)
    execute_job(Job.POLL_VOIDED_PURCHASES)

    assert user.get_balance() == 10


def test_voided_current_order_ends_plan_until_next_payment(user, google_play, clock, execute_job):
    receipt = google_play.buy_plan("lunula.weekly")
    user.redeem_receipt(receipt)
    google_play.void_order(receipt)

    execute_job(Job.POLL_VOIDED_PURCHASES)

    assert user.redeem_receipt(receipt)["plan"] == "none"
    google_play.renew_plan(receipt)
    clock.advance_time(days=7)
    assert user.get_balance() == 5


def test_voided_order_from_before_plan_change_keeps_new_plan(user, google_play, execute_job):
    old_receipt = google_play.buy_plan("lunula.weekly")
    user.redeem_receipt(old_receipt)
    user.redeem_receipt(
        google_play.replace_plan(old_receipt, "lunula.monthly", "CHARGE_FULL_PRICE")
    )
    google_play.void_order(old_receipt)

    execute_job(Job.POLL_VOIDED_PURCHASES)

    assert user.get_entitlement()["plan"] == "monthly"
