"""Creation, locking and merging of billing accounts."""

from uuid import UUID

from sqlalchemy import ScalarSelect, Text, cast, delete, func, select, update
from sqlalchemy.orm import Session

from lunula.ledger.balance import IS_RESERVED
from lunula.ledger.models import (
    BillingAccount,
    PackGrant,
    Purchase,
    Subscription,
    UsageEvent,
    UsageStatus,
)
from lunula.users.models import User

ENTITLEMENT_CHANNEL = "entitlement_changed"


def create_account(session: Session) -> UUID:
    account = BillingAccount()
    session.add(account)
    session.flush()
    return account.id


def select_account_id(user_id: UUID) -> ScalarSelect[UUID]:
    return select(User.account_id).where(User.id == user_id).scalar_subquery()


def get_account_id(session: Session, user_id: UUID) -> UUID:
    return session.scalars(select(User.account_id).where(User.id == user_id)).one()


def lock_account(session: Session, account_id: UUID) -> bool:
    """Lock the account's row until the transaction ends. Return False if a merge deleted it."""
    statement = select(BillingAccount.id).where(BillingAccount.id == account_id).with_for_update()
    return session.scalar(statement) is not None


def lock_user_account(session: Session, user_id: UUID) -> UUID:
    """Lock the user's account and return its id, following any merge that commits meanwhile."""
    while True:
        account_id = get_account_id(session, user_id)
        if lock_account(session, account_id):
            return account_id


def merge_accounts(session: Session, source_id: UUID, target_id: UUID) -> None:
    """Move the users and purchases of one locked account to another, and delete the first.

    Usage events reference purchases, so they follow without an update.
    """
    for model in (User, Subscription, PackGrant):
        session.execute(
            update(model).where(model.account_id == source_id).values(account_id=target_id)
        )
    session.execute(delete(BillingAccount).where(BillingAccount.id == source_id))


def move_purchase(session: Session, purchase: Purchase, target_id: UUID) -> None:
    """Move one purchase, with its spent credits, from one locked account to another.

    Its reservations are refunded, because their users would commit them under the wrong lock.
    """
    source_id = purchase.account_id
    purchase_column = (
        UsageEvent.pack_grant_id if isinstance(purchase, PackGrant) else UsageEvent.subscription_id
    )
    session.execute(
        update(UsageEvent)
        .where(purchase_column == purchase.id, IS_RESERVED)
        .values(status=UsageStatus.REFUNDED)
        .execution_options(synchronize_session=False)
    )
    purchase.account_id = target_id
    notify_account_users(session, source_id)


def has_users(session: Session, account_id: UUID) -> bool:
    return session.scalar(select(User.id).where(User.account_id == account_id).limit(1)) is not None


def notify_account_users(session: Session, account_id: UUID) -> None:
    """Send each user's id on `ENTITLEMENT_CHANNEL` when the transaction commits."""
    session.execute(
        select(func.pg_notify(ENTITLEMENT_CHANNEL, cast(User.id, Text))).where(
            User.account_id == account_id
        )
    )
