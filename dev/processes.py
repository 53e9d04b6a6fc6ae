"""Runs the production commands, and a private Redis, as child processes on loopback."""

import json
import os
import signal
import subprocess
import sys
import time
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path

import httpx
from pydantic import SecretStr

from safardesk.config import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent / "server"
POLL_INTERVAL_SECONDS = 0.05


@dataclass
class Process:
    """A command in its own process group, which can be killed and started again."""

    arguments: list[str]
    log_path: Path
    environment: dict[str, str] = field(default_factory=dict)
    directory: Path = SERVER_DIRECTORY
    child: subprocess.Popen[bytes] | None = None

    def start(self) -> "Process":
        with self.log_path.open("ab") as log_file:
            self.child = subprocess.Popen(
                self.arguments,
                cwd=self.directory,
                env={"PATH": os.environ["PATH"], "TMPDIR": str(self.log_path.parent), **self.environment},
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        return self

    def kill(self) -> None:
        if self.child and self.child.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.child.pid, signal.SIGKILL)
            self.child.wait()

    def restart(self) -> None:
        self.kill()
        self.start()


def create_environment(settings: Settings) -> dict[str, str]:
    """Return the variables from which the production entry points read `settings`."""
    environment = {}
    for name, value in settings.model_dump(exclude_none=True).items():
        plain_value = value.get_secret_value() if isinstance(value, SecretStr) else value
        is_text = isinstance(plain_value, str)
        environment[name.upper()] = (
            plain_value if is_text else json.dumps(value, default=SecretStr.get_secret_value)
        )
    return environment


def build_api_command(port: int, worker_count: int = 1) -> list[str]:
    return [sys.executable, "-m", "gunicorn", f"--bind=127.0.0.1:{port}", f"--workers={worker_count}"]


def build_celery_command(*arguments: str) -> list[str]:
    return [sys.executable, "-m", "celery", "--quiet", "--app=safardesk.worker:celery", *arguments]


def build_worker_command(queues: str) -> list[str]:
    options = ["--pool=gevent", "--concurrency=20", "--without-gossip", "--without-mingle"]
    return build_celery_command("worker", f"--queues={queues}", *options)


def build_redis_command(port: int, data_directory: Path) -> list[str]:
    return [
        "redis-server",
        "--bind",
        "127.0.0.1",
        "--port",
        str(port),
        "--save",
        "",
        "--dir",
        str(data_directory),
    ]


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)


def wait_until_healthy(url: str) -> None:
    def is_healthy() -> bool:
        with suppress(httpx.TransportError):
            return client.get("/health").is_success
        return False

    with httpx.Client(base_url=url) as client:
        wait_until(is_healthy)
