import pytest

from tests.support.api import ApiClient, get_json
from tests.support.changes import SECOND_ADULT, book_trip, change_booking, quote_flight
from tests.support.factories import create_agency, create_user, credit_agency
from tests.support.flights import INBOUND, OUTBOUND, hold_flight
from tests.support.hotels import store_city_hotels
from tests.support.packages import book_package
from tests.support.queries import count_queries


@pytest.fixture
def client(funded_client, agency):
    credit_agency(agency, 5_000_000)
    return funded_client


def list_ids(client, path="/bookings", **query):
    return [booking["id"] for booking in get_json(client.get(path, **query))["items"]]


def list_march_dates(client, **query):
    return get_json(client.get("/bookings/calendar", year=2027, month=3, **query))["travelDates"]


def test_pages_continue_newest_first(client):
    first, second = book_trip(client), book_trip(client)

    page = get_json(client.get("/bookings", limit=1))

    assert page["items"][0]["id"] == second["id"]
    assert list_ids(client, cursor=page["nextCursor"]) == [first["id"]]


def test_hold_that_the_supplier_refused_is_hidden(client, sandbox):
    sandbox.refuse_calls("create_order")
    hold_flight(client, quote_flight(client))

    assert list_ids(client) == []


def test_status_filter_keeps_matching_bookings(client):
    refunded = change_booking(client, book_trip(client))
    book_trip(client)

    assert list_ids(client, status="refunded") == [refunded["id"]]


def test_product_filter_drops_other_products(client):
    book_trip(client)

    assert list_ids(client, product="hotel") == []


@pytest.mark.parametrize("text", ["meera", " NAI ", "Nair Meera", "Ms Meera Nair"])
def test_search_finds_a_traveller_name(client, text):
    book_trip(client)
    booking = book_trip(client, travellers=[SECOND_ADULT])

    assert list_ids(client, text=text) == [booking["id"]]


def test_search_pages_continue_newest_first(client):
    first, second = book_trip(client), book_trip(client)

    page = get_json(client.get("/bookings", text="rohan iyer", limit=1))

    assert page["items"][0]["id"] == second["id"]
    assert list_ids(client, text="rohan iyer", cursor=page["nextCursor"]) == [first["id"]]


def test_search_needs_a_match_for_every_word(client):
    book_trip(client)
    book_trip(client, travellers=[SECOND_ADULT])

    assert list_ids(client, text="meera iyer") == []


def test_search_lists_a_booking_once_if_two_names_match(client):
    booking = book_trip(client, travellers=[SECOND_ADULT | {"lastName": "Menon"}])

    assert list_ids(client, text="me") == [booking["id"]]


@pytest.mark.parametrize("text", ["+91 98765-43210", "098765 43210", "919876543210", "98765", "3210"])
def test_search_finds_a_phone_number_as_typed(client, text):
    booking = book_trip(client)

    assert list_ids(client, text=text) == [booking["id"]]


@pytest.mark.parametrize("field", ["pnr", "reference"])
def test_search_finds_an_identifier_in_lower_case(client, field):
    book_trip(client)
    booking = book_trip(client)

    assert list_ids(client, text=booking[field].lower()) == [booking["id"]]


@pytest.mark.parametrize("text", ["%", "_", "+", "\0", "रोहन"])
def test_search_treats_symbols_as_text(client, text):
    book_trip(client)

    assert list_ids(client, text=text) == []


@pytest.mark.parametrize("query", [{}, {"text": "rohan"}, {"travelDate": "2027-03-10"}])
def test_another_agency_sees_no_booking(client, query):
    book_trip(client)

    assert list_ids(ApiClient(create_user(create_agency())), **query) == []


def test_calendar_marks_the_return_leg_too(client):
    book_trip(client, (OUTBOUND, INBOUND))

    assert list_march_dates(client) == ["2027-03-10", "2027-03-20"]


@pytest.mark.parametrize(
    ("product", "expected_dates"), [("flight", ["2027-03-10"]), ("hotel", []), ("package", [])]
)
def test_calendar_filters_by_product(client, product, expected_dates):
    book_trip(client)

    assert list_march_dates(client, product=product) == expected_dates


def test_calendar_finds_the_items_of_a_package(client):
    store_city_hotels("kochi", "munnar")
    book_package(client)

    assert list_march_dates(client, product="package") == ["2027-03-10", "2027-03-12"]


def test_calendar_drops_a_cancelled_direction(client):
    change_booking(client, book_trip(client, (OUTBOUND, INBOUND)), partIndexes=[1])

    assert list_march_dates(client) == ["2027-03-10"]


def test_calendar_shows_a_failed_booking_only_under_its_filter(client, sandbox):
    sandbox.refuse_calls("confirm_order")
    book_trip(client)

    assert list_march_dates(client) == []
    assert list_march_dates(client, status="failed") == ["2027-03-10"]


def test_day_lists_a_booking_on_its_return_date(client):
    book_trip(client)
    booking = book_trip(client, (OUTBOUND, INBOUND))

    assert list_ids(client, travelDate="2027-03-20") == [booking["id"]]


def test_upcoming_bookings_exclude_cancelled_ones(client):
    change_booking(client, book_trip(client))
    booking = book_trip(client, (OUTBOUND, INBOUND))

    assert list_ids(client, "/bookings/upcoming") == [booking["id"]]


@pytest.mark.parametrize(
    ("path", "query", "expected_count"),
    [
        ("/bookings", {"text": "rohan"}, 3),
        ("/bookings/calendar", {"year": 2027, "month": 3}, 2),
        ("/bookings/upcoming", {}, 8),
        ("/booking-alerts", {}, 2),
        ("/home", {}, 5),
        ("/ledger-entries", {}, 2),
    ],
)
def test_query_count_does_not_depend_on_the_booking_count(client, path, query, expected_count):
    for _ in range(3):
        book_trip(client)

    assert count_queries(lambda: get_json(client.get(path, **query))) == expected_count
