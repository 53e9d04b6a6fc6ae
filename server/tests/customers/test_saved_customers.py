import pytest

from tests.support.api import ApiClient, get_json
from tests.support.changes import MONDAY, quote_flight
from tests.support.factories import create_agency, create_user
from tests.support.flights import ADULT, hold_flight

CONTACT = {"mobile": "9876543210", "email": "accounts@example.com"}


@pytest.fixture(autouse=True)
def fixed_time(time_machine):
    time_machine.move_to(MONDAY)


def hold_for_traveller(client, **fields):
    get_json(hold_flight(client, quote_flight(client), [ADULT | fields]))


def list_travellers(client, text=""):
    return get_json(client.get("/saved-travellers", text=text))["items"]


@pytest.mark.parametrize(
    ("text", "expected_count"), [("", 1), ("roh", 1), ("IYER ro", 1), ("ohan", 0), ("%", 0)]
)
def test_traveller_is_suggested_by_the_start_of_any_name(client, text, expected_count):
    hold_for_traveller(client)

    assert len(list_travellers(client, text)) == expected_count


def test_later_booking_without_a_passport_keeps_the_saved_one(client):
    hold_for_traveller(client, passportNo="Z1234567")
    hold_for_traveller(client)

    assert [traveller["passportNo"] for traveller in list_travellers(client)] == ["Z1234567"]


def test_travellers_are_private_to_their_agency(client):
    hold_for_traveller(client)

    assert list_travellers(ApiClient(create_user(create_agency()))) == []


def test_removed_traveller_is_not_suggested(client):
    hold_for_traveller(client)

    get_json(client.delete(f"/saved-travellers/{list_travellers(client)[0]['id']}"))

    assert list_travellers(client) == []


def test_gst_profile_is_suggested_by_company_name(client):
    quote = quote_flight(client)
    item = {"quoteId": quote["id"], "expectedNetPaise": quote["netPaise"], "travellers": [ADULT]}
    gst = {"gstin": "27AAPFU0939F1ZV", "companyName": "Acme Tools", "address": "Pune", **CONTACT}
    get_json(client.post("/booking-groups", {"items": [item], "contact": CONTACT, "gst": gst}))

    profiles = get_json(client.get("/gst-profiles", text="acme"))["items"]

    assert [profile["gstin"] for profile in profiles] == ["27AAPFU0939F1ZV"]
