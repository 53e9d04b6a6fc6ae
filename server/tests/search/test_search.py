from datetime import UTC, datetime

import pytest

from safardesk.config import get_settings
from tests.support.api import ApiClient, get_json
from tests.support.factories import create_agency, create_user
from tests.support.flights import create_flight_search, list_flight_offers


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(datetime(2027, 2, 1, tzinfo=UTC))


def create_offer_paths(client):
    return [
        f"/searches/{source_id}/offers" for source_id in get_json(create_flight_search(client))["sourceIds"]
    ]


def test_offer_carries_the_default_markup(client, sandbox):
    sandbox.set_fare(400_000)
    get_json(
        client.put("/markup-rules/flight", {"type": "percent", "value": "5", "appliesTo": "per_booking"})
    )

    assert list_flight_offers(client)[0]["sellPaise"] == 420_000


def test_failed_supplier_hides_no_other_offers(client, sandbox):
    sandbox.fail_calls("search_offers", scope={"supplierId": "swift"})

    statuses = [client.get(path).status_code for path in create_offer_paths(client)[:2]]

    assert statuses == [503, 200]


def test_invalid_offer_is_dropped_and_the_rest_are_used(client, sandbox):
    offer_count = len(list_flight_offers(client))
    sandbox.add_rule("invalid_offer")

    assert len(list_flight_offers(client)) == offer_count > 0


def test_incomplete_search_completes_on_the_next_request(client, sandbox):
    sandbox.add_rule("incomplete_search", count=1)
    path = create_offer_paths(client)[0]

    assert [get_json(client.get(path))["isComplete"] for _ in range(2)] == [False, True]


def test_search_of_another_agency_is_not_readable(client):
    other_client = ApiClient(create_user(create_agency()))

    assert other_client.get(create_offer_paths(client)[0]).json["code"] == "offer_expired"


def test_invalid_criteria_name_their_field(client):
    response = create_flight_search(client, adultCount=1, infantCount=2)

    assert response.json["details"]["fields"] == {"criteria.infantCount": "too_many_infants"}


def test_searches_are_limited_per_agency(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "search_limit", "2/minute")

    assert [create_flight_search(client).status_code for _ in range(3)] == [200, 200, 429]
