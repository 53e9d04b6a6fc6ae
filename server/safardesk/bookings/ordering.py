"""Placing the orders of a group's committed bookings with their suppliers."""

from safardesk.bookings.failure import fail_booking, get_failure_code, parse_changed_quote
from safardesk.bookings.locking import lock_booking, lock_group_rows
from safardesk.bookings.models import Actor, Booking, BookingGroup, BookingStatus, FailureCode
from safardesk.bookings.quote_schemas import BookingTerms, QuoteResponse
from safardesk.bookings.quotes import convert_supplier_error, save_quote
from safardesk.bookings.transitions import record_event
from safardesk.core.clock import get_now
from safardesk.core.concurrency import map_concurrently
from safardesk.core.errors import ApiError, ConflictError
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.orders import OrderContact, OrderRequest, OrderState, SupplierOrder
from safardesk.integrations.supplier.protocol import get_suppliers
from safardesk.pricing.service import find_markup_rule
from safardesk.search.store import OfferExpiredError


def place_orders(group: BookingGroup) -> None:
    bookings = list(group.bookings)
    _require_held(bookings)
    calls = [
        (booking.supplier_id, booking.client_reference, _build_order_request(booking)) for booking in bookings
    ]
    db.session.commit()
    results = map_concurrently(lambda call: _send_order(*call), calls)

    errors = {
        booking: result
        for booking, result in zip(bookings, results, strict=True)
        if isinstance(result, IntegrationError)
    }
    for booking, error in errors.items():
        if error.is_refusal:
            _fail_group(booking, error)
            raise _describe_refusal(booking, error)

    lock_group_rows(group.agency_id, group.id)
    _require_held(bookings)
    if errors:
        raise next(iter(errors.values()))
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


def _fail_group(refused_booking: Booking, error: IntegrationError) -> None:
    locked = lock_booking(refused_booking)
    _require_held(locked.bookings)
    for booking in locked.bookings:
        code = get_failure_code(error.vendor_code) if booking is refused_booking else FailureCode.GROUP_FAILED
        fail_booking(locked, booking, code, Actor.SUPPLIER)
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
        quote = save_quote(booking, supplier_quote, find_markup_rule(booking.agency_id, booking.product))
        return create_fare_changed_error(booking.item_index, quote)
    api_error = convert_supplier_error(error)
    api_error.details = {"itemIndex": booking.item_index}
    return api_error


def create_fare_changed_error(item_index: int, quote: QuoteResponse) -> ConflictError:
    return ConflictError(
        f"item {item_index} now has net_paise={quote.net_paise}",
        code="fare_changed",
        details={"itemIndex": item_index, "quote": quote.to_json_object()},
    )
