"""Follows a supplier's updates to an order after it was confirmed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from safardesk.bookings.changes.models import BookingChange, ChangeState
from safardesk.bookings.changes.outcomes import (
    apply_change,
    record_supplier_cancellation,
    refund_change,
    reject_change,
)
from safardesk.bookings.changes.validation import has_open_change
from safardesk.bookings.locking import LockedGroup, lock_booking
from safardesk.bookings.models import Actor, Booking, BookingStatus
from safardesk.bookings.notifications import notify_schedule_change
from safardesk.bookings.ticketing import copy_order
from safardesk.bookings.transitions import emit_booking_updated
from safardesk.core.clock import get_now
from safardesk.core.database import get_row
from safardesk.core.jobs import calculate_retry_time, schedule_job
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.orders import ChangeKind, OrderState, SupplierChange, SupplierOrder
from safardesk.integrations.supplier.protocol import get_suppliers
from safardesk.reconciliation.models import CaseKind
from safardesk.reconciliation.service import open_case
from safardesk.search.products import get_product_definition


def find_order_booking(supplier_id: str, client_reference: str) -> Booking | None:
    try:
        booking_id = UUID(client_reference)
    except ValueError:
        return None
    return db.session.scalar(select(Booking).filter_by(id=booking_id, supplier_id=supplier_id))


def request_order_sync(supplier_id: str, client_reference: str) -> None:
    """Make the booking's job read its order again. An unknown reference is ignored. The caller commits."""
    if booking := find_order_booking(supplier_id, client_reference):
        schedule_job(booking)


def sync_order(booking: Booking) -> datetime | None:
    """Job step of a booking that was confirmed."""
    db.session.commit()
    try:
        order = get_suppliers()[booking.supplier_id].get_order(booking.client_reference)
    except IntegrationError:
        return calculate_retry_time(booking.created_at)
    apply_order(lock_booking(booking), booking, order)
    db.session.commit()
    return None


def apply_order(locked: LockedGroup, booking: Booking, order: SupplierOrder) -> None:
    """Bring a booking that was confirmed, and its changes, up to `order`. The caller commits."""
    if order.version < booking.supplier_version:
        return
    for change in booking.changes:
        db.session.refresh(change)
    reports = {report.change_reference: report for report in order.changes}

    for change in booking.changes:
        if change.state is ChangeState.REQUESTED and (report := reports.get(str(change.id))):
            _apply_report(locked, booking, change, report)
    is_open = has_open_change(booking)
    if order.state is OrderState.CANCELLED and booking.status is BookingStatus.CONFIRMED and not is_open:
        _apply_unrequested_cancellation(locked, booking, order)
    for change in booking.changes:
        refund = order.cancellation if change.is_by_supplier else reports.get(str(change.id))
        if change.state is ChangeState.REFUND_PENDING and refund and refund.refund_status == "completed":
            refund_change(locked, booking, change, Actor.SUPPLIER)

    if order.version > booking.supplier_version:
        _report_applied_rejections(booking, reports)
        _copy_order_update(locked, booking, order)


def _apply_report(
    locked: LockedGroup, booking: Booking, change: BookingChange, report: SupplierChange
) -> None:
    if report.state == "rejected":
        reject_change(locked, booking, change, Actor.SUPPLIER)
    elif report.state == "completed":
        if change.kind is ChangeKind.CANCEL:
            # The agency gains from a lower penalty, and never pays more than it was quoted.
            change.penalty_paise = min(change.penalty_paise, report.penalty_paise)
        apply_change(locked, booking, change, Actor.SUPPLIER)


def _apply_unrequested_cancellation(locked: LockedGroup, booking: Booking, order: SupplierOrder) -> None:
    if order.cancellation:
        record_supplier_cancellation(locked, booking, order.cancellation.penalty_paise)
    else:
        description = f"{booking.supplier_id} cancelled {booking.reference} without stating a refund."
        open_case(CaseKind.ORDER_MISMATCH, booking.id, booking.agency_id, description)


def _report_applied_rejections(booking: Booking, reports: dict[str, SupplierChange]) -> None:
    for change in booking.changes:
        report = reports.get(str(change.id))
        if change.state is ChangeState.REJECTED and report and report.state == "completed":
            description = (
                f"{booking.supplier_id} applied a {change.kind} of {booking.reference} that we had rejected."
            )
            open_case(CaseKind.ORDER_MISMATCH, booking.id, booking.agency_id, description)


def _copy_order_update(locked: LockedGroup, booking: Booking, order: SupplierOrder) -> None:
    previous_times = _list_schedule_times(booking)
    copy_order(locked, booking, order)
    if order.state is OrderState.CONFIRMED and _list_schedule_times(booking) != previous_times:
        booking.schedule_changed_at = get_now()
        notify_schedule_change(booking)
    emit_booking_updated(booking)


def _list_schedule_times(booking: Booking) -> list[datetime]:
    definition = get_product_definition(booking.product)
    details = definition.details_model.model_validate(booking.details)
    return definition.list_schedule_times(definition.omit_parts(details, booking.cancelled_part_indexes))


def acknowledge_schedule_change(agency_id: UUID, booking_id: UUID) -> Booking:
    booking = get_row(Booking, booking_id, agency_id=agency_id)
    booking.schedule_changed_at = None
    emit_booking_updated(booking)
    db.session.commit()
    return booking
