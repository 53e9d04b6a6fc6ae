"""The sandbox: a fake of the suppliers, the payment gateway and the SMS sender."""

from collections.abc import Callable
from pathlib import Path

from flask import Blueprint, Flask

from dev.sandbox.errors import register_error_handlers
from dev.sandbox.gateway import checkout
from dev.sandbox.gateway import routes as gateway_routes
from dev.sandbox.inbox import routes as inbox_routes
from dev.sandbox.outbox import Outbox
from dev.sandbox.products.buses.tracking import report_bus_positions
from dev.sandbox.state import SandboxState
from dev.sandbox.store import Store
from dev.sandbox.supplier import control as supplier_control
from dev.sandbox.supplier import routes as supplier_routes

BLUEPRINTS: list[Blueprint] = [
    gateway_routes.blueprint,
    checkout.blueprint,
    inbox_routes.blueprint,
    supplier_routes.blueprint,
    supplier_control.blueprint,
]

# Called in an app context several times a second by `python -m dev.sandbox`, and never in pytest.
PERIODIC_TASKS: list[Callable[[], None]] = [report_bus_positions]


def create_sandbox(*, data_directory: Path, public_url: str, has_latency: bool = True) -> Flask:
    data_directory.mkdir(parents=True, exist_ok=True)
    store = Store(data_directory / "sandbox.sqlite3")
    app = Flask(__name__, static_folder=None)
    app.extensions["sandbox"] = SandboxState(store, Outbox(store), public_url, has_latency)
    app.add_url_rule("/health", "get_health", lambda: {"status": "ok"})
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
