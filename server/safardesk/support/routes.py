from uuid import UUID

from flask import Blueprint

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.config import get_settings
from safardesk.core.api import validate_endpoint
from safardesk.core.idempotency import IdempotencyHeaders, identify_request
from safardesk.support import service
from safardesk.support.schemas import NewSupportRequest, SupportRequestList, SupportRequestResponse

blueprint = Blueprint("support", __name__)


@blueprint.get("/bookings/<uuid:booking_id>/support-requests")
@require_user()
@validate_endpoint
def list_support_requests(booking_id: UUID) -> SupportRequestList:
    items = service.list_support_requests(get_current_user().agency_id, booking_id)
    return SupportRequestList(phone=get_settings().support_phone, items=items)


@blueprint.post("/bookings/<uuid:booking_id>/support-requests")
@require_user()
@validate_endpoint
def create_support_request(
    booking_id: UUID, json: NewSupportRequest, headers: IdempotencyHeaders
) -> SupportRequestResponse:
    user = get_current_user()
    identity = identify_request(user.agency_id, headers, json)
    return SupportRequestResponse.model_validate(
        service.create_support_request(user, booking_id, json, identity)
    )
