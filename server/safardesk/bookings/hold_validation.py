"""Checks a hold item against its quote. Each function returns field error codes by path."""

from datetime import date

from dateutil.relativedelta import relativedelta

from safardesk.bookings.hold_schemas import HoldItem, TravellerRequest
from safardesk.bookings.quote_schemas import QuotedTraveller
from safardesk.bookings.quotes import Quote
from safardesk.core.clock import get_india_date
from safardesk.integrations.supplier.offers import AddOn, AddOnKind, TravellerSlot, TravellerType
from safardesk.integrations.supplier.orders import AddOnSelection
from safardesk.search.products import TripSummary

PASSPORT_VALIDITY = relativedelta(months=6)
CHILD_MIN_AGE = 2
ADULT_MIN_AGE = 12
MAX_AGE = 120


def validate_item(quote: Quote, item: HoldItem) -> dict[str, str]:
    slots = quote.list_travellers()
    if len(item.travellers) != len(slots):
        return {"travellers": "wrong_count"}
    errors = {}
    if item.add_ons:
        errors = validate_add_ons(item.add_ons, quote.catalog.add_ons, [slot.type for slot in slots])
    for index, (traveller, slot) in enumerate(zip(item.travellers, slots, strict=True)):
        traveller_errors = _validate_traveller(traveller, slot, quote.trip)
        errors |= {f"travellers.{index}.{field}": code for field, code in traveller_errors.items()}
    return errors


def validate_add_ons(
    selections: list[AddOnSelection], catalog: list[AddOn], traveller_types: list[TravellerType]
) -> dict[str, str]:
    add_ons_by_code = {add_on.code: add_on for add_on in catalog}
    errors = {}
    used_keys: set[object] = set()
    for index, selection in enumerate(selections):
        add_on = add_ons_by_code.get(selection.code)
        if add_on is None or selection.traveller_index >= len(traveller_types):
            errors[f"addOns.{index}"] = "unknown_add_on"
            continue
        keys: set[object] = {
            (selection.traveller_index, add_on.kind, add_on.part_index, add_on.segment_index)
        }
        if add_on.kind is AddOnKind.SEAT:
            keys.add(add_on.code)
        is_infant = traveller_types[selection.traveller_index] is TravellerType.INFANT
        if is_infant and add_on.kind is not AddOnKind.INSURANCE:
            errors[f"addOns.{index}"] = "not_for_infant"
        elif keys & used_keys:
            errors[f"addOns.{index}"] = "duplicate_add_on"
        used_keys |= keys
    return errors


def _validate_traveller(
    traveller: TravellerRequest, slot: QuotedTraveller, trip: TripSummary
) -> dict[str, str]:
    values_by_requirement: dict[str, dict[str, object]] = {
        "dob": {"dob": traveller.dob},
        "passport": {"passportNo": traveller.passport_no, "passportExpiry": traveller.passport_expiry},
        "nationality": {"nationality": traveller.nationality},
        "pan": {"pan": traveller.pan},
    }
    errors = {
        field: "missing"
        for requirement in slot.required_fields
        for field, value in values_by_requirement[requirement].items()
        if value is None
    }
    if slot.gender and traveller.gender != slot.gender:
        errors["title"] = f"{slot.gender}_only"
    return errors | check_travel_dates(traveller.dob, traveller.passport_expiry, slot, trip)


def check_travel_dates(
    dob: date | None, passport_expiry: date | None, slot: TravellerSlot, trip: TripSummary
) -> dict[str, str]:
    errors = {}
    if dob and (age_error := _check_age(dob, slot, trip)):
        errors["dob"] = age_error
    if passport_expiry and passport_expiry < trip.last_travel_date + PASSPORT_VALIDITY:
        errors["passportExpiry"] = "passport_expires_soon"
    return errors


def _check_age(dob: date, slot: TravellerSlot, trip: TripSummary) -> str | None:
    age = relativedelta(trip.last_travel_date, dob).years
    if dob > get_india_date() or age > MAX_AGE:
        return "invalid_dob"
    if slot.age is not None:
        return (
            None if relativedelta(trip.travel_dates[0], dob).years == slot.age else "age_differs_from_search"
        )
    if age < CHILD_MIN_AGE:
        traveller_type = TravellerType.INFANT
    elif age < ADULT_MIN_AGE:
        traveller_type = TravellerType.CHILD
    else:
        traveller_type = TravellerType.ADULT
    return None if traveller_type is slot.type else f"book_as_{traveller_type}"
