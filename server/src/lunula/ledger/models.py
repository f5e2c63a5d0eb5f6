from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from lunula.database import Base
from lunula.ledger.products import TERMS_BY_PRODUCT_ID, PlanTerms, ProductId, Store


class CreditSource(StrEnum):
    PLAN = "plan"
    PACK = "pack"


class UsageStatus(StrEnum):
    RESERVED = "reserved"
    COMMITTED = "committed"
    REFUNDED = "refunded"


class BillingAccount(Base):
    """Owns purchases. Every write to its purchases or their usage locks this row first."""

    __tablename__ = "billing_accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Purchase(Base):
    """The columns that subscriptions and packs share."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("billing_accounts.id"), index=True)
    store: Mapped[Store]
    is_sandbox: Mapped[bool]
    transaction_id: Mapped[str]
    """Apple's original transaction id, or Google's current purchase token."""
    product_id: Mapped[ProductId]
    order_id: Mapped[str | None] = mapped_column(index=True)
    """The latest charge: Apple's transaction id, or Google's order id."""
    is_claimed: Mapped[bool] = mapped_column(default=False)
    """Whether a user of the account has posted the receipt. A notification does not count."""
    needs_acknowledgement: Mapped[bool]
    checked_at: Mapped[datetime]
    """When the store request that gave the stored state began."""
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Subscription(Purchase):
    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "is_sandbox", "transaction_id"),)

    anchor: Mapped[datetime]
    """The start of the first quota window."""
    period_start: Mapped[datetime]
    expires_at: Mapped[datetime]
    """The end of access, including any grace period."""
    will_renew: Mapped[bool]
    is_in_grace_period: Mapped[bool]
    voided_order_id: Mapped[str | None]
    check_attempted_at: Mapped[datetime]

    @property
    def terms(self) -> PlanTerms:
        return TERMS_BY_PRODUCT_ID[self.product_id]


class ReplacedTransaction(Base):
    """A Google purchase token that a plan change or a re-signup replaced."""

    __tablename__ = "replaced_transactions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    subscription_id: Mapped[UUID] = mapped_column(ForeignKey("subscriptions.id"))


class PackGrant(Purchase):
    __tablename__ = "pack_grants"
    __table_args__ = (
        UniqueConstraint("store", "is_sandbox", "transaction_id"),
        CheckConstraint("spent_credits BETWEEN 0 AND credits", name="spent_credits"),
        CheckConstraint("refunded_credits BETWEEN 0 AND credits", name="refunded_credits"),
        Index(
            "ix_pack_grants_account_id_unspent",
            "account_id",
            postgresql_where=text("spent_credits + refunded_credits < credits"),
        ),
    )

    credits: Mapped[int]
    spent_credits: Mapped[int] = mapped_column(default=0)
    """The number of committed usage events, kept so that a balance reads no usage history."""
    refunded_credits: Mapped[int] = mapped_column(default=0)
    """The credits whose price the store paid back, whether or not they were spent."""


class UsageEvent(Base):
    __tablename__ = "usage_events"
    __table_args__ = (
        CheckConstraint("status IN ('reserved', 'committed', 'refunded')", name="status"),
        CheckConstraint("num_nonnulls(subscription_id, pack_grant_id) = 1", name="single_source"),
        CheckConstraint("(subscription_id IS NULL) = (window_start IS NULL)", name="window_start"),
        CheckConstraint(
            "(status = 'committed') = (request_digest IS NOT NULL)", name="request_digest"
        ),
        Index(
            None, "subscription_id", "window_start", postgresql_where=text("status <> 'refunded'")
        ),
        Index(None, "pack_grant_id", postgresql_where=text("status = 'reserved'")),
        Index(None, "user_id", "expires_at", postgresql_where=text("status = 'reserved'")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    design_id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[UsageStatus]
    attempt_number: Mapped[int]
    """Incremented by each new reservation, so that an earlier attempt cannot settle a retry."""
    subscription_id: Mapped[UUID | None] = mapped_column(ForeignKey("subscriptions.id"))
    window_start: Mapped[datetime | None]
    pack_grant_id: Mapped[UUID | None] = mapped_column(ForeignKey("pack_grants.id"))
    expires_at: Mapped[datetime]
    """When the reservation stops counting, unless it is committed."""
    request_digest: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def source(self) -> CreditSource:
        return CreditSource.PACK if self.subscription_id is None else CreditSource.PLAN

    def is_counted(self, now: datetime) -> bool:
        """Return whether the event holds a credit at `now`."""
        if self.status is UsageStatus.RESERVED:
            return self.expires_at > now
        return self.status is UsageStatus.COMMITTED
