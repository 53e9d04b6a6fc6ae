"""Suppliers' signed webhooks. `create_app` registers a handler for each event type."""

from collections.abc import Callable

from flask import Blueprint, current_app

from safardesk.bookings.order_sync import request_order_sync
from safardesk.config import get_settings
from safardesk.core.errors import NotFoundError
from safardesk.core.model import JsonObject
from safardesk.extensions import db
from safardesk.integrations.supplier.orders import SupplierEvent
from safardesk.integrations.webhooks import read_signed_webhook

# Takes the supplier's id and the event's data.
SupplierEventHandler = Callable[[str, JsonObject], None]

blueprint = Blueprint("supplier_webhooks", __name__)


def handle_order_updated(supplier_id: str, data: JsonObject) -> None:
    request_order_sync(supplier_id, str(data.get("clientReference")))
    db.session.commit()


@blueprint.post("/webhooks/suppliers/<supplier_id>")
def receive_supplier_event(supplier_id: str) -> JsonObject:
    secrets = {supplier.id: supplier.webhook_secret for supplier in get_settings().suppliers}
    if supplier_id not in secrets:
        raise NotFoundError(f"no supplier has id={supplier_id!r}")
    event = read_signed_webhook(secrets[supplier_id], SupplierEvent)
    if handle_event := current_app.extensions["supplier_event_handlers"].get(event.type):
        handle_event(supplier_id, event.data)
    return {}
