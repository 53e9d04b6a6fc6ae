from base64 import b64encode
from uuid import UUID

from flask import Blueprint

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.core.api import validate_endpoint
from safardesk.products.visas import catalog
from safardesk.products.visas.applications import get_visa_upload
from safardesk.products.visas.schemas import VisaCountryList, VisaFileResponse
from safardesk.uploads.service import read_upload

blueprint = Blueprint("visas", __name__)


@blueprint.get("/visas/countries")
@require_user()
@validate_endpoint
def list_visa_countries() -> VisaCountryList:
    """List the countries that have a visa on sale."""
    return VisaCountryList(items=catalog.list_visa_countries())


@blueprint.get("/bookings/<uuid:booking_id>/visa-files/<int:file_index>")
@require_user()
@validate_endpoint
def get_visa_file(booking_id: UUID, file_index: int) -> VisaFileResponse:
    """Get an issued visa, by its index in the details' `visaFileNames`."""
    upload = get_visa_upload(get_current_user().agency_id, booking_id, file_index)
    return VisaFileResponse(base64=b64encode(read_upload(upload)).decode())
