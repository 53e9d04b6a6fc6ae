"""The booking list, the calendar and the upcoming trips. Each runs a fixed number of queries."""

from calendar import monthrange
from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Date, Subquery, desc, func, intersect, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import joinedload, selectinload

from safardesk.bookings.models import Booking, BookingDate, BookingSearchTerm, BookingStatus
from safardesk.bookings.queries import SELECT_SUMMARIES
from safardesk.bookings.schemas import BookingResponse, BookingSummary
from safardesk.bookings.search_terms import parse_search_text
from safardesk.core.clock import get_india_date
from safardesk.core.pagination import PageQuery, fetch_page
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.extensions import db

MAX_SEARCH_WORD_COUNT = 4
MAX_UPCOMING_COUNT = 300
LAST_CHARACTER = "\U0010ffff"
TICKETED_STATUSES = (BookingStatus.CONFIRMED, BookingStatus.CANCEL_REQUESTED)


class BookingFilters(Schema):
    product: Product | None = None
    status: BookingStatus | None = None


class BookingListQuery(BookingFilters, PageQuery):
    text: str = Field("", max_length=100, description="The start of a PNR, reference, name or phone number")
    travel_date: date | None = None


class CalendarQuery(BookingFilters):
    year: int = Field(ge=2000, le=2200)
    month: int = Field(ge=1, le=12)


class BookingPage(Schema):
    items: list[BookingSummary]
    next_cursor: str | None


class CalendarResponse(Schema):
    travel_dates: list[date]


class UpcomingBookingList(Schema):
    items: list[BookingResponse]


def list_bookings(agency_id: UUID, query: BookingListQuery) -> BookingPage:
    if query.travel_date:
        statement = SELECT_SUMMARIES.join(BookingDate).where(
            *_build_date_conditions(agency_id, query, query.travel_date)
        )
    else:
        statement = SELECT_SUMMARIES.where(*_build_conditions(agency_id, query, Booking))
    source: type[Booking] | Subquery = Booking
    if text := query.text.strip():
        prefixes = parse_search_text(text)[:MAX_SEARCH_WORD_COUNT]
        if not prefixes:
            return BookingPage(items=[], next_cursor=None)
        source = matches = _select_matches(agency_id, prefixes)
        statement = statement.join(matches, matches.c.id == Booking.id)
    bookings, next_cursor = fetch_page(statement, source, query)
    return BookingPage(items=bookings, next_cursor=next_cursor)


def list_travel_dates(agency_id: UUID, query: CalendarQuery) -> CalendarResponse:
    _, day_count = monthrange(query.year, query.month)
    dates = [date(query.year, query.month, day) for day in range(1, day_count + 1)]
    day = func.unnest(literal(dates, ARRAY(Date))).column_valued("day")
    # One index probe a day, however many bookings the day has. EXISTS may be planned as a full join.
    first_booking_id = (
        select(BookingDate.booking_id)
        .join(Booking)
        .where(*_build_date_conditions(agency_id, query, day))
        .limit(1)
        .scalar_subquery()
    )
    return CalendarResponse(
        travel_dates=db.session.scalars(select(day).where(first_booking_id.is_not(None))).all()
    )


def list_upcoming_bookings(agency_id: UUID) -> Sequence[Booking]:
    """Return the ticketed bookings with the nearest travel dates, in full, for the app to store."""
    # Yesterday in India is still today west of it.
    first_date = get_india_date() - timedelta(days=1)
    nearest_ids = (
        select(BookingDate.booking_id)
        .join(Booking)
        .where(BookingDate.agency_id == agency_id, BookingDate.travel_date >= first_date)
        .where(Booking.status.in_(TICKETED_STATUSES))
        .order_by(BookingDate.travel_date)
        .limit(MAX_UPCOMING_COUNT)
    )
    collections = (
        Booking.travellers,
        Booking.price_lines,
        Booking.add_ons,
        Booking.dates,
        Booking.events,
        Booking.changes,
    )
    statement = select(Booking).where(Booking.id.in_(nearest_ids)).order_by(Booking.starts_at)
    return db.session.scalars(
        statement.options(joinedload(Booking.group), *map(selectinload, collections))
    ).all()


def _build_conditions(
    agency_id: UUID, filters: BookingFilters, model: type[Booking | BookingDate]
) -> list[ColumnElement[bool]]:
    """`model` is the table whose index is to answer the agency and the product."""
    conditions: list[ColumnElement[bool]] = [model.agency_id == agency_id, Booking.held_at.is_not(None)]
    if filters.product is Product.PACKAGE:
        conditions.append(model.package_id.is_not(None))
    elif filters.product:
        conditions.append(model.product == filters.product)
    if filters.status:
        conditions += [Booking.agency_id == agency_id, Booking.status == filters.status]
    return conditions


def _build_date_conditions(
    agency_id: UUID, filters: BookingFilters, travel_date: date | ColumnElement[date]
) -> list[ColumnElement[bool]]:
    conditions = [*_build_conditions(agency_id, filters, BookingDate), BookingDate.travel_date == travel_date]
    if filters.status is None:
        # A failed booking is no trip, so the calendar shows it only on request.
        conditions.append(Booking.status != BookingStatus.FAILED)
    return conditions


def _select_matches(agency_id: UUID, prefixes: list[str]) -> Subquery:
    """Select the bookings with a term for each prefix. They are sorted first, so that only a page is read."""
    statements = [
        select(BookingSearchTerm.created_at, BookingSearchTerm.booking_id.label("id"))
        .where(BookingSearchTerm.agency_id == agency_id)
        # Unlike LIKE, a range uses the index in a prepared statement too.
        .where(BookingSearchTerm.term >= prefix, BookingSearchTerm.term <= prefix + LAST_CHARACTER)
        .distinct()
        for prefix in prefixes
    ]
    return intersect(*statements).order_by(desc("created_at"), desc("id")).subquery()
