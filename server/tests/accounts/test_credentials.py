import pytest

from safardesk.accounts.passwords import hash_password
from safardesk.config import get_settings
from tests.support.api import ApiClient, get_json
from tests.support.factories import create_user
from tests.support.inbox import read_code

MOBILE = "+919876543210"
PASSWORD = "correct horse"


@pytest.fixture(autouse=True)
def owner(agency):
    return create_user(agency, mobile=MOBILE, email="asha@example.com", password_hash=hash_password(PASSWORD))


def sign_in(identifier, password=PASSWORD):
    return ApiClient().post("/auth/sign-in", {"identifier": identifier, "password": password})


def reset_password(sandbox):
    get_json(ApiClient().post("/auth/forgot-password", {"identifier": "asha@example.com"}))
    body = {"identifier": "asha@example.com", "code": read_code(sandbox, MOBILE), "password": "new password"}
    get_json(ApiClient().post("/auth/reset-password", body))
    return body


@pytest.mark.parametrize("identifier", ["+91 98765-43210", "9876543210", " ASHA@example.com "])
def test_sign_in_accepts_an_identifier_as_typed(identifier):
    assert get_json(sign_in(identifier))["agency"]["name"] == "Mehta Travels"


def test_wrong_password_and_unknown_account_get_the_same_answer():
    wrong_password, unknown_account = sign_in(MOBILE, "wrong"), sign_in("nobody@example.com")

    assert (wrong_password.status_code, wrong_password.json) == (400, unknown_account.json)


@pytest.mark.parametrize("identifier", [MOBILE, "nobody@example.com"])
def test_attempts_are_limited_per_account_whether_or_not_it_exists(monkeypatch, identifier):
    monkeypatch.setattr(get_settings(), "auth_account_limit", "2/hour")

    assert [sign_in(identifier, "wrong").status_code for _ in range(3)] == [400, 400, 429]


def test_attempts_are_limited_per_address(monkeypatch):
    monkeypatch.setattr(get_settings(), "auth_address_limit", "2/hour")

    assert [sign_in(f"user{index}@example.org").status_code for index in range(3)] == [400, 400, 429]


def test_reset_request_for_an_unknown_account_succeeds():
    assert get_json(ApiClient().post("/auth/forgot-password", {"identifier": "nobody@example.com"})) == {}


def test_reset_sets_the_new_password(sandbox):
    reset_password(sandbox)

    assert (sign_in(MOBILE).status_code, sign_in(MOBILE, "new password").status_code) == (400, 200)


def test_reset_ends_existing_sessions(client, sandbox):
    reset_password(sandbox)

    assert client.get("/me").status_code == 401


def test_reset_code_works_once(sandbox):
    assert ApiClient().post("/auth/reset-password", reset_password(sandbox)).status_code == 400


def test_password_change_ends_only_other_sessions(client, owner):
    other_client = ApiClient(owner)

    get_json(
        client.post("/auth/change-password", {"currentPassword": PASSWORD, "newPassword": "new password"})
    )

    assert (client.get("/me").status_code, other_client.get("/me").status_code) == (200, 401)


def test_password_change_needs_the_current_password(client):
    response = client.post(
        "/auth/change-password", {"currentPassword": "wrong", "newPassword": "new password"}
    )

    assert response.json["details"]["fields"] == {"currentPassword": "wrong_password"}


def test_sign_out_revokes_the_token(client):
    get_json(client.post("/auth/sign-out"))

    assert client.get("/me").status_code == 401


@pytest.mark.parametrize(("proxy_count", "expected_statuses"), [(0, [400, 429]), (1, [400, 400])])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    app, monkeypatch, proxy_count, expected_statuses
):
    monkeypatch.setattr(get_settings(), "auth_address_limit", "1/hour")
    monkeypatch.setattr(app.wsgi_app, "x_for", proxy_count)
    body = {"identifier": MOBILE, "password": "wrong"}

    responses = [
        ApiClient().post("/auth/sign-in", body, headers={"X-Forwarded-For": address})
        for address in ("192.0.2.1", "192.0.2.2")
    ]

    assert [response.status_code for response in responses] == expected_statuses
