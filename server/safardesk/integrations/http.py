"""The JSON-over-HTTP client that the supplier and gateway clients share."""

from http import HTTPStatus
from typing import Any, TypeVar
from urllib.parse import urlencode

from pydantic import SecretStr, ValidationError
from urllib3 import PoolManager
from urllib3.exceptions import HTTPError

from safardesk.core.database import require_no_transaction
from safardesk.core.schema import Schema
from safardesk.integrations.errors import IntegrationError, Outcome

SchemaT = TypeVar("SchemaT", bound=Schema)

TIMEOUT_SECONDS = 10
# Beyond this, a call opens a connection of its own. None ever waits for another.
MAX_IDLE_CONNECTION_COUNT = 1000


class VendorErrorBody(Schema):
    code: str
    message: str
    outcome: Outcome
    details: dict[str, Any] = {}


def create_connection_pool() -> PoolManager:
    """It never retries or follows a redirect, because a repeated mutation is the caller's decision."""
    return PoolManager(maxsize=MAX_IDLE_CONNECTION_COUNT, timeout=TIMEOUT_SECONDS, retries=False)


class JsonClient:
    def __init__(self, base_url: str, api_key: SecretStr) -> None:
        self._base_url = base_url.rstrip("/")
        self._pool = create_connection_pool()
        self._headers = {
            "Accept-Encoding": "gzip",
            "Authorization": f"Bearer {api_key.get_secret_value()}",
            "Content-Type": "application/json",
        }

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
        url = self._base_url + path
        if query := urlencode({name: value for name, value in (params or {}).items() if value is not None}):
            url += f"?{query}"
        content = body.model_dump_json().encode() if body else None
        try:
            response = self._pool.urlopen(method, url, body=content, headers=self._headers)
        except HTTPError as error:
            raise IntegrationError(f"{method} {path} failed with {type(error).__name__}") from error
        try:
            if HTTPStatus.OK <= response.status < HTTPStatus.MULTIPLE_CHOICES:
                return response_model.model_validate_json(response.data)
            error_body = VendorErrorBody.model_validate_json(response.data)
        except ValidationError as error:
            message = f"{method} {path} returned status={response.status} with an invalid body"
            raise IntegrationError(message) from error
        raise IntegrationError(
            f"{method} {path} returned code={error_body.code}: {error_body.message}",
            vendor_code=error_body.code,
            outcome=error_body.outcome,
            vendor_details=error_body.details,
        )
