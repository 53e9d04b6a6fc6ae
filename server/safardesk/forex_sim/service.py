from datetime import timedelta
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import func, select

from safardesk.accounts.agencies import lock_agency, require_active_status
from safardesk.accounts.models import User
from safardesk.core.clock import get_india_date
from safardesk.core.database import get_row, lock_row
from safardesk.core.errors import ConflictError, InvalidFieldsError, InvalidTransitionError
from safardesk.core.events import emit_after_commit
from safardesk.core.idempotency import RequestIdentity, find_replayed_row
from safardesk.core.pagination import PageQuery, fetch_page
from safardesk.extensions import db
from safardesk.forex_sim.models import ForexSimKind, ForexSimRequest, ForexSimStatus
from safardesk.forex_sim.schemas import ForexSimPage, NewForexSimRequest
from safardesk.messages.service import queue_email

MAX_WAITING_COUNT = 100
TRAVEL_HORIZON = timedelta(days=366)
FIELDS_BY_KIND = {ForexSimKind.FOREX: {"currency", "amount"}, ForexSimKind.SIM: {"sim_plan"}}
PREVIOUS_STATUSES = {
    ForexSimStatus.DISPATCHED: ForexSimStatus.REQUESTED,
    ForexSimStatus.DELIVERED: ForexSimStatus.DISPATCHED,
    ForexSimStatus.CANCELLED: ForexSimStatus.REQUESTED,
}


def list_requests(agency_id: UUID, query: PageQuery) -> ForexSimPage:
    statement = select(ForexSimRequest).filter_by(agency_id=agency_id)
    requests, next_cursor = fetch_page(statement, ForexSimRequest, query)
    return ForexSimPage(items=requests, next_cursor=next_cursor)


def create_request(user: User, fields: NewForexSimRequest, identity: RequestIdentity) -> ForexSimRequest:
    agency = lock_agency(user.agency_id)
    if request := find_replayed_row(ForexSimRequest, identity):
        return request
    require_active_status(agency.kyc_status)
    if errors := _validate_fields(fields):
        raise InvalidFieldsError(errors)
    waiting_count = select(func.count()).where(
        ForexSimRequest.agency_id == agency.id, ForexSimRequest.status == ForexSimStatus.REQUESTED
    )
    if db.session.scalars(waiting_count).one() >= MAX_WAITING_COUNT:
        message = f"an agency may have {MAX_WAITING_COUNT} requests that await dispatch"
        raise ConflictError(message, code="too_many_forex_sim_requests")

    request = ForexSimRequest(
        id=identity.resource_id,
        request_hash=identity.request_hash,
        agency_id=agency.id,
        user_id=user.id,
        status=ForexSimStatus.REQUESTED,
        **dict(fields),
    )
    db.session.add(request)
    db.session.commit()
    return request


def cancel_request(agency_id: UUID, request_id: UUID) -> ForexSimRequest:
    """Cancel for the agency. A repeated call returns the request as it stands."""
    request = lock_row(ForexSimRequest, get_row(ForexSimRequest, request_id, agency_id=agency_id).id)
    if request.status is not ForexSimStatus.CANCELLED:
        _change_status(request, ForexSimStatus.CANCELLED)
    db.session.commit()
    return request


def advance_request(request_id: UUID, status: ForexSimStatus, note: str | None = None) -> None:
    """Move a request for an admin user, and e-mail the user who made it. The caller commits."""
    request = lock_row(ForexSimRequest, request_id)
    _change_status(request, status)
    request.note = note or request.note
    user = db.session.get_one(User, request.user_id)
    if user.removed_at is None:
        subject = f"Request {request.reference} was {status}"
        queue_email(user.email, subject, f"{subject}. {note or ''}".strip())


def _validate_fields(fields: NewForexSimRequest) -> dict[str, str]:
    errors = {}
    for kind, names in FIELDS_BY_KIND.items():
        for name in names:
            if (getattr(fields, name) is not None) != (kind is fields.kind):
                errors[to_camel(name)] = "missing" if kind is fields.kind else "not_for_this_kind"
    today = get_india_date()
    if not today < fields.travel_date <= today + TRAVEL_HORIZON:
        errors["travelDate"] = "date_too_soon" if fields.travel_date <= today else "date_too_far"
    return errors


def _change_status(request: ForexSimRequest, status: ForexSimStatus) -> None:
    if request.status is not PREVIOUS_STATUSES[status]:
        raise InvalidTransitionError(
            f"request {request.reference} cannot move from {request.status} to {status}"
        )
    request.status = status
    emit_after_commit(request.agency_id, "forex_sim:updated", {"requestId": str(request.id)})
