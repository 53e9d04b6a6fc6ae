import datetime
import re
from typing import Annotated, Literal

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from safardesk.core.fields import ShortText, TextLine
from safardesk.core.schema import Schema
from safardesk.products.flights.schemas import AirportCode
from safardesk.products.places import PlaceChoice
from safardesk.products.rides import RideDetails
from safardesk.products.travel_dates import LocalTime

MAX_TRAVELLER_COUNT = 12
FLIGHT_NUMBER_PATTERN = re.compile(r"([A-Z][A-Z0-9]|[0-9][A-Z])([0-9]{1,4}[A-Z]?)")

TransferDirection = Literal["from_airport", "to_airport"]


def parse_flight_number(text: str) -> str:
    match = FLIGHT_NUMBER_PATTERN.fullmatch(re.sub(r"[\s-]", "", text).upper())
    if match is None:
        raise PydanticCustomError("invalid_flight_number", "expected an airline code and 1 to 4 digits")
    return " ".join(match.groups())


class TransferCriteria(Schema):
    """A supplier gets `place` as Place."""

    direction: TransferDirection
    airport_code: AirportCode
    place: PlaceChoice
    date: datetime.date
    time: LocalTime
    traveller_count: int = Field(ge=1, le=MAX_TRAVELLER_COUNT)
    luggage_count: int = Field(ge=0, le=2 * MAX_TRAVELLER_COUNT)


class TransferDetails(RideDetails):
    direction: TransferDirection
    drop_name: str
    duration_minutes: int
    traveller_count: int
    luggage_count: int


class TransferExtras(Schema):
    flight_no: Annotated[ShortText, AfterValidator(parse_flight_number)]
    address: TextLine = Field(description="The hotel or address at the other end")
