import sys
from datetime import timedelta
from uuid import UUID

import pytest

from safardesk.bookings import confirmation
from safardesk.bookings.resolution import resolve_as_confirmed, resolve_as_failed
from safardesk.core.jobs import run_job
from safardesk.extensions import db, get_redis
from tests.support.api import get_json
from tests.support.bookings import (
    create_paid_group,
    list_open_case_kinds,
    pay_group,
    quote_flight,
    read_booking,
)
from tests.support.factories import get_balance_paise
from tests.support.flights import hold_flight
from tests.support.jobs import call_concurrently, run_due_jobs

pytestmark = pytest.mark.usefixtures("funded_agency")


def run_jobs_after(clock, **duration):
    clock.shift(timedelta(**duration))
    run_due_jobs()


def get_booking_id(group):
    return UUID(group["bookings"][0]["id"])


@pytest.fixture
def unresolved_group(client, sandbox, clock):
    """A paid group whose supplier has been ticketing for 31 minutes."""
    sandbox.add_rule("slow_ticketing")
    group = create_paid_group(client)
    run_due_jobs()
    run_jobs_after(clock, minutes=31)
    return group


def test_confirmation_stores_the_pnr(client, sandbox):
    group = create_paid_group(client)

    run_due_jobs()

    booking = read_booking(client, group)
    assert (booking["status"], booking["pnr"]) == ("confirmed", sandbox.get_order()["pnr"])


def test_confirmation_credits_the_commission(client, agency):
    create_paid_group(client)

    run_due_jobs()

    assert get_balance_paise(agency) == 520_000


def test_timeline_records_each_move_and_its_actor(client):
    group = create_paid_group(client)

    run_due_jobs()

    moves = [(event["status"], event["actor"]) for event in read_booking(client, group)["events"]]
    assert moves == [("held", "user"), ("pending_payment", "user"), ("confirmed", "supplier")]


def test_confirm_whose_response_is_lost_is_not_resent(client, sandbox, clock):
    sandbox.add_rule("duplicate_ticket")
    sandbox.lose_responses("confirm_order", count=1)
    group = create_paid_group(client)

    run_due_jobs()
    run_jobs_after(clock, seconds=5)

    assert read_booking(client, group)["status"] == "confirmed"
    assert sandbox.get_order()["confirmCallCount"] == 1


def test_confirm_that_never_arrived_is_resent(client, sandbox, clock):
    sandbox.fail_calls("confirm_order", count=1)
    group = create_paid_group(client)

    run_due_jobs()
    run_jobs_after(clock, seconds=5)

    assert read_booking(client, group)["status"] == "confirmed"


def test_workers_with_the_same_task_issue_one_ticket(client, sandbox):
    sandbox.add_rule("duplicate_ticket")
    group = create_paid_group(client)

    call_concurrently(lambda: run_job("bookings", get_booking_id(group)), call_count=4)

    assert sandbox.get_order()["issueCount"] == 1


def test_booking_confirms_after_redis_is_flushed(client):
    group = create_paid_group(client)
    get_redis().flushdb()

    run_due_jobs()

    assert read_booking(client, group)["status"] == "confirmed"


@pytest.mark.parametrize("step_name", ["_send_first_confirm", "_apply_order"])
def test_booking_confirms_once_after_a_worker_dies(client, sandbox, clock, monkeypatch, step_name):
    sandbox.add_rule("duplicate_ticket")
    group = create_paid_group(client)
    with monkeypatch.context() as patch:
        patch.setattr(confirmation, step_name, lambda *_, **__: sys.exit("worker killed"))
        with pytest.raises(SystemExit):
            run_due_jobs()

    run_jobs_after(clock, seconds=61)

    assert read_booking(client, group)["status"] == "confirmed"
    assert sandbox.get_order()["issueCount"] == 1


def test_price_rise_at_confirm_fails_and_refunds(client, agency, sandbox):
    group = create_paid_group(client)
    sandbox.change_price("confirm_order", 30_000)

    run_due_jobs()

    assert read_booking(client, group)["failureCode"] == "fare_changed"
    assert get_balance_paise(agency) == 1_000_000


def test_paid_booking_whose_confirm_was_never_sent_is_refunded_at_expiry(client, agency, sandbox, clock):
    create_paid_group(client)

    run_jobs_after(clock, minutes=16)

    assert get_balance_paise(agency) == 1_000_000
    assert sandbox.get_order()["state"] == "released"


def test_paid_booking_is_released_and_refunded_at_expiry(client, agency, sandbox, clock):
    sandbox.fail_calls("confirm_order")
    group = create_paid_group(client)
    run_due_jobs()

    run_jobs_after(clock, minutes=16)

    assert read_booking(client, group)["failureCode"] == "hold_expired"
    assert get_balance_paise(agency) == 1_000_000


def test_no_refund_without_proof_that_no_ticket_exists(client, agency, sandbox, clock):
    group = create_paid_group(client)
    sandbox.fail_calls(None)
    run_due_jobs()

    run_jobs_after(clock, minutes=16)

    assert read_booking(client, group)["status"] == "pending_payment"
    assert get_balance_paise(agency) == 500_000


def test_webhook_completes_slow_ticketing(client, sandbox):
    sandbox.add_rule("slow_ticketing")
    group = create_paid_group(client)
    run_due_jobs()

    sandbox.update_orders("issue_ticket")
    sandbox.deliver_webhooks()
    run_due_jobs()

    assert read_booking(client, group)["status"] == "confirmed"


def test_unsigned_supplier_webhook_is_refused(client):
    assert client.post("/webhooks/suppliers/swift", {"type": "order.updated", "data": {}}).status_code == 401


def test_confirm_unresolved_for_30_minutes_opens_a_case(unresolved_group):
    assert list_open_case_kinds() == ["confirm_unresolved"]


def test_late_ticket_closes_the_case(unresolved_group, sandbox, clock):
    sandbox.update_orders("issue_ticket")

    run_jobs_after(clock, minutes=1)

    assert list_open_case_kinds() == []


def test_admin_user_can_resolve_the_booking_as_confirmed(unresolved_group, client):
    resolve_as_confirmed(get_booking_id(unresolved_group), "K7XQ2M")
    db.session.commit()

    booking = read_booking(client, unresolved_group)
    assert (booking["status"], booking["pnr"]) == ("confirmed", "K7XQ2M")


def test_admin_user_can_resolve_the_booking_as_failed(unresolved_group, agency):
    resolve_as_failed(get_booking_id(unresolved_group))
    db.session.commit()

    assert get_balance_paise(agency) == 1_000_000


def test_ticket_after_a_refund_opens_a_case_and_is_not_debited(client, agency, sandbox):
    sandbox.refuse_calls("confirm_order")
    create_paid_group(client)
    run_due_jobs()

    sandbox.update_orders("issue_ticket")
    sandbox.deliver_webhooks()
    run_due_jobs()

    assert list_open_case_kinds() == ["ticket_after_refund"]
    assert get_balance_paise(agency) == 1_000_000


def test_failed_add_on_is_refunded_and_the_ticket_stands(client, agency, sandbox):
    sandbox.add_rule("failed_add_on")
    quote = quote_flight(client)
    insurance = next(add_on for add_on in quote["addOns"] if add_on["kind"] == "insurance")
    group = get_json(hold_flight(client, quote, addOns=[{"travellerIndex": 0, "code": insurance["code"]}]))
    get_json(pay_group(client, group))

    run_due_jobs()

    assert read_booking(client, group)["status"] == "confirmed"
    assert get_balance_paise(agency) == 520_000
