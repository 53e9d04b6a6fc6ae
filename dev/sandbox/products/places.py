"""What the sandbox assumes about a place, from the hotel destination nearest to it."""

from zoneinfo import ZoneInfo

from dev.sandbox.products.cities import calculate_distance_km
from dev.sandbox.products.hotels.destinations import Destination, list_destinations
from safardesk.products.flights.airports import get_airports
from safardesk.products.places import Place


def find_destination(place: Place) -> Destination:
    return min(list_destinations(), key=lambda destination: calculate_distance_km(place, destination))


def get_zone(place: Place) -> ZoneInfo:
    return ZoneInfo(get_airports()[find_destination(place).airport_code].time_zone)


def get_price_factor(place: Place) -> float:
    return 1 if place.country_code == "IN" else find_destination(place).price_factor
