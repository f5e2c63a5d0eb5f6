import os
import re
import subprocess
import sys
import zipfile

import pytest
from PIL import Image
from typer.testing import CliRunner

from lunula.cli import cli
from lunula.settings import ProductionSettings
from tests.helpers.api_user import ApiUser, get_error
from tests.helpers.images import HAND_SAMPLE_PATH, REPOSITORY_ROOT
from tests.helpers.servers import ServerProcess

SERVER_ROOT = REPOSITORY_ROOT / "server"


@pytest.fixture(autouse=True)
def _isolate_commands(tmp_path, monkeypatch):
    """Stop the commands from reading a developer's `.env` and from reconfiguring logging."""
    monkeypatch.chdir(tmp_path)
    monkeypatch.setattr("lunula.logging_config.configure_logging", lambda log_level: None)


def test_serve_names_every_missing_setting():
    required_names = [
        name.upper()
        for name, field in ProductionSettings.model_fields.items()
        if field.is_required()
    ]

    result = CliRunner().invoke(cli, ["serve"], env=dict.fromkeys(required_names))

    assert result.exit_code == 1
    assert re.findall(r"([A-Z_]+) \(", result.output) == required_names


@pytest.mark.parametrize(
    "setting_name",
    [
        "APP_STORE_PRIVATE_KEY_PATH",
        "APP_STORE_ROOT_CERTIFICATE_PATH",
        "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH",
    ],
)
def test_serve_names_file_with_wrong_format(production_environment, setting_name):
    environment = {**production_environment, setting_name: str(HAND_SAMPLE_PATH)}

    result = CliRunner().invoke(cli, ["serve"], env=environment)

    assert result.exit_code == 1
    assert setting_name in result.output


def test_env_example_lists_every_setting():
    example_names = re.findall(r"^#? ?([A-Z_]+)=", (SERVER_ROOT / ".env.example").read_text(), re.M)

    assert sorted(example_names) == sorted(map(str.upper, ProductionSettings.model_fields))


def test_production_server_has_real_model_and_no_dev_features(production_environment):
    with ServerProcess(["lunula", "serve"], production_environment) as server:
        user = ApiUser(server.wait_until_ready().client)
        dev_receipt = {"store": "app_store", "productId": "lunula.pack10", "token": "dev-1"}

        assert server.client.get("/health").status_code == 200
        assert len(user.post_nail_check(HAND_SAMPLE_PATH.read_bytes()).json()["nails"]) == 5
        assert get_error(user.post_receipt(dev_receipt)) == (422, "invalid_receipt")
        assert get_error(user.send_request("PUT", "/dev/ledger", json={})) == (404, "not_found")


def test_link_order_command_prints_new_balance(
    production_environment, user, other_user, google_play
):
    receipt = google_play.buy_pack()
    user.redeem_receipt(receipt)
    arguments = ["link-order", "--store", "google_play", "--public-id", str(other_user.public_id)]
    arguments += ["--order-id", google_play.get_order_id(receipt)]

    result = CliRunner().invoke(cli, arguments, env=production_environment)

    assert '"packCredits":10' in result.output
    assert other_user.get_balance() == 10


def test_migrate_reports_unreachable_database_in_one_line(closed_port):
    environment = {"DATABASE_URL": f"postgresql://127.0.0.1:{closed_port}/lunula"}

    result = CliRunner().invoke(cli, ["migrate"], env=environment)

    assert result.exit_code == 1
    assert len(result.output.splitlines()) == 1


def test_wheel_renders_design_and_migrates_outside_checkout(empty_database_url, tmp_path):
    build_script = f"from poetry.core.masonry import api; api.build_wheel({str(tmp_path)!r})"
    subprocess.run([sys.executable, "-c", build_script], cwd=SERVER_ROOT, check=True)
    with zipfile.ZipFile(next(tmp_path.glob("*.whl"))) as wheel:
        wheel.extractall(tmp_path)
        assert "lunula/migrations/versions/0001_create_the_initial_schema.py" in wheel.namelist()

    def run_python(*arguments):
        """The working directory precedes the editable installation on the import path."""
        command = [sys.executable, *arguments]
        environment = {**os.environ, "DATABASE_URL": empty_database_url}
        return subprocess.check_output(command, cwd=tmp_path, env=environment, text=True)

    assert run_python("-c", "import lunula; print(lunula.__file__)").startswith(str(tmp_path))
    run_python("-m", "lunula", "migrate")
    options = ["--color-hex", "#B3122E", "--shape", "oval", "--length", "long"]
    run_python("-m", "lunula", "render-design", HAND_SAMPLE_PATH, "design.jpg", *options)
    assert Image.open(tmp_path / "design.jpg").size == Image.open(HAND_SAMPLE_PATH).size
