from uuid import uuid4

import pytest

from lunula.errors import ApiError
from lunula.ledger.products import Store
from tests.helpers.api_user import ApiUser


def test_restore_after_reinstall_keeps_spent_pack_credits(user, other_user, google_play):
    receipt = google_play.buy_pack()
    user.redeem_receipt(receipt)
    user.create_designs(3)

    assert other_user.redeem_receipt(receipt)["packCredits"] == 7


def test_restore_after_reinstall_keeps_plan_usage(user, other_user, app_store):
    receipt = app_store.buy_plan("lunula.weekly")
    user.redeem_receipt(receipt)
    user.create_designs(4)

    assert other_user.redeem_receipt(receipt)["planUsed"] == 4


def test_one_receipt_restores_all_purchases_of_its_account(pack_user, other_user, google_play):
    receipt = google_play.buy_pack()
    pack_user.redeem_receipt(receipt)

    assert other_user.redeem_receipt(receipt)["packCredits"] == 20


def test_restore_brings_own_purchases_and_linked_users(client, google_play):
    first_user, second_user, third_user = (ApiUser(client) for _ in range(3))
    first_receipt, second_receipt = google_play.buy_pack(), google_play.buy_pack()
    first_user.redeem_receipt(first_receipt)
    second_user.redeem_receipt(second_receipt)
    third_user.redeem_receipt(second_receipt)

    second_user.redeem_receipt(first_receipt)
    third_user.create_design()

    assert [user.get_balance() for user in (first_user, second_user, third_user)] == [19] * 3


def test_reservation_survives_merge(pack_user, other_user, google_play):
    receipt = google_play.buy_pack()
    other_user.redeem_receipt(receipt)
    design_id = pack_user.reserve_design()

    pack_user.redeem_receipt(receipt)

    assert pack_user.post_generation(design_id).status_code == 200
    assert other_user.get_balance() == 19


def test_two_paid_plans_are_both_spendable(user, app_store, google_play):
    user.redeem_receipt(app_store.buy_plan("lunula.monthly"))
    entitlement = user.redeem_receipt(google_play.buy_plan("lunula.weekly"))
    assert (entitlement["plan"], entitlement["balance"]) == ("weekly", 25)

    user.create_designs(5)

    entitlement = user.get_entitlement()
    assert (entitlement["plan"], entitlement["balance"]) == ("monthly", 20)


def test_operator_links_recorded_order_that_store_no_longer_lists(
    user, other_user, google_play, services
):
    receipt = google_play.buy_pack()
    order_id = google_play.get_order_id(receipt)
    user.redeem_receipt(receipt)
    user.create_design()
    google_play.delete_purchase(receipt)

    services.purchases.link_order(Store.GOOGLE_PLAY, order_id, other_user.public_id)

    assert other_user.get_balance() == 9


def test_operator_links_google_order_that_was_never_posted(user, google_play, services):
    order_id = google_play.get_order_id(google_play.buy_pack())

    services.purchases.link_order(Store.GOOGLE_PLAY, order_id, user.public_id)

    assert user.get_balance() == 10


def test_operator_links_app_store_order_once(user, app_store, services):
    app_store.receipts_by_order_id["MK5TTTV8JH"] = [app_store.buy_pack(), app_store.buy_pack()]

    services.purchases.link_order(Store.APP_STORE, "MK5TTTV8JH", user.public_id)
    services.purchases.link_order(Store.APP_STORE, "MK5TTTV8JH", user.public_id)

    assert user.get_balance() == 20


def test_link_order_rejects_unknown_order(user, services):
    with pytest.raises(ApiError, match="has no order MISSING"):
        services.purchases.link_order(Store.APP_STORE, "MISSING", user.public_id)


def test_link_order_rejects_unknown_public_id(google_play, services):
    order_id = google_play.get_order_id(google_play.buy_pack())

    with pytest.raises(ApiError, match="matches no user"):
        services.purchases.link_order(Store.GOOGLE_PLAY, order_id, uuid4())
