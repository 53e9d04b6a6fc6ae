from io import BytesIO

from sqlalchemy import select

from safardesk.extensions import db
from safardesk.products.visas.models import VisaApplication, VisaType
from tests.support.api import get_json
from tests.support.changes import book_quote
from tests.support.factories import save_row
from tests.support.flights import ADULT, quote_offers
from tests.support.uploads import PDF_BYTES, create_upload_id

APPLICANT = ADULT | {
    "dob": "1990-04-12",
    "passportNo": "Z1234567",
    "passportExpiry": "2035-01-01",
    "nationality": "IN",
}


def create_visa_type(**fields):
    """₹6,000 with ₹200 commission in 5 working days, or ₹7,500 in 2."""
    defaults = {
        "country": "AE",
        "country_name": "United Arab Emirates",
        "name": "Tourist visa",
        "stay_day_count": 30,
        "is_multiple_entry": False,
        "extra_document_kinds": [],
        "net_paise": 600_000,
        "commission_paise": 20_000,
        "working_day_count": 5,
        "express_working_day_count": 2,
        "express_surcharge_paise": 150_000,
        "is_on_sale": True,
    }
    return save_row(VisaType(**defaults | fields))


def list_visa_offers(client, **criteria):
    request = {"product": "visa", "criteria": {"country": "AE", "travelDate": "2027-03-20", **criteria}}
    [source_id] = get_json(client.post("/searches", request))["sourceIds"]
    return get_json(client.get(f"/searches/{source_id}/offers"))["offers"]


def quote_visa(client, **criteria):
    return quote_offers(client, list_visa_offers(client, **criteria)[0])


def upload_documents(client):
    return {"passport": create_upload_id(client), "photo": create_upload_id(client)}


def book_visa(client):
    return book_quote(
        client, quote_visa(client), [APPLICANT], extras={"documents": [upload_documents(client)]}
    )


def get_application_path():
    application_id = db.session.scalars(select(VisaApplication.id)).one()
    db.session.commit()
    return f"/admin/visa-applications/{application_id}"


def run_visa_action(console, action_name, **fields):
    return console.submit(f"{get_application_path()}/actions/{action_name}", **fields)


def issue_visa(console, data=PDF_BYTES):
    run_visa_action(console, "review")
    return run_visa_action(console, "issue", files=(BytesIO(data), "Rohan Iyer.pdf"))


def reject_visa(console):
    run_visa_action(console, "review")
    return run_visa_action(console, "reject", reason="Earlier overstay")
