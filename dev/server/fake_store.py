"""A store that accepts any token starting with `dev-` and takes it as the transaction id.

It keeps no state of its own: a subscription's state is whatever the ledger last recorded.
"""

from dataclasses import replace
from datetime import datetime

from sqlalchemy import select

from dev.server.request_token import request_token
from lunula.clock import get_current_time
from lunula.database import SessionFactory
from lunula.errors import ApiError, ErrorCode
from lunula.ledger.accounts import select_account_id
from lunula.ledger.models import PackGrant, Purchase, Subscription
from lunula.ledger.products import CREDITS_PER_PACK, TERMS_BY_PRODUCT_ID, ProductId, Store
from lunula.purchases.verifier import (
    InvalidReceiptError,
    PackState,
    PurchaseState,
    StoreUnavailableError,
    StoreVerifier,
    SubscriptionState,
)
from lunula.users.service import UserService

TOKEN_PREFIX = "dev-"
PENDING_TOKEN_PREFIX = "dev-pending-"
OUTAGE_TOKEN_PREFIX = "dev-outage-"
MAX_TOKEN_LENGTH = 512


class FakeStoreVerifier(StoreVerifier):
    def __init__(self, session_factory: SessionFactory):
        self._session_factory = session_factory
        self._users = UserService(session_factory)

    def verify_receipt(self, product_id: ProductId, token: str) -> PurchaseState:
        if not token.startswith(TOKEN_PREFIX) or len(token) > MAX_TOKEN_LENGTH:
            raise InvalidReceiptError(
                f"token lacks the prefix {TOKEN_PREFIX!r} or exceeds {MAX_TOKEN_LENGTH} characters"
            )
        if token.startswith(PENDING_TOKEN_PREFIX):
            raise ApiError(ErrorCode.PURCHASE_PENDING, f"token starts with {PENDING_TOKEN_PREFIX}")
        if token.startswith(OUTAGE_TOKEN_PREFIX):
            raise StoreUnavailableError(f"token starts with {OUTAGE_TOKEN_PREFIX}")

        if purchase := self._find_purchase(token):
            return self.fetch_state(purchase)
        if product_id is ProductId.PACK:
            return create_pack_state(token, CREDITS_PER_PACK)
        state = create_subscription_state(token, product_id, get_current_time())
        return replace(state, replaced_transaction_id=self._find_current_plan_token(token))

    def fetch_state(self, purchase: Purchase) -> PurchaseState:
        if isinstance(purchase, PackGrant):
            pack_state = create_pack_state(purchase.transaction_id, purchase.credits)
            return replace(pack_state, refunded_credits=purchase.refunded_credits)
        assert isinstance(purchase, Subscription)
        state = get_subscription_state(purchase)
        while state.will_renew and state.expires_at <= get_current_time():
            state = replace(
                state,
                period_start=state.expires_at,
                expires_at=state.expires_at + purchase.terms.billing_period,
                is_in_grace_period=False,
            )
        return state

    def _find_purchase(self, token: str) -> Purchase | None:
        with self._session_factory() as session:
            return session.scalar(
                select(PackGrant).where(PackGrant.transaction_id == token)
            ) or session.scalar(select(Subscription).where(Subscription.transaction_id == token))

    def _find_current_plan_token(self, new_token: str) -> str | None:
        """As in a real store's subscription group, a new plan replaces the buyer's current one."""
        user_id = self._users.authenticate_token(request_token.get()).public_id
        with self._session_factory() as session:
            return session.scalar(
                select(Subscription.transaction_id).where(
                    Subscription.account_id == select_account_id(user_id),
                    Subscription.expires_at > get_current_time(),
                    Subscription.transaction_id != new_token,
                )
            )


def create_pack_state(token: str, credits: int) -> PackState:
    return PackState(
        store=Store.APP_STORE,
        is_sandbox=True,
        transaction_id=token,
        product_id=ProductId.PACK,
        credits=credits,
    )


def create_subscription_state(
    token: str, product_id: ProductId, period_start: datetime
) -> SubscriptionState:
    return SubscriptionState(
        store=Store.APP_STORE,
        is_sandbox=True,
        transaction_id=token,
        product_id=product_id,
        period_start=period_start,
        expires_at=period_start + TERMS_BY_PRODUCT_ID[product_id].billing_period,
        is_active=True,
        will_renew=True,
        is_renewal=False,
    )


def get_subscription_state(subscription: Subscription) -> SubscriptionState:
    return replace(
        create_subscription_state(
            subscription.transaction_id, subscription.product_id, subscription.period_start
        ),
        expires_at=subscription.expires_at,
        will_renew=subscription.will_renew,
        is_renewal=True,
        is_in_grace_period=subscription.is_in_grace_period,
    )
