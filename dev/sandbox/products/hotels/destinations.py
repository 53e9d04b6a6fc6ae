"""The places where the sandbox has hotels."""

from dataclasses import dataclass, field
from functools import cache

from dev.sandbox.products.cities import calculate_distance_km, get_cities
from safardesk.products.flights.airports import get_airports

OTHER_CITY_COUNT = 120


@dataclass(frozen=True)
class Destination:
    name: str
    parent_name: str
    latitude: float
    longitude: float
    airport_code: str
    area_names: str
    hotel_count: int = 60
    # Nightly rates relative to an Indian city's.
    price_factor: float = 1
    aliases: list[str] = field(default_factory=list)

    @property
    def id(self) -> str:
        return self.name.lower().replace(" ", "-")


FEATURED_DESTINATIONS = [
    Destination(
        "Goa", "India", 15.53, 73.8, "GOI", "Candolim,Calangute,Baga,Anjuna,Sinquerim,Panaji", 240, 1.2
    ),
    Destination("Delhi", "India", 28.61, 77.21, "DEL", "Connaught Place,Aerocity,Karol Bagh,Saket", 160),
    Destination(
        "Mumbai", "Maharashtra", 19.08, 72.88, "BOM", "Colaba,Bandra,Juhu,Andheri", 160, 1.4, ["Bombay"]
    ),
    Destination("Jaipur", "Rajasthan", 26.91, 75.79, "JAI", "Pink City,Amer,Bani Park,C Scheme", 100),
    Destination(
        "Dubai", "United Arab Emirates", 25.19, 55.28, "DXB", "Downtown,Marina,Deira,Jumeirah", 140, 2.4
    ),
    Destination(
        "Kochi", "Kerala", 9.97, 76.28, "COK", "Fort Kochi,Marine Drive,Edappally", 80, 1, ["Cochin"]
    ),
    Destination("Bangkok", "Thailand", 13.75, 100.52, "BKK", "Sukhumvit,Silom,Riverside,Pratunam", 100, 1.2),
    Destination(
        "Bengaluru", "Karnataka", 12.97, 77.59, "BLR", "MG Road,Indiranagar,Whitefield", 100, 1, ["Bangalore"]
    ),
    Destination("Udaipur", "Rajasthan", 24.58, 73.69, "UDR", "Lake Pichola,Fateh Sagar,Old City", 60, 1.3),
    Destination("Munnar", "Kerala", 10.09, 77.06, "COK", "Chithirapuram,Pallivasal,Devikulam"),
    Destination("Alappuzha", "Kerala", 9.5, 76.35, "COK", "Punnamada,Marari,Town", 40, 1, ["Alleppey"]),
    Destination("Manali", "Himachal Pradesh", 32.24, 77.19, "KUU", "Old Manali,Mall Road,Solang"),
    Destination("Shimla", "Himachal Pradesh", 31.1, 77.17, "IXC", "The Mall,Kufri,Mashobra"),
    Destination("Srinagar", "Kashmir", 34.08, 74.8, "SXR", "Dal Lake,Rajbagh,Nigeen Lake"),
    Destination("Leh", "Ladakh", 34.16, 77.58, "IXL", "Changspa,Main Bazaar,Skara", 30),
    Destination("Agra", "Uttar Pradesh", 27.17, 78.04, "AGR", "Taj Ganj,Fatehabad Road,Cantonment"),
    Destination(
        "Varanasi", "Uttar Pradesh", 25.32, 82.99, "VNS", "Assi Ghat,Godowlia,Sarnath", 50, 0.8, ["Banaras"]
    ),
    Destination("Rishikesh", "Uttarakhand", 30.1, 78.3, "DED", "Tapovan,Laxman Jhula,Shivpuri", 40, 0.8),
    Destination("Darjeeling", "West Bengal", 27.04, 88.26, "IXB", "Chowrasta,Ghoom,Lebong", 40),
    Destination("Ooty", "Tamil Nadu", 11.41, 76.7, "CJB", "Charing Cross,Fern Hill,Lovedale", 40),
    Destination("Port Blair", "Andaman", 11.62, 92.72, "IXZ", "Aberdeen,Corbyn's Cove", 30, 1.2),
    Destination("Singapore", "Singapore", 1.31, 103.85, "SIN", "Orchard,Marina Bay,Little India", 80, 3),
    Destination("Bali", "Indonesia", -8.62, 115.22, "DPS", "Ubud,Seminyak,Kuta,Nusa Dua", 80, 1.4),
    Destination("Phuket", "Thailand", 7.9, 98.34, "HKT", "Patong,Karon,Old Town", 60, 1.3),
    Destination("Kuala Lumpur", "Malaysia", 3.14, 101.69, "KUL", "Bukit Bintang,KLCC,Brickfields", 60, 1.2),
    Destination("Maldives", "Maldives", 4.18, 73.51, "MLE", "Male,Hulhumale", 30, 5),
    Destination("Colombo", "Sri Lanka", 6.92, 79.88, "CMB", "Fort,Galle Face,Cinnamon Gardens", 40),
    Destination("Kathmandu", "Nepal", 27.71, 85.32, "KTM", "Thamel,Boudha,Patan", 40, 0.8),
    Destination("Hanoi", "Vietnam", 21.03, 105.85, "HAN", "Old Quarter,West Lake", 40),
    Destination("Abu Dhabi", "United Arab Emirates", 24.45, 54.38, "AUH", "Corniche,Yas Island", 40, 2.2),
    Destination("London", "United Kingdom", 51.51, -0.13, "LHR", "Westminster,Kensington,Paddington", 80, 4),
    Destination("Paris", "France", 48.86, 2.35, "CDG", "Le Marais,Montmartre,Latin Quarter", 60, 4),
    Destination("New York", "United States", 40.75, -73.98, "JFK", "Midtown,SoHo,Brooklyn", 60, 5),
]


@cache
def list_destinations() -> list[Destination]:
    """Return the featured destinations, then India's largest other cities."""
    featured_names = {destination.name for destination in FEATURED_DESTINATIONS}
    airports = {code: airport for code, airport in get_airports().items() if airport.country_code == "IN"}
    cities = {city.name: city for city in list(get_cities().values())[:OTHER_CITY_COUNT]}
    return FEATURED_DESTINATIONS + [
        Destination(
            city.name,
            city.state_name,
            city.latitude,
            city.longitude,
            min(airports, key=lambda code: calculate_distance_km(city, airports[code])),
            area_names="City Centre,Station Road",
            hotel_count=12,
            price_factor=0.8,
            aliases=city.aliases,
        )
        for city in cities.values()
        if city.name not in featured_names
    ]
