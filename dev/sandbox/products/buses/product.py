from datetime import timedelta
from typing import Any

from dev.sandbox.errors import RefusalError
from dev.sandbox.products.base import ProductOffer, SandboxProduct, StockUnit, create_random
from dev.sandbox.products.buses.network import get_catalogs
from dev.sandbox.products.buses.tracking import track_trip
from dev.sandbox.products.buses.trips import list_trips
from dev.sandbox.store import Document
from dev.sandbox.supplier.prices import create_price_lines
from safardesk.core.product import Product
from safardesk.integrations.supplier.offers import (
    AddOn,
    AddOnKind,
    PenaltyTier,
    SupplierQuote,
    TravellerSlot,
    TravellerType,
)
from safardesk.integrations.supplier.orders import AddOnSelection
from safardesk.products.buses.schemas import BusCriteria, BusDetails, BusOptions, BusSeat, BusStop

COMMISSION_PERCENT = 7
PENALTY_PERCENT_BY_HOUR_COUNT = {24 * 400: 10, 24: 25, 12: 50, 4: 100}
QUOTE_ONLY_FIELDS = {"layout", "boarding_points", "drop_points"}
INSURANCE = AddOn(
    code="insurance", kind=AddOnKind.INSURANCE, label="Accident and baggage cover", price_paise=1500
)
RULES = ["Reach the boarding point 15 minutes early.", "Each traveller carries a photo ID."]


class SandboxBuses(SandboxProduct):
    product = Product.BUS

    def list_offers(self, supplier_id: str, criteria: Document) -> list[ProductOffer]:
        return [create_offer(trip) for trip in list_trips(BusCriteria.model_validate(criteria))]

    def create_quote(
        self, criteria: Document, offers: list[ProductOffer], options: Document
    ) -> dict[str, Any]:
        offer = offers[0]
        trip = next(
            trip for trip in list_trips(BusCriteria.model_validate(criteria)) if trip.trip_id == offer.key
        )
        choice = BusOptions.model_validate(options)
        if not choice.seats:
            return {
                "details": trip.to_json_object(),
                "traveller_slots": [TravellerSlot(type=TravellerType.ADULT)],
                "price_lines": create_price_lines(offer.net_paise, offer.commission_paise, {(0, 0): 1}),
            }

        seats = find_free_seats(trip, choice.seats)
        trip.seats = choice.seats
        trip.boarding_point = find_stop(trip.boarding_points, choice.boarding_point_id)
        trip.drop_point = find_stop(trip.drop_points, choice.drop_point_id)
        net_paise = sum(seat.net_paise for seat in seats)
        weights = {(index, 0): seat.net_paise for index, seat in enumerate(seats)}
        return {
            "details": trip.model_dump(mode="json", exclude=QUOTE_ONLY_FIELDS),
            "traveller_slots": [
                TravellerSlot(
                    type=TravellerType.ADULT,
                    label=f"Seat {seat.number}",
                    gender="female" if seat.is_women_only else None,
                )
                for seat in seats
            ],
            "price_lines": create_price_lines(net_paise, net_paise * COMMISSION_PERCENT // 100, weights),
            "cancellation_policy": create_policy(trip, net_paise),
            "allowed_changes": ["cancel", "partial_cancel"],
            "add_ons": [INSURANCE],
            "rules": RULES,
        }

    def list_stock_units(self, quote: SupplierQuote, add_ons: list[AddOnSelection]) -> list[StockUnit]:
        trip = BusDetails.model_validate(quote.details)
        return [
            StockUnit(trip.trip_id, number, traveller_index=index) for index, number in enumerate(trip.seats)
        ]

    def add_confirmation_details(self, details: Document, client_reference: str) -> Document:
        trip = BusDetails.model_validate(details)
        track_trip(trip)
        return details | {"vehicleNo": f"KA 01 AF {create_random(trip.trip_id).randrange(1000, 10_000)}"}

    def shift_schedule(self, details: Document, minutes: int) -> Document:
        trip, shift = BusDetails.model_validate(details), timedelta(minutes=minutes)
        trip.departs_at += shift
        trip.arrives_at += shift
        trip.boarding_point.time += shift
        trip.drop_point.time += shift
        track_trip(trip)
        return trip.to_json_object()

    def list_catalog_items(self, supplier_id: str, kind: str) -> list[Document] | None:
        return get_catalogs()[kind] if kind in ("bus_cities", "bus_operators", "bus_routes") else None


def create_offer(trip: BusDetails) -> ProductOffer:
    net_paise = min(seat.net_paise for seat in trip.layout if seat.is_available)
    return ProductOffer(
        key=trip.trip_id,
        net_paise=net_paise,
        commission_paise=net_paise * COMMISSION_PERCENT // 100,
        details=trip.model_dump(mode="json", exclude=QUOTE_ONLY_FIELDS),
        cancellation_policy=create_policy(trip, net_paise),
    )


def create_policy(trip: BusDetails, net_paise: int) -> list[PenaltyTier]:
    return [
        PenaltyTier(
            starts_at=trip.departs_at - timedelta(hours=hour_count), penalty_paise=net_paise * percent // 100
        )
        for hour_count, percent in PENALTY_PERCENT_BY_HOUR_COUNT.items()
    ]


def find_free_seats(trip: BusDetails, numbers: list[str]) -> list[BusSeat]:
    if len(numbers) > trip.max_seat_count or len(set(numbers)) < len(numbers):
        raise RefusalError("invalid_request", f"expected at most {trip.max_seat_count} distinct seats")
    free_seats = {seat.number: seat for seat in trip.layout if seat.is_available}
    if taken_numbers := [number for number in numbers if number not in free_seats]:
        raise RefusalError("sold_out", f"seats {taken_numbers} are not available")
    return [free_seats[number] for number in numbers]


def find_stop(stops: list[BusStop], stop_id: str | None) -> BusStop:
    for stop in stops:
        if stop.id == stop_id:
            return stop
    raise RefusalError("invalid_request", f"the trip has no stop with id={stop_id}")
