from datetime import timedelta

import pytest
from sqlalchemy import select

from safardesk.core.clock import get_now
from safardesk.extensions import db
from safardesk.reconciliation.models import ReconciliationCase
from tests.support.bookings import list_open_case_kinds
from tests.support.changes import MONDAY, book_trip, read_booking
from tests.support.console import open_console
from tests.support.factories import credit_agency, get_balance_paise
from tests.support.jobs import run_due_jobs
from tests.support.wallet import pay_at_gateway, set_webhook_rule, start_top_up


@pytest.fixture(autouse=True)
def fixed_time(time_machine):
    time_machine.move_to(MONDAY)


@pytest.fixture
def unresolved_booking(client, agency, sandbox, time_machine):
    """A paid ₹5,000 booking whose supplier has not answered for an hour."""
    credit_agency(agency, 500_000)
    sandbox.set_fare(500_000)
    for operation in ("confirm_order", "get_order", "release_order"):
        sandbox.fail_calls(operation)
    booking = book_trip(client)
    time_machine.move_to(get_now() + timedelta(hours=1))
    run_due_jobs()
    return booking


def get_case_path():
    return f"/admin/cases/{db.session.scalars(select(ReconciliationCase.id)).one()}"


def resolve_case(action_name, **fields):
    return open_console().submit(f"{get_case_path()}/actions/{action_name}", **fields)


def test_mismatched_payment_is_credited_at_the_gateway_amount(client, agency, sandbox):
    top_up_id = start_top_up(client, 1_000_000)
    set_webhook_rule(sandbox, top_up_id, amountPaise=9_000_000)
    pay_at_gateway(sandbox, top_up_id)
    sandbox.deliver_webhooks()

    resolve_case("credit")

    assert (get_balance_paise(agency), list_open_case_kinds()) == (1_000_000, [])


def test_unresolved_confirm_can_be_confirmed(client, unresolved_booking):
    resolve_case("confirm", pnr="k7xq2m")

    booking = read_booking(client, unresolved_booking)
    assert (booking["status"], booking["pnr"], list_open_case_kinds()) == ("confirmed", "K7XQ2M", [])


def test_unresolved_confirm_can_be_refunded(agency, unresolved_booking):
    resolve_case("refund")

    assert (get_balance_paise(agency), list_open_case_kinds()) == (500_000, [])


def test_unresolved_confirm_cannot_be_closed_without_an_outcome(unresolved_booking):
    resolve_case("close")

    assert list_open_case_kinds() == ["confirm_unresolved"]


def test_booking_page_shows_its_debit(unresolved_booking):
    assert "Debit · −₹5,000" in open_console().get(f"/admin/bookings/{unresolved_booking['id']}").text
