"""An agency submits its PAN and GST documents, and an admin user reviews them."""

from uuid import UUID

from sqlalchemy import select

from safardesk.accounts.agencies import lock_agency, queue_owner_email
from safardesk.accounts.models import Agency, KycReviewState, KycStatus, KycSubmission
from safardesk.accounts.schemas import KycRequest
from safardesk.core.database import get_row
from safardesk.core.errors import InvalidFieldsError, InvalidTransitionError
from safardesk.core.events import emit_after_commit
from safardesk.core.fields import PAN_PATTERN
from safardesk.extensions import db
from safardesk.uploads.service import get_agency_upload


def find_latest_submission(agency_id: UUID) -> KycSubmission | None:
    statement = select(KycSubmission).filter_by(agency_id=agency_id)
    return db.session.scalar(statement.order_by(KycSubmission.created_at.desc()).limit(1))


def require_matching_state(gstin: str | None, state_code: str) -> None:
    if gstin and gstin[:2] != state_code:
        raise InvalidFieldsError({"stateCode": "state_gstin_mismatch"})


def _validate_gst_details(request: KycRequest, gstin: str) -> None:
    # A government body's GSTIN holds a TAN in place of the PAN.
    embedded_id = gstin[2:12]
    if PAN_PATTERN.fullmatch(embedded_id) and embedded_id != request.pan:
        raise InvalidFieldsError({"gstin": "gstin_pan_mismatch"})
    if request.gst_upload_id is None:
        raise InvalidFieldsError({"gstUploadId": "missing"})
    require_matching_state(gstin, request.state_code)


def submit_kyc(agency_id: UUID, request: KycRequest) -> None:
    """Queue the documents for review. They replace a submission that is still in review."""
    if request.gstin:
        _validate_gst_details(request, request.gstin)
    agency = lock_agency(agency_id)
    if agency.kyc_status is not KycStatus.PENDING_KYC:
        raise InvalidTransitionError(f"agency has kyc_status={agency.kyc_status}, expected pending_kyc")
    submission = KycSubmission(
        agency_id=agency_id,
        pan=request.pan,
        gstin=request.gstin,
        pan_upload=get_agency_upload(agency_id, request.pan_upload_id, path="panUploadId"),
    )
    if request.gstin and request.gst_upload_id:
        submission.gst_upload = get_agency_upload(agency_id, request.gst_upload_id, path="gstUploadId")
    # A new row, so that an admin user who has the old documents open cannot approve these.
    previous_submission = find_latest_submission(agency_id)
    if previous_submission and previous_submission.state is KycReviewState.IN_REVIEW:
        db.session.delete(previous_submission)
    db.session.add(submission)
    agency.address = request.address.strip()
    agency.state_code = request.state_code
    db.session.commit()


def _lock_submission_in_review(submission_id: UUID) -> tuple[Agency, KycSubmission]:
    submission = get_row(KycSubmission, submission_id)
    agency = lock_agency(submission.agency_id)
    db.session.expire(submission)
    submission = get_row(KycSubmission, submission_id)
    if submission.state is not KycReviewState.IN_REVIEW:
        raise InvalidTransitionError(f"KYC submission has state={submission.state}, expected in_review")
    emit_after_commit(agency.id, "agency:updated", {})
    return agency, submission


def approve_kyc(submission_id: UUID) -> None:
    agency, submission = _lock_submission_in_review(submission_id)
    submission.state = KycReviewState.APPROVED
    agency.kyc_status = KycStatus.ACTIVE
    agency.pan = submission.pan
    agency.gstin = submission.gstin
    queue_owner_email(agency, "Your agency is approved", f"{agency.name} is verified. You can start booking.")
    db.session.commit()


def reject_kyc(submission_id: UUID, reason: str) -> None:
    agency, submission = _lock_submission_in_review(submission_id)
    submission.state = KycReviewState.REJECTED
    submission.rejection_reason = reason
    body = f"We could not verify {agency.name}: {reason}\n\nOpen Safardesk to upload your documents again."
    queue_owner_email(agency, "Please upload your documents again", body)
    db.session.commit()
