from uuid import UUID

from pydantic import Field

from lunula.ledger.products import ProductId, Store
from lunula.schemas import CamelCaseModel


class Receipt(CamelCaseModel):
    store: Store
    product_id: ProductId
    token: str = Field(pattern=r"^[A-Za-z0-9][!-~]*$", max_length=16_384, repr=False)
    """StoreKit's `jwsRepresentation`, or the Google Play purchase token."""


class PurchaseRequest(CamelCaseModel):
    app_user_id: UUID
    receipt: Receipt


class AppStoreNotification(CamelCaseModel):
    signed_payload: str
