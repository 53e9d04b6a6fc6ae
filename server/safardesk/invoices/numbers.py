from datetime import date

from sqlalchemy import func, select

from safardesk.core.clock import get_india_date
from safardesk.extensions import db
from safardesk.invoices.models import Invoice, InvoiceKind

FIRST_MONTH = 4
SERIES_PREFIXES = {
    InvoiceKind.STATEMENT: "STM",
    InvoiceKind.INVOICE: "INV",
    InvoiceKind.TAX_INVOICE: "GST",
    InvoiceKind.CREDIT_NOTE: "CRN",
    InvoiceKind.TAX_CREDIT_NOTE: "GCN",
}


def get_financial_year(issue_date: date) -> int:
    return issue_date.year if issue_date.month >= FIRST_MONTH else issue_date.year - 1


def issue_document(invoice: Invoice) -> None:
    """Date, number and add `invoice`. The caller holds the agency's lock, which keeps the series gapless."""
    invoice.issue_date = get_india_date()
    invoice.financial_year = year = get_financial_year(invoice.issue_date)
    statement = select(func.max(Invoice.sequence_number)).filter_by(
        agency_id=invoice.agency_id, kind=invoice.kind, financial_year=year
    )
    invoice.sequence_number = (db.session.scalar(statement) or 0) + 1
    years = f"{year % 100:02d}-{(year + 1) % 100:02d}"
    invoice.number = f"{SERIES_PREFIXES[invoice.kind]}/{years}/{invoice.sequence_number:05d}"
    db.session.add(invoice)
