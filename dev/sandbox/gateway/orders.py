"""The fake gateway's orders, payments and webhooks."""

from secrets import token_hex
from typing import Literal

from dev.sandbox.errors import RefusalError
from dev.sandbox.state import get_state, get_store
from safardesk.core.clock import get_now
from safardesk.core.schema import Schema
from safardesk.integrations.gateway import GatewayEvent, GatewayOrderRequest, GatewayPayment, PaymentMethod

ORDERS = "gateway_orders"
RULES = "gateway_webhook_rules"
WEBHOOK_PATH = "/webhooks/gateway"


class WebhookRule(Schema):
    """What happens to the webhooks of one order or one customer."""

    mode: Literal["deliver", "hold", "drop"] = "deliver"
    delay_seconds: float = 2
    copy_count: int = 1
    # Replaces the payment's amount in the webhook only.
    amount_paise: int | None = None


class Order(GatewayOrderRequest):
    reference: str
    checkout_url: str
    payments: list[GatewayPayment] = []
    held_events: list[GatewayEvent] = []

    @property
    def is_paid(self) -> bool:
        return any(payment.status == "captured" for payment in self.payments)

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= get_now()


def save_order(order: Order) -> None:
    get_store().put(ORDERS, order.reference, order.to_json_object())


def get_order(reference: str) -> Order:
    document = get_store().get(ORDERS, reference)
    if document is None:
        raise RefusalError("not_found", f"no order has reference={reference}")
    return Order.model_validate(document)


def list_orders(scope: str | None) -> list[Order]:
    """Return the orders whose reference or customer reference is `scope`, or all of them."""
    return [
        Order.model_validate(document)
        for document in get_store().list_documents(ORDERS)
        if scope in (None, document["reference"], document["customerReference"])
    ]


def create_order(reference: str, request: GatewayOrderRequest) -> Order:
    with get_store().lock():
        if get_store().get(ORDERS, reference) is None:
            checkout_url = f"{get_state().public_url}/gateway/checkout/{reference}"
            save_order(Order(reference=reference, checkout_url=checkout_url, **request.model_dump()))
    order = get_order(reference)
    if order.amount_paise != request.amount_paise:
        raise RefusalError("reference_reused", f"order {reference} has amount_paise={order.amount_paise}")
    return order


def _get_webhook_rule(order: Order) -> WebhookRule:
    store = get_store()
    document = store.get(RULES, order.reference) or store.get(RULES, order.customer_reference)
    return WebhookRule.model_validate(document or {})


def record_payment(
    reference: str, method: PaymentMethod | None, failure_reason: str | None
) -> GatewayPayment:
    """Record an attempt, captured unless it has a `failure_reason`, and queue its webhook."""
    with get_store().lock():
        order = get_order(reference)
        payment = GatewayPayment(
            id=f"pay_{token_hex(7)}",
            order_reference=reference,
            status="failed" if failure_reason else "captured",
            amount_paise=order.amount_paise,
            method=method or order.method,
            failure_reason=failure_reason,
            completed_at=get_now(),
        )
        order.payments.append(payment)
        rule = _get_webhook_rule(order)
        reported_payment = payment.model_copy(
            update={"amount_paise": rule.amount_paise or order.amount_paise}
        )
        events = [GatewayEvent(type=f"payment.{payment.status}", data=reported_payment)] * rule.copy_count
        if rule.mode == "hold":
            order.held_events += events
        elif rule.mode == "deliver":
            _enqueue_events(events, rule.delay_seconds)
        save_order(order)
    return payment


def release_held_webhooks(scope: str) -> None:
    with get_store().lock():
        for order in list_orders(scope):
            _enqueue_events(order.held_events, 0)
            order.held_events = []
            save_order(order)


def _enqueue_events(events: list[GatewayEvent], delay_seconds: float) -> None:
    for event in events:
        get_state().outbox.enqueue_webhook(WEBHOOK_PATH, event.to_json_object(), delay_seconds=delay_seconds)
