from collections.abc import Callable
from uuid import UUID

from markupsafe import Markup

from safardesk.admin.cells import (
    format_label,
    format_time,
    render_agency_link,
    render_record_link,
    render_state,
)
from safardesk.admin.forms import ReasonForm, create_text_field
from safardesk.admin.records import Action, RecordView
from safardesk.bookings.changes.models import BookingChange
from safardesk.bookings.changes.resolution import resolve_as_applied, resolve_as_refunded, resolve_as_rejected
from safardesk.bookings.models import Booking, BookingStatus
from safardesk.bookings.resolution import resolve_as_confirmed, resolve_as_failed
from safardesk.extensions import db
from safardesk.reconciliation.models import CaseKind, ReconciliationCase
from safardesk.reconciliation.service import close_case
from safardesk.wallet.settlement import find_top_up, settle_from_gateway

PAYMENT_KINDS = {CaseKind.WEBHOOK_MISSING, CaseKind.PAYMENT_MISMATCH}
PENDING_BOOKING_KINDS = {CaseKind.CONFIRM_UNRESOLVED, CaseKind.COMPENSATION_FAILED}
PENDING_CHANGE_KINDS = {CaseKind.CHANGE_UNRESOLVED, CaseKind.REFUND_OVERDUE}


class PnrForm(ReasonForm):
    pnr = create_text_field("PNR or voucher number", max_length=40)


def find_booking(case: ReconciliationCase) -> Booking | None:
    """Return the case's booking, or the booking of its change."""
    try:
        subject_id = UUID(case.subject_reference)
    except ValueError:
        return None
    change = db.session.get(BookingChange, subject_id)
    return db.session.get(Booking, change.booking_id if change else subject_id)


def render_subject(case: ReconciliationCase) -> Markup | str:
    booking = find_booking(case)
    return (
        render_record_link(booking.reference, "admin_bookings", booking.id)
        if booking
        else case.subject_reference
    )


def is_open(case: ReconciliationCase) -> bool:
    return case.resolved_at is None


def is_payment_case(case: ReconciliationCase) -> bool:
    return is_open(case) and case.kind in PAYMENT_KINDS and find_top_up(case.subject_reference) is not None


def has_pending_booking(case: ReconciliationCase) -> bool:
    booking = find_booking(case) if is_open(case) and case.kind in PENDING_BOOKING_KINDS else None
    return booking is not None and booking.status is BookingStatus.PENDING_PAYMENT


def record_resolution(case: ReconciliationCase, form: ReasonForm) -> None:
    close_case(case.kind, case.subject_reference, form.reason.data)


def confirm_booking(case: ReconciliationCase, form: PnrForm) -> None:
    resolve_as_confirmed(UUID(case.subject_reference), form.pnr.data.upper())
    record_resolution(case, form)


def refund_booking(case: ReconciliationCase, form: ReasonForm) -> None:
    resolve_as_failed(UUID(case.subject_reference))
    record_resolution(case, form)


def create_change_action(
    name: str, label: str, kind: CaseKind, resolve_change: Callable[[UUID], None], description: str
) -> Action:
    def run_action(case: ReconciliationCase, form: ReasonForm) -> None:
        # First, so that the case keeps the admin user's reason as its resolution.
        record_resolution(case, form)
        resolve_change(UUID(case.subject_reference))

    return Action(
        name,
        label,
        run_action,
        is_available=lambda case: is_open(case) and case.kind is kind,
        description=description,
    )


class CaseView(RecordView[ReconciliationCase]):
    title = "Reconciliation cases"
    slug = "cases"
    model = ReconciliationCase
    queue_condition = ReconciliationCase.resolved_at.is_(None)
    columns = {
        "Kind": lambda case: format_label(case.kind),
        "Agency": lambda case: render_agency_link(case.agency_id),
        "Description": lambda case: case.description,
        "Opened": lambda case: format_time(case.created_at),
        "State": lambda case: render_state("open" if is_open(case) else "resolved"),
    }
    details = {
        "Subject": render_subject,
        "Resolved": lambda case: format_time(case.resolved_at),
        "Resolution": lambda case: case.resolution,
    }
    actions = [
        Action(
            "credit",
            "Credit the payment",
            lambda case, form: settle_from_gateway(UUID(case.subject_reference), form.reason.data),
            is_available=is_payment_case,
            description="Asks the gateway what it captured, and credits that amount once.",
        ),
        Action(
            "confirm",
            "Mark as confirmed",
            confirm_booking,
            form_class=PnrForm,
            is_available=lambda case: case.kind is CaseKind.CONFIRM_UNRESOLVED and has_pending_booking(case),
            description="Use this when the supplier says that the ticket was issued.",
        ),
        Action(
            "refund",
            "Fail and refund",
            refund_booking,
            is_available=has_pending_booking,
            description="Use this only when the supplier says that no ticket exists.",
            is_destructive=True,
        ),
        create_change_action(
            "apply_change",
            "Mark the change as applied",
            CaseKind.CHANGE_UNRESOLVED,
            resolve_as_applied,
            "Use this when the supplier says that it made the change.",
        ),
        create_change_action(
            "reject_change",
            "Reject the change",
            CaseKind.CHANGE_UNRESOLVED,
            resolve_as_rejected,
            "Refunds its debit. Use this only when the supplier says that the booking is unchanged.",
        ),
        create_change_action(
            "credit_refund",
            "Credit the refund",
            CaseKind.REFUND_OVERDUE,
            resolve_as_refunded,
            "Credits the agency now. A later report from the supplier credits nothing more.",
        ),
        Action(
            "close",
            "Close with a note",
            record_resolution,
            # Closing alone would leave the agency's money on a booking with no outcome.
            is_available=lambda case: (
                is_open(case) and not has_pending_booking(case) and case.kind not in PENDING_CHANGE_KINDS
            ),
            description="Moves no money. If some must move, post a correction on the agency's page.",
        ),
    ]
