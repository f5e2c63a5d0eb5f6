"""The fields that the server reads from the Google Play Developer API's resources."""

from pydantic import AwareDatetime, BaseModel, Field, PositiveInt

from lunula.schemas import CamelCaseModel


class ServiceAccountKeyFile(BaseModel, hide_input_in_errors=True):
    client_email: str
    private_key: str


class AccessToken(BaseModel):
    access_token: str
    expires_in: int


class ProductPurchase(CamelCaseModel):
    purchase_state: int
    acknowledgement_state: int = 0
    purchase_type: int | None = None
    product_id: str | None = None
    order_id: str | None = None
    quantity: PositiveInt = 1
    refundable_quantity: int | None = Field(default=None, ge=0)


class AutoRenewingPlan(CamelCaseModel):
    auto_renew_enabled: bool = False


class ItemReplacement(CamelCaseModel):
    replacement_mode: str | None = None


class SubscriptionLineItem(CamelCaseModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()
    item_replacement: ItemReplacement = ItemReplacement()


class SubscriptionPurchase(CamelCaseModel):
    subscription_state: str
    line_items: list[SubscriptionLineItem]
    start_time: AwareDatetime | None = None
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None


class VoidedPurchaseEntry(CamelCaseModel):
    purchase_token: str
    order_id: str | None = None
    voided_quantity: int | None = None


class TokenPagination(CamelCaseModel):
    next_page_token: str | None = None


class VoidedPurchasePage(CamelCaseModel):
    voided_purchases: list[VoidedPurchaseEntry] = Field(default_factory=list)
    token_pagination: TokenPagination = TokenPagination()


class OrderLineItem(CamelCaseModel):
    product_id: str


class Order(CamelCaseModel):
    purchase_token: str
    line_items: list[OrderLineItem] = Field(min_length=1)
