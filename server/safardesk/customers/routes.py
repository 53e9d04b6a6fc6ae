from uuid import UUID

from flask import Blueprint

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.core.api import validate_endpoint
from safardesk.core.schema import EmptyResponse
from safardesk.customers import service
from safardesk.customers.models import GstProfile, SavedTraveller
from safardesk.customers.schemas import (
    GstProfileList,
    SavedTravellerList,
    SuggestionQuery,
    TravellerSuggestionQuery,
)

blueprint = Blueprint("customers", __name__)


@blueprint.get("/saved-travellers")
@require_user()
@validate_endpoint
def list_saved_travellers(query: TravellerSuggestionQuery) -> SavedTravellerList:
    travellers = service.list_saved_travellers(get_current_user().agency_id, query)
    return SavedTravellerList.model_validate({"items": travellers})


@blueprint.delete("/saved-travellers/<uuid:saved_traveller_id>")
@require_user()
@validate_endpoint
def delete_saved_traveller(saved_traveller_id: UUID) -> EmptyResponse:
    service.delete_saved_row(SavedTraveller, get_current_user().agency_id, saved_traveller_id)
    return EmptyResponse()


@blueprint.get("/gst-profiles")
@require_user()
@validate_endpoint
def list_gst_profiles(query: SuggestionQuery) -> GstProfileList:
    return GstProfileList.model_validate(
        {"items": service.list_gst_profiles(get_current_user().agency_id, query)}
    )


@blueprint.delete("/gst-profiles/<uuid:gst_profile_id>")
@require_user()
@validate_endpoint
def delete_gst_profile(gst_profile_id: UUID) -> EmptyResponse:
    service.delete_saved_row(GstProfile, get_current_user().agency_id, gst_profile_id)
    return EmptyResponse()
