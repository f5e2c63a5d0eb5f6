"""A stand-in for Play Billing and the Play Developer API, built from Google's documented fields."""

from datetime import datetime, timedelta
from functools import cache
from itertools import count
from urllib.parse import parse_qs
from uuid import uuid4

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

from lunula.purchases.stores.google_play_api import ServiceAccount
from tests.helpers.fake_app_store import BILLING_PERIODS

PACKAGE_NAME = "app.lunula"
API_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/"
TOKEN_URL = "https://oauth2.googleapis.com/token"
CLIENT_EMAIL = "server@example.com"
ACCESS_TOKEN = "google-access-token"
STATE_PREFIX = "SUBSCRIPTION_STATE_"


@cache
def get_service_account_key():
    return rsa.generate_private_key(65537, 2048)


class FakeGooglePlay:
    def __init__(self, clock):
        self._clock = clock
        self._order_ids = (f"GPA.3300-0000-0000-{number:05}" for number in count())
        self._purchases = {}
        self._voided_purchases = []
        self.service_account = ServiceAccount(
            client_email=CLIENT_EMAIL,
            signing_key=jwt.Key.load(get_service_account_key(), "RS256"),
        )
        self.token_request_count = 0
        self.purchase_request_count = 0
        self.failure = None
        """An exception to raise or an HTTP status to return, for every request."""
        self.is_acknowledgement_failing = False

    def buy_pack(self, **fields):
        purchase = {"purchaseState": 0, "acknowledgementState": 0, "orderId": next(self._order_ids)}
        return self._add_purchase("lunula.pack10", {**purchase, **fields})

    def buy_plan(self, product_id, **fields):
        line_item = self._create_line_item(product_id, self._clock() + BILLING_PERIODS[product_id])
        purchase = {
            "subscriptionState": f"{STATE_PREFIX}ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "startTime": self._clock().isoformat(),
            "lineItems": [line_item],
        }
        return self._add_purchase(product_id, {**purchase, **fields})

    def renew_plan(self, receipt, period_start=None):
        purchase = self.get_purchase(receipt)
        item = purchase["lineItems"][-1]
        period_start = period_start or self.get_expiry_time(receipt)
        first_order_id = item.get("latestSuccessfulOrderId", next(self._order_ids)).split("..")[0]
        item["latestSuccessfulOrderId"] = f"{first_order_id}..{period_start:%Y%m%d}"
        item["expiryTime"] = (period_start + BILLING_PERIODS[item["productId"]]).isoformat()
        self.set_state(receipt, "ACTIVE")

    def replace_plan(self, receipt, product_id, replacement_mode, carried_days=0):
        expiry_time = self.get_expiry_time(receipt)
        if replacement_mode == "CHARGE_FULL_PRICE":
            expiry_time = self._clock() + BILLING_PERIODS[product_id] + timedelta(carried_days)
        new_item = self._create_line_item(product_id, expiry_time)
        new_item["itemReplacement"] = {"replacementMode": replacement_mode}
        old_item = self.get_purchase(receipt)["lineItems"][-1]
        line_items = [new_item]
        if replacement_mode == "DEFERRED":
            del new_item["expiryTime"], new_item["latestSuccessfulOrderId"]
            current_item = {
                **old_item,
                "autoRenewingPlan": {},
                "deferredItemReplacement": {"productId": product_id},
            }
            current_item.pop("itemReplacement", None)
            line_items.insert(0, current_item)
        old_item["expiryTime"] = self._clock().isoformat()
        self.set_state(receipt, "EXPIRED")
        return self.buy_plan(product_id, linkedPurchaseToken=receipt["token"], lineItems=line_items)

    def cancel_plan(self, receipt):
        self.get_purchase(receipt)["lineItems"][-1]["autoRenewingPlan"] = {}
        self.set_state(receipt, "CANCELED")

    def set_state(self, receipt, state):
        self.get_purchase(receipt)["subscriptionState"] = STATE_PREFIX + state

    def void_order(self, receipt, **fields):
        entry = {"purchaseToken": receipt["token"], "orderId": self.get_order_id(receipt)}
        self._voided_purchases.append({**entry, **fields})

    def clear_voided_orders(self):
        self._voided_purchases.clear()

    def delete_purchase(self, receipt):
        del self._purchases[receipt["token"]]

    def get_purchase(self, receipt):
        return self._purchases[receipt["token"]]

    def get_order_id(self, receipt):
        purchase = self.get_purchase(receipt)
        return purchase.get("orderId") or purchase["lineItems"][-1]["latestSuccessfulOrderId"]

    def get_expiry_time(self, receipt):
        items = self.get_purchase(receipt)["lineItems"]
        expiry_times = [item["expiryTime"] for item in items if "expiryTime" in item]
        return max(map(datetime.fromisoformat, expiry_times))

    def is_acknowledged(self, receipt):
        state = self.get_purchase(receipt)["acknowledgementState"]
        return state in (1, "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED")

    def handle_request(self, request):
        if isinstance(self.failure, Exception):
            raise self.failure
        if self.failure:
            return httpx.Response(self.failure)
        if request.url == TOKEN_URL:
            return self._issue_access_token(parse_qs(request.content.decode()))
        assert request.headers["Authorization"] == f"Bearer {ACCESS_TOKEN}"
        match request.method, request.url.path.removeprefix(API_PATH).split("/"):
            case "GET", ["purchases", "products", "lunula.pack10", "tokens", token]:
                return self._get_resource(token, "purchaseState")
            case "GET", ["purchases", "subscriptionsv2", "tokens", token]:
                return self._get_resource(token, "subscriptionState")
            case "POST", ["purchases", collection, _, "tokens", action]:
                return self._acknowledge_purchase(collection, action.removesuffix(":acknowledge"))
            case "GET", ["purchases", "voidedpurchases"]:
                return self._list_voided_purchases(request.url.params)
            case "GET", ["orders", order_id]:
                return self._get_order(order_id)
        return httpx.Response(404)

    def _add_purchase(self, product_id, purchase):
        token = f"play.{uuid4().hex}"
        self._purchases[token] = purchase
        return {"store": "google_play", "productId": product_id, "token": token}

    def _create_line_item(self, product_id, expiry_time):
        return {
            "productId": product_id,
            "expiryTime": expiry_time.isoformat(),
            "latestSuccessfulOrderId": next(self._order_ids),
            "autoRenewingPlan": {"autoRenewEnabled": True},
        }

    def _issue_access_token(self, form):
        claims = jwt.decode(
            form["assertion"][0],
            jwt.Key.load(get_service_account_key().public_key(), "RS256"),
            ["RS256"],
            audience=TOKEN_URL,
            issuer=CLIENT_EMAIL,
            options={"verify_exp": False, "verify_iat": False},
        )
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
        self.token_request_count += 1
        return httpx.Response(200, json={"access_token": ACCESS_TOKEN, "expires_in": 3599})

    def _get_resource(self, token, required_field):
        self.purchase_request_count += 1
        purchase = self._purchases.get(token, {})
        if required_field not in purchase:
            return httpx.Response(400)
        return httpx.Response(200, json=purchase)

    def _acknowledge_purchase(self, collection, token):
        if self.is_acknowledgement_failing:
            return httpx.Response(503)
        states = {"products": 1, "subscriptions": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"}
        self._purchases[token]["acknowledgementState"] = states[collection]
        return httpx.Response(204)

    def _list_voided_purchases(self, query):
        """Return one entry a page, so that every test with two entries also tests paging."""
        assert (query["type"], query["includeQuantityBasedPartialRefund"]) == ("1", "true")
        index = int(query.get("token", 0))
        page = {"voidedPurchases": self._voided_purchases[index : index + 1]}
        if index + 1 < len(self._voided_purchases):
            page["tokenPagination"] = {"nextPageToken": str(index + 1)}
        return httpx.Response(200, json=page)

    def _get_order(self, order_id):
        for token, purchase in self._purchases.items():
            if purchase.get("orderId") == order_id:
                order = {"purchaseToken": token, "lineItems": [{"productId": "lunula.pack10"}]}
                return httpx.Response(200, json=order)
        return httpx.Response(404)
