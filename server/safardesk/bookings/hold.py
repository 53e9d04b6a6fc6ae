"""The hold: commit our bookings first, then place their orders with the suppliers."""

from collections.abc import Callable

from flask import current_app
from sqlalchemy import ARRAY, Text, any_, bindparam, exists, func, or_, select

from safardesk.accounts.agencies import require_active_status
from safardesk.accounts.models import Agency, Role, User
from safardesk.bookings.draft import build_booking
from safardesk.bookings.hold_schemas import HoldRequest
from safardesk.bookings.locking import lock_holds
from safardesk.bookings.models import Booking, BookingGroup, BookingStatus
from safardesk.bookings.ordering import create_fare_changed_error, place_orders
from safardesk.bookings.quotes import Quote, load_quote, serialize_quote
from safardesk.bookings.search_terms import index_booking
from safardesk.bookings.trip_details import store_product_rows
from safardesk.core.database import execute_without_flush
from safardesk.core.errors import ConflictError, InvalidFieldsError
from safardesk.core.idempotency import RequestIdentity, find_replayed_row
from safardesk.extensions import db
from safardesk.pricing.service import find_markup_rule

MAX_OPEN_HOLD_COUNT = 200
LIVE_STATUSES = (BookingStatus.HELD, BookingStatus.PENDING_PAYMENT, BookingStatus.CONFIRMED)

# One statement, because the agency's other holds wait for it.
SELECT_HOLD_CONDITIONS = select(
    select(Agency.kyc_status).where(Agency.id == bindparam("agency_id")).label("kyc_status"),
    exists().where(BookingGroup.id == bindparam("group_id")).label("is_replayed"),
    select(func.count())
    .where(Booking.agency_id == bindparam("agency_id"), Booking.status == BookingStatus.HELD)
    .label("open_hold_count"),
    select(Booking.reference)
    .where(
        Booking.agency_id == bindparam("agency_id"),
        Booking.trip_fingerprint == any_(bindparam("fingerprints", type_=ARRAY(Text))),
        or_(*(Booking.status == status for status in LIVE_STATUSES)),
        Booking.held_at.is_not(None),
    )
    .limit(1)
    .label("duplicate_reference"),
)

GroupCustomizer = Callable[[BookingGroup], None]
# Registered by `create_app`, and called with every new group in its first transaction.
HoldListener = Callable[[BookingGroup], None]


def hold_booking_group(
    user: User,
    request: HoldRequest,
    identity: RequestIdentity,
    customize_group: GroupCustomizer | None = None,
) -> BookingGroup:
    """Hold every item or none. After a 503, the same request resumes the same bookings.

    `customize_group` runs on the new group in its first transaction; a package uses it.
    """
    group = find_replayed_row(BookingGroup, identity) or _create_group(
        user, request, identity, customize_group
    )
    if any(booking.held_at is None for booking in group.bookings):
        place_orders(group)
    return group


def _create_group(
    user: User, request: HoldRequest, identity: RequestIdentity, customize_group: GroupCustomizer | None
) -> BookingGroup:
    if user.role is Role.CORPORATE and request.gst is None:
        raise InvalidFieldsError({"gst.gstin": "missing"})
    bookings = [
        build_booking(user, request, item_index, _load_expected_quote(user, request, item_index))
        for item_index in range(len(request.items))
    ]

    lock_holds(user.agency_id)
    fingerprints = [booking.trip_fingerprint for booking in bookings]
    conditions = execute_without_flush(
        SELECT_HOLD_CONDITIONS,
        {"group_id": identity.resource_id, "agency_id": user.agency_id, "fingerprints": fingerprints},
    ).one()
    # A concurrent request with the same key may have committed before the lock was acquired.
    if conditions.is_replayed and (group := find_replayed_row(BookingGroup, identity)):
        return group
    require_active_status(conditions.kyc_status)
    if conditions.open_hold_count + len(bookings) > MAX_OPEN_HOLD_COUNT:
        raise ConflictError(f"an agency may have {MAX_OPEN_HOLD_COUNT} open holds", code="too_many_holds")
    if conditions.duplicate_reference and not request.is_duplicate_accepted:
        raise _create_duplicate_error(conditions.duplicate_reference)

    group = BookingGroup(
        id=identity.resource_id,
        request_hash=identity.request_hash,
        agency_id=user.agency_id,
        is_atomic=False,
        title=" + ".join(booking.title for booking in bookings),
        bookings=bookings,
    )
    db.session.add(group)
    db.session.flush()
    for booking in bookings:
        store_product_rows(booking)
        index_booking(booking)
    if customize_group:
        customize_group(group)
    for listener in current_app.extensions["hold_listeners"]:
        listener(group)
    db.session.commit()
    return group


def _load_expected_quote(user: User, request: HoldRequest, item_index: int) -> Quote:
    item = request.items[item_index]
    quote = load_quote(user.agency_id, item.quote_id)
    if quote.fare.net_paise != item.expected_net_paise:
        markup_rule = find_markup_rule(user.agency_id, quote.product)
        raise create_fare_changed_error(item_index, serialize_quote(quote, quote.catalog, markup_rule))
    return quote


def _create_duplicate_error(reference: str) -> ConflictError:
    return ConflictError(
        f"booking {reference} has the same trip and travellers; set isDuplicateAccepted to proceed",
        code="duplicate_booking",
        details={"reference": reference},
    )
