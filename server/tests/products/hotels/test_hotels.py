from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from dev.sandbox.products.hotels.catalog import get_hotels
from safardesk.extensions import db
from safardesk.integrations.supplier.protocol import get_suppliers
from safardesk.products.catalog import sync_catalog
from safardesk.products.hotels.catalog import HOTEL_CATALOGS, store_hotels
from safardesk.products.hotels.models import Hotel, HotelStay
from tests.support.api import get_json
from tests.support.bookings import pay_group, read_booking
from tests.support.factories import credit_agency
from tests.support.flights import ADULT, hold_flight, quote_offers
from tests.support.hotels import (
    create_hotel_search,
    find_refundable_offer,
    list_hotel_offers,
    store_city_hotels,
)
from tests.support.jobs import run_due_jobs


@pytest.fixture(autouse=True)
def catalog(time_machine, app_context):
    time_machine.move_to(datetime(2027, 2, 1, tzinfo=UTC))
    store_city_hotels("goa", "dubai")


def suggest_names(client, text):
    return [item["name"] for item in get_json(client.get("/hotels/destinations", query=text))["items"]]


def list_hotels(offers):
    return {offer["details"]["hotelId"]: offer["details"]["hotel"] for offer in offers}.values()


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [("goa", "Goa"), ("  BOMB", "Mumbai"), ("candolim", "Candolim"), ("Münnar", "Munnar")],
)
def test_destination_is_found_by_a_prefix_of_any_of_its_names(client, text, expected_name):
    assert suggest_names(client, text)[0] == expected_name


@pytest.mark.parametrize(("text", "expected_name"), [("Banglore", "Bengaluru"), ("manaali", "Manali")])
def test_misspelt_destination_is_found(client, text, expected_name):
    assert suggest_names(client, text)[0] == expected_name


def test_text_that_resembles_no_destination_finds_none(client):
    assert suggest_names(client, "goxyzzy") == []


@pytest.mark.parametrize("text", ["casa palm", "palmeira", "casa goa", "the casa palmeira, goa"])
def test_hotel_is_found_by_its_name(client, text):
    store_hotels([get_hotels()["goa-h0"].item.model_copy(update={"id": "casa", "name": "The Casa Palmeira"})])
    db.session.commit()

    assert suggest_names(client, text) == ["The Casa Palmeira"]


def test_city_search_asks_each_supplier_in_batches_of_50(client):
    assert len(get_json(create_hotel_search(client))["sourceIds"]) == 8


def test_star_filter_searches_the_whole_catalogue(client):
    assert {hotel["starCount"] for hotel in list_hotels(list_hotel_offers(client, starCounts=[5]))} == {5}


def test_type_filter_searches_the_whole_catalogue(client):
    assert {hotel["type"] for hotel in list_hotels(list_hotel_offers(client, types=["homestay"]))} == {
        "homestay"
    }


def test_map_search_returns_only_hotels_inside_the_bounds(client):
    bounds = {"south": 15.53, "west": 73.8, "north": 15.6, "east": 73.9}

    hotels = list_hotels(list_hotel_offers(client, {"kind": "map", "name": "Map area", "bounds": bounds}))

    assert len(hotels) > 10
    assert all(hotel["latitude"] >= 15.53 and hotel["longitude"] >= 73.8 for hotel in hotels)


def test_check_out_on_the_check_in_date_is_refused(client):
    response = create_hotel_search(client, checkOut="2027-03-10")

    assert response.json["details"]["fields"] == {"criteria.checkOut": "invalid_night_count"}


def test_deadlines_are_in_the_hotel_time_zone(client, sandbox):
    sandbox.set_fare(500_000, penalty_paise=100_000)

    quote = quote_offers(client, find_refundable_offer(client, "dubai-h0"))

    assert quote["terms"]["cancellationPolicy"][0]["startsAt"].endswith("+04:00")


def test_fee_payable_at_the_hotel_is_listed_apart(client):
    quote = quote_offers(client, find_refundable_offer(client, "dubai-h0"))

    assert quote["details"]["feesAtHotel"] == [{"label": "Tourism fee", "amount": "45", "currency": "AED"}]


def test_guests_are_listed_per_room(client):
    rooms = [{"adultCount": 1, "childAges": [7]}, {"adultCount": 1}]

    slots = quote_offers(client, find_refundable_offer(client, "goa-h0", rooms=rooms))["travellerSlots"]

    assert [(slot["label"], slot["age"]) for slot in slots] == [
        ("Room 1", None),
        ("Room 1", 7),
        ("Room 2", None),
    ]


def test_booked_stay_is_stored_and_sends_its_special_requests(client, agency, sandbox):
    credit_agency(agency, 100_000_000)
    quote = quote_offers(client, find_refundable_offer(client, "goa-h0"))
    group = get_json(hold_flight(client, quote, [ADULT], extras={"specialRequests": "High floor"}))

    get_json(pay_group(client, group))
    run_due_jobs()

    stay = db.session.scalars(select(HotelStay)).one()
    assert (read_booking(client, group)["status"], stay.hotel_id, stay.meal_plan) == (
        "confirmed",
        "goa-h0",
        "breakfast",
    )
    assert sandbox.get_order()["request"]["extras"] == {"specialRequests": "High floor"}


def test_interrupted_sync_resumes_at_the_next_page():
    supplier, hotel_catalog = get_suppliers()["swift"], HOTEL_CATALOGS[1]
    next(sync_catalog(supplier, hotel_catalog))

    item_counts = [progress.item_count for progress in sync_catalog(supplier, hotel_catalog)]

    assert item_counts[0] == 2000
    assert db.session.scalar(select(func.count(Hotel.id))) == len(get_hotels())


def test_sync_command_reports_a_supplier_that_fails(app, sandbox):
    sandbox.fail_calls("list_catalog", scope={"supplierId": "atlas"})

    result = app.test_cli_runner().invoke(args=["catalog", "sync", "hotel_areas"])

    assert result.exit_code == 1
    assert "Run the command again to resume." in result.output
