"""An admin user's decision on a change or refund that its supplier has not reported. Callers commit."""

from collections.abc import Callable
from uuid import UUID

from safardesk.bookings.changes.models import BookingChange, ChangeState
from safardesk.bookings.changes.outcomes import apply_change, refund_change, reject_change
from safardesk.bookings.locking import LockedGroup, lock_booking
from safardesk.bookings.models import Actor, Booking
from safardesk.core.database import get_row, lock_row
from safardesk.core.errors import InvalidTransitionError

Outcome = Callable[[LockedGroup, Booking, BookingChange, Actor], None]


def resolve_as_applied(change_id: UUID) -> None:
    _resolve_change(change_id, ChangeState.REQUESTED, apply_change)


def resolve_as_rejected(change_id: UUID) -> None:
    _resolve_change(change_id, ChangeState.REQUESTED, reject_change)


def resolve_as_refunded(change_id: UUID) -> None:
    _resolve_change(change_id, ChangeState.REFUND_PENDING, refund_change)


def _resolve_change(change_id: UUID, expected_state: ChangeState, record_outcome: Outcome) -> None:
    booking = get_row(Booking, get_row(BookingChange, change_id).booking_id)
    locked = lock_booking(booking)
    change = lock_row(BookingChange, change_id)
    if change.state is not expected_state:
        raise InvalidTransitionError(
            f"change {change_id} has state={change.state}, expected {expected_state}"
        )
    record_outcome(locked, booking, change, Actor.ADMIN_USER)
