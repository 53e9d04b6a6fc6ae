import pytest

from tests.support.api import get_json
from tests.support.changes import book_trip, change_booking, quote_change
from tests.support.factories import get_balance_paise


@pytest.fixture
def client(funded_client):
    return funded_client


@pytest.fixture
def booking(client):
    return book_trip(client)


@pytest.fixture
def baggage(client, booking):
    add_ons = get_json(client.get(f"/bookings/{booking['id']}/add-ons"))["addOns"]
    return next(add_on for add_on in add_ons if add_on["kind"] == "baggage")


def test_contact_changes_free_of_charge(client, agency, booking):
    contact = {"mobile": "+91 91234-56780", "email": "new@example.com"}

    booking = change_booking(client, booking, "modify", contact=contact)

    assert (booking["contactMobile"], booking["contactEmail"]) == ("+919123456780", "new@example.com")
    assert get_balance_paise(agency) == 520_000


def test_name_correction_debits_the_suppliers_fee(client, agency, booking):
    correction = {"travellerIndex": 0, "firstName": "Rohhan", "lastName": "Iyer"}

    booking = change_booking(client, booking, "modify", nameCorrections=[correction])

    assert (booking["travellers"][0]["firstName"], booking["penaltyPaise"]) == ("Rohhan", 50_000)
    assert get_balance_paise(agency) == 470_000


def test_added_baggage_is_debited_and_joins_the_add_ons(client, agency, booking, baggage):
    booking = change_booking(
        client, booking, "modify", addOns=[{"travellerIndex": 0, "code": baggage["code"]}]
    )

    assert booking["addOnsPaise"] == baggage["pricePaise"]
    assert get_balance_paise(agency) == 520_000 - baggage["pricePaise"]


def test_add_on_that_the_traveller_already_has_is_refused(client, booking, baggage):
    add_ons = [{"travellerIndex": 0, "code": baggage["code"]}]
    change_booking(client, booking, "modify", addOns=add_ons)

    response = quote_change(client, booking, "modify", addOns=add_ons)

    assert response.json["details"]["fields"] == {"addOns.0": "duplicate_add_on"}


def test_empty_modification_is_refused(client, booking):
    assert quote_change(client, booking, "modify").status_code == 422
