"""Accepting a change quote. A job then sends the change to the supplier."""

from uuid import UUID

from safardesk.accounts.agencies import require_active_status
from safardesk.accounts.models import User
from safardesk.bookings.changes.quotes import build_change, load_change_quote
from safardesk.bookings.changes.validation import require_changeable
from safardesk.bookings.locking import LockedGroup, lock_booking
from safardesk.bookings.models import Actor, Booking, BookingStatus
from safardesk.bookings.postings import post_booking_entry
from safardesk.bookings.transitions import change_status, emit_booking_updated
from safardesk.core.database import get_row
from safardesk.core.jobs import schedule_job
from safardesk.extensions import db
from safardesk.integrations.supplier.orders import ChangeKind
from safardesk.wallet.ledger import require_funds
from safardesk.wallet.models import LedgerEntryType


def submit_change(user: User, booking_id: UUID, change_quote_id: UUID) -> Booking:
    """Start the quoted change once. A repeated call returns the booking as it stands."""
    booking = get_row(Booking, booking_id, agency_id=user.agency_id)
    start_change(user, lock_booking(booking), booking, change_quote_id)
    db.session.commit()
    return booking


def start_change(user: User, locked: LockedGroup, booking: Booking, change_quote_id: UUID) -> None:
    """Do nothing if the quote was already submitted. The caller commits."""
    if any(change.id == change_quote_id for change in booking.changes):
        return
    require_changeable(booking)

    change = build_change(user, booking, load_change_quote(booking, change_quote_id))
    if change.charge_paise:
        require_active_status(locked.agency.kyc_status)
        require_funds(locked.agency, change.charge_paise)
        post_booking_entry(
            locked.agency, booking, LedgerEntryType.DEBIT, -change.charge_paise, source_id=change.id
        )
    if change.kind is ChangeKind.CANCEL:
        change_status(booking, BookingStatus.CANCEL_REQUESTED, Actor.USER, user.id)
    else:
        emit_booking_updated(booking)
    booking.changes.append(change)
    schedule_job(change)
