from uuid import UUID

from flask import Blueprint

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.bookings.changes import quotes, submission
from safardesk.bookings.changes.schemas import ChangeQuoteRequest, ChangeQuoteResponse, ChangeRequest
from safardesk.bookings.queries import get_booking
from safardesk.bookings.quote_schemas import AddOnCatalog
from safardesk.bookings.schemas import BookingResponse
from safardesk.core.api import validate_endpoint
from safardesk.search import service as search_service
from safardesk.search.schemas import SearchRequest, SearchResponse

blueprint = Blueprint("booking_changes", __name__)


@blueprint.post("/bookings/<uuid:booking_id>/change-quotes")
@require_user()
@validate_endpoint
def create_change_quote(booking_id: UUID, json: ChangeQuoteRequest) -> ChangeQuoteResponse:
    """Price a cancellation, reissue or modification. Nothing changes until the quote is submitted."""
    return quotes.create_change_quote(get_current_user(), booking_id, json)


@blueprint.post("/bookings/<uuid:booking_id>/changes")
@require_user()
@validate_endpoint
def submit_change(booking_id: UUID, json: ChangeRequest) -> BookingResponse:
    """Start a quoted change, once per quote. A 402 carries `details.shortfallPaise`."""
    booking = submission.submit_change(get_current_user(), booking_id, json.change_quote_id)
    return BookingResponse.model_validate(booking)


@blueprint.get("/bookings/<uuid:booking_id>/add-ons")
@require_user()
@validate_endpoint
def get_add_on_catalog(booking_id: UUID) -> AddOnCatalog:
    """List the add-ons that a modification can add."""
    return AddOnCatalog.model_validate(get_booking(get_current_user().agency_id, booking_id).add_on_catalog)


@blueprint.post("/bookings/<uuid:booking_id>/searches")
@require_user()
@validate_endpoint
def create_reissue_search(booking_id: UUID, json: SearchRequest) -> SearchResponse:
    """Search only the booking's supplier, since no other can reissue it."""
    booking = get_booking(get_current_user().agency_id, booking_id)
    return search_service.create_search(booking.agency_id, json, supplier_id=booking.supplier_id)
