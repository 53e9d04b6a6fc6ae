from tests.support.api import get_json

OUTBOUND = {"origin": "DEL", "destination": "GOI", "date": "2027-03-10"}
INBOUND = {"origin": "GOI", "destination": "DEL", "date": "2027-03-20"}
ADULT = {"title": "Mr", "firstName": "Rohan", "lastName": "Iyer", "gender": "male"}


def create_flight_search(client, legs=(OUTBOUND,), **criteria):
    return client.post("/searches", {"product": "flight", "criteria": {"legs": legs, **criteria}})


def list_flight_offers(client, legs=(OUTBOUND,), *, source_index=0, **criteria):
    """Sources are in the order swift, atlas, inventory."""
    source_id = get_json(create_flight_search(client, legs, **criteria))["sourceIds"][source_index]
    return get_json(client.get(f"/searches/{source_id}/offers"))["offers"]


def quote_offers(client, *offers):
    return get_json(client.post("/quotes", {"offerIds": [offer["id"] for offer in offers]}))


def hold_flight(client, quote, travellers=(ADULT,), **item_fields):
    item = {"quoteId": quote["id"], "expectedNetPaise": quote["netPaise"], "travellers": travellers}
    contact = {"mobile": "9876543210", "email": "rohan@example.com"}
    return client.post(
        "/booking-groups", {"items": [item | item_fields], "contact": contact, "isDuplicateAccepted": True}
    )
