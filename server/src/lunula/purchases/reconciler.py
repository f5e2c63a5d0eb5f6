"""Decides which recorded purchases to check with their store, for requests and for the worker."""

from collections.abc import Sequence
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, func, or_, select, update

from lunula.clock import Clock
from lunula.database import SessionFactory
from lunula.errors import ApiError
from lunula.ledger.accounts import select_account_id
from lunula.ledger.models import PackGrant, Purchase, Subscription
from lunula.purchases.service import PurchaseService
from lunula.purchases.verifier import StoreUnavailableError

# Both stores stop retrying a failed renewal within 60 days.
RECOVERY_PERIOD = timedelta(days=60)
DUE_RENEWAL_CHECK_INTERVAL = timedelta(minutes=1)
REFUSAL_CHECK_INTERVAL = timedelta(seconds=5)
NEAR_EXPIRY_MARGIN = timedelta(hours=1)
ROUTINE_CHECK_INTERVAL = timedelta(days=1)
BATCH_SIZE = 1000

CAN_RENEW = Subscription.checked_at < Subscription.expires_at + RECOVERY_PERIOD

PurchaseT = TypeVar("PurchaseT", bound=Purchase)

logger = structlog.get_logger()


class Reconciler:
    def __init__(self, session_factory: SessionFactory, purchases: PurchaseService, clock: Clock):
        self._session_factory = session_factory
        self._purchases = purchases
        self._clock = clock

    def refresh_due_renewals(self, user_id: UUID) -> None:
        """Check the user's subscriptions that should have renewed by now. Ignores an outage."""
        retry_time = self._clock() - DUE_RENEWAL_CHECK_INTERVAL
        for subscription in self._find_expired_subscriptions(
            user_id,
            or_(Subscription.will_renew, Subscription.checked_at < Subscription.expires_at),
            Subscription.check_attempted_at < func.greatest(Subscription.expires_at, retry_time),
        ):
            self._refresh_subscription(subscription)

    def refresh_expired_subscriptions(self, user_id: UUID) -> bool:
        """Check the user's expired subscriptions before a design is refused.

        Return False if the store gave no answer for one that is set to renew.
        """
        retry_time = self._clock() - REFUSAL_CHECK_INTERVAL
        subscriptions = self._find_expired_subscriptions(
            user_id, Subscription.checked_at < func.greatest(Subscription.expires_at, retry_time)
        )
        unchecked = [item for item in subscriptions if not self._refresh_subscription(item)]
        return not any(item.will_renew for item in unchecked)

    def reconcile_subscriptions(self) -> None:
        """Check each subscription that is near its expiry, and every other one daily."""
        now = self._clock()
        for subscription in self._find_purchases(
            Subscription,
            CAN_RENEW,
            or_(
                Subscription.expires_at.between(now - NEAR_EXPIRY_MARGIN, now + NEAR_EXPIRY_MARGIN),
                Subscription.check_attempted_at <= now - ROUTINE_CHECK_INTERVAL,
            ),
        ):
            self._refresh_subscription(subscription)

    def retry_acknowledgements(self) -> None:
        """Fetch each unacknowledged purchase again. Recording its state acknowledges it."""
        for subscription in self._find_purchases(
            Subscription, Subscription.needs_acknowledgement.is_(True), CAN_RENEW
        ):
            self._refresh_subscription(subscription)
        for pack in self._find_purchases(PackGrant, PackGrant.needs_acknowledgement.is_(True)):
            try:
                self._purchases.refresh_purchase(pack)
            except ApiError as error:
                _log_check_failure(pack, error)

    def _find_expired_subscriptions(
        self, user_id: UUID, *conditions: ColumnElement[bool]
    ) -> Sequence[Subscription]:
        return self._find_purchases(
            Subscription,
            Subscription.account_id == select_account_id(user_id),
            Subscription.expires_at <= self._clock(),
            CAN_RENEW,
            *conditions,
        )

    def _find_purchases(
        self, model: type[PurchaseT], *conditions: ColumnElement[bool]
    ) -> Sequence[PurchaseT]:
        with self._session_factory() as session:
            return session.scalars(
                select(model).where(*conditions).order_by(model.checked_at).limit(BATCH_SIZE)
            ).all()

    def _refresh_subscription(self, subscription: Subscription) -> bool:
        """Return False if the store is unavailable."""
        try:
            self._purchases.refresh_purchase(subscription)
        except ApiError as error:
            _log_check_failure(subscription, error)
            has_answer = not isinstance(error, StoreUnavailableError)
            self._record_failed_check(subscription, has_answer)
            return has_answer
        return True

    def _record_failed_check(self, subscription: Subscription, has_answer: bool) -> None:
        """A rejection, such as Google's for a long-expired token, counts as a completed check."""
        now = self._clock()
        with self._session_factory.begin() as session:
            session.execute(
                update(Subscription)
                .where(Subscription.id == subscription.id)
                .values(
                    check_attempted_at=now,
                    checked_at=now if has_answer else Subscription.checked_at,
                )
            )


def _log_check_failure(purchase: Purchase, error: ApiError) -> None:
    logger.warning("store_check_failed", purchase_id=str(purchase.id), reason=error.message)
