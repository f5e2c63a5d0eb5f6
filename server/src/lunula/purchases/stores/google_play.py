"""The Google Play verifier."""

from datetime import datetime

from lunula.errors import ApiError, ErrorCode
from lunula.ledger.models import Purchase
from lunula.ledger.products import CREDITS_PER_PACK, TERMS_BY_PRODUCT_ID, ProductId, Store
from lunula.purchases.stores.google_play_api import GooglePlayApi
from lunula.purchases.stores.google_play_schemas import (
    ProductPurchase,
    SubscriptionLineItem,
    SubscriptionPurchase,
)
from lunula.purchases.verifier import (
    InvalidReceiptError,
    PackState,
    PurchaseState,
    StoreVerifier,
    SubscriptionState,
    VoidedPurchase,
    parse_product_id,
)

PRODUCT_STATE_PURCHASED = 0
PRODUCT_STATE_PENDING = 2
PURCHASE_TYPE_TEST = 0
STATE_PENDING = "SUBSCRIPTION_STATE_PENDING"
STATE_PENDING_CANCELED = "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"
STATE_IN_GRACE_PERIOD = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"
# CANCELED only turns renewal off: access lasts until the expiry time.
ACTIVE_STATES = ("SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_CANCELED", STATE_IN_GRACE_PERIOD)
UNCHARGED_REPLACEMENT_MODES = ("WITH_TIME_PRORATION", "WITHOUT_PRORATION", "CHARGE_PRORATED_PRICE")
# The order ids of renewals end in "..0", "..1" and so on.
RENEWAL_ORDER_SEPARATOR = ".."


class GooglePlayVerifier(StoreVerifier):
    def __init__(self, api: GooglePlayApi):
        self._api = api

    def verify_receipt(self, product_id: ProductId, token: str) -> PurchaseState:
        if product_id is ProductId.PACK:
            return _to_pack_state(self._api.fetch_product(product_id, token), token)
        return _to_subscription_state(self._api.fetch_subscription(token), token)

    def fetch_state(self, purchase: Purchase) -> PurchaseState:
        return self.verify_receipt(purchase.product_id, purchase.transaction_id)

    def fetch_order(self, order_id: str) -> list[PurchaseState]:
        order = self._api.fetch_order(order_id)
        product_id = parse_product_id(order.line_items[0].product_id)
        return [self.verify_receipt(product_id, order.purchase_token)]

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        self._api.acknowledge_purchase(purchase.product_id, purchase.transaction_id)

    def fetch_voided_purchases(self) -> list[VoidedPurchase]:
        return [
            VoidedPurchase(entry.purchase_token, entry.order_id, entry.voided_quantity)
            for entry in self._api.fetch_voided_purchases()
        ]


def _to_pack_state(purchase: ProductPurchase, token: str) -> PackState:
    if purchase.purchase_state == PRODUCT_STATE_PENDING:
        raise ApiError(ErrorCode.PURCHASE_PENDING, "purchaseState is pending")
    if purchase.product_id not in (None, ProductId.PACK):
        raise InvalidReceiptError(f"receipt is for {purchase.product_id}, not {ProductId.PACK}")
    is_purchased = purchase.purchase_state == PRODUCT_STATE_PURCHASED
    paid_quantity = purchase.quantity if is_purchased else 0
    if purchase.refundable_quantity is not None:
        paid_quantity = min(paid_quantity, purchase.refundable_quantity)
    return PackState(
        store=Store.GOOGLE_PLAY,
        is_sandbox=purchase.purchase_type == PURCHASE_TYPE_TEST,
        transaction_id=token,
        product_id=ProductId.PACK,
        order_id=purchase.order_id,
        needs_acknowledgement=is_purchased and not purchase.acknowledgement_state,
        credits=purchase.quantity * CREDITS_PER_PACK,
        refunded_credits=(purchase.quantity - paid_quantity) * CREDITS_PER_PACK,
    )


def _to_subscription_state(purchase: SubscriptionPurchase, token: str) -> SubscriptionState:
    state = purchase.subscription_state
    if state == STATE_PENDING:
        raise ApiError(ErrorCode.PURCHASE_PENDING, f"subscriptionState is {state}")
    if state == STATE_PENDING_CANCELED or purchase.start_time is None:
        raise InvalidReceiptError(f"subscription never started: subscriptionState is {state}")
    item, expires_at = _select_current_item(purchase)
    product_id = parse_product_id(item.product_id)
    if product_id is ProductId.PACK:
        raise InvalidReceiptError(f"productId {product_id} is not a subscription")

    terms = TERMS_BY_PRODUCT_ID[product_id]
    has_renewed = RENEWAL_ORDER_SEPARATOR in (item.latest_successful_order_id or "")
    is_first_period = not has_renewed and len(purchase.line_items) == 1
    is_replacement = purchase.linked_purchase_token is not None
    is_sandbox = purchase.test_purchase is not None
    # Google reports no start time for the periods after the first.
    period_start = purchase.start_time
    if not is_first_period:
        period_start = max(period_start, expires_at - terms.billing_period)
    # Test subscriptions expire within minutes.
    is_full_period = (
        is_sandbox or expires_at + terms.billing_tolerance >= period_start + terms.billing_period
    )
    has_charged_mode = item.item_replacement.replacement_mode not in UNCHARGED_REPLACEMENT_MODES
    is_charged = has_renewed or not is_replacement or (has_charged_mode and is_full_period)
    # Until a deferred change starts, its token only continues the period of the previous token.
    is_deferred = any(line.expiry_time is None for line in purchase.line_items)
    return SubscriptionState(
        store=Store.GOOGLE_PLAY,
        is_sandbox=is_sandbox,
        transaction_id=token,
        product_id=product_id,
        order_id=item.latest_successful_order_id,
        needs_acknowledgement=(
            state in ACTIVE_STATES
            and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        ),
        replaced_transaction_id=purchase.linked_purchase_token,
        period_start=period_start,
        expires_at=expires_at,
        is_active=state in ACTIVE_STATES,
        will_renew=any(line.auto_renewing_plan.auto_renew_enabled for line in purchase.line_items),
        is_renewal=has_renewed or is_replacement,
        is_in_grace_period=state == STATE_IN_GRACE_PERIOD,
        is_charged=is_charged and not is_deferred,
    )


def _select_current_item(purchase: SubscriptionPurchase) -> tuple[SubscriptionLineItem, datetime]:
    """A deferred plan change lists both products. The next one has no expiry until it starts."""
    started_items = [(item, item.expiry_time) for item in purchase.line_items if item.expiry_time]
    if not started_items:
        raise InvalidReceiptError("subscription has no line item with an expiryTime")
    return max(started_items, key=lambda entry: entry[1])
