"""Confirming a paid booking with its supplier.

A refund needs proof that no ticket exists: confirm was never sent, the supplier refused it, or the
supplier reports a closed order. Without proof the booking stays `pending_payment` and is polled.
"""

from datetime import datetime, timedelta

from safardesk.bookings.compensation import compensate_booking
from safardesk.bookings.failure import fail_booking, get_failure_code, parse_changed_quote, release_order
from safardesk.bookings.locking import lock_booking, lock_group_rows
from safardesk.bookings.models import Actor, Booking, BookingGroup, BookingStatus, FailureCode
from safardesk.bookings.quote_schemas import BookingTerms
from safardesk.bookings.ticketing import record_supplier_confirmation
from safardesk.core.clock import get_now
from safardesk.core.jobs import calculate_retry_time
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.orders import ConfirmRequest, OrderState, SupplierOrder
from safardesk.integrations.supplier.protocol import get_suppliers
from safardesk.reconciliation.models import CaseKind
from safardesk.reconciliation.service import open_case

UNRESOLVED_CASE_DELAY = timedelta(minutes=30)
MAX_POLL_DELAY = timedelta(seconds=30)


def advance_confirmation(booking: Booking) -> datetime | None:
    """Job step of a paid booking."""
    group = lock_group_rows(booking.agency_id, booking.group_id)
    if booking.status is not BookingStatus.PENDING_PAYMENT:
        return get_now()
    if booking.supplier_confirmed_at:
        is_group_failed = _is_group_failed(group)
        db.session.commit()
        return compensate_booking(booking) if is_group_failed else get_now() + MAX_POLL_DELAY

    abort_code = _get_abort_code(group, booking)
    if booking.confirm_sent_at:
        db.session.commit()
        return _poll_order(booking, booking.confirm_sent_at, abort_code)
    if abort_code:
        db.session.commit()
        return _fail_unsent_booking(booking, abort_code)
    if group.is_atomic and booking is not _find_next_part(group):
        return booking.hold_expires_at

    booking.confirm_sent_at = sent_at = get_now()
    db.session.commit()
    return _send_first_confirm(booking, sent_at)


def _is_group_failed(group: BookingGroup) -> bool:
    return group.is_atomic and any(other.status is BookingStatus.FAILED for other in group.bookings)


def _get_abort_code(group: BookingGroup, booking: Booking) -> FailureCode | None:
    if _is_group_failed(group):
        return FailureCode.GROUP_FAILED
    return FailureCode.HOLD_EXPIRED if booking.hold_expires_at <= get_now() else None


def _find_next_part(group: BookingGroup) -> Booking:
    """Parts confirm one at a time, those that are cheapest to cancel first."""
    unconfirmed_parts = [part for part in group.bookings if part.supplier_confirmed_at is None]
    parts_in_flight = [part for part in unconfirmed_parts if part.confirm_sent_at]
    return min(parts_in_flight or unconfirmed_parts, key=_estimate_penalty_paise)


def _estimate_penalty_paise(booking: Booking) -> int:
    policy = BookingTerms.model_validate(booking.terms).cancellation_policy
    if policy is None:
        return booking.payable_paise
    return max(
        (tier.penalty_paise for tier in policy if tier.starts_at <= booking.hold_expires_at), default=0
    )


def _fail_unsent_booking(booking: Booking, code: FailureCode) -> datetime | None:
    locked = lock_booking(booking)
    # Another worker may have taken a step before the agency's lock was acquired.
    if booking.status is not BookingStatus.PENDING_PAYMENT or booking.confirm_sent_at:
        return get_now()
    fail_booking(locked, booking, code, Actor.SYSTEM)
    db.session.commit()
    return None


def _confirm_order(booking: Booking) -> SupplierOrder:
    request = ConfirmRequest(max_net_paise=booking.net_paise)
    return get_suppliers()[booking.supplier_id].confirm_order(booking.client_reference, request)


def _send_first_confirm(booking: Booking, sent_at: datetime) -> datetime | None:
    try:
        order = _confirm_order(booking)
    except IntegrationError as error:
        # `invalid_state` may mean that the order is already confirmed, so it proves nothing.
        if not error.is_refusal or error.vendor_code == "invalid_state":
            return _schedule_poll(booking, sent_at)
        locked = lock_booking(booking)
        if booking.status is BookingStatus.PENDING_PAYMENT:
            changed_quote = parse_changed_quote(error)
            booking.changed_net_paise = changed_quote.net_paise if changed_quote else None
            fail_booking(locked, booking, get_failure_code(error.vendor_code), Actor.SUPPLIER)
        db.session.commit()
        return None
    return _apply_order(booking, order, sent_at, abort_code=None)


def _poll_order(booking: Booking, sent_at: datetime, abort_code: FailureCode | None) -> datetime | None:
    try:
        order = release_order(booking) if abort_code else _resume_order(booking)
    except IntegrationError:
        return _schedule_poll(booking, sent_at)
    return _apply_order(booking, order, sent_at, abort_code)


def _resume_order(booking: Booking) -> SupplierOrder:
    """Read the order, and resend confirm only if it is still held."""
    supplier = get_suppliers()[booking.supplier_id]
    order = supplier.get_order(booking.client_reference)
    if order.state is not OrderState.HELD:
        return order
    try:
        return _confirm_order(booking)
    except IntegrationError as error:
        if not error.is_refusal:
            raise
    # The first confirm may still be in flight, so only a release is proof.
    return supplier.release_order(booking.client_reference)


def _apply_order(
    booking: Booking, order: SupplierOrder, sent_at: datetime, abort_code: FailureCode | None
) -> datetime | None:
    if order.state in (OrderState.HELD, OrderState.CONFIRMING):
        return _schedule_poll(booking, sent_at)
    locked = lock_booking(booking)
    if booking.status is not BookingStatus.PENDING_PAYMENT:
        return get_now()
    if order.state in (OrderState.CONFIRMED, OrderState.CANCELLED):
        record_supplier_confirmation(locked, booking, order, Actor.SUPPLIER)
    else:
        code = abort_code or get_failure_code(order.failure_code or order.state)
        fail_booking(locked, booking, code, Actor.SUPPLIER)
    db.session.commit()
    # The next step records a cancellation that followed the confirmation at once.
    return get_now() if order.state is OrderState.CANCELLED else None


def _schedule_poll(booking: Booking, sent_at: datetime) -> datetime:
    if get_now() - sent_at >= UNRESOLVED_CASE_DELAY:
        lock_booking(booking)
        if booking.status is BookingStatus.PENDING_PAYMENT:
            description = f"{booking.supplier_id} has neither confirmed nor released {booking.reference}."
            open_case(CaseKind.CONFIRM_UNRESOLVED, booking.id, booking.agency_id, description)
        db.session.commit()
    return calculate_retry_time(sent_at, max_delay=MAX_POLL_DELAY)
