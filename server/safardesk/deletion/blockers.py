"""The open money and trips for which a deletion waits."""

from enum import StrEnum

from sqlalchemy import Exists, and_, exists, or_, select

from safardesk.accounts.models import Agency
from safardesk.bookings.changes.models import BookingChange
from safardesk.bookings.models import Booking, BookingStatus
from safardesk.core.clock import get_india_date
from safardesk.deletion.models import DeletionRequest, DeletionScope
from safardesk.extensions import db
from safardesk.forex_sim.models import OPEN_STATUSES, ForexSimRequest
from safardesk.products.visas.schemas import PENDING_STATES, VisaState
from safardesk.reconciliation.models import ReconciliationCase
from safardesk.wallet.models import LedgerEntry, LedgerEntryState

UNFINISHED_STATUSES = (
    BookingStatus.HELD,
    BookingStatus.PENDING_PAYMENT,
    BookingStatus.CANCEL_REQUESTED,
    BookingStatus.CANCELLED,
)


class Blocker(StrEnum):
    OPEN_TRIPS = "open_trips"
    OPEN_DELIVERIES = "open_deliveries"
    POSITIVE_BALANCE = "positive_balance"
    NEGATIVE_BALANCE = "negative_balance"
    PENDING_PAYMENTS = "pending_payments"
    OPEN_CASES = "open_cases"


def _build_conditions(request: DeletionRequest) -> dict[Blocker, Exists]:
    agency_id = request.agency_id
    is_upcoming = and_(
        Booking.status == BookingStatus.CONFIRMED,
        Booking.product_state.is_distinct_from(VisaState.REJECTED),
        or_(Booking.last_travel_date >= get_india_date(), Booking.product_state.in_(PENDING_STATES)),
    )
    has_unfinished_change = Booking.changes.any(BookingChange.finished_at.is_(None))
    has_open_trip = exists().where(
        Booking.agency_id == agency_id,
        or_(is_upcoming, Booking.status.in_(UNFINISHED_STATUSES), has_unfinished_change),
    )
    has_open_delivery = exists().where(
        ForexSimRequest.agency_id == agency_id, ForexSimRequest.status.in_(OPEN_STATUSES)
    )
    if request.scope is DeletionScope.USER:
        return {
            Blocker.OPEN_TRIPS: has_open_trip.where(Booking.user_id == request.user_id),
            Blocker.OPEN_DELIVERIES: has_open_delivery.where(ForexSimRequest.user_id == request.user_id),
        }
    return {
        Blocker.OPEN_TRIPS: has_open_trip,
        Blocker.OPEN_DELIVERIES: has_open_delivery,
        Blocker.POSITIVE_BALANCE: exists().where(Agency.id == agency_id, Agency.balance_paise > 0),
        Blocker.NEGATIVE_BALANCE: exists().where(Agency.id == agency_id, Agency.balance_paise < 0),
        Blocker.PENDING_PAYMENTS: exists().where(
            LedgerEntry.agency_id == agency_id, LedgerEntry.state == LedgerEntryState.PENDING
        ),
        Blocker.OPEN_CASES: exists().where(
            ReconciliationCase.agency_id == agency_id, ReconciliationCase.resolved_at.is_(None)
        ),
    }


def list_blockers(request: DeletionRequest) -> list[Blocker]:
    conditions = _build_conditions(request)
    return [blocker for blocker, condition in conditions.items() if db.session.scalar(select(condition))]
