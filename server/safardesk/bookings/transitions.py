"""The only code that changes a booking's status."""

from uuid import UUID

from sqlalchemy import insert

from safardesk.bookings.models import Actor, Booking, BookingEvent, BookingStatus
from safardesk.core.clock import get_now
from safardesk.core.database import execute_without_flush, get_table
from safardesk.core.errors import InvalidTransitionError
from safardesk.core.events import emit_after_commit

ALLOWED_TRANSITIONS: dict[BookingStatus, set[BookingStatus]] = {
    BookingStatus.HELD: {BookingStatus.PENDING_PAYMENT, BookingStatus.FAILED},
    BookingStatus.PENDING_PAYMENT: {BookingStatus.CONFIRMED, BookingStatus.FAILED},
    BookingStatus.CONFIRMED: {BookingStatus.CANCEL_REQUESTED, BookingStatus.CANCELLED},
    BookingStatus.CANCEL_REQUESTED: {BookingStatus.CANCELLED, BookingStatus.CONFIRMED},
    BookingStatus.CANCELLED: {BookingStatus.REFUNDED},
    BookingStatus.REFUNDED: set(),
    BookingStatus.FAILED: set(),
}

INSERT_EVENT = insert(get_table(BookingEvent)).inline()


def change_status(booking: Booking, status: BookingStatus, actor: Actor, user_id: UUID | None = None) -> None:
    """Move a locked booking to `status`. The caller commits, with the move's ledger entries."""
    if status not in ALLOWED_TRANSITIONS[booking.status]:
        raise InvalidTransitionError(f"booking {booking.id} cannot move from {booking.status} to {status}")
    booking.status = status
    record_event(booking, actor, user_id)


def record_event(booking: Booking, actor: Actor, user_id: UUID | None = None) -> None:
    execute_without_flush(
        INSERT_EVENT,
        {
            "booking_id": booking.id,
            "created_at": get_now(),
            "status": booking.status,
            "actor": actor,
            "user_id": user_id,
        },
    )
    emit_booking_updated(booking)


def emit_booking_updated(booking: Booking) -> None:
    payload = {"bookingId": str(booking.id), "bookingGroupId": str(booking.group_id)}
    emit_after_commit(booking.agency_id, "booking:updated", payload)
