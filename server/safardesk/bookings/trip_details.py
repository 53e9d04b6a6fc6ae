"""Keeps a booking's summary columns and its product's tables in step with its details."""

from typing import Any

from sqlalchemy import delete

from safardesk.bookings.models import Booking, BookingDate
from safardesk.extensions import db
from safardesk.integrations.supplier.offers import AddOn
from safardesk.search.products import get_product_definition


def set_trip_details(booking: Booking, details: Any) -> None:
    """`details` is an instance of the product's details model."""
    definition = get_product_definition(booking.product)
    trip = definition.summarize_trip(definition.omit_parts(details, booking.cancelled_part_indexes))
    booking.details = details.to_json_object()
    booking.title = trip.title
    booking.caption = trip.caption
    booking.product_state = trip.product_state
    booking.starts_at = trip.starts_at
    booking.travel_date = trip.travel_dates[0]
    booking.last_travel_date = trip.last_travel_date
    existing_dates = {row.travel_date: row for row in booking.dates}
    booking.dates = [
        existing_dates.get(travel_date)
        or BookingDate(
            travel_date=travel_date,
            agency_id=booking.agency_id,
            product=booking.product,
            package_id=booking.package_id,
        )
        for travel_date in sorted(set(trip.travel_dates))
    ]


def store_product_rows(booking: Booking) -> None:
    definition = get_product_definition(booking.product)
    definition.store_details(
        booking.id,
        definition.details_model.model_validate(booking.details),
        [AddOn.model_validate(add_on) for add_on in booking.add_ons if not add_on.is_failed],
        definition.extras_model.model_validate(booking.extras),
    )


def replace_product_rows(booking: Booking) -> None:
    if row_model := get_product_definition(booking.product).row_model:
        db.session.execute(delete(row_model).filter_by(booking_id=booking.id))
    store_product_rows(booking)
