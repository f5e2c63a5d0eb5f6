"""Describes errors and multipart forms in the OpenAPI document."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any

from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from lunula.errors import STATUS_BY_ERROR_CODE, ErrorCode
from lunula.schemas import ErrorResponse

SCHEMA_REFERENCE_TEMPLATE = "#/components/schemas/{model}"
AUTHENTICATION_ERRORS = (ErrorCode.MISSING_TOKEN, ErrorCode.UNKNOWN_USER)
BODY_ERRORS = (ErrorCode.INVALID_REQUEST, ErrorCode.REQUEST_TOO_LARGE)
COMMON_ERRORS = (ErrorCode.INTERNAL_ERROR, ErrorCode.DATABASE_UNAVAILABLE)


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses` argument, with the codes that each status can carry."""
    codes_by_status = defaultdict(list)
    for code in (*codes, *COMMON_ERRORS):
        codes_by_status[STATUS_BY_ERROR_CODE[code]].append(f"`{code}`")
    return {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in sorted(codes_by_status.items())
    }


def describe_form(form_type: type[BaseModel]) -> dict[str, Any]:
    """Return a route's `openapi_extra` argument for a multipart body that it reads itself."""
    schema = {"$ref": SCHEMA_REFERENCE_TEMPLATE.format(model=form_type.__name__)}
    return {
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}}
    }


def add_form_schemas(document: dict[str, Any], form_types: Iterable[type[BaseModel]]) -> None:
    _, schema = models_json_schema(
        [(form_type, "validation") for form_type in form_types],
        ref_template=SCHEMA_REFERENCE_TEMPLATE,
    )
    document["components"]["schemas"].update(schema["$defs"])
