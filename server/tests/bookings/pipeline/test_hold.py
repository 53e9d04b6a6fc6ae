from datetime import timedelta
from uuid import uuid4

import pytest

from safardesk.accounts.models import KycStatus, Role
from safardesk.bookings import hold
from safardesk.extensions import get_redis
from tests.support.api import ApiClient, get_json
from tests.support.bookings import create_held_group, quote_flight, read_booking
from tests.support.factories import create_agency, create_user
from tests.support.flights import ADULT, hold_flight
from tests.support.jobs import call_concurrently, run_due_jobs


def build_request(quote, **fields):
    item = {"quoteId": quote["id"], "expectedNetPaise": quote["netPaise"], "travellers": [ADULT]}
    return {"items": [item], "contact": {"mobile": "9876543210", "email": "a@example.com"}, **fields}


def test_hold_needs_no_balance(client):
    group = create_held_group(client)

    assert (group["bookings"][0]["status"], group["payablePaise"]) == ("held", 500_000)


def test_agency_pending_kyc_can_quote_but_not_hold():
    client = ApiClient(create_user(create_agency(kyc_status=KycStatus.PENDING_KYC)))

    response = hold_flight(client, quote_flight(client))

    assert (response.status_code, response.json["code"]) == (403, "kyc_pending")


def test_corporate_user_must_give_a_gstin(agency):
    client = ApiClient(create_user(agency, role=Role.CORPORATE))

    response = hold_flight(client, quote_flight(client))

    assert response.json["details"]["fields"] == {"gst.gstin": "missing"}


def test_commission_is_capped_at_half_of_net(client, sandbox):
    sandbox.set_fare(500_000, 400_000)

    assert read_booking(client, create_held_group(client))["commissionPaise"] == 250_000


def test_markup_override_changes_the_sell_price_only(client):
    group = get_json(hold_flight(client, quote_flight(client), markupPaise=75_000))

    assert (group["payablePaise"], group["customerTotalPaise"]) == (500_000, 575_000)


def test_repeat_after_a_lost_response_returns_the_same_booking(client, sandbox):
    request, key = build_request(quote_flight(client)), uuid4()
    sandbox.lose_responses("create_order", count=1)

    first_response = client.post("/booking-groups", request, idempotency_key=key)
    group = get_json(client.post("/booking-groups", request, idempotency_key=key))

    assert first_response.status_code == 503
    assert sandbox.get_order()["clientReference"] == group["bookings"][0]["id"]


def test_concurrent_repeats_place_one_order(client, sandbox):
    request, key = build_request(quote_flight(client)), uuid4()

    responses = call_concurrently(lambda: client.post("/booking-groups", request, idempotency_key=key), 4)

    assert len({get_json(response)["id"] for response in responses}) == 1
    assert len(sandbox.list_orders()) == 1


def test_key_with_a_different_body_is_refused(client):
    key = uuid4()
    get_json(client.post("/booking-groups", build_request(quote_flight(client)), idempotency_key=key))

    response = client.post("/booking-groups", build_request(quote_flight(client)), idempotency_key=key)

    assert response.json["code"] == "idempotency_key_reused"


def test_fare_change_is_a_409_with_the_new_fare(client, sandbox):
    quote = quote_flight(client)
    sandbox.change_price("create_order", 45_000)

    response = hold_flight(client, quote)

    assert (response.status_code, response.json["code"]) == (409, "fare_changed")
    assert response.json["details"]["quote"]["netPaise"] == 545_000


def test_changed_fare_can_be_held(client, sandbox):
    sandbox.change_price("create_order", 45_000)
    new_quote = hold_flight(client, quote_flight(client)).json["details"]["quote"]

    assert get_json(hold_flight(client, new_quote))["payablePaise"] == 545_000


def test_sold_out_offer_is_a_409(client, sandbox):
    sandbox.refuse_calls("create_order", "sold_out")

    assert hold_flight(client, quote_flight(client)).json["code"] == "sold_out"


def test_quote_lost_with_redis_is_reported_as_expired(client):
    quote = quote_flight(client)
    get_redis().flushdb()

    assert hold_flight(client, quote).json["code"] == "offer_expired"


def test_quote_of_another_agency_cannot_be_held(client):
    other_client = ApiClient(create_user(create_agency()))

    assert hold_flight(other_client, quote_flight(client)).json["code"] == "offer_expired"


def test_same_travellers_and_trip_get_a_warning(client):
    reference = create_held_group(client)["bookings"][0]["reference"]

    response = client.post("/booking-groups", build_request(quote_flight(client)))

    assert (response.json["code"], response.json["details"]) == (
        "duplicate_booking",
        {"reference": reference},
    )


def test_open_holds_are_capped(client, monkeypatch):
    monkeypatch.setattr(hold, "MAX_OPEN_HOLD_COUNT", 1)
    create_held_group(client)

    assert hold_flight(client, quote_flight(client)).json["code"] == "too_many_holds"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(890, "held"), (901, "failed")])
def test_unpaid_hold_lasts_15_minutes(client, clock, elapsed_seconds, expected_status):
    group = create_held_group(client)

    clock.shift(timedelta(seconds=elapsed_seconds))
    run_due_jobs()

    assert read_booking(client, group)["status"] == expected_status


def test_hold_ends_with_a_shorter_supplier_hold(client, sandbox, clock):
    sandbox.add_rule("short_hold", seconds=60)
    group = create_held_group(client)

    clock.shift(timedelta(seconds=61))
    run_due_jobs()

    assert read_booking(client, group)["failureCode"] == "hold_expired"


def test_released_hold_is_released_at_the_supplier(client, sandbox):
    group = create_held_group(client)

    get_json(client.post(f"/booking-groups/{group['id']}/release"))

    assert sandbox.get_order()["state"] == "released"


def test_initial_as_last_name_is_refused(client):
    response = hold_flight(client, quote_flight(client), [ADULT | {"lastName": "K"}])

    assert response.json["details"]["fields"] == {"items.0.travellers.0.lastName": "invalid_name"}


def test_traveller_may_have_no_last_name(client):
    group = get_json(hold_flight(client, quote_flight(client), [ADULT | {"lastName": ""}]))

    assert group["bookings"][0]["travellers"][0]["lastName"] == ""


def test_add_on_outside_the_quote_is_refused(client):
    response = hold_flight(client, quote_flight(client), addOns=[{"travellerIndex": 0, "code": "upgrade"}])

    assert response.json["details"]["fields"] == {"items.0.addOns.0": "unknown_add_on"}
