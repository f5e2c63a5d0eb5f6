from uuid import UUID

from lunula.ledger.balance import Balance
from lunula.ledger.products import Plan
from lunula.ledger.quota_windows import get_quota_reset_time
from lunula.ledger.schemas import Entitlement


def build_entitlement(user_id: UUID, balance: Balance) -> Entitlement:
    """Describe `balance`. Of several active plans, report the one that pays for the next design."""
    if not balance.allowances:
        return Entitlement(
            public_id=user_id,
            plan=Plan.NONE,
            period_start=None,
            period_end=None,
            quota_resets_at=None,
            will_renew=False,
            is_in_grace_period=False,
            plan_used=0,
            plan_limit=0,
            pack_credits=balance.pack_credits,
            balance=balance.total_credits,
        )
    allowance = balance.spendable_allowance or balance.allowances[0]
    subscription = allowance.subscription
    return Entitlement(
        public_id=user_id,
        plan=subscription.terms.plan,
        period_start=subscription.period_start,
        period_end=subscription.expires_at,
        quota_resets_at=get_quota_reset_time(subscription, allowance.window),
        will_renew=subscription.will_renew,
        is_in_grace_period=subscription.is_in_grace_period,
        plan_used=allowance.used_credits,
        plan_limit=subscription.terms.credits_per_window,
        pack_credits=balance.pack_credits,
        balance=balance.total_credits,
    )
