from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from safardesk.core.clock import get_now
from safardesk.core.concurrency import map_concurrently
from safardesk.extensions import db
from safardesk.wallet.models import GatewayWebhook, TopUp
from safardesk.wallet.settlement import settle_from_gateway
from tests.support.api import ApiClient, get_json
from tests.support.bookings import list_open_case_kinds
from tests.support.changes import read_booking
from tests.support.factories import create_agency, create_user, get_balance_paise
from tests.support.flights import hold_flight, list_flight_offers, quote_offers
from tests.support.jobs import run_due_jobs
from tests.support.wallet import list_entry_states, pay_at_gateway, set_webhook_rule, start_top_up


@pytest.fixture
def top_up_id(client):
    return start_top_up(client, 1_000_000)


@pytest.fixture
def run_jobs_after(time_machine):
    def run_jobs(**duration):
        time_machine.move_to(get_now() + timedelta(**duration))
        run_due_jobs()

    return run_jobs


def test_capture_stays_pending_until_its_webhook(client, agency, sandbox, top_up_id, run_jobs_after):
    pay_at_gateway(sandbox, top_up_id)
    run_jobs_after(minutes=2)

    assert (list_entry_states(client), get_balance_paise(agency)) == (["pending"], 0)


def test_captured_webhook_credits_the_balance(client, agency, sandbox, top_up_id):
    pay_at_gateway(sandbox, top_up_id)
    sandbox.deliver_webhooks()

    assert (list_entry_states(client), get_balance_paise(agency)) == (["settled"], 1_000_000)


def test_repeated_request_creates_one_top_up(client):
    key = uuid4()
    for _ in range(2):
        get_json(client.post("/top-ups", {"amountPaise": 100, "method": "upi"}, idempotency_key=key))

    assert list_entry_states(client) == ["pending"]


def test_concurrent_duplicate_webhooks_credit_once(agency, sandbox, top_up_id):
    set_webhook_rule(sandbox, top_up_id, copyCount=5)
    pay_at_gateway(sandbox, top_up_id)

    statuses = map_concurrently(lambda webhook: sandbox.deliver_webhooks([webhook]), sandbox.list_webhooks())

    assert (statuses, get_balance_paise(agency)) == ([[200]] * 5, 1_000_000)


def test_failed_payment_rejects_the_entry(client, sandbox, top_up_id):
    pay_at_gateway(sandbox, top_up_id, "Declined")
    sandbox.deliver_webhooks()

    top_up = get_json(client.get(f"/top-ups/{top_up_id}"))
    assert (top_up["state"], top_up["failureReason"]) == ("failed", "Declined")
    assert list_entry_states(client) == ["rejected"]


@pytest.mark.parametrize("order_webhooks", [list, reversed])
def test_captured_wins_over_failed_in_either_order(client, agency, sandbox, top_up_id, order_webhooks):
    pay_at_gateway(sandbox, top_up_id, "Declined")
    pay_at_gateway(sandbox, top_up_id)

    sandbox.deliver_webhooks(order_webhooks(sandbox.list_webhooks()))

    assert (list_entry_states(client), get_balance_paise(agency)) == (["settled"], 1_000_000)


def test_order_paid_twice_credits_both_payments(agency, sandbox, top_up_id):
    pay_at_gateway(sandbox, top_up_id)
    pay_at_gateway(sandbox, top_up_id)
    sandbox.deliver_webhooks()

    assert get_balance_paise(agency) == 2_000_000


def test_webhook_with_a_wrong_signature_is_refused(agency, sandbox, top_up_id):
    pay_at_gateway(sandbox, top_up_id)
    headers = {
        "webhook-id": "1",
        "webhook-timestamp": int(get_now().timestamp()),
        "webhook-signature": "v1,AAAA",
    }

    response = ApiClient().send(
        "POST", "/webhooks/gateway", data=sandbox.list_webhooks()[0]["body"], headers=headers
    )

    assert (response.status_code, get_balance_paise(agency)) == (401, 0)


def test_webhook_with_a_wrong_amount_is_stored_and_opens_a_case(agency, sandbox, top_up_id):
    set_webhook_rule(sandbox, top_up_id, amountPaise=9_000_000)
    pay_at_gateway(sandbox, top_up_id)
    sandbox.deliver_webhooks()

    assert db.session.scalar(select(func.count(GatewayWebhook.id))) == 1
    assert (list_open_case_kinds(), get_balance_paise(agency)) == (["payment_mismatch"], 0)


def test_capture_without_a_webhook_opens_a_case_after_15_minutes(agency, sandbox, top_up_id, run_jobs_after):
    pay_at_gateway(sandbox, top_up_id)
    run_jobs_after(minutes=15)

    assert (list_open_case_kinds(), get_balance_paise(agency)) == (["webhook_missing"], 0)


def test_webhook_after_the_case_was_approved_credits_nothing_more(agency, sandbox, top_up_id, run_jobs_after):
    pay_at_gateway(sandbox, top_up_id)
    run_jobs_after(minutes=15)

    settle_from_gateway(top_up_id, "Seen at the gateway")
    sandbox.deliver_webhooks()

    assert (list_open_case_kinds(), get_balance_paise(agency)) == ([], 1_000_000)


def test_late_webhook_closes_the_case(sandbox, top_up_id, run_jobs_after):
    pay_at_gateway(sandbox, top_up_id)
    run_jobs_after(minutes=15)

    sandbox.deliver_webhooks()

    assert list_open_case_kinds() == []


def test_unpaid_top_up_is_abandoned_after_30_minutes(client, top_up_id, run_jobs_after):
    run_jobs_after(minutes=30)

    assert get_json(client.get(f"/top-ups/{top_up_id}"))["state"] == "abandoned"


@pytest.mark.parametrize(("hour_count", "is_polled"), [(71, True), (72, False)])
def test_unpaid_top_up_is_polled_for_three_days(top_up_id, run_jobs_after, hour_count, is_polled):
    run_jobs_after(hours=hour_count)

    assert (db.session.scalar(select(TopUp.next_attempt_at)) is not None) == is_polled


def test_another_agency_top_up_is_not_found(top_up_id):
    assert ApiClient(create_user(create_agency())).get(f"/top-ups/{top_up_id}").status_code == 404


@pytest.fixture
def group(client, sandbox):
    """A held ₹5,000 flight whose shortfall has been captured, with the webhook still to come."""
    sandbox.set_fare(500_000)
    group = get_json(hold_flight(client, quote_offers(client, list_flight_offers(client)[0])))
    pay_at_gateway(
        sandbox, start_top_up(client, 500_000, bookingGroupId=group["id"], expectedPayablePaise=500_000)
    )
    return group


def get_booking_status(client, group):
    return read_booking(client, group["bookings"][0])["status"]


def test_settled_top_up_pays_its_group(client, agency, sandbox, group):
    sandbox.deliver_webhooks()

    assert (get_booking_status(client, group), get_balance_paise(agency)) == ("confirmed", 0)


def test_top_up_settled_after_the_hold_expired_stays_in_the_balance(
    client, agency, sandbox, group, run_jobs_after
):
    run_jobs_after(minutes=16)
    sandbox.deliver_webhooks()

    assert (get_booking_status(client, group), get_balance_paise(agency)) == ("failed", 500_000)
