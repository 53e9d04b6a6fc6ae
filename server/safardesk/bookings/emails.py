"""E-mails a document that the app rendered, in the agency's name."""

from uuid import UUID

from safardesk.accounts.agencies import require_active_status
from safardesk.accounts.models import User
from safardesk.bookings.listing import TICKETED_STATUSES
from safardesk.bookings.queries import get_booking
from safardesk.core.errors import InvalidFieldsError, InvalidTransitionError
from safardesk.core.fields import Email
from safardesk.core.schema import Schema
from safardesk.extensions import db
from safardesk.messages.service import queue_email
from safardesk.uploads.service import get_agency_upload


class ConfirmationEmailRequest(Schema):
    recipient: Email
    upload_id: UUID


def send_confirmation_email(user: User, booking_id: UUID, request: ConfirmationEmailRequest) -> None:
    agency = user.agency
    require_active_status(agency.kyc_status)
    booking = get_booking(agency.id, booking_id)
    if booking.status not in TICKETED_STATUSES:
        raise InvalidTransitionError(f"booking {booking_id} has status={booking.status}, expected confirmed")
    upload = get_agency_upload(agency.id, request.upload_id, path="uploadId")
    if upload.content_type != "application/pdf":
        raise InvalidFieldsError({"uploadId": "not_pdf"})

    trip = f"{booking.title}, {booking.travel_date:%a, %d %b %Y}"
    # A confirmed visa booking may be undecided or rejected.
    state = (booking.product_state or "confirmed").replace("_", " ")
    paragraphs = [
        "Hello,",
        f"Your booking is {state}: {trip}. Its confirmation number is {booking.pnr or booking.reference}.",
        "Please check the names and dates in the attached document, and reply to us if anything is wrong.",
        "\n".join(line for line in (agency.name, agency.phone) if line),
    ]
    queue_email(
        request.recipient,
        f"Booking {state}: {trip}",
        "\n\n".join(paragraphs),
        sender_name=agency.name,
        reply_to=agency.email or user.email,
        attachment=upload,
    )
    db.session.commit()
