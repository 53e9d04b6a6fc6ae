from uuid import UUID

from flask import Blueprint

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.bookings import failure, hold, payment, queries, quotes
from safardesk.bookings.hold_schemas import HoldRequest, PayRequest
from safardesk.bookings.quote_schemas import QuoteRequest, QuoteResponse
from safardesk.bookings.schemas import BookingGroupResponse, BookingResponse
from safardesk.core.api import validate_endpoint
from safardesk.core.idempotency import IdempotencyHeaders, identify_request

blueprint = Blueprint("bookings", __name__)


@blueprint.post("/quotes")
@require_user()
@validate_endpoint
def create_quote(json: QuoteRequest) -> QuoteResponse:
    """Have the supplier reprice offers, with their rules, add-ons and required fields."""
    return quotes.create_quote(get_current_user().agency_id, json)


@blueprint.post("/booking-groups")
@require_user()
@validate_endpoint
def hold_booking_group(json: HoldRequest, headers: IdempotencyHeaders) -> BookingGroupResponse:
    """Hold quotes. A 409 `fare_changed` carries the new quote in `details`."""
    user = get_current_user()
    group = hold.hold_booking_group(user, json, identify_request(user.agency_id, headers, json))
    return queries.serialize_group(group)


@blueprint.get("/booking-groups/<uuid:group_id>")
@require_user()
@validate_endpoint
def get_booking_group(group_id: UUID) -> BookingGroupResponse:
    return queries.serialize_group(queries.get_booking_group(get_current_user().agency_id, group_id))


@blueprint.post("/booking-groups/<uuid:group_id>/pay")
@require_user()
@validate_endpoint
def pay_booking_group(group_id: UUID, json: PayRequest) -> BookingGroupResponse:
    """Debit the balance, once per group. A 402 carries `details.shortfallPaise`."""
    user = get_current_user()
    group = payment.pay_booking_group(user.agency_id, group_id, json.expected_payable_paise, user.id)
    return queries.serialize_group(group)


@blueprint.post("/booking-groups/<uuid:group_id>/release")
@require_user()
@validate_endpoint
def release_hold(group_id: UUID) -> BookingGroupResponse:
    """Give up an unpaid hold."""
    return queries.serialize_group(failure.release_hold(get_current_user(), group_id))


@blueprint.get("/bookings/<uuid:booking_id>")
@require_user()
@validate_endpoint
def get_booking(booking_id: UUID) -> BookingResponse:
    return BookingResponse.model_validate(queries.get_booking(get_current_user().agency_id, booking_id))
