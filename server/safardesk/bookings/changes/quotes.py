"""Change quotes: what a change costs, kept in Redis until the user accepts it."""

from datetime import timedelta
from uuid import UUID, uuid4

from pydantic import ValidationError

from safardesk.accounts.models import User
from safardesk.bookings.changes.models import BookingChange, ChangeState
from safardesk.bookings.changes.schemas import ChangeAmounts, ChangeQuoteRequest, ChangeQuoteResponse
from safardesk.bookings.changes.selection import select_lines
from safardesk.bookings.changes.validation import require_changeable, validate_change
from safardesk.bookings.hold_validation import check_travel_dates
from safardesk.bookings.models import Booking
from safardesk.bookings.quotes import cap_line_commissions, convert_supplier_error
from safardesk.core.clock import get_now
from safardesk.core.database import get_row
from safardesk.core.errors import ConflictError, InvalidFieldsError
from safardesk.core.schema import Schema
from safardesk.extensions import db, get_redis
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.offers import TravellerSlot
from safardesk.integrations.supplier.orders import (
    ChangeKind,
    OrderTraveller,
    SupplierChangeQuote,
    SupplierChangeQuoteRequest,
)
from safardesk.integrations.supplier.protocol import get_suppliers
from safardesk.search.products import get_product_definition
from safardesk.search.store import load_supplier_offer_ids
from safardesk.wallet.ledger import calculate_shortfall_paise

STORAGE_DURATION = timedelta(hours=1)
REQUEST_FIELDS = {
    ChangeKind.CANCEL: {"kind", "traveller_indexes", "part_indexes"},
    ChangeKind.REISSUE: {"kind", "part_indexes"},
    ChangeKind.MODIFY: {"kind", "add_ons", "name_corrections", "contact"},
}


class ChangeQuote(Schema):
    id: UUID
    supplier_version: int
    request: SupplierChangeQuoteRequest
    supplier_quote: SupplierChangeQuote


def create_change_quote(user: User, booking_id: UUID, request: ChangeQuoteRequest) -> ChangeQuoteResponse:
    booking = get_row(Booking, booking_id, agency_id=user.agency_id)
    require_changeable(booking)
    supplier_request = _build_supplier_request(booking, request)
    validate_change(booking, supplier_request, select_lines(booking, supplier_request))
    db.session.commit()
    try:
        supplier_quote = get_suppliers()[booking.supplier_id].create_change_quote(
            booking.client_reference, supplier_request
        )
    except IntegrationError as error:
        raise convert_supplier_error(error) from error
    if request.kind is ChangeKind.REISSUE:
        _validate_new_trip(booking, supplier_quote)

    quote = ChangeQuote(
        id=uuid4(),
        supplier_version=booking.supplier_version,
        request=supplier_request,
        supplier_quote=supplier_quote,
    )
    get_redis().set(f"change_quote:{booking.id}:{quote.id}", quote.model_dump_json(), ex=STORAGE_DURATION)
    change = build_change(user, booking, quote)
    return ChangeQuoteResponse(
        **dict(ChangeAmounts.model_validate(change)),
        expires_at=supplier_quote.expires_at,
        shortfall_paise=calculate_shortfall_paise(user.agency, change.charge_paise)
        if change.charge_paise
        else 0,
        details=supplier_quote.details,
    )


def load_change_quote(booking: Booking, quote_id: UUID) -> ChangeQuote:
    """Raise a 409 unless the quote is unexpired and the booking is as it was quoted."""
    if stored_json := get_redis().get(f"change_quote:{booking.id}:{quote_id}"):
        quote = ChangeQuote.model_validate_json(stored_json)
        if quote.supplier_version == booking.supplier_version and get_now() < quote.supplier_quote.expires_at:
            return quote
    raise ConflictError(f"change quote {quote_id} is unknown or expired", code="change_quote_expired")


def build_change(user: User, booking: Booking, quote: ChangeQuote) -> BookingChange:
    """Return the unsaved change that accepting `quote` would make."""
    kind = quote.request.kind
    selection = select_lines(booking, quote.request)
    is_cancellation = kind is ChangeKind.CANCEL
    new_lines = cap_line_commissions(quote.supplier_quote.price_lines) if kind is ChangeKind.REISSUE else []
    removed_commission_paise = 0 if kind is ChangeKind.MODIFY else selection.commission_paise
    return BookingChange(
        id=quote.id,
        agency_id=booking.agency_id,
        booking_id=booking.id,
        user_id=user.id,
        kind=kind,
        state=ChangeState.REQUESTED,
        is_partial=bool(selection.remaining_lines),
        request=quote.request.to_json_object(),
        supplier_quote=quote.supplier_quote.to_json_object(),
        paid_paise=selection.net_paise + selection.add_ons_paise if is_cancellation else 0,
        penalty_paise=quote.supplier_quote.penalty_paise,
        fare_difference_paise=quote.supplier_quote.fare_difference_paise,
        commission_change_paise=sum(line.commission_paise for line in new_lines) - removed_commission_paise,
    )


def _build_supplier_request(booking: Booking, request: ChangeQuoteRequest) -> SupplierChangeQuoteRequest:
    fields = request.model_dump(include=REQUEST_FIELDS[request.kind])
    supplier_request = SupplierChangeQuoteRequest.model_validate(fields)
    if request.kind is ChangeKind.REISSUE:
        if request.offer_id is None:
            raise InvalidFieldsError({"offerId": "missing"})
        source, [supplier_request.offer_id] = load_supplier_offer_ids(booking.agency_id, [request.offer_id])
        if (source.supplier_id, source.product) != (booking.supplier_id, booking.product):
            raise ConflictError("the offer is not from the booking's supplier", code="other_supplier")
    return supplier_request


def _validate_new_trip(booking: Booking, supplier_quote: SupplierChangeQuote) -> None:
    definition = get_product_definition(booking.product)
    try:
        details = definition.details_model.model_validate(supplier_quote.details)
    except ValidationError as error:
        raise IntegrationError(f"supplier {booking.supplier_id} sent invalid reissue details") from error
    if not supplier_quote.price_lines:
        raise IntegrationError(f"supplier {booking.supplier_id} sent a reissue without price lines")

    details = definition.omit_parts(details, booking.cancelled_part_indexes)
    travellers = [traveller for traveller in booking.travellers if not traveller.is_cancelled]
    errors = definition.validate_hold(
        booking.agency_id,
        details,
        [OrderTraveller.model_validate(traveller) for traveller in travellers],
        definition.extras_model.model_validate(booking.extras),
    )
    codes = list(errors.values())
    trip = definition.summarize_trip(details)
    for traveller in travellers:
        slot = TravellerSlot(type=traveller.type)
        codes += check_travel_dates(traveller.dob, traveller.passport_expiry, slot, trip).values()
    if codes:
        raise ConflictError(f"the new trip breaks the rule {codes[0]}", code=codes[0])
