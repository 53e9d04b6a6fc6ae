import re
from base64 import b64decode
from io import BytesIO

import pytest

from tests.support.api import ApiClient, get_json
from tests.support.changes import change_booking, quote_change, read_booking, submit_change
from tests.support.console import open_console
from tests.support.factories import create_agency, create_user, get_balance_paise
from tests.support.inbox import list_messages
from tests.support.uploads import PDF_BYTES, create_upload_id
from tests.support.visas import (
    book_visa,
    create_visa_type,
    get_application_path,
    issue_visa,
    reject_visa,
    run_visa_action,
)


@pytest.fixture
def booking(funded_client):
    create_visa_type()
    return book_visa(funded_client)


@pytest.fixture
def console(booking):
    return open_console()


def download_visa(client, booking):
    return client.get(f"/bookings/{booking['id']}/visa-files/0")


def test_admin_user_opens_each_document(console):
    image_paths = re.findall(r'<img src="([^"]+/uploads/[^"]+)"', console.get(get_application_path()).text)

    assert [console.get(path).content_type for path in image_paths] == ["image/jpeg", "image/jpeg"]


def test_submitted_application_is_refunded_in_full(funded_client, agency, booking):
    assert change_booking(funded_client, booking)["status"] == "refunded"
    assert get_balance_paise(agency) == 1_000_000


def test_cancelled_application_leaves_the_queue(funded_client, booking, console):
    assert booking["pnr"] in console.get("/admin/visa-applications/").text

    change_booking(funded_client, booking)

    assert booking["pnr"] not in console.get("/admin/visa-applications/").text


def test_list_shows_the_review(funded_client, booking, console):
    run_visa_action(console, "review")

    assert read_booking(funded_client, booking)["terms"]["allowedChanges"] == []
    assert get_json(funded_client.get("/bookings"))["items"][0]["productState"] == "in_review"


def test_application_in_review_cannot_be_cancelled(funded_client, booking, console):
    run_visa_action(console, "review")

    assert quote_change(funded_client, booking).json["code"] == "change_not_allowed"


def test_review_that_overtakes_a_cancellation_refuses_it(funded_client, agency, booking, console):
    get_json(submit_change(funded_client, booking, get_json(quote_change(funded_client, booking))))

    run_visa_action(console, "review")

    booking = read_booking(funded_client, booking)
    assert (booking["status"], booking["productState"]) == ("confirmed", "in_review")
    assert get_balance_paise(agency) == 420_000


def test_rejection_refunds_nothing(funded_client, agency, booking, console):
    reject_visa(console)

    details = read_booking(funded_client, booking)["details"]
    assert (details["state"], details["rejectionReason"]) == ("rejected", "Earlier overstay")
    assert get_balance_paise(agency) == 420_000


def test_agent_downloads_an_issued_visa_of_2_mb(funded_client, booking, console):
    data = PDF_BYTES + b"0" * 2_000_000 + b"\n%%EOF\n"

    issue_visa(console, data)

    assert read_booking(funded_client, booking)["details"]["visaFileNames"] == ["Rohan_Iyer.pdf"]
    assert b64decode(get_json(download_visa(funded_client, booking))["base64"]) == data


def test_replaced_visa_is_the_one_downloaded(funded_client, booking, console):
    issue_visa(console)

    run_visa_action(console, "replace", files=(BytesIO(b"%PDF-corrected %%EOF"), "visa.pdf"))

    assert b64decode(get_json(download_visa(funded_client, booking))["base64"]) == b"%PDF-corrected %%EOF"


def test_other_agency_cannot_download_the_visa(booking, console):
    issue_visa(console)

    assert download_visa(ApiClient(create_user(create_agency())), booking).status_code == 404


def test_unsupported_file_does_not_issue_the_visa(funded_client, booking, console):
    response = issue_visa(console, b"plain text")

    assert "each file must be a complete PDF" in response.text
    assert read_booking(funded_client, booking)["productState"] == "in_review"


@pytest.mark.parametrize("channel_field", ["mobile", "email"])
def test_agent_is_told_of_the_issued_visa(owner, sandbox, console, channel_field):
    issue_visa(console)

    messages = list_messages(sandbox, getattr(owner, channel_field))
    assert sum("is issued" in message["text"] for message in messages) == 1


def test_moves_are_audited(console):
    issue_visa(console)

    assert "Visa applications: Issue the visa" in console.get("/admin/audit/").text


def test_customer_email_does_not_call_a_rejected_visa_confirmed(funded_client, sandbox, booking, console):
    reject_visa(console)
    read_booking(funded_client, booking)
    request = {"recipient": "rohan@example.com", "uploadId": create_upload_id(funded_client, PDF_BYTES)}

    get_json(funded_client.post(f"/bookings/{booking['id']}/emails", request))

    assert "Your booking is rejected" in list_messages(sandbox, "rohan@example.com")[0]["text"]
