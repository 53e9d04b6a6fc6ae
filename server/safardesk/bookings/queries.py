from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import load_only, selectinload

from safardesk.bookings.models import Booking, BookingGroup, Traveller
from safardesk.bookings.schemas import BookingGroupResponse, BookingSummary, TravellerResponse
from safardesk.core.database import get_row

# Bookings with only the columns that a BookingSummary reads.
SELECT_SUMMARIES = select(Booking).options(
    load_only(
        *(
            getattr(Booking, name)
            for name in BookingSummary.model_fields
            if name in Booking.__table__.columns
        ),
        Booking.created_at,
        Booking.net_paise,
        Booking.add_ons_paise,
        Booking.markup_paise,
        Booking.penalty_paise,
    ),
    selectinload(Booking.travellers).load_only(
        *(getattr(Traveller, name) for name in TravellerResponse.model_fields)
    ),
)


def get_booking(agency_id: UUID, booking_id: UUID) -> Booking:
    return get_row(Booking, booking_id, agency_id=agency_id)


def get_booking_group(agency_id: UUID, group_id: UUID) -> BookingGroup:
    return get_row(BookingGroup, group_id, agency_id=agency_id)


def serialize_group(group: BookingGroup) -> BookingGroupResponse:
    bookings = group.bookings
    return BookingGroupResponse(
        id=group.id,
        title=group.title,
        is_atomic=group.is_atomic,
        paid_at=group.paid_at,
        hold_expires_at=bookings[0].hold_expires_at,
        payable_paise=sum(booking.payable_paise for booking in bookings),
        customer_total_paise=group.markup_paise + sum(booking.customer_total_paise for booking in bookings),
        bookings=bookings,
    )
