import pytest
from sqlalchemy import select

from safardesk.audit.models import AuditEntry
from safardesk.extensions import db
from tests.support.console import open_console
from tests.support.factories import create_agency, credit_agency, get_balance_paise, reload_row


@pytest.fixture
def console():
    return open_console()


@pytest.fixture
def run_action(console, agency):
    return lambda name, **fields: console.submit(f"/admin/agencies/{agency.id}/actions/{name}", **fields)


def test_action_is_audited_with_who_and_why(run_action):
    run_action("suspend", reason="Chargebacks")

    entry = db.session.scalars(select(AuditEntry)).one()
    assert (entry.admin_email, entry.action, entry.reason) == (
        "ops@example.com",
        "Agencies: Suspend",
        "Chargebacks",
    )


def test_action_needs_a_reason(run_action, agency):
    run_action("suspend", reason=" ")

    assert reload_row(agency).kyc_status == "active"


def test_suspended_agency_can_be_reactivated(run_action, agency):
    run_action("suspend")
    assert reload_row(agency).kyc_status == "suspended"

    run_action("reactivate")
    assert reload_row(agency).kyc_status == "active"


def test_credit_limit_takes_rupees_as_typed(run_action, agency):
    run_action("credit-limit", credit_limit_paise="₹1,024.10")

    assert reload_row(agency).credit_limit_paise == 102_410


def test_resubmitted_payout_debits_once(run_action, agency):
    credit_agency(agency, 100_000)

    for _ in range(2):
        run_action("payout", amount_paise="400", reference="UTR1")

    assert get_balance_paise(agency) == 60_000


def test_payout_above_the_balance_is_refused_and_not_audited(run_action, agency):
    credit_agency(agency, 100_000)

    response = run_action("payout", amount_paise="1000.01", reference="UTR1")

    assert "exceeds the balance of ₹1,000" in response.text
    assert db.session.scalars(select(AuditEntry)).all() == []


@pytest.mark.parametrize(("sign", "expected_paise"), [("1", 25_000), ("-1", -25_000)])
def test_correction_moves_the_balance_either_way(run_action, agency, sign, expected_paise):
    run_action("correction", amount_paise="250", reference="T-1", sign=sign)

    assert get_balance_paise(agency) == expected_paise


def test_agency_is_found_by_a_user_mobile(console, owner):
    create_agency(name="Other Tours")

    page = console.get("/admin/agencies/", q=owner.mobile[-10:]).text

    assert ("Mehta Travels" in page, "Other Tours" in page) == (True, False)


def test_agency_name_stays_text(console):
    create_agency(name="<b>Bold</b> Tours")

    assert "&lt;b&gt;Bold&lt;/b&gt; Tours" in console.get("/admin/agencies/").text
