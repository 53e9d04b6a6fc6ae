from typing import Any, Literal

from safardesk.core.errors import ServiceUnavailableError

Outcome = Literal["not_applied", "unknown"]


class IntegrationError(ServiceUnavailableError):
    """A failed call to a supplier, the gateway or the SMS sender.

    `outcome` is `not_applied` only when the other side said so. A route that does not handle the
    error answers 503.
    """

    code = "integration_unavailable"

    def __init__(
        self,
        message: str,
        *,
        vendor_code: str = "unavailable",
        outcome: Outcome = "unknown",
        vendor_details: dict[str, Any] | None = None,
    ) -> None:
        super().__init__(message)
        self.vendor_code = vendor_code
        self.outcome = outcome
        self.vendor_details = vendor_details or {}

    @property
    def is_refusal(self) -> bool:
        return self.outcome == "not_applied"
