"""The sandbox's suppliers, through the production HTTP client."""

from datetime import UTC, datetime, timedelta

import pytest

from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.offers import SupplierQuoteRequest, SupplierSearchRequest
from safardesk.integrations.supplier.orders import (
    ConfirmRequest,
    OrderRequest,
    SupplierChangeQuoteRequest,
    SupplierChangeRequest,
)
from safardesk.integrations.supplier.protocol import get_suppliers

NOW = datetime(2027, 2, 1, tzinfo=UTC)
OUTBOUND = {"origin": "DEL", "destination": "BOM", "date": "2027-03-10"}
INBOUND = {"origin": "BOM", "destination": "DEL", "date": "2027-03-20"}
ADULT = {"type": "adult", "title": "Mr", "firstName": "Rohan", "lastName": "Kumar", "gender": "male"}
ANY_NET = ConfirmRequest(max_net_paise=10_000_000)


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(NOW)


@pytest.fixture
def swift():
    return get_suppliers()["swift"]


def search_offers(supplier, legs=(OUTBOUND,), **criteria):
    request = SupplierSearchRequest(product="flight", criteria={"legs": legs, **criteria})
    return supplier.search_offers(request, None).offers


def create_quote(supplier, **criteria):
    offer_id = search_offers(supplier, **criteria)[0]["offerId"]
    return supplier.create_quote(SupplierQuoteRequest(offer_ids=[offer_id]))


def create_order(supplier, quote, reference="ref", add_ons=()):
    request = OrderRequest(
        quote_id=quote.quote_id,
        expected_net_paise=quote.net_paise,
        travellers=[ADULT] * len(quote.traveller_slots),
        contact={"mobile": "+919876543210", "email": f"{reference}@example.com"},
        add_ons=add_ons,
    )
    return supplier.create_order(reference, request)


def create_confirmed_order(supplier, **criteria):
    create_order(supplier, create_quote(supplier, **criteria))
    return supplier.confirm_order("ref", ANY_NET)


def apply_change(supplier, **fields):
    quote = supplier.create_change_quote("ref", SupplierChangeQuoteRequest(**fields))
    request = SupplierChangeRequest(
        change_quote_id=quote.change_quote_id,
        max_penalty_paise=quote.penalty_paise,
        max_charge_paise=10_000_000,
    )
    return quote, supplier.create_change("ref", "change", request)


def select_first_seat(quote):
    return [{"travellerIndex": 0, "code": next(item.code for item in quote.add_ons if item.kind == "seat")}]


@pytest.mark.parametrize("route", ["DEL-BOM", "IXL-IXZ", "DEL-DXB", "PAT-JFK", "AAA-AAC", "LHR-CDG"])
def test_any_two_airports_have_offers(swift, route):
    origin, destination = route.split("-")

    assert search_offers(swift, [OUTBOUND | {"origin": origin, "destination": destination}])


def test_suppliers_together_sell_all_fare_types():
    offers = [offer for name in ("swift", "atlas") for offer in search_offers(get_suppliers()[name])]

    assert len({offer["details"]["journeys"][0]["fareType"] for offer in offers} - {"other"}) == 16


def test_international_return_offer_covers_both_legs(swift):
    offers = search_offers(swift, [OUTBOUND | {"destination": "DXB"}, INBOUND | {"origin": "DXB"}])

    assert {len(offer["details"]["journeys"]) for offer in offers} == {2}


def test_exact_fare_reaches_the_quote(swift, sandbox):
    sandbox.set_fare(500_001, 20_000)

    quote = create_quote(swift, adultCount=2, infantCount=1)

    assert (quote.net_paise, sum(line.commission_paise for line in quote.price_lines)) == (500_001, 20_000)


def test_rule_leaves_other_scopes_alone(swift, sandbox):
    sandbox.fail_calls("search_offers", scope={"criteria": {"legs": [{"origin": "GOI"}]}})

    assert search_offers(swift)


def test_continued_search_keeps_the_ids_of_its_first_offers(swift, sandbox, time_machine):
    sandbox.add_rule("incomplete_search")
    request = SupplierSearchRequest(product="flight", criteria={"legs": [OUTBOUND]})
    first = swift.search_offers(request, None)
    time_machine.shift(timedelta(seconds=5))

    second = swift.search_offers(request, first.search_id)

    assert (first.is_complete, second.is_complete) == (False, True)
    assert first.offers[0]["offerId"] == second.offers[0]["offerId"]


def test_hold_expires(swift, time_machine):
    create_order(swift, create_quote(swift))

    time_machine.shift(timedelta(minutes=21))

    assert swift.get_order("ref").state == "expired"


def test_seat_is_not_sold_twice(swift):
    quote = create_quote(swift)
    create_order(swift, quote, "first", select_first_seat(quote))

    with pytest.raises(IntegrationError, match="add_on_unavailable"):
        create_order(swift, quote, "second", select_first_seat(quote))


def test_released_seat_is_sold_again(swift):
    quote = create_quote(swift)
    create_order(swift, quote, "first", select_first_seat(quote))

    swift.release_order("first")

    assert create_order(swift, quote, "second", select_first_seat(quote)).state == "held"


def test_release_of_an_unseen_reference_blocks_the_hold(swift):
    swift.release_order("ref")

    assert create_order(swift, create_quote(swift)).state == "released"


def test_price_change_at_hold_carries_a_quote_that_can_be_held(swift, sandbox):
    sandbox.set_fare(500_000)
    sandbox.change_price("create_order", 30_000)
    quote = create_quote(swift)
    with pytest.raises(IntegrationError, match="price_changed") as error:
        create_order(swift, quote)

    order = create_order(swift, quote.model_validate(error.value.vendor_details["quote"]))

    assert order.net_paise == 530_000


def test_lost_confirm_response_still_issues_the_ticket(swift, sandbox):
    sandbox.lose_responses("confirm_order", count=1)

    with pytest.raises(IntegrationError, match="status=504"):
        create_confirmed_order(swift)

    assert sandbox.get_order()["issueCount"] == 1


def test_second_confirm_issues_no_second_ticket(swift):
    create_confirmed_order(swift)

    assert len(swift.confirm_order("ref", ANY_NET).tickets) == 1


def test_duplicate_ticket_rule_issues_a_second_ticket(swift, sandbox):
    sandbox.add_rule("duplicate_ticket")
    create_confirmed_order(swift)

    assert len(swift.confirm_order("ref", ANY_NET).tickets) == 2


def test_slow_ticketing_ends_with_a_webhook(swift, sandbox):
    sandbox.add_rule("slow_ticketing")
    assert create_confirmed_order(swift).state == "confirming"

    sandbox.update_orders("issue_ticket")

    assert swift.get_order("ref").state == "confirmed"
    assert [webhook["path"] for webhook in sandbox.list_webhooks()] == ["/webhooks/suppliers/swift"]


def test_partial_cancellation_bears_its_share_of_the_penalty(swift, sandbox):
    sandbox.set_fare(1_000_000, penalty_paise=600_000)
    create_confirmed_order(swift, adultCount=2)

    quote, _ = apply_change(swift, kind="cancel", traveller_indexes=[1])

    assert (quote.penalty_paise, quote.refund_paise) == (300_000, 200_000)
    assert swift.get_order("ref").state == "confirmed"


def test_delayed_refund_stays_pending(swift, sandbox):
    sandbox.add_rule("delayed_refund")
    create_confirmed_order(swift)

    _, change = apply_change(swift, kind="cancel")

    assert (change.state, change.refund_status) == ("completed", "pending")


def test_reissue_charges_the_fare_difference_and_moves_the_flight(swift, sandbox):
    sandbox.set_fare(500_000)
    create_confirmed_order(swift)
    sandbox.set_fare(560_000)
    offer_id = search_offers(swift, [OUTBOUND | {"date": "2027-03-12"}])[0]["offerId"]

    quote, _ = apply_change(swift, kind="reissue", offer_id=offer_id)

    assert (quote.fare_difference_paise, quote.penalty_paise) == (60_000, 225_000)
    assert (
        swift.get_order("ref").details["journeys"][0]["segments"][0]["departure"]["time"][:10] == "2027-03-12"
    )


def test_order_list_leaves_out_older_updates(swift, time_machine):
    create_order(swift, create_quote(swift), "old")
    time_machine.shift(timedelta(minutes=5))
    create_order(swift, create_quote(swift), "new")

    page = swift.list_orders(NOW + timedelta(minutes=4), None)

    assert [order.client_reference for order in page.items] == ["new"]


def test_catalog_has_over_900_airlines(swift):
    assert len(swift.list_catalog("airlines", None).items) > 900
