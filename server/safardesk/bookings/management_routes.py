from uuid import UUID

from flask import Blueprint

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.bookings import emails, listing, order_sync
from safardesk.bookings.emails import ConfirmationEmailRequest
from safardesk.bookings.listing import (
    BookingListQuery,
    BookingPage,
    CalendarQuery,
    CalendarResponse,
    UpcomingBookingList,
)
from safardesk.bookings.schemas import BookingResponse
from safardesk.core.api import validate_endpoint
from safardesk.core.schema import EmptyResponse
from safardesk.extensions import limiter

blueprint = Blueprint("booking_management", __name__)


@blueprint.get("/bookings")
@require_user()
@validate_endpoint
def list_bookings(query: BookingListQuery) -> BookingPage:
    """List bookings, newest first."""
    return listing.list_bookings(get_current_user().agency_id, query)


@blueprint.get("/bookings/calendar")
@require_user()
@validate_endpoint
def list_travel_dates(query: CalendarQuery) -> CalendarResponse:
    """List the days of a month on which a booking travels."""
    return listing.list_travel_dates(get_current_user().agency_id, query)


@blueprint.get("/bookings/upcoming")
@require_user()
@validate_endpoint
def list_upcoming_bookings() -> UpcomingBookingList:
    """List the nearest ticketed bookings in full, for offline use and reminders."""
    return UpcomingBookingList(items=listing.list_upcoming_bookings(get_current_user().agency_id))


@blueprint.delete("/bookings/<uuid:booking_id>/schedule-change")
@require_user()
@validate_endpoint
def acknowledge_schedule_change(booking_id: UUID) -> BookingResponse:
    booking = order_sync.acknowledge_schedule_change(get_current_user().agency_id, booking_id)
    return BookingResponse.model_validate(booking)


@blueprint.post("/bookings/<uuid:booking_id>/emails")
@require_user()
@limiter.limit("200/hour", key_func=lambda: str(get_current_user().agency_id))
@validate_endpoint
def send_confirmation_email(booking_id: UUID, json: ConfirmationEmailRequest) -> EmptyResponse:
    """E-mail an uploaded PDF, with the agency as the sender's name and reply address."""
    emails.send_confirmation_email(get_current_user(), booking_id, json)
    return EmptyResponse()
