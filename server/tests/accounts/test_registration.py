from datetime import timedelta

import pytest
from sqlalchemy import select

from safardesk.accounts.models import OneTimeCode
from safardesk.core.clock import get_now
from safardesk.extensions import db
from safardesk.messages.models import OutboundMessage
from tests.support.api import ApiClient, get_json
from tests.support.factories import create_user
from tests.support.inbox import read_code

MOBILE = "+919876543210"
FORM = {
    "name": "Asha Mehta",
    "agencyName": "Mehta Travels",
    "mobile": "098765 43210",
    "email": "Asha@Example.com",
    "password": "correct horse",
}


@pytest.fixture
def visitor():
    visitor = ApiClient()
    visitor.token = get_json(visitor.post("/auth/register", FORM))["token"]
    return visitor


def test_verified_registration_is_an_owner_pending_kyc(visitor, sandbox):
    visitor.token = get_json(visitor.post("/auth/verify", {"code": read_code(sandbox, MOBILE)}))["token"]

    profile = get_json(visitor.get("/me"))

    assert (profile["user"]["role"], profile["user"]["email"]) == ("owner", "asha@example.com")
    assert (profile["agency"]["kycStatus"], profile["agency"]["kycReviewState"]) == (
        "pending_kyc",
        "not_submitted",
    )


def test_unverified_token_opens_no_account(visitor):
    assert visitor.get("/me").status_code == 401


def test_wrong_code_is_a_400(visitor):
    response = visitor.post("/auth/verify", {"code": "wrong"})

    assert (response.status_code, response.json["code"]) == (400, "invalid_code")


def test_code_expires_after_five_minutes(visitor, sandbox, time_machine):
    code = read_code(sandbox, MOBILE)
    time_machine.move_to(get_now() + timedelta(minutes=5))

    assert visitor.post("/auth/verify", {"code": code}).status_code == 400


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(visitor, sandbox, wrong_count, expected_status):
    for _ in range(wrong_count):
        visitor.post("/auth/verify", {"code": "wrong"})

    assert visitor.post("/auth/verify", {"code": read_code(sandbox, MOBILE)}).status_code == expected_status


def test_resent_code_verifies_after_the_first_expired(visitor, sandbox, time_machine):
    time_machine.move_to(get_now() + timedelta(minutes=6))
    get_json(visitor.post("/auth/resend"))

    assert visitor.post("/auth/verify", {"code": read_code(sandbox, MOBILE)}).status_code == 200


def test_sent_code_is_not_readable_in_the_database(visitor, sandbox):
    code = read_code(sandbox, MOBILE)

    assert db.session.scalars(select(OutboundMessage)).all() == []
    assert db.session.scalars(select(OneTimeCode.code_hash)).one() != code


@pytest.mark.parametrize(("field", "value"), [("mobile", MOBILE), ("email", "asha@example.com")])
def test_existing_account_is_reported_only_after_the_code(agency, sandbox, field, value):
    create_user(agency, **{field: value})
    visitor = ApiClient()
    visitor.token = get_json(visitor.post("/auth/register", FORM))["token"]

    response = visitor.post("/auth/verify", {"code": read_code(sandbox, MOBILE)})

    assert response.json["details"]["fields"] == {field: f"{field}_taken"}


def test_sixth_code_in_an_hour_is_refused(visitor):
    assert [visitor.post("/auth/resend").status_code for _ in range(5)] == [200, 200, 200, 200, 429]
