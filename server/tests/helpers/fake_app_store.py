"""A stand-in for StoreKit and the App Store Server API, built from Apple's documented fields."""

from datetime import UTC, datetime, timedelta
from itertools import count
from uuid import uuid4

import httpx
import jwt
from dateutil.relativedelta import relativedelta

from lunula.purchases.stores.app_store_api import AppStoreCredentials
from tests.helpers.certificates import CertificateChain, create_ec_key

BUNDLE_ID = "app.lunula"
APP_ID = 1234567890
BILLING_PERIODS = {
    "lunula.weekly": relativedelta(weeks=1),
    "lunula.monthly": relativedelta(months=1),
    "lunula.yearly": relativedelta(years=1),
}
ENVIRONMENT_BY_HOST = {
    "api.storekit.apple.com": "Production",
    "api.storekit-sandbox.apple.com": "Sandbox",
}
STATUS_ACTIVE, STATUS_EXPIRED, STATUS_GRACE_PERIOD, STATUS_REVOKED = 1, 2, 4, 5


def to_milliseconds(instant):
    return round(instant.timestamp() * 1000)


class FakeAppStore:
    def __init__(self, clock):
        self._clock = clock
        self._transaction_ids = map(str, count(2_000_000_000))
        self._api_key = create_ec_key()
        self._transactions = {}
        self._renewal_infos = {}
        self.chain = CertificateChain()
        self.credentials = AppStoreCredentials(
            bundle_id=BUNDLE_ID,
            app_id=APP_ID,
            issuer_id="issuer-id",
            key_id="KEYID",
            signing_key=jwt.Key.load(self._api_key, "ES256"),
            root_certificate=self.chain.root_certificate,
        )
        self.receipts_by_order_id = {}
        self.failure = None
        """An exception to raise or an HTTP status to return, for every request."""

    def buy_pack(self, **fields):
        return self._buy_product("lunula.pack10", {"type": "Consumable", **fields})

    def buy_plan(self, product_id, **fields):
        expires_date = to_milliseconds(self._clock() + BILLING_PERIODS[product_id])
        return self._buy_product(product_id, {"expiresDate": expires_date, **fields})

    def renew_plan(self, receipt, product_id=None, period_start=None, reason="RENEWAL"):
        transaction = self.get_transaction(receipt)
        product_id = product_id or transaction["productId"]
        period_start = period_start or self.get_expiry_time(receipt)
        transaction.pop("revocationDate", None)
        transaction.update(
            transactionId=next(self._transaction_ids),
            productId=product_id,
            transactionReason=reason,
            purchaseDate=to_milliseconds(period_start),
            expiresDate=to_milliseconds(period_start + BILLING_PERIODS[product_id]),
        )
        self._get_renewal_info(receipt).pop("gracePeriodExpiresDate", None)

    def buy_plan_again(self, receipt, product_id=None):
        """An upgrade or a resubscription: a new charge under the same original transaction."""
        self.renew_plan(receipt, product_id, self._clock(), reason="PURCHASE")
        return self._create_receipt(self.get_transaction(receipt))

    def cancel_plan(self, receipt):
        self._get_renewal_info(receipt)["autoRenewStatus"] = 0

    def start_grace_period(self, receipt, days):
        grace_end = self.get_expiry_time(receipt) + timedelta(days=days)
        self._get_renewal_info(receipt)["gracePeriodExpiresDate"] = to_milliseconds(grace_end)

    def refund_purchase(self, receipt, **fields):
        self.get_transaction(receipt).update(
            revocationDate=to_milliseconds(self._clock()), **fields
        )

    def get_transaction(self, receipt):
        payload = jwt.decode(receipt["token"], options={"verify_signature": False})
        return self._transactions[payload["originalTransactionId"]]

    def get_expiry_time(self, receipt):
        return datetime.fromtimestamp(self.get_transaction(receipt)["expiresDate"] / 1000, UTC)

    def create_notification(self, notification_type, receipt=None, chain=None, **data_fields):
        data = {"bundleId": BUNDLE_ID, "appAppleId": APP_ID, "environment": "Production"}
        if receipt:
            transaction = self.get_transaction(receipt)
            data["environment"] = transaction["environment"]
            data["signedTransactionInfo"] = self._sign_payload(transaction)
        payload = {
            "notificationType": notification_type,
            "notificationUUID": str(uuid4()),
            "version": "2.0",
            "data": {**data, **data_fields},
        }
        return {"signedPayload": self._sign_payload(payload, chain)}

    def handle_request(self, request):
        if isinstance(self.failure, Exception):
            raise self.failure
        if self.failure:
            return httpx.Response(self.failure)
        self._verify_api_token(request.headers["Authorization"].removeprefix("Bearer "))
        collection, identifier = request.url.path.removeprefix("/inApps/v1/").split("/")
        if collection == "lookup":
            tokens = [item["token"] for item in self.receipts_by_order_id.get(identifier, [])]
            body = {"status": 0, "signedTransactions": tokens} if tokens else {"status": 1}
            return httpx.Response(200, json=body)

        transaction = self._transactions.get(identifier)
        if not transaction or transaction["environment"] != ENVIRONMENT_BY_HOST[request.url.host]:
            return httpx.Response(404, json={"errorCode": 4040010})
        item = {"signedTransactionInfo": self._sign_payload(transaction)}
        if collection == "transactions":
            return httpx.Response(200, json=item)
        renewal_info = self._renewal_infos[identifier]
        item["originalTransactionId"] = identifier
        item["status"] = self._get_status(transaction, renewal_info)
        item["signedRenewalInfo"] = self._sign_payload(renewal_info)
        return httpx.Response(200, json={"data": [{"lastTransactions": [item]}]})

    def _buy_product(self, product_id, fields):
        transaction_id = next(self._transaction_ids)
        transaction = {
            "transactionId": transaction_id,
            "originalTransactionId": transaction_id,
            "bundleId": BUNDLE_ID,
            "productId": product_id,
            "environment": "Production",
            "type": "Auto-Renewable Subscription",
            "transactionReason": "PURCHASE",
            "inAppOwnershipType": "PURCHASED",
            "quantity": 1,
            "purchaseDate": to_milliseconds(self._clock()),
            **fields,
        }
        self._transactions[transaction["originalTransactionId"]] = transaction
        self._renewal_infos[transaction["originalTransactionId"]] = {
            "autoRenewStatus": 1,
            "environment": transaction["environment"],
        }
        return self._create_receipt(transaction)

    def _create_receipt(self, transaction):
        token = self._sign_payload(transaction)
        return {"store": "app_store", "productId": transaction["productId"], "token": token}

    def _get_renewal_info(self, receipt):
        return self._renewal_infos[self.get_transaction(receipt)["originalTransactionId"]]

    def _get_status(self, transaction, renewal_info):
        now = to_milliseconds(self._clock())
        if "revocationDate" in transaction:
            return STATUS_REVOKED
        if now < transaction["expiresDate"]:
            return STATUS_ACTIVE
        if now < renewal_info.get("gracePeriodExpiresDate", 0):
            return STATUS_GRACE_PERIOD
        return STATUS_EXPIRED

    def _sign_payload(self, payload, chain=None):
        signed_date = to_milliseconds(self._clock())
        return (chain or self.chain).sign_payload({**payload, "signedDate": signed_date})

    def _verify_api_token(self, token):
        claims = jwt.decode(
            token,
            jwt.Key.load(self._api_key.public_key(), "ES256"),
            ["ES256"],
            audience="appstoreconnect-v1",
            issuer="issuer-id",
            options={"verify_exp": False, "verify_iat": False},
        )
        assert jwt.get_unverified_header(token)["kid"] == "KEYID"
        assert claims["bid"] == BUNDLE_ID
        assert claims["iat"] <= self._clock().timestamp() < claims["exp"]
