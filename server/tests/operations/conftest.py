import json
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from lunula.settings import ProductionSettings
from tests.helpers.certificates import CertificateChain, create_ec_key, format_private_key
from tests.helpers.fake_google_play import CLIENT_EMAIL, get_service_account_key
from tests.helpers.servers import HOST, find_free_port, reserve_closed_port


class Inbox:
    def __init__(self):
        self.port = find_free_port()
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return "250 OK"

    def get_only_message(self):
        (envelope,) = self.envelopes
        return message_from_bytes(envelope.content, policy=policy.default)


@pytest.fixture
def inbox():
    inbox = Inbox()
    controller = Controller(inbox, hostname=HOST, port=inbox.port, ready_timeout=60)
    controller.start()
    yield inbox
    controller.stop()


@pytest.fixture
def closed_port():
    with reserve_closed_port() as port:
        yield port


@pytest.fixture
def production_environment(empty_database_url, inbox, closed_port, tmp_path):
    """Complete production settings with generated keys. Redis is down, and no store is called."""
    service_account = {
        "client_email": CLIENT_EMAIL,
        "private_key": format_private_key(get_service_account_key()).decode(),
    }
    (tmp_path / "key.p8").write_bytes(format_private_key(create_ec_key()))
    (tmp_path / "root.cer").write_bytes(CertificateChain().root_certificate)
    (tmp_path / "account.json").write_text(json.dumps(service_account))
    return {
        "DATABASE_URL": empty_database_url,
        "REDIS_URL": f"redis://{HOST}:{closed_port}",
        "RENDER_WORKER_COUNT": "1",
        "APP_STORE_APP_ID": "1234567890",
        "APP_STORE_ISSUER_ID": "issuer-id",
        "APP_STORE_KEY_ID": "KEYID",
        "APP_STORE_PRIVATE_KEY_PATH": str(tmp_path / "key.p8"),
        "APP_STORE_ROOT_CERTIFICATE_PATH": str(tmp_path / "root.cer"),
        "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH": str(tmp_path / "account.json"),
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(inbox.port),
        "SMTP_SECURITY": "none",
        "SUPPORT_SENDER": "server@example.com",
        "SUPPORT_RECIPIENT": "operator@example.com",
    }


@pytest.fixture
def production_settings(production_environment):
    values = {name.lower(): value for name, value in production_environment.items()}
    return ProductionSettings(_env_file=None, **values)
