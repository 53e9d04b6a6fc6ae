"""The logo and header that an agency's documents carry."""

from base64 import b64encode
from uuid import UUID

from safardesk.accounts.kyc import require_matching_state
from safardesk.accounts.models import Agency
from safardesk.accounts.schemas import BrandingRequest, BrandingResponse
from safardesk.core.concurrency import run_in_native_thread
from safardesk.core.errors import InvalidFieldsError
from safardesk.core.events import emit_after_commit
from safardesk.extensions import db
from safardesk.uploads.content import convert_to_jpeg
from safardesk.uploads.service import get_agency_upload, read_upload

MAX_LOGO_SIDE_PIXELS = 480


def describe_branding(agency: Agency) -> BrandingResponse:
    return BrandingResponse(
        name=agency.name,
        logo_data_url=agency.logo_url,
        address=agency.address,
        state_code=agency.state_code,
        phone=agency.phone,
        email=agency.email,
        gstin=agency.gstin,
        invoice_header=agency.invoice_header,
    )


def update_branding(agency: Agency, request: BrandingRequest) -> None:
    require_matching_state(agency.gstin, request.state_code)
    agency.address = request.address.strip()
    agency.state_code = request.state_code
    agency.phone = request.phone
    agency.email = request.email
    agency.invoice_header = request.invoice_header.strip()
    emit_after_commit(agency.id, "agency:updated", {})
    db.session.commit()


def _build_logo_url(agency_id: UUID, upload_id: UUID) -> str:
    upload = get_agency_upload(agency_id, upload_id, path="uploadId")
    if not upload.is_image:
        raise InvalidFieldsError({"uploadId": "image_required"})
    logo = run_in_native_thread(convert_to_jpeg, read_upload(upload), MAX_LOGO_SIDE_PIXELS)
    return f"data:image/jpeg;base64,{b64encode(logo).decode()}"


def update_logo(agency: Agency, upload_id: UUID | None) -> None:
    agency.logo_url = _build_logo_url(agency.id, upload_id) if upload_id else None
    emit_after_commit(agency.id, "agency:updated", {})
    db.session.commit()
