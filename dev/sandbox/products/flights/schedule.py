"""A timetable between any two airports. Every supplier sees the same flights."""

import math
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from itertools import pairwise
from zoneinfo import ZoneInfo

from dev.sandbox.products.base import create_random
from dev.sandbox.products.flights.airlines import CARRIERS, Carrier
from safardesk.products.flights.airports import HOME_COUNTRY_CODE, get_airports
from safardesk.products.flights.schemas import FlightEndpoint, JourneySegment

EARTH_RADIUS_KM = 6_371
CRUISE_SPEED_KMH = 800
TAXI_MINUTES = 40
MAX_DETOUR_RATIO = 1.35
MIN_CONNECTING_CARRIER_COUNT = 2
TRUNK_AIRPORTS = {"DEL", "BOM", "BLR", "HYD", "CCU", "MAA", "GOI", "AMD", "PNQ", "COK"}
TERMINALS = {
    "DEL": "123",
    "BOM": "12",
    "BLR": "12",
    "MAA": "14",
    "AMD": "12",
    "DXB": "13",
    "SIN": "123",
    "LHR": "245",
}


@dataclass(frozen=True)
class Flight:
    key: str
    carrier: Carrier
    segments: list[JourneySegment]


def calculate_distance_km(*codes: str) -> float:
    """Return the great-circle length of the route through the airports."""
    angle = 0.0
    for start, end in pairwise(get_airports()[code] for code in codes):
        start_latitude, end_latitude = math.radians(start.latitude), math.radians(end.latitude)
        longitude_term = math.sin(math.radians(end.longitude - start.longitude) / 2) ** 2
        latitude_term = math.sin((end_latitude - start_latitude) / 2) ** 2
        haversine = latitude_term + math.cos(start_latitude) * math.cos(end_latitude) * longitude_term
        angle += 2 * math.asin(min(1, math.sqrt(haversine)))
    return angle * EARTH_RADIUS_KM


@lru_cache(maxsize=256)
def list_flights(origin: str, destination: str, departure_date: date) -> list[Flight]:
    flights = []
    for carrier, route, frequency in _list_routes(origin, destination):
        for index in range(frequency):
            segments = _create_segments(carrier, route, departure_date, index, frequency)
            flights.append(Flight(f"{carrier.code}{'-'.join(route[1:-1])}{index}", carrier, segments))
    return flights


def _list_routes(origin: str, destination: str) -> list[tuple[Carrier, tuple[str, ...], int]]:
    """Return each carrier's routes between the airports, with the daily frequency."""
    endpoints = {origin, destination}
    indian_count = sum(get_airports()[code].country_code == HOME_COUNTRY_CODE for code in endpoints)
    distance_km = calculate_distance_km(origin, destination)
    carriers = [
        carrier
        for carrier in CARRIERS
        if distance_km <= carrier.range_km
        and (indian_count > 0 if carrier.trunk_frequency else indian_count < 2)
    ]
    routes, connections = [], []
    for carrier in carriers:
        if carrier.trunk_frequency and endpoints <= TRUNK_AIRPORTS:
            routes.append((carrier, (origin, destination), carrier.trunk_frequency))
        elif endpoints & set(carrier.hubs):
            routes.append((carrier, (origin, destination), 2))
        hub_routes = [(origin, hub, destination) for hub in carrier.hubs if hub not in endpoints]
        if hub_routes:
            route = min(hub_routes, key=lambda route: calculate_distance_km(*route))
            connections.append((calculate_distance_km(*route), carrier, route))
    connections.sort(key=lambda connection: connection[0])
    for index, (route_km, carrier, route) in enumerate(connections):
        if index < MIN_CONNECTING_CARRIER_COUNT or route_km < distance_km * MAX_DETOUR_RATIO:
            routes.append((carrier, route, 2))
    return routes


def _create_segments(
    carrier: Carrier, route: tuple[str, ...], departure_date: date, index: int, frequency: int
) -> list[JourneySegment]:
    random = create_random(carrier.code, route, index)
    # Departures are spread from 05:00 to 23:30.
    start_minute = round((300 + 1_110 * (index + random.random()) / frequency) / 5) * 5
    zone = ZoneInfo(get_airports()[route[0]].time_zone)
    departs_at = datetime.combine(departure_date, time(*divmod(start_minute, 60)), zone).astimezone(UTC)
    segments = []
    for start, end in pairwise(route):
        flying_minutes = calculate_distance_km(start, end) / CRUISE_SPEED_KMH * 60
        duration_minutes = round((TAXI_MINUTES + flying_minutes + random.randrange(15)) / 5) * 5
        arrives_at = departs_at + timedelta(minutes=duration_minutes)
        segments.append(
            JourneySegment(
                airline_code=carrier.code,
                airline_name=carrier.name,
                flight_no=str(random.randrange(10, 700 if carrier.trunk_frequency else 99) * 10 + index),
                departure=FlightEndpoint.from_airport(start, departs_at, _get_terminal(carrier, start)),
                arrival=FlightEndpoint.from_airport(end, arrives_at, _get_terminal(carrier, end)),
                duration_minutes=duration_minutes,
            )
        )
        departs_at = arrives_at + timedelta(minutes=random.randrange(70, 260, 5))
    return segments


def _get_terminal(carrier: Carrier, code: str) -> str | None:
    return create_random(carrier.code, code).choice(TERMINALS[code]) if code in TERMINALS else None
