"""Real servers on loopback ports."""

import os
import socket
import subprocess
import sys
import threading
from contextlib import contextmanager

import httpx
import uvicorn

from tests.helpers.concurrency import TIMEOUT_SECONDS, wait_until
from tests.helpers.images import REPOSITORY_ROOT

HOST = "127.0.0.1"


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def reserve_closed_port():
    """Yield a port that refuses connections, and that no other process can take."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((HOST, 0))
        yield reserved_socket.getsockname()[1]


def create_http_client(base_url):
    return httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False)


@contextmanager
def serve_in_thread(app):
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server((HOST, 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield f"http://{HOST}:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()


class ServerProcess:
    """Runs `python -m ARGUMENTS` on a free port, with logs going to the test's output."""

    def __init__(self, arguments, environment):
        port = find_free_port()
        self.url = f"http://{HOST}:{port}"
        self.client = create_http_client(self.url)
        python_path = os.pathsep.join(map(str, (REPOSITORY_ROOT, REPOSITORY_ROOT / "server")))
        self.process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            env={**os.environ, "PYTHONPATH": python_path, "HOST": HOST, "PORT": str(port)}
            | environment,
        )

    def __enter__(self):
        return self

    def __exit__(self, *_):
        self.client.close()
        self.process.kill()
        self.process.wait()

    def wait_until_ready(self):
        wait_until(self.is_listening)
        return self

    def is_listening(self):
        assert self.process.poll() is None, f"server exited with {self.process.returncode}"
        try:
            self.client.get("/openapi.json")
        except httpx.TransportError:
            return False
        return True
