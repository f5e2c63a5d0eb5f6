"""The error codes of the API and the exception that carries them."""

from enum import StrEnum


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    MISSING_TOKEN = "missing_token"
    UNKNOWN_USER = "unknown_user"
    USER_MISMATCH = "user_mismatch"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    REQUEST_TIMEOUT = "request_timeout"
    REQUEST_TOO_LARGE = "request_too_large"
    RATE_LIMITED = "rate_limited"
    INSUFFICIENT_CREDITS = "insufficient_credits"
    RESERVATION_NOT_FOUND = "reservation_not_found"
    ALREADY_COMMITTED = "already_committed"
    DESIGN_CONFLICT = "design_conflict"
    EMPTY_IMAGE = "empty_image"
    CORRUPT_IMAGE = "corrupt_image"
    IMAGE_TOO_SMALL = "image_too_small"
    IMAGE_TOO_LARGE = "image_too_large"
    UNSUPPORTED_IMAGE = "unsupported_image"
    NO_NAILS = "no_nails"
    SAFETY_REFUSAL = "safety_refusal"
    MODEL_ERROR = "model_error"
    SERVER_BUSY = "server_busy"
    INVALID_RECEIPT = "invalid_receipt"
    PURCHASE_PENDING = "purchase_pending"
    INVALID_NOTIFICATION = "invalid_notification"
    STORE_UNAVAILABLE = "store_unavailable"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.MISSING_TOKEN: 401,
    ErrorCode.UNKNOWN_USER: 401,
    ErrorCode.USER_MISMATCH: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.REQUEST_TIMEOUT: 408,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INSUFFICIENT_CREDITS: 402,
    ErrorCode.RESERVATION_NOT_FOUND: 409,
    ErrorCode.ALREADY_COMMITTED: 409,
    ErrorCode.DESIGN_CONFLICT: 409,
    ErrorCode.EMPTY_IMAGE: 422,
    ErrorCode.CORRUPT_IMAGE: 422,
    ErrorCode.IMAGE_TOO_SMALL: 422,
    ErrorCode.IMAGE_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_IMAGE: 415,
    ErrorCode.NO_NAILS: 422,
    ErrorCode.SAFETY_REFUSAL: 422,
    ErrorCode.MODEL_ERROR: 500,
    ErrorCode.SERVER_BUSY: 503,
    ErrorCode.INVALID_RECEIPT: 422,
    ErrorCode.PURCHASE_PENDING: 409,
    ErrorCode.INVALID_NOTIFICATION: 400,
    ErrorCode.STORE_UNAVAILABLE: 503,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.INTERNAL_ERROR: 500,
}


class ApiError(Exception):
    """A failure that the client receives as `{code, message}`.

    `message` is also logged, so it must not contain a token, a receipt or other client input.
    """

    def __init__(self, code: ErrorCode, message: str, retry_after_seconds: int | None = None):
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds

    @property
    def status_code(self) -> int:
        return STATUS_BY_ERROR_CODE[self.code]
