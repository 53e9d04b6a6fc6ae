"""Production settings of the API. Run `gunicorn` in this directory; docs/deployment.md has the rest."""

import os
import shutil
import tempfile

from gunicorn.arbiter import Arbiter
from gunicorn.workers.base import Worker

from safardesk.monitoring.logs import LOGGING_CONFIG

wsgi_app = "safardesk.wsgi:app"
worker_class = "gevent"
# Each open socket and each request that waits for a supplier takes one connection.
worker_connections = 4000
# Longer than the slowest request, which makes two outbound calls of 10 seconds each.
graceful_timeout = 25
logconfig_dict = LOGGING_CONFIG
control_socket_disable = True


def on_starting(_server: Arbiter) -> None:
    # Workers write their metrics here, so that any of them can report the sum.
    os.environ["PROMETHEUS_MULTIPROC_DIR"] = tempfile.mkdtemp(prefix="safardesk-metrics-")


def on_exit(_server: Arbiter) -> None:
    shutil.rmtree(os.environ["PROMETHEUS_MULTIPROC_DIR"])


def post_worker_init(worker: Worker) -> None:
    # Imported here, because the application must load after gevent has patched the worker.
    from safardesk.accounts.sockets import close_sockets_at_shutdown

    close_sockets_at_shutdown(lambda: worker.alive)
