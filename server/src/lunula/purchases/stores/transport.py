"""HTTP calls to a store. Errors never name the URL, which can contain a purchase token."""

from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from lunula.purchases.verifier import StoreUnavailableError

STORE_TIMEOUT_SECONDS = 8
# During an outage, calls past this number fail at once instead of occupying request threads.
MAX_STORE_CONNECTIONS = 16
CONNECTION_WAIT_SECONDS = 1

ModelT = TypeVar("ModelT", bound=BaseModel)


def create_store_client() -> httpx.Client:
    return httpx.Client(
        timeout=httpx.Timeout(STORE_TIMEOUT_SECONDS, pool=CONNECTION_WAIT_SECONDS),
        limits=httpx.Limits(max_connections=MAX_STORE_CONNECTIONS),
    )


def send_request(client: httpx.Client, request: httpx.Request) -> httpx.Response:
    try:
        return client.send(request)
    except httpx.RequestError as error:
        message = f"request to {request.url.host} failed with {type(error).__name__}"
        raise StoreUnavailableError(message) from None


def verify_success(response: httpx.Response) -> None:
    if not response.is_success:
        raise StoreUnavailableError(f"{response.url.host} returned HTTP {response.status_code}")


def parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    verify_success(response)
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        message = f"{response.url.host} returned a body that is not a valid {model.__name__}"
        raise StoreUnavailableError(message) from None
