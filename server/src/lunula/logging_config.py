"""One JSON object per log line, for the server's loggers and for its libraries'."""

import logging
import sys

import structlog
from structlog.typing import Processor

# httpx logs each URL at INFO, and Google Play URLs contain purchase tokens.
WARNING_ONLY_LOGGERS = ("alembic", "httpcore", "httpx", "PIL", "python_multipart", "uvicorn.error")


def configure_logging(log_level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso", utc=True),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=log_level, force=True)
    for logger_name in WARNING_ONLY_LOGGERS:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
