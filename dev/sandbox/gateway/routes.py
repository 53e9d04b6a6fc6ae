"""The gateway's API, and the control API through which tests pay and disturb webhooks.

A control `scope` is an order reference (a top-up id) or a customer reference (an agency id).
"""

from flask import Blueprint, request

from dev.sandbox.errors import require_api_key
from dev.sandbox.gateway import orders
from dev.sandbox.state import get_store
from dev.sandbox.store import Document
from safardesk.integrations.gateway import GatewayOrderRequest

blueprint = Blueprint("gateway", __name__)


@blueprint.put("/gateway/orders/<reference>")
def create_order(reference: str) -> Document:
    require_api_key()
    return orders.create_order(reference, GatewayOrderRequest.model_validate(request.json)).to_json_object()


@blueprint.get("/gateway/orders/<reference>")
def get_order(reference: str) -> Document:
    require_api_key()
    return orders.get_order(reference).to_json_object()


@blueprint.get("/control/gateway/orders")
def list_orders() -> Document:
    return {"orders": [order.to_json_object() for order in orders.list_orders(request.args.get("scope"))]}


@blueprint.post("/control/gateway/orders/<reference>/payments")
def create_payment(reference: str) -> Document:
    """Capture a payment, or fail it if the body has a `failureReason`."""
    body = request.get_json(silent=True) or {}
    return orders.record_payment(reference, None, body.get("failureReason")).to_json_object()


@blueprint.put("/control/gateway/webhooks/<scope>")
def set_webhook_rule(scope: str) -> Document:
    rule = orders.WebhookRule.model_validate(request.json).to_json_object()
    get_store().put(orders.RULES, scope, rule)
    return rule


@blueprint.post("/control/gateway/webhooks/<scope>/release")
def release_webhooks(scope: str) -> Document:
    orders.release_held_webhooks(scope)
    return {}
