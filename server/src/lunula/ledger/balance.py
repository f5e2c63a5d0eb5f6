"""The balance queries. Their cost does not grow with an account's usage history."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, literal, or_, select
from sqlalchemy.orm import Session

from lunula.ledger.models import PackGrant, Subscription, UsageEvent, UsageStatus
from lunula.ledger.quota_windows import QuotaWindow, get_quota_window

# Inline literals let the generic plan of a prepared statement use the partial indexes.
IS_RESERVED = UsageEvent.status == literal(UsageStatus.RESERVED.value, literal_execute=True)
IS_NOT_REFUNDED = UsageEvent.status != literal(UsageStatus.REFUNDED.value, literal_execute=True)


@dataclass(frozen=True)
class PlanAllowance:
    subscription: Subscription
    window: QuotaWindow
    used_credits: int

    @property
    def available_credits(self) -> int:
        return max(0, self.subscription.terms.credits_per_window - self.used_credits)


@dataclass(frozen=True)
class Balance:
    allowances: list[PlanAllowance]
    """One for each active subscription, in spending order. A merge can leave more than one."""
    credits_by_pack_id: dict[UUID, int]
    """The packs that have credits available, in spending order."""

    @property
    def spendable_allowance(self) -> PlanAllowance | None:
        return next((item for item in self.allowances if item.available_credits > 0), None)

    @property
    def pack_credits(self) -> int:
        return sum(self.credits_by_pack_id.values())

    @property
    def total_credits(self) -> int:
        return sum(item.available_credits for item in self.allowances) + self.pack_credits


def get_balance(session: Session, account_id: UUID, now: datetime) -> Balance:
    return Balance(
        allowances=_get_allowances(session, account_id, now),
        credits_by_pack_id=_get_pack_credits(session, account_id, now),
    )


def _get_allowances(session: Session, account_id: UUID, now: datetime) -> list[PlanAllowance]:
    subscriptions = session.scalars(
        select(Subscription).where(
            Subscription.account_id == account_id, Subscription.expires_at > now
        )
    ).all()
    allowances = []
    for subscription in subscriptions:
        window = get_quota_window(subscription, now)
        used_credits = session.scalars(
            select(func.count()).where(
                UsageEvent.subscription_id == subscription.id,
                UsageEvent.window_start == window.start,
                IS_NOT_REFUNDED,
                or_(UsageEvent.status == UsageStatus.COMMITTED, UsageEvent.expires_at > now),
            )
        ).one()
        allowances.append(PlanAllowance(subscription, window, used_credits))
    return sorted(allowances, key=lambda item: (item.window.end, item.subscription.id))


def _get_pack_credits(session: Session, account_id: UUID, now: datetime) -> dict[UUID, int]:
    unspent_credits = PackGrant.credits - PackGrant.refunded_credits - PackGrant.spent_credits
    reserved_credits = (
        select(func.count())
        .where(UsageEvent.pack_grant_id == PackGrant.id, IS_RESERVED, UsageEvent.expires_at > now)
        .scalar_subquery()
    )
    rows = session.execute(
        select(PackGrant.id, unspent_credits - reserved_credits)
        .where(
            PackGrant.account_id == account_id,
            PackGrant.spent_credits + PackGrant.refunded_credits < PackGrant.credits,
        )
        .order_by(PackGrant.created_at, PackGrant.id)
    )
    return {pack_id: credits for pack_id, credits in rows if credits > 0}
