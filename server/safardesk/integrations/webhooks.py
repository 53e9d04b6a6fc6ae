from typing import TypeVar

from flask import request
from pydantic import SecretStr, ValidationError
from standardwebhooks import Webhook, WebhookVerificationError

from safardesk.core.errors import ApiError, UnauthorizedError
from safardesk.core.schema import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)


def read_signed_webhook(secret: SecretStr, event_model: type[SchemaT]) -> SchemaT:
    """Verify the current request's Standard Webhooks signature, and parse its body."""
    body = request.get_data()
    try:
        Webhook(secret.get_secret_value()).verify(body, dict(request.headers), json_parse=False)
    except (WebhookVerificationError, ValueError) as error:
        raise UnauthorizedError("webhook signature is invalid", code="invalid_signature") from error
    try:
        return event_model.model_validate_json(body)
    except ValidationError as error:
        raise ApiError(f"webhook body is not a valid {event_model.__name__}") from error
