from datetime import timedelta

import pytest
from sqlalchemy import select

from safardesk.extensions import db
from safardesk.reconciliation.models import ReconciliationCase
from tests.support.bookings import list_open_case_kinds
from tests.support.changes import book_trip, change_booking, read_booking, update_order
from tests.support.console import open_console
from tests.support.factories import get_balance_paise

CORRECTION = {"travellerIndex": 0, "firstName": "Rohhan", "lastName": "Iyer"}


@pytest.fixture
def client(funded_client):
    return funded_client


@pytest.fixture
def unresolved_booking(client, sandbox, time_machine):
    """A booking whose ₹500 name correction has had no answer for an hour."""
    sandbox.add_rule("pending_change")
    booking = change_booking(client, book_trip(client), "modify", nameCorrections=[CORRECTION])
    time_machine.shift(timedelta(hours=1))
    return read_booking(client, booking)


def resolve_case(action_name):
    case_id = db.session.scalars(select(ReconciliationCase.id)).one()
    open_console().submit(f"/admin/cases/{case_id}/actions/{action_name}")


def test_unresolved_change_can_be_applied(client, unresolved_booking):
    resolve_case("apply_change")

    assert read_booking(client, unresolved_booking)["travellers"][0]["firstName"] == "Rohhan"
    assert list_open_case_kinds() == []


def test_unresolved_change_can_be_rejected_and_refunded(agency, unresolved_booking):
    resolve_case("reject_change")

    assert get_balance_paise(agency) == 520_000


def test_change_that_completes_after_its_rejection_opens_a_case(client, sandbox, unresolved_booking):
    resolve_case("reject_change")

    update_order(sandbox, "complete_change")
    read_booking(client, unresolved_booking)

    assert list_open_case_kinds() == ["order_mismatch"]


def test_overdue_refund_is_credited_once(client, agency, sandbox, time_machine):
    sandbox.add_rule("delayed_refund")
    booking = change_booking(client, book_trip(client))
    time_machine.shift(timedelta(days=20))
    read_booking(client, booking)

    resolve_case("credit_refund")
    update_order(sandbox, "complete_refund")

    assert read_booking(client, booking)["status"] == "refunded"
    assert get_balance_paise(agency) == 700_000
