"""Markup plus commission of the bookings that stand, by the Indian month of their confirmation."""

from datetime import date
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from pydantic import Field
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Text, case, cast, func, or_, select
from sqlalchemy.orm import aliased

from safardesk.accounts.models import User
from safardesk.bookings.models import Booking, BookingGroup, BookingStatus
from safardesk.core.clock import INDIA_ZONE, get_india_date, get_india_day_start
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.extensions import db

CHART_MONTH_COUNT = 12
EARNING_STATUSES = (BookingStatus.CONFIRMED, BookingStatus.CANCEL_REQUESTED)

# A package, whose id is its group's, counts once with its markup: on the first of its items that stands.
ITEM = aliased(Booking)
FIRST_ITEM_INDEX = (
    select(func.min(ITEM.item_index))
    .where(ITEM.group_id == Booking.package_id, ITEM.status.in_(EARNING_STATUSES))
    .scalar_subquery()
)
PACKAGE_MARKUP_PAISE = (
    select(BookingGroup.markup_paise).where(BookingGroup.id == Booking.package_id).scalar_subquery()
)
IS_COUNTED = or_(Booking.package_id.is_(None), Booking.item_index == FIRST_ITEM_INDEX)
MARKUP_PAISE = case(
    (Booking.package_id.is_(None), Booking.markup_paise), (IS_COUNTED, PACKAGE_MARKUP_PAISE), else_=0
)


class EarningsQuery(Schema):
    month: str | None = Field(
        None, pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$", description="Defaults to this month"
    )


class EarningsRow(Schema):
    key: str = Field(description="A month as YYYY-MM, a product, or a user's name")
    booking_count: int = 0
    markup_paise: int = 0
    commission_paise: int = 0


class EarningsResponse(Schema):
    month: str
    months: list[EarningsRow] = Field(description="The last 12 months, oldest first")
    products: list[EarningsRow]
    users: list[EarningsRow]


def _build_conditions(agency_id: UUID, first_month: date, month_count: int) -> list[ColumnElement[bool]]:
    return [
        Booking.agency_id == agency_id,
        Booking.status.in_(EARNING_STATUSES),
        Booking.confirmed_at >= get_india_day_start(first_month),
        Booking.confirmed_at < get_india_day_start(first_month + relativedelta(months=month_count)),
    ]


def _select_earnings(
    agency_id: UUID, first_month: date, month_count: int, key: SQLColumnExpression[Any]
) -> Select[str, int, int, int]:
    return (
        select(
            cast(key, Text).label("key"),
            func.count().filter(IS_COUNTED).label("booking_count"),
            func.sum(MARKUP_PAISE).label("markup_paise"),
            func.sum(Booking.commission_paise).label("commission_paise"),
        )
        .select_from(Booking)
        .where(*_build_conditions(agency_id, first_month, month_count))
        .group_by("key")
    )


def _fetch_rows(statement: Select[str, int, int, int]) -> list[EarningsRow]:
    rows = [EarningsRow.model_validate(row) for row in db.session.execute(statement)]
    return sorted(rows, key=lambda row: row.markup_paise + row.commission_paise, reverse=True)


def _list_monthly_earnings(agency_id: UUID, last_month: date) -> list[EarningsRow]:
    months = [last_month - relativedelta(months=offset) for offset in reversed(range(CHART_MONTH_COUNT))]
    month_key = func.to_char(func.timezone(INDIA_ZONE.key, Booking.confirmed_at), "YYYY-MM")
    statement = _select_earnings(agency_id, months[0], CHART_MONTH_COUNT, month_key)
    rows = {row.key: row for row in _fetch_rows(statement)}
    return [rows.get(key, EarningsRow(key=key)) for key in (f"{month:%Y-%m}" for month in months)]


def sum_month_earnings_paise(agency_id: UUID) -> int:
    conditions = _build_conditions(agency_id, get_india_date().replace(day=1), month_count=1)
    return int(
        db.session.scalar(select(func.sum(MARKUP_PAISE + Booking.commission_paise)).where(*conditions)) or 0
    )


def build_earnings_report(agency_id: UUID, query: EarningsQuery) -> EarningsResponse:
    current_month = get_india_date().replace(day=1)
    month = date.fromisoformat(f"{query.month}-01") if query.month else current_month
    product_key = case((Booking.package_id.is_(None), Booking.product), else_=Product.PACKAGE)
    by_user_name = _select_earnings(agency_id, month, 1, User.name)
    return EarningsResponse(
        month=f"{month:%Y-%m}",
        months=_list_monthly_earnings(agency_id, current_month),
        products=_fetch_rows(_select_earnings(agency_id, month, 1, product_key)),
        users=_fetch_rows(by_user_name.join(User, User.id == Booking.user_id).group_by(User.id)),
    )
