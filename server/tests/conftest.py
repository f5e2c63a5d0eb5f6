import httpx
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from dev.server.databases import DatabaseSetupError, create_temporary_database
from lunula.app import create_app
from lunula.database import Base, create_database_engine
from lunula.ledger.products import Store
from lunula.purchases.stores.app_store import AppStoreVerifier
from lunula.purchases.stores.google_play import GooglePlayVerifier
from lunula.purchases.stores.google_play_api import GooglePlayApi
from lunula.settings import Settings
from tests.helpers.api_user import ApiUser
from tests.helpers.fake_app_store import FakeAppStore
from tests.helpers.fake_google_play import PACKAGE_NAME, FakeGooglePlay
from tests.helpers.fakes import FakeClock, FakeJobQueue, FakeModel
from tests.helpers.servers import create_http_client, serve_in_thread


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database() as url:
            yield url
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def empty_database_url(database_url, engine):
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(delete(table))
    return database_url


@pytest.fixture
def setting_overrides(request):
    marker = request.node.get_closest_marker("settings")
    return marker.kwargs if marker else {}


@pytest.fixture
def settings(empty_database_url, setting_overrides):
    values = {"database_url": empty_database_url, "render_worker_count": 4, **setting_overrides}
    return Settings(_env_file=None, **values)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def model():
    model = FakeModel()
    yield model
    model.resume_rendering()


@pytest.fixture
def job_queue():
    return FakeJobQueue()


@pytest.fixture
def app_store(clock):
    return FakeAppStore(clock)


@pytest.fixture
def google_play(clock):
    return FakeGooglePlay(clock)


@pytest.fixture
def store_verifiers(app_store, google_play, clock):
    """The real verifiers, connected to the fake stores by a mock transport."""
    app_store_client = httpx.Client(transport=httpx.MockTransport(app_store.handle_request))
    google_client = httpx.Client(transport=httpx.MockTransport(google_play.handle_request))
    google_api = GooglePlayApi(PACKAGE_NAME, google_play.service_account, google_client, clock)
    return {
        Store.APP_STORE: AppStoreVerifier(app_store.credentials, app_store_client, clock),
        Store.GOOGLE_PLAY: GooglePlayVerifier(google_api),
    }


@pytest.fixture
def app(settings, model, store_verifiers, job_queue, clock):
    app = create_app(settings, model, store_verifiers, job_queue, clock)
    yield app
    app.state.services.engine.dispose()


@pytest.fixture
def services(app):
    return app.state.services


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def user(client):
    return ApiUser(client)


@pytest.fixture
def other_user(client):
    return ApiUser(client)


@pytest.fixture
def pack_user(user, google_play):
    """A user with 10 pack credits."""
    user.redeem_receipt(google_play.buy_pack())
    return user


@pytest.fixture
def live_url(app):
    with serve_in_thread(app) as url:
        yield url


@pytest.fixture
def live_user(live_url, google_play):
    """A user with 10 pack credits, who reaches the server over a real socket."""
    with create_http_client(live_url) as client:
        user = ApiUser(client)
        user.redeem_receipt(google_play.buy_pack())
        yield user
