"""Cancelling a whole package: one booking change per item, quoted and started together."""

from uuid import UUID

from safardesk.accounts.models import User
from safardesk.bookings.changes.quotes import create_change_quote
from safardesk.bookings.changes.schemas import ChangeQuoteRequest
from safardesk.bookings.changes.submission import start_change
from safardesk.bookings.locking import lock_group
from safardesk.bookings.models import BookingStatus
from safardesk.core.concurrency import map_concurrently
from safardesk.core.errors import ConflictError, InvalidTransitionError, NotFoundError
from safardesk.extensions import db
from safardesk.integrations.supplier.orders import ChangeKind
from safardesk.packages.models import Package
from safardesk.packages.schemas import CancellationQuoteResponse, CancellationRequest, ItemCancellationQuote
from safardesk.packages.service import get_package


def quote_cancellation(user: User, package_id: UUID) -> CancellationQuoteResponse:
    package = get_package(user.agency_id, package_id)
    booking_ids = [booking.id for booking in package.bookings if booking.status is BookingStatus.CONFIRMED]
    if not booking_ids:
        raise InvalidTransitionError(f"package {package_id} has no confirmed booking")
    db.session.commit()
    return CancellationQuoteResponse(
        items=map_concurrently(lambda booking_id: _quote_item(user, booking_id), booking_ids)
    )


def cancel_package(user: User, package_id: UUID, request: CancellationRequest) -> Package:
    """Start every quoted cancellation or none. A repeated call returns the package as it stands."""
    package = get_package(user.agency_id, package_id)
    locked = lock_group(user.agency_id, package.id)
    bookings_by_id = {booking.id: booking for booking in locked.bookings}
    for item in request.items:
        if item.booking_id not in bookings_by_id:
            raise NotFoundError(f"package {package_id} has no booking with id={item.booking_id}")
        start_change(user, locked, bookings_by_id[item.booking_id], item.change_quote_id)
    db.session.commit()
    return package


def _quote_item(user: User, booking_id: UUID) -> ItemCancellationQuote:
    try:
        quote = create_change_quote(user, booking_id, ChangeQuoteRequest(kind=ChangeKind.CANCEL))
    except ConflictError:
        quote = None
    return ItemCancellationQuote(booking_id=booking_id, quote=quote)
