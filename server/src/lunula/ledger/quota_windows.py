"""Quota window arithmetic. Every boundary is computed in UTC from the anchor."""

from dataclasses import dataclass
from datetime import UTC, datetime

from lunula.ledger.models import Subscription
from lunula.ledger.products import PlanTerms

MAX_WINDOW_DAYS = 31


@dataclass(frozen=True)
class QuotaWindow:
    start: datetime
    end: datetime
    """When the unused credits lapse."""


def get_window_start(anchor: datetime, terms: PlanTerms, index: int) -> datetime:
    return anchor.astimezone(UTC) + terms.window_length * index


def get_window_index(anchor: datetime, terms: PlanTerms, instant: datetime) -> int:
    """Return the index of the window that contains `instant`, or 0 before `anchor`."""
    index = max(0, (instant - anchor).days // MAX_WINDOW_DAYS)
    while get_window_start(anchor, terms, index + 1) <= instant:
        index += 1
    return index


def get_quota_window(subscription: Subscription, now: datetime) -> QuotaWindow:
    """Return the current window of a subscription that has not expired at `now`.

    A window opens only if it is paid for. Extra days at the end of a paid period, such as the
    time that Google Play carries over from an upgrade, extend the last paid window.
    """
    anchor, terms = subscription.anchor, subscription.terms
    index = get_window_index(anchor, terms, now)
    last_index = _get_last_window_index(subscription)
    if index >= last_index:
        return QuotaWindow(get_window_start(anchor, terms, last_index), subscription.expires_at)
    return QuotaWindow(
        get_window_start(anchor, terms, index), get_window_start(anchor, terms, index + 1)
    )


def get_quota_reset_time(subscription: Subscription, window: QuotaWindow) -> datetime | None:
    """Return when the window after `window` opens, or None if the plan ends first."""
    if window.end < subscription.expires_at:
        return window.end
    if not subscription.will_renew:
        return None
    anchor, terms = subscription.anchor, subscription.terms
    next_index = get_window_index(anchor, terms, window.start) + 1
    return max(window.end, get_window_start(anchor, terms, next_index))


def _get_last_window_index(subscription: Subscription) -> int:
    anchor, terms = subscription.anchor, subscription.terms
    if subscription.is_in_grace_period:
        # The plan gives full service while the store retries the payment.
        return get_window_index(anchor, terms, subscription.expires_at)
    paid_until = subscription.expires_at + terms.billing_tolerance
    return max(0, get_window_index(anchor, terms, paid_until) - 1)
