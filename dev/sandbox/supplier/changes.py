"""Applies a change quote to its order. Callers hold the store's lock."""

from dev.sandbox.errors import RefusalError
from dev.sandbox.supplier.change_quotes import (
    get_order_quote,
    is_selected,
    require_changeable,
    select_add_ons,
    select_lines,
)
from dev.sandbox.supplier.orders import create_tickets, get_product, resolve_add_ons, save_new_version
from dev.sandbox.supplier.prices import sum_net_paise
from dev.sandbox.supplier.records import ChangeQuoteRecord, OrderRecord
from dev.sandbox.supplier.rules import take_rule
from dev.sandbox.supplier.stock import claim_units, release_units
from safardesk.core.clock import get_now
from safardesk.integrations.supplier.offers import AddOnKind
from safardesk.integrations.supplier.orders import (
    ChangeKind,
    OrderState,
    RefundStatus,
    SupplierCancellation,
    SupplierChange,
    SupplierChangeQuoteRequest,
    SupplierChangeRequest,
)


def create_change(
    record: OrderRecord, change_reference: str, request: SupplierChangeRequest
) -> SupplierChange:
    for change in record.order.changes:
        if change.change_reference == change_reference:
            return change
    require_changeable(record)
    change_quote = ChangeQuoteRecord.get(record.supplier_id, request.change_quote_id)
    quote = change_quote.quote
    is_current = (change_quote.client_reference, change_quote.order_version) == (
        record.id,
        record.order.version,
    )
    if not is_current or quote.expires_at <= get_now():
        raise RefusalError("expired", f"changeQuoteId={quote.change_quote_id} has expired")
    if (
        quote.penalty_paise > request.max_penalty_paise
        or _get_charge_paise(change_quote) > request.max_charge_paise
    ):
        raise RefusalError("price_changed", "the change costs more than maxPenaltyPaise or maxChargePaise")

    change = SupplierChange(
        change_reference=change_reference, state="requested", penalty_paise=quote.penalty_paise
    )
    record.order.changes.append(change)
    record.change_quote_ids[change_reference] = quote.change_quote_id
    if take_rule("rejected_change", record.context):
        change.state = "rejected"
    elif not take_rule("pending_change", record.context):
        complete_change(record, change)
    save_new_version(record)
    return change


def complete_change(record: OrderRecord, change: SupplierChange) -> None:
    change_quote = ChangeQuoteRecord.get(record.supplier_id, record.change_quote_ids[change.change_reference])
    request = change_quote.request
    if request.kind is ChangeKind.CANCEL:
        _cancel_lines(record, request)
        record.refunded_paise += change_quote.quote.refund_paise
        change.refund_status = _get_refund_status(record)
    elif request.kind is ChangeKind.REISSUE:
        _reissue_lines(record, change_quote)
    else:
        _modify_order(record, request)
    record.charged_paise += _get_charge_paise(change_quote)
    change.state = "completed"


def cancel_by_supplier(record: OrderRecord, penalty_paise: int) -> None:
    require_changeable(record)
    paid_paise = sum_net_paise(record.price_lines) + sum(item.add_on.price_paise for item in record.add_ons)
    _cancel_lines(record, SupplierChangeQuoteRequest(kind=ChangeKind.CANCEL))
    record.refunded_paise += max(0, paid_paise - penalty_paise)
    record.order.cancellation = SupplierCancellation(
        penalty_paise=penalty_paise, refund_status=_get_refund_status(record)
    )


def _get_charge_paise(change_quote: ChangeQuoteRecord) -> int:
    if change_quote.request.kind is ChangeKind.CANCEL:
        return 0
    return change_quote.quote.penalty_paise + change_quote.quote.fare_difference_paise


def _get_refund_status(record: OrderRecord) -> RefundStatus:
    return "pending" if take_rule("delayed_refund", record.context) else "completed"


def _remove_selection(record: OrderRecord, request: SupplierChangeQuoteRequest) -> None:
    """Remove the selected lines with their tickets and seats."""
    units = [
        unit for unit in record.stock_units if is_selected(request, unit.traveller_index, unit.part_index)
    ]
    release_units(units, record.id)
    lines = select_lines(record, request)
    record.stock_units = [unit for unit in record.stock_units if unit not in units]
    record.price_lines = [line for line in record.price_lines if line not in lines]
    record.order.tickets = [
        ticket
        for ticket in record.order.tickets
        if not is_selected(request, ticket.traveller_index, ticket.part_index)
    ]


def _cancel_lines(record: OrderRecord, request: SupplierChangeQuoteRequest) -> None:
    cancelled_add_ons = select_add_ons(record, select_lines(record, request))
    record.add_ons = [item for item in record.add_ons if item not in cancelled_add_ons]
    _remove_selection(record, request)
    if record.price_lines:
        record.order.net_paise = sum_net_paise(record.price_lines)
    else:
        record.order.state = OrderState.CANCELLED


def _reissue_lines(record: OrderRecord, change_quote: ChangeQuoteRecord) -> None:
    add_ons = select_add_ons(record, select_lines(record, change_quote.request))
    lapsed_seats = [item for item in add_ons if item.add_on.kind is AddOnKind.SEAT]
    record.add_ons = [item for item in record.add_ons if item not in lapsed_seats]
    _remove_selection(record, change_quote.request)
    record.price_lines += change_quote.quote.price_lines
    record.terms_by_part |= change_quote.new_terms_by_part
    record.order.details = change_quote.quote.details
    record.order.net_paise = sum_net_paise(record.price_lines)
    record.order.tickets += create_tickets(record, list(change_quote.new_terms_by_part))


def _modify_order(record: OrderRecord, request: SupplierChangeQuoteRequest) -> None:
    quote = get_order_quote(record).model_copy(update={"details": record.order.details})
    units = [
        unit
        for unit in get_product(record).list_stock_units(quote, request.add_ons)
        if unit not in record.stock_units
    ]
    claim_units(units, record.id, expires_at=None)
    record.stock_units += units
    record.add_ons += resolve_add_ons(quote, request.add_ons)
    for correction in request.name_corrections:
        traveller = record.request.travellers[correction.traveller_index]
        traveller.first_name, traveller.last_name = correction.first_name, correction.last_name
    record.request.contact = request.contact or record.request.contact
