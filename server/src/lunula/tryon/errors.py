from enum import StrEnum


class FailureReason(StrEnum):
    """Why a photo gives no design. Each value is also an API error code."""

    EMPTY_IMAGE = "empty_image"
    CORRUPT_IMAGE = "corrupt_image"
    IMAGE_TOO_SMALL = "image_too_small"
    IMAGE_TOO_LARGE = "image_too_large"
    UNSUPPORTED_IMAGE = "unsupported_image"
    NO_NAILS = "no_nails"
    SAFETY_REFUSAL = "safety_refusal"


class TryOnError(Exception):
    def __init__(self, reason: FailureReason, message: str):
        # Pickling restores an exception from these arguments.
        super().__init__(reason, message)
        self.reason = reason
        self.message = message

    def __str__(self) -> str:
        return self.message
