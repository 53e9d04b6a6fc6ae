"""The hold: commit our bookings first, then place their orders with the suppliers."""

from collections.abc import Callable

from flask import current_app
from sqlalchemy import func, select

from safardesk.accounts.agencies import lock_agency, require_active_agency
from safardesk.accounts.models import Role, User
from safardesk.bookings.draft import build_booking
from safardesk.bookings.failure import fail_booking, get_failure_code, parse_changed_quote
from safardesk.bookings.hold_schemas import HoldRequest
from safardesk.bookings.locking import lock_group
from safardesk.bookings.models import Actor, Booking, BookingGroup, BookingStatus, FailureCode
from safardesk.bookings.quote_schemas import BookingTerms, QuoteResponse
from safardesk.bookings.quotes import Quote, convert_supplier_error, load_quote, save_quote
from safardesk.bookings.search_terms import index_booking
from safardesk.bookings.transitions import record_event
from safardesk.bookings.trip_details import store_product_rows
from safardesk.core.clock import get_now
from safardesk.core.concurrency import map_concurrently
from safardesk.core.errors import ApiError, ConflictError, InvalidFieldsError
from safardesk.core.idempotency import RequestIdentity, find_replayed_row
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.orders import OrderContact, OrderRequest, OrderState, SupplierOrder
from safardesk.integrations.supplier.protocol import get_suppliers
from safardesk.search.store import OfferExpiredError

MAX_OPEN_HOLD_COUNT = 200
LIVE_STATUSES = (BookingStatus.HELD, BookingStatus.PENDING_PAYMENT, BookingStatus.CONFIRMED)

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
        _place_orders(group)
    return group


def _create_group(
    user: User, request: HoldRequest, identity: RequestIdentity, customize_group: GroupCustomizer | None
) -> BookingGroup:
    require_active_agency(user.agency)
    if user.role is Role.CORPORATE and request.gst is None:
        raise InvalidFieldsError({"gst.gstin": "missing"})
    bookings = [
        build_booking(user, request, item_index, _load_expected_quote(user, request, item_index))
        for item_index in range(len(request.items))
    ]

    lock_agency(user.agency_id)
    # A concurrent request with the same key may have committed before the lock was acquired.
    if group := find_replayed_row(BookingGroup, identity):
        return group
    _require_hold_capacity(user, len(bookings))
    if not request.is_duplicate_accepted:
        _require_no_duplicate(user, bookings)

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
    if quote.supplier_quote.net_paise != item.expected_net_paise:
        raise _create_fare_changed_error(item_index, save_quote(quote))
    return quote


def _require_hold_capacity(user: User, new_hold_count: int) -> None:
    statement = select(func.count()).where(
        Booking.agency_id == user.agency_id, Booking.status == BookingStatus.HELD
    )
    if db.session.scalars(statement).one() + new_hold_count > MAX_OPEN_HOLD_COUNT:
        raise ConflictError(f"an agency may have {MAX_OPEN_HOLD_COUNT} open holds", code="too_many_holds")


def _require_no_duplicate(user: User, bookings: list[Booking]) -> None:
    reference = db.session.scalar(
        select(Booking.reference).where(
            Booking.agency_id == user.agency_id,
            Booking.trip_fingerprint.in_([booking.trip_fingerprint for booking in bookings]),
            Booking.status.in_(LIVE_STATUSES),
            Booking.held_at.is_not(None),
        )
    )
    if reference:
        raise ConflictError(
            f"booking {reference} has the same trip and travellers; set isDuplicateAccepted to proceed",
            code="duplicate_booking",
            details={"reference": reference},
        )


def _place_orders(group: BookingGroup) -> None:
    bookings = list(group.bookings)
    _require_held(bookings)
    calls = [
        (booking.supplier_id, booking.client_reference, _build_order_request(booking)) for booking in bookings
    ]
    db.session.commit()
    results = map_concurrently(lambda call: _send_order(*call), calls)

    locked = lock_group(group.agency_id, group.id)
    _require_held(bookings)
    errors = [
        (booking, result)
        for booking, result in zip(bookings, results, strict=True)
        if isinstance(result, IntegrationError)
    ]
    for booking, error in errors:
        if error.is_refusal:
            for other in bookings:
                code = get_failure_code(error.vendor_code) if other is booking else FailureCode.GROUP_FAILED
                fail_booking(locked, other, code, Actor.SUPPLIER)
            db.session.commit()
            raise _describe_refusal(booking, error)
    if errors:
        raise errors[0][1]

    orders = [result for result in results if isinstance(result, SupplierOrder)]
    supplier_deadlines = [order.expires_at for order in orders if order.expires_at]
    hold_expires_at = min([bookings[0].hold_expires_at, *supplier_deadlines])
    for booking, order in zip(bookings, orders, strict=True):
        if booking.held_at is None:
            booking.held_at = get_now()
            booking.hold_expires_at = booking.next_attempt_at = hold_expires_at
            booking.supplier_ref = order.supplier_ref
            record_event(booking, Actor.USER, booking.user_id)
    db.session.commit()


def _require_held(bookings: list[Booking]) -> None:
    if any(booking.status is BookingStatus.FAILED for booking in bookings):
        raise OfferExpiredError("the hold of this Idempotency-Key was refused or has expired")


def _build_order_request(booking: Booking) -> OrderRequest:
    is_gst_claim_allowed = BookingTerms.model_validate(booking.terms).is_gst_claim_allowed
    return OrderRequest(
        quote_id=booking.supplier_quote_id,
        expected_net_paise=booking.net_paise,
        travellers=booking.travellers,
        contact=OrderContact(mobile=booking.contact_mobile, email=booking.contact_email),
        gst=booking.gst_details if is_gst_claim_allowed else None,
        add_ons=booking.add_ons,
        extras=booking.extras,
    )


def _send_order(
    supplier_id: str, client_reference: str, request: OrderRequest
) -> SupplierOrder | IntegrationError:
    try:
        order = get_suppliers()[supplier_id].create_order(client_reference, request)
    except IntegrationError as error:
        return error
    if order.state is not OrderState.HELD:
        message = f"order {client_reference} has state={order.state}, expected held"
        return IntegrationError(message, vendor_code="expired", outcome="not_applied")
    return order


def _describe_refusal(booking: Booking, error: IntegrationError) -> ApiError:
    if supplier_quote := parse_changed_quote(error):
        quote = Quote(
            agency_id=booking.agency_id,
            supplier_id=booking.supplier_id,
            product=booking.product,
            criteria=booking.criteria,
            supplier_quote=supplier_quote,
        )
        return _create_fare_changed_error(booking.item_index, save_quote(quote))
    api_error = convert_supplier_error(error)
    api_error.details = {"itemIndex": booking.item_index}
    return api_error


def _create_fare_changed_error(item_index: int, quote: QuoteResponse) -> ConflictError:
    return ConflictError(
        f"item {item_index} now has net_paise={quote.net_paise}",
        code="fare_changed",
        details={"itemIndex": item_index, "quote": quote.to_json_object()},
    )
