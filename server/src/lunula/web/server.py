import uvicorn
from fastapi import FastAPI

from lunula.settings import Settings

# Longer than a phone's or a proxy's idle time, so that neither reuses a closing connection.
KEEP_ALIVE_SECONDS = 75
MAX_WEBSOCKET_MESSAGE_BYTES = 1024


def run_server(app: FastAPI, settings: Settings) -> None:
    """Serve until SIGTERM or SIGINT, then finish the requests in progress."""
    uvicorn.run(
        app,
        host=settings.host,
        port=settings.port,
        access_log=False,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        log_config=None,
        server_header=False,
        timeout_graceful_shutdown=settings.shutdown_timeout_seconds,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )
