from dev.sandbox.products.hotels.catalog import get_hotels, list_areas
from safardesk.extensions import db
from safardesk.products.hotels.catalog import store_areas, store_hotels
from tests.support.api import get_json

GOA = {"kind": "city", "id": "goa", "name": "Goa"}
STAY = {"checkIn": "2027-03-10", "checkOut": "2027-03-13", "rooms": [{"adultCount": 1}]}


def store_city_hotels(*city_ids):
    store_areas(list_areas())
    store_hotels([hotel.item for hotel in get_hotels().values() if hotel.item.city_id in city_ids])
    db.session.commit()


def create_hotel_search(client, destination=GOA, **criteria):
    return client.post(
        "/searches", {"product": "hotel", "criteria": {"destination": destination, **STAY, **criteria}}
    )


def list_hotel_offers(client, destination=GOA, **criteria):
    source_ids = get_json(create_hotel_search(client, destination, **criteria))["sourceIds"]
    return [
        offer
        for source_id in source_ids
        for offer in get_json(client.get(f"/searches/{source_id}/offers"))["offers"]
    ]


def find_refundable_offer(client, hotel_id, **criteria):
    offers = list_hotel_offers(client, {"kind": "hotel", "id": hotel_id, "name": "Hotel"}, **criteria)
    return next(offer for offer in offers if offer["details"]["mealPlan"] == "breakfast")
