"""Purchases that a notification gave to a `publicId` before anyone posted their receipt."""

from functools import partial

import pytest

from lunula.ledger.products import Store
from tests.helpers.api_user import get_error
from tests.helpers.concurrency import run_in_parallel


@pytest.fixture(params=["pack", "plan"])
def receipt(request, client, user, app_store):
    """An unclaimed purchase of 20 credits in the account of `user`."""
    owner = {"appAccountToken": str(user.public_id)}
    if request.param == "pack":
        receipt = app_store.buy_pack(quantity=2, **owner)
    else:
        receipt = app_store.buy_plan("lunula.monthly", **owner)
    notification = app_store.create_notification("SUBSCRIBED", receipt)
    client.post("/store-notifications/app-store", json=notification).raise_for_status()
    return receipt


def test_receipt_gives_no_access_to_other_purchases_of_named_user(receipt, pack_user, other_user):
    other_user.redeem_receipt(receipt)
    other_user.redeem_receipt(receipt)

    assert (pack_user.get_balance(), other_user.get_balance()) == (10, 20)


def test_linked_order_gives_no_access_to_other_purchases_of_named_user(
    receipt, pack_user, other_user, app_store, services
):
    order_id = app_store.get_transaction(receipt)["transactionId"]

    services.purchases.link_order(Store.APP_STORE, order_id, other_user.public_id)

    assert (pack_user.get_balance(), other_user.get_balance()) == (10, 20)


def test_moved_purchase_keeps_spent_credits(receipt, user, other_user):
    user.create_designs(3)

    assert other_user.redeem_receipt(receipt)["balance"] == 17


def test_move_refunds_reservation_of_named_user(receipt, user, other_user):
    design_id = user.reserve_design()

    assert other_user.redeem_receipt(receipt)["balance"] == 20
    assert get_error(user.post_generation(design_id)) == (409, "reservation_not_found")


def test_later_notification_does_not_move_purchase_back(
    receipt, client, user, other_user, app_store
):
    other_user.redeem_receipt(receipt)

    notification = app_store.create_notification("SUBSCRIBED", receipt)
    client.post("/store-notifications/app-store", json=notification).raise_for_status()

    assert (user.get_balance(), other_user.get_balance()) == (0, 20)


@pytest.mark.parametrize("is_named_user_first", [True, False])
def test_accounts_merge_once_both_post_receipt(receipt, pack_user, other_user, is_named_user_first):
    for poster in (pack_user, other_user) if is_named_user_first else (other_user, pack_user):
        poster.redeem_receipt(receipt)

    assert (pack_user.get_balance(), other_user.get_balance()) == (30, 30)


def test_move_racing_commits_charges_each_delivered_image(receipt, user, other_user):
    generations = [partial(user.post_generation, user.reserve_design()) for _ in range(8)]

    _, *responses = run_in_parallel([partial(other_user.redeem_receipt, receipt), *generations])

    delivered_count = sum(response.status_code == 200 for response in responses)
    assert other_user.get_balance() == 20 - delivered_count
