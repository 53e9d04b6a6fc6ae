"""The sandbox on a loopback port in a thread, so that time-machine moves its clock too."""

import logging
from threading import Thread

from flask import current_app
from werkzeug.serving import make_server

from dev.sandbox.app import create_sandbox


class Sandbox:
    def __init__(self, data_directory):
        logging.getLogger("werkzeug").setLevel(logging.ERROR)
        self.server = make_server("127.0.0.1", 0, lambda *arguments: self.app(*arguments), threaded=True)
        self.url = f"http://127.0.0.1:{self.server.port}"
        self.app = create_sandbox(data_directory=data_directory, public_url=self.url, has_latency=False)
        self.state = self.app.extensions["sandbox"]
        Thread(target=self.server.serve_forever, daemon=True).start()

    def reset(self):
        self.state.store.clear()

    def send(self, method, path, **options):
        """Call a sandbox route and return the response."""
        return self.app.test_client().open(path, method=method, **options)

    def list_webhooks(self):
        return self.state.outbox.list_webhooks()

    def deliver_webhooks(self, webhooks=None):
        """Post `webhooks`, or all queued ones, to the app without their delay. Return the statuses."""
        statuses = []

        def post_webhook(path, body, headers):
            with current_app.app_context():
                statuses.append(current_app.test_client().post(path, data=body, headers=headers).status_code)
            return statuses[-1] == 200

        for webhook in self.list_webhooks() if webhooks is None else webhooks:
            self.state.outbox.deliver_webhook(webhook, post_webhook)
        return statuses
