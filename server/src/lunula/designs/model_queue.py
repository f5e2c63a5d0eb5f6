"""Bounds the number of model calls that run or wait, and keeps them off the event loop."""

from collections.abc import Callable
from typing import TypeVar

import anyio
import structlog

from lunula.errors import ApiError, ErrorCode
from lunula.tryon.errors import TryOnError

BUSY_RETRY_AFTER_SECONDS = 2

ResultT = TypeVar("ResultT")

logger = structlog.get_logger()


class ModelQueue:
    def __init__(self, worker_count: int, queue_size: int):
        # Its own limiter leaves the default thread pool free for other requests.
        self._limiter = anyio.CapacityLimiter(worker_count)
        self._max_call_count = worker_count + queue_size
        self._call_count = 0

    async def run_call(self, model_call: Callable[[], ResultT]) -> ResultT:
        if self._call_count >= self._max_call_count:
            message = f"{self._call_count} model calls are running or queued"
            raise ApiError(ErrorCode.SERVER_BUSY, message, BUSY_RETRY_AFTER_SECONDS)
        self._call_count += 1
        try:
            return await anyio.to_thread.run_sync(model_call, limiter=self._limiter)
        except TryOnError as error:
            raise ApiError(ErrorCode(error.reason.value), error.message) from None
        except Exception as error:
            logger.exception("model_failed")
            message = f"model raised {type(error).__name__}"
            raise ApiError(ErrorCode.MODEL_ERROR, message) from error
        finally:
            self._call_count -= 1
