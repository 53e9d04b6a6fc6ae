"""Placing the orders of a group's committed bookings with their suppliers."""

from sqlalchemy import bindparam, update
from sqlalchemy.orm.attributes import set_committed_value

from safardesk.bookings.failure import fail_booking, get_failure_code, parse_changed_quote
from safardesk.bookings.locking import lock_booking, lock_group_rows
from safardesk.bookings.models import Actor, Booking, BookingGroup, BookingStatus, FailureCode
from safardesk.bookings.quote_schemas import BookingTerms, QuoteResponse
from safardesk.bookings.quotes import convert_supplier_error, save_quote
from safardesk.bookings.transitions import record_event
from safardesk.core.clock import get_now
from safardesk.core.concurrency import map_concurrently
from safardesk.core.database import execute_without_flush, get_table
from safardesk.core.errors import ApiError, ConflictError
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.orders import OrderContact, OrderRequest, OrderState, SupplierOrder
from safardesk.integrations.supplier.protocol import get_suppliers
from safardesk.pricing.service import find_markup_rule
from safardesk.search.store import OfferExpiredError

UPDATE_UNPLACED_BOOKING = update(get_table(Booking)).filter_by(
    id=bindparam("booking_id"), status=BookingStatus.HELD, held_at=None
)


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
            _handle_refusal(booking, error)
            return
    if errors:
        raise next(iter(errors.values()))
    _record_orders(group, [result for result in results if isinstance(result, SupplierOrder)])


def _record_orders(group: BookingGroup, orders: list[SupplierOrder]) -> None:
    supplier_deadlines = [order.expires_at for order in orders if order.expires_at]
    hold_expires_at = min([group.bookings[0].hold_expires_at, *supplier_deadlines])
    for booking, order in zip(group.bookings, orders, strict=True):
        values = {
            "held_at": get_now(),
            "hold_expires_at": hold_expires_at,
            "next_attempt_at": hold_expires_at,
            "supplier_ref": order.supplier_ref,
        }
        if execute_without_flush(UPDATE_UNPLACED_BOOKING, {"booking_id": booking.id, **values}).rowcount == 0:
            # During the call, a repeat of this request recorded the orders, or the hold expired.
            _require_held(lock_group_rows(group.agency_id, group.id).bookings)
            break
        for name, value in values.items():
            set_committed_value(booking, name, value)
        record_event(booking, Actor.USER, booking.user_id)
    db.session.commit()


def _handle_refusal(refused_booking: Booking, error: IntegrationError) -> None:
    """Fail the group and raise the refusal, unless a repeat of this request has recorded its orders."""
    locked = lock_booking(refused_booking)
    _require_held(locked.bookings)
    if refused_booking.held_at:
        # The booking may be paid by now, and this refusal is no proof that it has no ticket.
        db.session.commit()
        return
    for booking in locked.bookings:
        code = get_failure_code(error.vendor_code) if booking is refused_booking else FailureCode.GROUP_FAILED
        fail_booking(locked, booking, code, Actor.SUPPLIER)
    db.session.commit()
    raise _describe_refusal(refused_booking, error)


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
