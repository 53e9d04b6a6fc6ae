from uuid import UUID

from flask import Blueprint

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.core.api import validate_endpoint
from safardesk.core.idempotency import IdempotencyHeaders, identify_request
from safardesk.core.pagination import PageQuery
from safardesk.forex_sim import service
from safardesk.forex_sim.schemas import ForexSimPage, ForexSimResponse, NewForexSimRequest

blueprint = Blueprint("forex_sim", __name__)


@blueprint.get("/forex-sim-requests")
@require_user()
@validate_endpoint
def list_forex_sim_requests(query: PageQuery) -> ForexSimPage:
    return service.list_requests(get_current_user().agency_id, query)


@blueprint.post("/forex-sim-requests")
@require_user()
@validate_endpoint
def create_forex_sim_request(json: NewForexSimRequest, headers: IdempotencyHeaders) -> ForexSimResponse:
    user = get_current_user()
    identity = identify_request(user.agency_id, headers, json)
    return ForexSimResponse.model_validate(service.create_request(user, json, identity))


@blueprint.post("/forex-sim-requests/<uuid:request_id>/cancel")
@require_user()
@validate_endpoint
def cancel_forex_sim_request(request_id: UUID) -> ForexSimResponse:
    """Cancel a request that has not been dispatched."""
    return ForexSimResponse.model_validate(service.cancel_request(get_current_user().agency_id, request_id))
