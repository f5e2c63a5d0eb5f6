from fastapi import APIRouter, Response

from lunula.errors import ErrorCode
from lunula.ledger.products import Store
from lunula.ledger.schemas import Entitlement
from lunula.purchases.schemas import AppStoreNotification, PurchaseRequest
from lunula.rate_limits.service import LimitedAction
from lunula.users.authentication import CurrentUser, verify_app_user_id
from lunula.web.dependencies import ClientAddress, CurrentServices
from lunula.web.openapi import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors

router = APIRouter(tags=["purchases"])


@router.post(
    "/purchases",
    responses=describe_errors(
        *AUTHENTICATION_ERRORS,
        *BODY_ERRORS,
        ErrorCode.USER_MISMATCH,
        ErrorCode.INVALID_RECEIPT,
        ErrorCode.PURCHASE_PENDING,
        ErrorCode.RATE_LIMITED,
        ErrorCode.STORE_UNAVAILABLE,
    ),
)
def create_purchase(
    body: PurchaseRequest,
    services: CurrentServices,
    user: CurrentUser,
    client_address: ClientAddress,
) -> Entitlement:
    """Record a purchase or restore one. After a 200, the app may finish the store transaction."""
    verify_app_user_id(user, body.app_user_id)
    services.rate_limiter.consume_limit(LimitedAction.PURCHASE, client_address, user.public_id)
    services.purchases.redeem_receipt(user.public_id, body.receipt)
    return services.ledger.get_entitlement(user.public_id)


@router.post(
    "/store-notifications/app-store",
    response_class=Response,
    responses=describe_errors(
        *BODY_ERRORS, ErrorCode.INVALID_NOTIFICATION, ErrorCode.STORE_UNAVAILABLE
    ),
)
def receive_app_store_notification(body: AppStoreNotification, services: CurrentServices) -> None:
    """Receive an App Store Server Notification, version 2."""
    services.purchases.apply_notification(Store.APP_STORE, body.signed_payload)
