"""An admin user's decision on a paid booking whose supplier gave no answer. Callers commit."""

from uuid import UUID

from safardesk.bookings.failure import fail_booking
from safardesk.bookings.locking import LockedGroup, lock_booking
from safardesk.bookings.models import Actor, Booking, BookingStatus, FailureCode
from safardesk.bookings.ticketing import record_supplier_confirmation
from safardesk.core.clock import get_now
from safardesk.core.database import get_row
from safardesk.core.errors import InvalidTransitionError
from safardesk.integrations.supplier.orders import OrderState, SupplierOrder


def resolve_as_confirmed(booking_id: UUID, pnr: str) -> None:
    locked, booking = _lock_pending_booking(booking_id)
    order = SupplierOrder(
        client_reference=booking.client_reference,
        supplier_ref=booking.supplier_ref or pnr,
        version=booking.supplier_version,
        state=OrderState.CONFIRMED,
        updated_at=get_now(),
        pnr=pnr,
    )
    record_supplier_confirmation(locked, booking, order, Actor.ADMIN_USER)


def resolve_as_failed(booking_id: UUID) -> None:
    """Refund the booking. This also ends a package part whose cancellation keeps failing."""
    locked, booking = _lock_pending_booking(booking_id)
    code = FailureCode.GROUP_FAILED if booking.supplier_confirmed_at else FailureCode.SUPPLIER_REFUSED
    fail_booking(locked, booking, code, Actor.ADMIN_USER)


def _lock_pending_booking(booking_id: UUID) -> tuple[LockedGroup, Booking]:
    booking = get_row(Booking, booking_id)
    locked = lock_booking(booking)
    if booking.status is not BookingStatus.PENDING_PAYMENT:
        raise InvalidTransitionError(
            f"booking {booking_id} has status={booking.status}, expected pending_payment"
        )
    return locked, booking
