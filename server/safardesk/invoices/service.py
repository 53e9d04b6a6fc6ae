"""Issuing invoices and credit notes. A sale has at most one invoice that is not fully credited."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from safardesk.accounts.agencies import lock_agency
from safardesk.bookings.locking import lock_booking
from safardesk.bookings.models import Booking, BookingStatus
from safardesk.bookings.queries import get_booking
from safardesk.bookings.sale import Sale, get_sale
from safardesk.bookings.transitions import emit_booking_updated
from safardesk.core.database import get_row
from safardesk.core.errors import ConflictError, InvalidFieldsError, InvalidTransitionError
from safardesk.core.idempotency import RequestIdentity, find_replayed_row
from safardesk.extensions import db
from safardesk.invoices.drafts import build_credit_note, build_invoice
from safardesk.invoices.models import Invoice, InvoiceKind
from safardesk.invoices.numbers import issue_document
from safardesk.invoices.schemas import CreditNoteRequest, InvoiceList, InvoiceRequest

REPLACEMENT_REASON = "Cancelled and replaced by a new invoice"


def list_invoices(agency_id: UUID, booking_id: UUID) -> InvoiceList:
    sale = get_sale(get_booking(agency_id, booking_id))
    invoices = _list_documents(sale)
    suggested_credit_paise = 0
    if invoice := _find_current_invoice(invoices):
        credited_paise = invoice.total_paise - invoice.creditable_paise
        suggested_credit_paise = max(0, sale.sum_refunds_paise(since=invoice.created_at) - credited_paise)
    return InvoiceList(
        items=invoices,
        customer_total_paise=sale.customer_total_paise,
        suggested_credit_paise=suggested_credit_paise,
    )


def create_invoice(
    agency_id: UUID, booking_id: UUID, request: InvoiceRequest, identity: RequestIdentity
) -> Invoice:
    booking = get_booking(agency_id, booking_id)
    locked = lock_booking(booking)
    if invoice := find_replayed_row(Invoice, identity):
        return invoice
    if booking.confirmed_at is None:
        raise InvalidTransitionError(f"booking {booking_id} has status={booking.status}, expected confirmed")

    sale = get_sale(booking)
    invoice = build_invoice(locked.agency, sale, request)
    current_invoice = _find_current_invoice(_list_documents(sale))
    if current_invoice and invoice.kind is not InvoiceKind.STATEMENT:
        if not request.is_replacement:
            message = (
                f"booking {booking_id} has invoice {current_invoice.number}; set isReplacement to proceed"
            )
            raise ConflictError(message, code="invoice_exists")
        _cancel_invoice(current_invoice)
    return _commit_document(invoice, identity)


def create_credit_note(
    agency_id: UUID, invoice_id: UUID, request: CreditNoteRequest, identity: RequestIdentity
) -> Invoice:
    lock_agency(agency_id)
    if credit_note := find_replayed_row(Invoice, identity):
        return credit_note
    invoice = get_row(Invoice, invoice_id, agency_id=agency_id)
    if request.amount_paise > invoice.creditable_paise:
        raise InvalidFieldsError({"amountPaise": "exceeds_invoice"})
    return _commit_document(build_credit_note(invoice, request.amount_paise, request.reason), identity)


def update_markup(agency_id: UUID, booking_id: UUID, markup_paise: int) -> Booking:
    """Change the sell price, and replace the sale's invoice if it has one. The ledger is untouched."""
    booking = get_booking(agency_id, booking_id)
    locked = lock_booking(booking)
    if booking.status is not BookingStatus.CONFIRMED:
        raise InvalidTransitionError(f"booking {booking_id} has status={booking.status}, expected confirmed")
    markup_owner = locked.group if locked.group.is_atomic else booking
    if markup_owner.markup_paise != markup_paise:
        markup_owner.markup_paise = markup_paise
        sale = get_sale(booking)
        if invoice := _find_current_invoice(_list_documents(sale)):
            _cancel_invoice(invoice)
            issue_document(build_invoice(locked.agency, sale, InvoiceRequest.model_validate(invoice.request)))
        for part in sale.bookings:
            emit_booking_updated(part)
    db.session.commit()
    return booking


def _list_documents(sale: Sale) -> Sequence[Invoice]:
    statement = select(Invoice).filter_by(booking_id=sale.booking.id).order_by(Invoice.created_at.desc())
    return db.session.scalars(statement.options(selectinload(Invoice.credit_notes))).all()


def _find_current_invoice(invoices: Sequence[Invoice]) -> Invoice | None:
    return next((invoice for invoice in invoices if invoice.creditable_paise), None)


def _cancel_invoice(invoice: Invoice) -> None:
    issue_document(build_credit_note(invoice, invoice.creditable_paise, REPLACEMENT_REASON))


def _commit_document(document: Invoice, identity: RequestIdentity) -> Invoice:
    document.id = identity.resource_id
    document.request_hash = identity.request_hash
    issue_document(document)
    db.session.commit()
    return document
