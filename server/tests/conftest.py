"""Fixtures: the real app on its own PostgreSQL database and Redis index."""

import pytest
from flask_migrate import upgrade

from dev.database import add_database_suffix, add_redis_index_offset, create_database
from dev.settings import DATABASE_URL, REDIS_URL, create_settings
from safardesk.app import create_app
from tests.support.api import ApiClient
from tests.support.backends import reset_backends
from tests.support.changes import MONDAY
from tests.support.factories import create_agency, create_user, credit_agency
from tests.support.sandbox import Sandbox

pytest_plugins = ["tests.support.sockets"]


@pytest.fixture(scope="session")
def sandbox(tmp_path_factory):
    sandbox = Sandbox(tmp_path_factory.mktemp("sandbox"))
    yield sandbox
    sandbox.server.shutdown()


@pytest.fixture(scope="session")
def app(tmp_path_factory, sandbox):
    database_url = add_database_suffix(DATABASE_URL, "test")
    create_database(database_url, is_replaced=True)
    settings = create_settings(
        database_url=database_url,
        redis_url=add_redis_index_offset(REDIS_URL, 1),
        sandbox_url=sandbox.url,
        smtp_port=sandbox.smtp_port,
        data_directory=tmp_path_factory.mktemp("data"),
    )
    app = create_app(settings)
    app.testing = True
    with app.app_context():
        upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app, sandbox):
    """Give each test an empty database, Redis and sandbox, and a session of its own."""
    with app.app_context():
        reset_backends(sandbox)
        yield


@pytest.fixture
def agency():
    return create_agency()


@pytest.fixture
def owner(agency):
    return create_user(agency)


@pytest.fixture
def client(owner):
    """An API client that is signed in as the owner of an active agency with no balance."""
    return ApiClient(owner)


@pytest.fixture
def funded_client(time_machine, agency, owner, sandbox):
    """The owner's client on Monday 1 March 2027, with ₹10,000. A fare is ₹5,000 with ₹200 commission."""
    time_machine.move_to(MONDAY)
    credit_agency(agency, 1_000_000)
    sandbox.set_fare(500_000, 20_000, penalty_paise=300_000)
    return ApiClient(owner)
