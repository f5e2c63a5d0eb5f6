"""What the stores sell, and what each product grants."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum

from dateutil.relativedelta import relativedelta

CREDITS_PER_PACK = 10


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class ProductId(StrEnum):
    WEEKLY = "lunula.weekly"
    MONTHLY = "lunula.monthly"
    YEARLY = "lunula.yearly"
    PACK = "lunula.pack10"


class Plan(StrEnum):
    NONE = "none"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    YEARLY = "yearly"


@dataclass(frozen=True)
class PlanTerms:
    plan: Plan
    credits_per_window: int
    window_length: relativedelta
    billing_period: relativedelta
    billing_tolerance: timedelta
    """How much earlier than its window a paid period may end.

    A store that bills a 31 January purchase on 28 February may bill it on the 28th from then on.
    """


TERMS_BY_PRODUCT_ID = {
    ProductId.WEEKLY: PlanTerms(
        plan=Plan.WEEKLY,
        credits_per_window=5,
        window_length=relativedelta(weeks=1),
        billing_period=relativedelta(weeks=1),
        billing_tolerance=timedelta(days=1),
    ),
    ProductId.MONTHLY: PlanTerms(
        plan=Plan.MONTHLY,
        credits_per_window=20,
        window_length=relativedelta(months=1),
        billing_period=relativedelta(months=1),
        billing_tolerance=timedelta(days=4),
    ),
    ProductId.YEARLY: PlanTerms(
        plan=Plan.YEARLY,
        credits_per_window=20,
        window_length=relativedelta(months=1),
        billing_period=relativedelta(years=1),
        billing_tolerance=timedelta(days=4),
    ),
}
