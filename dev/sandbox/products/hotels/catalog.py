"""Invented hotels around real coordinates."""

import math
from dataclasses import dataclass
from functools import cache
from itertools import product

from dev.sandbox.products.base import create_random
from dev.sandbox.products.hotels.destinations import Destination, list_destinations
from safardesk.products.flights.airports import get_airports
from safardesk.products.hotels.schemas import HotelAreaItem, HotelItem, HotelType

AREA_RADIUS_DEGREES = 0.03
FIRST_WORDS = (
    "Amber Banyan Cedar Coral Emerald Golden Indigo Ivory Jasmine Lotus Marigold Monsoon "
    "Peacock Saffron Silver Teak Willow Zephyr"
)
SECOND_WORDS = (
    "Bay Bloom Breeze Court Crest Garden Gate Grove Haven Heights Leaf Meadow Springs Terrace Vista"
)
# The name's last word, and the range of star counts.
TYPE_TRAITS = {
    HotelType.HOTEL: ("Hotel", 3, 5),
    HotelType.LUXURY_RESORT: ("Resort", 5, 7),
    HotelType.HERITAGE: ("Palace", 4, 5),
    HotelType.BUDGET: ("Inn", 1, 3),
    HotelType.HOMESTAY: ("Homestay", 2, 3),
    HotelType.APARTMENT: ("Apartments", 3, 4),
    HotelType.COTTAGE: ("Cottages", 3, 4),
    HotelType.LODGE: ("Lodge", 1, 3),
    HotelType.MOTEL: ("Motel", 1, 2),
}
TYPE_WEIGHTS = [8, 3, 2, 3, 2, 2, 1, 1, 1]
# Better hotels have more of these, from the start.
AMENITIES = [
    "Free Wi-Fi",
    "Air conditioning",
    "Parking",
    "Restaurant",
    "Room service",
    "Pool",
    "Gym",
    "Spa",
    "Bar",
]


@dataclass(frozen=True)
class SandboxHotel:
    item: HotelItem
    price_factor: float


def list_destination_areas(destination: Destination, rank: int = 0) -> list[HotelAreaItem]:
    """Return the city, then its areas on a circle around it."""
    city = HotelAreaItem(
        id=destination.id,
        kind="city",
        name=destination.name,
        parent_name=destination.parent_name,
        aliases=destination.aliases,
        country_code=get_airports()[destination.airport_code].country_code,
        latitude=destination.latitude,
        longitude=destination.longitude,
        airport_code=destination.airport_code,
        rank=rank + 1000,
    )
    names = destination.area_names.split(",")
    return [city] + [
        city.model_copy(
            update={
                "id": f"{city.id}-{index}",
                "kind": "area",
                "name": name,
                "parent_name": city.name,
                "aliases": [],
                "latitude": city.latitude + AREA_RADIUS_DEGREES * math.sin(math.tau * index / len(names)),
                "longitude": city.longitude + AREA_RADIUS_DEGREES * math.cos(math.tau * index / len(names)),
                "rank": rank,
            }
        )
        for index, name in enumerate(names)
    ]


def list_areas() -> list[HotelAreaItem]:
    destinations = list_destinations()
    return [
        area
        for index, destination in enumerate(destinations)
        for area in list_destination_areas(destination, rank=len(destinations) - index)
    ]


def _list_destination_hotels(destination: Destination) -> list[SandboxHotel]:
    random = create_random("hotels", destination.id)
    city, *areas = list_destination_areas(destination)
    name_pairs = random.sample(
        list(product(FIRST_WORDS.split(), SECOND_WORDS.split())), destination.hotel_count
    )
    hotels = []
    for index, name_words in enumerate(name_pairs):
        area = random.choice(areas)
        [hotel_type] = random.choices(list(TYPE_TRAITS), TYPE_WEIGHTS)
        last_word, min_star_count, max_star_count = TYPE_TRAITS[hotel_type]
        star_count = min(random.randint(min_star_count, max_star_count) for _ in range(2))
        item = HotelItem(
            id=f"{city.id}-h{index}",
            name=" ".join([*name_words, last_word]),
            type=hotel_type,
            star_count=star_count,
            city_id=city.id,
            city_name=city.name,
            area_id=area.id,
            area_name=area.name,
            address=f"{random.randint(1, 240)} {name_words[0]} Road, {area.name}, {city.name}",
            country_code=city.country_code,
            latitude=round(random.gauss(area.latitude, 0.012), 5),
            longitude=round(random.gauss(area.longitude, 0.012), 5),
            time_zone=get_airports()[destination.airport_code].time_zone,
            amenities=AMENITIES[: star_count + random.randint(1, 3)],
            rank=destination.hotel_count - index,
        )
        hotels.append(SandboxHotel(item, destination.price_factor * random.uniform(0.8, 1.3)))
    return hotels


@cache
def get_hotels() -> dict[str, SandboxHotel]:
    return {
        hotel.item.id: hotel for place in list_destinations() for hotel in _list_destination_hotels(place)
    }
