"""Quotes: offers that their supplier has repriced, kept in Redis until they are held."""

from typing import Any
from uuid import UUID, uuid4

from pydantic import Field, ValidationError

from safardesk.bookings.quote_schemas import BookingTerms, QuotedTraveller, QuoteRequest, QuoteResponse
from safardesk.core.api import parse_json_object
from safardesk.core.errors import ApiError, ConflictError
from safardesk.core.model import JsonObject
from safardesk.core.money import allocate_paise
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.extensions import db, get_redis
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.offers import (
    PriceLine,
    SupplierQuote,
    SupplierQuoteRequest,
    TravellerField,
    TravellerSlot,
    TravellerType,
)
from safardesk.integrations.supplier.protocol import get_suppliers
from safardesk.pricing.models import MarkupRule
from safardesk.pricing.service import calculate_markup_paise, cap_commission_paise, find_markup_rule
from safardesk.search.products import TripSummary, get_product_definition
from safardesk.search.store import SEARCH_LIFETIME, OfferExpiredError, load_supplier_offer_ids

REFUSAL_CODES = {
    "expired": "offer_expired",
    "not_found": "offer_expired",
    "sold_out": "sold_out",
    "add_on_unavailable": "add_on_unavailable",
    "not_allowed": "change_not_allowed",
}


class Quote(Schema):
    id: UUID = Field(default_factory=uuid4)
    agency_id: UUID
    supplier_id: str
    product: Product
    criteria: JsonObject
    supplier_quote: SupplierQuote

    def parse_details(self) -> Any:
        return get_product_definition(self.product).details_model.model_validate(self.supplier_quote.details)

    def summarize_trip(self) -> TripSummary:
        return get_product_definition(self.product).summarize_trip(self.parse_details())

    def count_markup_travellers(self) -> int:
        definition = get_product_definition(self.product)
        return definition.count_quoted_travellers(self.parse_details(), self.supplier_quote.traveller_slots)

    def calculate_markup_paise(self, rule: MarkupRule | None) -> int:
        return calculate_markup_paise(rule, self.supplier_quote.net_paise, self.count_markup_travellers())

    def list_travellers(self) -> list[QuotedTraveller]:
        trip = self.summarize_trip()
        return [
            QuotedTraveller(**dict(slot), required_fields=self._list_required_fields(slot, trip))
            for slot in self.supplier_quote.traveller_slots
        ]

    def _list_required_fields(self, slot: TravellerSlot, trip: TripSummary) -> list[TravellerField]:
        fields = set(self.supplier_quote.required_fields)
        if trip.is_passport_required:
            fields |= {"dob", "passport", "nationality"}
        if slot.type is not TravellerType.ADULT and slot.age is None:
            fields.add("dob")
        return sorted(fields)


def create_quote(agency_id: UUID, request: QuoteRequest) -> QuoteResponse:
    source, supplier_offer_ids = load_supplier_offer_ids(agency_id, request.offer_ids)
    options_model = get_product_definition(source.product).options_model
    options = parse_json_object(options_model, request.options, path="options")
    db.session.commit()
    try:
        supplier_quote = get_suppliers()[source.supplier_id].create_quote(
            SupplierQuoteRequest(offer_ids=supplier_offer_ids, options=options.to_json_object())
        )
    except IntegrationError as error:
        raise convert_supplier_error(error) from error
    return save_quote(
        Quote(
            agency_id=agency_id,
            supplier_id=source.supplier_id,
            product=source.product,
            criteria=source.criteria,
            supplier_quote=supplier_quote,
        )
    )


def save_quote(quote: Quote) -> QuoteResponse:
    """Store a new quote, and return it with the agency's markup."""
    try:
        trip = quote.summarize_trip()
    except ValidationError as error:
        raise IntegrationError(f"supplier {quote.supplier_id} sent a quote with invalid details") from error
    supplier_quote, details = quote.supplier_quote, quote.parse_details()
    supplier_quote.cancellation_policy = get_product_definition(quote.product).localize_policy(
        supplier_quote.cancellation_policy, details
    )
    get_redis().set(f"quote:{quote.agency_id}:{quote.id}", quote.model_dump_json(), ex=SEARCH_LIFETIME)

    price_lines = cap_line_commissions(supplier_quote.price_lines)
    markup_rule = find_markup_rule(quote.agency_id, quote.product)
    markup_paise = quote.calculate_markup_paise(markup_rule)
    return QuoteResponse(
        id=quote.id,
        product=quote.product,
        expires_at=supplier_quote.expires_at,
        title=trip.title,
        caption=trip.caption,
        travel_date=trip.travel_dates[0],
        last_travel_date=trip.last_travel_date,
        details=details.to_json_object(),
        terms=BookingTerms.model_validate(supplier_quote),
        traveller_slots=quote.list_travellers(),
        price_lines=price_lines,
        add_ons=supplier_quote.add_ons,
        seat_maps=supplier_quote.seat_maps,
        net_paise=supplier_quote.net_paise,
        commission_paise=sum(line.commission_paise for line in price_lines),
        markup_paise=markup_paise,
        sell_paise=supplier_quote.net_paise + markup_paise,
        markup_rule=markup_rule,
    )


def load_quote(agency_id: UUID, quote_id: UUID) -> Quote:
    stored_json = get_redis().get(f"quote:{agency_id}:{quote_id}")
    if stored_json is None:
        raise OfferExpiredError(f"quote {quote_id} is unknown or expired")
    return Quote.model_validate_json(stored_json)


def cap_line_commissions(lines: list[PriceLine]) -> list[PriceLine]:
    """Scale the lines' commissions down if their sum exceeds the cap."""
    commissions = [line.commission_paise for line in lines]
    capped_paise = cap_commission_paise(sum(commissions), sum(line.net_paise for line in lines))
    if capped_paise == sum(commissions):
        return lines
    shares = allocate_paise(capped_paise, commissions)
    return [
        line.model_copy(update={"commission_paise": share}) for line, share in zip(lines, shares, strict=True)
    ]


def convert_supplier_error(error: IntegrationError) -> ApiError:
    """A refusal becomes a 409. An unknown outcome stays a 503, which the client may repeat."""
    if not error.is_refusal:
        return error
    return ConflictError(error.message, code=REFUSAL_CODES.get(error.vendor_code, "supplier_refused"))
