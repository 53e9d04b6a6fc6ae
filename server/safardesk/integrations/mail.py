"""Sends mail by SMTP through Flask-Mail."""

import smtplib
import ssl
from collections.abc import Sequence
from email.headerregistry import Address

from flask import current_app
from flask_mail import Attachment, Connection, Message

from safardesk.config import get_settings
from safardesk.core.database import require_no_transaction
from safardesk.core.fields import collapse_whitespace
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.http import TIMEOUT_SECONDS


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout, and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings().mail
        host = smtplib.SMTP(settings.host, settings.port, timeout=TIMEOUT_SECONDS)
        if settings.uses_starttls:
            host.starttls(context=ssl.create_default_context())
        if settings.username:
            host.login(settings.username, settings.password.get_secret_value())
        return host


def send_email(
    recipient: str,
    subject: str,
    body: str,
    *,
    sender_name: str,
    reply_to: str | None,
    attachments: Sequence[Attachment],
) -> None:
    """Hand the message to the SMTP server, or raise IntegrationError."""
    require_no_transaction()
    # Address quotes a name that has a comma, which Flask-Mail would cut there.
    sender = Address(collapse_whitespace(sender_name), addr_spec=get_settings().mail.sender_address)
    message = Message(
        subject=collapse_whitespace(subject),
        recipients=[recipient],
        body=body,
        sender=str(sender),
        reply_to=reply_to,
        attachments=list(attachments),
    )
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        is_permanent = all(status >= 500 for status, _ in error.recipients.values())
        outcome_message = "SMTP server refused the recipient"
        raise IntegrationError(
            outcome_message, outcome="not_applied" if is_permanent else "unknown"
        ) from None
    except OSError as error:
        raise IntegrationError(f"SMTP delivery failed with {type(error).__name__}") from error
