"""Commands that run or administer the server.

Each imports the server when it runs, which keeps that cost off the image commands.
"""

import asyncio
from pathlib import Path
from typing import TYPE_CHECKING, Annotated
from uuid import UUID

import typer

from lunula.commands.errors import exit_on_error
from lunula.errors import ApiError
from lunula.ledger.products import Store

if TYPE_CHECKING:
    from lunula.services import Services
    from lunula.settings import ProductionSettings

WORKER_THREAD_COUNT = 4


def serve_api() -> None:
    """Serve the API on HOST and PORT."""
    from lunula.production import create_production_app
    from lunula.settings import SettingsError
    from lunula.web.server import run_server

    settings = _configure_process()
    with exit_on_error(SettingsError):
        app = asyncio.run(create_production_app(settings))
    run_server(app, settings)


def run_worker() -> None:
    """Run background jobs from the Redis queue."""
    from lunula.support.mailer import SmtpMailer
    from lunula.worker import create_celery_app, register_job_task

    settings = _configure_process()
    celery_app = create_celery_app(settings.redis_url)
    register_job_task(celery_app, _load_services(settings), SmtpMailer(settings))
    worker_options = ["--pool=threads", f"--concurrency={WORKER_THREAD_COUNT}"]
    celery_app.start(["--quiet", "worker", f"--loglevel={settings.log_level}", *worker_options])


def run_scheduler() -> None:
    """Queue the periodic jobs. Run one scheduler for each deployment."""
    from lunula.worker import create_celery_app

    settings = _configure_process()
    celery_app = create_celery_app(settings.redis_url)
    celery_app.start(["--quiet", "beat", f"--loglevel={settings.log_level}"])


def apply_migrations() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    from lunula.database import (
        DATABASE_UNAVAILABLE_ERRORS,
        create_database_engine,
        migrate_database,
    )
    from lunula.settings import DatabaseSettings, SettingsError, load_settings

    with exit_on_error(SettingsError, *DATABASE_UNAVAILABLE_ERRORS):
        migrate_database(create_database_engine(load_settings(DatabaseSettings).database_url))
    typer.echo("The database schema is current.")


def link_order(
    store: Annotated[Store, typer.Option()],
    order_id: Annotated[str, typer.Option(help="From the customer's store receipt.")],
    public_id: Annotated[UUID, typer.Option(help="From the customer's support request.")],
) -> None:
    """Link a user to a store order, as its receipt would, and print the new balance."""
    from lunula.database import DATABASE_UNAVAILABLE_ERRORS

    services = _load_services(_configure_process())
    with exit_on_error(ApiError, *DATABASE_UNAVAILABLE_ERRORS):
        services.purchases.link_order(store, order_id, public_id)
    typer.echo(services.ledger.get_entitlement(public_id).model_dump_json(by_alias=True))


def export_openapi(output_path: Annotated[Path, typer.Argument(metavar="OUTPUT")]) -> None:
    """Write the OpenAPI document."""
    from lunula.app import format_openapi_document

    with exit_on_error(OSError):
        output_path.write_text(format_openapi_document())


def _configure_process() -> "ProductionSettings":
    from lunula.logging_config import configure_logging
    from lunula.settings import ProductionSettings, SettingsError, load_settings

    with exit_on_error(SettingsError):
        settings = load_settings(ProductionSettings)
    configure_logging(settings.log_level)
    return settings


def _load_services(settings: "ProductionSettings") -> "Services":
    from lunula.production import load_store_verifiers
    from lunula.services import Services
    from lunula.settings import SettingsError

    with exit_on_error(SettingsError):
        return Services(settings, asyncio.run(load_store_verifiers(settings)))
