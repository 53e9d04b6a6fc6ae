"""The owner invites, changes and removes staff and corporate users."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from safardesk.accounts.agencies import lock_agency
from safardesk.accounts.models import Role, User, UserSession
from safardesk.accounts.schemas import TeamUserChange, TeamUserInvitation
from safardesk.accounts.sessions import revoke_sessions
from safardesk.accounts.users import add_user
from safardesk.core.clock import get_now
from safardesk.core.database import get_row
from safardesk.core.errors import ConflictError, NotFoundError
from safardesk.core.events import emit_after_commit
from safardesk.extensions import db
from safardesk.messages.service import queue_email, queue_sms

MAX_USER_COUNT = 200


def list_team_users(agency_id: UUID) -> Sequence[User]:
    statement = select(User).filter_by(agency_id=agency_id, removed_at=None).order_by(User.created_at)
    return db.session.scalars(statement).all()


def invite_user(agency_id: UUID, invitation: TeamUserInvitation) -> User:
    """Add a user without a password. They set one with a reset code, which proves their number."""
    agency = lock_agency(agency_id)
    if len(list_team_users(agency_id)) >= MAX_USER_COUNT:
        raise ConflictError(f"agency already has {MAX_USER_COUNT} users", code="team_full")
    user = User(
        agency=agency,
        role=Role(invitation.role),
        name=invitation.name,
        mobile=invitation.mobile,
        email=invitation.email,
    )
    add_user(user)
    text = (
        f'{agency.name} added you to Safardesk. Open the app and tap "Forgot password?" to set your password.'
    )
    queue_sms(user.mobile, text, template_name="team_invitation")
    queue_email(user.email, f"Join {agency.name} on Safardesk", text, reply_to=agency.email)
    db.session.commit()
    return user


def _get_managed_user(agency_id: UUID, user_id: UUID) -> User:
    user = get_row(User, user_id, agency_id=agency_id)
    if user.removed_at:
        raise NotFoundError(f"user {user_id} was removed")
    if user.role is Role.OWNER:
        raise ConflictError("a user with role=owner cannot be changed or removed", code="owner_immutable")
    return user


def change_user(agency_id: UUID, user_id: UUID, change: TeamUserChange) -> User:
    user = _get_managed_user(agency_id, user_id)
    user.name = change.name
    user.role = Role(change.role)
    emit_after_commit(agency_id, "agency:updated", {})
    db.session.commit()
    return user


def deactivate_user(user: User) -> None:
    """End the user's access. The row stays, since bookings refer to it. The caller commits."""
    user.removed_at = get_now()
    user.password_hash = None
    revoke_sessions(UserSession.user_id == user.id)


def remove_user(agency_id: UUID, user_id: UUID) -> None:
    deactivate_user(_get_managed_user(agency_id, user_id))
    db.session.commit()
