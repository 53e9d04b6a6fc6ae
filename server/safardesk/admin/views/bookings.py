from markupsafe import Markup
from sqlalchemy import ColumnElement, or_, select

from safardesk.admin.cells import format_label, format_time, render_agency_link, render_state
from safardesk.admin.records import RecordView
from safardesk.bookings.models import Booking
from safardesk.core.money import format_paise
from safardesk.extensions import db
from safardesk.wallet.models import LedgerEntry


def render_timeline(booking: Booking) -> Markup:
    return Markup("<br>").join(
        f"{format_time(event.created_at)} · {format_label(event.status)} · {format_label(event.actor)}"
        for event in booking.events
    )


def render_ledger_entries(booking: Booking) -> Markup:
    statement = select(LedgerEntry).filter_by(booking_id=booking.id).order_by(LedgerEntry.sequence_number)
    return Markup("<br>").join(
        f"{format_time(entry.created_at)} · {format_label(entry.type)} · {format_paise(entry.amount_paise)}"
        for entry in db.session.scalars(statement)
    )


def match_booking_reference(text: str) -> ColumnElement[bool]:
    """Match whole references only, so that indexes serve the search of every agency's bookings."""
    spellings = [text, text.upper()]
    return or_(
        Booking.reference == "SD-" + text.upper().removeprefix("SD-"),
        Booking.pnr.in_(spellings),
        Booking.supplier_ref.in_(spellings),
    )


class BookingView(RecordView[Booking]):
    title = "Bookings"
    slug = "bookings"
    model = Booking
    search_hint = "Reference, PNR or supplier reference"
    columns = {
        "Reference": lambda booking: booking.reference,
        "Trip": lambda booking: booking.title,
        "Agency": lambda booking: render_agency_link(booking.agency_id),
        "PNR": lambda booking: booking.pnr,
        "Travel date": lambda booking: f"{booking.travel_date:%d %b %Y}",
        "Payable": lambda booking: format_paise(booking.payable_paise),
        "Status": lambda booking: render_state(booking.status),
    }
    details = {
        "Product": lambda booking: format_label(booking.product),
        "Travellers": lambda booking: ", ".join(
            f"{traveller.first_name} {traveller.last_name}" for traveller in booking.travellers
        ),
        "Supplier": lambda booking: booking.supplier_id,
        "Supplier reference": lambda booking: booking.supplier_ref,
        "Client reference": lambda booking: booking.client_reference,
        "Commission": lambda booking: format_paise(booking.commission_paise),
        "Timeline": render_timeline,
        "Ledger entries": render_ledger_entries,
    }

    def build_search_condition(self, text: str) -> ColumnElement[bool]:
        return match_booking_reference(text)
