"""Confirmed flights, and changes to them, through the API."""

from datetime import UTC, datetime

from tests.support.api import get_json
from tests.support.flights import ADULT, OUTBOUND, hold_flight, list_flight_offers, quote_offers
from tests.support.jobs import run_due_jobs

MONDAY = datetime(2027, 3, 1, 6, 0, tzinfo=UTC)
SECOND_ADULT = {"title": "Ms", "firstName": "Meera", "lastName": "Nair", "gender": "female"}


def find_offer(offers, leg_index=0):
    """Return a non-stop fare that allows every change."""
    return next(
        offer
        for offer in offers
        for journey in offer["details"]["journeys"]
        if (journey["legIndex"], journey["fareType"], len(journey["segments"])) == (leg_index, "saver", 1)
    )


def quote_flight(client, legs=(OUTBOUND,), **criteria):
    offers = list_flight_offers(client, legs, **criteria)
    return quote_offers(client, *(find_offer(offers, leg_index) for leg_index in range(len(legs))))


def book_quote(client, quote, travellers=(ADULT,), **item_fields):
    group = get_json(hold_flight(client, quote, travellers, **item_fields))
    get_json(
        client.post(f"/booking-groups/{group['id']}/pay", {"expectedPayablePaise": group["payablePaise"]})
    )
    return read_booking(client, group["bookings"][0])


def book_trip(client, legs=(OUTBOUND,), travellers=(ADULT,), **item_fields):
    quote = quote_flight(client, legs, adultCount=len(travellers))
    return book_quote(client, quote, travellers, **item_fields)


def read_booking(client, booking):
    """Run the due jobs, then return the booking."""
    run_due_jobs()
    return get_json(client.get(f"/bookings/{booking['id']}"))


def quote_change(client, booking, kind="cancel", **fields):
    return client.post(f"/bookings/{booking['id']}/change-quotes", {"kind": kind, **fields})


def submit_change(client, booking, change_quote):
    return client.post(f"/bookings/{booking['id']}/changes", {"changeQuoteId": change_quote["id"]})


def change_booking(client, booking, kind="cancel", **fields):
    get_json(submit_change(client, booking, get_json(quote_change(client, booking, kind, **fields))))
    return read_booking(client, booking)


def find_reissue_offer_id(client, booking, leg):
    request = {"product": "flight", "criteria": {"legs": [leg]}}
    [source_id] = get_json(client.post(f"/bookings/{booking['id']}/searches", request))["sourceIds"]
    return find_offer(get_json(client.get(f"/searches/{source_id}/offers"))["offers"])["id"]


def update_order(sandbox, action, **fields):
    """Run a supplier's own action, and deliver its webhook."""
    sandbox.update_orders(action, **fields)
    sandbox.deliver_webhooks()
