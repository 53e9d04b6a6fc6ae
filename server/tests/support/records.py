"""One record of every kind that a route can name, made through the API."""

from sqlalchemy import select

from safardesk.accounts.models import Role
from safardesk.customers.models import GstProfile, SavedTraveller
from safardesk.extensions import db
from tests.support.api import get_json
from tests.support.changes import book_trip, find_offer, quote_change, quote_flight
from tests.support.console import open_console
from tests.support.factories import create_user, credit_agency
from tests.support.flights import ADULT, create_flight_search
from tests.support.forex_sim import post_request
from tests.support.hotels import store_city_hotels
from tests.support.invoices import issue_invoice
from tests.support.packages import book_package
from tests.support.uploads import PDF_BYTES, create_upload_id
from tests.support.visas import book_visa, create_visa_type, issue_visa
from tests.support.wallet import pay_at_gateway, post_deposit_claim, start_top_up

CONTACT = {"mobile": "9876543210", "email": "rohan@example.com"}
GST = {"gstin": "27AAPFU0939F1ZV", "companyName": "Acme Tools", "address": "Pune", **CONTACT}


def build_hold_request(quote_id):
    item = {"quoteId": quote_id, "expectedNetPaise": 500_000, "travellers": [ADULT]}
    return {"items": [item], "contact": CONTACT, "gst": GST, "isDuplicateAccepted": True}


def create_records(funded_client, agency, sandbox):
    """Return the records' ids, by the name of the path parameter where there is one."""
    client = funded_client
    credit_agency(agency, 10_000_000)
    top_up_id = start_top_up(client)
    pay_at_gateway(sandbox, top_up_id)
    sandbox.deliver_webhooks()
    get_json(post_deposit_claim(client))
    store_city_hotels("kochi", "munnar")
    create_visa_type()
    visa_booking = book_visa(client)
    issue_visa(open_console())
    booking = book_trip(client)
    source_id = get_json(create_flight_search(client))["sourceIds"][0]
    quote_id = quote_flight(client)["id"]
    package = book_package(client)
    ids = {
        "booking_id": booking["id"],
        "change_quote_id": get_json(quote_change(client, booking))["id"],
        "invoice_id": issue_invoice(client, booking)["id"],
        "package_id": package["id"],
        "package_booking_id": package["bookings"][0]["id"],
        "visa_booking_id": visa_booking["id"],
        "request_id": get_json(post_request(client))["id"],
        "source_id": source_id,
        "offer_id": find_offer(get_json(client.get(f"/searches/{source_id}/offers"))["offers"])["id"],
        "quote_id": quote_id,
        "group_id": get_json(client.post("/booking-groups", build_hold_request(quote_id)))["id"],
        "top_up_id": top_up_id,
        "upload_id": create_upload_id(client, PDF_BYTES),
        "image_upload_id": create_upload_id(client),
        "user_id": create_user(agency, role=Role.STAFF).id,
        "saved_traveller_id": db.session.scalar(select(SavedTraveller.id)),
        "gst_profile_id": db.session.scalar(select(GstProfile.id)),
    }
    db.session.commit()
    return {name: str(record_id) for name, record_id in ids.items()}
