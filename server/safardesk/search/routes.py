from flask import Blueprint

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.core.api import validate_endpoint
from safardesk.search import service
from safardesk.search.schemas import OfferList, SearchRequest, SearchResponse

blueprint = Blueprint("search", __name__)


@blueprint.post("/searches")
@require_user()
@validate_endpoint
def create_search(json: SearchRequest) -> SearchResponse:
    """Start a search for any product."""
    return service.create_search(get_current_user().agency_id, json)


@blueprint.get("/searches/<source_id>/offers")
@require_user()
@validate_endpoint
def list_offers(source_id: str) -> OfferList:
    """Get one supplier's offers. Repeat the request while `isComplete` is false."""
    return service.fetch_offers(get_current_user().agency_id, source_id)
