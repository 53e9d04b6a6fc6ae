"""What a completed change does to its booking's lines, travellers and totals. No money moves here."""

from safardesk.bookings.changes.models import BookingChange
from safardesk.bookings.changes.selection import has_line, select_lines
from safardesk.bookings.models import Booking, BookingAddOn, BookingPriceLine
from safardesk.bookings.quotes import cap_line_commissions
from safardesk.bookings.search_terms import index_booking
from safardesk.bookings.trip_details import replace_product_rows, set_trip_details
from safardesk.integrations.supplier.offers import AddOnKind
from safardesk.integrations.supplier.orders import (
    ChangeKind,
    SupplierChangeQuote,
    SupplierChangeQuoteRequest,
)
from safardesk.search.products import get_product_definition


def apply_change_effects(booking: Booking, change: BookingChange) -> None:
    if change.kind is ChangeKind.CANCEL and not change.is_partial:
        # The booking keeps its last amounts as a record; the change holds the refund.
        return
    request = SupplierChangeQuoteRequest.model_validate(change.request)
    quote = SupplierChangeQuote.model_validate(change.supplier_quote)
    details = booking.details
    if change.kind is ChangeKind.CANCEL:
        _remove_selection(booking, request)
        booking.penalty_paise += change.paid_paise - change.refund_paise
    elif change.kind is ChangeKind.REISSUE:
        _replace_lines(booking, request, quote)
        booking.penalty_paise += change.penalty_paise
        details = quote.details or details
    else:
        _modify_booking(booking, request, quote)
        booking.penalty_paise += change.penalty_paise
    booking.commission_paise += change.commission_change_paise
    set_trip_details(booking, get_product_definition(booking.product).details_model.model_validate(details))
    replace_product_rows(booking)


def _remove_selection(booking: Booking, request: SupplierChangeQuoteRequest) -> None:
    selection = select_lines(booking, request)
    booking.net_paise -= selection.net_paise
    booking.add_ons_paise -= selection.add_ons_paise
    booking.price_lines = selection.remaining_lines
    booking.add_ons = [add_on for add_on in booking.add_ons if add_on not in selection.add_ons]
    remaining_part_indexes = {line.part_index for line in selection.remaining_lines}
    booking.cancelled_part_indexes = sorted(
        {*booking.cancelled_part_indexes, *selection.part_indexes} - remaining_part_indexes
    )
    for traveller in booking.travellers:
        traveller.is_cancelled = not has_line(
            selection.remaining_lines, traveller.index, traveller.part_index
        )


def _replace_lines(booking: Booking, request: SupplierChangeQuoteRequest, quote: SupplierChangeQuote) -> None:
    selection = select_lines(booking, request)
    new_lines = [BookingPriceLine(**dict(line)) for line in cap_line_commissions(quote.price_lines)]
    booking.price_lines = [*selection.remaining_lines, *new_lines]
    booking.net_paise += quote.fare_difference_paise

    # A seat belongs to the old departure, so its price is forfeited.
    seats = [add_on for add_on in selection.add_ons if add_on.kind is AddOnKind.SEAT]
    seats_paise = sum(seat.price_paise for seat in seats)
    booking.add_ons = [add_on for add_on in booking.add_ons if add_on not in seats]
    booking.add_ons_paise -= seats_paise
    booking.penalty_paise += seats_paise

    # The quoted tiers counted down to the old departure. A change quote gives the current penalty.
    booking.terms = booking.terms | {"cancellationPolicy": None, "reissuePolicy": None}
    booking.free_cancel_until = None
    booking.schedule_changed_at = None


def _modify_booking(
    booking: Booking, request: SupplierChangeQuoteRequest, quote: SupplierChangeQuote
) -> None:
    for selection, add_on in zip(request.add_ons, quote.add_ons, strict=True):
        booking.add_ons.append(BookingAddOn(traveller_index=selection.traveller_index, **dict(add_on)))
    booking.add_ons_paise += quote.fare_difference_paise
    for correction in request.name_corrections:
        traveller = booking.travellers[correction.traveller_index]
        traveller.first_name = correction.first_name
        traveller.last_name = correction.last_name
    if request.contact:
        booking.contact_mobile = request.contact.mobile
        booking.contact_email = request.contact.email
    index_booking(booking)
