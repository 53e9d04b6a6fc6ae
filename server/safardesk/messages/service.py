"""Queues SMS and e-mail in the caller's transaction. A job sends them after the commit."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

import structlog
from flask_mail import Attachment

from safardesk.core.clock import get_now
from safardesk.core.jobs import Job, calculate_retry_time, schedule_job
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.mail import send_email
from safardesk.integrations.sms import get_sms_sender
from safardesk.messages.models import Channel, OutboundMessage
from safardesk.uploads.models import Upload
from safardesk.uploads.service import read_upload

RETRY_DURATION = timedelta(days=1)

logger = structlog.get_logger()


def queue_sms(mobile: str, text: str, *, template_name: str, lifetime: timedelta = RETRY_DURATION) -> None:
    """`template_name` selects the DLT template id in the settings. Retries end after `lifetime`."""
    message = OutboundMessage(channel=Channel.SMS, recipient=mobile, subject=template_name, body=text)
    _queue_message(message, lifetime)


def queue_email(
    recipient: str,
    subject: str,
    body: str,
    *,
    sender_name: str = "Safardesk",
    reply_to: str | None = None,
    attachment: Upload | None = None,
) -> None:
    message = OutboundMessage(
        channel=Channel.EMAIL,
        recipient=recipient,
        subject=subject,
        body=body,
        sender_name=sender_name,
        reply_to=reply_to,
        attachment=attachment,
    )
    _queue_message(message, RETRY_DURATION)


def _queue_message(message: OutboundMessage, lifetime: timedelta) -> None:
    message.id = uuid4()
    message.expires_at = get_now() + lifetime
    db.session.add(message)
    schedule_job(message)


def _deliver_message(message: OutboundMessage) -> None:
    if message.channel is Channel.SMS:
        get_sms_sender().send_sms(message.recipient, message.body, message.subject)
        return
    upload = message.attachment
    send_email(
        message.recipient,
        message.subject,
        message.body,
        sender_name=message.sender_name,
        reply_to=message.reply_to,
        attachments=[Attachment(upload.file_name, upload.content_type, read_upload(upload))]
        if upload
        else [],
    )


def send_message(message_id: UUID) -> datetime | None:
    message = db.session.get_one(OutboundMessage, message_id)
    db.session.commit()
    if message.expires_at <= get_now():
        logger.error("message_expired", message_id=str(message_id), channel=message.channel)
    else:
        try:
            _deliver_message(message)
        except IntegrationError as error:
            logger.warning("message_not_sent", message_id=str(message_id), cause=error.message)
            if not error.is_refusal:
                return calculate_retry_time(message.created_at)
    db.session.delete(message)
    db.session.commit()
    return None


MESSAGE_JOB = Job(OutboundMessage, send_message, queue="default")
