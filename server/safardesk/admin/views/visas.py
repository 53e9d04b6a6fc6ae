from collections.abc import Callable

from flask_wtf.file import FileRequired, FileSize, MultipleFileField
from markupsafe import Markup
from sqlalchemy import ColumnElement, and_, or_

from safardesk.admin.cells import (
    format_label,
    format_time,
    render_agency_link,
    render_record_link,
    render_state,
)
from safardesk.admin.forms import ReasonForm, SharedReasonForm
from safardesk.admin.records import Action, RecordView
from safardesk.bookings.models import Booking, Traveller
from safardesk.core.errors import ApiError, InvalidFieldsError
from safardesk.integrations.supplier.orders import OrderState
from safardesk.inventory.models import InventoryOrder
from safardesk.products.visas import applications
from safardesk.products.visas.models import VisaApplication
from safardesk.products.visas.schemas import PENDING_STATES, VisaState
from safardesk.uploads.models import Upload
from safardesk.uploads.service import MAX_UPLOAD_BYTES

MAX_VISA_REQUEST_BYTES = 4 * MAX_UPLOAD_BYTES


class VisaFilesForm(ReasonForm):
    files = MultipleFileField(
        "Visa files",
        [FileRequired("Choose the visa."), FileSize(MAX_UPLOAD_BYTES, message="A file is over 15 MB.")],
        description="PDFs or photos: one for all travellers, or one each. The agency sees their names.",
    )


def attach_visa_files(application: VisaApplication, form: VisaFilesForm) -> None:
    try:
        applications.issue_visa(application.id, form.files.data, expected_state=application.state)
    except InvalidFieldsError as error:
        raise ApiError("each file must be a complete PDF, or a JPEG, PNG or HEIC photo") from error


def get_shown_state(application: VisaApplication) -> str:
    return "cancelled" if application.order.state is OrderState.CANCELLED else application.state


def create_state_check(state: VisaState) -> Callable[[VisaApplication], bool]:
    return lambda application: get_shown_state(application) == state


def describe_visa(application: VisaApplication) -> str:
    details = applications.get_order_details(application.order)
    return f"{details.stay_day_count} days, {'multiple' if details.is_multiple_entry else 'single'} entry"


def format_traveller_name(traveller: Traveller) -> str:
    return f"{traveller.index + 1}. {traveller.first_name} {traveller.last_name}".strip()


def render_travellers(application: VisaApplication) -> Markup:
    return Markup("<br>").join(
        f"{format_traveller_name(traveller)} · {traveller.gender} · born {traveller.dob:%d %b %Y} · "
        f"{traveller.nationality} passport {traveller.passport_no}, "
        f"expires {traveller.passport_expiry:%d %b %Y}"
        for traveller in application.booking.travellers
        # A deleted traveller has none.
        if traveller.passport_no
    )


class VisaApplicationView(RecordView[VisaApplication]):
    title = "Visa applications"
    slug = "visa_applications"
    model = VisaApplication
    queue_condition = and_(
        VisaApplication.state.in_(PENDING_STATES),
        VisaApplication.order.has(InventoryOrder.state == OrderState.CONFIRMED),
    )
    search_hint = "Application number, booking reference or country"
    columns = {
        "Application": lambda application: application.order.pnr,
        "Visa": lambda application: application.booking.title,
        "Agency": lambda application: render_agency_link(application.agency_id),
        "Delivery": lambda application: format_label(application.speed),
        "Expected": lambda application: (
            f"{applications.get_order_details(application.order).expected_date:%d %b %Y}"
        ),
        "State": lambda application: render_state(get_shown_state(application)),
    }
    details = {
        "Type": describe_visa,
        "Travel date": lambda application: f"{application.booking.travel_date:%d %b %Y}",
        "Submitted": lambda application: format_time(application.created_at),
        "Booking": lambda application: render_record_link(
            application.booking.reference, "admin_bookings", application.booking_id
        ),
        "Travellers": render_travellers,
        "Contact": lambda application: application.booking.contact_mobile,
        "Rejection reason": lambda application: (
            applications.get_order_details(application.order).rejection_reason
        ),
    }
    actions = [
        Action(
            "review",
            "Start the review",
            lambda application, _form: applications.start_review(application.id),
            is_available=create_state_check(VisaState.SUBMITTED),
            description="Check the documents first. The agency cannot cancel after this.",
        ),
        Action(
            "issue",
            "Issue the visa",
            attach_visa_files,
            form_class=VisaFilesForm,
            is_available=create_state_check(VisaState.IN_REVIEW),
            max_request_bytes=MAX_VISA_REQUEST_BYTES,
        ),
        Action(
            "replace",
            "Replace the visa files",
            attach_visa_files,
            form_class=VisaFilesForm,
            is_available=create_state_check(VisaState.ISSUED),
            max_request_bytes=MAX_VISA_REQUEST_BYTES,
        ),
        Action(
            "reject",
            "Reject",
            lambda application, form: applications.reject_application(application.id, form.reason.data),
            form_class=SharedReasonForm,
            is_available=create_state_check(VisaState.IN_REVIEW),
            description="Nothing is refunded.",
            is_destructive=True,
        ),
    ]

    def build_search_condition(self, text: str) -> ColumnElement[bool]:
        columns = (Booking.pnr, Booking.reference, Booking.title)
        return VisaApplication.booking.has(
            or_(*(column.icontains(text, autoescape=True) for column in columns))
        )

    def list_uploads(self, row: VisaApplication) -> dict[str, Upload | None]:
        uploads: dict[str, Upload | None] = {
            f"{format_traveller_name(traveller)}: {format_label(kind)}": upload
            for traveller, kind, upload in applications.list_documents(row)
        }
        for number, upload in enumerate(applications.list_visa_uploads(row), start=1):
            uploads[f"Visa {number}"] = upload
        return uploads
