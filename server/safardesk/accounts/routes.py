from uuid import UUID

from flask import Blueprint, request

from safardesk.accounts import branding, kyc, team
from safardesk.accounts.models import Role
from safardesk.accounts.profile import describe_profile
from safardesk.accounts.schemas import (
    BrandingRequest,
    BrandingResponse,
    KycRequest,
    LogoRequest,
    ProfileResponse,
    TeamResponse,
    TeamUserChange,
    TeamUserInvitation,
    TeamUserResponse,
)
from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.core.api import validate_endpoint
from safardesk.core.schema import EmptyResponse
from safardesk.extensions import db, limiter
from safardesk.uploads.schemas import UploadForm, UploadResponse
from safardesk.uploads.service import MAX_UPLOAD_REQUEST_BYTES, store_upload

blueprint = Blueprint("accounts", __name__)


def _get_agency_key() -> str:
    return str(get_current_user().agency_id)


@blueprint.before_request
def allow_upload_body() -> None:
    if request.endpoint == "accounts.create_upload":
        request.max_content_length = MAX_UPLOAD_REQUEST_BYTES


@blueprint.post("/uploads")
@require_user()
@limiter.limit("500/hour", key_func=_get_agency_key)
@validate_endpoint
def create_upload(form: UploadForm) -> UploadResponse:
    """Store a JPEG, PNG, HEIC or PDF file of up to 15 MB. Other requests attach it by its id."""
    db.session.commit()  # Frees the connection while the image is decoded.
    upload = store_upload(get_current_user().agency_id, form.file)
    db.session.commit()
    return UploadResponse.model_validate(upload)


@blueprint.get("/me")
@require_user()
@validate_endpoint
def get_profile() -> ProfileResponse:
    return describe_profile(get_current_user())


@blueprint.put("/agency/kyc")
@require_user(Role.OWNER)
@validate_endpoint
def submit_kyc(json: KycRequest) -> ProfileResponse:
    user = get_current_user()
    kyc.submit_kyc(user.agency_id, json)
    return describe_profile(user)


@blueprint.get("/agency/branding")
@require_user()
@validate_endpoint
def get_branding() -> BrandingResponse:
    return branding.describe_branding(get_current_user().agency)


@blueprint.put("/agency/branding")
@require_user(Role.OWNER)
@validate_endpoint
def update_branding(json: BrandingRequest) -> BrandingResponse:
    agency = get_current_user().agency
    branding.update_branding(agency, json)
    return branding.describe_branding(agency)


@blueprint.put("/agency/logo")
@require_user(Role.OWNER)
@validate_endpoint
def update_logo(json: LogoRequest) -> BrandingResponse:
    agency = get_current_user().agency
    branding.update_logo(agency, json.upload_id)
    return branding.describe_branding(agency)


@blueprint.get("/agency/users")
@require_user(Role.OWNER)
@validate_endpoint
def list_team_users() -> TeamResponse:
    users = team.list_team_users(get_current_user().agency_id)
    return TeamResponse(items=[TeamUserResponse.model_validate(user) for user in users])


@blueprint.post("/agency/users")
@require_user(Role.OWNER)
@limiter.limit("100/day", key_func=_get_agency_key)
@validate_endpoint
def invite_team_user(json: TeamUserInvitation) -> TeamUserResponse:
    return TeamUserResponse.model_validate(team.invite_user(get_current_user().agency_id, json))


@blueprint.put("/agency/users/<uuid:user_id>")
@require_user(Role.OWNER)
@validate_endpoint
def change_team_user(user_id: UUID, json: TeamUserChange) -> TeamUserResponse:
    return TeamUserResponse.model_validate(team.change_user(get_current_user().agency_id, user_id, json))


@blueprint.delete("/agency/users/<uuid:user_id>")
@require_user(Role.OWNER)
@validate_endpoint
def remove_team_user(user_id: UUID) -> EmptyResponse:
    team.remove_user(get_current_user().agency_id, user_id)
    return EmptyResponse()
