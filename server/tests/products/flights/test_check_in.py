from datetime import datetime, timedelta

import pytest
from sqlalchemy import update

from safardesk.extensions import db
from safardesk.products.flights.airlines import sync_airlines
from safardesk.products.flights.models import Airline
from tests.support.changes import book_trip, change_booking


@pytest.fixture
def client(funded_client):
    return funded_client


@pytest.fixture
def booking(client):
    sync_airlines()
    set_airlines(check_in_url="https://airline.example/check-in", phone="+91 124 555 0100")
    return book_trip(client)


@pytest.fixture
def check_in(client, booking, time_machine):
    def check_in_before_departure(**lead_time):
        time_machine.move_to(datetime.fromisoformat(booking["startsAt"]) - timedelta(**lead_time), tick=False)
        return client.post(f"/bookings/{booking['id']}/check-in", {})

    return check_in_before_departure


def set_airlines(**values):
    db.session.execute(update(Airline).values(**values))
    db.session.commit()


@pytest.mark.parametrize("hour_count", [48, 1])
def test_open_window_gives_the_link_and_pnr(check_in, booking, hour_count):
    assert check_in(hours=hour_count).json == {
        "url": "https://airline.example/check-in",
        "pnr": booking["pnr"],
    }


def test_check_in_is_refused_before_the_window(check_in):
    assert check_in(hours=48, minutes=1).json["code"] == "check_in_not_open"


def test_check_in_is_refused_after_the_window(check_in):
    assert check_in(minutes=59).json["code"] == "check_in_closed"


def test_airline_without_web_check_in_gives_its_phone(check_in):
    set_airlines(check_in_url=None)

    error = check_in(hours=5).json

    assert (error["code"], error["details"]) == ("check_in_unavailable", {"phone": "+91 124 555 0100"})


def test_cancelled_booking_has_no_check_in(client, booking, check_in):
    change_booking(client, booking)

    assert check_in(hours=5).json["code"] == "invalid_transition"
