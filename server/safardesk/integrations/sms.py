"""The SMS sender's contract, and its client for Kannel's `sendsms` interface."""

from http import HTTPStatus
from typing import Protocol, cast
from urllib.parse import urlencode

from flask import current_app
from urllib3.exceptions import HTTPError

from safardesk.config import SmsSettings
from safardesk.core.database import require_no_transaction
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.http import create_connection_pool

KANNEL_UCS2_CODING = "2"


class SmsSender(Protocol):
    def send_sms(self, mobile: str, text: str, template_name: str) -> None:
        """Hand over `text` for the E.164 number `mobile`, or raise IntegrationError."""


class KannelSmsSender:
    def __init__(self, settings: SmsSettings) -> None:
        self._settings = settings
        self._pool = create_connection_pool()

    def send_sms(self, mobile: str, text: str, template_name: str) -> None:
        require_no_transaction()
        headers = self._build_headers(mobile, text, template_name)
        try:
            # With GET, the password and the text would be in the URL, which proxies log.
            response = self._pool.urlopen("POST", self._settings.url, body=text.encode(), headers=headers)
        except HTTPError as error:
            raise IntegrationError(f"sendsms failed with {type(error).__name__}") from error
        if response.status != HTTPStatus.ACCEPTED:
            is_number_refused = response.status == HTTPStatus.BAD_REQUEST
            raise IntegrationError(
                f"sendsms returned status={response.status}, expected 202",
                outcome="not_applied" if is_number_refused else "unknown",
            )

    def _build_headers(self, mobile: str, text: str, template_name: str) -> dict[str, str]:
        settings = self._settings
        headers = {
            "Content-Type": "text/plain; charset=UTF-8",
            "X-Kannel-Username": settings.username,
            "X-Kannel-Password": settings.password.get_secret_value(),
            "X-Kannel-From": settings.sender_id,
            "X-Kannel-To": mobile,
        }
        if not text.isascii():
            headers["X-Kannel-Coding"] = KANNEL_UCS2_CODING
        if template_id := settings.dlt_template_ids.get(template_name):
            dlt_ids = {"dlt_entity_id": settings.dlt_entity_id, "dlt_template_id": template_id}
            headers["X-Kannel-Meta-Data"] = f"?smpp?{urlencode(dlt_ids)}"
        return headers


def get_sms_sender() -> SmsSender:
    return cast(SmsSender, current_app.extensions["sms_sender"])
