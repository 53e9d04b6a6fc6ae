from uuid import UUID

from safardesk.accounts.models import Agency, KycStatus
from safardesk.core.database import lock_row
from safardesk.core.errors import ForbiddenError


def lock_agency(agency_id: UUID) -> Agency:
    """Take the lock that serialises an agency's money. It comes before every other row lock."""
    return lock_row(Agency, agency_id)


def require_active_agency(agency: Agency) -> None:
    if agency.kyc_status is not KycStatus.ACTIVE:
        code = "kyc_pending" if agency.kyc_status is KycStatus.PENDING_KYC else "agency_suspended"
        raise ForbiddenError(f"agency has kyc_status={agency.kyc_status}, expected active", code=code)
