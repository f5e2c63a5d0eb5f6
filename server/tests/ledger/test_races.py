from collections import Counter
from functools import partial
from uuid import uuid4

from lunula.errors import ApiError
from tests.helpers.api_user import ApiUser
from tests.helpers.concurrency import run_in_parallel


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def is_successful(function, *arguments):
    try:
        function(*arguments)
    except ApiError:
        return False
    return True


def test_parallel_reserves_against_one_pack_credit_give_one_success(pack_user):
    pack_user.create_designs(9)

    responses = run_in_parallel([pack_user.post_reservation] * 50)

    assert count_statuses(responses) == {200: 1, 402: 49}


def test_linked_users_reserving_in_parallel_share_one_plan(user, other_user, google_play):
    receipt = google_play.buy_plan("lunula.weekly")
    user.redeem_receipt(receipt)
    other_user.redeem_receipt(receipt)

    responses = run_in_parallel([user.post_reservation, other_user.post_reservation] * 10)

    assert count_statuses(responses) == {200: 5, 402: 15}


def test_parallel_reserves_of_one_design_hold_one_credit(pack_user):
    responses = run_in_parallel([partial(pack_user.post_reservation, uuid4())] * 20)

    assert count_statuses(responses) == {200: 20}
    assert pack_user.get_balance() == 9


def test_receipt_posted_in_parallel_by_two_users_grants_once(user, other_user, google_play):
    receipt = google_play.buy_pack()

    responses = run_in_parallel(
        [partial(user.post_receipt, receipt), partial(other_user.post_receipt, receipt)] * 10
    )
    user.create_design()

    assert count_statuses(responses) == {200: 20}
    assert (user.get_balance(), other_user.get_balance()) == (9, 9)


def test_refund_racing_commit_ends_in_exactly_one(user, google_play, services):
    user.redeem_receipt(google_play.buy_pack(quantity=3))
    commit_count = 0

    for _ in range(25):
        design_id = user.reserve_design()
        attempt = services.ledger.get_attempt(user.public_id, design_id)
        is_committed, is_refunded = run_in_parallel(
            [
                partial(is_successful, services.ledger.commit_credit, attempt, b"digest"),
                partial(is_successful, services.ledger.refund_credit, user.public_id, design_id),
            ]
        )
        assert is_committed != is_refunded
        commit_count += is_committed

    assert user.get_balance() == 30 - commit_count


def test_crossing_restores_during_generation_lose_no_credit(client, google_play):
    users = [ApiUser(client) for _ in range(4)]
    receipts = [google_play.buy_pack() for _ in users]
    for user, receipt in zip(users, receipts, strict=True):
        user.redeem_receipt(receipt)
    restores = [partial(user.redeem_receipt, receipt) for user in users for receipt in receipts]

    run_in_parallel(restores + [partial(user.create_designs, 3) for user in users])

    assert [user.get_balance() for user in users] == [28] * 4
