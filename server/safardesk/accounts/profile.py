from safardesk.accounts.kyc import find_latest_submission
from safardesk.accounts.models import Agency, KycReviewState, KycStatus, User
from safardesk.accounts.schemas import AgencyResponse, ProfileResponse, UserResponse


def describe_agency(agency: Agency) -> AgencyResponse:
    review_state, rejection_reason = KycReviewState.APPROVED, None
    if agency.kyc_status is KycStatus.PENDING_KYC:
        submission = find_latest_submission(agency.id)
        review_state = submission.state if submission else KycReviewState.NOT_SUBMITTED
        rejection_reason = submission.rejection_reason if submission else None
    return AgencyResponse(
        id=agency.id,
        name=agency.name,
        kyc_status=agency.kyc_status,
        kyc_review_state=review_state,
        kyc_rejection_reason=rejection_reason,
        gstin=agency.gstin,
        pan=agency.pan,
    )


def describe_profile(user: User) -> ProfileResponse:
    return ProfileResponse(user=UserResponse.model_validate(user), agency=describe_agency(user.agency))
