"""Registration. The account exists only once its mobile number is verified.

An unverified registration therefore reserves no number, and reveals no existing account.
"""

from datetime import timedelta

from flask_jwt_extended import create_access_token
from sqlalchemy import delete

from safardesk.accounts.codes import consume_code, send_code
from safardesk.accounts.models import Agency, KycStatus, OneTimeCode, Registration, Role, User, UserSession
from safardesk.accounts.passwords import hash_password
from safardesk.accounts.schemas import RegistrationRequest
from safardesk.accounts.sessions import decode_token_id
from safardesk.accounts.users import add_user
from safardesk.core.clock import get_now
from safardesk.core.errors import UnauthorizedError
from safardesk.extensions import db

REGISTRATION_LIFETIME = timedelta(days=1)


def start_registration(request: RegistrationRequest) -> tuple[Registration, str]:
    """Send the code. The returned token is valid only to verify or resend it."""
    registration = Registration(
        **request.model_dump(by_alias=False, exclude={"password"}),
        password_hash=hash_password(request.password),
    )
    db.session.add(registration)
    db.session.flush()
    send_code(registration.id, registration.mobile)
    db.session.commit()
    token = create_access_token(
        "registration", expires_delta=REGISTRATION_LIFETIME, additional_claims={"jti": str(registration.id)}
    )
    return registration, token


def get_registration(token: str) -> Registration:
    registration = db.session.get(Registration, decode_token_id(token))
    if registration is None:
        raise UnauthorizedError("token belongs to no unverified registration")
    return registration


def resend_registration_code(registration: Registration) -> None:
    send_code(registration.id, registration.mobile)
    db.session.commit()


def build_owner(registration: Registration) -> User:
    """Return the unsaved owner and agency that `registration` becomes."""
    agency = Agency(
        id=registration.agency_id,
        name=registration.agency_name,
        kyc_status=KycStatus.PENDING_KYC,
        phone=registration.mobile,
        email=registration.email,
    )
    return User(
        id=registration.user_id,
        agency=agency,
        role=Role.OWNER,
        name=registration.name,
        mobile=registration.mobile,
        email=registration.email,
        password_hash=registration.password_hash,
    )


def complete_registration(registration: Registration, code: str) -> User:
    """Create the agency and its owner. The caller commits."""
    consume_code(registration.id, code)
    owner = build_owner(registration)
    add_user(owner)
    db.session.delete(registration)
    return owner


def delete_expired_credentials() -> None:
    now = get_now()
    db.session.execute(delete(Registration).where(Registration.created_at < now - REGISTRATION_LIFETIME))
    db.session.execute(delete(OneTimeCode).where(OneTimeCode.expires_at < now))
    db.session.execute(delete(UserSession).where(UserSession.expires_at < now))
    db.session.commit()
