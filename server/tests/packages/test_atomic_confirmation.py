from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import text

from safardesk.bookings.locking import lock_group
from safardesk.bookings.resolution import resolve_as_confirmed, resolve_as_failed
from safardesk.core.concurrency import map_concurrently
from safardesk.core.jobs import run_job
from safardesk.extensions import db
from tests.support.bookings import list_open_case_kinds
from tests.support.factories import get_balance_paise
from tests.support.inbox import list_messages
from tests.support.jobs import list_due_jobs
from tests.support.packages import (
    FLIGHT_SCOPE,
    KOCHI_SCOPE,
    MUNNAR_SCOPE,
    book_package,
    list_item_values,
    pay_package,
    read_package,
)

ITEM_SCOPES = [FLIGHT_SCOPE, KOCHI_SCOPE, MUNNAR_SCOPE]


@pytest.fixture
def read_package_after(client, time_machine):
    def read(package, **duration):
        time_machine.shift(timedelta(**duration))
        return read_package(client, package)

    return read


@pytest.fixture
def failing_second_hotel(client, sandbox):
    sandbox.refuse_calls("confirm_order", scope=MUNNAR_SCOPE)


def list_order_states(sandbox):
    return [sandbox.get_order(scope=scope)["state"] for scope in ITEM_SCOPES]


def test_every_item_confirms_and_earns_its_commission(client, agency):
    package = book_package(client)

    assert list_item_values(package, "status") == ["confirmed"] * 3
    assert get_balance_paise(agency) == 60_000


def test_concurrent_workers_issue_each_item_once(client, sandbox):
    sandbox.add_rule("duplicate_ticket")
    package = pay_package(client)

    while due_jobs := list_due_jobs():
        map_concurrently(lambda due_job: run_job(*due_job), due_jobs * 2)

    assert read_package(client, package)["status"] == "confirmed"
    assert [order["issueCount"] for order in sandbox.list_orders()] == [1, 1, 1]


def test_job_of_an_item_waits_for_the_lock_of_its_group(app, client, agency, sandbox):
    package = pay_package(client)
    lock_group(agency.id, UUID(package["id"]))
    blocked_query = text("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")

    def run_first_job():
        with app.app_context():
            run_job("bookings", UUID(package["bookings"][1]["id"]))

    with ThreadPoolExecutor() as executor:
        job = executor.submit(run_first_job)
        while not job.done() and not db.session.scalar(blocked_query):
            pass
        db.session.commit()

    assert sandbox.get_order(scope=KOCHI_SCOPE)["state"] == "confirmed"


def test_commission_and_vouchers_wait_for_the_last_item(client, agency, sandbox):
    sandbox.add_rule("slow_ticketing", scope=FLIGHT_SCOPE)

    package = book_package(client)

    assert list_order_states(sandbox) == ["confirming", "confirmed", "confirmed"]
    assert list_item_values(package, "status") == ["pending_payment"] * 3
    assert get_balance_paise(agency) == 0


def test_late_ticket_of_the_last_item_confirms_the_package(client, sandbox, read_package_after):
    sandbox.add_rule("slow_ticketing", scope=FLIGHT_SCOPE)
    package = book_package(client)
    read_package_after(package, minutes=16)

    sandbox.update_orders("issue_ticket", scope=FLIGHT_SCOPE)

    assert read_package_after(package, minutes=1)["status"] == "confirmed"


@pytest.mark.parametrize(
    ("item_index", "expected_states"),
    [
        (0, ["failed", "cancelled", "cancelled"]),
        (1, ["released", "failed", "released"]),
        (2, ["released", "cancelled", "failed"]),
    ],
)
def test_refused_item_undoes_the_others_and_restores_the_balance(
    client, agency, sandbox, item_index, expected_states
):
    sandbox.refuse_calls("confirm_order", scope=ITEM_SCOPES[item_index])

    package = book_package(client)

    assert list_item_values(package, "failureCode") == [
        "sold_out" if index == item_index else "group_failed" for index in range(3)
    ]
    assert list_order_states(sandbox) == expected_states
    assert get_balance_paise(agency) == 1_000_000


def test_price_rise_at_confirm_fails_the_package(client, agency, sandbox):
    sandbox.change_price("confirm_order", 40_000, scope=MUNNAR_SCOPE)

    package = book_package(client)

    assert list_item_values(package, "failureCode") == ["group_failed", "group_failed", "fare_changed"]
    assert get_balance_paise(agency) == 1_000_000


def test_lost_confirm_response_delays_the_later_items(client, sandbox, read_package_after):
    sandbox.lose_responses("confirm_order", scope=KOCHI_SCOPE, count=1)

    package = book_package(client)

    assert list_order_states(sandbox) == ["held", "confirmed", "held"]
    assert read_package_after(package, seconds=5)["status"] == "confirmed"


@pytest.mark.usefixtures("failing_second_hotel")
def test_failed_package_sends_one_message(client, owner, sandbox):
    book_package(client)

    [message] = list_messages(sandbox, owner.mobile)
    assert "Munnar" in message["text"]


@pytest.mark.usefixtures("failing_second_hotel")
def test_free_compensation_opens_no_case(client):
    book_package(client)

    assert list_open_case_kinds() == []


def test_compensation_penalty_opens_a_case(client, sandbox):
    sandbox.refuse_calls("confirm_order", scope=FLIGHT_SCOPE)

    book_package(client)

    assert list_open_case_kinds() == ["compensation_penalty"]


def test_penalty_of_a_suppliers_own_cancellation_opens_a_case(client, sandbox, read_package_after):
    sandbox.add_rule("slow_ticketing", scope=MUNNAR_SCOPE)
    package = book_package(client)
    sandbox.update_orders("cancel_order", scope=KOCHI_SCOPE, penalty_paise=70_000)
    sandbox.update_orders("fail_order", scope=MUNNAR_SCOPE, code="sold_out")

    read_package_after(package, minutes=1)

    assert list_open_case_kinds() == ["compensation_penalty"]


@pytest.mark.usefixtures("failing_second_hotel")
@pytest.mark.parametrize("effect", ["refuse", "fail", "lose_response"])
@pytest.mark.parametrize("operation", ["get_order", "create_change_quote", "create_change"])
def test_compensation_survives_one_fault(client, agency, sandbox, read_package_after, effect, operation):
    sandbox.add_rule(effect, operation=operation, scope=KOCHI_SCOPE, count=1)
    package = book_package(client)

    read_package_after(package, seconds=5)

    assert sandbox.get_order(scope=KOCHI_SCOPE)["refundedPaise"] == 200_000
    assert get_balance_paise(agency) == 1_000_000


@pytest.mark.usefixtures("failing_second_hotel")
def test_rejected_compensation_is_requested_again(client, agency, sandbox, read_package_after):
    sandbox.add_rule("rejected_change", count=1)
    package = book_package(client)

    read_package_after(package, seconds=5)

    assert get_balance_paise(agency) == 1_000_000


@pytest.mark.usefixtures("failing_second_hotel")
def test_pending_compensation_is_requested_once(client, sandbox, read_package_after):
    sandbox.add_rule("pending_change")
    package = book_package(client)

    read_package_after(package, minutes=5)

    assert len(sandbox.get_order(scope=KOCHI_SCOPE)["changes"]) == 1


@pytest.mark.usefixtures("failing_second_hotel")
def test_item_is_not_refunded_while_its_order_stands(client, agency, sandbox):
    sandbox.fail_calls("create_change")

    package = book_package(client)

    assert list_item_values(package, "status") == ["failed", "pending_payment", "failed"]
    assert get_balance_paise(agency) == 800_000


@pytest.mark.usefixtures("failing_second_hotel")
def test_compensation_that_fails_for_30_minutes_opens_a_case(client, sandbox, read_package_after):
    sandbox.refuse_calls("create_change", code="not_allowed")

    read_package_after(book_package(client), minutes=31)

    assert list_open_case_kinds() == ["compensation_failed"]


@pytest.mark.usefixtures("failing_second_hotel")
def test_late_compensation_closes_its_case(client, agency, sandbox, read_package_after):
    rule_id = sandbox.fail_calls("create_change")
    package = read_package_after(book_package(client), minutes=31)
    sandbox.delete_rule(rule_id)

    read_package_after(package, minutes=6)

    assert (list_open_case_kinds(), get_balance_paise(agency)) == ([], 1_000_000)


@pytest.mark.usefixtures("failing_second_hotel")
def test_admin_user_refunds_an_item_whose_compensation_fails(client, agency, sandbox):
    sandbox.fail_calls("create_change")
    package = book_package(client)

    resolve_as_failed(UUID(package["bookings"][1]["id"]))
    db.session.commit()

    assert get_balance_paise(agency) == 1_000_000


def test_compensation_after_a_late_failure_is_retried_at_once(client, agency, sandbox, read_package_after):
    sandbox.add_rule("slow_ticketing", scope=FLIGHT_SCOPE)
    package = read_package_after(book_package(client), minutes=40)
    sandbox.fail_calls("create_change", scope=KOCHI_SCOPE, count=1)
    sandbox.update_orders("fail_order", scope=FLIGHT_SCOPE, code="sold_out")
    read_package_after(package, minutes=1)

    read_package_after(package, seconds=5)

    assert get_balance_paise(agency) == 1_000_000


def test_admin_users_confirmation_of_the_last_item_confirms_the_package(client, sandbox):
    sandbox.add_rule("slow_ticketing", scope=FLIGHT_SCOPE)
    package = book_package(client)

    resolve_as_confirmed(UUID(package["bookings"][0]["id"]), "ABC123")
    db.session.commit()

    assert list_item_values(read_package(client, package), "status") == ["confirmed"] * 3


def test_expiry_midway_undoes_the_confirmed_item(client, agency, sandbox, read_package_after):
    sandbox.fail_calls("confirm_order", scope=MUNNAR_SCOPE)

    read_package_after(book_package(client), minutes=16)

    assert list_order_states(sandbox) == ["released", "cancelled", "released"]
    assert get_balance_paise(agency) == 1_000_000


def test_expiry_refunds_all_but_the_item_whose_outcome_is_unknown(client, sandbox, read_package_after):
    sandbox.add_rule("slow_ticketing", scope=MUNNAR_SCOPE)

    package = read_package_after(book_package(client), minutes=16)

    assert list_item_values(package, "status") == ["failed", "failed", "pending_payment"]


def test_ticket_that_follows_the_expiry_is_cancelled_too(client, agency, sandbox, read_package_after):
    sandbox.add_rule("slow_ticketing", scope=MUNNAR_SCOPE)
    package = read_package_after(book_package(client), minutes=16)
    sandbox.update_orders("issue_ticket", scope=MUNNAR_SCOPE)

    read_package_after(package, minutes=1)

    assert list_order_states(sandbox) == ["released", "cancelled", "cancelled"]
    assert get_balance_paise(agency) == 1_000_000
