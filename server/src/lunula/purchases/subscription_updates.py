"""How a store's state changes a subscription's plan, anchor and expiry."""

from dataclasses import replace
from datetime import datetime, timedelta

from lunula.ledger.models import Subscription
from lunula.ledger.quota_windows import get_window_index, get_window_start
from lunula.purchases.verifier import SubscriptionState

# The stores shift renewal times slightly, for example with daylight saving time.
RENEWAL_TIME_TOLERANCE = timedelta(hours=3)


def update_subscription(
    subscription: Subscription, state: SubscriptionState, checked_at: datetime
) -> None:
    is_new = subscription.id is None
    if not is_new and _is_future_plan_change(subscription, state, checked_at):
        # The current plan runs to its end, and the check at that expiry records the next one.
        state = replace(state, expires_at=state.period_start, will_renew=True, is_charged=False)
    if is_new or state.is_charged:
        if is_new or _starts_new_series(subscription, state):
            subscription.anchor = state.period_start
        subscription.product_id = state.product_id
        subscription.period_start = state.period_start

    is_voided = state.order_id is not None and state.order_id == subscription.voided_order_id
    if not is_voided:
        subscription.expires_at = (
            state.expires_at if state.is_active else min(state.expires_at, checked_at)
        )
    subscription.is_in_grace_period = state.is_in_grace_period
    subscription.will_renew = state.will_renew
    subscription.check_attempted_at = checked_at


def _is_future_plan_change(
    subscription: Subscription, state: SubscriptionState, checked_at: datetime
) -> bool:
    """The App Store bills a renewal up to a day before its period starts."""
    is_other_product = state.product_id is not subscription.product_id
    return state.is_renewal and is_other_product and state.period_start > checked_at


def _starts_new_series(subscription: Subscription, state: SubscriptionState) -> bool:
    """Return whether `state` is a new purchase, a change of product or a payment after a lapse."""
    if not state.is_renewal or state.product_id is not subscription.product_id:
        return True
    if state.period_start <= subscription.expires_at + RENEWAL_TIME_TOLERANCE:
        return False
    # Renewals that were never polled also leave a gap, but they stay on the window boundaries.
    anchor, terms = subscription.anchor, subscription.terms
    index = get_window_index(anchor, terms, state.period_start + RENEWAL_TIME_TOLERANCE)
    return state.period_start - get_window_start(anchor, terms, index) > RENEWAL_TIME_TOLERANCE
