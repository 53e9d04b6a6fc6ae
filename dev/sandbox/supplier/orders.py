"""The order engine of every product. Callers hold the store's lock."""

from datetime import timedelta

from dev.sandbox.errors import RefusalError
from dev.sandbox.products.base import SandboxProduct, create_random
from dev.sandbox.products.registry import PRODUCTS_BY_NAME
from dev.sandbox.state import get_state
from dev.sandbox.supplier.prices import scale_price_lines, sum_net_paise
from dev.sandbox.supplier.records import OrderAddOn, OrderRecord, QuoteRecord
from dev.sandbox.supplier.rules import take_rule
from dev.sandbox.supplier.searches import reprice_quote
from dev.sandbox.supplier.stock import claim_units, release_units
from safardesk.core.clock import get_now
from safardesk.integrations.supplier.offers import SupplierQuote
from safardesk.integrations.supplier.orders import (
    AddOnSelection,
    ConfirmRequest,
    OrderRequest,
    OrderState,
    SupplierOrder,
    Ticket,
)

HOLD_SECONDS = 20 * 60


def get_product(record: OrderRecord) -> SandboxProduct:
    return PRODUCTS_BY_NAME[record.context["product"]]


def get_order_record(supplier_id: str, client_reference: str) -> OrderRecord:
    return apply_timers(OrderRecord.get(supplier_id, client_reference))


def apply_timers(record: OrderRecord) -> OrderRecord:
    """Timers take effect when an order is read, so they follow a test's clock and survive a restart."""
    order, now = record.order, get_now()
    if order.state is OrderState.HELD and order.expires_at <= now:
        close_order(record, OrderState.EXPIRED)
    elif (
        order.state is OrderState.CONFIRMING and record.ticketing_ends_at and record.ticketing_ends_at <= now
    ):
        issue_tickets(record)
    return record


def save_new_version(record: OrderRecord) -> None:
    record.order.version += 1
    record.order.updated_at = get_now()
    record.save()


def notify_order_updated(record: OrderRecord, delay_seconds: float = 0) -> None:
    event = {"type": "order.updated", "data": {"clientReference": record.id}}
    path = f"/webhooks/suppliers/{record.supplier_id}"
    get_state().outbox.enqueue_webhook(path, event, delay_seconds=delay_seconds)


def create_order(supplier_id: str, client_reference: str, request: OrderRequest) -> OrderRecord:
    if record := OrderRecord.find(supplier_id, client_reference):
        return apply_timers(record)
    quote_record = QuoteRecord.get(supplier_id, request.quote_id)
    quote = quote_record.quote
    context = quote_record.context | {"email": request.contact.email, "clientReference": client_reference}
    if quote.expires_at <= get_now():
        raise RefusalError("expired", f"quoteId={quote.quote_id} has expired")
    if [traveller.type for traveller in request.travellers] != [slot.type for slot in quote.traveller_slots]:
        raise RefusalError("invalid_request", "travellers do not match the quote's travellerSlots")
    if rule := take_rule("price_change", context, "create_order"):
        quote = reprice_quote(quote, quote.net_paise + rule.delta_paise)
        quote_record.model_copy(update={"id": quote.quote_id, "quote": quote}).save()
    if quote.net_paise != request.expected_net_paise:
        message = f"net is {quote.net_paise}, expectedNetPaise={request.expected_net_paise}"
        raise RefusalError("price_changed", message, {"quote": quote.to_json_object()})

    rule = take_rule("short_hold", context)
    record = _create_record(supplier_id, client_reference, OrderState.HELD)
    record.context = context
    record.request = request
    record.price_lines = quote.price_lines
    record.terms_by_part = quote_record.terms_by_part
    record.add_ons = resolve_add_ons(quote, request.add_ons)
    record.stock_units = get_product(record).list_stock_units(quote, request.add_ons)
    record.order.expires_at = get_now() + timedelta(seconds=rule.seconds if rule else HOLD_SECONDS)
    record.order.net_paise = quote.net_paise
    record.order.details = quote.details
    claim_units(record.stock_units, client_reference, record.order.expires_at)
    save_new_version(record)
    return record


def resolve_add_ons(quote: SupplierQuote, selections: list[AddOnSelection]) -> list[OrderAddOn]:
    add_ons_by_code = {add_on.code: add_on for add_on in quote.add_ons}
    for selection in selections:
        if selection.code not in add_ons_by_code or selection.traveller_index >= len(quote.traveller_slots):
            raise RefusalError("add_on_unavailable", f"add-on code={selection.code} is not in the quote")
    return [
        OrderAddOn(traveller_index=selection.traveller_index, add_on=add_ons_by_code[selection.code])
        for selection in selections
    ]


def confirm_order(record: OrderRecord, request: ConfirmRequest) -> OrderRecord:
    order = record.order
    record.confirm_call_count += 1
    record.save()
    if order.state in (OrderState.CONFIRMING, OrderState.CONFIRMED):
        if take_rule("duplicate_ticket", record.context):
            issue_tickets(record)
        return record
    if order.state is not OrderState.HELD:
        code = "expired" if order.state is OrderState.EXPIRED else "invalid_state"
        raise RefusalError(code, f"order has state={order.state}, expected held")
    if rule := take_rule("price_change", record.context, "confirm_order"):
        order.net_paise += rule.delta_paise
        record.price_lines = scale_price_lines(record.price_lines, order.net_paise)
    if order.net_paise > request.max_net_paise:
        close_order(record, OrderState.FAILED, "price_changed")
        raise RefusalError("price_changed", f"net is {order.net_paise}, maxNetPaise={request.max_net_paise}")

    claim_units(record.stock_units, record.id, expires_at=None)
    if rule := take_rule("slow_ticketing", record.context):
        order.state = OrderState.CONFIRMING
        if rule.seconds:
            record.ticketing_ends_at = get_now() + timedelta(seconds=rule.seconds)
            notify_order_updated(record, rule.seconds)
        save_new_version(record)
    else:
        issue_tickets(record)
    return record


def issue_tickets(record: OrderRecord) -> None:
    order, product = record.order, get_product(record)
    if rule := take_rule("failed_add_on", record.context):
        failed_items = [item for item in record.add_ons if rule.add_on_kind in (None, item.add_on.kind)]
        record.add_ons = [item for item in record.add_ons if item not in failed_items]
        order.failed_add_ons = [
            AddOnSelection(traveller_index=item.traveller_index, code=item.add_on.code)
            for item in failed_items
        ]
    record.issue_count += 1
    record.charged_paise += sum_net_paise(record.price_lines)
    record.charged_paise += sum(item.add_on.price_paise for item in record.add_ons)
    order.state = OrderState.CONFIRMED
    order.pnr = product.create_pnr(record.id)
    order.details = product.add_confirmation_details(order.details, record.id)
    order.tickets += create_tickets(record, sorted(record.terms_by_part))
    save_new_version(record)


def create_tickets(record: OrderRecord, part_indexes: list[int]) -> list[Ticket]:
    """Create a ticket for each traveller and segment of the parts, under one number per traveller."""
    all_traveller_indexes = range(len(record.request.travellers))
    traveller_parts = {
        (traveller_index, line.part_index)
        for line in record.price_lines
        if line.part_index in part_indexes
        for traveller_index in all_traveller_indexes
        if line.traveller_index in (None, traveller_index)
    }
    first_number = create_random(record.id, record.order.version).randrange(10**12, 9 * 10**12)
    return [
        Ticket(
            traveller_index=traveller_index,
            part_index=part_index,
            segment_index=segment_index,
            pnr=record.order.pnr,
            number=str(first_number + traveller_index),
        )
        for traveller_index, part_index in sorted(traveller_parts)
        for segment_index in range(get_product(record).count_segments(record.order.details, part_index))
    ]


def release_order(supplier_id: str, client_reference: str) -> OrderRecord:
    record = OrderRecord.find(supplier_id, client_reference)
    record = (
        apply_timers(record) if record else _create_record(supplier_id, client_reference, OrderState.RELEASED)
    )
    state = record.order.state
    if state in (OrderState.CONFIRMING, OrderState.CONFIRMED, OrderState.CANCELLED):
        raise RefusalError("invalid_state", f"order has state={state} and cannot be released")
    if state is OrderState.HELD or record.order.version == 0:
        close_order(record, OrderState.RELEASED)
    return record


def close_order(record: OrderRecord, state: OrderState, failure_code: str | None = None) -> None:
    record.order.state = state
    record.order.failure_code = failure_code
    release_units(record.stock_units, record.id)
    save_new_version(record)


def _create_record(supplier_id: str, client_reference: str, state: OrderState) -> OrderRecord:
    number = create_random("order", client_reference).randrange(10**9, 10**10)
    return OrderRecord(
        supplier_id=supplier_id,
        id=client_reference,
        context={"supplierId": supplier_id, "clientReference": client_reference},
        order=SupplierOrder(
            client_reference=client_reference,
            supplier_ref=f"{supplier_id[:2].upper()}{number}",
            version=0,
            state=state,
            updated_at=get_now(),
        ),
    )
