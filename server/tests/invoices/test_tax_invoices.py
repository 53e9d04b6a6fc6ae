import pytest
from sqlalchemy import update

from safardesk.bookings.models import BookingGroup
from safardesk.extensions import db
from tests.support.api import get_json
from tests.support.changes import book_trip
from tests.support.factories import save_row
from tests.support.invoices import (
    TAX_FIELDS,
    issue_invoice,
    list_amounts,
    list_tax_heads,
    post_credit_note,
    post_invoice,
)


@pytest.fixture
def package_booking(client):
    """An atomic group with net ₹5,000 and a markup of ₹250."""
    booking = book_trip(client)
    db.session.execute(update(BookingGroup).values(is_atomic=True, title="Goa holiday", markup_paise=25_000))
    db.session.commit()
    return booking


def test_fee_of_100_in_the_same_state_splits_with_a_round_off(client, booking):
    invoice = issue_invoice(client, booking, **TAX_FIELDS)

    assert (invoice["tax"]["taxablePaise"], invoice["tax"]["roundOffPaise"]) == (8475, -1)
    assert list_tax_heads(invoice) == [("CGST", 763), ("SGST", 763)]


def test_fare_passes_through_beside_the_service_fee(client, booking):
    invoice = issue_invoice(client, booking, **TAX_FIELDS)

    assert [(line["sac"], line["amountPaise"]) for line in invoice["lines"]] == [
        (None, 500_000),
        ("998551", 10_000),
    ]
    assert (invoice["number"], invoice["totalPaise"]) == ("GST/26-27/00001", 510_000)


def test_customer_in_another_state_pays_igst(client, booking):
    invoice = issue_invoice(client, booking, **TAX_FIELDS, customerStateCode="07")

    assert list_tax_heads(invoice) == [("IGST", 1526)]


def test_union_territory_has_utgst(client, agency, booking):
    agency.gstin = "04AAPFU0939F1ZV"
    save_row(agency)

    assert list_tax_heads(issue_invoice(client, booking, **TAX_FIELDS)) == [("CGST", 763), ("UTGST", 763)]


def test_delhi_customer_with_a_maharashtra_gstin_is_a_mismatch(client, booking):
    response = post_invoice(
        client, booking, **TAX_FIELDS, customerStateCode="07", customerGstin="27AAACR5055K1Z7"
    )

    assert response.json["details"]["fields"] == {"customerStateCode": "state_gstin_mismatch"}


def test_agency_without_a_gstin_cannot_issue_one(client, agency, booking):
    agency.gstin = None
    save_row(agency)

    assert post_invoice(client, booking, **TAX_FIELDS).json["code"] == "agency_gstin_missing"


def test_package_may_pay_5_percent_on_the_whole(client, package_booking):
    invoice = issue_invoice(client, package_booking, **TAX_FIELDS | {"taxScheme": "whole_package"})

    assert (list_amounts(invoice), invoice["tax"]["sac"]) == ([525_000], "998555")
    assert list_tax_heads(invoice) == [("CGST", 12_500), ("SGST", 12_500)]


def test_markup_edit_of_a_package_part_sets_the_packages_markup(client, package_booking):
    booking = get_json(client.put(f"/bookings/{package_booking['id']}/markup", {"markupPaise": 70_000}))

    assert (booking["markupPaise"], booking["packageMarkupPaise"]) == (0, 70_000)


def test_flight_cannot_use_the_package_scheme(client, booking):
    response = post_invoice(client, booking, **TAX_FIELDS | {"taxScheme": "whole_package"})

    assert response.json["details"]["fields"] == {"taxScheme": "packages_only"}


def test_credit_for_a_fare_refund_reverses_no_tax(client, booking):
    note = get_json(post_credit_note(client, issue_invoice(client, booking, **TAX_FIELDS), 200_000))

    assert (note["number"], note["tax"]["taxablePaise"]) == ("GCN/26-27/00001", 0)


def test_credit_for_the_remainder_reverses_the_fees_tax(client, booking):
    invoice = issue_invoice(client, booking, **TAX_FIELDS)
    get_json(post_credit_note(client, invoice, 200_000))

    note = get_json(post_credit_note(client, invoice, 310_000))

    assert (list_amounts(note), list_tax_heads(note)) == ([300_000, 10_000], [("CGST", 763), ("SGST", 763)])
