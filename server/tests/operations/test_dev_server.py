from uuid import uuid4

import pytest

from dev.server.databases import DatabaseSetupError, prepare_database
from tests.helpers.api_user import ApiUser, get_error
from tests.helpers.images import HAND_SAMPLE_PATH
from tests.helpers.servers import ServerProcess


def create_receipt(product_id, token_prefix="dev-"):
    return {"store": "google_play", "productId": product_id, "token": f"{token_prefix}{uuid4()}"}


def set_ledger(user, **state):
    return user.send_request("PUT", "/dev/ledger", json=state).raise_for_status().json()


def set_scenario(user, **scenario):
    user.send_request("PUT", "/dev/model-scenario", json=scenario).raise_for_status()


@pytest.fixture(scope="module")
def dev_server(database_url):
    with ServerProcess(["dev.server"], {"DATABASE_URL": database_url}) as server:
        yield server.wait_until_ready()


@pytest.fixture
def client(dev_server):
    return dev_server.client


def test_pack_and_real_model_take_balance_from_10_to_9(user):
    assert user.redeem_receipt(create_receipt("lunula.pack10"))["balance"] == 10

    response = user.post_generation(user.reserve_design(), HAND_SAMPLE_PATH.read_bytes())

    assert response.headers["X-Nail-Count"] == "5"
    assert user.get_balance() == 9


def test_token_without_dev_prefix_is_invalid(user):
    receipt = create_receipt("lunula.pack10", token_prefix="real-")

    assert get_error(user.post_receipt(receipt)) == (422, "invalid_receipt")


def test_restored_plan_keeps_its_usage(user, other_user):
    receipt = create_receipt("lunula.weekly")
    user.redeem_receipt(receipt)
    set_scenario(user, scenario="fixed_image")
    user.create_design()

    assert other_user.redeem_receipt(receipt)["balance"] == 4


def test_new_plan_replaces_current_plan(user):
    set_ledger(user, plan="weekly")

    assert user.redeem_receipt(create_receipt("lunula.monthly"))["balance"] == 20


def test_ledger_state_replaces_earlier_state(user):
    set_ledger(user, plan="monthly", packCredits=1)

    entitlement = set_ledger(user, plan="weekly", planUsed=4, packCredits=10)

    assert (entitlement["planUsed"], entitlement["balance"]) == (4, 11)


@pytest.mark.parametrize(
    ("event", "field_name", "expected_value"),
    [
        ("cancel", "willRenew", False),
        ("grace_period", "isInGracePeriod", True),
        ("expire", "balance", 3),
        ("refund", "balance", 0),
    ],
)
def test_store_event_changes_entitlement(user, event, field_name, expected_value):
    set_ledger(user, plan="weekly", packCredits=3)

    user.send_request("POST", "/dev/subscription-events", json={"event": event})

    assert user.get_entitlement()[field_name] == expected_value


@pytest.mark.parametrize(
    ("scenario", "expected_code"),
    [("error", "model_error"), ("no_nails", "no_nails"), ("refusal", "safety_refusal")],
)
def test_failure_scenario_affects_only_its_user(client, scenario, expected_code):
    failing_user, slow_user = ApiUser(client), ApiUser(client)
    set_ledger(failing_user, packCredits=1)
    set_ledger(slow_user, packCredits=1)
    set_scenario(failing_user, scenario=scenario)
    set_scenario(slow_user, scenario="slow", delaySeconds=0.01)

    response = failing_user.post_generation(failing_user.reserve_design())
    slow_user.create_design()

    assert response.json()["code"] == expected_code
    assert (failing_user.get_balance(), slow_user.get_balance()) == (1, 0)


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:5173", True), ("https://example.com", False)]
)
def test_cors_allows_only_local_origins(client, origin, is_allowed):
    response = client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_stopped_database_is_reported_in_one_line(closed_port):
    with pytest.raises(DatabaseSetupError, match=r"^[^\n]*: start it, or set DATABASE_URL\.$"):
        prepare_database(f"postgresql://127.0.0.1:{closed_port}/lunula")
