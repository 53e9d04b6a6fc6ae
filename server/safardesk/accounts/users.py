from sqlalchemy import or_, select
from sqlalchemy.exc import IntegrityError

from safardesk.accounts.models import User
from safardesk.core.errors import InvalidFieldsError
from safardesk.extensions import db


def find_user(identifier: str) -> User | None:
    """Return the user who signs in with this mobile number or e-mail address."""
    is_match = or_(User.mobile == identifier, User.email == identifier)
    return db.session.scalar(select(User).where(is_match, User.removed_at.is_(None)))


def add_user(user: User) -> None:
    """Insert `user`. If its mobile number or e-mail address is in use, roll back and raise a 422."""
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError:
        db.session.rollback()
        field_name = "mobile" if find_user(user.mobile) else "email"
        raise InvalidFieldsError({field_name: f"{field_name}_taken"}) from None
