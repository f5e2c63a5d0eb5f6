"""The interface to a store, and the store-independent state that it reports."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol
from uuid import UUID

from lunula.errors import ApiError, ErrorCode
from lunula.ledger.models import Purchase
from lunula.ledger.products import ProductId, Store

STORE_RETRY_AFTER_SECONDS = 30


class InvalidReceiptError(ApiError):
    def __init__(self, message: str):
        super().__init__(ErrorCode.INVALID_RECEIPT, message)


class StoreUnavailableError(ApiError):
    def __init__(self, message: str):
        super().__init__(ErrorCode.STORE_UNAVAILABLE, message, STORE_RETRY_AFTER_SECONDS)


@dataclass(frozen=True, kw_only=True)
class PurchaseState:
    store: Store
    is_sandbox: bool
    transaction_id: str = field(repr=False)
    product_id: ProductId
    order_id: str | None = None
    owner_id: UUID | None = None
    """The `publicId` that the buyer gave to the store. A posted receipt overrides it."""
    needs_acknowledgement: bool = False
    replaced_transaction_id: str | None = field(default=None, repr=False)


@dataclass(frozen=True, kw_only=True)
class PackState(PurchaseState):
    credits: int
    refunded_credits: int = 0


@dataclass(frozen=True, kw_only=True)
class SubscriptionState(PurchaseState):
    period_start: datetime
    expires_at: datetime
    is_active: bool
    will_renew: bool
    is_renewal: bool
    """Whether this period continues an earlier one, rather than a new purchase starting it."""
    is_in_grace_period: bool = False
    is_charged: bool = True
    """False for a plan change that has not been charged for a full period yet."""


@dataclass(frozen=True)
class VoidedPurchase:
    transaction_id: str = field(repr=False)
    order_id: str | None
    quantity: int | None
    """The number of refunded units, or None for all of them."""


class StoreVerifier(Protocol):
    """A store's server API.

    A method raises `InvalidReceiptError` if the store rejects the purchase, and
    `StoreUnavailableError` if it gives no usable answer. The default implementations are for
    a store that lacks the feature.
    """

    def verify_receipt(self, product_id: ProductId, token: str) -> PurchaseState:
        """Return the current state of the purchase that a device's receipt names."""

    def fetch_state(self, purchase: Purchase) -> PurchaseState:
        """Return the current state of a recorded purchase."""

    def fetch_order(self, order_id: str) -> list[PurchaseState]:
        """Return the purchases of the order id that the store mailed to the customer."""
        return []

    def verify_notification(self, signed_payload: str) -> PurchaseState | None:
        """Return the current state of the purchase that a notification is about, if any."""
        raise ApiError(ErrorCode.INVALID_NOTIFICATION, "store sends no notifications")

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        return None

    def fetch_voided_purchases(self) -> list[VoidedPurchase]:
        return []


def parse_product_id(value: str | None) -> ProductId:
    try:
        return ProductId(value or "")
    except ValueError:
        raise InvalidReceiptError(f"store reports unknown productId {value!r}") from None
