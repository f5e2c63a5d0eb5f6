"""Reserve, commit and refund. Each is one transaction under the billing account's row lock."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from lunula.clock import Clock
from lunula.database import SessionFactory
from lunula.errors import ApiError, ErrorCode
from lunula.ledger.accounts import get_account_id, lock_user_account, notify_account_users
from lunula.ledger.balance import IS_RESERVED, Balance, get_balance
from lunula.ledger.entitlement import build_entitlement
from lunula.ledger.models import PackGrant, UsageEvent, UsageStatus
from lunula.ledger.schemas import Entitlement, Reservation
from lunula.users.models import User

RESERVATION_TIMEOUT_SECONDS = 90


@dataclass(frozen=True)
class Attempt:
    """One reservation of a design, as a generation request found it."""

    user_id: UUID
    design_id: UUID
    number: int
    committed_digest: bytes | None
    """The digest of the request that paid for the design, if one has."""

    def verify_digest(self, request_digest: bytes) -> None:
        if self.committed_digest not in (None, request_digest):
            raise ApiError(
                ErrorCode.DESIGN_CONFLICT,
                f"designId {self.design_id} was committed with a different image or options",
            )


class Ledger:
    def __init__(self, session_factory: SessionFactory, clock: Clock):
        self._session_factory = session_factory
        self._clock = clock

    def get_entitlement(self, user_id: UUID) -> Entitlement:
        with self._session_factory() as session:
            # One snapshot for all queries, so that the read needs no lock.
            session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            balance = get_balance(session, get_account_id(session, user_id), self._clock())
            return build_entitlement(user_id, balance)

    def reserve_credit(self, user_id: UUID, design_id: UUID) -> Reservation:
        """Reserve one credit, unless the design already holds one."""
        with self._session_factory.begin() as session:
            account_id = lock_user_account(session, user_id)
            now = self._clock()
            _refund_expired_reservations(session, account_id, now)
            balance = get_balance(session, account_id, now)
            event = session.get(UsageEvent, (user_id, design_id))
            if event is not None and event.is_counted(now):
                return Reservation(source=event.source, balance=balance.total_credits)
            if balance.total_credits == 0:
                raise ApiError(ErrorCode.INSUFFICIENT_CREDITS, "balance is 0")

            if event is None:
                event = UsageEvent(user_id=user_id, design_id=design_id, attempt_number=0)
            event.attempt_number += 1
            event.status = UsageStatus.RESERVED
            event.expires_at = now + timedelta(seconds=RESERVATION_TIMEOUT_SECONDS)
            _assign_credit_source(event, balance)
            session.add(event)
            notify_account_users(session, account_id)
            return Reservation(source=event.source, balance=balance.total_credits - 1)

    def get_attempt(self, user_id: UUID, design_id: UUID) -> Attempt:
        """Return the design's live reservation or its commit."""
        with self._session_factory() as session:
            event = session.get(UsageEvent, (user_id, design_id))
        if event is None or not event.is_counted(self._clock()):
            raise _create_reservation_error(design_id)
        return _to_attempt(event)

    def commit_credit(self, attempt: Attempt, request_digest: bytes) -> bool:
        """Spend the reserved credit. Return False if the same request has already spent it."""
        with self._session_factory.begin() as session:
            lock_user_account(session, attempt.user_id)
            event = session.get_one(UsageEvent, (attempt.user_id, attempt.design_id))
            if event.status is UsageStatus.COMMITTED:
                _to_attempt(event).verify_digest(request_digest)
                return False
            if event.attempt_number != attempt.number or not event.is_counted(self._clock()):
                raise _create_reservation_error(attempt.design_id)

            event.status = UsageStatus.COMMITTED
            event.request_digest = request_digest
            if event.pack_grant_id is not None:
                session.get_one(PackGrant, event.pack_grant_id).spent_credits += 1
            return True

    def refund_credit(self, user_id: UUID, design_id: UUID) -> None:
        """Refund the design's reservation, if it has one."""
        with self._session_factory.begin() as session:
            account_id = lock_user_account(session, user_id)
            event = session.get(UsageEvent, (user_id, design_id))
            if event is None:
                return
            if event.status is UsageStatus.COMMITTED:
                raise ApiError(ErrorCode.ALREADY_COMMITTED, f"designId {design_id} is committed")
            event.status = UsageStatus.REFUNDED
            notify_account_users(session, account_id)

    def refund_attempt(self, attempt: Attempt) -> None:
        """Refund a failed attempt, unless the design was committed or reserved again since."""
        with self._session_factory.begin() as session:
            account_id = lock_user_account(session, attempt.user_id)
            event = session.get_one(UsageEvent, (attempt.user_id, attempt.design_id))
            if event.status is UsageStatus.RESERVED and event.attempt_number == attempt.number:
                event.status = UsageStatus.REFUNDED
                notify_account_users(session, account_id)


def _refund_expired_reservations(session: Session, account_id: UUID, now: datetime) -> None:
    """Store the expiry before the credit is reused, so that a slower clock cannot commit it."""
    account_user_ids = select(User.id).where(User.account_id == account_id)
    session.execute(
        update(UsageEvent)
        .where(UsageEvent.user_id.in_(account_user_ids), IS_RESERVED, UsageEvent.expires_at <= now)
        .values(status=UsageStatus.REFUNDED)
        .execution_options(synchronize_session=False)
    )


def _assign_credit_source(event: UsageEvent, balance: Balance) -> None:
    allowance = balance.spendable_allowance
    if allowance is None:
        event.subscription_id = None
        event.window_start = None
        event.pack_grant_id = next(iter(balance.credits_by_pack_id))
    else:
        event.subscription_id = allowance.subscription.id
        event.window_start = allowance.window.start
        event.pack_grant_id = None


def _to_attempt(event: UsageEvent) -> Attempt:
    return Attempt(event.user_id, event.design_id, event.attempt_number, event.request_digest)


def _create_reservation_error(design_id: UUID) -> ApiError:
    return ApiError(
        ErrorCode.RESERVATION_NOT_FOUND,
        f"designId {design_id} has no reservation, or it was refunded or has expired",
    )
