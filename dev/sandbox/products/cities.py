"""Indian cities, from `scripts/generate-sandbox-cities.mjs`."""

import json
import math
from functools import cache
from pathlib import Path
from typing import Protocol

from safardesk.core.schema import Schema

KILOMETRES_PER_DEGREE = 111


class Position(Protocol):
    latitude: float
    longitude: float


class City(Schema):
    id: str
    name: str
    state_name: str
    aliases: list[str]
    latitude: float
    longitude: float
    population: int


@cache
def get_cities() -> dict[str, City]:
    """Return the cities by id, the largest first."""
    rows = json.loads((Path(__file__).parent / "cities.json").read_text())
    return {row["id"]: City.model_validate(row) for row in rows}


def calculate_distance_km(first: Position, second: Position) -> float:
    """A flat approximation, good enough within one country."""
    east_degrees = (first.longitude - second.longitude) * math.cos(
        math.radians((first.latitude + second.latitude) / 2)
    )
    return KILOMETRES_PER_DEGREE * math.hypot(first.latitude - second.latitude, east_degrees)
