from datetime import timedelta
from typing import Any

from dev.sandbox.errors import RefusalError
from dev.sandbox.products.base import ProductOffer, SandboxProduct, StockUnit
from dev.sandbox.products.flights import add_ons as flight_add_ons
from dev.sandbox.products.flights.airlines import list_airline_items
from dev.sandbox.products.flights.fares import (
    FARE_RULES,
    TRAVELLER_PRICE_PERCENT,
    create_offer,
    list_fare_types,
)
from dev.sandbox.products.flights.schedule import Flight, list_flights
from dev.sandbox.store import Document
from dev.sandbox.supplier.prices import create_price_lines
from safardesk.core.clock import get_now
from safardesk.core.product import Product
from safardesk.integrations.supplier.offers import AddOnKind, PriceLine, SupplierQuote, TravellerSlot
from safardesk.integrations.supplier.orders import AddOnSelection
from safardesk.products.flights.schemas import CabinClass, FlightCriteria, FlightDetails, FlightLeg

SALE_CUTOFF = timedelta(hours=2)
MIN_STAY = timedelta(hours=2)
COMMON_RULES = [
    "Names must match the travellers' government ID.",
    "A traveller who misses the flight gets no refund of the base fare.",
]
BLOCK_FARE_RULE = "These seats are bought in a block. Seats and meals are arranged with the airline."


class SandboxFlights(SandboxProduct):
    product = Product.FLIGHT

    def list_offers(self, supplier_id: str, criteria: Document) -> list[ProductOffer]:
        search = FlightCriteria.model_validate(criteria)
        return [
            create_offer(search, flights_by_leg, fare_type)
            for index, flights_by_leg in list_itineraries(search)
            for fare_type in list_fare_types(supplier_id, search, index)
        ]

    def create_quote(
        self, criteria: Document, offers: list[ProductOffer], options: Document
    ) -> dict[str, Any]:
        search = FlightCriteria.model_validate(criteria)
        require_partners(offers)
        details = FlightDetails(
            journeys=[journey for offer in offers for journey in offer.details["journeys"]]
        )
        open_journeys = {
            part_index: journey
            for part_index, journey in enumerate(details.journeys)
            if not FARE_RULES[journey.fare_type].is_block_fare
        }
        has_block_fare = len(open_journeys) < len(details.journeys)
        add_ons, seat_maps = [flight_add_ons.create_insurance_add_on(details.is_international)], []
        for part_index, journey in open_journeys.items():
            add_ons += flight_add_ons.list_journey_add_ons(part_index, journey)
            seat_maps += flight_add_ons.list_seat_maps(part_index, journey)
        return {
            "details": details.to_json_object(),
            "traveller_slots": [TravellerSlot(type=type_) for type_ in search.traveller_types],
            "price_lines": list_price_lines(search, offers),
            "allowed_changes": ["cancel"]
            if has_block_fare
            else ["cancel", "partial_cancel", "reissue", "modify"],
            "required_fields": ["dob", "passport", "nationality"] if details.is_international else [],
            "add_ons": add_ons if open_journeys else [],
            "seat_maps": seat_maps,
            "is_gst_claim_allowed": not has_block_fare,
            "rules": [*COMMON_RULES, BLOCK_FARE_RULE] if has_block_fare else COMMON_RULES,
        }

    def list_stock_units(self, quote: SupplierQuote, add_ons: list[AddOnSelection]) -> list[StockUnit]:
        journeys = FlightDetails.model_validate(quote.details).journeys
        seats_by_code = {
            add_on.code: add_on
            for add_on in quote.add_ons
            if add_on.kind is AddOnKind.SEAT
            and add_on.segment_index < len(journeys[add_on.part_index].segments)
        }
        return [
            StockUnit(
                group=flight_add_ons.get_stock_group(journeys[seat.part_index].segments[seat.segment_index]),
                name=seat.label,
                traveller_index=selection.traveller_index,
                part_index=seat.part_index,
                refusal_code="add_on_unavailable",
            )
            for selection in add_ons
            if (seat := seats_by_code.get(selection.code))
        ]

    def count_segments(self, details: Document, part_index: int) -> int:
        return len(details["journeys"][part_index]["segments"])

    def replace_parts(self, details: Document, part_indexes: list[int], new_details: Document) -> Document:
        if len(new_details["journeys"]) != len(part_indexes):
            raise RefusalError("invalid_request", f"the offer does not have {len(part_indexes)} journeys")
        journeys = list(details["journeys"])
        for part_index, journey in zip(part_indexes, new_details["journeys"], strict=True):
            journeys[part_index] = journey | {"legIndex": journeys[part_index]["legIndex"]}
        return {"journeys": journeys}

    def shift_schedule(self, details: Document, minutes: int) -> Document:
        """Move the first journey."""
        shifted_details = FlightDetails.model_validate(details)
        for segment in shifted_details.journeys[0].segments:
            segment.departure.time += timedelta(minutes=minutes)
            segment.arrival.time += timedelta(minutes=minutes)
        return shifted_details.to_json_object()

    def list_catalog_items(self, supplier_id: str, kind: str) -> list[Document] | None:
        return list_airline_items() if kind == "airlines" else None


def list_flights_on_sale(leg: FlightLeg, cabin_class: CabinClass) -> list[tuple[int, Flight]]:
    """Return flights with their index in the timetable, which stays the same as earlier ones depart."""
    return [
        (index, flight)
        for index, flight in enumerate(list_flights(leg.origin, leg.destination, leg.date))
        if flight.segments[0].departure.time > get_now() + SALE_CUTOFF
        and (flight.carrier.is_full_service or cabin_class is CabinClass.ECONOMY)
    ]


def list_itineraries(criteria: FlightCriteria) -> list[tuple[int, dict[int, Flight]]]:
    """Return the flights, by leg index, that are sold as one offer."""
    flights_by_leg = [list_flights_on_sale(leg, criteria.cabin_class) for leg in criteria.legs]
    if not (criteria.is_return and criteria.is_international):
        return [
            (index, {leg_index: flight})
            for leg_index, flights in enumerate(flights_by_leg)
            for index, flight in flights
        ]
    return [
        (outbound_index + inbound_index, {0: outbound, 1: inbound})
        for outbound_index, outbound in flights_by_leg[0]
        for inbound_index, inbound in flights_by_leg[1]
        if inbound.carrier is outbound.carrier
        and len(inbound.segments) == len(outbound.segments)
        and inbound.segments[0].departure.time > outbound.segments[-1].arrival.time + MIN_STAY
    ]


def require_partners(offers: list[ProductOffer]) -> None:
    for offer in offers:
        partner_keys = {key for other in offers if other is not offer for key in other.pairing_keys}
        if offer.pairing_keys and partner_keys.isdisjoint(offer.pairing_keys):
            raise RefusalError("invalid_request", f"offer {offer.key} is sold only with its return fare")


def list_price_lines(criteria: FlightCriteria, offers: list[ProductOffer]) -> list[PriceLine]:
    lines: list[PriceLine] = []
    first_part_index = 0
    for offer in offers:
        journey_count = len(offer.details["journeys"])
        weights = {
            (traveller_index, part_index): TRAVELLER_PRICE_PERCENT[type_]
            for part_index in range(first_part_index, first_part_index + journey_count)
            for traveller_index, type_ in enumerate(criteria.traveller_types)
        }
        lines += create_price_lines(offer.net_paise, offer.commission_paise, weights)
        first_part_index += journey_count
    return lines
