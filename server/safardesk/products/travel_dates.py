from datetime import date, timedelta
from typing import Annotated

from pydantic import Field

from safardesk.core.clock import get_india_date
from safardesk.core.errors import InvalidFieldsError

LocalTime = Annotated[
    str, Field(pattern=r"^([01]\d|2[0-3]):[0-5]\d$", description="HH:MM at the place of travel")
]


def require_bookable_date(
    travel_date: date, field_name: str, horizon: timedelta = timedelta(days=366)
) -> None:
    """Raise a 422 for the criterion `field_name` unless the date is from today until `horizon`."""
    today = get_india_date()
    if not today <= travel_date <= today + horizon:
        code = "date_in_past" if travel_date < today else "date_too_far"
        raise InvalidFieldsError({f"criteria.{field_name}": code})
