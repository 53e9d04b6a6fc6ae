"""What the app's Home screen shows about bookings."""

from flask import Blueprint
from pydantic import Field

from safardesk.accounts.models import Role, User
from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.bookings.models import Booking, BookingStatus
from safardesk.bookings.queries import SELECT_SUMMARIES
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


def build_home(user: User) -> HomeResponse:
    bookings = SELECT_SUMMARIES.where(Booking.agency_id == user.agency_id)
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
        upcoming_bookings=db.session.scalars(upcoming_bookings.limit(UPCOMING_BOOKING_COUNT)).all(),
        held_bookings=db.session.scalars(held_bookings.limit(HELD_BOOKING_COUNT)).all(),
        earned_paise=sum_month_earnings_paise(user.agency_id) if user.role is Role.OWNER else None,
    )


@blueprint.get("/home")
@require_user()
@validate_endpoint
def get_home() -> HomeResponse:
    return build_home(get_current_user())
