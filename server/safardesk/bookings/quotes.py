"""Quotes: offers that their supplier has repriced, kept in Redis until they are held."""

from functools import cached_property
from typing import Any
from uuid import UUID, uuid4

from pydantic import Field, ValidationError

from safardesk.bookings.models import Booking
from safardesk.bookings.quote_schemas import (
    AddOnCatalog,
    BookingTerms,
    QuotedTraveller,
    QuoteRequest,
    QuoteResponse,
)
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
    SupplierFare,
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
from safardesk.search.store import SEARCH_LIFETIME, OfferExpiredError, SearchSource, load_supplier_offer_ids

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
    fare: SupplierFare
    # An AddOnCatalog. It has an add-on for each free seat, so only a hold that chooses one parses it.
    catalog_json: str

    @cached_property
    def catalog(self) -> AddOnCatalog:
        return AddOnCatalog.model_validate_json(self.catalog_json)

    @cached_property
    def details(self) -> Any:
        return get_product_definition(self.product).details_model.model_validate(self.fare.details)

    @cached_property
    def trip(self) -> TripSummary:
        return get_product_definition(self.product).summarize_trip(self.details)

    def calculate_markup_paise(self, rule: MarkupRule | None) -> int:
        definition = get_product_definition(self.product)
        traveller_count = definition.count_quoted_travellers(self.details, self.fare.traveller_slots)
        return calculate_markup_paise(rule, self.fare.net_paise, traveller_count)

    def list_travellers(self) -> list[QuotedTraveller]:
        return [
            QuotedTraveller(**dict(slot), required_fields=self._list_required_fields(slot))
            for slot in self.fare.traveller_slots
        ]

    def _list_required_fields(self, slot: TravellerSlot) -> list[TravellerField]:
        fields = set(self.fare.required_fields)
        if self.trip.is_passport_required:
            fields |= {"dob", "passport", "nationality"}
        if slot.type is not TravellerType.ADULT and slot.age is None:
            fields.add("dob")
        return sorted(fields)


def create_quote(agency_id: UUID, request: QuoteRequest) -> QuoteResponse:
    source, supplier_offer_ids = load_supplier_offer_ids(agency_id, request.offer_ids)
    options_model = get_product_definition(source.product).options_model
    options = parse_json_object(options_model, request.options, path="options")
    markup_rule = find_markup_rule(agency_id, source.product)
    db.session.commit()
    try:
        supplier_quote = get_suppliers()[source.supplier_id].create_quote(
            SupplierQuoteRequest(offer_ids=supplier_offer_ids, options=options.to_json_object())
        )
    except IntegrationError as error:
        raise convert_supplier_error(error) from error
    return save_quote(source, supplier_quote, markup_rule)


def save_quote(
    origin: SearchSource | Booking, supplier_quote: SupplierQuote, markup_rule: MarkupRule | None
) -> QuoteResponse:
    """Store the quote of a search's offers, or the new one of a booking whose fare changed."""
    catalog = AddOnCatalog.model_validate(supplier_quote)
    quote = Quote(
        agency_id=origin.agency_id,
        supplier_id=origin.supplier_id,
        product=origin.product,
        criteria=origin.criteria,
        fare=supplier_quote,
        catalog_json=catalog.model_dump_json(),
    )
    try:
        details = quote.details
    except ValidationError as error:
        raise IntegrationError(f"supplier {quote.supplier_id} sent a quote with invalid details") from error
    quote.fare.cancellation_policy = get_product_definition(quote.product).localize_policy(
        quote.fare.cancellation_policy, details
    )
    get_redis().set(f"quote:{quote.agency_id}:{quote.id}", quote.model_dump_json(), ex=SEARCH_LIFETIME)
    return serialize_quote(quote, catalog, markup_rule)


def serialize_quote(quote: Quote, catalog: AddOnCatalog, markup_rule: MarkupRule | None) -> QuoteResponse:
    price_lines = cap_line_commissions(quote.fare.price_lines)
    markup_paise = quote.calculate_markup_paise(markup_rule)
    return QuoteResponse(
        id=quote.id,
        product=quote.product,
        expires_at=quote.fare.expires_at,
        title=quote.trip.title,
        caption=quote.trip.caption,
        travel_date=quote.trip.travel_dates[0],
        last_travel_date=quote.trip.last_travel_date,
        details=quote.details.to_json_object(),
        terms=BookingTerms.model_validate(quote.fare),
        traveller_slots=quote.list_travellers(),
        price_lines=price_lines,
        add_ons=catalog.add_ons,
        seat_maps=catalog.seat_maps,
        net_paise=quote.fare.net_paise,
        commission_paise=sum(line.commission_paise for line in price_lines),
        markup_paise=markup_paise,
        sell_paise=quote.fare.net_paise + markup_paise,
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
