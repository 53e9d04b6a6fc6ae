from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.integrations.supplier.offers import AddOn
from safardesk.integrations.supplier.orders import OrderTraveller
from safardesk.products.buses.models import BusTrip
from safardesk.products.buses.schemas import BusCriteria, BusDetails, BusOptions
from safardesk.products.travel_dates import require_bookable_date
from safardesk.search.products import ProductDefinition, TripSummary

BOOKING_HORIZON = timedelta(days=120)


def get_boarding_time(details: BusDetails) -> datetime:
    """A boarding point after midnight puts the trip on the day after the bus sets off."""
    return details.boarding_point.time if details.boarding_point else details.departs_at


class BusDefinition(ProductDefinition[BusCriteria, BusDetails]):
    product = Product.BUS
    criteria_model = BusCriteria
    details_model = BusDetails
    row_model = BusTrip
    options_model = BusOptions

    def count_travellers(self, criteria: BusCriteria) -> int:
        return 1

    def summarize_trip(self, details: BusDetails) -> TripSummary:
        boarding_time = get_boarding_time(details)
        return TripSummary(
            title=f"{details.origin_name} to {details.destination_name}",
            caption=f"{boarding_time:%H:%M}",
            starts_at=boarding_time,
            travel_dates=[boarding_time.date()],
            last_travel_date=details.arrives_at.date(),
        )

    def build_supplier_criteria(self, criteria: BusCriteria, supplier_id: str) -> JsonObject:
        require_bookable_date(criteria.date, "date", BOOKING_HORIZON)
        return criteria.to_json_object()

    def validate_hold(
        self, agency_id: UUID, details: BusDetails, travellers: list[OrderTraveller], extras: Any
    ) -> dict[str, str]:
        if not (details.seats and details.boarding_point and details.drop_point):
            return {"quoteId": "seats_not_chosen"}
        return {"quoteId": "too_many_seats"} if len(details.seats) > details.max_seat_count else {}

    def store_details(self, booking_id: UUID, details: BusDetails, add_ons: list[AddOn], extras: Any) -> None:
        db.session.add(
            BusTrip(
                booking_id=booking_id,
                trip_id=details.trip_id,
                operator=details.operator_name,
                seats=details.seats,
                boarding_point=details.boarding_point.name if details.boarding_point else details.origin_name,
                vehicle_no=details.vehicle_no,
            )
        )
