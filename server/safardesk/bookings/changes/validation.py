"""Checks a change against its booking, before the supplier is asked."""

from safardesk.bookings.changes.models import ChangeState
from safardesk.bookings.changes.selection import Selection, has_line
from safardesk.bookings.hold_validation import validate_add_ons
from safardesk.bookings.models import Booking, BookingStatus
from safardesk.bookings.quote_schemas import AddOnCatalog, BookingTerms
from safardesk.core.errors import ConflictError, InvalidFieldsError, InvalidTransitionError
from safardesk.integrations.supplier.offers import TravellerType
from safardesk.integrations.supplier.orders import AddOnSelection, ChangeKind, SupplierChangeQuoteRequest


def has_open_change(booking: Booking) -> bool:
    return any(change.state is ChangeState.REQUESTED for change in booking.changes)


def require_changeable(booking: Booking) -> None:
    if has_open_change(booking):
        raise ConflictError(f"booking {booking.id} has a change in progress", code="change_in_progress")
    if booking.status is not BookingStatus.CONFIRMED:
        raise InvalidTransitionError(f"booking {booking.id} has status={booking.status}, expected confirmed")


def validate_change(booking: Booking, request: SupplierChangeQuoteRequest, selection: Selection) -> None:
    is_partial_cancel = request.kind is ChangeKind.CANCEL and bool(selection.remaining_lines)
    change_name = "partial_cancel" if is_partial_cancel else request.kind
    if change_name not in BookingTerms.model_validate(booking.terms).allowed_changes:
        raise ConflictError(f"the booking's terms do not allow {change_name}", code="change_not_allowed")
    if not selection.lines:
        raise InvalidFieldsError({"travellerIndexes": "nothing_selected"})
    if is_partial_cancel and _has_unaccompanied_infant(booking, selection):
        raise ConflictError("an infant would remain without an adult", code="infant_without_adult")
    if request.kind is ChangeKind.MODIFY and (errors := _validate_modification(booking, request)):
        raise InvalidFieldsError(errors)


def _has_unaccompanied_infant(booking: Booking, selection: Selection) -> bool:
    for part_index in selection.part_indexes:
        types = [
            traveller.type
            for traveller in booking.travellers
            if has_line(selection.remaining_lines, traveller.index, part_index)
        ]
        if types.count(TravellerType.INFANT) > types.count(TravellerType.ADULT):
            return True
    return False


def _validate_modification(booking: Booking, request: SupplierChangeQuoteRequest) -> dict[str, str]:
    if not (request.add_ons or request.name_corrections or request.contact):
        return {"kind": "nothing_selected"}
    active_indexes = {traveller.index for traveller in booking.travellers if not traveller.is_cancelled}
    errors = {
        f"nameCorrections.{index}.travellerIndex": "unknown_traveller"
        for index, correction in enumerate(request.name_corrections)
        if correction.traveller_index not in active_indexes
    }
    return errors | _validate_new_add_ons(booking, request.add_ons)


def _validate_new_add_ons(booking: Booking, selections: list[AddOnSelection]) -> dict[str, str]:
    catalog = AddOnCatalog.model_validate(booking.add_on_catalog).add_ons
    part_indexes_by_code = {add_on.code: add_on.part_index for add_on in catalog}
    owned = [AddOnSelection.model_validate(add_on) for add_on in booking.add_ons if not add_on.is_failed]
    # The owned add-ons come first, so that a new one which repeats them is the one reported.
    combined_errors = validate_add_ons(
        [*owned, *selections], catalog, [traveller.type for traveller in booking.travellers]
    )
    errors = {}
    for index, selection in enumerate(selections):
        if code := combined_errors.get(f"addOns.{len(owned) + index}"):
            errors[f"addOns.{index}"] = code
        elif not has_line(
            booking.price_lines, selection.traveller_index, part_indexes_by_code[selection.code]
        ):
            errors[f"addOns.{index}"] = "unknown_add_on"
    return errors
