"""The hotel product's catalogue items, search criteria and `details`."""

from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal, Self
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field, ValidationInfo, field_validator, model_validator
from pydantic_core import PydanticCustomError

from safardesk.core.fields import CountryCode, ShortText
from safardesk.core.schema import Schema
from safardesk.products.travel_dates import LocalTime

MAX_ROOM_COUNT = 6
MAX_NIGHT_COUNT = 30


def check_time_zone(name: str) -> str:
    try:
        ZoneInfo(name)
    except (KeyError, OSError) as error:
        raise ValueError("expected an IANA time zone") from error
    return name


CatalogId = Annotated[str, Field(min_length=1, max_length=100)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
StarCount = Annotated[int, Field(ge=0, le=7, description="0 is unrated")]
TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]


class HotelType(StrEnum):
    HOMESTAY = "homestay"
    BUDGET = "budget"
    HOTEL = "hotel"
    HERITAGE = "heritage"
    LUXURY_RESORT = "luxury_resort"
    COTTAGE = "cottage"
    APARTMENT = "apartment"
    LODGE = "lodge"
    MOTEL = "motel"


class MealPlan(StrEnum):
    ROOM_ONLY = "room_only"
    BREAKFAST = "breakfast"
    HALF_BOARD = "half_board"
    FULL_BOARD = "full_board"
    ALL_INCLUSIVE = "all_inclusive"


class HotelAreaItem(Schema):
    """An item of the `hotel_areas` catalogue: a city, or an area within one."""

    id: CatalogId
    kind: Literal["city", "area"]
    name: str
    parent_name: str = Field(description="A city's state or country; an area's city")
    aliases: list[str] = []
    country_code: CountryCode
    latitude: Latitude
    longitude: Longitude
    airport_code: str | None = Field(None, description="The airport that serves it")
    rank: int = Field(0, description="Higher is more popular")


class HotelContent(Schema):
    id: CatalogId
    name: str
    type: HotelType
    star_count: StarCount
    city_name: str
    area_name: str | None = None
    address: str
    country_code: CountryCode
    latitude: Latitude
    longitude: Longitude
    time_zone: TimeZoneName
    check_in_time: LocalTime = "14:00"
    check_out_time: LocalTime = "11:00"
    amenities: list[str] = []
    photo_urls: list[Annotated[str, Field(pattern=r"^https://")]] = []


class HotelItem(HotelContent):
    """An item of the `hotels` catalogue. Suppliers use the same id for the same hotel."""

    city_id: CatalogId
    area_id: CatalogId | None = None
    rank: int = Field(0, description="Higher is more popular")


class MapBounds(Schema):
    south: Latitude
    west: Longitude
    north: Latitude
    east: Longitude


class HotelDestination(Schema):
    kind: Literal["city", "area", "hotel", "map"]
    id: CatalogId | None = None
    name: ShortText
    bounds: MapBounds | None = Field(None, description="For kind `map`, in place of `id`")

    @model_validator(mode="after")
    def require_id_or_bounds(self) -> Self:
        if (self.bounds if self.kind == "map" else self.id) is None:
            raise PydanticCustomError("missing", "kind=map needs bounds, and any other kind an id")
        return self


class RoomOccupancy(Schema):
    adult_count: int = Field(ge=1, le=4)
    child_ages: list[Annotated[int, Field(ge=0, le=17)]] = Field([], max_length=2)


class Stay(Schema):
    check_in: date
    check_out: date
    rooms: list[RoomOccupancy] = Field(min_length=1, max_length=MAX_ROOM_COUNT)

    @field_validator("check_out")
    @classmethod
    def limit_night_count(cls, check_out: date, info: ValidationInfo) -> date:
        if "check_in" in info.data and not 1 <= (check_out - info.data["check_in"]).days <= MAX_NIGHT_COUNT:
            raise PydanticCustomError("invalid_night_count", "expected a stay of 1 to 30 nights")
        return check_out

    @property
    def night_count(self) -> int:
        return (self.check_out - self.check_in).days

    @property
    def guest_count(self) -> int:
        return sum(room.adult_count + len(room.child_ages) for room in self.rooms)


class HotelCriteria(Stay):
    destination: HotelDestination
    nationality: CountryCode = "IN"
    star_counts: list[StarCount] = Field([], max_length=8, description="Empty is any")
    types: list[HotelType] = Field([], max_length=len(HotelType), description="Empty is any")


class HotelRateCriteria(Stay):
    """What a supplier is asked: the rates of one batch of hotels."""

    hotel_ids: list[CatalogId]
    nationality: CountryCode
    includes_all_rooms: bool = Field(description="If false, each hotel's cheapest room is enough")


class HotelFee(Schema):
    """Paid by the guest at the hotel, and no part of the net."""

    label: str
    amount: Decimal = Field(ge=0)
    currency: str = Field(pattern=r"^[A-Z]{3}$")


class HotelRate(Stay):
    """The `details` of a supplier's offer. A price line's `partIndex` is an index into `rooms`."""

    hotel_id: CatalogId
    room_name: str
    room_description: str = ""
    meal_plan: MealPlan
    fees_at_hotel: list[HotelFee] = []
    rooms_left: int | None = None


class HotelDetails(HotelRate):
    """The `details` of quotes and orders, and of the offers that the app receives."""

    hotel: HotelContent


class HotelExtras(Schema):
    special_requests: str = Field("", max_length=500)


class DestinationQuery(Schema):
    query: ShortText = ""
    is_city_only: bool = False


class DestinationSuggestion(Schema):
    kind: Literal["city", "area", "hotel"]
    id: str
    name: str
    parent_name: str
    country_code: str
    latitude: float
    longitude: float
    airport_code: str | None = None


class DestinationList(Schema):
    items: list[DestinationSuggestion]
