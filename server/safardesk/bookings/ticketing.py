"""Records what a supplier issued, and completes the booking. Callers hold the locks, and commit."""

import structlog
from pydantic import ValidationError

from safardesk.bookings.locking import LockedGroup
from safardesk.bookings.models import Actor, Booking, BookingStatus
from safardesk.bookings.postings import post_booking_entry
from safardesk.bookings.search_terms import add_search_terms
from safardesk.bookings.transitions import change_status
from safardesk.bookings.trip_details import replace_product_rows, set_trip_details
from safardesk.core.clock import get_now
from safardesk.core.jobs import schedule_job
from safardesk.integrations.supplier.orders import SupplierOrder
from safardesk.reconciliation.models import CaseKind
from safardesk.reconciliation.service import close_case
from safardesk.search.products import get_product_definition
from safardesk.wallet.models import LedgerEntryType

logger = structlog.get_logger()


def record_supplier_confirmation(
    locked: LockedGroup, booking: Booking, order: SupplierOrder, actor: Actor
) -> None:
    """Confirm `booking`, or in an atomic group every part once the last is issued."""
    booking.supplier_confirmed_at = get_now()
    copy_order(locked, booking, order)
    close_case(CaseKind.CONFIRM_UNRESOLVED, booking.id, "The booking was confirmed.")

    parts = locked.bookings if locked.group.is_atomic else [booking]
    if all(part.supplier_confirmed_at and part.status is BookingStatus.PENDING_PAYMENT for part in parts):
        for part in parts:
            part.confirmed_at = get_now()
            change_status(part, BookingStatus.CONFIRMED, actor)
            post_booking_entry(locked.agency, part, LedgerEntryType.COMMISSION, part.commission_paise)
        return
    for part in parts:
        if part.status is BookingStatus.PENDING_PAYMENT:
            schedule_job(part)


def copy_order(locked: LockedGroup, booking: Booking, order: SupplierOrder) -> None:
    """Bring the booking's tickets, add-ons and details up to the order's version."""
    booking.supplier_version = order.version
    booking.supplier_ref = order.supplier_ref
    booking.pnr = order.pnr
    add_search_terms(booking, {order.pnr or "", *(ticket.pnr for ticket in order.tickets)})
    booking.tickets = [ticket.to_json_object() for ticket in order.tickets]
    if order.failed_add_ons:
        _refund_failed_add_ons(locked, booking, order)
    if order.details is not None:
        _copy_details(booking, order)


def _refund_failed_add_ons(locked: LockedGroup, booking: Booking, order: SupplierOrder) -> None:
    failed_keys = {(selection.traveller_index, selection.code) for selection in order.failed_add_ons}
    for add_on in booking.add_ons:
        if not add_on.is_failed and (add_on.traveller_index, add_on.code) in failed_keys:
            add_on.is_failed = True
            booking.add_ons_paise -= add_on.price_paise
            post_booking_entry(
                locked.agency, booking, LedgerEntryType.REFUND, add_on.price_paise, source_id=add_on.id
            )
    replace_product_rows(booking)


def _copy_details(booking: Booking, order: SupplierOrder) -> None:
    try:
        details = get_product_definition(booking.product).details_model.model_validate(order.details)
    except ValidationError as error:
        # The ticket exists, so the booking goes on with the details that were quoted.
        logger.error("invalid_order_details", booking_id=str(booking.id), error=str(error))
        return
    if details.to_json_object() != booking.details:
        set_trip_details(booking, details)
        replace_product_rows(booking)
