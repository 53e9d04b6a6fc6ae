"""Builds an unsaved booking from a hold item and its quote."""

import json
import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import uuid4

from pydantic_core import from_json

from safardesk.accounts.models import User
from safardesk.bookings.hold_schemas import HoldItem, HoldRequest
from safardesk.bookings.hold_validation import validate_item
from safardesk.bookings.models import Booking, BookingAddOn, BookingPriceLine, BookingStatus, Traveller
from safardesk.bookings.quote_schemas import BookingTerms
from safardesk.bookings.quotes import Quote, cap_line_commissions
from safardesk.bookings.trip_details import set_trip_details
from safardesk.config import get_settings
from safardesk.core.api import parse_json_object
from safardesk.core.clock import get_now
from safardesk.core.errors import InvalidFieldsError
from safardesk.integrations.supplier.orders import OrderTraveller
from safardesk.integrations.supplier.policies import get_free_cancel_deadline
from safardesk.pricing.service import find_markup_rule
from safardesk.search.products import get_product_definition

# Without 0, 1, I and O, which are misread over the phone.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
REFERENCE_LENGTH = 8


def build_booking(user: User, request: HoldRequest, item_index: int, quote: Quote) -> Booking:
    """Raises InvalidFieldsError if the item breaks a rule of its quote or product."""
    item = request.items[item_index]
    path = f"items.{item_index}"
    definition = get_product_definition(quote.product)
    fare, details = quote.fare, quote.details
    extras = parse_json_object(definition.extras_model, item.extras, path=f"{path}.extras")

    _raise_field_errors(path, validate_item(quote, item))
    travellers = _build_travellers(item, quote)
    order_travellers = [OrderTraveller.model_validate(traveller) for traveller in travellers]
    _raise_field_errors(path, definition.validate_hold(user.agency_id, details, order_travellers, extras))

    price_lines = cap_line_commissions(fare.price_lines)
    add_ons = _build_add_ons(item, quote)
    markup_paise = item.markup_paise
    if markup_paise is None:
        markup_paise = quote.calculate_markup_paise(find_markup_rule(user.agency_id, quote.product))
    hold_expires_at = get_now() + timedelta(seconds=get_settings().hold_seconds)

    booking = Booking(
        id=uuid4(),
        agency_id=user.agency_id,
        user_id=user.id,
        item_index=item_index,
        reference="SD-" + "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(REFERENCE_LENGTH)),
        product=quote.product,
        status=BookingStatus.HELD,
        criteria=quote.criteria,
        extras=extras.to_json_object(),
        terms=BookingTerms.model_validate(fare).to_json_object(),
        add_on_catalog=from_json(quote.catalog_json),
        cancelled_part_indexes=[],
        free_cancel_until=get_free_cancel_deadline(fare.cancellation_policy, get_now()),
        net_paise=fare.net_paise,
        add_ons_paise=sum(add_on.price_paise for add_on in add_ons),
        commission_paise=sum(line.commission_paise for line in price_lines),
        markup_paise=markup_paise,
        contact_mobile=request.contact.mobile,
        contact_email=request.contact.email,
        gstin=request.gst.gstin if request.gst else None,
        gst_details=request.gst.to_json_object() if request.gst else None,
        supplier_id=quote.supplier_id,
        supplier_quote_id=fare.quote_id,
        hold_expires_at=hold_expires_at,
        next_attempt_at=hold_expires_at,
        travellers=travellers,
        price_lines=[BookingPriceLine(**dict(line)) for line in price_lines],
        add_ons=add_ons,
    )
    set_trip_details(booking, details)
    booking.trip_fingerprint = _calculate_trip_fingerprint(booking)
    return booking


def _raise_field_errors(path: str, errors: dict[str, str]) -> None:
    if errors:
        raise InvalidFieldsError({f"{path}.{field}": code for field, code in errors.items()})


def _build_travellers(item: HoldItem, quote: Quote) -> list[Traveller]:
    slots = quote.fare.traveller_slots
    return [
        Traveller(
            index=index, type=slot.type, label=slot.label, part_index=slot.part_index, **dict(traveller)
        )
        for index, (traveller, slot) in enumerate(zip(item.travellers, slots, strict=True))
    ]


def _build_add_ons(item: HoldItem, quote: Quote) -> list[BookingAddOn]:
    if not item.add_ons:
        return []
    add_ons_by_code = {add_on.code: add_on for add_on in quote.catalog.add_ons}
    return [
        BookingAddOn(traveller_index=selection.traveller_index, **dict(add_ons_by_code[selection.code]))
        for selection in item.add_ons
    ]


def _calculate_trip_fingerprint(booking: Booking) -> str:
    names = sorted(
        f"{traveller.first_name} {traveller.last_name}".lower() for traveller in booking.travellers
    )
    trip = [booking.product, booking.title, booking.travel_date.isoformat(), names]
    return sha256(json.dumps(trip).encode()).hexdigest()[:32]
