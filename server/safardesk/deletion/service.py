"""An owner's request deletes the agency, and any other user's deletes that user."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from safardesk.accounts.agencies import lock_agency
from safardesk.accounts.models import Role, User
from safardesk.accounts.passwords import is_password_correct
from safardesk.bookings.locking import lock_holds
from safardesk.core.clock import get_now
from safardesk.core.database import get_row, lock_row
from safardesk.core.errors import ConflictError, InvalidFieldsError
from safardesk.core.jobs import Job, schedule_job
from safardesk.deletion.blockers import list_blockers
from safardesk.deletion.erasure import anonymize_agency, anonymize_user, erase_agency_files
from safardesk.deletion.models import DeletionRequest, DeletionScope, DeletionState
from safardesk.extensions import db
from safardesk.messages.service import queue_email

CHECK_INTERVAL = timedelta(hours=1)


class DeletionBlockedError(ConflictError):
    code = "deletion_blocked"


def find_waiting_request(user: User) -> DeletionRequest | None:
    return db.session.scalar(select(DeletionRequest).filter_by(user_id=user.id, state=DeletionState.WAITING))


def build_request(user: User) -> DeletionRequest:
    scope = DeletionScope.AGENCY if user.role is Role.OWNER else DeletionScope.USER
    return DeletionRequest(id=uuid4(), agency_id=user.agency_id, user_id=user.id, scope=scope)


def request_deletion(user: User, password: str) -> None:
    if not is_password_correct(user.password_hash, password):
        raise InvalidFieldsError({"password": "wrong_password"})
    lock_agency(user.agency_id)
    if find_waiting_request(user) is None:
        request = build_request(user)
        db.session.add(request)
        schedule_job(request)
    db.session.commit()


def withdraw_deletion(user: User) -> None:
    lock_agency(user.agency_id)
    if request := find_waiting_request(user):
        request.state = DeletionState.WITHDRAWN
    db.session.commit()


def complete_deletion(request_id: UUID) -> None:
    """Anonymise the data of a waiting request, or raise DeletionBlockedError. A job erases the files."""
    agency_id = get_row(DeletionRequest, request_id).agency_id
    lock_holds(agency_id)
    lock_agency(agency_id)
    request = lock_row(DeletionRequest, request_id)
    if request.state is not DeletionState.WAITING:
        return
    if blockers := list_blockers(request):
        raise DeletionBlockedError(f"deletion waits for {', '.join(blockers)}")
    user = get_row(User, request.user_id)
    if user.email:
        body = "Your personal data was deleted. We keep only the financial records that the law requires."
        queue_email(user.email, "Your Safardesk account was deleted", body)
    if request.scope is DeletionScope.AGENCY:
        anonymize_agency(request.agency_id)
    else:
        anonymize_user(user)
    request.state = DeletionState.COMPLETED
    request.completed_at = get_now()
    schedule_job(request)
    db.session.commit()


def advance_deletion(request_id: UUID) -> datetime | None:
    request = get_row(DeletionRequest, request_id)
    if request.state is DeletionState.COMPLETED and request.scope is DeletionScope.AGENCY:
        erase_agency_files(request.agency_id)
    try:
        complete_deletion(request_id)
    except DeletionBlockedError:
        return get_now() + CHECK_INTERVAL
    return None


DELETION_JOB = Job(DeletionRequest, advance_deletion, queue="default")
