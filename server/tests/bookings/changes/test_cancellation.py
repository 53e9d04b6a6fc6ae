from datetime import timedelta
from decimal import Decimal

import pytest

from safardesk.accounts.models import KycStatus
from safardesk.core.money import calculate_percent_paise
from tests.support.api import ApiClient, get_json
from tests.support.bookings import list_open_case_kinds
from tests.support.changes import (
    book_trip,
    change_booking,
    quote_change,
    read_booking,
    submit_change,
    update_order,
)
from tests.support.factories import create_agency, create_user, get_balance_paise, save_row
from tests.support.inbox import list_messages
from tests.support.jobs import call_concurrently


@pytest.fixture
def client(funded_client):
    return funded_client


@pytest.fixture
def booking(client):
    return book_trip(client)


def test_quote_shows_penalty_refund_and_commission_reversal(client, booking):
    quote = get_json(quote_change(client, booking))

    assert (quote["paidPaise"], quote["penaltyPaise"], quote["refundPaise"]) == (500_000, 300_000, 200_000)
    assert quote["commissionChangePaise"] == -20_000


def test_cancellation_refunds_paid_less_penalty_and_reverses_commission(client, agency, booking):
    change_booking(client, booking)

    assert get_balance_paise(agency) == 700_000


def test_timeline_records_each_move_of_a_cancellation(client, booking):
    events = change_booking(client, booking)["events"]

    assert [(event["status"], event["actor"]) for event in events[-3:]] == [
        ("cancel_requested", "user"),
        ("cancelled", "supplier"),
        ("refunded", "supplier"),
    ]


def test_half_penalty_of_an_odd_amount_leaves_the_smaller_refund(client, sandbox):
    sandbox.set_fare(500_001, penalty_paise=calculate_percent_paise(500_001, Decimal(50)))

    quote = get_json(quote_change(client, book_trip(client)))

    assert (quote["penaltyPaise"], quote["refundPaise"]) == (250_001, 250_000)


def test_penalty_above_the_amount_paid_refunds_zero(client, agency, sandbox):
    sandbox.set_fare(270_000, penalty_paise=399_900)

    booking = change_booking(client, book_trip(client))

    assert booking["changes"][0]["refundPaise"] == 0
    assert get_balance_paise(agency) == 730_000


def test_three_concurrent_calls_with_one_quote_refund_once(client, agency, booking):
    quote = get_json(quote_change(client, booking))

    responses = call_concurrently(lambda: submit_change(client, booking, quote), 3)

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert len(read_booking(client, booking)["changes"]) == 1
    assert get_balance_paise(agency) == 700_000


def test_three_concurrent_calls_with_their_own_quotes_refund_once(client, agency, booking):
    quotes = [get_json(quote_change(client, booking)) for _ in range(3)]

    responses = call_concurrently(lambda: submit_change(client, booking, quotes.pop()), 3)
    read_booking(client, booking)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert get_balance_paise(agency) == 700_000


def test_timed_out_cancellation_stays_requested_and_moves_no_money(client, agency, sandbox, booking):
    sandbox.fail_calls("create_change")

    assert change_booking(client, booking)["status"] == "cancel_requested"
    assert get_balance_paise(agency) == 520_000


def test_cancellation_whose_response_was_lost_is_found_by_polling(
    client, agency, sandbox, booking, time_machine
):
    sandbox.lose_responses("create_change")
    change_booking(client, booking)

    time_machine.shift(timedelta(seconds=5))

    assert read_booking(client, booking)["status"] == "refunded"
    assert get_balance_paise(agency) == 700_000


def test_refused_cancellation_returns_to_confirmed_and_moves_no_money(client, agency, sandbox, booking):
    sandbox.refuse_calls("create_change", code="not_allowed")

    booking = change_booking(client, booking)

    assert (booking["status"], booking["changes"][0]["state"]) == ("confirmed", "rejected")
    assert get_balance_paise(agency) == 520_000


def test_unanswered_cancellation_opens_a_case_after_30_minutes(client, sandbox, booking, time_machine):
    sandbox.add_rule("pending_change")
    change_booking(client, booking)

    time_machine.shift(timedelta(minutes=31))
    read_booking(client, booking)

    assert list_open_case_kinds() == ["change_unresolved"]


def test_booking_stays_cancelled_until_the_supplier_pays_its_refund(client, agency, sandbox, booking):
    sandbox.add_rule("delayed_refund")

    assert change_booking(client, booking)["status"] == "cancelled"
    assert get_balance_paise(agency) == 500_000


def test_delayed_refund_is_credited_when_it_completes(client, agency, sandbox, booking):
    sandbox.add_rule("delayed_refund")
    change_booking(client, booking)

    update_order(sandbox, "complete_refund")

    assert read_booking(client, booking)["status"] == "refunded"
    assert get_balance_paise(agency) == 700_000


@pytest.mark.parametrize(("day_count", "expected_kinds"), [(17, []), (19, ["refund_overdue"])])
def test_refund_opens_a_case_after_14_working_days(
    client, sandbox, booking, time_machine, day_count, expected_kinds
):
    sandbox.add_rule("delayed_refund")
    change_booking(client, booking)

    time_machine.shift(timedelta(days=day_count))
    read_booking(client, booking)

    assert list_open_case_kinds() == expected_kinds


def test_expired_quote_is_refused(client, booking, time_machine):
    quote = get_json(quote_change(client, booking))

    time_machine.shift(timedelta(minutes=11))

    assert submit_change(client, booking, quote).json["code"] == "change_quote_expired"


def test_suspended_agency_can_still_cancel(client, agency, booking):
    agency.kyc_status = KycStatus.SUSPENDED
    save_row(agency)

    assert change_booking(client, booking)["status"] == "refunded"


def test_another_agency_cannot_quote_a_cancellation(booking):
    assert quote_change(ApiClient(create_user(create_agency())), booking).status_code == 404


def test_supplier_cancellation_refunds_the_booking(client, agency, sandbox, booking):
    update_order(sandbox, "cancel_order")

    assert read_booking(client, booking)["status"] == "refunded"
    assert get_balance_paise(agency) == 1_000_000


def test_supplier_cancellation_overtakes_a_requested_one(client, agency, sandbox, booking):
    submit_change(client, booking, get_json(quote_change(client, booking)))

    update_order(sandbox, "cancel_order")

    assert read_booking(client, booking)["status"] == "refunded"
    assert get_balance_paise(agency) == 1_000_000


@pytest.mark.parametrize("address_field", ["mobile", "email"])
def test_supplier_cancellation_is_sent_to_the_user(owner, sandbox, booking, address_field):
    update_order(sandbox, "cancel_order")

    [message] = list_messages(sandbox, getattr(owner, address_field))

    assert "Delhi to Goa on 10 Mar, was cancelled by the supplier. Refund: ₹5,000." in message["text"]


def test_failure_of_a_paid_booking_is_sent_to_the_user(client, owner, sandbox):
    sandbox.refuse_calls("confirm_order")
    book_trip(client)

    [message] = list_messages(sandbox, owner.mobile)

    assert "could not be confirmed. ₹5,000 is back in your balance." in message["text"]
