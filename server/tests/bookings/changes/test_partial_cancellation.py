import pytest

from tests.support.api import get_json
from tests.support.changes import (
    SECOND_ADULT,
    book_quote,
    book_trip,
    change_booking,
    quote_change,
    quote_flight,
    submit_change,
)
from tests.support.factories import get_balance_paise
from tests.support.flights import ADULT, INBOUND, OUTBOUND, quote_offers
from tests.support.hotels import find_refundable_offer, list_hotel_offers, store_city_hotels

INFANT = {"title": "Mstr", "firstName": "Ved", "lastName": "Iyer", "gender": "male", "dob": "2026-09-01"}


@pytest.fixture
def client(funded_client):
    return funded_client


@pytest.fixture
def booking(client):
    return book_trip(client, travellers=(ADULT, SECOND_ADULT), markupPaise=30_000)


def test_other_travellers_stay_confirmed(client, booking):
    booking = change_booking(client, booking, travellerIndexes=[1])

    assert booking["status"] == "confirmed"
    assert [traveller["isCancelled"] for traveller in booking["travellers"]] == [False, True]
    assert [ticket["travellerIndex"] for ticket in booking["tickets"]] == [0]


def test_refund_and_commission_reversal_cover_the_cancelled_traveller(client, agency, booking):
    change_booking(client, booking, travellerIndexes=[1])

    assert get_balance_paise(agency) == 610_000


def test_customer_total_falls_by_the_refund(client, booking):
    booking = change_booking(client, booking, travellerIndexes=[1])

    assert (booking["netPaise"], booking["penaltyPaise"], booking["commissionPaise"]) == (
        250_000,
        150_000,
        10_000,
    )
    assert booking["customerTotalPaise"] == 430_000


def test_cancelling_the_rest_excludes_the_earlier_penalty_and_refund(client, agency, booking):
    change_booking(client, booking, travellerIndexes=[1])

    booking = change_booking(client, booking)

    assert (booking["status"], booking["changes"][1]["paidPaise"]) == ("refunded", 250_000)
    assert get_balance_paise(agency) == 700_000


def test_cancelled_travellers_add_ons_are_refunded(client):
    quote = quote_flight(client, adultCount=2)
    meal = next(add_on for add_on in quote["addOns"] if add_on["kind"] == "meal")
    booking = book_quote(
        client, quote, (ADULT, SECOND_ADULT), addOns=[{"travellerIndex": 1, "code": meal["code"]}]
    )

    booking = change_booking(client, booking, travellerIndexes=[1])

    assert booking["changes"][0]["refundPaise"] == 100_000 + meal["pricePaise"]
    assert (booking["addOns"], booking["addOnsPaise"]) == ([], 0)


def test_cancelled_direction_leaves_the_title_and_travel_date(client):
    booking = change_booking(client, book_trip(client, (OUTBOUND, INBOUND)), partIndexes=[0])

    assert (booking["title"], booking["travelDate"]) == ("Goa to Delhi", "2027-03-20")
    assert booking["cancelledPartIndexes"] == [0]


def test_cancelled_room_cancels_its_guests(client):
    store_city_hotels("goa")
    hotel_id = list_hotel_offers(client)[0]["details"]["hotelId"]
    offer = find_refundable_offer(client, hotel_id, rooms=[{"adultCount": 1}, {"adultCount": 1}])
    booking = book_quote(client, quote_offers(client, offer), (ADULT, SECOND_ADULT))

    booking = change_booking(client, booking, partIndexes=[0])

    assert [traveller["isCancelled"] for traveller in booking["travellers"]] == [True, False]


def test_infant_cannot_remain_without_an_adult(client):
    booking = book_quote(client, quote_flight(client, infantCount=1), (ADULT, INFANT))

    assert quote_change(client, booking, travellerIndexes=[0]).json["code"] == "infant_without_adult"


def test_traveller_cannot_be_cancelled_twice(client, booking):
    change_booking(client, booking, travellerIndexes=[1])

    response = quote_change(client, booking, travellerIndexes=[1])

    assert response.json["details"]["fields"] == {"travellerIndexes": "nothing_selected"}


def test_quote_from_before_another_change_is_refused(client, booking):
    earlier_quote = get_json(quote_change(client, booking))
    change_booking(client, booking, travellerIndexes=[1])

    assert submit_change(client, booking, earlier_quote).json["code"] == "change_quote_expired"
