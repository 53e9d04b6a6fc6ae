from uuid import UUID

from sqlalchemy import select

from safardesk.accounts.models import Agency, KycStatus, Role, User
from safardesk.core.database import lock_row
from safardesk.core.errors import ForbiddenError, InvalidTransitionError
from safardesk.core.events import emit_after_commit
from safardesk.extensions import db
from safardesk.messages.service import queue_email


def lock_agency(agency_id: UUID) -> Agency:
    """Take the lock that serialises an agency's money. It comes before every other row lock."""
    return lock_row(Agency, agency_id)


def require_active_status(kyc_status: KycStatus) -> None:
    if kyc_status is not KycStatus.ACTIVE:
        code = "kyc_pending" if kyc_status is KycStatus.PENDING_KYC else "agency_suspended"
        raise ForbiddenError(f"agency has kyc_status={kyc_status}, expected active", code=code)


def queue_owner_email(agency: Agency, subject: str, body: str) -> None:
    owner_emails = select(User.email).filter_by(agency_id=agency.id, role=Role.OWNER, removed_at=None)
    for email in db.session.scalars(owner_emails).all():
        queue_email(email, subject, body)


def _move_agency(agency_id: UUID, expected_status: KycStatus, new_status: KycStatus) -> None:
    agency = lock_agency(agency_id)
    if agency.kyc_status is not expected_status:
        raise InvalidTransitionError(f"agency has kyc_status={agency.kyc_status}, expected {expected_status}")
    agency.kyc_status = new_status
    emit_after_commit(agency_id, "agency:updated", {})
    db.session.commit()


def suspend_agency(agency_id: UUID) -> None:
    _move_agency(agency_id, KycStatus.ACTIVE, KycStatus.SUSPENDED)


def reactivate_agency(agency_id: UUID) -> None:
    _move_agency(agency_id, KycStatus.SUSPENDED, KycStatus.ACTIVE)


def set_credit_limit(agency_id: UUID, credit_limit_paise: int) -> None:
    lock_agency(agency_id).credit_limit_paise = credit_limit_paise
    emit_after_commit(agency_id, "wallet:updated", {})
    db.session.commit()
