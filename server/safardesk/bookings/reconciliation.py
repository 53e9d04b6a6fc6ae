"""The daily comparison of each supplier's recent orders with our bookings."""

from collections.abc import Iterator
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select

from safardesk.bookings.locking import lock_booking
from safardesk.bookings.models import Booking, BookingStatus
from safardesk.bookings.order_sync import find_order_booking
from safardesk.core.clock import get_now
from safardesk.core.jobs import schedule_job
from safardesk.core.money import format_paise
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.orders import OrderState, SupplierOrder
from safardesk.integrations.supplier.protocol import Supplier, get_suppliers
from safardesk.reconciliation.models import CaseKind
from safardesk.reconciliation.service import RECONCILIATION_PERIOD, open_first_case

# A supplier may have issued an order this long before we learnt of it.
LISTING_MARGIN = timedelta(days=1)
ISSUED_STATES = (OrderState.CONFIRMED, OrderState.CANCELLED)

logger = structlog.get_logger()


def reconcile_orders() -> None:
    for supplier in get_suppliers().values():
        try:
            _reconcile_supplier(supplier)
        except IntegrationError as error:
            logger.error("order_reconciliation_failed", supplier_id=supplier.id, cause=error.message)


def _reconcile_supplier(supplier: Supplier) -> None:
    # Read before the listing, so that a booking that is confirmed meanwhile is not missing from it.
    confirmed_since = get_now() - RECONCILIATION_PERIOD
    statement = select(Booking.id).where(
        Booking.supplier_id == supplier.id, Booking.confirmed_at >= confirmed_since
    )
    unmatched_references = set(map(str, db.session.scalars(statement)))
    db.session.commit()

    for order in _list_orders(supplier, confirmed_since - LISTING_MARGIN):
        if order.state in ISSUED_STATES:
            unmatched_references.discard(order.client_reference)
            _compare_issued_order(supplier.id, order)
            db.session.commit()
    for reference in unmatched_references:
        if booking := find_order_booking(supplier.id, reference):
            _report_mismatch(
                booking, f"{booking.reference} is paid, but {supplier.id} lists no issued order."
            )
    db.session.commit()


def _list_orders(supplier: Supplier, updated_since: datetime) -> Iterator[SupplierOrder]:
    page = supplier.list_orders(updated_since, None)
    yield from page.items
    while page.next_cursor:
        page = supplier.list_orders(updated_since, page.next_cursor)
        yield from page.items


def _compare_issued_order(supplier_id: str, order: SupplierOrder) -> None:
    booking = find_order_booking(supplier_id, order.client_reference)
    if booking is None:
        if order.state is OrderState.CONFIRMED:
            description = f"{supplier_id} confirmed {order.supplier_ref}, which matches no booking."
            open_first_case(CaseKind.ORDER_MISMATCH, order.client_reference, None, description)
        return

    lock_booking(booking)
    if booking.status is BookingStatus.PENDING_PAYMENT or order.version < booking.supplier_version:
        return
    if booking.confirmed_at is None or order.version > booking.supplier_version:
        # A webhook was lost. The job applies the update, or opens the case of a ticket after a refund.
        schedule_job(booking)
    elif order.state is OrderState.CONFIRMED and booking.status in (
        BookingStatus.CANCELLED,
        BookingStatus.REFUNDED,
    ):
        _report_mismatch(
            booking, f"{booking.reference} is cancelled, but {supplier_id} lists it as confirmed."
        )
    elif order.net_paise > booking.net_paise and not booking.changes:
        _report_mismatch(
            booking,
            f"{supplier_id} lists {booking.reference} at {format_paise(order.net_paise)}, "
            f"but its net is {format_paise(booking.net_paise)}.",
        )


def _report_mismatch(booking: Booking, description: str) -> None:
    open_first_case(CaseKind.ORDER_MISMATCH, booking.id, booking.agency_id, description)
