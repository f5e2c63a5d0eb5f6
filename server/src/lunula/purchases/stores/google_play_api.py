"""A client for the Google Play Developer API, authenticated as a service account."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Self
from urllib.parse import quote

import httpx
import jwt

from lunula.clock import Clock
from lunula.ledger.products import ProductId
from lunula.purchases.stores.google_play_schemas import (
    AccessToken,
    Order,
    ProductPurchase,
    ServiceAccountKeyFile,
    SubscriptionPurchase,
    VoidedPurchaseEntry,
    VoidedPurchasePage,
)
from lunula.purchases.stores.transport import parse_response, send_request, verify_success
from lunula.purchases.verifier import InvalidReceiptError

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
TOKEN_URL = "https://oauth2.googleapis.com/token"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(hours=1)
TOKEN_RENEWAL_MARGIN = timedelta(minutes=5)
REJECTION_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)


@dataclass(frozen=True)
class ServiceAccount:
    client_email: str
    signing_key: jwt.Key = field(repr=False)

    @classmethod
    def parse_key_file(cls, content: bytes) -> Self:
        key_file = ServiceAccountKeyFile.model_validate_json(content)
        return cls(key_file.client_email, jwt.Key.load(key_file.private_key, "RS256"))


class GooglePlayApi:
    def __init__(
        self, package_name: str, service_account: ServiceAccount, client: httpx.Client, clock: Clock
    ):
        self._base_url = f"{API_URL}/{package_name}"
        self._service_account = service_account
        self._client = client
        self._clock = clock
        self._cached_token: tuple[str, datetime] | None = None

    def fetch_product(self, product_id: ProductId, token: str) -> ProductPurchase:
        response = self._call_endpoint(
            "GET", f"purchases/products/{product_id}/tokens/{_escape_segment(token)}"
        )
        return parse_response(response, ProductPurchase)

    def fetch_subscription(self, token: str) -> SubscriptionPurchase:
        response = self._call_endpoint(
            "GET", f"purchases/subscriptionsv2/tokens/{_escape_segment(token)}"
        )
        return parse_response(response, SubscriptionPurchase)

    def fetch_order(self, order_id: str) -> Order:
        return parse_response(
            self._call_endpoint("GET", f"orders/{_escape_segment(order_id)}"), Order
        )

    def acknowledge_purchase(self, product_id: ProductId, token: str) -> None:
        collection = "products" if product_id is ProductId.PACK else "subscriptions"
        path = f"purchases/{collection}/{product_id}/tokens/{_escape_segment(token)}:acknowledge"
        verify_success(self._call_endpoint("POST", path))

    def fetch_voided_purchases(self) -> Iterator[VoidedPurchaseEntry]:
        """Yield the packs and subscription orders that were voided in the last 30 days."""
        query = {"type": "1", "includeQuantityBasedPartialRefund": "true"}
        while True:
            response = self._call_endpoint("GET", "purchases/voidedpurchases", query)
            page = parse_response(response, VoidedPurchasePage)
            yield from page.voided_purchases
            if not page.token_pagination.next_page_token:
                return
            query["token"] = page.token_pagination.next_page_token

    def _call_endpoint(
        self, method: str, path: str, query: dict[str, str] | None = None
    ) -> httpx.Response:
        request = self._client.build_request(
            method,
            f"{self._base_url}/{path}",
            params=query,
            json={} if method == "POST" else None,
            headers={"Authorization": f"Bearer {self._get_access_token()}"},
        )
        response = send_request(self._client, request)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._cached_token = None
        if response.status_code in REJECTION_STATUSES:
            raise InvalidReceiptError(f"Google Play returned HTTP {response.status_code}")
        return response

    def _get_access_token(self) -> str:
        now = self._clock()
        if cached_token := self._cached_token:
            access_token, renewal_time = cached_token
            if now < renewal_time:
                return access_token
        token = self._fetch_access_token(now)
        renewal_time = now + timedelta(seconds=token.expires_in) - TOKEN_RENEWAL_MARGIN
        self._cached_token = (token.access_token, renewal_time)
        return token.access_token

    def _fetch_access_token(self, now: datetime) -> AccessToken:
        claims = {
            "iss": self._service_account.client_email,
            "scope": SCOPE,
            "aud": TOKEN_URL,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._service_account.signing_key, "RS256"),
        }
        request = self._client.build_request("POST", TOKEN_URL, data=form)
        return parse_response(send_request(self._client, request), AccessToken)


def _escape_segment(path_segment: str) -> str:
    return quote(path_segment, safe="")
