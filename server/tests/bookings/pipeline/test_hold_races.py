"""Something else happens to a hold while it waits for its supplier, or for a lock."""

from datetime import timedelta
from uuid import uuid4

import pytest

from safardesk.accounts.agencies import lock_agency
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.client import HttpSupplier
from tests.support.api import get_json
from tests.support.bookings import pay_group, quote_flight
from tests.support.factories import credit_agency
from tests.support.flights import hold_flight
from tests.support.jobs import run_due_jobs
from tests.support.records import build_hold_request


@pytest.fixture
def run_before_order_response(monkeypatch):
    """Return a function that runs its callback after the next order is placed, before the server knows."""
    create_order = HttpSupplier.create_order

    def set_callback(callback):
        def create_order_and_call_back(*arguments):
            monkeypatch.setattr(HttpSupplier, "create_order", create_order)
            order = create_order(*arguments)
            callback()
            return order

        monkeypatch.setattr(HttpSupplier, "create_order", create_order_and_call_back)

    return set_callback


def test_hold_that_expires_during_the_call_is_refused(client, clock, run_before_order_response):
    def expire_hold():
        clock.shift(timedelta(minutes=16))
        run_due_jobs()

    run_before_order_response(expire_hold)

    assert hold_flight(client, quote_flight(client)).json["code"] == "offer_expired"


def test_repeat_during_the_call_adds_no_second_event(client, run_before_order_response):
    request, key = build_hold_request(quote_flight(client)["id"]), uuid4()
    run_before_order_response(lambda: get_json(client.post("/booking-groups", request, idempotency_key=key)))

    group = get_json(client.post("/booking-groups", request, idempotency_key=key))

    assert len(get_json(client.get(f"/bookings/{group['bookings'][0]['id']}"))["events"]) == 1


def test_late_refusal_does_not_fail_a_booking_that_a_repeat_has_paid(
    client, agency, run_before_order_response
):
    credit_agency(agency, 500_000)
    request, key = build_hold_request(quote_flight(client)["id"]), uuid4()

    def pay_repeat_and_refuse():
        get_json(pay_group(client, get_json(client.post("/booking-groups", request, idempotency_key=key))))
        raise IntegrationError("the order is no longer held", vendor_code="expired", outcome="not_applied")

    run_before_order_response(pay_repeat_and_refuse)

    response = client.post("/booking-groups", request, idempotency_key=key)

    assert get_json(response)["bookings"][0]["status"] == "pending_payment"


def test_hold_does_not_wait_for_a_payment_of_its_agency(client, agency):
    quote = quote_flight(client)
    lock_agency(agency.id)

    assert hold_flight(client, quote).status_code == 200
