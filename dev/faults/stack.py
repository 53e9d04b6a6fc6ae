"""The processes of a fault run. They have their own database, Redis and ports, all on loopback."""

import shutil
import socket
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass

from flask import Flask
from flask_migrate import upgrade

from dev import processes
from dev import settings as dev_settings
from dev.database import add_database_suffix, create_database
from dev.processes import Process
from safardesk.app import create_app

BASE_PORT = dev_settings.PREVIEW_PORT + 20
# The sandbox derives the first three from BASE_PORT, and sends its webhooks to the first.
FIRST_API_PORT, SANDBOX_PORT, SMTP_PORT, SECOND_API_PORT, REDIS_PORT = PORTS = range(
    BASE_PORT + 1, BASE_PORT + 6
)
API_PORTS = [FIRST_API_PORT, SECOND_API_PORT]
API_URLS = [f"http://127.0.0.1:{port}" for port in API_PORTS]
SANDBOX_URL = f"http://127.0.0.1:{SANDBOX_PORT}"
DATA_DIRECTORY = dev_settings.DATA_DIRECTORY.with_name(str(BASE_PORT))
# A little over a job's lease, so that some holds outlive a killed worker and some expire meanwhile.
HOLD_SECONDS = 70

SETTINGS = dev_settings.create_settings(
    database_url=add_database_suffix(dev_settings.DATABASE_URL, "faults"),
    redis_url=f"redis://127.0.0.1:{REDIS_PORT}/0",
    sandbox_url=SANDBOX_URL,
    smtp_port=SMTP_PORT,
    data_directory=DATA_DIRECTORY,
).model_copy(update={"hold_seconds": HOLD_SECONDS, "database_pool_size": 5, "database_pool_overflow": 0})


@dataclass(frozen=True)
class Stack:
    app: Flask
    redis: Process
    apis: list[Process]
    workers: list[Process]


def _create_server_process(name: str, arguments: list[str]) -> Process:
    return Process(arguments, DATA_DIRECTORY / f"{name}.log", processes.create_environment(SETTINGS))


@contextmanager
def run_stack() -> Iterator[Stack]:
    # Binding raises if a port is taken, so no request or fault can reach another program.
    for port in PORTS:
        socket.create_server(("127.0.0.1", port)).close()
    shutil.rmtree(DATA_DIRECTORY, ignore_errors=True)
    DATA_DIRECTORY.mkdir(parents=True)
    create_database(SETTINGS.database_url, is_replaced=True)
    app = create_app(SETTINGS)
    with app.app_context():
        upgrade()

    redis = Process(processes.build_redis_command(REDIS_PORT, DATA_DIRECTORY), DATA_DIRECTORY / "redis.log")
    sandbox = Process(
        [sys.executable, "-m", "dev.sandbox"],
        DATA_DIRECTORY / "sandbox.log",
        {"DEV_HOST": "127.0.0.1", "DEV_PORT": str(BASE_PORT)},
        processes.SERVER_DIRECTORY.parent,
    )
    apis = [_create_server_process(f"api-{port}", processes.build_api_command(port)) for port in API_PORTS]
    worker_command = processes.build_worker_command("default,suppliers,payments")
    workers = [_create_server_process(f"worker-{number}", worker_command) for number in (1, 2)]
    beat_command = processes.build_celery_command("beat", f"--schedule={DATA_DIRECTORY / 'beat'}")
    with ExitStack() as exit_stack:
        for process in [redis, sandbox, *apis, *workers, _create_server_process("beat", beat_command)]:
            exit_stack.callback(process.start().kill)
        for url in [SANDBOX_URL, *API_URLS]:
            processes.wait_until_healthy(url)
        yield Stack(app, redis, apis, workers)
