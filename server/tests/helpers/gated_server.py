"""A server process whose model renders only while the file `open` exists in a directory."""

import sys
from pathlib import Path

from dev.server.app import create_dev_app
from lunula.settings import Settings
from lunula.web.server import run_server
from tests.helpers.concurrency import wait_until
from tests.helpers.fakes import FakeModel


class GatedModel(FakeModel):
    def __init__(self, gate_directory):
        super().__init__()
        self._gate_directory = gate_directory

    def generate_design(self, image_bytes, options):
        (self._gate_directory / "started").touch()
        wait_until((self._gate_directory / "open").exists)
        return super().generate_design(image_bytes, options)


if __name__ == "__main__":
    settings = Settings(_env_file=None)
    run_server(create_dev_app(settings, GatedModel(Path(sys.argv[1]))), settings)
