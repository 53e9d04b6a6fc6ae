from datetime import datetime, timedelta
from itertools import pairwise
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from safardesk.core.clock import get_now
from safardesk.core.errors import InvalidFieldsError
from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.integrations.supplier.offers import AddOn
from safardesk.integrations.supplier.orders import OrderTraveller
from safardesk.products.flights.airports import get_airports
from safardesk.products.flights.lowest_fares import record_lowest_fares
from safardesk.products.flights.models import FlightSegment
from safardesk.products.flights.schemas import FlightCriteria, FlightDetails, Journey
from safardesk.search.products import ProductDefinition, TripSummary
from safardesk.search.schemas import Offer

BOOKING_HORIZON = timedelta(days=365)


class FlightDefinition(ProductDefinition[FlightCriteria, FlightDetails]):
    product = Product.FLIGHT
    criteria_model = FlightCriteria
    details_model = FlightDetails
    row_model = FlightSegment

    def count_travellers(self, criteria: FlightCriteria) -> int:
        return criteria.seat_count

    def summarize_trip(self, details: FlightDetails) -> TripSummary:
        journeys = details.journeys
        return TripSummary(
            title=format_route(journeys),
            caption=f"{journeys[0].departure.time:%H:%M}",
            starts_at=journeys[0].departure.time,
            travel_dates=[journey.departure.time.date() for journey in journeys],
            last_travel_date=max(journeys[-1].departure.time.date(), journeys[-1].arrival.time.date()),
            is_passport_required=details.is_international,
        )

    def omit_parts(self, details: FlightDetails, part_indexes: list[int]) -> FlightDetails:
        journeys = [journey for index, journey in enumerate(details.journeys) if index not in part_indexes]
        return FlightDetails(journeys=journeys)

    def list_schedule_times(self, details: FlightDetails) -> list[datetime]:
        segments = [segment for journey in details.journeys for segment in journey.segments]
        return [endpoint.time for segment in segments for endpoint in (segment.departure, segment.arrival)]

    def build_supplier_criteria(self, criteria: FlightCriteria, supplier_id: str) -> JsonObject:
        for leg_index, leg in enumerate(criteria.legs):
            local_today = get_now().astimezone(ZoneInfo(get_airports()[leg.origin].time_zone)).date()
            if not local_today <= leg.date <= local_today + BOOKING_HORIZON:
                code = "date_in_past" if leg.date < local_today else "date_too_far"
                raise InvalidFieldsError({f"criteria.legs.{leg_index}.date": code})
        return criteria.to_json_object()

    def prepare_offers(self, agency_id: UUID, criteria: FlightCriteria, offers: list[Offer]) -> list[Offer]:
        matching_offers = [
            offer
            for offer in offers
            if all(is_match(journey, criteria) for journey in offer.details.journeys)
        ]
        record_lowest_fares(criteria, matching_offers)
        return matching_offers

    def validate_hold(
        self, agency_id: UUID, details: FlightDetails, travellers: list[OrderTraveller], extras: Any
    ) -> dict[str, str]:
        errors = {}
        if any(second.departure.time <= first.arrival.time for first, second in pairwise(details.journeys)):
            errors["quoteId"] = "journeys_overlap"
        passport_numbers = [traveller.passport_no for traveller in travellers]
        for index, passport_no in enumerate(passport_numbers):
            if passport_no and passport_no in passport_numbers[:index]:
                errors[f"travellers.{index}.passportNo"] = "duplicate_passport"
        return errors

    def store_details(
        self, booking_id: UUID, details: FlightDetails, add_ons: list[AddOn], extras: Any
    ) -> None:
        db.session.add_all(
            FlightSegment(
                booking_id=booking_id,
                part_index=part_index,
                segment_index=segment_index,
                airline_code=segment.airline_code,
                flight_no=segment.flight_no,
                from_airport=segment.departure.airport_code,
                to_airport=segment.arrival.airport_code,
                depart=segment.departure.time.replace(tzinfo=None),
                depart_time_zone=segment.departure.time_zone,
                arrive=segment.arrival.time.replace(tzinfo=None),
                arrive_time_zone=segment.arrival.time_zone,
                fare_type=journey.fare_type,
                cabin_bag_kg=journey.cabin_baggage.weight_kg,
                checkin_bag_kg=journey.check_in_baggage.weight_kg,
                add_ons=[
                    add_on.to_json_object()
                    for add_on in add_ons
                    if add_on.part_index in (None, part_index)
                    and add_on.segment_index in (None, segment_index)
                ],
            )
            for part_index, journey in enumerate(details.journeys)
            for segment_index, segment in enumerate(journey.segments)
        )


def is_match(journey: Journey, criteria: FlightCriteria) -> bool:
    """A supplier may ignore the fare-type filter, or name a leg that the search does not have."""
    is_fare_type_match = not criteria.fare_types or journey.fare_type in criteria.fare_types
    return is_fare_type_match and journey.leg_index < len(criteria.legs)


def format_route(journeys: list[Journey]) -> str:
    routes = [(journey.departure.city, journey.arrival.city) for journey in journeys]
    origin, destination = routes[0]
    if routes[1:] == [(destination, origin)]:
        return f"{origin} to {destination} and back"
    title = f"{origin} to {destination}"
    for (_, previous_destination), (origin, destination) in pairwise(routes):
        title += f" to {destination}" if origin == previous_destination else f", {origin} to {destination}"
    return title
