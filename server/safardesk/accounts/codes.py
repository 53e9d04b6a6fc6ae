"""Six-digit codes, sent by SMS. A subject (a registration or a user) has one code at a time."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from safardesk.accounts.models import OneTimeCode
from safardesk.config import get_settings
from safardesk.core.clock import get_now
from safardesk.core.database import add_row_lock
from safardesk.core.errors import ApiError
from safardesk.extensions import db
from safardesk.messages.service import queue_sms

CODE_LIFETIME = timedelta(minutes=5)
MAX_ATTEMPT_COUNT = 5


class InvalidCodeError(ApiError):
    """The same for every cause, so that it does not reveal whether a code was ever sent."""

    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("code is wrong, expired or out of attempts")


def _hash_code(subject_id: UUID, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed in a second.
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{subject_id}:{code}".encode(), "sha256").hexdigest()


def send_code(subject_id: UUID, mobile: str) -> None:
    """Replace the subject's code with a new one, and queue its SMS. The caller commits."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(subject_id, code),
        "expires_at": get_now() + CODE_LIFETIME,
        "attempt_count": 0,
    }
    statement = insert(OneTimeCode).values(subject_id=subject_id, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["subject_id"], set_=values))
    text = f"{code} is your Safardesk code. It is valid for 5 minutes. Do not share it."
    queue_sms(mobile, text, template_name="one_time_code", lifetime=CODE_LIFETIME)


def consume_code(subject_id: UUID, code: str) -> None:
    """Delete the subject's code if `code` matches it. Otherwise commit the attempt and raise a 400."""
    row = db.session.scalar(add_row_lock(select(OneTimeCode).filter_by(subject_id=subject_id)))
    if row is None or row.expires_at <= get_now() or row.attempt_count >= MAX_ATTEMPT_COUNT:
        raise InvalidCodeError
    if not hmac.compare_digest(row.code_hash, _hash_code(subject_id, code)):
        row.attempt_count += 1
        db.session.commit()
        raise InvalidCodeError
    db.session.delete(row)
