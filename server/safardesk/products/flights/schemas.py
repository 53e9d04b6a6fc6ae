"""The flight product's search criteria, and the `details` of its offers, quotes and bookings."""

import datetime
from enum import StrEnum
from itertools import pairwise
from typing import Annotated, Any, Self
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, AwareDatetime, Field, ValidationInfo, field_validator, model_validator
from pydantic_core import PydanticCustomError

from safardesk.core.fields import CountryCode
from safardesk.core.schema import Paise, Schema
from safardesk.integrations.supplier.offers import TravellerType
from safardesk.products.flights.airports import HOME_COUNTRY_CODE, get_airports

MAX_LEG_COUNT = 6
MAX_SEAT_COUNT = 9
AIRLINE_CODE_PATTERN = r"^[A-Z0-9]{2}$"
PHONE_PATTERN = r"^\+?[0-9 ()-]{5,25}$"
CHECK_IN_URL_PATTERN = r"^https://\S+$"


class FareType(StrEnum):
    HAND_BAGGAGE = "hand_baggage"
    FAMILY = "family"
    SPECIAL = "special"
    COUPON = "coupon"
    SALE = "sale"
    TACTICAL = "tactical"
    SAVER = "saver"
    DEAL = "deal"
    GROUP = "group"
    FLEXI = "flexi"
    SME = "sme"
    CORPORATE = "corporate"
    SERIES = "series"
    PRE_PURCHASED = "pre_purchased"
    RETAIL = "retail"
    REGULAR = "regular"
    OTHER = "other"


class CabinClass(StrEnum):
    ECONOMY = "economy"
    PREMIUM_ECONOMY = "premium_economy"
    BUSINESS = "business"
    FIRST = "first"


def parse_airport_code(text: str) -> str:
    code = text.strip().upper()
    if code not in get_airports():
        raise PydanticCustomError("unknown_airport", "expected the IATA code of a scheduled airport")
    return code


AirportCode = Annotated[str, Field(max_length=10), AfterValidator(parse_airport_code)]
AirlineCode = Annotated[str, Field(pattern=AIRLINE_CODE_PATTERN)]


class FlightLeg(Schema):
    origin: AirportCode
    destination: AirportCode
    date: datetime.date

    @field_validator("destination")
    @classmethod
    def require_different_airport(cls, destination: str, info: ValidationInfo) -> str:
        if destination == info.data.get("origin"):
            raise PydanticCustomError("same_airport", "destination equals origin")
        return destination


class FlightCriteria(Schema):
    legs: list[FlightLeg] = Field(min_length=1, max_length=MAX_LEG_COUNT)
    adult_count: int = Field(1, ge=1, le=MAX_SEAT_COUNT)
    child_count: int = Field(0, ge=0)
    infant_count: int = Field(0, ge=0)
    cabin_class: CabinClass = CabinClass.ECONOMY
    fare_types: list[FareType] = Field([], max_length=len(FareType), description="Empty is every type")

    @field_validator("legs")
    @classmethod
    def require_date_order(cls, legs: list[FlightLeg]) -> list[FlightLeg]:
        if any(leg.date > next_leg.date for leg, next_leg in pairwise(legs)):
            raise PydanticCustomError("dates_out_of_order", "a leg's date precedes the previous leg's")
        return legs

    @field_validator("child_count")
    @classmethod
    def limit_seat_count(cls, child_count: int, info: ValidationInfo) -> int:
        if info.data.get("adult_count", 0) + child_count > MAX_SEAT_COUNT:
            raise PydanticCustomError("too_many_travellers", "adultCount plus childCount exceeds 9")
        return child_count

    @field_validator("infant_count")
    @classmethod
    def limit_infant_count(cls, infant_count: int, info: ValidationInfo) -> int:
        if infant_count > info.data.get("adult_count", MAX_SEAT_COUNT):
            raise PydanticCustomError("too_many_infants", "infantCount exceeds adultCount")
        return infant_count

    @property
    def seat_count(self) -> int:
        return self.adult_count + self.child_count

    @property
    def traveller_types(self) -> list[TravellerType]:
        return (
            [TravellerType.ADULT] * self.adult_count
            + [TravellerType.CHILD] * self.child_count
            + [TravellerType.INFANT] * self.infant_count
        )

    @property
    def is_return(self) -> bool:
        routes = [(leg.origin, leg.destination) for leg in self.legs]
        return len(routes) == 2 and routes[0] == routes[1][::-1]

    @property
    def is_international(self) -> bool:
        codes = [code for leg in self.legs for code in (leg.origin, leg.destination)]
        return any(get_airports()[code].country_code != HOME_COUNTRY_CODE for code in codes)


class Baggage(Schema):
    """An allowance per traveller. With neither field, the supplier did not state it."""

    weight_kg: int | None = Field(None, ge=0, le=999)
    piece_count: int | None = Field(None, ge=0, le=99)


class ExtraBaggage(Schema):
    weight_kg: int
    price_paise: Paise


class FlightEndpoint(Schema):
    airport_code: str = Field(pattern=r"^[A-Z]{3}$")
    airport_name: str
    city: str
    country_code: CountryCode
    terminal: str | None = None
    time: AwareDatetime = Field(description="Local time with the airport's UTC offset")
    time_zone: str

    @classmethod
    def from_airport(cls, code: str, instant: datetime.datetime, terminal: str | None = None) -> Self:
        airport = get_airports()[code]
        local_time = instant.astimezone(ZoneInfo(airport.time_zone))
        return cls(
            airport_code=code,
            airport_name=airport.name,
            city=airport.city,
            country_code=airport.country_code,
            terminal=terminal,
            # A fixed offset, because Python subtracts two times of one ZoneInfo as wall-clock times.
            time=datetime.datetime.fromisoformat(local_time.isoformat()),
            time_zone=airport.time_zone,
        )


class JourneySegment(Schema):
    airline_code: AirlineCode
    airline_name: str
    flight_no: str = Field(description="Without the airline's code")
    departure: FlightEndpoint
    arrival: FlightEndpoint
    duration_minutes: int = Field(gt=0)


class Journey(Schema):
    """The flights and the fare that cover one leg of the search."""

    leg_index: int = Field(ge=0, lt=MAX_LEG_COUNT)
    segments: list[JourneySegment] = Field(min_length=1)
    duration_minutes: int = Field(gt=0, description="Including layovers")
    cabin_class: CabinClass
    fare_type: FareType
    fare_label: str | None = Field(None, description="The supplier's name for a fare of type `other`")
    is_refundable: bool | None = None
    is_meal_included: bool = False
    cabin_baggage: Baggage = Baggage()
    check_in_baggage: Baggage = Baggage()
    extra_baggage: ExtraBaggage | None = Field(None, description="The cheapest extra allowance on sale")
    seats_left: int | None = None

    @model_validator(mode="before")
    @classmethod
    def map_unknown_fare_type(cls, data: Any) -> Any:
        fare_type = data.get("fareType") if isinstance(data, dict) else None
        if isinstance(fare_type, str) and fare_type not in list(FareType):
            return data | {"fareType": FareType.OTHER, "fareLabel": data.get("fareLabel") or fare_type}
        return data

    @property
    def departure(self) -> FlightEndpoint:
        return self.segments[0].departure

    @property
    def arrival(self) -> FlightEndpoint:
        return self.segments[-1].arrival


class FlightDetails(Schema):
    """A price line's `partIndex` is an index into `journeys`."""

    journeys: list[Journey] = Field(min_length=1, max_length=MAX_LEG_COUNT)

    @property
    def is_international(self) -> bool:
        return any(
            endpoint.country_code != HOME_COUNTRY_CODE
            for journey in self.journeys
            for segment in journey.segments
            for endpoint in (segment.departure, segment.arrival)
        )


class AirlineCatalogItem(Schema):
    """An item of a supplier's `airlines` catalogue."""

    code: AirlineCode
    name: str = Field(min_length=1, max_length=200)
    country_name: str | None = None
    phone: str | None = Field(None, pattern=PHONE_PATTERN)
    check_in_url: str | None = Field(
        None, pattern=CHECK_IN_URL_PATTERN, description="null without web check-in"
    )
