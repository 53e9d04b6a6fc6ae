from datetime import datetime
from uuid import UUID

from safardesk.bookings.confirmation import advance_confirmation
from safardesk.bookings.failure import close_failed_order, expire_hold
from safardesk.bookings.models import Booking, BookingStatus
from safardesk.bookings.order_sync import sync_order
from safardesk.core.database import get_row
from safardesk.core.jobs import Job


def advance_booking(booking_id: UUID) -> datetime | None:
    booking = get_row(Booking, booking_id)
    match booking.status:
        case BookingStatus.HELD:
            return expire_hold(booking)
        case BookingStatus.PENDING_PAYMENT:
            return advance_confirmation(booking)
        case BookingStatus.FAILED:
            return close_failed_order(booking)
        case _:
            return sync_order(booking)


BOOKING_JOB = Job(Booking, advance_booking, queue="suppliers")
