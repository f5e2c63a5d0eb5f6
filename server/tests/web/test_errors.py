from lunula.errors import STATUS_BY_ERROR_CODE, ErrorCode
from lunula.tryon.errors import FailureReason
from tests.helpers.api_user import get_error


def test_every_error_code_and_failure_reason_has_status():
    assert {*ErrorCode, *FailureReason} == set(STATUS_BY_ERROR_CODE)


def test_unknown_path_returns_404(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_wrong_method_returns_405(client):
    response = client.get("/users")

    assert get_error(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "POST"


def test_invalid_field_is_named_without_its_value(user):
    body = {"appUserId": user.token + "0", "designId": user.token}

    response = user.send_request("POST", "/designs/reserve", json=body)

    assert get_error(response) == (422, "invalid_request")
    assert "appUserId" in response.text
    assert user.token not in response.text


def test_oversized_json_returns_413(client):
    body = {"signedPayload": "x" * 200_000}

    response = client.post("/store-notifications/app-store", json=body)

    assert get_error(response) == (413, "request_too_large")


def test_unhandled_exception_returns_500_with_request_id(user, services, monkeypatch):
    monkeypatch.setattr(services.ledger, "get_entitlement", None)

    response = user.send_request("GET", "/entitlement")

    assert get_error(response) == (500, "internal_error")
    assert response.headers["X-Request-ID"] in response.json()["message"]


def test_health_reports_readiness(client):
    assert client.get("/health").json() == {"isDatabaseReady": True, "isModelReady": True}


def test_health_returns_503_while_model_is_not_ready(client, model):
    model.is_loaded = False

    assert get_error(client.get("/health")) == (503, "server_busy")
