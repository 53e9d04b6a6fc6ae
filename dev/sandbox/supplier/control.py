"""The control API: rules, the suppliers' own actions on an order, and reads of their records."""

from collections.abc import Callable

from flask import Blueprint, request

from dev.sandbox.errors import RefusalError
from dev.sandbox.state import get_store
from dev.sandbox.store import Document
from dev.sandbox.supplier import changes, orders, rules
from dev.sandbox.supplier.records import OrderRecord
from safardesk.integrations.supplier.orders import OrderState, SupplierChange

blueprint = Blueprint("supplier_control", __name__, url_prefix="/control")


@blueprint.post("/rules")
def create_rule() -> Document:
    rule = rules.Rule.model_validate_json(request.data)
    rules.save_rule(rule)
    return {"id": rule.id}


@blueprint.delete("/rules/<rule_id>")
def delete_rule(rule_id: str) -> Document:
    rules.delete_rule(rule_id)
    return {}


def find_orders(scope: Document) -> list[OrderRecord]:
    return [
        orders.apply_timers(OrderRecord.model_validate(document))
        for document in get_store().list_documents(OrderRecord.collection)
        if rules.is_subset(scope, document["context"])
    ]


def serialize_order(record: OrderRecord) -> Document:
    totals = {
        "supplier_id",
        "request",
        "confirm_call_count",
        "issue_count",
        "charged_paise",
        "refunded_paise",
    }
    return record.order.to_json_object() | record.model_dump(mode="json", include=totals)


@blueprint.post("/orders/query")
def list_orders() -> list[Document]:
    with get_store().lock():
        return [serialize_order(record) for record in find_orders(request.json.get("scope", {}))]


def get_pending_change(record: OrderRecord) -> SupplierChange:
    for change in record.order.changes:
        if change.state == "requested":
            return change
    raise RefusalError("invalid_state", f"order {record.id} has no requested change")


def issue_ticket(record: OrderRecord, _body: Document) -> None:
    """End slow ticketing, or issue a ticket for an order in any other state, such as released."""
    orders.issue_tickets(record)


def fail_order(record: OrderRecord, body: Document) -> None:
    orders.close_order(record, OrderState.FAILED, body.get("code", "sold_out"))


def cancel_order(record: OrderRecord, body: Document) -> None:
    changes.cancel_by_supplier(record, body.get("penaltyPaise", 0))


def shift_schedule(record: OrderRecord, body: Document) -> None:
    record.order.details = orders.get_product(record).shift_schedule(record.order.details, body["minutes"])


def set_details(record: OrderRecord, body: Document) -> None:
    record.order.details |= body["details"]


def complete_change(record: OrderRecord, _body: Document) -> None:
    changes.complete_change(record, get_pending_change(record))


def reject_change(record: OrderRecord, _body: Document) -> None:
    get_pending_change(record).state = "rejected"


def complete_refund(record: OrderRecord, _body: Document) -> None:
    for refund in [*record.order.changes, record.order.cancellation]:
        if refund and refund.refund_status == "pending":
            refund.refund_status = "completed"


ACTIONS: dict[str, Callable[[OrderRecord, Document], None]] = {
    action.__name__: action
    for action in [
        issue_ticket,
        fail_order,
        cancel_order,
        shift_schedule,
        set_details,
        complete_change,
        reject_change,
        complete_refund,
    ]
}


@blueprint.post(f"/orders/<any({', '.join(ACTIONS)}):action>")
def update_orders(action: str) -> list[Document]:
    """Apply the action to every order in the body's `scope`, and queue `order.updated` for each."""
    with get_store().lock():
        records = find_orders(request.json.get("scope", {}))
        if not records:
            raise RefusalError("not_found", "no order is in the scope")
        for record in records:
            ACTIONS[action](record, request.json)
            orders.save_new_version(record)
            orders.notify_order_updated(record)
        return [serialize_order(record) for record in records]
