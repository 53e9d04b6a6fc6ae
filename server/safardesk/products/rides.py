"""What cabs and airport transfers have in common."""

from datetime import date

from pydantic import AwareDatetime

from safardesk.core.schema import Schema
from safardesk.search.products import TripSummary


class Vehicle(Schema):
    class_name: str
    model_names: str
    seat_count: int
    luggage_count: int


class Driver(Schema):
    name: str
    phone: str
    vehicle_no: str


class RideDetails(Schema):
    vehicle: Vehicle
    pickup_name: str
    pickup_at: AwareDatetime
    inclusions: list[str] = []
    exclusions: list[str] = []
    # The supplier adds the driver to the order, and sends `order.updated`.
    driver: Driver | None = None


def summarize_ride(details: RideDetails, title: str, return_date: date | None = None) -> TripSummary:
    travel_dates = [details.pickup_at.date(), *filter(None, [return_date])]
    return TripSummary(
        title=title,
        caption=f"{details.pickup_at:%H:%M}",
        starts_at=details.pickup_at,
        travel_dates=travel_dates,
        last_travel_date=travel_dates[-1],
    )
