"""Web check-in, which happens on the airline's own site."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import Field
from sqlalchemy import select, update

from safardesk.bookings.models import BookingStatus
from safardesk.bookings.queries import get_booking
from safardesk.core.clock import get_now
from safardesk.core.errors import ConflictError, InvalidFieldsError, InvalidTransitionError
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.extensions import db
from safardesk.products.flights.models import Airline, FlightSegment
from safardesk.products.flights.schemas import FlightDetails

OPENING_LEAD_TIME = timedelta(hours=48)
CLOSING_LEAD_TIME = timedelta(hours=1)


class CheckInRequest(Schema):
    part_index: int = Field(0, ge=0, description="The journey to check in for")


class CheckInResponse(Schema):
    url: str
    pnr: str | None


def open_check_in(agency_id: UUID, booking_id: UUID, part_index: int) -> CheckInResponse:
    """Return the airline's link. A 409 carries the airline's `phone`, which is the alternative."""
    booking = get_booking(agency_id, booking_id)
    if booking.product is not Product.FLIGHT or booking.status is not BookingStatus.CONFIRMED:
        raise InvalidTransitionError(f"booking {booking_id} is not a confirmed flight")
    journeys = FlightDetails.model_validate(booking.details).journeys
    if part_index >= len(journeys) or part_index in booking.cancelled_part_indexes:
        raise InvalidFieldsError({"partIndex": "unknown_part"})

    segment = journeys[part_index].segments[0]
    airline = db.session.scalar(select(Airline).filter_by(code=segment.airline_code))
    details = {"phone": airline.phone if airline else None}
    if airline is None or airline.check_in_url is None:
        message = f"airline {segment.airline_code} has no web check-in"
        raise ConflictError(message, code="check_in_unavailable", details=details)
    if code := _check_window(segment.departure.time):
        message = f"check-in runs from 48 hours to 1 hour before {segment.departure.time.isoformat()}"
        raise ConflictError(message, code=code, details=details)

    db.session.execute(
        update(FlightSegment)
        .filter_by(booking_id=booking.id, part_index=part_index)
        .values(check_in_opened_at=get_now())
    )
    db.session.commit()
    part_pnrs = (ticket["pnr"] for ticket in booking.tickets if ticket["partIndex"] == part_index)
    return CheckInResponse(url=airline.check_in_url, pnr=next(part_pnrs, booking.pnr))


def _check_window(departs_at: datetime) -> str | None:
    lead_time = departs_at - get_now()
    if lead_time > OPENING_LEAD_TIME:
        return "check_in_not_open"
    return "check_in_closed" if lead_time < CLOSING_LEAD_TIME else None
