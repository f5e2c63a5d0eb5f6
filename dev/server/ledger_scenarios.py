"""Puts a user's ledger in a chosen state, through the real purchase and ledger services."""

from dataclasses import replace
from enum import StrEnum
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator
from sqlalchemy import select

from dev.server.fake_store import (
    TOKEN_PREFIX,
    create_pack_state,
    create_subscription_state,
    get_subscription_state,
)
from lunula.clock import get_current_time
from lunula.ledger.accounts import create_account, notify_account_users, select_account_id
from lunula.ledger.models import PackGrant, Subscription
from lunula.ledger.products import TERMS_BY_PRODUCT_ID, Plan
from lunula.purchases.verifier import PurchaseState
from lunula.schemas import CamelCaseModel
from lunula.services import Services
from lunula.users.models import User

PRODUCT_ID_BY_PLAN = {terms.plan: product_id for product_id, terms in TERMS_BY_PRODUCT_ID.items()}


class LedgerState(CamelCaseModel):
    plan: Plan = Plan.NONE
    plan_used: int = Field(default=0, ge=0)
    pack_credits: int = Field(default=0, ge=0, le=1000)
    will_renew: bool = True

    @model_validator(mode="after")
    def validate_plan_used(self) -> Self:
        product_id = PRODUCT_ID_BY_PLAN.get(self.plan)
        plan_limit = TERMS_BY_PRODUCT_ID[product_id].credits_per_window if product_id else 0
        if self.plan_used > plan_limit:
            raise ValueError(f"planUsed {self.plan_used} exceeds planLimit {plan_limit}")
        return self


class StoreEvent(StrEnum):
    CANCEL = "cancel"
    EXPIRE = "expire"
    GRACE_PERIOD = "grace_period"
    REFUND = "refund"
    """Ends the plan and refunds every pack."""


def reset_ledger(services: Services, user_id: UUID, ledger_state: LedgerState) -> None:
    with services.session_factory.begin() as session:
        account_id = create_account(session)
        session.get_one(User, user_id).account_id = account_id
        notify_account_users(session, account_id)

    now = get_current_time()
    if product_id := PRODUCT_ID_BY_PLAN.get(ledger_state.plan):
        state = create_subscription_state(_create_token(), product_id, now)
        services.purchases.record_state(
            replace(state, will_renew=ledger_state.will_renew), now, user_id
        )
    for _ in range(ledger_state.plan_used):
        design_id = uuid4()
        services.ledger.reserve_credit(user_id, design_id)
        attempt = services.ledger.get_attempt(user_id, design_id)
        services.ledger.commit_credit(attempt, request_digest=design_id.bytes)
    if ledger_state.pack_credits:
        pack_state = create_pack_state(_create_token(), ledger_state.pack_credits)
        services.purchases.record_state(pack_state, now, user_id)


def apply_store_event(services: Services, user_id: UUID, event: StoreEvent) -> None:
    account_id = select_account_id(user_id)
    with services.session_factory() as session:
        subscriptions = session.scalars(
            select(Subscription).where(
                Subscription.account_id == account_id, Subscription.expires_at > get_current_time()
            )
        ).all()
        packs = session.scalars(select(PackGrant).where(PackGrant.account_id == account_id)).all()

    states = [_get_state_after_event(subscription, event) for subscription in subscriptions]
    if event is StoreEvent.REFUND:
        states += [
            replace(
                create_pack_state(pack.transaction_id, pack.credits), refunded_credits=pack.credits
            )
            for pack in packs
        ]
    for state in states:
        services.purchases.record_state(state, get_current_time())


def _get_state_after_event(subscription: Subscription, event: StoreEvent) -> PurchaseState:
    state = get_subscription_state(subscription)
    match event:
        case StoreEvent.CANCEL:
            return replace(state, will_renew=False)
        case StoreEvent.GRACE_PERIOD:
            return replace(state, is_in_grace_period=True)
        case StoreEvent.EXPIRE | StoreEvent.REFUND:
            return replace(state, is_active=False, will_renew=False)


def _create_token() -> str:
    return f"{TOKEN_PREFIX}{uuid4()}"
