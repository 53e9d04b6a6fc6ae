from flask import Blueprint

from safardesk.accounts import credentials, registration
from safardesk.accounts.models import User, UserSession
from safardesk.accounts.profile import describe_profile
from safardesk.accounts.rate_limits import count_code_request, count_guess, limit_by_address
from safardesk.accounts.schemas import (
    PasswordChangeRequest,
    PasswordResetRequest,
    RegistrationRequest,
    ResetCodeRequest,
    SessionResponse,
    SignInRequest,
    VerificationRequest,
)
from safardesk.accounts.sessions import (
    create_session_token,
    get_bearer_token,
    get_current_session_id,
    get_current_user,
    require_user,
    revoke_sessions,
)
from safardesk.core.api import validate_endpoint
from safardesk.core.schema import EmptyResponse
from safardesk.extensions import db

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


def _describe_session(user: User, token: str) -> SessionResponse:
    profile = describe_profile(user)
    return SessionResponse(token=token, user=profile.user, agency=profile.agency)


def _start_session(user: User) -> SessionResponse:
    token = create_session_token(user)
    db.session.commit()
    return _describe_session(user, token)


@blueprint.post("/register")
@limit_by_address
@validate_endpoint
def register_agency(json: RegistrationRequest) -> SessionResponse:
    """Send a code by SMS. The token is valid only for /auth/verify and /auth/resend."""
    count_code_request(json.mobile)
    new_registration, token = registration.start_registration(json)
    return _describe_session(registration.build_owner(new_registration), token)


@blueprint.post("/verify")
@limit_by_address
@validate_endpoint
def verify_registration(json: VerificationRequest) -> SessionResponse:
    """Check the code, create the account and start its first session."""
    pending_registration = registration.get_registration(get_bearer_token())
    count_guess(pending_registration.mobile)
    return _start_session(registration.complete_registration(pending_registration, json.code))


@blueprint.post("/resend")
@limit_by_address
@validate_endpoint
def resend_code() -> EmptyResponse:
    pending_registration = registration.get_registration(get_bearer_token())
    count_code_request(pending_registration.mobile)
    registration.resend_registration_code(pending_registration)
    return EmptyResponse()


@blueprint.post("/sign-in")
@limit_by_address
@validate_endpoint
def sign_in(json: SignInRequest) -> SessionResponse:
    count_guess(json.identifier)
    return _start_session(credentials.authenticate_password(json))


@blueprint.post("/forgot-password")
@limit_by_address
@validate_endpoint
def request_reset_code(json: ResetCodeRequest) -> EmptyResponse:
    """Send a code to the account's mobile number. The answer is the same for an unknown account."""
    count_code_request(json.identifier)
    credentials.send_reset_code(json.identifier)
    return EmptyResponse()


@blueprint.post("/reset-password")
@limit_by_address
@validate_endpoint
def reset_password(json: PasswordResetRequest) -> SessionResponse:
    # Its own counter, so that wrong passwords do not block the way to recover from them.
    count_guess(f"reset:{json.identifier}")
    return _start_session(credentials.reset_password(json))


@blueprint.post("/change-password")
@require_user()
@validate_endpoint
def change_password(json: PasswordChangeRequest) -> EmptyResponse:
    user = get_current_user()
    count_guess(str(user.id))
    credentials.change_password(user, get_current_session_id(), json)
    return EmptyResponse()


@blueprint.post("/sign-out")
@require_user()
@validate_endpoint
def sign_out() -> EmptyResponse:
    revoke_sessions(UserSession.id == get_current_session_id())
    db.session.commit()
    return EmptyResponse()
