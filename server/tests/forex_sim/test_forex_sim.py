from uuid import uuid4

import pytest

from safardesk.accounts.models import KycStatus
from tests.support.api import ApiClient, get_json
from tests.support.console import open_console
from tests.support.factories import create_agency, create_user
from tests.support.forex_sim import FOREX, SIM, cancel_request, post_request, run_request_action
from tests.support.inbox import list_messages


@pytest.fixture
def forex_request(funded_client):
    return get_json(post_request(funded_client))


def list_requests(client):
    return get_json(client.get("/forex-sim-requests"))["items"]


def test_request_is_listed_with_normalised_fields(funded_client, forex_request):
    [listed] = list_requests(funded_client)

    assert (listed["status"], listed["amount"], listed["pinCode"], listed["recipientMobile"]) == (
        "requested",
        "2500.00",
        "400050",
        "+919876543210",
    )


@pytest.mark.parametrize(
    ("body", "expected_errors"),
    [
        (FOREX | {"amount": None}, {"amount": "missing"}),
        (FOREX | {"amount": "0"}, {"amount": "greater_than"}),
        (FOREX | {"amount": "1e30"}, {"amount": "decimal_max_digits"}),
        (FOREX | {"simPlan": "3gb_7_days"}, {"simPlan": "not_for_this_kind"}),
        (SIM | {"simPlan": None}, {"simPlan": "missing"}),
        (SIM | {"pinCode": "040050"}, {"pinCode": "invalid_pin_code"}),
        (SIM | {"travelDate": "2027-03-01"}, {"travelDate": "date_too_soon"}),
    ],
)
def test_invalid_field_is_named(funded_client, body, expected_errors):
    assert post_request(funded_client, body).json["details"]["fields"] == expected_errors


def test_repeated_request_is_stored_once(funded_client):
    idempotency_key = uuid4()

    post_request(funded_client, SIM, idempotency_key=idempotency_key)
    post_request(funded_client, SIM, idempotency_key=idempotency_key)

    assert len(list_requests(funded_client)) == 1


def test_agency_with_pending_kyc_cannot_request():
    client = ApiClient(create_user(create_agency(kyc_status=KycStatus.PENDING_KYC)))

    assert post_request(client).json["code"] == "kyc_pending"


def test_request_is_cancelled_before_dispatch(funded_client, forex_request):
    assert get_json(cancel_request(funded_client, forex_request))["status"] == "cancelled"


def test_dispatched_request_cannot_be_cancelled(funded_client, forex_request):
    run_request_action(open_console(), forex_request, "dispatch")

    assert cancel_request(funded_client, forex_request).json["code"] == "invalid_transition"


def test_other_agency_cannot_cancel(forex_request):
    assert cancel_request(ApiClient(create_user(create_agency())), forex_request).status_code == 404


def test_delivered_request_keeps_its_courier_note(funded_client, forex_request):
    console = open_console()
    run_request_action(console, forex_request, "dispatch", reason="Blue Dart 123")

    run_request_action(console, forex_request, "deliver")

    [listed] = list_requests(funded_client)
    assert (listed["status"], listed["note"]) == ("delivered", "Blue Dart 123")


def test_dispatch_is_emailed(owner, sandbox, forex_request):
    run_request_action(open_console(), forex_request, "dispatch", reason="Blue Dart 123")

    assert "was dispatched. Blue Dart 123" in list_messages(sandbox, owner.email)[0]["text"]
