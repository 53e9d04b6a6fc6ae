"""Errors that reach the client as `{code, message, details}`."""

from typing import Any


class ApiError(Exception):
    status = 400
    code = "bad_request"

    def __init__(
        self, message: str, *, code: str | None = None, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.details = details or {}


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"


class InsufficientBalanceError(ApiError):
    status = 402
    code = "insufficient_balance"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status = 404
    code = "not_found"


class ConflictError(ApiError):
    status = 409
    code = "conflict"


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"


class InvalidFieldsError(ApiError):
    """`field_codes` maps a dotted camelCase path, such as `contact.mobile`, to an error code."""

    status = 422
    code = "invalid_fields"

    def __init__(self, field_codes: dict[str, str]) -> None:
        summary = ", ".join(f"{path}: {code}" for path, code in field_codes.items())
        super().__init__(f"request has invalid fields ({summary})", details={"fields": field_codes})


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
