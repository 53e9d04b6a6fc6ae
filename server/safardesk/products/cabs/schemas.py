import datetime
from typing import Literal, Self

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from safardesk.core.fields import TextLine
from safardesk.core.schema import Paise, Schema
from safardesk.products.places import PlaceChoice
from safardesk.products.rides import RideDetails
from safardesk.products.travel_dates import LocalTime

MAX_RETURN_DAY_COUNT = 30

CabTripType = Literal["one_way", "return", "hourly"]


class CabCriteria(Schema):
    """A supplier gets `pickup` and `drop` as Place."""

    trip_type: CabTripType
    pickup: PlaceChoice
    drop: PlaceChoice | None = Field(None, description="Required unless hourly")
    date: datetime.date
    time: LocalTime
    return_date: datetime.date | None = Field(None, description="Required for a return")
    hour_count: Literal[4, 8, 12] = 8

    @model_validator(mode="after")
    def check_trip(self) -> Self:
        if self.trip_type != "hourly" and (self.drop is None or self.drop.id == self.pickup.id):
            raise PydanticCustomError("invalid_drop", "an outstation trip needs a drop other than its pickup")
        if self.trip_type == "return" and not (
            self.return_date and 0 <= (self.return_date - self.date).days <= MAX_RETURN_DAY_COUNT
        ):
            raise PydanticCustomError("invalid_return_date", "expected a returnDate within 30 days of date")
        return self


class CabDetails(RideDetails):
    trip_type: CabTripType
    drop_name: str | None = None
    return_date: datetime.date | None = None
    hour_count: int | None = None
    included_km: int
    extra_km_paise: Paise
    extra_hour_paise: Paise | None = None


class CabExtras(Schema):
    pickup_address: TextLine
