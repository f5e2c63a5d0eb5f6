"""Applies the refunds and chargebacks that a store lists. Applying a list twice changes nothing."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from lunula.database import SessionFactory
from lunula.ledger.accounts import lock_account, notify_account_users
from lunula.ledger.models import PackGrant, Subscription
from lunula.ledger.products import CREDITS_PER_PACK, Store
from lunula.purchases.recording import lock_purchases
from lunula.purchases.verifier import VoidedPurchase


def apply_voided_purchases(
    session_factory: SessionFactory,
    store: Store,
    voided_purchases: Sequence[VoidedPurchase],
    now: datetime,
) -> None:
    entries_by_transaction_id = defaultdict(list)
    for entry in voided_purchases:
        entries_by_transaction_id[entry.transaction_id].append(entry)
    for entries in entries_by_transaction_id.values():
        with session_factory.begin() as session:
            lock_purchases(session)
            _void_pack(session, store, entries)
            _void_subscription(session, store, entries, now)


def _void_pack(session: Session, store: Store, entries: list[VoidedPurchase]) -> None:
    pack = session.scalar(
        select(PackGrant).where(
            PackGrant.store == store, PackGrant.transaction_id == entries[0].transaction_id
        )
    )
    if pack is None:
        return
    voided_credits = sum(
        pack.credits if entry.quantity is None else entry.quantity * CREDITS_PER_PACK
        for entry in entries
    )
    refunded_credits = min(voided_credits, pack.credits)
    if refunded_credits > pack.refunded_credits:
        lock_account(session, pack.account_id)
        pack.refunded_credits = refunded_credits
        notify_account_users(session, pack.account_id)


def _void_subscription(
    session: Session, store: Store, entries: list[VoidedPurchase], now: datetime
) -> None:
    """Only the current period's order ends the plan. Renewals share a token, so match the order."""
    subscription = session.scalar(
        select(Subscription).where(
            Subscription.store == store,
            Subscription.order_id.in_([entry.order_id for entry in entries]),
            Subscription.voided_order_id.is_distinct_from(Subscription.order_id),
        )
    )
    if subscription is None:
        return
    lock_account(session, subscription.account_id)
    subscription.voided_order_id = subscription.order_id
    subscription.expires_at = min(subscription.expires_at, now)
    notify_account_users(session, subscription.account_id)
