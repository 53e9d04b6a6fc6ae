import signal

import pytest

from dev.agencies import TEST_PASSWORD
from safardesk.accounts.passwords import hash_password
from tests.support.factories import credit_agency, save_row


@pytest.mark.parametrize("stop_signal", [signal.SIGKILL, signal.SIGSTOP], ids=["refusing", "hanging"])
def test_only_search_needs_redis(deployment, agency, owner, authorization, held_group, leg, stop_signal):
    credit_agency(agency, 500_000)
    owner.password_hash = hash_password(TEST_PASSWORD)
    save_row(owner)
    api = deployment.start_api()
    api.headers.update(authorization)

    deployment.redis.child.send_signal(stop_signal)

    assert api.post("/auth/sign-in", json={"identifier": owner.email, "password": TEST_PASSWORD}).is_success
    assert api.post(
        f"/booking-groups/{held_group['id']}/pay", json={"expectedPayablePaise": 500_000}
    ).is_success
    assert api.get("/bookings").json()["items"][0]["status"] == "pending_payment"
    assert api.get("/wallet").json()["balancePaise"] == 0
    assert api.get("/ready").json() == {"status": "degraded"}
    search = api.post("/searches", json={"product": "flight", "criteria": {"legs": [leg]}})
    assert (search.status_code, search.json()["code"]) == (503, "service_unavailable")
