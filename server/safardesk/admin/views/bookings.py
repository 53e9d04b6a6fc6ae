from typing import Any

from markupsafe import Markup
from sqlalchemy import SQLColumnExpression, select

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


class BookingView(RecordView[Booking]):
    title = "Bookings"
    slug = "bookings"
    model = Booking
    search_hint = "Reference, PNR, supplier reference or trip"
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

    def list_search_columns(self) -> list[SQLColumnExpression[Any]]:
        return [Booking.reference, Booking.pnr, Booking.supplier_ref, Booking.title]
