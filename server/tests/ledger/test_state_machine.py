"""Compares the ledger with an independent model over random sequences of operations."""

from contextlib import suppress
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

import pytest
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from lunula.errors import ApiError, ErrorCode
from lunula.purchases.schemas import Receipt

USER_COUNT = 3
WEEK = timedelta(weeks=1)
RESERVATION_TIMEOUT = timedelta(seconds=90)

user_indexes = st.integers(0, USER_COUNT - 1)
selection_indexes = st.integers(0, 20)
design_steps = st.tuples(selection_indexes, st.sampled_from(["commit", "wait", "refund", "retry"]))


@dataclass(eq=False)
class Grant:
    """A pack, or one quota window of a weekly plan."""

    receipt: dict
    owner_id: UUID
    credits: int
    lapses_at: datetime | None = None
    will_renew: bool = False
    is_revoked: bool = False
    spent_credits: int = 0
    reservation_deadlines: dict = field(default_factory=dict)

    @property
    def unused_credits(self):
        return self.credits - self.spent_credits - len(self.reservation_deadlines)

    def has_lapsed(self, now):
        return self.lapses_at is not None and self.lapses_at <= now


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, services, google_play, clock):
        super().__init__()
        self.services, self.google_play, self.clock = services, google_play, clock
        self.user_ids = [services.users.create_user().public_id for _ in range(USER_COUNT)]
        self.linked_ids = {user_id: frozenset([user_id]) for user_id in self.user_ids}
        self.grants = []
        self.attempts = []
        self.committed_keys = set()

    @initialize()
    def spend_first_purchases(self):
        """Hypothesis turns random rules off in each run, so every run starts with some usage."""
        self.buy_plan(0)
        self.buy_pack(1)
        for user_index in (0, 1):
            self.start_designs(user_index, [(0, "commit"), (1, "wait")])

    @rule(user_index=user_indexes)
    def buy_pack(self, user_index):
        receipt = self.google_play.buy_pack()
        self.redeem_receipt(self.user_ids[user_index], receipt)
        self.grants.append(Grant(receipt, self.user_ids[user_index], 10))

    @rule(user_index=user_indexes)
    def buy_plan(self, user_index):
        self.advance_time(timedelta(seconds=1))  # Distinct anchors fix the spending order.
        receipt = self.google_play.buy_plan("lunula.weekly")
        self.redeem_receipt(self.user_ids[user_index], receipt)
        self.grants.append(Grant(receipt, self.user_ids[user_index], 5, self.clock() + WEEK, True))

    @rule(user_index=user_indexes, index=selection_indexes)
    def restore_purchase(self, user_index, index):
        user_id, grant = self.user_ids[user_index], self.grants[index % len(self.grants)]
        self.redeem_receipt(user_id, grant.receipt)
        linked_ids = self.linked_ids[user_id] | self.linked_ids[grant.owner_id]
        self.linked_ids.update(dict.fromkeys(linked_ids, linked_ids))

    @rule(index=selection_indexes)
    def cancel_plan_or_revoke_pack(self, index):
        grant = self.grants[index % len(self.grants)]
        if grant.lapses_at is None:
            self.google_play.void_order(grant.receipt)
            self.services.purchases.poll_voided_purchases()
            self.google_play.clear_voided_orders()
            grant.is_revoked = True
        elif grant.will_renew:
            self.google_play.cancel_plan(grant.receipt)
            grant.will_renew = False

    @rule(user_index=user_indexes, designs=st.lists(design_steps, min_size=1, max_size=8))
    def start_designs(self, user_index, designs):
        for design_number, next_step in designs:
            attempt_count = len(self.attempts)
            self.reserve_credit((self.user_ids[user_index], UUID(int=design_number)))
            if len(self.attempts) > attempt_count and next_step != "wait":
                self.settle_attempt(0, next_step)

    @precondition(lambda self: self.attempts)
    @rule(index=selection_indexes, step=st.sampled_from(["commit", "refund", "retry"]))
    def settle_attempt(self, index, step):
        """Act on any earlier attempt, newest first, whether or not it is still live."""
        attempt, deadline = self.attempts[-1 - index % len(self.attempts)]
        key = (attempt.user_id, attempt.design_id)
        if step in ("refund", "retry"):
            self.refund_credit(key)
        if step == "retry":
            self.reserve_credit(key)
        if step in ("commit", "retry"):
            self.commit_credit(key, attempt, deadline)

    @rule(duration=st.sampled_from([timedelta(seconds=50), timedelta(days=4), timedelta(days=15)]))
    def advance_time(self, duration):
        self.clock.now += duration
        # A renewal appends the next window, which this loop then visits too.
        for grant in self.grants:
            for key, deadline in list(grant.reservation_deadlines.items()):
                if deadline <= self.clock():
                    del grant.reservation_deadlines[key]
            if grant.will_renew and grant.has_lapsed(self.clock()):
                grant.will_renew = False
                self.google_play.renew_plan(grant.receipt)
                self.grants.append(
                    Grant(grant.receipt, grant.owner_id, 5, grant.lapses_at + WEEK, True)
                )

    @invariant()
    def verify_credits_are_conserved(self):
        for linked_ids in set(self.linked_ids.values()):
            grants = [grant for grant in self.grants if grant.owner_id in linked_ids]
            granted = sum(grant.credits for grant in grants)
            reserved = sum(len(grant.reservation_deadlines) for grant in grants)
            spent = sum(grant.spent_credits for grant in grants)
            lapsed = sum(grant.unused_credits for grant in grants if grant.has_lapsed(self.clock()))
            revoked = sum(grant.unused_credits for grant in grants if grant.is_revoked)
            for user_id in linked_ids:
                self.services.reconciler.refresh_due_renewals(user_id)
                remaining = self.services.ledger.get_entitlement(user_id).balance
                assert granted == remaining + reserved + spent + lapsed + revoked

    def reserve_credit(self, key):
        is_held = key in self.committed_keys or self.find_reserved_grant(key)
        grant = self.find_spendable_grant(key[0])
        if not is_held and grant is None:
            with pytest.raises(ApiError) as error:
                self.services.designs.reserve_design(*key)
            assert error.value.code is ErrorCode.INSUFFICIENT_CREDITS
            return
        reservation = self.services.designs.reserve_design(*key)
        if not is_held:
            assert reservation.source == ("plan" if grant.lapses_at else "pack")
            deadline = grant.reservation_deadlines[key] = self.clock() + RESERVATION_TIMEOUT
            self.attempts.append((self.services.ledger.get_attempt(*key), deadline))

    def commit_credit(self, key, attempt, deadline):
        grant = self.find_reserved_grant(key)
        is_current = grant is not None and grant.reservation_deadlines[key] is deadline
        is_charged = False
        with suppress(ApiError):
            is_charged = self.services.ledger.commit_credit(attempt, b"digest")
        assert is_charged == is_current
        if is_charged:
            del grant.reservation_deadlines[key]
            grant.spent_credits += 1
            self.committed_keys.add(key)

    def refund_credit(self, key):
        if key in self.committed_keys:
            with pytest.raises(ApiError, match="is committed"):
                self.services.ledger.refund_credit(*key)
            return
        self.services.ledger.refund_credit(*key)
        if grant := self.find_reserved_grant(key):
            del grant.reservation_deadlines[key]

    def redeem_receipt(self, user_id, receipt):
        self.services.purchases.redeem_receipt(user_id, Receipt.model_validate(receipt))

    def find_reserved_grant(self, key):
        return next((grant for grant in self.grants if key in grant.reservation_deadlines), None)

    def find_spendable_grant(self, user_id):
        grants = [
            grant
            for grant in self.grants
            if grant.owner_id in self.linked_ids[user_id]
            and grant.unused_credits > 0
            and not (grant.is_revoked or grant.has_lapsed(self.clock()))
        ]
        windows = [grant for grant in grants if grant.lapses_at]
        windows.sort(key=lambda window: window.lapses_at)
        return next(iter(windows or grants), None)


def test_granted_credits_equal_remaining_reserved_spent_lapsed_and_revoked(
    services, google_play, clock
):
    run_state_machine_as_test(
        lambda: LedgerMachine(services, google_play, clock),
        settings=settings(
            max_examples=15,
            stateful_step_count=20,
            derandomize=True,
            database=None,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
