from datetime import timedelta

from safardesk.accounts.models import KycStatus
from safardesk.core.concurrency import map_concurrently
from tests.support.api import ApiClient, get_json
from tests.support.bookings import create_held_group, create_paid_group, pay_group, read_booking
from tests.support.factories import create_agency, create_user, credit_agency, get_balance_paise, save_row
from tests.support.jobs import call_concurrently, run_due_jobs
from tests.support.wallet import pay_at_gateway, start_top_up


def top_up_for_group(client, sandbox, group):
    top_up_id = start_top_up(client, 500_000, bookingGroupId=group["id"], expectedPayablePaise=500_000)
    pay_at_gateway(sandbox, top_up_id)
    sandbox.deliver_webhooks()
    run_due_jobs()


def test_pay_debits_at_once(client, funded_agency):
    group = create_paid_group(client)

    assert group["bookings"][0]["status"] == "pending_payment"
    assert get_balance_paise(funded_agency) == 500_000


def test_pay_without_funds_is_a_402_with_the_shortfall(client, agency):
    credit_agency(agency, 120_000)

    response = pay_group(client, create_held_group(client))

    assert (response.status_code, response.json["details"]) == (402, {"shortfallPaise": 380_000})


def test_credit_limit_lets_the_balance_go_negative():
    agency = create_agency(credit_limit_paise=500_000)

    create_paid_group(ApiClient(create_user(agency)))

    assert get_balance_paise(agency) == -500_000


def test_pay_with_another_expected_amount_is_refused(client, funded_agency):
    response = pay_group(client, create_held_group(client) | {"payablePaise": 499_999})

    assert response.json["code"] == "amount_changed"


def test_concurrent_pay_calls_debit_once(client, funded_agency):
    group = create_held_group(client)

    responses = call_concurrently(lambda: pay_group(client, group), call_count=5)

    assert [response.status_code for response in responses] == [200] * 5
    assert get_balance_paise(funded_agency) == 500_000


def test_ten_bookings_racing_for_one_fare_pay_one(client, agency):
    credit_agency(agency, 500_000)
    groups = [create_held_group(client) for _ in range(10)]

    responses = map_concurrently(lambda group: pay_group(client, group), groups)

    assert sorted(response.status_code for response in responses) == [200] + [402] * 9
    assert get_balance_paise(agency) == 0


def test_pay_racing_expiry_leaves_a_failed_booking_and_the_whole_balance(client, funded_agency, clock):
    group = create_held_group(client)
    clock.shift(timedelta(minutes=15, seconds=1))

    map_concurrently(lambda action: action(), [lambda: pay_group(client, group), run_due_jobs])

    assert read_booking(client, group)["status"] == "failed"
    assert get_balance_paise(funded_agency) == 1_000_000


def test_agency_suspended_after_the_hold_cannot_pay(client, funded_agency):
    group = create_held_group(client)
    funded_agency.kyc_status = KycStatus.SUSPENDED
    save_row(funded_agency)

    assert pay_group(client, group).json["code"] == "agency_suspended"


def test_confirm_in_flight_finishes_for_a_suspended_agency(client, funded_agency):
    group = create_paid_group(client)
    funded_agency.kyc_status = KycStatus.SUSPENDED
    save_row(funded_agency)

    run_due_jobs()

    assert read_booking(client, group)["status"] == "confirmed"


def test_group_of_another_agency_is_a_404(client):
    other_client = ApiClient(create_user(create_agency()))

    assert pay_group(other_client, create_held_group(client)).status_code == 404


def test_paid_group_cannot_be_released(client, funded_agency):
    group = create_paid_group(client)

    assert client.post(f"/booking-groups/{group['id']}/release").json["code"] == "already_paid"


def test_settled_top_up_pays_the_group_that_it_names(client, sandbox):
    group = create_held_group(client)

    top_up_for_group(client, sandbox, group)

    assert read_booking(client, group)["status"] == "confirmed"


def test_top_up_captured_after_the_hold_expired_stays_in_the_balance(client, agency, sandbox, clock):
    group = create_held_group(client)
    clock.shift(timedelta(minutes=16))

    top_up_for_group(client, sandbox, group)

    assert get_json(client.get(f"/booking-groups/{group['id']}"))["bookings"][0]["status"] == "failed"
    assert get_balance_paise(agency) == 500_000
