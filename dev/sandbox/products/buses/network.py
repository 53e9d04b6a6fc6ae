"""The sandbox's invented bus operators, and which cities they connect."""

from functools import cache
from itertools import islice, permutations, product

from dev.sandbox.products.cities import City, calculate_distance_km, get_cities
from dev.sandbox.store import Document
from safardesk.products.buses.schemas import BusCityItem, BusOperatorItem

OPERATOR_COUNT = 3500
MIN_ROUTE_KM = 30
MAX_ROUTE_KM = 680
PREFIXES = ["", "Sri", "New", "Royal", "Jai", "Maa", "Om", "Super", "Golden", "Star", "Grand", "Blue"]
NAMES = (
    "Airavat Amrit Anand Chetak Deccan Ganga Garuda Godavari Himalaya Hansa Kaveri Kesari Konark Krishna "
    "Malabar Mayura Megha Narmada Neelgiri Pavan Pragati Sagar Sahyadri Sangam Saptagiri "
    "Suraj Tapti Tarang Vayu Vindhya"
)
SUFFIXES = [
    "Travels",
    "Tours",
    "Roadways",
    "Express",
    "Coaches",
    "Lines",
    "Transport",
    "Bus",
    "Connect",
    "Motors",
]


@cache
def list_operators() -> list[BusOperatorItem]:
    word_triples = islice(product(PREFIXES, NAMES.split(), SUFFIXES), OPERATOR_COUNT)
    return [
        # No real number starts with 0000.
        BusOperatorItem(id=f"op{index}", name=" ".join(words).strip(), phone=f"+91 00000 {index:05d}")
        for index, words in enumerate(word_triples)
    ]


def has_route(origin: City, destination: City) -> bool:
    return MIN_ROUTE_KM <= calculate_distance_km(origin, destination) <= MAX_ROUTE_KM


@cache
def get_catalogs() -> dict[str, list[Document]]:
    cities = get_cities().values()
    return {
        "bus_cities": [BusCityItem(**dict(city), rank=city.population).to_json_object() for city in cities],
        "bus_operators": [operator.to_json_object() for operator in list_operators()],
        "bus_routes": [
            {"originId": origin.id, "destinationId": destination.id}
            for origin, destination in permutations(cities, 2)
            if has_route(origin, destination)
        ],
    }
