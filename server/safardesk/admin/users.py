"""Admin users, who sign in with a password and a TOTP code."""

import hmac
from uuid import UUID

from pyotp import TOTP
from sqlalchemy import select

from safardesk.accounts.passwords import hash_password, is_password_correct
from safardesk.admin.models import AdminUser
from safardesk.core.clock import get_now
from safardesk.core.database import lock_row
from safardesk.extensions import db

# A code of the previous or next time step is accepted too, for clock drift.
TOTP_STEP_OFFSETS = (0, -1, 1)


def find_admin_user(email: str) -> AdminUser | None:
    return db.session.scalar(select(AdminUser).filter_by(email=email.strip().lower()))


def save_admin_user(email: str, password: str, totp_secret: str) -> AdminUser:
    """Create the admin user, or replace their credentials and end their sessions."""
    admin_user = find_admin_user(email) or AdminUser(email=email.strip().lower(), session_version=0)
    admin_user.password_hash = hash_password(password)
    admin_user.totp_secret = totp_secret
    admin_user.is_enabled = True
    db.session.add(admin_user)
    end_admin_sessions(admin_user)
    return admin_user


def end_admin_sessions(admin_user: AdminUser) -> None:
    admin_user.session_version += 1
    db.session.commit()


def load_admin_user(login_id: str) -> AdminUser | None:
    admin_user = db.session.get(AdminUser, UUID(login_id.partition(":")[0]))
    return admin_user if admin_user and admin_user.is_enabled and admin_user.get_id() == login_id else None


def _consume_totp_code(admin_user_id: UUID, code: str) -> bool:
    admin_user = lock_row(AdminUser, admin_user_id)
    totp = TOTP(admin_user.totp_secret)
    for offset in TOTP_STEP_OFFSETS:
        step = totp.timecode(get_now()) + offset
        is_match = hmac.compare_digest(totp.generate_otp(step).encode(), code.replace(" ", "").encode())
        if is_match and step > admin_user.last_totp_step:
            admin_user.last_totp_step = step
            db.session.commit()
            return True
    return False


def authenticate_admin_user(email: str, password: str, code: str) -> AdminUser | None:
    admin_user = find_admin_user(email)
    is_correct = is_password_correct(admin_user.password_hash if admin_user else None, password)
    if admin_user and admin_user.is_enabled and is_correct and _consume_totp_code(admin_user.id, code):
        return admin_user
    return None
