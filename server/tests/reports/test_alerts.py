from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from safardesk.bookings.models import Booking
from safardesk.extensions import db
from safardesk.products.flights.airlines import sync_airlines
from tests.support.api import get_json
from tests.support.changes import book_trip, change_booking, quote_flight, read_booking, update_order
from tests.support.flights import INBOUND, OUTBOUND, hold_flight


@pytest.fixture
def client(funded_client):
    sync_airlines()
    return funded_client


def list_kinds(client):
    return [alert["kind"] for alert in get_json(client.get("/booking-alerts"))["items"]]


def move_to_day_before(time_machine, booking):
    time_machine.move_to(datetime.fromisoformat(booking["startsAt"]) - timedelta(days=1))


def test_distant_confirmed_trip_needs_no_attention(client):
    book_trip(client)

    assert list_kinds(client) == []


def test_unpaid_hold_is_listed(client):
    hold_flight(client, quote_flight(client))

    assert list_kinds(client) == ["hold_expiring"]


def test_free_cancellation_is_listed_in_its_last_two_days(client):
    book_trip(client)
    db.session.execute(update(Booking).values(free_cancel_until=datetime(2027, 3, 2, tzinfo=UTC)))
    db.session.commit()

    assert list_kinds(client) == ["free_cancellation_ending"]


def test_check_in_is_listed_until_it_is_opened(client, time_machine):
    booking = book_trip(client)
    move_to_day_before(time_machine, booking)
    assert list_kinds(client) == ["check_in_open"]

    get_json(client.post(f"/bookings/{booking['id']}/check-in", {}))

    assert list_kinds(client) == []


def test_cancelled_direction_has_no_check_in_alert(client, time_machine):
    booking = book_trip(client, (OUTBOUND, INBOUND | {"date": "2027-03-12"}))
    change_booking(client, booking, partIndexes=[0])

    move_to_day_before(time_machine, booking)

    assert list_kinds(client) == []


def test_schedule_change_is_listed_until_it_is_acknowledged(client, sandbox):
    booking = book_trip(client)
    update_order(sandbox, "shift_schedule", minutes=45)
    read_booking(client, booking)
    assert list_kinds(client) == ["schedule_changed"]

    get_json(client.delete(f"/bookings/{booking['id']}/schedule-change"))

    assert list_kinds(client) == []


def test_pending_refund_is_listed(client, sandbox):
    sandbox.add_rule("delayed_refund")
    change_booking(client, book_trip(client))

    assert list_kinds(client) == ["refund_pending"]
