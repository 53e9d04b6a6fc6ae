from datetime import datetime

from flask import Blueprint

from safardesk.accounts.rate_limits import count_guess
from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.core.api import validate_endpoint
from safardesk.core.fields import ShortText
from safardesk.core.schema import Schema
from safardesk.deletion import service
from safardesk.deletion.blockers import Blocker, list_blockers
from safardesk.deletion.models import DeletionScope

blueprint = Blueprint("deletion", __name__)


class DeletionConfirmation(Schema):
    password: ShortText


class DeletionResponse(Schema):
    scope: DeletionScope
    requested_at: datetime | None
    blockers: list[Blocker]


def _describe_deletion() -> DeletionResponse:
    user = get_current_user()
    request = service.find_waiting_request(user) or service.build_request(user)
    return DeletionResponse(
        scope=request.scope, requested_at=request.created_at, blockers=list_blockers(request)
    )


@blueprint.get("/me/deletion")
@require_user()
@validate_endpoint
def get_deletion() -> DeletionResponse:
    """What a deletion covers and would wait for. `requestedAt` is null until it is requested."""
    return _describe_deletion()


@blueprint.put("/me/deletion")
@require_user()
@validate_endpoint
def request_deletion(json: DeletionConfirmation) -> DeletionResponse:
    user = get_current_user()
    count_guess(str(user.id))
    service.request_deletion(user, json.password)
    return _describe_deletion()


@blueprint.delete("/me/deletion")
@require_user()
@validate_endpoint
def withdraw_deletion() -> DeletionResponse:
    service.withdraw_deletion(get_current_user())
    return _describe_deletion()
