"""The production commands, run from a copy of `server/` that has no `dev/` beside it."""

import json
import shutil
from contextlib import ExitStack
from datetime import timedelta

import httpx
import pytest

from dev import processes
from safardesk.core.clock import get_india_date
from tests.support.api import get_json
from tests.support.flights import OUTBOUND, hold_flight, list_flight_offers, quote_offers
from tests.support.sandbox import find_free_port

METRICS_TOKEN = "metrics-token-of-the-production-tests"


class Deployment:
    """Starts processes on the test database, with a Redis of their own."""

    def __init__(self, settings, release_directory, data_directory, exit_stack):
        self.release_directory = release_directory
        self.data_directory = data_directory
        self.exit_stack = exit_stack
        redis_port = find_free_port()
        self.environment = processes.create_environment(settings) | {
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "METRICS_TOKEN": METRICS_TOKEN,
        }
        self.redis = self.start_process("redis", processes.build_redis_command(redis_port, data_directory))

    def start_process(self, name, arguments):
        log_path = self.data_directory / f"{name}.log"
        process = processes.Process(arguments, log_path, self.environment, self.release_directory).start()
        self.exit_stack.callback(process.kill)
        return process

    def start_api(self, worker_count=1):
        """Start gunicorn, and return a client of it."""
        port = find_free_port()
        self.api = self.start_process("api", processes.build_api_command(port, worker_count))
        processes.wait_until_healthy(f"http://127.0.0.1:{port}")
        # The app gives up on a request after 15 seconds.
        return self.exit_stack.enter_context(httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=15))

    def read_api_events(self):
        return [json.loads(line) for line in self.api.log_path.read_text().splitlines()]


@pytest.fixture(scope="session")
def release_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("release")
    shutil.copytree(processes.SERVER_DIRECTORY / "safardesk", directory / "safardesk")
    shutil.copy(processes.SERVER_DIRECTORY / "gunicorn.conf.py", directory)
    return directory


@pytest.fixture
def deployment(app, release_directory, tmp_path):
    with ExitStack() as exit_stack:
        yield Deployment(app.extensions["settings"], release_directory, tmp_path, exit_stack)


@pytest.fixture
def authorization(client):
    return {"Authorization": f"Bearer {client.token}"}


@pytest.fixture
def leg():
    """A flight next month, since child processes run on the real clock."""
    return OUTBOUND | {"date": str(get_india_date() + timedelta(days=30))}


@pytest.fixture
def held_group(client, sandbox, leg):
    sandbox.set_fare(500_000)
    return get_json(hold_flight(client, quote_offers(client, list_flight_offers(client, [leg])[0])))
