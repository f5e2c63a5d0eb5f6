"""The App Store verifier.

A signed receipt or notification only identifies a purchase. Its state always comes from the
App Store Server API, since the signed copy may predate a renewal or a refund.
"""

import math
from collections.abc import Callable
from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

import httpx
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.InAppOwnershipType import InAppOwnershipType
from appstoreserverlibrary.models.JWSRenewalInfoDecodedPayload import (
    JWSRenewalInfoDecodedPayload as RenewalInfo,
)
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import (
    JWSTransactionDecodedPayload as Transaction,
)
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.models.TransactionReason import TransactionReason
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from lunula.clock import Clock
from lunula.errors import ApiError, ErrorCode
from lunula.ledger.models import Purchase
from lunula.ledger.products import CREDITS_PER_PACK, ProductId, Store
from lunula.purchases.stores.app_store_api import AppStoreApi, AppStoreCredentials
from lunula.purchases.verifier import (
    InvalidReceiptError,
    PackState,
    PurchaseState,
    StoreUnavailableError,
    StoreVerifier,
    SubscriptionState,
    parse_product_id,
)

FULL_REVOCATION_MILLIPERCENT = 100_000

PayloadT = TypeVar("PayloadT")


class AppStoreVerifier(StoreVerifier):
    def __init__(self, credentials: AppStoreCredentials, client: httpx.Client, clock: Clock):
        self._api = AppStoreApi(credentials, client, clock)
        # The library skips the signature check in its other environments. App Review buys in
        # the sandbox, so a production server accepts both of these.
        self._signature_verifiers = [
            SignedDataVerifier(
                root_certificates=[credentials.root_certificate],
                enable_online_checks=False,
                environment=environment,
                bundle_id=credentials.bundle_id,
                app_apple_id=credentials.app_id,
            )
            for environment in (Environment.SANDBOX, Environment.PRODUCTION)
        ]

    def verify_receipt(self, product_id: ProductId, token: str) -> PurchaseState:
        transaction = self._decode_transaction(token)
        if (product_id is ProductId.PACK) != (transaction.productId == ProductId.PACK):
            raise InvalidReceiptError(f"receipt is for {transaction.productId}, not {product_id}")
        return self._fetch_transaction_state(transaction)

    def fetch_state(self, purchase: Purchase) -> PurchaseState:
        return self._fetch_state(purchase.product_id, purchase.transaction_id, purchase.is_sandbox)

    def fetch_order(self, order_id: str) -> list[PurchaseState]:
        return [
            self._fetch_transaction_state(self._decode_transaction(signed_transaction))
            for signed_transaction in self._api.fetch_order_transactions(order_id)
        ]

    def verify_notification(self, signed_payload: str) -> PurchaseState | None:
        try:
            notification = self._decode_payload(
                SignedDataVerifier.verify_and_decode_notification, signed_payload
            )
            if notification.data is None or notification.data.signedTransactionInfo is None:
                return None
            transaction = self._decode_transaction(notification.data.signedTransactionInfo)
            return self._fetch_transaction_state(transaction)
        except InvalidReceiptError as error:
            raise ApiError(ErrorCode.INVALID_NOTIFICATION, error.message) from None

    def _fetch_transaction_state(self, transaction: Transaction) -> PurchaseState:
        if transaction.inAppOwnershipType is InAppOwnershipType.FAMILY_SHARED:
            raise InvalidReceiptError("inAppOwnershipType FAMILY_SHARED is not supported")
        return self._fetch_state(
            parse_product_id(transaction.productId),
            _require_field(transaction.originalTransactionId, "originalTransactionId"),
            transaction.environment is Environment.SANDBOX,
        )

    def _fetch_state(
        self, product_id: ProductId, transaction_id: str, is_sandbox: bool
    ) -> PurchaseState:
        if product_id is ProductId.PACK:
            signed_transaction = self._api.fetch_transaction(transaction_id, is_sandbox)
            return _to_pack_state(self._decode_transaction(signed_transaction))
        for item in self._api.fetch_last_transactions(transaction_id, is_sandbox):
            if item.original_transaction_id == transaction_id:
                transaction = self._decode_transaction(item.signed_transaction_info)
                renewal_info = self._decode_payload(
                    SignedDataVerifier.verify_and_decode_renewal_info, item.signed_renewal_info
                )
                return _to_subscription_state(transaction, renewal_info, item.status)
        raise StoreUnavailableError("App Store lists no status for originalTransactionId")

    def _decode_transaction(self, signed_transaction: str) -> Transaction:
        return self._decode_payload(
            SignedDataVerifier.verify_and_decode_signed_transaction, signed_transaction
        )

    def _decode_payload(
        self, decode: Callable[[SignedDataVerifier, str], PayloadT], signed_payload: str
    ) -> PayloadT:
        for signature_verifier in self._signature_verifiers:
            try:
                return decode(signature_verifier, signed_payload)
            except VerificationException as error:
                failure_status = error.status
                if failure_status is not VerificationStatus.INVALID_ENVIRONMENT:
                    break
        raise InvalidReceiptError(f"signed payload failed verification: {failure_status.name}")


def _to_pack_state(transaction: Transaction) -> PackState:
    quantity = _require_field(transaction.quantity, "quantity")
    if quantity < 1:
        raise InvalidReceiptError(f"quantity {quantity} is below 1")
    credits = quantity * CREDITS_PER_PACK
    refunded_credits = 0
    if transaction.revocationDate is not None:
        millipercent = transaction.revocationPercentage or FULL_REVOCATION_MILLIPERCENT
        refunded_credits = math.ceil(credits * millipercent / FULL_REVOCATION_MILLIPERCENT)
    return PackState(
        store=Store.APP_STORE,
        is_sandbox=transaction.environment is Environment.SANDBOX,
        transaction_id=_require_field(transaction.originalTransactionId, "originalTransactionId"),
        product_id=ProductId.PACK,
        order_id=transaction.transactionId,
        owner_id=_parse_owner_id(transaction.appAccountToken),
        credits=credits,
        refunded_credits=refunded_credits,
    )


def _to_subscription_state(
    transaction: Transaction, renewal_info: RenewalInfo, status: int
) -> SubscriptionState:
    is_in_grace_period = status == Status.BILLING_GRACE_PERIOD
    if is_in_grace_period:
        expiry_time = _require_field(renewal_info.gracePeriodExpiresDate, "gracePeriodExpiresDate")
    else:
        expiry_time = _require_field(transaction.expiresDate, "expiresDate")
    is_revoked = transaction.revocationDate is not None
    return SubscriptionState(
        store=Store.APP_STORE,
        is_sandbox=transaction.environment is Environment.SANDBOX,
        transaction_id=_require_field(transaction.originalTransactionId, "originalTransactionId"),
        product_id=parse_product_id(transaction.productId),
        order_id=transaction.transactionId,
        owner_id=_parse_owner_id(transaction.appAccountToken),
        period_start=_to_datetime(_require_field(transaction.purchaseDate, "purchaseDate")),
        expires_at=_to_datetime(expiry_time),
        is_active=(status == Status.ACTIVE or is_in_grace_period) and not is_revoked,
        will_renew=renewal_info.autoRenewStatus is AutoRenewStatus.ON,
        is_renewal=transaction.transactionReason is not TransactionReason.PURCHASE,
        is_in_grace_period=is_in_grace_period,
    )


def _parse_owner_id(value: str | None) -> UUID | None:
    try:
        return UUID(value) if value else None
    except ValueError:
        return None


def _require_field(value: PayloadT | None, field_name: str) -> PayloadT:
    if value is None:
        raise InvalidReceiptError(f"signed payload has no {field_name}")
    return value


def _to_datetime(unix_milliseconds: int) -> datetime:
    return datetime.fromtimestamp(unix_milliseconds / 1000, UTC)
