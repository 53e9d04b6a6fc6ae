from uuid import uuid4

import pytest
from sqlalchemy import text

from safardesk.extensions import db
from tests.support.flights import ADULT
from tests.support.inbox import read_code

PASSWORD = "a-password-that-no-log-holds"
PASSPORT_NUMBER = "Z7654321"


@pytest.fixture
def failing_traveller_insert():
    """PostgreSQL's error then quotes the whole row."""
    db.session.execute(text("ALTER TABLE travellers ADD CONSTRAINT refuse_rows CHECK (false)"))
    db.session.commit()
    yield
    db.session.execute(text("ALTER TABLE travellers DROP CONSTRAINT refuse_rows"))
    db.session.commit()


def test_request_is_logged_with_the_id_that_the_response_carries(deployment):
    response = deployment.start_api().get("/wallet")

    event = deployment.read_api_events()[-1]

    assert event["request_id"] == response.headers["X-Request-Id"]
    assert (event["event"], event["route"], event["status"]) == ("request_finished", "GET /wallet", 401)


def test_password_code_and_token_reach_no_log(deployment, sandbox, owner):
    api = deployment.start_api()
    api.post("/auth/sign-in", json={"identifier": owner.mobile, "password": PASSWORD})
    api.post("/auth/sign-in", json={"password": PASSWORD})
    api.post("/auth/forgot-password", json={"identifier": owner.mobile})
    code = read_code(sandbox, owner.mobile)
    api.post(
        "/auth/reset-password", json={"identifier": owner.mobile, "code": code, "password": PASSWORD}
    ).raise_for_status()
    token = api.post("/auth/sign-in", json={"identifier": owner.mobile, "password": PASSWORD}).json()["token"]
    api.get("/wallet", headers={"Authorization": f"Bearer {token}"}).raise_for_status()

    # A timestamp or request id could contain the code's six digits by chance.
    log_text = str([event | {"timestamp": "", "request_id": ""} for event in deployment.read_api_events()])

    assert [secret for secret in (PASSWORD, code, token) if secret in log_text] == []


def test_passport_number_in_a_query_or_a_database_error_reaches_no_log(
    deployment, authorization, leg, failing_traveller_insert
):
    api = deployment.start_api()
    api.headers.update(authorization | {"Idempotency-Key": str(uuid4())})
    source_id = api.post(
        "/searches", json={"product": "flight", "criteria": {"legs": [leg | {"destination": "DXB"}]}}
    ).json()["sourceIds"][0]
    offer = api.get(f"/searches/{source_id}/offers").json()["offers"][0]
    quote = api.post("/quotes", json={"offerIds": [offer["id"]]}).json()
    traveller = ADULT | {
        "dob": "1990-01-01",
        "passportNo": PASSPORT_NUMBER,
        "passportExpiry": f"{int(leg['date'][:4]) + 5}-01-01",
        "nationality": "IN",
    }
    item = {"quoteId": quote["id"], "expectedNetPaise": quote["netPaise"], "travellers": [traveller]}

    api.get("/bookings", params={"text": PASSPORT_NUMBER})
    api.post(
        "/booking-groups",
        json={"items": [item], "contact": {"mobile": "9876543210", "email": "a@example.com"}},
    )

    log_text = deployment.api.log_path.read_text()
    assert "CheckViolation" in log_text
    assert PASSPORT_NUMBER not in log_text
