"""Sign-in and password changes. No result depends on whether an account exists."""

from uuid import UUID

from safardesk.accounts.codes import InvalidCodeError, consume_code, send_code
from safardesk.accounts.models import User, UserSession
from safardesk.accounts.passwords import hash_password, is_password_correct
from safardesk.accounts.schemas import PasswordChangeRequest, PasswordResetRequest, SignInRequest
from safardesk.accounts.sessions import revoke_sessions
from safardesk.accounts.users import find_user
from safardesk.core.errors import ApiError, InvalidFieldsError
from safardesk.extensions import db


def authenticate_password(request: SignInRequest) -> User:
    user = find_user(request.identifier)
    db.session.commit()  # Frees the connection while the hash is computed.
    is_correct = is_password_correct(user.password_hash if user else None, request.password)
    if user is None or not is_correct:
        raise ApiError("identifier or password is wrong", code="invalid_credentials")
    return user


def send_reset_code(identifier: str) -> None:
    if user := find_user(identifier):
        send_code(user.id, user.mobile)
        db.session.commit()


def reset_password(request: PasswordResetRequest) -> User:
    """Set the password and end every session. The caller commits."""
    password_hash = hash_password(request.password)
    user = find_user(request.identifier)
    if user is None:
        raise InvalidCodeError
    consume_code(user.id, request.code)
    user.password_hash = password_hash
    revoke_sessions(UserSession.user_id == user.id)
    return user


def change_password(user: User, current_session_id: UUID, request: PasswordChangeRequest) -> None:
    if not is_password_correct(user.password_hash, request.current_password):
        raise InvalidFieldsError({"currentPassword": "wrong_password"})
    user.password_hash = hash_password(request.new_password)
    revoke_sessions(UserSession.user_id == user.id, UserSession.id != current_session_id)
    db.session.commit()
