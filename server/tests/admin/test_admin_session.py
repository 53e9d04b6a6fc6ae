import pytest
from pyotp import TOTP

from tests.support.console import ADMIN_EMAIL, TOTP_SECRET, ConsoleClient, create_admin_user, open_console
from tests.support.factories import reload_row


def test_every_page_needs_a_session(app):
    for view in app.extensions["console_views"]:
        assert ConsoleClient().get(f"{view.url}/").request.path == "/admin/sign-in"


def test_every_page_renders(app):
    console = open_console()

    for view in app.extensions["console_views"]:
        assert f"<h1>{view.name}</h1>" in console.get(f"{view.url}/").text


@pytest.mark.parametrize("field", ["password", "code"])
def test_sign_in_needs_both_factors(field):
    create_admin_user()

    assert ConsoleClient().sign_in(**{field: "wrong"}).request.path == "/admin/sign-in"


def test_code_cannot_be_replayed():
    create_admin_user()
    code = TOTP(TOTP_SECRET).now()

    paths = [ConsoleClient().sign_in(code=code).request.path for _ in range(2)]

    assert paths == ["/admin/", "/admin/sign-in"]


def test_action_without_a_csrf_token_changes_nothing(agency):
    open_console().send("POST", f"/admin/agencies/{agency.id}/actions/suspend", data={"reason": "Fraud"})

    assert reload_row(agency).kyc_status == "active"


def test_command_creates_a_user_who_can_sign_in(app):
    arguments = ["admin", "create-user", "new@example.com", "--password", "a long password"]
    secret = app.test_cli_runner().invoke(args=arguments).output.split("secret=")[1].split("&")[0]

    response = ConsoleClient().sign_in(
        email="new@example.com", password="a long password", code=TOTP(secret).now()
    )

    assert response.request.path == "/admin/"


def test_disabled_user_session_ends(app):
    console = open_console()

    app.test_cli_runner().invoke(args=["admin", "disable-user", ADMIN_EMAIL])

    assert console.get("/admin/").request.path == "/admin/sign-in"


def test_every_page_accepts_an_agency_filter(app, agency):
    console = open_console()

    for view in app.extensions["console_views"]:
        assert console.get(f"{view.url}/", agency_id=agency.id).status_code == 200
