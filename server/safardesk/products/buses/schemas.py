"""The bus product's catalogue items, search criteria and `details`."""

import datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from safardesk.core.fields import ShortText
from safardesk.core.schema import Paise, Schema
from safardesk.products.hotels.schemas import CatalogId, Latitude, Longitude

MAX_SEAT_COUNT = 10


class BusCityItem(Schema):
    """An item of the `bus_cities` catalogue. Suppliers use the same id for the same city."""

    id: CatalogId
    name: str
    state_name: str
    aliases: list[str] = []
    rank: int = Field(0, description="Higher is more popular")


class BusOperatorItem(Schema):
    """An item of the `bus_operators` catalogue."""

    id: CatalogId
    name: str
    phone: str | None = None


class BusRouteItem(Schema):
    """An item of the `bus_routes` catalogue: a pair of cities with a direct bus."""

    origin_id: CatalogId
    destination_id: CatalogId


class BusCityChoice(Schema):
    id: CatalogId
    name: ShortText


class BusCriteria(Schema):
    origin: BusCityChoice
    destination: BusCityChoice
    date: datetime.date

    @field_validator("destination")
    @classmethod
    def require_different_city(cls, destination: BusCityChoice, info: ValidationInfo) -> BusCityChoice:
        if "origin" in info.data and destination.id == info.data["origin"].id:
            raise PydanticCustomError("same_city", "destination equals origin")
        return destination


class BusStop(Schema):
    id: str
    name: str
    landmark: str = ""
    time: AwareDatetime = Field(description="Local time with its UTC offset")
    latitude: Latitude | None = None
    longitude: Longitude | None = None


class BusSeat(Schema):
    """Rows run from the front and columns from the left, from 0. An aisle is a column with no seat."""

    number: str
    deck: Literal["lower", "upper"]
    row: int = Field(ge=0, le=50)
    column: int = Field(ge=0, le=10)
    length: int = Field(1, ge=1, le=3, description="Rows that it covers")
    width: int = Field(1, ge=1, le=3, description="Columns that it covers")
    is_available: bool
    is_women_only: bool = False
    net_paise: Paise


class BusDetails(Schema):
    """An offer has the trip, priced at its cheapest seat. A quote without options adds the layout and
    the stops. A quote with options has, in their place, the chosen seats and stops.
    """

    trip_id: str
    operator_id: str
    operator_name: str
    coach_name: str = Field(description='Such as "AC sleeper (2+1)"')
    is_ac: bool
    has_sleepers: bool
    has_seaters: bool
    has_tracking: bool = False
    amenities: list[str] = []
    origin_name: str
    destination_name: str
    departs_at: AwareDatetime
    arrives_at: AwareDatetime
    seats_left: int | None = None
    max_seat_count: int = Field(6, ge=1, le=MAX_SEAT_COUNT)

    layout: list[BusSeat] = []
    boarding_points: list[BusStop] = []
    drop_points: list[BusStop] = []

    seats: list[str] = Field([], description="In the order of the travellers")
    boarding_point: BusStop | None = None
    drop_point: BusStop | None = None
    vehicle_no: str | None = None


class BusOptions(Schema):
    seats: list[Annotated[str, Field(max_length=10)]] = Field([], max_length=MAX_SEAT_COUNT)
    boarding_point_id: ShortText | None = None
    drop_point_id: ShortText | None = None


class BusPosition(Schema):
    """The data of a `bus.position` webhook, and of the `bus:position` socket event."""

    trip_id: str
    lat: Latitude
    lng: Longitude
    at: AwareDatetime


class BusCityQuery(Schema):
    query: ShortText = ""
    origin_id: CatalogId | None = Field(None, description="Only cities with a route from this one")


class BusCityResponse(Schema):
    id: str
    name: str
    state_name: str


class BusCityList(Schema):
    items: list[BusCityResponse]
