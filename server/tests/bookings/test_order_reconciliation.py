"""No test here delivers the supplier's webhook."""

from datetime import timedelta

from sqlalchemy import update

from safardesk.bookings.reconciliation import reconcile_orders
from safardesk.core.clock import get_now
from safardesk.extensions import db
from safardesk.reconciliation.models import ReconciliationCase
from tests.support.bookings import create_held_group, create_paid_group, list_open_case_kinds
from tests.support.changes import book_trip, change_booking, read_booking
from tests.support.jobs import run_due_jobs


def run_reconciliation():
    reconcile_orders()
    run_due_jobs()
    return list_open_case_kinds()


def rewrite_order(sandbox, **fields):
    """Store a copy of the only order with other fields, as no supplier operation would."""
    [record] = sandbox.state.store.list_documents("orders")
    record["order"] |= fields
    record["id"] = record["order"]["clientReference"]
    sandbox.state.store.put("orders", f"swift/{record['id']}", record)


def test_matching_orders_open_no_case(funded_client):
    change_booking(funded_client, book_trip(funded_client))
    book_trip(funded_client)
    create_held_group(funded_client)

    assert run_reconciliation() == []


def test_booking_that_is_still_confirming_opens_no_case(funded_client, sandbox):
    create_paid_group(funded_client)
    sandbox.update_orders("issue_ticket")

    assert run_reconciliation() == []


def test_cancellation_by_the_supplier_is_applied(funded_client, sandbox):
    booking = book_trip(funded_client)
    sandbox.update_orders("cancel_order")

    assert run_reconciliation() == []
    assert read_booking(funded_client, booking)["status"] == "refunded"


def test_ticket_of_a_failed_booking_opens_a_case(funded_client, sandbox, time_machine):
    create_held_group(funded_client)
    time_machine.shift(timedelta(hours=1))
    run_due_jobs()
    sandbox.update_orders("issue_ticket")

    assert run_reconciliation() == ["ticket_after_refund"]


def test_confirmed_order_without_a_booking_opens_a_case(funded_client, sandbox):
    book_trip(funded_client)
    rewrite_order(sandbox, clientReference="unknown-reference")

    assert run_reconciliation() == ["order_mismatch"]


def test_confirmed_booking_without_an_issued_order_opens_a_case(funded_client, sandbox):
    book_trip(funded_client)
    sandbox.update_orders("fail_order")

    assert run_reconciliation() == ["order_mismatch"]


def test_order_that_costs_more_than_its_booking_opens_a_case(funded_client, sandbox):
    book_trip(funded_client)
    rewrite_order(sandbox, netPaise=500_001)

    assert run_reconciliation() == ["order_mismatch"]


def test_resolved_case_is_not_reopened(funded_client, sandbox):
    book_trip(funded_client)
    sandbox.update_orders("fail_order")
    run_reconciliation()
    db.session.execute(update(ReconciliationCase).values(resolved_at=get_now()))
    db.session.commit()

    assert run_reconciliation() == []


def test_unreachable_supplier_opens_no_case(funded_client, sandbox):
    book_trip(funded_client)
    sandbox.fail_calls("list_orders")

    assert run_reconciliation() == []
