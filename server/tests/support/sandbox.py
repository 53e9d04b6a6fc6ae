"""The sandbox on a loopback port in a thread, so that time-machine moves its clock too."""

import logging
import socket
from threading import Thread

from flask import current_app
from pydantic.alias_generators import to_camel
from werkzeug.serving import make_server

from dev.sandbox.app import create_sandbox
from dev.sandbox.inbox.smtp import start_smtp_server


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class Sandbox:
    def __init__(self, data_directory):
        logging.getLogger("werkzeug").setLevel(logging.ERROR)
        self.server = make_server("127.0.0.1", 0, lambda *arguments: self.app(*arguments), threaded=True)
        self.url = f"http://127.0.0.1:{self.server.port}"
        self.app = create_sandbox(data_directory=data_directory, public_url=self.url, has_latency=False)
        self.state = self.app.extensions["sandbox"]
        self.smtp_port = find_free_port()
        start_smtp_server(self.state.store, self.smtp_port)
        Thread(target=self.server.serve_forever, daemon=True).start()

    def reset(self):
        self.state.store.clear()

    def send(self, method, path, **options):
        """Call a sandbox route and return the response."""
        return self.app.test_client().open(path, method=method, **options)

    def send_control(self, path, **fields):
        response = self.send(
            "POST", f"/control{path}", json={to_camel(name): value for name, value in fields.items()}
        )
        assert response.status_code == 200, response.text
        return response.json

    def add_rule(self, effect, **fields):
        """Add a rule of dev/sandbox/supplier/rules.py and return its id. No `scope` is every request."""
        return self.send_control("/rules", effect=effect, **fields)["id"]

    def delete_rule(self, rule_id):
        self.send("DELETE", f"/control/rules/{rule_id}")

    def set_fare(self, net_paise, commission_paise=0, **fields):
        """Price every offer exactly. `penalty_paise` replaces its policy with a flat penalty."""
        return self.add_rule("offer", net_paise=net_paise, commission_paise=commission_paise, **fields)

    def refuse_calls(self, operation, code="sold_out", **fields):
        return self.add_rule("refuse", operation=operation, code=code, **fields)

    def fail_calls(self, operation, **fields):
        return self.add_rule("fail", operation=operation, **fields)

    def lose_responses(self, operation, **fields):
        return self.add_rule("lose_response", operation=operation, **fields)

    def change_price(self, operation, delta_paise, **fields):
        return self.add_rule("price_change", operation=operation, delta_paise=delta_paise, count=1, **fields)

    def list_orders(self, **fields):
        """Return orders, oldest first, with the totals of their OrderRecord, such as `issueCount`."""
        return self.send_control("/orders/query", **fields)

    def get_order(self, **fields):
        [order] = self.list_orders(**fields)
        return order

    def update_orders(self, action, **fields):
        """Run an action of dev/sandbox/supplier/control.py, such as `issue_ticket`, and queue its webhook."""
        return self.send_control(f"/orders/{action}", **fields)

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
