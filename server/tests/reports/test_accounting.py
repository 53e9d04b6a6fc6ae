from base64 import b64decode
from datetime import datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook

from safardesk.accounts.models import Role
from safardesk.wallet.models import LedgerEntry
from tests.support.api import ApiClient, get_json
from tests.support.changes import MONDAY, book_trip, change_booking
from tests.support.factories import create_user, credit_agency, save_row
from tests.support.invoices import TAX_FIELDS, issue_invoice, post_credit_note


@pytest.fixture(autouse=True)
def funded_agency(agency, sandbox, time_machine):
    time_machine.move_to(MONDAY)
    credit_agency(agency, 5_000_010)
    sandbox.set_fare(500_000, 12_000)


def sum_rows(rows):
    return [(row["key"], row["markupPaise"] + row["commissionPaise"]) for row in rows]


def read_export_rows(client, kind, from_date="2027-03-01"):
    export = get_json(client.get(f"/exports/{kind}", fromDate=from_date, toDate="2027-03-31"))
    return list(load_workbook(BytesIO(b64decode(export["base64"]))).active.iter_rows(min_row=2))


def test_earnings_are_split_by_product_and_user(client, agency):
    book_trip(client, markupPaise=20_000)
    book_trip(ApiClient(create_user(agency, role=Role.STAFF, name="Ravi Nair")), markupPaise=5_000)

    report = get_json(client.get("/earnings"))

    assert sum_rows(report["products"]) == [("flight", 49_000)]
    assert sum_rows(report["users"]) == [("Asha Mehta", 32_000), ("Ravi Nair", 17_000)]


def test_month_is_the_indian_month(client, owner, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-02-28T18:31:00+00:00").timestamp())
    book_trip(ApiClient(owner), markupPaise=0)
    time_machine.move_to(MONDAY)

    assert sum_rows(get_json(client.get("/earnings"))["months"][-2:]) == [("2027-02", 0), ("2027-03", 12_000)]


def test_cancelled_booking_earns_nothing(client):
    change_booking(client, book_trip(client, markupPaise=20_000))

    assert get_json(client.get("/earnings"))["products"] == []


def test_ledger_export_has_rupees_and_indian_time(client):
    [row] = read_export_rows(client, "ledger")

    assert (f"{row[0].value:%H:%M}", row[6].value, row[7].value) == ("11:30", 50000.1, 50000.1)


def test_ledger_export_covers_only_its_range(client):
    assert read_export_rows(client, "ledger", from_date="2027-03-02") == []


def test_exported_text_is_never_a_formula(client, agency):
    save_row(
        LedgerEntry(
            agency_id=agency.id, type="topup", amount_paise=1, source_id=agency.id, description="=1+1"
        )
    )

    cell = read_export_rows(client, "ledger")[-1][2]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_invoice_register_has_tax_heads_and_negative_credit_notes(client, agency):
    agency.gstin = "27AAPFU0939F1ZV"
    agency.address = "12 MG Road, Pune"
    save_row(agency)
    invoice = issue_invoice(client, book_trip(client, markupPaise=10_000), **TAX_FIELDS)
    get_json(post_credit_note(client, invoice, 510_000))

    rows = read_export_rows(client, "invoices")

    assert [(row[5].value, row[8].value, row[9].value) for row in rows] == [
        (5100, 84.75, 7.63),
        (-5100, -84.75, -7.63),
    ]
