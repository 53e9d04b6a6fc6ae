"""The `{code, message, outcome}` error body that suppliers and the gateway share."""

from typing import Any

from flask import Flask, request
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from dev.settings import SANDBOX_API_KEY

STATUS_BY_CODE = {"unauthorized": 401, "not_found": 404, "invalid_request": 422}


class RefusalError(Exception):
    """A request that was refused and changed nothing."""

    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.details = details or {}


def require_api_key() -> None:
    if request.headers.get("Authorization") != f"Bearer {SANDBOX_API_KEY}":
        raise RefusalError("unauthorized", "Authorization header does not carry the sandbox's API key")


def render_refusal(error: RefusalError) -> ResponseReturnValue:
    body = {"code": error.code, "message": str(error), "outcome": "not_applied", "details": error.details}
    return body, STATUS_BY_CODE.get(error.code, 409)


def render_validation_error(error: ValidationError) -> ResponseReturnValue:
    return render_refusal(RefusalError("invalid_request", str(error)))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(RefusalError, render_refusal)
    app.register_error_handler(ValidationError, render_validation_error)
