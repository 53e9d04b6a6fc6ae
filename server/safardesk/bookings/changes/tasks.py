"""Sends a change to its supplier, then polls the order until the change and its refund finish."""

from datetime import datetime, timedelta
from uuid import UUID

from dateutil.rrule import DAILY, FR, MO, TH, TU, WE, rrule

from safardesk.bookings.changes.models import BookingChange, ChangeState
from safardesk.bookings.changes.outcomes import reject_change
from safardesk.bookings.locking import lock_booking
from safardesk.bookings.models import Actor, Booking
from safardesk.bookings.order_sync import apply_order
from safardesk.core.clock import INDIA_ZONE, get_now
from safardesk.core.database import get_row
from safardesk.core.jobs import Job, calculate_retry_time, schedule_job
from safardesk.core.money import format_paise
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.orders import SupplierChangeQuote, SupplierChangeRequest, SupplierOrder
from safardesk.integrations.supplier.protocol import get_suppliers
from safardesk.reconciliation.models import CaseKind
from safardesk.reconciliation.service import open_case

UNRESOLVED_CASE_DELAY = timedelta(minutes=30)
REFUND_WORKING_DAY_COUNT = 14
MAX_REFUND_POLL_DELAY = timedelta(hours=6)


class ChangeRefusedError(Exception):
    """The supplier said that it did not apply the change."""


def advance_change(change_id: UUID) -> datetime | None:
    change = get_row(BookingChange, change_id)
    if change.finished_at:
        return None
    booking = get_row(Booking, change.booking_id)
    db.session.commit()

    order, is_refused = None, False
    try:
        order = _send_change(booking, change)
    except ChangeRefusedError:
        is_refused = True
    except IntegrationError:
        pass  # The outcome is unknown, so the change stays open and is polled.

    locked = lock_booking(booking)
    db.session.refresh(change)
    if order:
        apply_order(locked, booking, order)
    elif is_refused and change.state is ChangeState.REQUESTED:
        reject_change(locked, booking, change, Actor.SUPPLIER)
        # The cause may be an update to the order that the booking has not seen.
        schedule_job(booking)
    next_attempt_at = None if change.finished_at else _schedule_poll(booking, change)
    db.session.commit()
    return next_attempt_at


def calculate_refund_deadline(cancelled_at: datetime) -> datetime:
    first_day = cancelled_at.astimezone(INDIA_ZONE) + timedelta(days=1)
    deadline: datetime = rrule(DAILY, first_day, byweekday=(MO, TU, WE, TH, FR))[REFUND_WORKING_DAY_COUNT - 1]
    return deadline


def _send_change(booking: Booking, change: BookingChange) -> SupplierOrder:
    """Send the change unless the order already lists it, and return the order as it then stands."""
    supplier = get_suppliers()[booking.supplier_id]
    order = supplier.get_order(booking.client_reference)
    is_listed = any(listed.change_reference == str(change.id) for listed in order.changes)
    if is_listed or change.state is not ChangeState.REQUESTED:
        return order
    request = SupplierChangeRequest(
        change_quote_id=SupplierChangeQuote.model_validate(change.supplier_quote).change_quote_id,
        max_penalty_paise=change.penalty_paise,
        max_charge_paise=change.charge_paise,
    )
    try:
        supplier.create_change(booking.client_reference, str(change.id), request)
    except IntegrationError as error:
        if error.is_refusal:
            raise ChangeRefusedError from error
        raise
    return supplier.get_order(booking.client_reference)


def _schedule_poll(booking: Booking, change: BookingChange) -> datetime:
    if change.applied_at is None:
        if get_now() - change.created_at >= UNRESOLVED_CASE_DELAY:
            description = f"{booking.supplier_id} has not answered the {change.kind} of {booking.reference}."
            open_case(CaseKind.CHANGE_UNRESOLVED, change.id, change.agency_id, description)
        return calculate_retry_time(change.created_at)
    if get_now() >= calculate_refund_deadline(change.applied_at):
        amount = format_paise(change.refund_paise)
        description = f"{booking.supplier_id} has not refunded {amount} for {booking.reference}."
        open_case(CaseKind.REFUND_OVERDUE, change.id, change.agency_id, description)
    return calculate_retry_time(change.applied_at, max_delay=MAX_REFUND_POLL_DELAY)


BOOKING_CHANGE_JOB = Job(BookingChange, advance_change, queue="suppliers")
