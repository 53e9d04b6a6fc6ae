"""The supplier HTTP contract, with the faults that the control API's rules inject."""

import time
from collections.abc import Callable
from datetime import datetime

from flask import Blueprint, Response, request
from pydantic import AwareDatetime, TypeAdapter

from dev.sandbox.errors import RefusalError, require_api_key
from dev.sandbox.state import get_store, simulate_latency
from dev.sandbox.store import Document
from dev.sandbox.supplier import change_quotes, changes, orders, searches
from dev.sandbox.supplier.records import OrderRecord, QuoteRecord, SearchRecord
from dev.sandbox.supplier.rules import Operation, take_rule
from dev.settings import SUPPLIER_PRODUCTS
from safardesk.core.schema import Schema
from safardesk.integrations.supplier.offers import (
    CatalogPage,
    SupplierQuote,
    SupplierQuoteRequest,
    SupplierSearchRequest,
)
from safardesk.integrations.supplier.orders import (
    ConfirmRequest,
    OrderRequest,
    OrderState,
    SupplierChangeQuoteRequest,
    SupplierChangeRequest,
    SupplierOrder,
    SupplierOrderPage,
)

SEARCH_LATENCY_SECONDS = {"swift": 0.2, "atlas": 1.5}
DEFAULT_LATENCY_SECONDS = 0.1
ORDER_PAGE_SIZE = 500
CATALOG_PAGE_SIZE = 1000

blueprint = Blueprint(
    "suppliers", __name__, url_prefix=f"/suppliers/<any({', '.join(SUPPLIER_PRODUCTS)}):supplier_id>"
)
blueprint.before_request(require_api_key)


def run_operation(operation: Operation, context: Document, apply: Callable[[], Schema]) -> Response:
    if rule := take_rule("latency", context, operation):
        time.sleep(rule.seconds)
    elif operation == "search_offers":
        simulate_latency(SEARCH_LATENCY_SECONDS[context["supplierId"]])
    else:
        simulate_latency(DEFAULT_LATENCY_SECONDS)

    if take_rule("fail", context, operation):
        return Response("Service Unavailable", 503)
    with get_store().lock():
        if rule := take_rule("refuse", context, operation):
            if operation == "confirm_order":
                fail_held_order(context, rule.code)
            raise RefusalError(rule.code, f"rule {rule.id} refuses {operation}")
        result = apply()
    if take_rule("lose_response", context, operation):
        return Response("Gateway Timeout", 504)
    is_ticketing = operation == "confirm_order" and result.state is OrderState.CONFIRMING
    return Response(result.model_dump_json(), 202 if is_ticketing else 200, mimetype="application/json")


def fail_held_order(context: Document, failure_code: str) -> None:
    record = orders.get_order_record(context["supplierId"], context["clientReference"])
    if record.order.state is OrderState.HELD:
        orders.close_order(record, OrderState.FAILED, failure_code)


def get_order_context(supplier_id: str, reference: str) -> Document:
    record = OrderRecord.find(supplier_id, reference)
    return record.context if record else {"supplierId": supplier_id, "clientReference": reference}


def run_order_operation(
    operation: Operation, supplier_id: str, reference: str, apply: Callable[[OrderRecord], Schema]
) -> Response:
    context = get_order_context(supplier_id, reference)
    return run_operation(operation, context, lambda: apply(orders.get_order_record(supplier_id, reference)))


@blueprint.post("/searches")
def create_search(supplier_id: str) -> Response:
    search = searches.create_search(supplier_id, SupplierSearchRequest.model_validate_json(request.data))
    return run_operation("search_offers", search.context, lambda: searches.get_search_result(search))


@blueprint.get("/searches/<search_id>.<int:expiry_timestamp>")
def get_search(supplier_id: str, search_id: str, expiry_timestamp: int) -> Response:
    search = SearchRecord.get(supplier_id, search_id)
    return run_operation(
        "search_offers", search.context, lambda: searches.get_search_result(search, expiry_timestamp)
    )


@blueprint.post("/quotes")
def create_quote(supplier_id: str) -> Response:
    record = searches.build_quote(supplier_id, SupplierQuoteRequest.model_validate_json(request.data))

    def save_quote() -> SupplierQuote:
        record.save()
        return record.quote

    return run_operation("create_quote", record.context, save_quote)


@blueprint.put("/orders/<reference>")
def create_order(supplier_id: str, reference: str) -> Response:
    body = OrderRequest.model_validate_json(request.data)
    quote_context = QuoteRecord.get(supplier_id, body.quote_id).context
    context = quote_context | {"email": body.contact.email, "clientReference": reference}
    return run_operation(
        "create_order", context, lambda: orders.create_order(supplier_id, reference, body).order
    )


@blueprint.post("/orders/<reference>/confirm")
def confirm_order(supplier_id: str, reference: str) -> Response:
    body = ConfirmRequest.model_validate_json(request.data)
    return run_order_operation(
        "confirm_order", supplier_id, reference, lambda record: orders.confirm_order(record, body).order
    )


@blueprint.get("/orders/<reference>")
def get_order(supplier_id: str, reference: str) -> Response:
    return run_order_operation("get_order", supplier_id, reference, lambda record: record.order)


@blueprint.post("/orders/<reference>/release")
def release_order(supplier_id: str, reference: str) -> Response:
    context = get_order_context(supplier_id, reference)
    return run_operation("release_order", context, lambda: orders.release_order(supplier_id, reference).order)


@blueprint.post("/orders/<reference>/change-quotes")
def create_change_quote(supplier_id: str, reference: str) -> Response:
    body = SupplierChangeQuoteRequest.model_validate_json(request.data)
    return run_order_operation(
        "create_change_quote",
        supplier_id,
        reference,
        lambda record: change_quotes.create_change_quote(record, body),
    )


@blueprint.put("/orders/<reference>/changes/<change_reference>")
def create_change(supplier_id: str, reference: str, change_reference: str) -> Response:
    body = SupplierChangeRequest.model_validate_json(request.data)
    return run_order_operation(
        "create_change",
        supplier_id,
        reference,
        lambda record: changes.create_change(record, change_reference, body),
    )


@blueprint.get("/orders")
def list_orders(supplier_id: str) -> Response:
    updated_since = TypeAdapter(AwareDatetime).validate_python(request.args.get("updated_since"))
    cursor = request.args.get("cursor", "")
    return run_operation(
        "list_orders", {"supplierId": supplier_id}, lambda: get_order_page(supplier_id, updated_since, cursor)
    )


def get_order_page(supplier_id: str, updated_since: datetime, cursor: str) -> SupplierOrderPage:
    documents = get_store().list_documents(OrderRecord.collection)
    items: list[SupplierOrder] = []
    for document in sorted(documents, key=lambda document: document["id"]):
        if document["supplierId"] != supplier_id or document["id"] <= cursor:
            continue
        order = orders.apply_timers(OrderRecord.model_validate(document)).order
        if order.updated_at >= updated_since:
            items.append(order)
        if len(items) == ORDER_PAGE_SIZE:
            return SupplierOrderPage(items=items, next_cursor=order.client_reference)
    return SupplierOrderPage(items=items, next_cursor=None)


@blueprint.get("/catalog/<kind>")
def list_catalog(supplier_id: str, kind: str) -> Response:
    items = searches.get_catalog_items(supplier_id, kind)
    start_index = request.args.get("cursor", 0, type=int)
    end_index = start_index + CATALOG_PAGE_SIZE
    page = CatalogPage(
        items=items[start_index:end_index],
        next_cursor=str(end_index) if end_index < len(items) else None,
        total_count=len(items),
    )
    return run_operation("list_catalog", {"supplierId": supplier_id}, lambda: page)
