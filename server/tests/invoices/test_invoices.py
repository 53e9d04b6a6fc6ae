from datetime import UTC, datetime
from uuid import uuid4

from tests.support.api import ApiClient, get_json
from tests.support.changes import book_trip, change_booking, quote_flight
from tests.support.factories import create_agency, create_user, credit_agency, get_balance_paise
from tests.support.flights import hold_flight
from tests.support.invoices import (
    get_invoice_list,
    issue_invoice,
    list_amounts,
    post_credit_note,
    post_invoice,
)
from tests.support.jobs import call_concurrently


def put_markup(client, booking, markup_paise):
    return get_json(client.put(f"/bookings/{booking['id']}/markup", {"markupPaise": markup_paise}))


def test_default_invoice_is_one_line_at_the_customer_total(client, booking):
    invoice = issue_invoice(client, booking)

    assert (invoice["number"], list_amounts(invoice), invoice["tax"]) == ("INV/26-27/00001", [510_000], None)


def test_added_lines_join_the_total(client, booking):
    invoice = issue_invoice(
        client, booking, extraLines=[{"description": "Courier", "amountPaise": 14_315_050}]
    )

    assert invoice["totalPaise"] == 14_825_050
    assert (
        invoice["totalInWords"]
        == "One lakh forty-eight thousand two hundred and fifty rupees fifty paise only"
    )


def test_penalty_is_its_own_line(client, booking):
    correction = {"travellerIndex": 0, "firstName": "Rohhan", "lastName": "Iyer"}
    change_booking(client, booking, "modify", nameCorrections=[correction])

    assert list_amounts(issue_invoice(client, booking)) == [510_000, 50_000]


def test_net_mode_is_a_statement_without_the_markup(client, booking):
    statement = issue_invoice(client, booking, priceMode="net")

    assert (statement["number"], list_amounts(statement)) == ("STM/26-27/00001", [500_000])


def test_no_price_statement_has_no_amounts(client, booking):
    statement = issue_invoice(client, booking, priceMode="none")

    assert (list_amounts(statement), statement["totalPaise"]) == ([None], 0)


def test_twenty_concurrent_invoices_are_numbered_without_a_gap(client, agency):
    credit_agency(agency, 10_000_000)
    bookings = [book_trip(client) for _ in range(20)]

    invoices = call_concurrently(lambda: issue_invoice(client, bookings.pop()), 20)

    assert sorted(invoice["number"] for invoice in invoices) == [f"INV/26-27/{n:05d}" for n in range(1, 21)]


def test_series_restarts_on_1_april_in_india(client, owner, booking, time_machine):
    issue_invoice(client, booking)
    time_machine.move_to(datetime(2027, 3, 31, 18, 31, tzinfo=UTC))

    assert issue_invoice(ApiClient(owner), booking, isReplacement=True)["number"] == "INV/27-28/00001"


def test_repeated_request_returns_the_same_invoice(client, booking):
    key = uuid4()
    issue_invoice(client, booking, idempotency_key=key)

    assert issue_invoice(client, booking, idempotency_key=key)["number"] == "INV/26-27/00001"


def test_booking_is_not_billed_twice(client, booking):
    issue_invoice(client, booking)

    assert post_invoice(client, booking).json["code"] == "invoice_exists"


def test_unpaid_hold_cannot_be_invoiced(client):
    [booking] = get_json(hold_flight(client, quote_flight(client)))["bookings"]

    assert post_invoice(client, booking).json["code"] == "invalid_transition"


def test_markup_edit_changes_the_sell_price_and_not_the_ledger(client, agency, booking):
    assert put_markup(client, booking, 45_000)["sellPaise"] == 545_000
    assert get_balance_paise(agency) == 520_000


def test_markup_edit_credits_the_invoice_and_issues_a_new_one(client, booking):
    issue_invoice(client, booking)

    put_markup(client, booking, 45_000)

    assert [(item["number"], item["totalPaise"]) for item in get_invoice_list(client, booking)["items"]] == [
        ("INV/26-27/00002", 545_000),
        ("CRN/26-27/00001", 510_000),
        ("INV/26-27/00001", 510_000),
    ]


def test_unchanged_markup_issues_nothing(client, booking):
    issue_invoice(client, booking)

    put_markup(client, booking, 10_000)

    assert len(get_invoice_list(client, booking)["items"]) == 1


def test_cancellation_suggests_a_credit_note_for_the_refund(client, booking):
    issue_invoice(client, booking)

    change_booking(client, booking)

    assert get_invoice_list(client, booking)["suggestedCreditPaise"] == 200_000


def test_invoice_after_cancellation_bills_the_markup_and_penalty(client, booking):
    change_booking(client, booking)

    assert issue_invoice(client, booking)["totalPaise"] == 310_000


def test_credit_notes_cannot_exceed_their_invoice(client, booking):
    invoice = issue_invoice(client, booking)
    get_json(post_credit_note(client, invoice, 200_000))

    assert post_credit_note(client, invoice, 310_001).json["details"]["fields"] == {
        "amountPaise": "exceeds_invoice"
    }


def test_another_agency_cannot_credit_an_invoice(client, booking):
    other_client = ApiClient(create_user(create_agency()))

    assert post_credit_note(other_client, issue_invoice(client, booking), 100).status_code == 404
