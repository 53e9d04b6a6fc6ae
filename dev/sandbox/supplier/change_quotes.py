"""Prices a cancellation, reissue or modification from the order's penalty tiers."""

from datetime import timedelta
from fractions import Fraction
from typing import Any, Literal
from uuid import uuid4

from dev.sandbox.errors import RefusalError
from dev.sandbox.supplier.orders import get_product, resolve_add_ons
from dev.sandbox.supplier.prices import scale_price_lines, sum_net_paise
from dev.sandbox.supplier.records import ChangeQuoteRecord, OrderAddOn, OrderRecord, QuoteRecord
from dev.sandbox.supplier.searches import build_quote
from dev.sandbox.supplier.stock import require_free_units
from safardesk.core.clock import get_now
from safardesk.integrations.supplier.offers import PriceLine, SupplierQuote, SupplierQuoteRequest
from safardesk.integrations.supplier.orders import (
    ChangeKind,
    OrderState,
    SupplierChangeQuote,
    SupplierChangeQuoteRequest,
)
from safardesk.integrations.supplier.policies import get_penalty_paise

CHANGE_QUOTE_LIFETIME = timedelta(minutes=10)
NAME_CORRECTION_FEE_PAISE = 50_000


def get_order_quote(record: OrderRecord) -> SupplierQuote:
    return QuoteRecord.get(record.supplier_id, record.request.quote_id).quote


def require_changeable(record: OrderRecord) -> None:
    order = record.order
    if order.state is not OrderState.CONFIRMED or any(
        change.state == "requested" for change in order.changes
    ):
        raise RefusalError("invalid_state", f"order has state={order.state} or a change in progress")


def is_selected(request: SupplierChangeQuoteRequest, traveller_index: int | None, part_index: int) -> bool:
    has_traveller = request.traveller_indexes is None or traveller_index in request.traveller_indexes
    return has_traveller and (request.part_indexes is None or part_index in request.part_indexes)


def select_lines(record: OrderRecord, request: SupplierChangeQuoteRequest) -> list[PriceLine]:
    return [
        line for line in record.price_lines if is_selected(request, line.traveller_index, line.part_index)
    ]


def select_add_ons(record: OrderRecord, cancelled_lines: list[PriceLine]) -> list[OrderAddOn]:
    """Return the add-ons whose traveller has no remaining line in the parts that they cover."""
    remaining_lines = [line for line in record.price_lines if line not in cancelled_lines]
    return [
        item
        for item in record.add_ons
        if not any(
            line.traveller_index in (None, item.traveller_index)
            and item.add_on.part_index in (None, line.part_index)
            for line in remaining_lines
        )
    ]


def create_change_quote(record: OrderRecord, request: SupplierChangeQuoteRequest) -> SupplierChangeQuote:
    require_changeable(record)
    lines = select_lines(record, request)
    if not lines:
        raise RefusalError("invalid_request", "travellerIndexes and partIndexes select no remaining line")
    is_partial_cancel = request.kind is ChangeKind.CANCEL and len(lines) < len(record.price_lines)
    change_name = "partial_cancel" if is_partial_cancel else request.kind
    if change_name not in get_order_quote(record).allowed_changes:
        raise RefusalError("not_allowed", f"the fare does not allow {change_name}")

    new_terms_by_part = {}
    if request.kind is ChangeKind.CANCEL:
        fields = _price_cancellation(record, lines)
    elif request.kind is ChangeKind.MODIFY:
        fields = _price_modification(record, request)
    else:
        replacement = build_quote(record.supplier_id, SupplierQuoteRequest(offer_ids=[request.offer_id]))
        fields = _price_reissue(record, lines, replacement.quote)
        part_indexes = sorted({line.part_index for line in lines})
        new_terms_by_part = dict(zip(part_indexes, replacement.terms_by_part.values(), strict=True))

    quote = SupplierChangeQuote(
        change_quote_id=uuid4().hex, expires_at=get_now() + CHANGE_QUOTE_LIFETIME, **fields
    )
    ChangeQuoteRecord(
        supplier_id=record.supplier_id,
        id=quote.change_quote_id,
        client_reference=record.id,
        order_version=record.order.version,
        request=request,
        quote=quote,
        new_terms_by_part=new_terms_by_part,
    ).save()
    return quote


def _calculate_penalty_paise(
    record: OrderRecord, lines: list[PriceLine], policy_name: Literal["cancellation_policy", "reissue_policy"]
) -> int:
    """Each line bears its share of its offer's penalty. Under an unknown policy it loses its whole net."""
    penalty_paise = Fraction(0)
    for line in lines:
        terms = record.terms_by_part[line.part_index]
        policy = getattr(terms, policy_name)
        offer_penalty_paise = terms.net_paise if policy is None else get_penalty_paise(policy, get_now())
        penalty_paise += Fraction(offer_penalty_paise * line.net_paise, terms.net_paise)
    return round(penalty_paise)


def _price_cancellation(record: OrderRecord, lines: list[PriceLine]) -> dict[str, Any]:
    penalty_paise = _calculate_penalty_paise(record, lines, "cancellation_policy")
    paid_paise = sum_net_paise(lines) + sum(item.add_on.price_paise for item in select_add_ons(record, lines))
    return {"penalty_paise": penalty_paise, "refund_paise": max(0, paid_paise - penalty_paise)}


def _price_modification(record: OrderRecord, request: SupplierChangeQuoteRequest) -> dict[str, Any]:
    quote = get_order_quote(record)
    if any(item.traveller_index >= len(quote.traveller_slots) for item in request.name_corrections):
        raise RefusalError("invalid_request", "a name correction's travellerIndex is out of range")
    add_ons = [item.add_on for item in resolve_add_ons(quote, request.add_ons)]
    current_quote = quote.model_copy(update={"details": record.order.details})
    require_free_units(get_product(record).list_stock_units(current_quote, request.add_ons), record.id)
    return {
        "penalty_paise": NAME_CORRECTION_FEE_PAISE * len(request.name_corrections),
        "fare_difference_paise": sum(add_on.price_paise for add_on in add_ons),
        "add_ons": add_ons,
    }


def _price_reissue(record: OrderRecord, lines: list[PriceLine], replacement: SupplierQuote) -> dict[str, Any]:
    part_indexes = sorted({line.part_index for line in lines})
    details = get_product(record).replace_parts(record.order.details, part_indexes, replacement.details)
    fares = {
        (replacement.traveller_slots[line.traveller_index].type, part_indexes[line.part_index]): line
        for line in replacement.price_lines
    }
    new_lines = []
    for line in lines:
        fare = fares.get((record.request.travellers[line.traveller_index].type, line.part_index))
        if fare is None:
            raise RefusalError(
                "invalid_request", f"the offer has no fare for traveller {line.traveller_index}"
            )
        new_lines.append(
            fare.model_copy(update={"traveller_index": line.traveller_index, "part_index": line.part_index})
        )
    # As with airlines, a move to a cheaper flight refunds nothing.
    if sum_net_paise(new_lines) < sum_net_paise(lines):
        new_lines = scale_price_lines(new_lines, sum_net_paise(lines))
    return {
        "penalty_paise": _calculate_penalty_paise(record, lines, "reissue_policy"),
        "fare_difference_paise": sum_net_paise(new_lines) - sum_net_paise(lines),
        "details": details,
        "price_lines": new_lines,
    }
