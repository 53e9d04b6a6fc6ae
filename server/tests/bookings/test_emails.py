import pytest

from tests.support.api import get_json
from tests.support.changes import book_trip
from tests.support.inbox import list_messages
from tests.support.uploads import PDF_BYTES, create_upload_id, post_upload


@pytest.fixture
def client(funded_client):
    return funded_client


def send_email(client, upload_id):
    request = {"recipient": " Rohan@Example.com ", "uploadId": upload_id}
    return client.post(f"/bookings/{book_trip(client)['id']}/emails", request)


@pytest.fixture
def message(client, sandbox):
    get_json(send_email(client, get_json(post_upload(client, PDF_BYTES, "Ticket.pdf"))["id"]))
    [message] = list_messages(sandbox, "rohan@example.com")
    return message


def test_confirmation_is_sent_in_the_agencys_name(message, owner):
    assert message["from"].startswith("Mehta Travels <")
    assert message["replyTo"] == owner.email


def test_confirmation_carries_the_pdf(message):
    assert [attachment["fileName"] for attachment in message["attachments"]] == ["Ticket.pdf"]


def test_confirmation_does_not_name_the_platform(message):
    assert "safardesk" not in (message["subject"] + message["text"]).lower()


def test_attachment_must_be_a_pdf(client):
    assert send_email(client, create_upload_id(client)).json["details"]["fields"] == {"uploadId": "not_pdf"}
