from uuid import uuid4

import pytest

from safardesk.accounts.passwords import hash_password
from tests.support.api import ApiClient, get_json
from tests.support.bookings import pay_group
from tests.support.changes import book_trip, change_booking
from tests.support.factories import create_agency, create_user, credit_agency, get_balance_paise, save_row
from tests.support.invoices import get_invoice_list, issue_invoice, list_amounts
from tests.support.packages import (
    DESTINATIONS,
    FLIGHT_SCOPE,
    KOCHI,
    KOCHI_STAY,
    MUNNAR_SCOPE,
    book_package,
    build_package_request,
    hold_package,
    list_item_values,
    quote_hotel,
    quote_items,
    read_package,
)


def save_markup_rule(client, product, rule_type, value, applies_to="per_booking"):
    get_json(
        client.put(f"/markup-rules/{product}", {"type": rule_type, "value": value, "appliesTo": applies_to})
    )


def quote_cancellation(client, package):
    return get_json(client.post(f"/packages/{package['id']}/cancellation-quotes"))["items"]


def submit_cancellation(client, package, quoted_items):
    items = [{"bookingId": item["bookingId"], "changeQuoteId": item["quote"]["id"]} for item in quoted_items]
    return client.post(f"/packages/{package['id']}/cancellations", {"items": items})


def cancel_package(client, package):
    get_json(submit_cancellation(client, package, quote_cancellation(client, package)))
    return read_package(client, package)


def get_earned_paise(client):
    return get_json(client.get("/home"))["earnedPaise"]


def test_package_rule_applies_once_and_items_take_no_markup(client):
    save_markup_rule(client, "package", "percent", "5")
    save_markup_rule(client, "hotel", "percent", "20")

    package = book_package(client)

    assert (package["totalPaise"], list_item_values(package, "markupPaise")) == (1_050_000, [0, 0, 0])


def test_markup_per_traveller_counts_adults_and_children(client):
    save_markup_rule(client, "package", "fixed", "50000", "per_pax")
    quote = quote_hotel(client, KOCHI, KOCHI_STAY, rooms=[{"adultCount": 2, "childAges": [1, 7]}])
    request = build_package_request([quote], destinations=[DESTINATIONS[0] | {"itemIndexes": [0]}])

    group = get_json(client.post("/packages", request))

    assert group["customerTotalPaise"] == 350_000


def test_markup_of_zero_overrides_the_rule(client):
    save_markup_rule(client, "package", "percent", "5")

    assert book_package(client, markupPaise=0)["totalPaise"] == 1_000_000


def test_markup_edit_through_any_item_changes_the_total(client):
    package = book_package(client, markupPaise=50_000)

    get_json(client.put(f"/bookings/{package['bookings'][2]['id']}/markup", {"markupPaise": 80_000}))

    assert read_package(client, package)["totalPaise"] == 1_080_000


@pytest.mark.parametrize("fields", [{"itemIndexes": []}, {"nights": 4}, {"itemIndexes": [1]}])
def test_destination_needs_a_hotel_for_its_nights(client, sandbox, fields):
    response = hold_package(client, destinations=[DESTINATIONS[0], DESTINATIONS[1] | fields])

    assert response.json["details"]["fields"] == {"destinations.1": "needs_hotel"}
    assert sandbox.list_orders() == []


def test_repeated_hold_returns_the_same_package(client, sandbox):
    request, key = build_package_request(quote_items(client)), uuid4()

    groups = [get_json(client.post("/packages", request, idempotency_key=key)) for _ in range(2)]

    assert (groups[0]["id"], len(sandbox.list_orders())) == (groups[1]["id"], 3)


def test_refused_hold_names_its_item(client, sandbox):
    sandbox.refuse_calls("create_order", scope=MUNNAR_SCOPE)

    response = hold_package(client)

    assert (response.json["code"], response.json["details"]) == ("sold_out", {"itemIndex": 2})


def test_short_balance_debits_no_item(client, agency, sandbox):
    sandbox.set_fare(600_000, scope=FLIGHT_SCOPE)

    response = pay_group(client, get_json(hold_package(client)))

    assert (response.json["details"]["shortfallPaise"], get_balance_paise(agency)) == (100_000, 1_000_000)


def test_another_agency_cannot_read_the_package(client):
    package = book_package(client)

    response = ApiClient(create_user(create_agency())).get(f"/packages/{package['id']}")

    assert response.status_code == 404


def test_cancellation_quote_prices_each_item(client):
    items = quote_cancellation(client, book_package(client))

    assert [item["quote"]["refundPaise"] for item in items] == [200_000, 200_000, 250_000]


def test_cancellation_refunds_every_item_and_reverses_the_commission(client, agency):
    package = cancel_package(client, book_package(client))

    assert (package["status"], get_balance_paise(agency)) == ("refunded", 650_000)


def test_repeated_cancellation_refunds_once(client, agency):
    package = book_package(client)
    items = quote_cancellation(client, package)

    for _ in range(2):
        get_json(submit_cancellation(client, package, items))
        read_package(client, package)

    assert get_balance_paise(agency) == 650_000


def test_one_expired_quote_cancels_no_item(client):
    package = book_package(client)
    items = quote_cancellation(client, package)
    items[2]["quote"]["id"] = str(uuid4())

    response = submit_cancellation(client, package, items)

    assert response.json["code"] == "change_quote_expired"
    assert list_item_values(read_package(client, package), "status") == ["confirmed"] * 3


def test_item_that_cannot_be_cancelled_has_no_quote(client, sandbox):
    package = book_package(client)
    sandbox.refuse_calls("create_change_quote", code="not_allowed", scope=FLIGHT_SCOPE)

    items = quote_cancellation(client, package)

    assert [item["quote"] is None for item in items] == [True, False, False]


def test_package_stays_confirmed_while_an_item_stands(client, sandbox):
    sandbox.add_rule("rejected_change", scope=FLIGHT_SCOPE)

    package = cancel_package(client, book_package(client))

    assert package["status"] == "confirmed"


def test_earnings_count_a_package_once(client):
    book_package(client, markupPaise=50_000)

    assert get_json(client.get("/earnings"))["products"] == [
        {"key": "package", "bookingCount": 1, "markupPaise": 50_000, "commissionPaise": 60_000}
    ]


def test_markup_is_still_earned_when_the_first_item_is_cancelled(client):
    package = book_package(client, markupPaise=50_000)

    change_booking(client, package["bookings"][0])

    assert get_earned_paise(client) == 100_000


def test_cancelled_package_earns_nothing(client):
    cancel_package(client, book_package(client, markupPaise=50_000))

    assert get_earned_paise(client) == 0


def test_packages_filter_lists_only_package_items(client, agency):
    credit_agency(agency, 500_000)
    book_trip(client)
    package = book_package(client)

    items = get_json(client.get("/bookings", product="package"))["items"]

    assert [item["packageId"] for item in items] == [package["id"]] * 3


def test_calendar_marks_the_days_of_a_package(client):
    book_package(client)

    calendar = get_json(client.get("/bookings/calendar", year=2027, month=3, product="package"))

    assert calendar["travelDates"] == ["2027-03-10", "2027-03-12"]


def test_package_has_one_invoice_of_one_line(client):
    package = book_package(client, markupPaise=50_000)

    issue_invoice(client, package["bookings"][2])

    [invoice] = get_invoice_list(client, package["bookings"][0])["items"]
    assert list_amounts(invoice) == [1_050_000]


def test_agency_deletion_waits_for_a_booked_package(client, owner):
    owner.password_hash = hash_password("correct horse")
    save_row(owner)
    book_package(client)

    deletion = get_json(client.put("/me/deletion", {"password": "correct horse"}))

    assert "open_trips" in deletion["blockers"]
