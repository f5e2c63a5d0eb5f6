import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from lunula.app import format_openapi_document
from tests.helpers.images import REPOSITORY_ROOT

OPENAPI_PATH = REPOSITORY_ROOT / "server/openapi.json"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


def test_committed_document_is_current():
    assert OPENAPI_PATH.read_text() == format_openapi_document(), (
        "run `server/.venv/bin/lunula export-openapi server/openapi.json`"
    )


@pytest.mark.settings(rate_limit_support_request="1000/hour")
@schema.parametrize()
@settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_requests_get_documented_responses(case, live_url, live_user):
    if isinstance(case.body, dict) and "appUserId" in case.body:
        case.body["appUserId"] = live_user.token

    case.call_and_validate(base_url=live_url, headers=live_user.headers, checks=CHECKS)
