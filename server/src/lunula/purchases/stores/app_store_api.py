"""A client for the App Store Server API. It returns signed data without verifying it."""

from dataclasses import dataclass, field
from datetime import timedelta
from typing import TypeVar
from urllib.parse import quote

import httpx
import jwt

from lunula.clock import Clock
from lunula.purchases.stores.transport import parse_response, send_request
from lunula.schemas import CamelCaseModel

PRODUCTION_URL = "https://api.storekit.apple.com/inApps/v1"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com/inApps/v1"
TOKEN_LIFETIME = timedelta(minutes=5)

ResponseT = TypeVar("ResponseT", bound=CamelCaseModel)


@dataclass(frozen=True)
class AppStoreCredentials:
    bundle_id: str
    app_id: int
    issuer_id: str
    key_id: str
    signing_key: jwt.Key = field(repr=False)
    root_certificate: bytes = field(repr=False)
    """Apple's root certificate, DER-encoded."""


class TransactionResponse(CamelCaseModel):
    signed_transaction_info: str


class LastTransaction(CamelCaseModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(CamelCaseModel):
    last_transactions: list[LastTransaction]


class StatusResponse(CamelCaseModel):
    data: list[SubscriptionGroup]


class OrderResponse(CamelCaseModel):
    signed_transactions: list[str] | None = None


class AppStoreApi:
    def __init__(self, credentials: AppStoreCredentials, client: httpx.Client, clock: Clock):
        self._credentials = credentials
        self._client = client
        self._clock = clock

    def fetch_transaction(self, transaction_id: str, is_sandbox: bool) -> str:
        response = self._fetch_resource(
            "transactions", transaction_id, is_sandbox, TransactionResponse
        )
        return response.signed_transaction_info

    def fetch_last_transactions(
        self, transaction_id: str, is_sandbox: bool
    ) -> list[LastTransaction]:
        response = self._fetch_resource("subscriptions", transaction_id, is_sandbox, StatusResponse)
        return [item for group in response.data for item in group.last_transactions]

    def fetch_order_transactions(self, order_id: str) -> list[str]:
        is_sandbox = False  # Only production purchases have an order id.
        return (
            self._fetch_resource("lookup", order_id, is_sandbox, OrderResponse).signed_transactions
            or []
        )

    def _fetch_resource(
        self, collection: str, identifier: str, is_sandbox: bool, model: type[ResponseT]
    ) -> ResponseT:
        """Treat a 404 as an outage too: Apple signed the transaction, so it will appear."""
        base_url = SANDBOX_URL if is_sandbox else PRODUCTION_URL
        request = self._client.build_request(
            "GET",
            f"{base_url}/{collection}/{quote(identifier, safe='')}",
            headers={"Authorization": f"Bearer {self._create_token()}"},
        )
        return parse_response(send_request(self._client, request), model)

    def _create_token(self) -> str:
        now = self._clock()
        claims = {
            "iss": self._credentials.issuer_id,
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._credentials.bundle_id,
        }
        headers = {"kid": self._credentials.key_id}
        return jwt.encode(claims, self._credentials.signing_key, "ES256", headers)
