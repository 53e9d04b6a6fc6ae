from uuid import UUID

from flask import Blueprint

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.bookings.queries import serialize_group
from safardesk.bookings.schemas import BookingGroupResponse
from safardesk.core.api import validate_endpoint
from safardesk.core.idempotency import IdempotencyHeaders, identify_request
from safardesk.packages import cancellation, service
from safardesk.packages.schemas import (
    CancellationQuoteResponse,
    CancellationRequest,
    PackageRequest,
    PackageResponse,
)

blueprint = Blueprint("packages", __name__)


@blueprint.post("/packages")
@require_user()
@validate_endpoint
def hold_package(json: PackageRequest, headers: IdempotencyHeaders) -> BookingGroupResponse:
    """Hold every item of a package as one atomic group, whose id is also the package's."""
    user = get_current_user()
    return serialize_group(service.hold_package(user, json, identify_request(user.agency_id, headers, json)))


@blueprint.get("/packages/<uuid:package_id>")
@require_user()
@validate_endpoint
def get_package(package_id: UUID) -> PackageResponse:
    return service.serialize_package(service.get_package(get_current_user().agency_id, package_id))


@blueprint.post("/packages/<uuid:package_id>/cancellation-quotes")
@require_user()
@validate_endpoint
def quote_package_cancellation(package_id: UUID) -> CancellationQuoteResponse:
    """Price the cancellation of each confirmed item. Nothing changes until the quotes are submitted."""
    return cancellation.quote_cancellation(get_current_user(), package_id)


@blueprint.post("/packages/<uuid:package_id>/cancellations")
@require_user()
@validate_endpoint
def cancel_package(package_id: UUID, json: CancellationRequest) -> PackageResponse:
    """Start the quoted cancellations together, once per quote."""
    return service.serialize_package(cancellation.cancel_package(get_current_user(), package_id, json))
