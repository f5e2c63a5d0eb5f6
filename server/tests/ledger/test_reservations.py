from uuid import uuid4

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from lunula.errors import ApiError
from lunula.ledger.models import PackGrant
from tests.helpers.api_user import get_error


def test_new_user_has_empty_entitlement(user):
    assert user.get_entitlement() == {
        "publicId": str(user.public_id),
        "plan": "none",
        "periodStart": None,
        "periodEnd": None,
        "quotaResetsAt": None,
        "willRenew": False,
        "isInGracePeriod": False,
        "planUsed": 0,
        "planLimit": 0,
        "packCredits": 0,
        "balance": 0,
    }


def test_reserve_at_zero_balance_returns_402(user):
    assert get_error(user.post_reservation()) == (402, "insufficient_credits")


def test_reserve_returns_source_and_remaining_balance(pack_user):
    assert pack_user.post_reservation().json() == {"source": "pack", "balance": 9}


def test_repeated_reserve_holds_one_credit(pack_user):
    design_id = pack_user.reserve_design()

    assert pack_user.post_reservation(design_id).json() == {"source": "pack", "balance": 9}


def test_design_ids_of_different_users_are_independent(pack_user, other_user):
    design_id = pack_user.reserve_design()

    other_user.post_refund(design_id).raise_for_status()

    assert get_error(other_user.post_generation(design_id)) == (409, "reservation_not_found")
    assert pack_user.get_balance() == 9


def test_plan_is_spent_before_pack(pack_user, google_play):
    pack_user.redeem_receipt(google_play.buy_plan("lunula.weekly"))
    pack_user.create_designs(4)

    assert pack_user.post_reservation().json() == {"source": "plan", "balance": 10}
    assert pack_user.post_reservation().json() == {"source": "pack", "balance": 9}


def test_packs_stack_and_do_not_expire(pack_user, google_play, clock):
    pack_user.redeem_receipt(google_play.buy_pack())
    pack_user.create_designs(11)
    clock.advance_time(days=3650)

    assert pack_user.get_entitlement()["packCredits"] == 9


def test_repeated_refund_returns_one_credit(pack_user):
    design_id = pack_user.reserve_design()

    pack_user.post_refund(design_id)

    assert pack_user.post_refund(design_id).json()["balance"] == 10


def test_refund_of_unknown_design_changes_nothing(pack_user):
    assert pack_user.post_refund(uuid4()).json()["balance"] == 10


def test_refund_after_commit_returns_409(pack_user):
    design_id = pack_user.create_design()

    assert get_error(pack_user.post_refund(design_id)) == (409, "already_committed")
    assert pack_user.get_balance() == 9


def test_refund_returns_credit_to_pack_although_plan_was_bought(pack_user, google_play):
    design_id = pack_user.reserve_design()
    pack_user.redeem_receipt(google_play.buy_plan("lunula.weekly"))

    entitlement = pack_user.post_refund(design_id).json()

    assert (entitlement["packCredits"], entitlement["planUsed"]) == (10, 0)


def test_refund_does_not_add_credit_to_next_window(user, google_play, clock):
    user.redeem_receipt(google_play.buy_plan("lunula.yearly"))
    clock.advance_time(days=31, seconds=-10)
    design_id = user.reserve_design()
    clock.advance_time(seconds=20)
    user.create_design()

    assert user.post_refund(design_id).json()["balance"] == 19


def test_refund_after_plan_change_does_not_add_credit_to_new_plan(user, google_play, clock):
    receipt = google_play.buy_plan("lunula.weekly")
    user.redeem_receipt(receipt)
    design_id = user.reserve_design()
    clock.advance_time(seconds=10)
    user.redeem_receipt(google_play.replace_plan(receipt, "lunula.monthly", "CHARGE_FULL_PRICE"))
    user.create_design()

    assert user.post_refund(design_id).json()["balance"] == 19


def test_reservation_stops_counting_after_90_seconds(pack_user, clock):
    pack_user.reserve_design()

    clock.advance_time(seconds=89)
    assert pack_user.get_balance() == 9
    clock.advance_time(seconds=1)
    assert pack_user.get_balance() == 10


def test_expired_design_can_be_reserved_again(pack_user, clock):
    design_id = pack_user.reserve_design()
    clock.advance_time(seconds=90)

    pack_user.post_reservation(design_id).raise_for_status()

    assert pack_user.post_generation(design_id).status_code == 200
    assert pack_user.get_balance() == 9


def test_process_with_slower_clock_cannot_commit_reused_credit(pack_user, services, clock):
    attempt = services.ledger.get_attempt(pack_user.public_id, pack_user.reserve_design())
    clock.advance_time(seconds=90)
    pack_user.reserve_design()
    clock.advance_time(seconds=-5)

    with pytest.raises(ApiError, match="has no reservation"):
        services.ledger.commit_credit(attempt, b"digest")


@pytest.mark.usefixtures("pack_user")
def test_database_rejects_overspent_pack(engine):
    with engine.begin() as connection, pytest.raises(IntegrityError, match="spent_credits"):
        connection.execute(update(PackGrant).values(spent_credits=11))
