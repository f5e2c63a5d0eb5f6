from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import select, update

from lunula.clock import Clock
from lunula.database import SessionFactory
from lunula.errors import ApiError, ErrorCode
from lunula.ledger.accounts import notify_account_users
from lunula.ledger.models import PackGrant, Purchase, Subscription
from lunula.ledger.products import Store
from lunula.purchases.recording import (
    is_linked_to_recorded_purchase,
    link_user,
    lock_purchases,
    record_purchase,
)
from lunula.purchases.schemas import Receipt
from lunula.purchases.verifier import InvalidReceiptError, PurchaseState, StoreVerifier
from lunula.purchases.voided_purchases import apply_voided_purchases
from lunula.users.models import User

logger = structlog.get_logger()


class PurchaseService:
    """Asks a store for a purchase's state, then records it in a separate transaction."""

    def __init__(
        self,
        session_factory: SessionFactory,
        store_verifiers: Mapping[Store, StoreVerifier],
        clock: Clock,
    ):
        self._session_factory = session_factory
        self._store_verifiers = store_verifiers
        self._clock = clock

    def redeem_receipt(self, user_id: UUID, receipt: Receipt) -> None:
        checked_at = self._clock()
        verifier = self._store_verifiers[receipt.store]
        state = verifier.verify_receipt(receipt.product_id, receipt.token)
        for item in (*self._fetch_unrecorded_predecessors(state), state):
            self.record_state(item, checked_at, user_id)

    def apply_notification(self, store: Store, signed_payload: str) -> None:
        """Record the purchase's current state, so that order and duplicates do not matter."""
        checked_at = self._clock()
        state = self._store_verifiers[store].verify_notification(signed_payload)
        if state is not None:
            self.record_state(state, checked_at)

    def refresh_purchase(self, purchase: Purchase) -> None:
        checked_at = self._clock()
        self.record_state(self._store_verifiers[purchase.store].fetch_state(purchase), checked_at)

    def record_state(
        self, state: PurchaseState, checked_at: datetime, user_id: UUID | None = None
    ) -> None:
        with self._session_factory.begin() as session:
            purchase = record_purchase(session, state, checked_at, user_id)
        logger.info(
            "purchase_recorded",
            purchase_id=str(purchase.id),
            store=purchase.store,
            product_id=purchase.product_id,
            is_sandbox=purchase.is_sandbox,
        )
        if purchase.needs_acknowledgement:
            self._acknowledge_purchase(purchase)

    def poll_voided_purchases(self) -> None:
        for store, verifier in self._store_verifiers.items():
            voided_purchases = verifier.fetch_voided_purchases()
            apply_voided_purchases(self._session_factory, store, voided_purchases, self._clock())

    def link_order(self, store: Store, order_id: str, user_id: UUID) -> None:
        """Link the user to an order's purchases, as if the user had posted their receipts."""
        with self._session_factory.begin() as session:
            if session.get(User, user_id) is None:
                raise ApiError(ErrorCode.UNKNOWN_USER, f"public_id {user_id} matches no user")
            lock_purchases(session)
            for model in (PackGrant, Subscription):
                purchase = session.scalar(
                    select(model).where(model.store == store, model.order_id == order_id)
                )
                if purchase is not None:
                    link_user(session, user_id, purchase)
                    notify_account_users(session, purchase.account_id)
                    return

        checked_at = self._clock()
        states = self._store_verifiers[store].fetch_order(order_id)
        if not states:
            raise ApiError(ErrorCode.NOT_FOUND, f"{store} has no order {order_id}")
        for state in states:
            self.record_state(state, checked_at, user_id)

    def _fetch_unrecorded_predecessors(self, state: PurchaseState) -> list[PurchaseState]:
        """Return the replaced tokens between `state` and a recorded one, oldest first.

        Without them, two uncharged plan changes would look like a new, paid subscription.
        """
        verifier = self._store_verifiers[state.store]
        predecessors: list[PurchaseState] = []
        while state.replaced_transaction_id is not None:
            with self._session_factory() as session:
                if is_linked_to_recorded_purchase(session, state):
                    break
            try:
                state = verifier.verify_receipt(state.product_id, state.replaced_transaction_id)
            except InvalidReceiptError:
                break  # Google Play rejects a token from 60 days after its expiry.
            predecessors.insert(0, state)
        return predecessors

    def _acknowledge_purchase(self, purchase: Purchase) -> None:
        """On failure, `needs_acknowledgement` stays set and the worker retries."""
        try:
            self._store_verifiers[purchase.store].acknowledge_purchase(purchase)
        except ApiError as error:
            logger.warning(
                "acknowledgement_failed", purchase_id=str(purchase.id), reason=error.message
            )
            return
        model = type(purchase)
        with self._session_factory.begin() as session:
            session.execute(
                update(model)
                .where(model.id == purchase.id, model.transaction_id == purchase.transaction_id)
                .values(needs_acknowledgement=False)
            )
