"""The travellers of a departure, as the workbook that the airline is sent."""

from datetime import date
from io import BytesIO
from uuid import UUID

from sqlalchemy import select
from xlsxwriter import Workbook

from safardesk.bookings.models import Booking, Traveller
from safardesk.extensions import db
from safardesk.integrations.supplier.orders import OrderState
from safardesk.inventory.departures.models import Departure, SeatAllocation
from safardesk.inventory.models import InventoryOrder

HEADINGS = [
    "PNR",
    "Booking",
    "Type",
    "Title",
    "First name",
    "Last name",
    "Gender",
    "Date of birth",
    "Passport",
    "Passport expiry",
    "Nationality",
    "Mobile",
    "E-mail",
]
COLUMN_WIDTH = 16


def list_name_rows(departure: Departure) -> list[list[str]]:
    """Return one row of HEADINGS per traveller of a confirmed order."""
    references = db.session.scalars(
        select(InventoryOrder.client_reference)
        .join(SeatAllocation)
        .where(SeatAllocation.departure_id == departure.id, InventoryOrder.state == OrderState.CONFIRMED)
    )
    rows = db.session.execute(
        select(Booking, Traveller)
        .join(Traveller)
        .where(Booking.id.in_([UUID(reference) for reference in references]))
        .order_by(Booking.created_at, Booking.id, Traveller.index)
    )
    return [
        [
            departure.pnr,
            booking.reference,
            traveller.type.capitalize(),
            traveller.title,
            traveller.first_name,
            traveller.last_name,
            traveller.gender.capitalize(),
            _format_date(traveller.dob),
            traveller.passport_no or "",
            _format_date(traveller.passport_expiry),
            traveller.nationality or "",
            booking.contact_mobile,
            booking.contact_email,
        ]
        for booking, traveller in rows
    ]


def export_name_list(departure: Departure) -> BytesIO:
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        sheet = workbook.add_worksheet("Names")
        sheet.set_column(0, len(HEADINGS) - 1, COLUMN_WIDTH)
        sheet.set_row(0, None, workbook.add_format({"bold": True}))
        for row_index, row in enumerate([HEADINGS, *list_name_rows(departure)]):
            for column_index, text in enumerate(row):
                # `write` would turn text that begins with `=` into a formula.
                sheet.write_string(row_index, column_index, text)
    output.seek(0)
    return output


def _format_date(value: date | None) -> str:
    return f"{value:%d %b %Y}" if value else ""
