"""Runs the model in worker processes, so that it neither holds nor waits for the server's GIL."""

import asyncio
import multiprocessing
import os
import signal
import threading
from collections.abc import Callable
from concurrent.futures import Future, ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from typing import Self, TypeVar

import aiofiles
import cv2

from lunula.tryon.detection import LOCATOR_WEIGHTS_PATH, REFINER_WEIGHTS_PATH, NailDetector
from lunula.tryon.model import DetectionResult, GeneratedDesign, NailTryOnModel, TryOnModel
from lunula.tryon.options import DesignOptions, PhotoKind

CALL_TIMEOUT_SECONDS = 50
READINESS_TIMEOUT_SECONDS = 10
# When rendering fills every core, the server process and PostgreSQL go first.
WORKER_NICENESS = 5

ResultT = TypeVar("ResultT")

_worker_model: NailTryOnModel


class ProcessPoolModel(TryOnModel):
    def __init__(self, locator_weights: bytes, refiner_weights: bytes, worker_count: int):
        self._weights = (locator_weights, refiner_weights)
        self._worker_count = worker_count
        self._executor_lock = threading.Lock()
        self._executor = self._start_executor()

    @classmethod
    async def load(cls, worker_count: int) -> Self:
        """Return a model with the packaged weights, once a worker has loaded them."""
        async with (
            aiofiles.open(LOCATOR_WEIGHTS_PATH, "rb") as locator_file,
            aiofiles.open(REFINER_WEIGHTS_PATH, "rb") as refiner_file,
        ):
            model = cls(await locator_file.read(), await refiner_file.read(), worker_count)
        await asyncio.wrap_future(model._submit_call(os.getpid))
        return model

    def detect_nails(self, image_bytes: bytes, kind: PhotoKind) -> DetectionResult:
        return self._submit_call(_detect_nails, image_bytes, kind).result(CALL_TIMEOUT_SECONDS)

    def generate_design(self, image_bytes: bytes, options: DesignOptions) -> GeneratedDesign:
        return self._submit_call(_generate_design, image_bytes, options).result(
            CALL_TIMEOUT_SECONDS
        )

    def is_ready(self) -> bool:
        try:
            self._submit_call(os.getpid).result(READINESS_TIMEOUT_SECONDS)
        except (BrokenProcessPool, TimeoutError):
            return False
        return True

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)

    def _submit_call(self, function: Callable[..., ResultT], *arguments: object) -> Future[ResultT]:
        with self._executor_lock:
            try:
                return self._executor.submit(function, *arguments)
            except BrokenProcessPool:
                # The death of one worker breaks the whole executor.
                self._executor = self._start_executor()
                return self._executor.submit(function, *arguments)

    def _start_executor(self) -> ProcessPoolExecutor:
        # Each worker has one core. It reads this variable when it imports NumPy.
        os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
        executor = ProcessPoolExecutor(
            max_workers=self._worker_count,
            mp_context=multiprocessing.get_context("spawn"),
            initializer=_initialize_worker,
            initargs=self._weights,
        )
        # The executor starts a worker only for a call that finds none idle.
        for _ in range(self._worker_count):
            executor.submit(os.getpid)
        return executor


def _initialize_worker(locator_weights: bytes, refiner_weights: bytes) -> None:
    global _worker_model
    # Ctrl-C reaches the whole process group, but the server decides when its workers stop.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=_exit_with_parent, daemon=True).start()
    os.nice(WORKER_NICENESS)
    cv2.setNumThreads(1)
    _worker_model = NailTryOnModel(NailDetector(locator_weights, refiner_weights))


def _exit_with_parent() -> None:
    """A server that is killed cannot shut its executor down."""
    if parent_process := multiprocessing.parent_process():
        parent_process.join()
        os._exit(1)


def _detect_nails(image_bytes: bytes, kind: PhotoKind) -> DetectionResult:
    return _worker_model.detect_nails(image_bytes, kind)


def _generate_design(image_bytes: bytes, options: DesignOptions) -> GeneratedDesign:
    return _worker_model.generate_design(image_bytes, options)
