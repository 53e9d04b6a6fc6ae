"""Places for cabs, transfers and activities. They come from the hotel catalogue, not from a geocoder."""

from typing import Literal

from safardesk.core.errors import InvalidFieldsError
from safardesk.core.fields import ShortText
from safardesk.core.model import JsonObject
from safardesk.core.schema import Schema
from safardesk.extensions import db
from safardesk.products.hotels.models import Hotel, HotelArea
from safardesk.products.hotels.schemas import CatalogId


class PlaceChoice(Schema):
    """A suggestion of `GET /hotels/destinations`."""

    kind: Literal["city", "area", "hotel"]
    id: CatalogId
    name: ShortText


class Place(Schema):
    """What a supplier gets for a PlaceChoice."""

    id: str
    name: str
    country_code: str
    latitude: float
    longitude: float


def resolve_place(choice: PlaceChoice, field_name: str) -> JsonObject:
    row = db.session.get(Hotel if choice.kind == "hotel" else HotelArea, choice.id)
    if row is None:
        raise InvalidFieldsError({f"criteria.{field_name}": "unknown_place"})
    return Place.model_validate(row).to_json_object()
