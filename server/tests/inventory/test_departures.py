from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest
from openpyxl import load_workbook

from safardesk.core.errors import ApiError
from safardesk.inventory.departures.name_list import export_name_list
from safardesk.inventory.departures.updates import cancel_departure, retime_departure, update_departure_stock
from tests.support.api import ApiClient, get_json
from tests.support.changes import change_booking, read_booking
from tests.support.departures import create_departure
from tests.support.factories import credit_agency, get_balance_paise
from tests.support.flights import hold_flight, list_flight_offers, quote_offers
from tests.support.jobs import call_concurrently


@pytest.fixture(autouse=True)
def departure(time_machine):
    time_machine.move_to(datetime(2027, 2, 1, tzinfo=UTC))
    return create_departure()


def list_series_offers(client, **criteria):
    return list_flight_offers(client, source_index=-1, **criteria)


def count_seats_left(client):
    return list_series_offers(client)[0]["details"]["journeys"][0]["seatsLeft"]


def quote_seat(client):
    return quote_offers(client, *list_series_offers(client))


def pay_group(client, group):
    get_json(
        client.post(f"/booking-groups/{group['id']}/pay", {"expectedPayablePaise": group["payablePaise"]})
    )
    return read_booking(client, group["bookings"][0])


@pytest.fixture
def held_group(client, agency):
    credit_agency(agency, 1_000_000)
    return get_json(hold_flight(client, quote_seat(client)))


@pytest.fixture
def booking(client, held_group):
    return pay_group(client, held_group)


def test_offer_prices_every_seat(client):
    [offer] = list_series_offers(client, adultCount=2, childCount=1)

    assert (offer["netPaise"], offer["commissionPaise"]) == (1_350_000, 75_000)


def test_departure_without_an_infant_fare_is_not_offered_with_an_infant(client):
    assert list_series_offers(client, infantCount=1) == []


def test_departure_is_not_offered_after_its_sale_cutoff(owner, time_machine):
    time_machine.move_to(datetime(2027, 3, 9, 0, 46, tzinfo=UTC))

    assert list_series_offers(ApiClient(owner)) == []


def test_ticket_has_the_airline_pnr(booking):
    assert (booking["status"], booking["pnr"]) == ("confirmed", "K7XQ2M")


def test_50_concurrent_holds_for_10_seats_hold_exactly_10(client):
    quote = quote_seat(client)

    responses = call_concurrently(lambda: hold_flight(client, quote), call_count=50)

    assert Counter(response.json.get("code", "held") for response in responses) == {
        "held": 10,
        "sold_out": 40,
    }


def test_hold_takes_a_seat(client, held_group):
    assert count_seats_left(client) == 9


def test_expired_hold_returns_its_seat(client, held_group, time_machine):
    time_machine.shift(timedelta(minutes=16))

    assert count_seats_left(client) == 10


def test_cancellation_returns_the_seat(client, booking):
    change_booking(client, booking)

    assert count_seats_left(client) == 10


def test_cancellation_costs_the_penalty(client, agency, booking):
    change_booking(client, booking)

    assert get_balance_paise(agency) == 700_000


def test_new_price_is_a_fare_change_at_the_hold(client, departure):
    quote = quote_seat(client)
    update_departure_stock(departure.id, seat_count=10, net_paise=480_000, commission_paise=25_000)

    error = hold_flight(client, quote).json

    assert (error["code"], error["details"]["quote"]["netPaise"]) == ("fare_changed", 480_000)


def test_seat_count_cannot_fall_below_the_sold_seats(departure, booking):
    with pytest.raises(ApiError, match="1 seats are held or sold"):
        update_departure_stock(departure.id, seat_count=0, net_paise=450_000, commission_paise=0)


def test_retiming_updates_the_booking(client, departure, booking):
    retime_departure(departure.id, *map(datetime.fromisoformat, ["2027-03-11T09:00", "2027-03-11T11:35"]))

    updated_booking = read_booking(client, booking)
    assert (updated_booking["travelDate"], updated_booking["caption"]) == ("2027-03-11", "09:00")


def test_cancelled_departure_refunds_the_booking_in_full(client, agency, departure, booking):
    cancel_departure(departure.id)

    assert read_booking(client, booking)["status"] == "refunded"
    assert get_balance_paise(agency) == 1_000_000


def test_hold_on_a_cancelled_departure_fails_and_is_refunded(client, agency, departure, held_group):
    cancel_departure(departure.id)

    assert pay_group(client, held_group)["status"] == "failed"
    assert get_balance_paise(agency) == 1_000_000


def test_name_list_has_confirmed_travellers_only(client, departure, booking):
    get_json(hold_flight(client, quote_seat(client)))

    _, *rows = load_workbook(export_name_list(departure)).active.values

    assert [row[:6] for row in rows] == [("K7XQ2M", booking["reference"], "Adult", "Mr", "Rohan", "Iyer")]
