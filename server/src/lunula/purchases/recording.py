"""Writes the state that a store reports to the ledger. No function here calls a store."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lunula.ledger.accounts import (
    create_account,
    has_users,
    lock_account,
    lock_user_account,
    merge_accounts,
    move_purchase,
    notify_account_users,
)
from lunula.ledger.models import PackGrant, Purchase, ReplacedTransaction, Subscription
from lunula.ledger.products import Store
from lunula.purchases.subscription_updates import update_subscription
from lunula.purchases.verifier import PackState, PurchaseState, SubscriptionState
from lunula.users.models import User

PURCHASE_LOCK_ID = 1

PurchaseT = TypeVar("PurchaseT", bound=Purchase)


def lock_purchases(session: Session) -> None:
    """Serialize the transactions that write purchases.

    Only they merge accounts or hold two account locks. Running them one at a time rules out
    deadlocks, and two inserts of a purchase that has no row to lock yet.
    """
    session.execute(select(func.pg_advisory_xact_lock(PURCHASE_LOCK_ID)))


def record_purchase(
    session: Session, state: PurchaseState, checked_at: datetime, user_id: UUID | None = None
) -> Purchase:
    """Insert or update the purchase, and link `user_id`, if given, to its account.

    `checked_at` is when the store request began. A state older than the stored one is ignored.
    """
    lock_purchases(session)
    purchase = _find_purchase(session, state)
    if purchase is None:
        account_id = _lock_owner_account(session, user_id or state.owner_id)
        purchase = Subscription() if isinstance(state, SubscriptionState) else PackGrant()
        purchase.account_id = account_id
        _apply_state(session, purchase, state, checked_at)
    else:
        lock_account(session, purchase.account_id)
        if _supersedes_stored_state(session, purchase, state, checked_at):
            _apply_state(session, purchase, state, checked_at)
    if user_id is not None:
        link_user(session, user_id, purchase)
    notify_account_users(session, purchase.account_id)
    return purchase


def is_linked_to_recorded_purchase(session: Session, state: PurchaseState) -> bool:
    """Return whether the state's transaction, or the one that it replaces, is recorded."""
    return _find_purchase(session, state) is not None


def link_user(session: Session, user_id: UUID, purchase: Purchase) -> None:
    """Give the purchase to a user who holds its receipt. The caller holds the purchase lock.

    A buyer can name any `publicId` as the owner. So the user joins an account that has other
    users only if one of them has posted this receipt too, and otherwise takes the purchase alone.
    """
    lock_account(session, purchase.account_id)
    user_account_id = lock_user_account(session, user_id)
    if user_account_id != purchase.account_id:
        if purchase.is_claimed or not has_users(session, purchase.account_id):
            merge_accounts(session, user_account_id, purchase.account_id)
        else:
            move_purchase(session, purchase, user_account_id)
    purchase.is_claimed = True


def _lock_owner_account(session: Session, owner_id: UUID | None) -> UUID:
    """Without a known owner, a new account holds the purchase until a user posts its receipt."""
    if owner_id is not None and session.get(User, owner_id) is not None:
        return lock_user_account(session, owner_id)
    return create_account(session)


def _find_purchase(session: Session, state: PurchaseState) -> Purchase | None:
    if not isinstance(state, SubscriptionState):
        return _find_by_transaction_id(session, PackGrant, state, state.transaction_id)
    for transaction_id in filter(None, (state.transaction_id, state.replaced_transaction_id)):
        replaced = session.get(ReplacedTransaction, (state.store, transaction_id))
        if replaced is not None:
            return session.get_one(Subscription, replaced.subscription_id)
        subscription = _find_by_transaction_id(session, Subscription, state, transaction_id)
        if subscription is not None:
            return subscription
    return None


def _find_by_transaction_id(
    session: Session, model: type[PurchaseT], state: PurchaseState, transaction_id: str
) -> PurchaseT | None:
    return session.scalar(
        select(model).where(
            model.store == state.store,
            model.is_sandbox == state.is_sandbox,
            model.transaction_id == transaction_id,
        )
    )


def _supersedes_stored_state(
    session: Session, purchase: Purchase, state: PurchaseState, checked_at: datetime
) -> bool:
    if state.transaction_id == purchase.transaction_id:
        return checked_at >= purchase.checked_at
    return session.get(ReplacedTransaction, (state.store, state.transaction_id)) is None


def _apply_state(
    session: Session, purchase: Purchase, state: PurchaseState, checked_at: datetime
) -> None:
    if isinstance(purchase, Subscription) and isinstance(state, SubscriptionState):
        update_subscription(purchase, state, checked_at)
    elif isinstance(purchase, PackGrant) and isinstance(state, PackState):
        _update_pack(purchase, state)
    earlier_transaction_ids = {purchase.transaction_id, state.replaced_transaction_id}
    purchase.store = state.store
    purchase.is_sandbox = state.is_sandbox
    purchase.transaction_id = state.transaction_id
    purchase.order_id = state.order_id
    purchase.needs_acknowledgement = state.needs_acknowledgement
    purchase.checked_at = checked_at
    session.add(purchase)
    session.flush()
    for transaction_id in earlier_transaction_ids - {None, state.transaction_id}:
        session.merge(
            ReplacedTransaction(
                store=state.store, transaction_id=transaction_id, subscription_id=purchase.id
            )
        )


def _update_pack(pack: PackGrant, state: PackState) -> None:
    refunded_credits = state.refunded_credits
    if pack.store is Store.GOOGLE_PLAY:
        # Google reverses no refund, and may report one only in its list of voided purchases.
        refunded_credits = max(refunded_credits, pack.refunded_credits)
    pack.product_id = state.product_id
    pack.credits = state.credits
    pack.refunded_credits = refunded_credits
