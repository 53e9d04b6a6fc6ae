"""The JSON-over-HTTP client that the supplier and gateway clients share."""

from typing import Any, TypeVar

import httpx
from pydantic import SecretStr, ValidationError

from safardesk.core.database import require_no_transaction
from safardesk.core.schema import Schema
from safardesk.integrations.errors import IntegrationError, Outcome

SchemaT = TypeVar("SchemaT", bound=Schema)

TIMEOUT_SECONDS = 10
# httpx's default of 100 makes calls queue behind slow ones.
MAX_CONNECTION_COUNT = 1000


class VendorErrorBody(Schema):
    code: str
    message: str
    outcome: Outcome
    details: dict[str, Any] = {}


class JsonClient:
    """Never retries, because a repeated mutation is the caller's decision."""

    def __init__(self, base_url: str, api_key: SecretStr) -> None:
        self._client = httpx.Client(
            base_url=base_url,
            headers={
                "Authorization": f"Bearer {api_key.get_secret_value()}",
                "Content-Type": "application/json",
            },
            timeout=TIMEOUT_SECONDS,
            limits=httpx.Limits(max_connections=MAX_CONNECTION_COUNT, max_keepalive_connections=20),
        )

    def send_request(
        self,
        method: str,
        path: str,
        response_model: type[SchemaT],
        *,
        body: Schema | None = None,
        params: dict[str, str | None] | None = None,
    ) -> SchemaT:
        """Return the parsed response, or raise IntegrationError."""
        require_no_transaction()
        try:
            response = self._client.request(
                method,
                path,
                content=body.model_dump_json() if body else None,
                params=params and {name: value for name, value in params.items() if value is not None},
            )
        except httpx.HTTPError as error:
            raise IntegrationError(f"{method} {path} failed with {type(error).__name__}") from error
        try:
            if response.is_success:
                return response_model.model_validate_json(response.content)
            error_body = VendorErrorBody.model_validate_json(response.content)
        except ValidationError as error:
            message = f"{method} {path} returned status={response.status_code} with an invalid body"
            raise IntegrationError(message) from error
        raise IntegrationError(
            f"{method} {path} returned code={error_body.code}: {error_body.message}",
            vendor_code=error_body.code,
            outcome=error_body.outcome,
            vendor_details=error_body.details,
        )
