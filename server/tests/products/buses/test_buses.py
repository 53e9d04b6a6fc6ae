import json
from datetime import UTC, datetime, timedelta

import pytest

from dev.sandbox.products.buses.tracking import report_bus_positions
from safardesk.extensions import db
from safardesk.products.buses import tracking
from safardesk.products.buses.catalog import store_cities, store_routes
from safardesk.products.buses.schemas import BusCityItem, BusRouteItem
from tests.support.api import ApiClient, get_json
from tests.support.bookings import pay_group, read_booking
from tests.support.factories import create_agency, create_user, credit_agency
from tests.support.flights import ADULT, hold_flight
from tests.support.jobs import run_due_jobs
from tests.support.sockets import EVENT, TIMEOUT_SECONDS

CRITERIA = {
    "origin": {"id": "1277333", "name": "Bengaluru"},
    "destination": {"id": "1260607", "name": "Goa"},
    "date": "2027-02-10",
}
WOMAN = {"title": "Ms", "firstName": "Meera", "lastName": "Nair", "gender": "female"}


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(datetime(2027, 2, 1, tzinfo=UTC))
    return time_machine


class Trip:
    """The first bus of the route, which is an AC sleeper with tracking."""

    def __init__(self, client):
        self.client = client
        [source_id] = get_json(client.post("/searches", {"product": "bus", "criteria": CRITERIA}))[
            "sourceIds"
        ]
        self.offer_id = get_json(client.get(f"/searches/{source_id}/offers"))["offers"][0]["id"]
        self.layout_quote = get_json(client.post("/quotes", {"offerIds": [self.offer_id]}))
        self.details = self.layout_quote["details"]

    def list_free_seats(self, is_women_only=False):
        return [
            seat
            for seat in self.details["layout"]
            if seat["isAvailable"] and seat["isWomenOnly"] == is_women_only
        ]

    def request_quote(self, seats):
        options = {
            "seats": [seat["number"] for seat in seats],
            "boardingPointId": self.details["boardingPoints"][0]["id"],
            "dropPointId": self.details["dropPoints"][0]["id"],
        }
        return self.client.post("/quotes", {"offerIds": [self.offer_id], "options": options})


@pytest.fixture
def trip(client):
    return Trip(client)


@pytest.fixture
def booking(client, agency, trip):
    credit_agency(agency, 1_000_000)
    group = get_json(hold_flight(client, get_json(trip.request_quote(trip.list_free_seats()[:1]))))
    get_json(pay_group(client, group))
    run_due_jobs()
    return read_booking(client, group)


@pytest.fixture
def subscribe(client, connect_socket):
    def subscribe_to_booking(booking, subscriber=client):
        socket, _ = connect_socket(subscriber.token)
        socket.send(f"{EVENT}1" + json.dumps(["bus:subscribe", {"bookingId": booking["id"]}]))
        [acknowledgement] = json.loads(socket.receive(TIMEOUT_SECONDS)[3:])
        return acknowledgement

    return subscribe_to_booking


def send_position(booking, lat, at):
    tracking.handle_bus_position(
        "swift", {"tripId": booking["details"]["tripId"], "lat": lat, "lng": 75, "at": at}
    )


def test_destinations_are_limited_to_cities_with_a_route(client):
    store_cities(
        [BusCityItem(id=name, name=name, state_name="Goa") for name in ("Mapusa", "Margao", "Panaji")]
    )
    store_routes([BusRouteItem(origin_id="Panaji", destination_id="Margao")])
    db.session.commit()

    cities = get_json(client.get("/buses/cities", query="ma", originId="Panaji"))["items"]

    assert [city["name"] for city in cities] == ["Margao"]


def test_misspelt_city_is_suggested(client):
    store_cities([BusCityItem(id=name, name=name, state_name="") for name in ("Hubballi", "Hyderabad")])
    db.session.commit()

    cities = get_json(client.get("/buses/cities", query="Hydrabad"))["items"]

    assert [city["name"] for city in cities] == ["Hyderabad"]


def test_quote_is_priced_by_its_seats(trip):
    seats = trip.list_free_seats()[:2]

    assert get_json(trip.request_quote(seats))["netPaise"] == seats[0]["netPaise"] + seats[1]["netPaise"]


def test_more_seats_than_the_limit_are_refused(trip):
    assert trip.request_quote(trip.list_free_seats()[:7]).status_code == 409


def test_quote_without_seats_cannot_be_held(client, trip):
    response = hold_flight(client, trip.layout_quote)

    assert response.json["details"]["fields"] == {"items.0.quoteId": "seats_not_chosen"}


@pytest.mark.parametrize(("traveller", "expected_status"), [(ADULT, 422), (WOMAN, 200)])
def test_women_only_seat_takes_only_a_woman(client, trip, traveller, expected_status):
    quote = get_json(trip.request_quote(trip.list_free_seats(is_women_only=True)[:1]))

    assert hold_flight(client, quote, [traveller]).status_code == expected_status


def test_seat_lost_before_the_hold_is_sold_out(client, trip):
    first_quote, second_quote = (get_json(trip.request_quote(trip.list_free_seats()[:1])) for _ in range(2))
    get_json(hold_flight(client, first_quote))

    assert hold_flight(client, second_quote).json["code"] == "sold_out"


def test_subscription_returns_the_latest_position(booking, subscribe):
    send_position(booking, 14, "2027-02-10T18:05:00Z")
    send_position(booking, 13, "2027-02-10T18:00:00Z")

    assert subscribe(booking)["position"]["lat"] == 14


def test_agency_without_the_booking_cannot_subscribe(booking, subscribe):
    other_client = ApiClient(create_user(create_agency()))

    assert subscribe(booking, other_client) == {"isSubscribed": False, "position": None}


def test_sandbox_reports_a_position_after_departure(booking, sandbox, clock, subscribe):
    clock.move_to(datetime.fromisoformat(booking["startsAt"]) + timedelta(hours=1))

    with sandbox.app.app_context():
        report_bus_positions()
    sandbox.deliver_webhooks()

    assert 12.9 < subscribe(booking)["position"]["lat"] < 15.5
