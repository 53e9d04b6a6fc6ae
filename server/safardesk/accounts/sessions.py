"""Session tokens, and the decorator that guards a route with them."""

from collections.abc import Callable
from datetime import timedelta
from functools import lru_cache, wraps
from typing import Any, cast
from uuid import UUID, uuid4

from flask import g, request
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, bindparam, delete, select

from safardesk.accounts.models import Role, SessionSocket, User, UserSession
from safardesk.core.api import View
from safardesk.core.clock import get_now
from safardesk.core.errors import ForbiddenError, UnauthorizedError
from safardesk.core.events import disconnect_after_commit
from safardesk.extensions import db

SESSION_DURATION = timedelta(days=30)

# Built once, because every request runs it.
SELECT_SESSION_USER = (
    select(User)
    .join(UserSession)
    .where(
        UserSession.id == bindparam("session_id"),
        UserSession.expires_at > bindparam("now"),
        User.removed_at.is_(None),
    )
)


def create_session_token(user: User) -> str:
    session = UserSession(id=uuid4(), user_id=user.id, expires_at=get_now() + SESSION_DURATION)
    db.session.add(session)
    token: str = create_access_token(
        user.auth_subject, expires_delta=SESSION_DURATION, additional_claims={"jti": str(session.id)}
    )
    return token


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching sessions, and close their sockets after the caller's commit."""
    # The lock makes a socket that is connecting now either appear below or fail its insert.
    session_ids = db.session.scalars(select(UserSession.id).where(*conditions).with_for_update()).all()
    sockets = select(SessionSocket.socket_id).where(SessionSocket.session_id.in_(session_ids))
    for socket_id in db.session.scalars(sockets):
        disconnect_after_commit(socket_id)
    db.session.execute(delete(UserSession).where(UserSession.id.in_(session_ids)))


def get_bearer_token() -> str:
    return request.headers.get("Authorization", "").removeprefix("Bearer ")


def decode_token_id(token: str) -> UUID:
    try:
        return UUID(decode_token(token)["jti"])
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError("session token is missing, malformed or expired") from error


# A signature needs checking only once, since the session's row decides expiry and revocation.
_decode_session_id = lru_cache(maxsize=10_000)(decode_token_id)


def authenticate_token(token: str) -> tuple[User, UUID]:
    """Return the token's user and session id, or raise a 401."""
    session_id = _decode_session_id(token)
    user = db.session.scalar(SELECT_SESSION_USER, {"session_id": session_id, "now": get_now()})
    if user is None:
        raise UnauthorizedError("session was revoked or has expired")
    return user, session_id


def require_user(*roles: Role) -> Callable[[View], View]:
    """Allow signed-in users with one of `roles`, or with any role if none is given."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def run_guarded_view(**path_arguments: Any) -> Any:
            g.user, g.session_id = authenticate_token(get_bearer_token())
            if roles and g.user.role not in roles:
                raise ForbiddenError(f"user has role={g.user.role}, expected {' or '.join(roles)}")
            return view(**path_arguments)

        return run_guarded_view

    return decorate_view


def get_current_user() -> User:
    return cast(User, g.user)


def get_current_session_id() -> UUID:
    return cast(UUID, g.session_id)
