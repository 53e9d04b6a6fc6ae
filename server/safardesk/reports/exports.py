from datetime import date
from uuid import UUID

from sqlalchemy import select

from safardesk.bookings.models import Booking
from safardesk.core.schema import Schema
from safardesk.extensions import db
from safardesk.invoices.models import Invoice, InvoiceKind
from safardesk.invoices.schemas import TaxBreakdown
from safardesk.reports.spreadsheet import (
    MAX_ROW_COUNT,
    Cell,
    SpreadsheetResponse,
    build_spreadsheet,
    convert_to_rupees,
)
from safardesk.wallet.entries import build_date_conditions
from safardesk.wallet.models import LedgerEntry

# Other requests run between batches.
BATCH_ROW_COUNT = 500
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
TAX_HEAD_NAMES = ("CGST", "SGST", "UTGST", "IGST")
INVOICE_COLUMN_WIDTHS = {
    "Date": 13,
    "Number": 18,
    "Kind": 16,
    "Customer": 32,
    "Customer GSTIN": 19,
    "Total (₹)": 16,
    "Place of supply": 15,
    "SAC": 9,
    "Taxable value (₹)": 18,
    **{f"{name} (₹)": 12 for name in TAX_HEAD_NAMES},
    "Round-off (₹)": 14,
}
CREDIT_NOTE_KINDS = (InvoiceKind.CREDIT_NOTE, InvoiceKind.TAX_CREDIT_NOTE)


class ExportQuery(Schema):
    from_date: date
    to_date: date


def export_ledger(agency_id: UUID, query: ExportQuery) -> SpreadsheetResponse:
    """Export the entries in the order in which they settled, so that each balance follows the last."""
    statement = (
        select(
            LedgerEntry.created_at,
            LedgerEntry.type,
            LedgerEntry.description,
            Booking.pnr,
            LedgerEntry.gateway_payment_id,
            LedgerEntry.state,
            LedgerEntry.amount_paise,
            LedgerEntry.balance_after_paise,
        )
        .outerjoin(Booking, Booking.id == LedgerEntry.booking_id)
        .where(LedgerEntry.agency_id == agency_id, *build_date_conditions(query.from_date, query.to_date))
        .order_by(LedgerEntry.sequence_number, LedgerEntry.created_at)
        .limit(MAX_ROW_COUNT + 1)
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
        for entry in db.session.execute(statement.execution_options(yield_per=BATCH_ROW_COUNT))
    ]
    db.session.commit()
    return build_spreadsheet(f"ledger-{query.from_date}-to-{query.to_date}.xlsx", LEDGER_COLUMN_WIDTHS, rows)


def _build_invoice_row(invoice: Invoice) -> list[Cell]:
    # Credit notes are negative, so that a column's sum is the net amount billed.
    sign = -1 if invoice.kind in CREDIT_NOTE_KINDS else 1
    row: list[Cell] = [
        invoice.issue_date,
        invoice.number,
        invoice.kind.replace("_", " ").capitalize(),
        invoice.customer_name,
        invoice.customer_gstin,
        convert_to_rupees(sign * invoice.total_paise),
    ]
    if invoice.tax:
        tax = TaxBreakdown.model_validate(invoice.tax)
        paise_by_head: dict[str, int] = {head.name: head.amount_paise for head in tax.heads}
        amounts = [
            tax.taxable_paise,
            *(paise_by_head.get(name, 0) for name in TAX_HEAD_NAMES),
            tax.round_off_paise,
        ]
        row += [tax.place_of_supply, tax.sac, *(convert_to_rupees(sign * paise) for paise in amounts)]
    return row


def export_invoices(agency_id: UUID, query: ExportQuery) -> SpreadsheetResponse:
    """Export invoices and credit notes. A booking statement bills nothing, and is left out."""
    statement = select(Invoice).where(
        Invoice.agency_id == agency_id,
        Invoice.kind != InvoiceKind.STATEMENT,
        Invoice.issue_date.between(query.from_date, query.to_date),
    )
    statement = statement.order_by(Invoice.created_at).limit(MAX_ROW_COUNT + 1)
    rows = [
        _build_invoice_row(invoice)
        for invoice in db.session.scalars(statement.execution_options(yield_per=BATCH_ROW_COUNT))
    ]
    db.session.commit()
    return build_spreadsheet(
        f"invoices-{query.from_date}-to-{query.to_date}.xlsx", INVOICE_COLUMN_WIDTHS, rows
    )
