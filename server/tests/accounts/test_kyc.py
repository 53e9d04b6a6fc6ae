import pytest

from safardesk.accounts.kyc import find_latest_submission
from safardesk.accounts.models import KycStatus
from tests.support.api import ApiClient, get_json
from tests.support.console import open_console
from tests.support.factories import create_agency, create_user
from tests.support.uploads import create_upload_id


@pytest.fixture
def agency():
    return create_agency(kyc_status=KycStatus.PENDING_KYC)


def submit_kyc(client, **fields):
    body = {
        "pan": "aapfu0939f",
        "address": "12 Fort Road",
        "stateCode": "27",
        "panUploadId": create_upload_id(client),
    }
    return client.put("/agency/kyc", body | fields)


def get_review_path(agency, action):
    return f"/admin/kyc/{find_latest_submission(agency.id).id}/actions/{action}"


def test_pan_alone_is_enough_without_a_gstin(client):
    assert get_json(submit_kyc(client))["agency"]["kycReviewState"] == "in_review"


@pytest.mark.parametrize(
    ("gstin", "expected_fields"),
    [("27AAPFU0939F1ZV", {"gstUploadId": "missing"}), ("27AAACR5055K1Z7", {"gstin": "gstin_pan_mismatch"})],
)
def test_gstin_needs_its_certificate_and_the_same_pan(client, gstin, expected_fields):
    assert submit_kyc(client, gstin=gstin).json["details"]["fields"] == expected_fields


def test_another_agency_upload_cannot_be_attached(client):
    upload_id = create_upload_id(ApiClient(create_user(create_agency())))

    assert submit_kyc(client, panUploadId=upload_id).json["details"]["fields"] == {
        "panUploadId": "unknown_upload"
    }


def test_approval_activates_the_agency(client, agency):
    submit_kyc(client)

    open_console().submit(get_review_path(agency, "approve"))

    profile = get_json(client.get("/me"))["agency"]
    assert (profile["kycStatus"], profile["pan"]) == ("active", "AAPFU0939F")


def test_rejection_shows_its_reason(client, agency):
    submit_kyc(client)

    open_console().submit(get_review_path(agency, "reject"), reason="The scan is blurred")

    assert get_json(client.get("/me"))["agency"]["kycRejectionReason"] == "The scan is blurred"


def test_rejected_agency_can_submit_again(client, agency):
    submit_kyc(client)
    open_console().submit(get_review_path(agency, "reject"))

    assert get_json(submit_kyc(client))["agency"]["kycReviewState"] == "in_review"


def test_replaced_documents_cannot_be_approved(client, agency):
    submit_kyc(client)
    stale_path = get_review_path(agency, "approve")
    submit_kyc(client)

    assert open_console().get(stale_path).status_code == 404
