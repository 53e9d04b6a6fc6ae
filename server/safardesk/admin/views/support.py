from safardesk.admin.cells import (
    format_label,
    format_time,
    render_agency_link,
    render_record_link,
    render_state,
)
from safardesk.admin.forms import ReasonForm, create_text_field
from safardesk.admin.records import Action, RecordView
from safardesk.support.models import SupportRequest
from safardesk.support.service import answer_support_request
from safardesk.uploads.models import Upload


class ReplyForm(ReasonForm):
    reason = create_text_field(
        "Reply", max_length=2000, description="The agency sees this, and gets it by e-mail."
    )


class SupportRequestView(RecordView[SupportRequest]):
    title = "Support requests"
    slug = "support_requests"
    model = SupportRequest
    queue_condition = SupportRequest.answered_at.is_(None)
    columns = {
        "Topic": lambda request: format_label(request.reason),
        "Booking": lambda request: render_record_link(
            request.booking.reference, "admin_bookings", request.booking_id
        ),
        "Agency": lambda request: render_agency_link(request.agency_id),
        "Asked": lambda request: format_time(request.created_at),
        "State": lambda request: render_state("resolved" if request.answered_at else "open"),
    }
    details = {"Message": lambda request: request.message, "Reply": lambda request: request.reply}
    actions = [
        Action(
            "answer",
            "Answer",
            lambda request, form: answer_support_request(request.id, form.reason.data),
            form_class=ReplyForm,
            is_available=lambda request: request.answered_at is None,
            description="To pay a refund that the supplier granted, also post a ledger adjustment.",
        ),
    ]

    def list_uploads(self, row: SupportRequest) -> dict[str, Upload | None]:
        return {"Attachment": row.attachment}
