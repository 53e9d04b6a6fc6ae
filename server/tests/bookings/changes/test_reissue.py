import pytest

from tests.support.api import get_json
from tests.support.changes import (
    book_quote,
    book_trip,
    change_booking,
    find_reissue_offer_id,
    quote_change,
    quote_flight,
    read_booking,
    submit_change,
    update_order,
)
from tests.support.factories import get_balance_paise
from tests.support.flights import INBOUND, OUTBOUND, list_flight_offers
from tests.support.inbox import list_messages

LATER_OUTBOUND = OUTBOUND | {"date": "2027-03-12"}


@pytest.fixture
def client(funded_client):
    return funded_client


@pytest.fixture
def booking(client):
    return book_trip(client, markupPaise=25_000)


@pytest.fixture
def offer_id(client, sandbox, booking):
    sandbox.set_fare(600_000, 30_000, penalty_paise=300_000)
    return find_reissue_offer_id(client, booking, LATER_OUTBOUND)


def test_quote_shows_fare_difference_plus_penalty(client, booking, offer_id):
    quote = get_json(quote_change(client, booking, "reissue", offerId=offer_id))

    assert (quote["fareDifferencePaise"], quote["penaltyPaise"], quote["chargePaise"]) == (
        100_000,
        300_000,
        400_000,
    )


def test_reissue_updates_date_net_and_commission(client, agency, booking, offer_id):
    booking = change_booking(client, booking, "reissue", offerId=offer_id)

    assert (booking["travelDate"], booking["netPaise"], booking["commissionPaise"]) == (
        "2027-03-12",
        600_000,
        30_000,
    )
    assert get_balance_paise(agency) == 130_000


def test_penalty_joins_the_customer_total_and_markup_stays(client, booking, offer_id):
    booking = change_booking(client, booking, "reissue", offerId=offer_id)

    assert (booking["markupPaise"], booking["penaltyPaise"], booking["customerTotalPaise"]) == (
        25_000,
        300_000,
        925_000,
    )


def test_reissue_is_not_a_schedule_change(client, booking, offer_id):
    assert change_booking(client, booking, "reissue", offerId=offer_id)["scheduleChangedAt"] is None


def test_old_ticket_stands_while_the_debited_reissue_is_pending(client, agency, sandbox, booking, offer_id):
    sandbox.add_rule("pending_change")

    pending_booking = change_booking(client, booking, "reissue", offerId=offer_id)

    assert (pending_booking["travelDate"], pending_booking["tickets"]) == ("2027-03-10", booking["tickets"])
    assert get_balance_paise(agency) == 120_000


def test_booking_has_one_open_change_at_a_time(client, sandbox, booking, offer_id):
    sandbox.add_rule("pending_change")
    change_booking(client, booking, "reissue", offerId=offer_id)

    assert quote_change(client, booking).json["code"] == "change_in_progress"


def test_rejected_reissue_is_refunded(client, agency, sandbox, booking, offer_id):
    sandbox.add_rule("pending_change")
    change_booking(client, booking, "reissue", offerId=offer_id)

    update_order(sandbox, "reject_change")

    assert read_booking(client, booking)["changes"][0]["state"] == "rejected"
    assert get_balance_paise(agency) == 520_000


def test_reissue_beyond_the_balance_is_refused_with_its_shortfall(client, sandbox, booking):
    sandbox.set_fare(800_000)
    offer_id = find_reissue_offer_id(client, booking, LATER_OUTBOUND)

    response = submit_change(
        client, booking, get_json(quote_change(client, booking, "reissue", offerId=offer_id))
    )

    assert (response.status_code, response.json["details"]) == (402, {"shortfallPaise": 80_000})


def test_cancellation_after_reissue_does_not_refund_its_penalty(client, booking, offer_id):
    change_booking(client, booking, "reissue", offerId=offer_id)

    assert get_json(quote_change(client, booking))["paidPaise"] == 600_000


def test_outbound_cannot_move_past_the_return(client):
    booking = book_trip(client, (OUTBOUND, INBOUND))
    offer_id = find_reissue_offer_id(client, booking, OUTBOUND | {"date": "2027-03-22"})

    response = quote_change(client, booking, "reissue", offerId=offer_id, partIndexes=[0])

    assert response.json["code"] == "journeys_overlap"


def test_offer_of_another_supplier_is_refused(client, booking):
    offer = list_flight_offers(client, [LATER_OUTBOUND], source_index=1)[0]

    assert quote_change(client, booking, "reissue", offerId=offer["id"]).json["code"] == "other_supplier"


def test_seat_of_the_old_flight_lapses(client):
    quote = quote_flight(client)
    seat = next(add_on for add_on in quote["addOns"] if add_on["kind"] == "seat" and add_on["pricePaise"])
    booking = book_quote(client, quote, addOns=[{"travellerIndex": 0, "code": seat["code"]}])

    booking = change_booking(
        client, booking, "reissue", offerId=find_reissue_offer_id(client, booking, LATER_OUTBOUND)
    )

    assert (booking["addOns"], booking["penaltyPaise"]) == ([], 300_000 + seat["pricePaise"])


def test_schedule_change_reaches_the_booking_and_its_user(client, owner, sandbox, booking):
    update_order(sandbox, "shift_schedule", minutes=24 * 60)

    booking = read_booking(client, booking)

    assert booking["travelDate"] == "2027-03-11"
    assert booking["scheduleChangedAt"] is not None
    assert "has new timings" in list_messages(sandbox, owner.email)[0]["text"]
