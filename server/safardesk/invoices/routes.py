from uuid import UUID

from flask import Blueprint

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.bookings.schemas import BookingResponse
from safardesk.core.api import validate_endpoint
from safardesk.core.idempotency import IdempotencyHeaders, identify_request
from safardesk.invoices import service
from safardesk.invoices.schemas import (
    CreditNoteRequest,
    InvoiceList,
    InvoiceRequest,
    InvoiceResponse,
    MarkupRequest,
)

blueprint = Blueprint("invoices", __name__)


@blueprint.get("/bookings/<uuid:booking_id>/invoices")
@require_user()
@validate_endpoint
def list_invoices(booking_id: UUID) -> InvoiceList:
    """List the documents of a booking, or of the package that it is part of, newest first."""
    return service.list_invoices(get_current_user().agency_id, booking_id)


@blueprint.post("/bookings/<uuid:booking_id>/invoices")
@require_user()
@validate_endpoint
def create_invoice(booking_id: UUID, json: InvoiceRequest, headers: IdempotencyHeaders) -> InvoiceResponse:
    agency_id = get_current_user().agency_id
    invoice = service.create_invoice(agency_id, booking_id, json, identify_request(agency_id, headers, json))
    return InvoiceResponse.model_validate(invoice)


@blueprint.post("/invoices/<uuid:invoice_id>/credit-notes")
@require_user()
@validate_endpoint
def create_credit_note(
    invoice_id: UUID, json: CreditNoteRequest, headers: IdempotencyHeaders
) -> InvoiceResponse:
    agency_id = get_current_user().agency_id
    note = service.create_credit_note(agency_id, invoice_id, json, identify_request(agency_id, headers, json))
    return InvoiceResponse.model_validate(note)


@blueprint.put("/bookings/<uuid:booking_id>/markup")
@require_user()
@validate_endpoint
def update_markup(booking_id: UUID, json: MarkupRequest) -> BookingResponse:
    """Set the markup of a booking, or of its package. An issued invoice is credited and issued again."""
    booking = service.update_markup(get_current_user().agency_id, booking_id, json.markup_paise)
    return BookingResponse.model_validate(booking)
