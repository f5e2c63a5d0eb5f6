"""Reads multipart uploads into memory, within limits on their size, time and total."""

import asyncio
from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import aclosing, asynccontextmanager, suppress
from typing import TypeVar

from fastapi import Request
from pydantic import BaseModel, ValidationError
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from lunula.errors import ApiError, ErrorCode
from lunula.web.error_handlers import describe_validation_errors

MEGABYTE = 1024 * 1024
MAX_IMAGE_BYTES = 20 * MEGABYTE
MAX_FIELDS_BYTES = 16 * 1024
MAX_UPLOAD_BYTES = MAX_IMAGE_BYTES + MAX_FIELDS_BYTES
MAX_FIELD_COUNT = 32
UPLOAD_TIMEOUT_SECONDS = 60
LEADING_FIELDS_TIMEOUT_SECONDS = 0.5
BUFFER_RETRY_AFTER_SECONDS = 5

FormT = TypeVar("FormT", bound=BaseModel)


class InMemoryMultiPartParser(MultiPartParser):
    # Starlette writes a larger file to disk. A size of 0 turns that off.
    spool_max_size = 0


class UploadBuffer:
    """Counts the upload bytes that one server process holds."""

    def __init__(self, max_byte_count: int):
        self._max_byte_count = max_byte_count
        self._byte_count = 0

    @asynccontextmanager
    async def open_upload(self, request: Request) -> AsyncIterator["Upload"]:
        upload = Upload(request, self)
        try:
            yield upload
        finally:
            self._byte_count -= upload.byte_count

    def add_bytes(self, byte_count: int) -> None:
        self._byte_count += byte_count

    def verify_capacity(self) -> None:
        if self._byte_count > self._max_byte_count:
            message = f"uploads in progress exceed max_byte_count={self._max_byte_count}"
            raise ApiError(ErrorCode.SERVER_BUSY, message, BUFFER_RETRY_AFTER_SECONDS)


class Upload:
    def __init__(self, request: Request, buffer: UploadBuffer):
        self._request = request
        self._buffer = buffer
        self._parser: MultiPartParser | None = None
        self.byte_count = 0

    async def read_form(self, form_type: type[FormT]) -> FormT:
        if int(self._request.headers.get("content-length", 0)) > MAX_UPLOAD_BYTES:
            raise _create_size_error()
        values = await self._parse_body(MAX_UPLOAD_BYTES, UPLOAD_TIMEOUT_SECONDS)
        if any(len(value) > MAX_IMAGE_BYTES for value in values.values()):
            raise _create_size_error()
        try:
            return form_type.model_validate(values)
        except ValidationError as error:
            message = describe_validation_errors(error.errors())
            raise ApiError(ErrorCode.INVALID_REQUEST, message) from None

    async def find_leading_field(self, field_name: str) -> str | None:
        """Return a text field of a refused upload, reading no further than its first fields."""
        if self._parser is None:
            with suppress(ApiError):
                await self._parse_body(MAX_FIELDS_BYTES, LEADING_FIELDS_TIMEOUT_SECONDS)
        value = dict(self._parser.items).get(field_name) if self._parser else None
        return value if isinstance(value, str) else None

    async def verify_client_connected(self) -> None:
        if await self._request.is_disconnected():
            raise _create_disconnect_error()

    async def _parse_body(
        self, max_byte_count: int, timeout_seconds: float
    ) -> dict[str, str | bytes]:
        headers = self._request.headers
        if not headers.get("content-type", "").lower().startswith("multipart/form-data"):
            raise ApiError(ErrorCode.INVALID_REQUEST, "Content-Type is not multipart/form-data")
        try:
            async with (
                asyncio.timeout(timeout_seconds),
                aclosing(self._stream_body(max_byte_count)) as stream,
            ):
                self._parser = InMemoryMultiPartParser(
                    headers, stream, max_files=1, max_fields=MAX_FIELD_COUNT
                )
                form_data = await self._parser.parse()
        except MultiPartException as error:
            raise ApiError(ErrorCode.INVALID_REQUEST, error.message) from None
        except ClientDisconnect:
            raise _create_disconnect_error() from None
        except TimeoutError:
            message = f"upload exceeds timeout_seconds={timeout_seconds}"
            raise ApiError(ErrorCode.REQUEST_TIMEOUT, message) from None
        values = {
            name: value if isinstance(value, str) else value.file.read()
            for name, value in form_data.items()
        }
        await form_data.close()
        return values

    async def _stream_body(self, max_byte_count: int) -> AsyncGenerator[bytes, None]:
        async for chunk in self._request.stream():
            self.byte_count += len(chunk)
            self._buffer.add_bytes(len(chunk))
            # The limits are checked after the parser has the chunk, so its fields can be found.
            yield chunk
            if self.byte_count > max_byte_count:
                raise _create_size_error()
            self._buffer.verify_capacity()


def _create_size_error() -> ApiError:
    return ApiError(ErrorCode.IMAGE_TOO_LARGE, f"image exceeds max_image_bytes={MAX_IMAGE_BYTES}")


def _create_disconnect_error() -> ApiError:
    return ApiError(ErrorCode.REQUEST_TIMEOUT, "client disconnected")
