import datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field

from safardesk.core.fields import ShortText
from safardesk.core.schema import Paise, Schema
from safardesk.products.places import PlaceChoice

MAX_TICKET_COUNT = 20


class ActivityCriteria(Schema):
    """A supplier gets `city` as Place."""

    city: PlaceChoice
    date: datetime.date
    adult_count: int = Field(ge=1, le=MAX_TICKET_COUNT)
    child_count: int = Field(0, ge=0, le=MAX_TICKET_COUNT)


class TicketType(Schema):
    id: str = Field(description="`adult` and `child` are those that the search counted")
    name: str
    description: str = ""
    net_paise: Paise


class ActivityOption(Schema):
    id: str
    name: str
    description: str = ""
    start_times: list[AwareDatetime] = Field(min_length=1, description="Local times with their UTC offset")
    ticket_types: list[TicketType] = Field(min_length=1)


class TicketCount(Schema):
    name: str
    count: int


class ActivitySelection(Schema):
    option_name: str
    starts_at: AwareDatetime
    tickets: list[TicketCount]


class ActivityDetails(Schema):
    """An offer is priced at its cheapest option for the searched party. A quote adds `selection`."""

    activity_id: str
    title: str
    category: Literal["sightseeing", "adventure", "culture", "food", "cruise", "nature"]
    description: str
    city_name: str
    meeting_point: str
    duration_minutes: int
    options: list[ActivityOption] = Field(min_length=1)
    selection: ActivitySelection | None = None


class ActivityOptions(Schema):
    option_id: ShortText
    starts_at: AwareDatetime
    ticket_counts: dict[ShortText, Annotated[int, Field(ge=0, le=MAX_TICKET_COUNT)]] = Field(
        max_length=10, description="By ticket type id"
    )
