"""What the app's Home screen shows about bookings."""

from collections.abc import Sequence

from flask import Blueprint
from pydantic import Field
from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from safardesk.accounts.models import Role, User
from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.bookings.models import Booking, BookingStatus
from safardesk.bookings.schemas import BookingSummary
from safardesk.core.api import validate_endpoint
from safardesk.core.clock import get_india_date, get_now
from safardesk.core.schema import Schema
from safardesk.extensions import db
from safardesk.reports.earnings import sum_month_earnings_paise

UPCOMING_BOOKING_COUNT = 5
HELD_BOOKING_COUNT = 3

blueprint = Blueprint("home", __name__)


class HomeResponse(Schema):
    upcoming_bookings: list[BookingSummary]
    held_bookings: list[BookingSummary] = Field(description="One booking of each unpaid group")
    earned_paise: int | None = Field(description="Markup plus commission this month; for the owner only")


def _fetch_summaries(statement: Select[Booking]) -> Sequence[Booking]:
    return db.session.scalars(statement.options(selectinload(Booking.travellers))).all()


def build_home(user: User) -> HomeResponse:
    bookings = select(Booking).where(Booking.agency_id == user.agency_id)
    upcoming_bookings = bookings.where(
        Booking.status == BookingStatus.CONFIRMED, Booking.travel_date >= get_india_date()
    ).order_by(Booking.travel_date, Booking.starts_at)
    held_bookings = bookings.where(
        Booking.status == BookingStatus.HELD,
        Booking.hold_expires_at > get_now(),
        Booking.held_at.is_not(None),
        Booking.item_index == 0,
    ).order_by(Booking.hold_expires_at)
    return HomeResponse(
        upcoming_bookings=_fetch_summaries(upcoming_bookings.limit(UPCOMING_BOOKING_COUNT)),
        held_bookings=_fetch_summaries(held_bookings.limit(HELD_BOOKING_COUNT)),
        earned_paise=sum_month_earnings_paise(user.agency_id) if user.role is Role.OWNER else None,
    )


@blueprint.get("/home")
@require_user()
@validate_endpoint
def get_home() -> HomeResponse:
    return build_home(get_current_user())
