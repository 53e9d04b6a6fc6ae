from safardesk.reports.invariants import verify_ledger
from tests.support.bookings import list_open_case_kinds
from tests.support.factories import credit_agency, save_row


def test_verify_command_passes_on_a_sound_ledger(app, agency):
    credit_agency(agency, 500)

    assert app.test_cli_runner().invoke(args=["ledger", "verify"]).exit_code == 0


def test_verify_command_names_an_agency_whose_balance_drifted(app, agency):
    agency.balance_paise = 1
    save_row(agency)

    result = app.test_cli_runner().invoke(args=["ledger", "verify"])

    assert result.exit_code == 1
    assert f"{agency.id}: expected that an agency's balance equals" in result.output


def test_daily_check_opens_a_case_for_a_violation(agency):
    agency.balance_paise = 1
    save_row(agency)

    verify_ledger()

    assert list_open_case_kinds() == ["ledger_mismatch"]
