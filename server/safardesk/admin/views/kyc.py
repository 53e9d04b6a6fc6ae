from safardesk.accounts.kyc import approve_kyc, reject_kyc
from safardesk.accounts.models import KycReviewState, KycSubmission
from safardesk.admin.cells import format_time, render_agency_link, render_state
from safardesk.admin.forms import SharedReasonForm
from safardesk.admin.records import Action, RecordView
from safardesk.uploads.models import Upload


def is_in_review(submission: KycSubmission) -> bool:
    return submission.state is KycReviewState.IN_REVIEW


class KycView(RecordView[KycSubmission]):
    title = "KYC reviews"
    slug = "kyc"
    model = KycSubmission
    queue_condition = KycSubmission.state == KycReviewState.IN_REVIEW
    columns = {
        "Agency": lambda submission: submission.agency.name,
        "PAN": lambda submission: submission.pan,
        "GSTIN": lambda submission: submission.gstin or "Not registered",
        "Submitted": lambda submission: format_time(submission.created_at),
        "State": lambda submission: render_state(submission.state),
    }
    details = {
        "Address": lambda submission: submission.agency.address,
        "Rejection reason": lambda submission: submission.rejection_reason,
        "Account": lambda submission: render_agency_link(submission.agency_id),
    }
    actions = [
        Action(
            "approve",
            "Approve",
            lambda submission, _form: approve_kyc(submission.id),
            is_available=is_in_review,
            description="The agency can book at once. Check that the numbers match the documents.",
        ),
        Action(
            "reject",
            "Reject",
            lambda submission, form: reject_kyc(submission.id, form.reason.data),
            form_class=SharedReasonForm,
            is_available=is_in_review,
            description="The owner is asked to upload the documents again.",
            is_destructive=True,
        ),
    ]

    def list_uploads(self, row: KycSubmission) -> dict[str, Upload | None]:
        return {"PAN card": row.pan_upload, "GST certificate": row.gst_upload}
