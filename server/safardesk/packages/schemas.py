from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from safardesk.bookings.changes.schemas import ChangeQuoteResponse
from safardesk.bookings.hold_schemas import MAX_ITEM_COUNT, HoldRequest
from safardesk.bookings.models import BookingStatus
from safardesk.bookings.schemas import BookingResponse
from safardesk.core.fields import TextLine
from safardesk.core.schema import Paise, Schema
from safardesk.products.flights.schemas import AirportCode
from safardesk.products.hotels.schemas import MAX_NIGHT_COUNT
from safardesk.products.places import PlaceChoice

MAX_DESTINATION_COUNT = 8


class PackageCity(PlaceChoice):
    parent_name: TextLine
    airport_code: AirportCode | None = None


class PackageDestination(Schema):
    city: PackageCity
    nights: int = Field(ge=1, le=MAX_NIGHT_COUNT)
    item_indexes: list[Annotated[int, Field(ge=0, lt=MAX_ITEM_COUNT)]] = Field(
        max_length=MAX_ITEM_COUNT, description="Its items. The flight home belongs to no destination."
    )


class PackageRequest(HoldRequest):
    """The `markupPaise` of its items is ignored."""

    title: TextLine
    start_date: date
    destinations: list[PackageDestination] = Field(min_length=1, max_length=MAX_DESTINATION_COUNT)
    markup_paise: Paise | None = Field(None, description="Overrides the agency's `package` markup")


class PackageResponse(Schema):
    id: UUID = Field(description="Also the id of its booking group")
    title: str
    status: BookingStatus
    start_date: date
    destinations: list[PackageDestination]
    paid_at: datetime | None
    markup_paise: int
    total_paise: int
    bookings: list[BookingResponse]


class ItemCancellationQuote(Schema):
    booking_id: UUID
    quote: ChangeQuoteResponse | None = Field(description="Null if the item cannot be cancelled now")


class CancellationQuoteResponse(Schema):
    items: list[ItemCancellationQuote] = Field(description="One per confirmed booking")


class ItemCancellation(Schema):
    booking_id: UUID
    change_quote_id: UUID


class CancellationRequest(Schema):
    items: list[ItemCancellation] = Field(min_length=1, max_length=MAX_ITEM_COUNT)
