"""A package of a flight to Kochi, two nights there, and three in Munnar."""

from tests.support.api import get_json
from tests.support.bookings import pay_group
from tests.support.changes import quote_flight
from tests.support.flights import ADULT, quote_offers
from tests.support.hotels import list_hotel_offers
from tests.support.jobs import run_due_jobs

KOCHI = {"kind": "city", "id": "kochi", "name": "Kochi", "parentName": "Kerala", "airportCode": "COK"}
MUNNAR = KOCHI | {"id": "munnar", "name": "Munnar"}
KOCHI_STAY = {"checkIn": "2027-03-10", "checkOut": "2027-03-12"}
MUNNAR_STAY = {"checkIn": "2027-03-12", "checkOut": "2027-03-15"}
DESTINATIONS = [
    {"city": KOCHI, "nights": 2, "itemIndexes": [0, 1]},
    {"city": MUNNAR, "nights": 3, "itemIndexes": [2]},
]

# Sandbox scopes of the items. Their penalties make them confirm in the order Kochi, Munnar, flight.
FLIGHT_SCOPE = {"product": "flight"}
KOCHI_SCOPE = {"criteria": KOCHI_STAY}
MUNNAR_SCOPE = {"criteria": MUNNAR_STAY}


def set_item_fares(sandbox):
    """The net is ₹10,000 in all, with ₹600 of commission."""
    sandbox.set_fare(500_000, 10_000, penalty_paise=300_000, scope=FLIGHT_SCOPE)
    sandbox.set_fare(200_000, 20_000, penalty_paise=0, scope=KOCHI_SCOPE)
    sandbox.set_fare(300_000, 30_000, penalty_paise=50_000, scope=MUNNAR_SCOPE)


def quote_hotel(client, city, stay, **criteria):
    return quote_offers(client, list_hotel_offers(client, city, **stay, **criteria)[0])


def build_package_request(quotes, **fields):
    items = [
        {
            "quoteId": quote["id"],
            "expectedNetPaise": quote["netPaise"],
            "travellers": [ADULT] * len(quote["travellerSlots"]),
        }
        for quote in quotes
    ]
    return {
        "title": "Kerala in 5 nights",
        "startDate": "2027-03-10",
        "destinations": DESTINATIONS,
        "items": items,
        "contact": {"mobile": "9876543210", "email": "rohan@example.com"},
        **fields,
    }


def quote_items(client):
    return [
        quote_flight(client, [{"origin": "DEL", "destination": "COK", "date": "2027-03-10"}]),
        quote_hotel(client, KOCHI, KOCHI_STAY),
        quote_hotel(client, MUNNAR, MUNNAR_STAY),
    ]


def hold_package(client, **fields):
    return client.post("/packages", build_package_request(quote_items(client), **fields))


def pay_package(client, **fields):
    return get_json(pay_group(client, get_json(hold_package(client, **fields))))


def read_package(client, package):
    """Run the due jobs, then return the package."""
    run_due_jobs()
    return get_json(client.get(f"/packages/{package['id']}"))


def book_package(client, **fields):
    return read_package(client, pay_package(client, **fields))


def list_item_values(package, field):
    return [booking[field] for booking in package["bookings"]]
