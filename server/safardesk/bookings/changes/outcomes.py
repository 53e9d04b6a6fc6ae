"""A change's state moves and their ledger entries. Callers hold the booking's locks, and commit."""

from uuid import uuid4

from safardesk.bookings.changes.effects import apply_change_effects
from safardesk.bookings.changes.models import BookingChange, ChangeState
from safardesk.bookings.locking import LockedGroup
from safardesk.bookings.models import Actor, Booking, BookingStatus
from safardesk.bookings.notifications import notify_change_rejected, notify_supplier_cancellation
from safardesk.bookings.postings import post_booking_entry
from safardesk.bookings.transitions import change_status, emit_booking_updated
from safardesk.core.clock import get_now
from safardesk.core.jobs import schedule_job
from safardesk.integrations.supplier.orders import ChangeKind, SupplierChangeQuoteRequest
from safardesk.reconciliation.models import CaseKind
from safardesk.reconciliation.service import close_case
from safardesk.wallet.models import LedgerEntryType


def apply_change(locked: LockedGroup, booking: Booking, change: BookingChange, actor: Actor) -> None:
    """Record that the supplier applied a requested change. A cancellation then awaits its refund."""
    change.applied_at = get_now()
    apply_change_effects(booking, change)
    post_booking_entry(
        locked.agency,
        booking,
        LedgerEntryType.COMMISSION,
        change.commission_change_paise,
        source_id=change.id,
    )
    close_case(CaseKind.CHANGE_UNRESOLVED, change.id, "The supplier applied the change.")
    if change.kind is not ChangeKind.CANCEL:
        _finish_change(booking, change, ChangeState.COMPLETED)
        return
    change.state = ChangeState.REFUND_PENDING
    change_status(booking, BookingStatus.CONFIRMED if change.is_partial else BookingStatus.CANCELLED, actor)
    if change.refund_paise == 0:
        refund_change(locked, booking, change, actor)


def refund_change(locked: LockedGroup, booking: Booking, change: BookingChange, actor: Actor) -> None:
    """Credit a cancellation whose refund the supplier has paid."""
    post_booking_entry(
        locked.agency, booking, LedgerEntryType.REFUND, change.refund_paise, source_id=change.id
    )
    close_case(CaseKind.REFUND_OVERDUE, change.id, "The supplier paid the refund.")
    _finish_change(booking, change, ChangeState.COMPLETED)
    has_pending_refund = any(other.state is ChangeState.REFUND_PENDING for other in booking.changes)
    if booking.status is BookingStatus.CANCELLED and not has_pending_refund:
        change_status(booking, BookingStatus.REFUNDED, actor)


def reject_change(locked: LockedGroup, booking: Booking, change: BookingChange, actor: Actor) -> None:
    """Return a requested change's debit. The booking stands as it was."""
    post_booking_entry(
        locked.agency, booking, LedgerEntryType.REFUND, change.charge_paise, source_id=change.id
    )
    close_case(CaseKind.CHANGE_UNRESOLVED, change.id, "The change was rejected.")
    _finish_change(booking, change, ChangeState.REJECTED)
    if change.kind is ChangeKind.CANCEL:
        change_status(booking, BookingStatus.CONFIRMED, actor)
    notify_change_rejected(booking, change)


def record_supplier_cancellation(locked: LockedGroup, booking: Booking, penalty_paise: int) -> None:
    change = BookingChange(
        id=uuid4(),
        agency_id=booking.agency_id,
        kind=ChangeKind.CANCEL,
        state=ChangeState.REQUESTED,
        is_partial=False,
        request=SupplierChangeQuoteRequest(kind=ChangeKind.CANCEL).to_json_object(),
        paid_paise=booking.payable_paise,
        penalty_paise=penalty_paise,
        fare_difference_paise=0,
        commission_change_paise=-booking.commission_paise,
    )
    booking.changes.append(change)
    apply_change(locked, booking, change, Actor.SUPPLIER)
    schedule_job(change)
    notify_supplier_cancellation(booking, change)


def _finish_change(booking: Booking, change: BookingChange, state: ChangeState) -> None:
    change.state = state
    change.finished_at = get_now()
    emit_booking_updated(booking)
