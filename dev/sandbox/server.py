import time
from collections.abc import Callable
from contextlib import suppress
from threading import Thread
from urllib.parse import urlsplit

import httpx
from flask import Flask
from gevent.pool import Pool
from gevent.pywsgi import WSGIServer

from dev.sandbox.app import PERIODIC_TASKS, create_sandbox
from dev.sandbox.inbox.smtp import start_smtp_server
from dev.sandbox.state import get_state
from dev.settings import API_URL, DATA_DIRECTORY, DEV_HOST, SANDBOX_URL, SMTP_PORT

TASK_INTERVAL_SECONDS = 0.2
WEBHOOK_CONCURRENCY = 20

api_client = httpx.Client(base_url=API_URL, timeout=10)


def post_webhook(path: str, body: str, headers: dict[str, str]) -> bool:
    try:
        return api_client.post(path, content=body, headers=headers).is_success
    except httpx.HTTPError:
        return False


def deliver_due_webhooks() -> None:
    outbox = get_state().outbox
    Pool(WEBHOOK_CONCURRENCY).map(
        lambda webhook: outbox.deliver_webhook(webhook, post_webhook), outbox.list_due_webhooks()
    )


def repeat_task(app: Flask, task: Callable[[], None]) -> None:
    while True:
        time.sleep(TASK_INTERVAL_SECONDS)
        with app.app_context():
            try:
                task()
            except Exception:
                app.logger.exception("periodic task %s failed", task.__name__)


def run_server() -> None:
    app = create_sandbox(data_directory=DATA_DIRECTORY, public_url=SANDBOX_URL)
    for task in [deliver_due_webhooks, *PERIODIC_TASKS]:
        Thread(target=repeat_task, args=(app, task), daemon=True).start()
    start_smtp_server(app.extensions["sandbox"].store, SMTP_PORT)
    server = WSGIServer((DEV_HOST, urlsplit(SANDBOX_URL).port), app, backlog=2048, log=None)
    with suppress(KeyboardInterrupt):
        server.serve_forever()
