from datetime import date
from uuid import UUID

from sqlalchemy import select

from safardesk.bookings.models import Booking
from safardesk.core.schema import Schema
from safardesk.extensions import db
from safardesk.reports.spreadsheet import (
    MAX_ROW_COUNT,
    SpreadsheetResponse,
    build_spreadsheet,
    convert_to_rupees,
)
from safardesk.wallet.entries import build_date_conditions
from safardesk.wallet.models import LedgerEntry

LEDGER_COLUMN_WIDTHS = {
    "Time (IST)": 19,
    "Type": 14,
    "Description": 44,
    "PNR": 12,
    "Gateway payment": 22,
    "State": 10,
    "Amount (₹)": 16,
    "Balance after (₹)": 18,
}


class ExportQuery(Schema):
    from_date: date
    to_date: date


def export_ledger(agency_id: UUID, query: ExportQuery) -> SpreadsheetResponse:
    """Export the entries in the order in which they settled, so that each balance follows the last."""
    statement = (
        select(*LedgerEntry.__table__.columns, Booking.pnr)
        .outerjoin(Booking, Booking.id == LedgerEntry.booking_id)
        .where(LedgerEntry.agency_id == agency_id, *build_date_conditions(query.from_date, query.to_date))
        .order_by(LedgerEntry.sequence_number, LedgerEntry.created_at)
    )
    rows = [
        (
            entry.created_at,
            entry.type.replace("_", " ").capitalize(),
            entry.description,
            entry.pnr,
            entry.gateway_payment_id,
            entry.state.capitalize(),
            convert_to_rupees(entry.amount_paise),
            convert_to_rupees(entry.balance_after_paise),
        )
        for entry in db.session.execute(statement.limit(MAX_ROW_COUNT + 1))
    ]
    db.session.commit()
    return build_spreadsheet(f"ledger-{query.from_date}-to-{query.to_date}.xlsx", LEDGER_COLUMN_WIDTHS, rows)
