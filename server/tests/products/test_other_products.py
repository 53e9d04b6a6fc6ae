"""Cabs, transfers, activities and insurance, through the shared pipeline."""

import pytest

from tests.support.api import get_json
from tests.support.changes import book_quote, change_booking, read_booking, update_order
from tests.support.factories import get_balance_paise
from tests.support.flights import ADULT, hold_flight
from tests.support.hotels import GOA, store_city_hotels

DELHI = {"kind": "city", "id": "delhi", "name": "Delhi"}
AGRA = {"kind": "city", "id": "agra", "name": "Agra"}
WHEN = {"date": "2027-03-10", "time": "09:30"}
CRITERIA = {
    "cab": {"tripType": "one_way", "pickup": DELHI, "drop": AGRA, **WHEN},
    "transfer": {
        "direction": "from_airport",
        "airportCode": "GOI",
        "place": GOA,
        "travellerCount": 3,
        "luggageCount": 2,
        **WHEN,
    },
    "activity": {"city": GOA, "date": "2027-03-10", "adultCount": 2},
    "insurance": {"region": "india", "startDate": "2027-03-10", "endDate": "2027-03-15", "ages": [36]},
}
OPTIONS = {
    "activity": {
        "optionId": "private",
        "startsAt": "2027-03-10T09:00:00+05:30",
        "ticketCounts": {"adult": 2, "senior": 1},
    }
}
EXTRAS = {
    "cab": {"pickupAddress": "12 Janpath"},
    "transfer": {"flightNo": "6e-2114", "address": "Casa Palmeira"},
    "activity": {},
    "insurance": {"nomineeName": "Lakshmi Iyer", "nomineeRelationship": "spouse"},
}
TRAVELLER = ADULT | {"dob": "1990-06-01"}


@pytest.fixture
def client(funded_client, sandbox):
    sandbox.reset()
    store_city_hotels()
    return funded_client


def create_search(client, product, **criteria):
    return client.post("/searches", {"product": product, "criteria": CRITERIA[product] | criteria})


def list_offers(client, product, **criteria):
    [source_id] = get_json(create_search(client, product, **criteria))["sourceIds"]
    return get_json(client.get(f"/searches/{source_id}/offers"))["offers"]


def create_quote(client, product, **criteria):
    offer_id = list_offers(client, product, **criteria)[0]["id"]
    return get_json(client.post("/quotes", {"offerIds": [offer_id], "options": OPTIONS.get(product, {})}))


def book_product(client, product, **criteria):
    return book_quote(client, create_quote(client, product, **criteria), [TRAVELLER], extras=EXTRAS[product])


@pytest.mark.parametrize("product", CRITERIA)
def test_product_is_booked_on_its_date(client, sandbox, product):
    sandbox.set_fare(500_000)

    booking = book_product(client, product)

    assert (booking["status"], booking["travelDate"]) == ("confirmed", "2027-03-10")


@pytest.mark.parametrize("product", CRITERIA)
def test_early_cancellation_restores_the_balance(client, agency, sandbox, product):
    sandbox.set_fare(500_000)

    booking = change_booking(client, book_product(client, product))

    assert (booking["status"], get_balance_paise(agency)) == ("refunded", 1_000_000)


@pytest.mark.parametrize("product", ["transfer", "activity"])
def test_markup_per_traveller_counts_the_party_and_not_only_its_lead(client, product):
    get_json(
        client.put(f"/markup-rules/{product}", {"type": "fixed", "value": "10000", "appliesTo": "per_pax"})
    )

    assert create_quote(client, product)["markupPaise"] == 30_000


def test_hourly_cab_needs_no_drop(client):
    details = list_offers(client, "cab", tripType="hourly", drop=None, hourCount=4)[0]["details"]

    assert (details["hourCount"], details["includedKm"]) == (4, 40)


def test_return_cab_without_a_return_date_is_refused(client):
    assert list(create_search(client, "cab", tripType="return").json["details"]["fields"].values()) == [
        "invalid_return_date"
    ]


def test_place_outside_the_catalogue_is_refused(client):
    response = create_search(client, "cab", drop=AGRA | {"id": "atlantis"})

    assert response.json["details"]["fields"] == {"criteria.drop": "unknown_place"}


def test_driver_assigned_later_reaches_the_booking(client, sandbox):
    booking = book_product(client, "cab")
    driver = {"name": "Suresh Kumar", "phone": "+91 00000 01234", "vehicleNo": "DL 1Z C 1234"}

    update_order(sandbox, "set_details", details={"driver": driver})

    assert read_booking(client, booking)["details"]["driver"] == driver


def test_transfer_offers_only_vehicles_that_fit_the_luggage(client):
    offers = list_offers(client, "transfer", luggageCount=5)

    assert [offer["details"]["vehicle"]["className"] for offer in offers] == ["Premium SUV", "Minibus"]


def test_flight_number_is_normalised(client):
    assert book_product(client, "transfer")["extras"]["flightNo"] == "6E 2114"


def test_insured_date_of_birth_must_match_the_priced_age(client):
    quote = create_quote(client, "insurance", ages=[25])

    response = hold_flight(client, quote, [TRAVELLER], extras=EXTRAS["insurance"])

    assert response.json["details"]["fields"] == {"items.0.travellers.0.dob": "age_differs_from_search"}


def test_only_insured_traveller_cannot_be_the_nominee(client):
    extras = EXTRAS["insurance"] | {"nomineeName": "rohan iyer"}

    response = hold_flight(client, create_quote(client, "insurance"), [TRAVELLER], extras=extras)

    assert response.json["details"]["fields"] == {"items.0.extras.nomineeName": "nominee_is_insured"}
