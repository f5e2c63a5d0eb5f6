"""The FastAPI application."""

import asyncio
import json
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress
from importlib.metadata import version
from typing import Any

import structlog
from fastapi import FastAPI

from lunula import health
from lunula.clock import Clock, get_current_time
from lunula.designs import router as designs
from lunula.jobs import JobQueue
from lunula.ledger import router as ledger
from lunula.ledger.products import Store
from lunula.purchases import router as purchases
from lunula.purchases.verifier import StoreVerifier
from lunula.settings import Settings
from lunula.support import router as support
from lunula.tryon.model import TryOnModel
from lunula.users import router as users
from lunula.web.dependencies import ApiServices
from lunula.web.error_handlers import register_error_handlers
from lunula.web.middleware import BodyLimitMiddleware, RequestLogMiddleware
from lunula.web.openapi import add_form_schemas

logger = structlog.get_logger()


class LunulaApi(FastAPI):
    def __init__(self) -> None:
        super().__init__(
            title="Lunula API",
            version=version("lunula"),
            docs=None,
            redirect_slashes=False,
            generate_unique_id_function=lambda route: route.name,
            lifespan=_run_services,
        )
        for module in (users, ledger, designs, purchases, support, health):
            self.include_router(module.router)
        register_error_handlers(self)
        self.add_middleware(BodyLimitMiddleware, exempt_paths=designs.UPLOAD_PATHS)
        self.add_middleware(RequestLogMiddleware)

    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        add_form_schemas(document, designs.UPLOAD_FORMS)
        return document


def create_app(
    settings: Settings,
    try_on_model: TryOnModel,
    store_verifiers: Mapping[Store, StoreVerifier],
    job_queue: JobQueue,
    clock: Clock = get_current_time,
) -> FastAPI:
    """Return the application. It closes `try_on_model` when it shuts down."""
    app = LunulaApi()
    app.state.services = ApiServices(settings, try_on_model, store_verifiers, job_queue, clock)
    return app


def format_openapi_document() -> str:
    return json.dumps(LunulaApi().openapi(), indent=2) + "\n"


@asynccontextmanager
async def _run_services(app: FastAPI) -> AsyncIterator[None]:
    services: ApiServices = app.state.services
    listener_task = asyncio.create_task(services.change_listener.listen_forever())
    logger.info("server_started")
    try:
        yield
    finally:
        listener_task.cancel()
        with suppress(asyncio.CancelledError):
            await listener_task
        services.try_on_model.close()
        services.engine.dispose()
        logger.info("server_stopped")
