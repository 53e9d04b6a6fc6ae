"""Follows a supplier's updates to an order after it was confirmed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from safardesk.bookings.locking import lock_booking
from safardesk.bookings.models import Booking
from safardesk.bookings.ticketing import copy_order
from safardesk.bookings.transitions import emit_booking_updated
from safardesk.core.jobs import calculate_retry_time, schedule_job
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.protocol import get_suppliers


def request_order_sync(supplier_id: str, client_reference: str) -> None:
    """Make the booking's job read its order again. An unknown reference is ignored. The caller commits."""
    try:
        booking_id = UUID(client_reference)
    except ValueError:
        return
    if booking := db.session.scalar(select(Booking).filter_by(id=booking_id, supplier_id=supplier_id)):
        schedule_job(booking)


def sync_order(booking: Booking) -> datetime | None:
    """Job step of a booking that was confirmed."""
    db.session.commit()
    try:
        order = get_suppliers()[booking.supplier_id].get_order(booking.client_reference)
    except IntegrationError:
        return calculate_retry_time(booking.created_at)
    locked = lock_booking(booking)
    if order.version > booking.supplier_version:
        copy_order(locked, booking, order)
        emit_booking_updated(booking)
    db.session.commit()
    return None
