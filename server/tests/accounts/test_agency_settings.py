from base64 import b64decode
from io import BytesIO

from PIL import Image

from safardesk.accounts.models import Role
from tests.support.api import ApiClient, get_json
from tests.support.factories import create_agency, create_user
from tests.support.inbox import read_code
from tests.support.uploads import PDF_BYTES, create_upload_id, encode_image

INVITATION = {"name": "Ravi Nair", "role": "staff", "mobile": "98111 22233", "email": "ravi@example.com"}


def test_logo_is_served_as_a_small_data_url(client):
    client.put("/agency/logo", {"uploadId": create_upload_id(client, encode_image(size=(2000, 1000)))})

    data_url = get_json(client.get("/agency/branding"))["logoDataUrl"]

    assert Image.open(BytesIO(b64decode(data_url.split(",")[1]))).size == (480, 240)


def test_pdf_is_refused_as_a_logo(client):
    response = client.put("/agency/logo", {"uploadId": create_upload_id(client, PDF_BYTES)})

    assert response.json["details"]["fields"] == {"uploadId": "image_required"}


def test_invoice_header_is_saved(client):
    body = {
        "address": "12 Fort Road",
        "stateCode": "27",
        "phone": "022 2261 0000",
        "email": "desk@example.com",
    }
    client.put("/agency/branding", body | {"invoiceHeader": "IATA 1234567"})

    assert get_json(client.get("/agency/branding"))["invoiceHeader"] == "IATA 1234567"


def test_invited_user_sets_a_password_with_a_code(client, sandbox):
    get_json(client.post("/agency/users", INVITATION))
    ApiClient().post("/auth/forgot-password", {"identifier": "9811122233"})
    body = {
        "identifier": "9811122233",
        "code": read_code(sandbox, "+919811122233"),
        "password": "new password",
    }

    assert get_json(ApiClient().post("/auth/reset-password", body))["user"]["role"] == "staff"


def test_role_change_applies_to_an_open_session(client, agency):
    user = create_user(agency, role=Role.STAFF)
    user_client = ApiClient(user)

    client.put(f"/agency/users/{user.id}", {"name": "Ravi Nair", "role": "corporate"})

    assert get_json(user_client.get("/me"))["user"]["role"] == "corporate"


def test_removed_user_session_ends_at_once(client, agency):
    user = create_user(agency, role=Role.STAFF)
    user_client = ApiClient(user)

    get_json(client.delete(f"/agency/users/{user.id}"))

    assert user_client.get("/me").status_code == 401


def test_removed_user_can_be_invited_again(client):
    client.delete(f"/agency/users/{get_json(client.post('/agency/users', INVITATION))['id']}")

    assert client.post("/agency/users", INVITATION).status_code == 200


def test_owner_cannot_be_removed(client, owner):
    assert client.delete(f"/agency/users/{owner.id}").json["code"] == "owner_immutable"


def test_another_agency_user_is_not_found(client):
    user = create_user(create_agency(), role=Role.STAFF)

    assert client.delete(f"/agency/users/{user.id}").status_code == 404
