from uuid import uuid4

import pytest

from tests.support.api import ApiClient, get_json
from tests.support.changes import book_trip
from tests.support.console import open_console
from tests.support.factories import create_agency, create_user
from tests.support.inbox import list_messages
from tests.support.uploads import create_upload_id

REQUEST = {"reason": "no_show_refund", "message": "Missed the flight. <b>Please</b> claim the taxes."}


@pytest.fixture
def client(funded_client):
    return funded_client


@pytest.fixture
def path(client):
    return f"/bookings/{book_trip(client)['id']}/support-requests"


def answer_request(request, reply):
    return open_console().submit(f"/admin/support-requests/{request['id']}/actions/answer", reason=reply)


def test_list_carries_the_platforms_phone_number(client, path):
    assert get_json(client.get(path)) == {"phone": "+91 22 5550 0100", "items": []}


def test_repeated_request_is_stored_once(client, path):
    key = uuid4()
    client.post(path, REQUEST, idempotency_key=key)
    client.post(path, REQUEST, idempotency_key=key)

    assert len(get_json(client.get(path))["items"]) == 1


def test_console_shows_the_message_as_text_with_its_attachment(client, path):
    attachment_id = create_upload_id(client)
    request = get_json(client.post(path, REQUEST | {"attachmentId": attachment_id}))

    page = open_console().get(f"/admin/support-requests/{request['id']}").text

    assert "&lt;b&gt;Please&lt;/b&gt;" in page
    assert f"/uploads/{attachment_id}" in page


def test_agent_sees_the_reply(client, path):
    answer_request(get_json(client.post(path, REQUEST)), "Claimed from the airline.")

    assert get_json(client.get(path))["items"][0]["reply"] == "Claimed from the airline."


def test_reply_is_e_mailed_to_the_user(client, owner, sandbox, path):
    answer_request(get_json(client.post(path, REQUEST)), "Claimed from the airline.")

    assert "Claimed from the airline." in list_messages(sandbox, owner.email)[0]["text"]


def test_another_agencys_upload_cannot_be_attached(client, path):
    attachment_id = create_upload_id(ApiClient(create_user(create_agency())))

    response = client.post(path, REQUEST | {"attachmentId": attachment_id})

    assert response.json["details"]["fields"] == {"attachmentId": "unknown_upload"}
