"""Undoes a part that its supplier confirmed before another part of the atomic group failed."""

from datetime import datetime, timedelta

from safardesk.bookings.failure import fail_booking
from safardesk.bookings.locking import LockedGroup, lock_booking
from safardesk.bookings.models import Actor, Booking, BookingStatus, FailureCode
from safardesk.core.clock import get_now
from safardesk.core.jobs import calculate_retry_time
from safardesk.core.money import format_paise
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.orders import (
    ChangeKind,
    OrderState,
    SupplierChangeQuoteRequest,
    SupplierChangeRequest,
)
from safardesk.integrations.supplier.protocol import get_suppliers
from safardesk.reconciliation.models import CaseKind
from safardesk.reconciliation.service import open_case

FAILED_CASE_DELAY = timedelta(minutes=30)


def compensate_booking(booking: Booking) -> datetime | None:
    """Cancel the order and refund the agency in full. A penalty is the platform's loss."""
    try:
        penalty_paise = _cancel_order(booking)
    except IntegrationError:
        penalty_paise = None

    locked = lock_booking(booking)
    if booking.status is not BookingStatus.PENDING_PAYMENT:
        return get_now()
    if penalty_paise is None:
        return _schedule_retry(locked, booking)
    if penalty_paise:
        description = f"Cancelling package part {booking.reference} cost {format_paise(penalty_paise)}."
        open_case(CaseKind.COMPENSATION_PENALTY, booking.id, booking.agency_id, description)
    fail_booking(locked, booking, FailureCode.GROUP_FAILED, Actor.SYSTEM)
    db.session.commit()
    return None


def _cancel_order(booking: Booking) -> int | None:
    """Return the penalty once the order is cancelled, or None while it is not."""
    supplier = get_suppliers()[booking.supplier_id]
    order = supplier.get_order(booking.client_reference)
    if order.cancellation:
        return order.cancellation.penalty_paise
    if order.state is OrderState.CANCELLED:
        return sum(change.penalty_paise for change in order.changes if change.state == "completed")
    if any(change.state == "requested" for change in order.changes):
        return None

    quote = supplier.create_change_quote(
        booking.client_reference, SupplierChangeQuoteRequest(kind=ChangeKind.CANCEL)
    )
    change = supplier.create_change(
        booking.client_reference,
        f"{booking.id}-compensation-{len(order.changes)}",
        SupplierChangeRequest(
            change_quote_id=quote.change_quote_id, max_penalty_paise=quote.penalty_paise, max_charge_paise=0
        ),
    )
    return change.penalty_paise if change.state == "completed" else None


def _schedule_retry(locked: LockedGroup, booking: Booking) -> datetime:
    failed_parts = [part for part in locked.bookings if part.status is BookingStatus.FAILED]
    started_at = min(part.events[-1].created_at for part in failed_parts)
    if get_now() - started_at >= FAILED_CASE_DELAY:
        description = f"{booking.supplier_id} has not cancelled package part {booking.reference}."
        open_case(CaseKind.COMPENSATION_FAILED, booking.id, booking.agency_id, description)
    db.session.commit()
    return calculate_retry_time(started_at)
