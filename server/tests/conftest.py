import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy.orm import Session

from dev.database import create_temporary_database, migrate_database
from dev.fakes.services import Fakes
from firstlot.app import create_app
from firstlot.kit.database import create_database_engine
from firstlot.models import Model
from firstlot.settings import Settings
from tests.support.api import Api

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def engine():
    with create_temporary_database() as url:
        migrate_database(url)
        engine = create_database_engine(url)
        yield engine
        engine.dispose()


@pytest.fixture
def database_url(engine):
    """The run's own migrated database. Tests really commit, and it is emptied after each."""
    yield engine.url.render_as_string(hide_password=False)
    with engine.begin() as connection:
        for table in reversed(Model.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def db(engine, database_url):
    with Session(engine.execution_options(isolation_level="AUTOCOMMIT")) as session:
        yield session


@pytest.fixture(scope="session")
def shared_fakes():
    return Fakes()


@pytest.fixture(scope="session")
def shared_client(engine, shared_fakes, tmp_path_factory):
    """One app serves all tests, because building its routes and queries takes half a second."""
    settings = Settings(
        database_url=engine.url.render_as_string(hide_password=False),
        signing_secret="test-signing-secret-000000000000",
        file_directory=tmp_path_factory.mktemp("files"),
        # Tests retry jobs with `api.retry_jobs()`.
        job_poll_interval_s=3600,
    )
    with TestClient(create_app(settings, shared_fakes.create_services())) as client:
        yield client


@pytest.fixture
def settings(shared_client, database_url):
    """The app's settings. A test can assign to them, and they are restored afterwards."""
    settings = shared_client.app.state.settings
    original_values = dict(settings)
    yield settings
    for name, value in original_values.items():
        setattr(settings, name, value)


@pytest.fixture
def fakes(shared_fakes):
    shared_fakes.mailer.reset()
    shared_fakes.weather.reset()
    return shared_fakes


@pytest.fixture
def api(shared_client, settings, db, fakes):
    return Api(shared_client, db, fakes)


@pytest.fixture
def trainer(api):
    return api.create_trainer()


@pytest.fixture
def horse_id(trainer):
    return trainer.create_horse()["id"]


@pytest.fixture
def jockey(api, trainer):
    """A jockey without assigned horses."""
    return api.create_member(trainer, "jockey")


@pytest.fixture
def owner(api, trainer, horse_id):
    return api.create_member(trainer, "owner", [horse_id])
