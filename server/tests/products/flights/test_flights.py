from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from safardesk.extensions import db
from safardesk.products.flights.airlines import sync_airlines, update_airline
from safardesk.products.flights.models import Airline, FlightSegment
from safardesk.products.flights.schemas import AirlineCatalogItem, Journey
from tests.support.api import get_json
from tests.support.departures import create_departure
from tests.support.flights import (
    ADULT,
    INBOUND,
    OUTBOUND,
    create_flight_search,
    hold_flight,
    list_flight_offers,
    quote_offers,
)

TO_DUBAI = OUTBOUND | {"destination": "DXB"}
PASSPORT = {
    "dob": "1990-05-01",
    "passportNo": "Z1234567",
    "passportExpiry": "2031-01-01",
    "nationality": "IN",
}


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(datetime(2027, 2, 1, tzinfo=UTC))


def get_field_errors(response):
    return response.json["details"]["fields"]


def get_leg_offer(offers, leg_index):
    return next(offer for offer in offers if offer["details"]["journeys"][0]["legIndex"] == leg_index)


def list_lowest_fares(client, leg):
    return get_json(client.post("/flights/lowest-fares", {"criteria": {"legs": [leg]}}))["items"]


@pytest.mark.parametrize(
    ("criteria", "expected"),
    [
        ({"adultCount": 1, "infantCount": 2}, {"criteria.infantCount": "too_many_infants"}),
        ({"adultCount": 5, "childCount": 5}, {"criteria.childCount": "too_many_travellers"}),
        ({"legs": [OUTBOUND] * 7}, {"criteria.legs": "too_long"}),
        ({"legs": [INBOUND, OUTBOUND]}, {"criteria.legs": "dates_out_of_order"}),
        ({"legs": [OUTBOUND | {"destination": "DEL"}]}, {"criteria.legs.0.destination": "same_airport"}),
        ({"legs": [OUTBOUND | {"origin": "ZZZ"}]}, {"criteria.legs.0.origin": "unknown_airport"}),
        ({"legs": [OUTBOUND | {"date": "2027-01-31"}]}, {"criteria.legs.0.date": "date_in_past"}),
        ({"legs": [OUTBOUND | {"date": "9999-12-31"}]}, {"criteria.legs.0.date": "date_too_far"}),
    ],
)
def test_invalid_criteria_name_their_field(client, criteria, expected):
    assert get_field_errors(create_flight_search(client, **criteria)) == expected


def test_fare_type_filter_applies_to_a_supplier_that_ignores_it(client):
    create_departure()

    assert list_flight_offers(client, source_index=-1, fareTypes=["flexi"]) == []


def test_unknown_fare_type_becomes_other_with_its_label(client):
    journey = list_flight_offers(client)[0]["details"]["journeys"][0]

    parsed_journey = Journey.model_validate(journey | {"fareType": "Student"})

    assert (parsed_journey.fare_type, parsed_journey.fare_label) == ("other", "Student")


def test_duration_spans_time_zones(client):
    create_departure({"To": "DXB", "Departure": "10:00", "Arrival": "12:15"})

    [offer] = list_flight_offers(client, [TO_DUBAI], source_index=-1)

    assert offer["details"]["journeys"][0]["durationMinutes"] == 225


def test_return_quote_is_titled_as_one_trip(client):
    offers = list_flight_offers(client, [OUTBOUND, INBOUND])

    quote = quote_offers(client, get_leg_offer(offers, 0), get_leg_offer(offers, 1))

    assert (quote["title"], quote["lastTravelDate"]) == ("Delhi to Goa and back", "2027-03-20")


def test_hold_stores_the_segment_in_local_time(client):
    create_departure({"To": "DXB", "Departure": "10:00", "Arrival": "12:15"})
    quote = quote_offers(client, *list_flight_offers(client, [TO_DUBAI], source_index=-1))

    get_json(hold_flight(client, quote, [ADULT | PASSPORT]))

    segment = db.session.scalars(select(FlightSegment)).one()
    assert (segment.arrive.isoformat(), segment.arrive_time_zone) == ("2027-03-10T12:15:00", "Asia/Dubai")


def test_journeys_that_overlap_are_refused(client):
    offers = list_flight_offers(client, [OUTBOUND, INBOUND | {"date": "2027-03-10"}], fareTypes=["regular"])
    evening_outbound = max(
        (offer for offer in offers if offer["details"]["journeys"][0]["legIndex"] == 0),
        key=lambda offer: offer["details"]["journeys"][0]["segments"][0]["departure"]["time"],
    )
    quote = quote_offers(client, evening_outbound, get_leg_offer(offers, 1))

    assert get_field_errors(hold_flight(client, quote)) == {"items.0.quoteId": "journeys_overlap"}


def test_two_travellers_cannot_share_a_passport(client):
    quote = quote_offers(client, list_flight_offers(client, [TO_DUBAI], adultCount=2)[0])

    response = hold_flight(client, quote, [ADULT | PASSPORT] * 2)

    assert get_field_errors(response) == {"items.0.travellers.1.passportNo": "duplicate_passport"}


def test_date_strip_has_the_lowest_fare_seen_on_a_nearby_day(client, sandbox):
    for net_paise in (410_000, 399_000, 450_000):
        sandbox.set_fare(net_paise)
        list_flight_offers(client)

    fares = list_lowest_fares(client, OUTBOUND | {"date": "2027-03-12"})

    assert fares == [{"date": "2027-03-10", "sellPaise": 399_000}]


def test_date_strip_is_empty_before_any_search(client):
    assert list_lowest_fares(client, OUTBOUND) == []


def test_synced_catalog_has_over_900_airlines(client):
    sync_airlines()

    assert len(get_json(client.get("/airlines"))["items"]) > 900


def test_sync_keeps_an_edited_airline():
    sync_airlines()
    airline = db.session.scalars(select(Airline).filter_by(code="6E")).one()
    update_airline(airline, AirlineCatalogItem(code="6E", name="IndiGo", phone="+91 00000 99999"))

    sync_airlines()

    assert db.session.scalar(select(Airline.phone).filter_by(code="6E")) == "+91 00000 99999"
