"""Failing a booking, and closing its order at the supplier afterwards."""

from contextlib import suppress
from datetime import datetime
from uuid import UUID

from pydantic import ValidationError

from safardesk.accounts.models import User
from safardesk.bookings.locking import LockedGroup, lock_booking, lock_group
from safardesk.bookings.models import Actor, Booking, BookingGroup, BookingStatus, FailureCode
from safardesk.bookings.notifications import notify_booking_failed
from safardesk.bookings.postings import post_booking_entry
from safardesk.bookings.transitions import change_status
from safardesk.core.clock import get_now
from safardesk.core.errors import InvalidTransitionError
from safardesk.core.jobs import calculate_retry_time, schedule_job
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.offers import SupplierQuote
from safardesk.integrations.supplier.orders import OrderState, SupplierOrder
from safardesk.integrations.supplier.protocol import get_suppliers
from safardesk.reconciliation.models import CaseKind
from safardesk.reconciliation.service import close_case, open_first_case
from safardesk.wallet.models import LedgerEntryType

FAILURE_CODES: dict[str | None, FailureCode] = {
    "price_changed": FailureCode.FARE_CHANGED,
    "sold_out": FailureCode.SOLD_OUT,
    "expired": FailureCode.HOLD_EXPIRED,
}


def get_failure_code(vendor_code: str | None) -> FailureCode:
    return FAILURE_CODES.get(vendor_code, FailureCode.SUPPLIER_REFUSED)


def parse_changed_quote(error: IntegrationError) -> SupplierQuote | None:
    """Return the new quote that a `price_changed` refusal carries, if it has a valid one."""
    with suppress(ValidationError):
        return SupplierQuote.model_validate(error.vendor_details.get("quote"))
    return None


def fail_booking(locked: LockedGroup, booking: Booking, code: FailureCode, actor: Actor) -> None:
    """Fail `booking` and refund its debit. The caller has proof that no ticket exists, and commits."""
    if booking.status is BookingStatus.PENDING_PAYMENT:
        post_booking_entry(locked.agency, booking, LedgerEntryType.REFUND, booking.payable_paise)
        for kind in (CaseKind.CONFIRM_UNRESOLVED, CaseKind.COMPENSATION_FAILED):
            close_case(kind, booking.id, "The booking failed and was refunded.")
        # One message covers a package, and it is about the part that failed first.
        if code is not FailureCode.GROUP_FAILED:
            notify_booking_failed(booking)
    booking.failure_code = code
    change_status(booking, BookingStatus.FAILED, actor)
    schedule_job(booking)
    if locked.group.is_atomic:
        for other in locked.bookings:
            if other.status is BookingStatus.PENDING_PAYMENT:
                schedule_job(other)


def expire_hold(booking: Booking) -> datetime | None:
    """Job step of a held booking."""
    locked = lock_booking(booking)
    if booking.status is not BookingStatus.HELD:
        return get_now()
    if get_now() < booking.hold_expires_at:
        return booking.hold_expires_at
    for held_booking in locked.bookings:
        fail_booking(locked, held_booking, FailureCode.HOLD_EXPIRED, Actor.SYSTEM)
    db.session.commit()
    return None


def release_hold(user: User, group_id: UUID) -> BookingGroup:
    """Give up an unpaid hold."""
    locked = lock_group(user.agency_id, group_id)
    if locked.group.paid_at:
        raise InvalidTransitionError(f"booking group {group_id} is already paid", code="already_paid")
    for booking in locked.bookings:
        if booking.status is BookingStatus.HELD:
            fail_booking(locked, booking, FailureCode.HOLD_RELEASED, Actor.USER)
    db.session.commit()
    # The job does this too, but the user may hold the same seats again right away.
    with suppress(IntegrationError):
        for booking in locked.bookings:
            release_order(booking)
    return locked.group


def release_order(booking: Booking) -> SupplierOrder:
    """Release the booking's order. If the supplier refuses, return the order as it stands."""
    supplier = get_suppliers()[booking.supplier_id]
    try:
        return supplier.release_order(booking.client_reference)
    except IntegrationError as error:
        if not error.is_refusal:
            raise
    return supplier.get_order(booking.client_reference)


def close_failed_order(booking: Booking) -> datetime | None:
    """Job step of a failed booking: make sure that the supplier holds nothing for it."""
    db.session.commit()
    try:
        order = release_order(booking)
    except IntegrationError:
        return calculate_retry_time(booking.created_at)
    if order.state in (OrderState.HELD, OrderState.CONFIRMING):
        return calculate_retry_time(booking.created_at)
    if order.state is OrderState.CONFIRMED:
        description = f"{booking.reference} failed, but {booking.supplier_id} confirmed {order.supplier_ref}."
        open_first_case(CaseKind.TICKET_AFTER_REFUND, booking.id, booking.agency_id, description)
        db.session.commit()
    return None
