"""The scheduled airports of `airports.json`, which `npm run generate:airports` writes."""

from functools import cache
from pathlib import Path

from pydantic import TypeAdapter

from safardesk.core.schema import Schema

HOME_COUNTRY_CODE = "IN"


class Airport(Schema):
    name: str
    city: str
    country_code: str
    time_zone: str
    latitude: float
    longitude: float


@cache
def get_airports() -> dict[str, Airport]:
    """Return the airports by IATA code."""
    data = Path(__file__).with_name("airports.json").read_bytes()
    return TypeAdapter(dict[str, Airport]).validate_json(data)
