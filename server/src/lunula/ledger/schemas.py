from datetime import datetime
from uuid import UUID

from lunula.ledger.models import CreditSource
from lunula.ledger.products import Plan
from lunula.schemas import CamelCaseModel


class Entitlement(CamelCaseModel):
    public_id: UUID
    plan: Plan
    period_start: datetime | None
    """The start of the paid period."""
    period_end: datetime | None
    """When the plan renews or, if `willRenew` is false, ends."""
    quota_resets_at: datetime | None
    """When `planUsed` returns to 0. Null if the plan ends first."""
    will_renew: bool
    is_in_grace_period: bool
    """Whether the store is retrying a failed renewal payment."""
    plan_used: int
    """The designs spent or reserved in the current quota window."""
    plan_limit: int
    pack_credits: int
    balance: int
    """All designs that are available now."""


class Reservation(CamelCaseModel):
    source: CreditSource
    balance: int
    """The designs that are available after this reservation."""
