"""Run from the repository root: `server/.venv/bin/python -m dev.server`."""

import asyncio
import socket
import sys

from pydantic import Field, PositiveInt
from pydantic_settings import SettingsConfigDict

from dev.server.app import create_dev_app
from dev.server.databases import DEFAULT_DATABASE_URL, DatabaseSetupError, prepare_database
from lunula.logging_config import configure_logging
from lunula.settings import (
    DATABASE_URL_PATTERN,
    Settings,
    SettingsError,
    count_available_cpus,
    load_settings,
)
from lunula.tryon.process_model import ProcessPoolModel
from lunula.web.server import run_server

MAX_MODEL_PROCESS_COUNT = 2


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=None)

    database_url: str = Field(default=DEFAULT_DATABASE_URL, pattern=DATABASE_URL_PATTERN)
    # The `slow` scenario sleeps in a render slot, so there are more slots than model processes.
    render_worker_count: PositiveInt = 16
    shutdown_timeout_seconds: PositiveInt = 3


def verify_port_available(settings: Settings) -> None:
    try:
        socket.create_server((settings.host, settings.port)).close()
    except OSError as error:
        sys.exit(f"Cannot listen on {settings.host}:{settings.port} ({error.strerror}): set PORT.")


def main() -> None:
    try:
        settings = load_settings(DevSettings)
        configure_logging(settings.log_level)
        verify_port_available(settings)
        prepare_database(settings.database_url)
    except (SettingsError, DatabaseSetupError) as error:
        sys.exit(str(error))

    process_count = min(MAX_MODEL_PROCESS_COUNT, count_available_cpus())
    real_model = asyncio.run(ProcessPoolModel.load(process_count))
    app = create_dev_app(settings, real_model)
    print(f"Lunula dev API: http://{settings.host}:{settings.port}", flush=True)
    run_server(app, settings)


if __name__ == "__main__":
    main()
