import pytest

from dev.seed_visas import seed_visa_types
from safardesk.extensions import db
from tests.support.api import ApiClient, get_json
from tests.support.console import open_console
from tests.support.factories import create_agency, create_user, get_balance_paise, save_row
from tests.support.flights import hold_flight
from tests.support.uploads import create_upload_id
from tests.support.visas import (
    APPLICANT,
    book_visa,
    create_visa_type,
    list_visa_offers,
    quote_visa,
    upload_documents,
)

CATALOG_FORM = {
    "country": "vn",
    "country_name": "Vietnam",
    "name": "Tourist visa",
    "stay_day_count": "90",
    "extra_document_kinds": ["return_ticket"],
    "net_paise": "2,700",
    "commission_paise": "100",
    "working_day_count": "5",
    "express_working_day_count": "",
    "express_surcharge_paise": "0",
    "is_on_sale": "y",
}


def hold_visa(client, quote, documents, travellers=(APPLICANT,)):
    return hold_flight(client, quote, travellers, extras={"documents": documents})


def test_seed_has_36_countries(client):
    seed_visa_types()
    db.session.commit()

    assert len(get_json(client.get("/visas/countries"))["items"]) == 36


def test_offers_price_every_traveller_and_skip_weekends(funded_client):
    create_visa_type()

    offers = list_visa_offers(funded_client, infantCount=1)

    assert [
        (offer["details"]["speed"], offer["details"]["expectedDate"], offer["netPaise"]) for offer in offers
    ] == [
        ("normal", "2027-03-08", 1_200_000),
        ("express", "2027-03-03", 1_500_000),
    ]


def test_speed_that_misses_the_travel_date_is_not_offered(funded_client):
    create_visa_type()

    offers = list_visa_offers(funded_client, travelDate="2027-03-08")

    assert [offer["details"]["speed"] for offer in offers] == ["express"]


def test_withdrawn_visa_is_not_offered(funded_client):
    create_visa_type(is_on_sale=False)

    assert list_visa_offers(funded_client) == []


def test_paid_visa_is_submitted(funded_client, agency):
    create_visa_type()

    booking = book_visa(funded_client)

    assert (booking["status"], booking["productState"]) == ("confirmed", "submitted")
    assert get_balance_paise(agency) == 420_000


def test_hold_needs_every_document(funded_client):
    create_visa_type(extra_document_kinds=["return_ticket"])

    response = hold_visa(funded_client, quote_visa(funded_client), [upload_documents(funded_client)])

    assert response.json["details"]["fields"] == {"items.0.extras.documents.0.return_ticket": "missing"}


def test_hold_refuses_an_upload_of_another_agency(funded_client):
    create_visa_type()
    other_upload_id = create_upload_id(ApiClient(create_user(create_agency())))
    documents = upload_documents(funded_client) | {"photo": other_upload_id}

    response = hold_visa(funded_client, quote_visa(funded_client), [documents])

    assert response.json["details"]["fields"] == {"items.0.extras.documents.0.photo": "unknown_upload"}


def test_hold_needs_six_months_of_passport_validity(funded_client):
    create_visa_type()
    travellers = [APPLICANT | {"passportExpiry": "2027-09-19"}]

    response = hold_visa(
        funded_client, quote_visa(funded_client), [upload_documents(funded_client)], travellers
    )

    assert response.json["details"]["fields"] == {
        "items.0.travellers.0.passportExpiry": "passport_expires_soon"
    }


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("net_paise", 650_000, "fare_changed"),
        ("is_on_sale", False, "offer_expired"),
        ("extra_document_kinds", ["bank_statement"], "offer_expired"),
    ],
)
def test_catalogue_edit_after_the_quote_refuses_the_hold(funded_client, field_name, value, expected_code):
    visa_type = create_visa_type()
    quote = quote_visa(funded_client)
    setattr(visa_type, field_name, value)
    save_row(visa_type)

    assert hold_visa(funded_client, quote, [upload_documents(funded_client)]).json["code"] == expected_code


def test_visa_added_in_the_console_is_offered(funded_client):
    open_console().submit("/admin/visa-types/actions/add", **CATALOG_FORM)

    [offer] = list_visa_offers(funded_client, country="VN")
    assert (offer["netPaise"], offer["details"]["documentKinds"]) == (
        270_000,
        ["passport", "photo", "return_ticket"],
    )


def test_edit_clears_express_delivery_and_extra_documents(funded_client):
    visa_type = create_visa_type(extra_document_kinds=["bank_statement"])

    open_console().submit(
        f"/admin/visa-types/{visa_type.id}/actions/edit", **CATALOG_FORM | {"extra_document_kinds": []}
    )

    [offer] = list_visa_offers(funded_client, country="VN")
    assert (offer["details"]["speed"], offer["details"]["documentKinds"]) == ("normal", ["passport", "photo"])


def test_console_refuses_commission_above_half_of_net(funded_client):
    response = open_console().submit(
        "/admin/visa-types/actions/add", **CATALOG_FORM | {"commission_paise": "1351"}
    )

    assert "the commission at most half of it" in response.text
    assert list_visa_offers(funded_client, country="VN") == []
