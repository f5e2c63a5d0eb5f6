"""Turns every failure into a `{code, message}` response."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from lunula.database import DATABASE_UNAVAILABLE_ERRORS
from lunula.errors import ApiError, ErrorCode
from lunula.schemas import ErrorResponse

DATABASE_RETRY_AFTER_SECONDS = 5
ERROR_CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}

logger = structlog.get_logger()


def create_error_response(error: ApiError) -> JSONResponse:
    structlog.contextvars.bind_contextvars(error_code=error.code, error_message=error.message)
    headers = {}
    if error.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.retry_after_seconds)
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), error.status_code, headers)


def describe_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field without its value, which may be a token."""
    return "; ".join(f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in errors)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = create_error_response(ApiError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", reason=str(getattr(error, "orig", error)))
        message = "database request failed"
        return create_error_response(
            ApiError(ErrorCode.DATABASE_UNAVAILABLE, message, DATABASE_RETRY_AFTER_SECONDS)
        )

    for error_type in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_type, handle_database_error)
