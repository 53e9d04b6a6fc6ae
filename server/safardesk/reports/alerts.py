"""Booking alerts: what needs a user's attention now, most urgent first."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from flask import Blueprint
from pydantic import Field
from sqlalchemy import DateTime, Select, SQLColumnExpression, func, literal, select, union_all

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.bookings.changes.models import BookingChange, ChangeState
from safardesk.bookings.models import Booking, BookingDate, BookingStatus
from safardesk.core.api import validate_endpoint
from safardesk.core.clock import get_india_date, get_now
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.extensions import db
from safardesk.products.flights.check_in import CLOSING_LEAD_TIME, OPENING_LEAD_TIME
from safardesk.products.flights.models import Airline, FlightSegment

MAX_COUNT_PER_KIND = 30
DEADLINE_HORIZON = timedelta(hours=48)

blueprint = Blueprint("alerts", __name__)


class AlertKind(StrEnum):
    HOLD_EXPIRING = "hold_expiring"
    SCHEDULE_CHANGED = "schedule_changed"
    FREE_CANCELLATION_ENDING = "free_cancellation_ending"
    CHECK_IN_OPEN = "check_in_open"
    REFUND_PENDING = "refund_pending"


class BookingAlert(Schema):
    kind: AlertKind
    instant: datetime = Field(description="The deadline, or when the schedule change or refund began")
    booking_id: UUID
    group_id: UUID
    product: Product
    title: str
    reference: str


class BookingAlertList(Schema):
    items: list[BookingAlert]


@blueprint.get("/booking-alerts")
@require_user()
@validate_endpoint
def list_booking_alerts() -> BookingAlertList:
    """List expiring holds, schedule changes, deadlines, open check-ins and pending refunds."""
    return BookingAlertList(items=list_alerts(get_current_user().agency_id))


def list_alerts(agency_id: UUID) -> list[BookingAlert]:
    now = get_now()
    is_confirmed = Booking.status == BookingStatus.CONFIRMED
    statement = union_all(
        _select_alerts(AlertKind.HOLD_EXPIRING, Booking.hold_expires_at).where(
            Booking.agency_id == agency_id,
            Booking.status == BookingStatus.HELD,
            Booking.held_at.is_not(None),
            Booking.hold_expires_at > now,
            Booking.item_index == 0,
        ),
        _select_alerts(AlertKind.SCHEDULE_CHANGED, Booking.schedule_changed_at).where(
            Booking.agency_id == agency_id,
            is_confirmed,
            Booking.schedule_changed_at.is_not(None),
            Booking.last_travel_date >= get_india_date(),
        ),
        _select_alerts(AlertKind.FREE_CANCELLATION_ENDING, Booking.free_cancel_until).where(
            Booking.agency_id == agency_id,
            is_confirmed,
            Booking.free_cancel_until.between(now, now + DEADLINE_HORIZON),
        ),
        _select_check_ins(agency_id, now).where(is_confirmed),
        _select_alerts(AlertKind.REFUND_PENDING, BookingChange.applied_at)
        .join_from(BookingChange, Booking)
        .where(BookingChange.agency_id == agency_id, BookingChange.state == ChangeState.REFUND_PENDING),
    )
    alerts = [BookingAlert.model_validate(row) for row in db.session.execute(statement)]
    return sorted(alerts, key=lambda alert: (list(AlertKind).index(alert.kind), alert.instant))


def _select_alerts(kind: AlertKind, instant: SQLColumnExpression[Any]) -> Select[Any]:
    columns: list[SQLColumnExpression[Any]] = [
        literal(kind.value).label("kind"),
        instant.label("instant"),
        Booking.id.label("booking_id"),
        Booking.group_id,
        Booking.product,
        Booking.title,
        Booking.reference,
    ]
    return select(*columns).order_by(instant).limit(MAX_COUNT_PER_KIND)


def _select_check_ins(agency_id: UUID, now: datetime) -> Select[Any]:
    departs_at = func.timezone(
        FlightSegment.depart_time_zone, FlightSegment.depart, type_=DateTime(timezone=True)
    )
    # Local dates differ from the UTC date by up to a day.
    nearby_ids = select(BookingDate.booking_id).where(
        BookingDate.agency_id == agency_id,
        BookingDate.travel_date.between(now.date() - timedelta(days=1), now.date() + timedelta(days=3)),
    )
    return (
        _select_alerts(AlertKind.CHECK_IN_OPEN, departs_at - CLOSING_LEAD_TIME)
        .join_from(Booking, FlightSegment)
        .join(Airline, Airline.code == FlightSegment.airline_code)
        .where(
            Booking.id.in_(nearby_ids),
            FlightSegment.segment_index == 0,
            FlightSegment.check_in_opened_at.is_(None),
            ~Booking.cancelled_part_indexes.bool_op("@>")(func.to_jsonb(FlightSegment.part_index)),
            Airline.check_in_url.is_not(None),
            departs_at.between(now + CLOSING_LEAD_TIME, now + OPENING_LEAD_TIME),
        )
    )
