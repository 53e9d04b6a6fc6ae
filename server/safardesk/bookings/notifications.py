"""Tells a booking's user, by SMS and e-mail, what happened while the app may be closed."""

from sqlalchemy import select

from safardesk.accounts.models import Role, User
from safardesk.bookings.changes.models import BookingChange
from safardesk.bookings.models import Booking
from safardesk.core.money import format_paise
from safardesk.extensions import db
from safardesk.integrations.supplier.orders import ChangeKind
from safardesk.messages.service import queue_email, queue_sms

CHANGE_LABELS = {
    ChangeKind.CANCEL: "cancellation",
    ChangeKind.REISSUE: "reissue",
    ChangeKind.MODIFY: "change",
}


def notify_booking_failed(booking: Booking) -> None:
    if booking.group.is_atomic:
        text = "could not be confirmed. Its whole package is being refunded to your balance."
        notify_user(booking, "package_failed", "Package failed", text)
    else:
        text = f"could not be confirmed. {format_paise(booking.payable_paise)} is back in your balance."
        notify_user(booking, "booking_failed", "Booking failed", text)


def notify_supplier_cancellation(booking: Booking, change: BookingChange) -> None:
    text = f"was cancelled by the supplier. Refund: {format_paise(change.refund_paise)}."
    notify_user(booking, "booking_cancelled", "Booking cancelled by the supplier", text)


def notify_schedule_change(booking: Booking) -> None:
    text = "has new timings. Open it in Safardesk and tell your customer."
    notify_user(booking, "schedule_changed", "Schedule change", text)


def notify_change_rejected(booking: Booking, change: BookingChange) -> None:
    text = f"stands as it was: the supplier refused the {CHANGE_LABELS[change.kind]}."
    notify_user(booking, "change_rejected", "Change refused", text)


def notify_user(booking: Booking, template_name: str, subject: str, predicate: str) -> None:
    """If the booking's user has left the agency, its owner is told."""
    users = select(User).filter_by(agency_id=booking.agency_id, removed_at=None)
    user = db.session.scalar(users.filter_by(id=booking.user_id)) or db.session.scalar(
        users.filter_by(role=Role.OWNER)
    )
    if user is None:
        return
    text = f"Booking {booking.reference}, {booking.title} on {booking.travel_date:%d %b}, {predicate}"
    queue_sms(user.mobile, text, template_name=template_name)
    queue_email(user.email, f"{subject}: {booking.reference}", text)
