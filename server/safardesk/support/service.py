from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from safardesk.accounts.agencies import lock_agency
from safardesk.accounts.models import User
from safardesk.bookings.queries import get_booking
from safardesk.bookings.transitions import emit_booking_updated
from safardesk.core.clock import get_now
from safardesk.core.database import lock_row
from safardesk.core.errors import ConflictError, InvalidTransitionError
from safardesk.core.idempotency import RequestIdentity, find_replayed_row
from safardesk.extensions import db
from safardesk.messages.service import queue_email
from safardesk.support.models import SupportRequest
from safardesk.support.schemas import NewSupportRequest
from safardesk.uploads.service import get_agency_upload

MAX_OPEN_COUNT_PER_BOOKING = 5


def list_support_requests(agency_id: UUID, booking_id: UUID) -> Sequence[SupportRequest]:
    statement = select(SupportRequest).filter_by(booking_id=get_booking(agency_id, booking_id).id)
    return db.session.scalars(statement.order_by(SupportRequest.created_at.desc())).all()


def create_support_request(
    user: User, booking_id: UUID, request: NewSupportRequest, identity: RequestIdentity
) -> SupportRequest:
    lock_agency(user.agency_id)
    if support_request := find_replayed_row(SupportRequest, identity):
        return support_request
    earlier_requests = list_support_requests(user.agency_id, booking_id)
    if sum(earlier.answered_at is None for earlier in earlier_requests) >= MAX_OPEN_COUNT_PER_BOOKING:
        message = f"a booking may have {MAX_OPEN_COUNT_PER_BOOKING} open support requests"
        raise ConflictError(message, code="too_many_support_requests")
    if request.attachment_id:
        get_agency_upload(user.agency_id, request.attachment_id, path="attachmentId")

    support_request = SupportRequest(
        id=identity.resource_id,
        request_hash=identity.request_hash,
        agency_id=user.agency_id,
        booking_id=booking_id,
        user_id=user.id,
        **dict(request),
    )
    db.session.add(support_request)
    db.session.commit()
    return support_request


def answer_support_request(support_request_id: UUID, reply: str) -> None:
    """Record the reply and e-mail it to the user who asked. The caller commits."""
    support_request = lock_row(SupportRequest, support_request_id)
    if support_request.answered_at:
        raise InvalidTransitionError(f"support request {support_request_id} is already answered")
    support_request.reply = reply
    support_request.answered_at = get_now()
    emit_booking_updated(support_request.booking)
    user = db.session.get_one(User, support_request.user_id)
    if user.removed_at is None:
        queue_email(user.email, f"Our reply about booking {support_request.booking.reference}", reply)
