from datetime import timedelta

import pytest

from safardesk.wallet.reconciliation import reconcile_payments
from tests.support.bookings import list_open_case_kinds
from tests.support.wallet import pay_at_gateway, start_top_up


@pytest.fixture
def top_up_id(funded_client, sandbox):
    top_up_id = start_top_up(funded_client)
    pay_at_gateway(sandbox, top_up_id)
    sandbox.deliver_webhooks()
    return top_up_id


def test_credited_payment_opens_no_case(top_up_id, time_machine):
    time_machine.shift(timedelta(days=1))

    reconcile_payments()

    assert list_open_case_kinds() == []


def test_second_capture_without_a_webhook_opens_a_case(top_up_id, sandbox, time_machine):
    pay_at_gateway(sandbox, top_up_id)
    time_machine.shift(timedelta(days=1))

    reconcile_payments()

    assert list_open_case_kinds() == ["webhook_missing"]


def test_credit_that_the_gateway_does_not_know_opens_a_case(top_up_id, sandbox):
    sandbox.reset()

    reconcile_payments()

    assert list_open_case_kinds() == ["payment_mismatch"]
