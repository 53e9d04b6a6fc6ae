from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safardesk.core.jobs import JobEntity, create_job_index
from safardesk.uploads.models import Upload


class Channel(StrEnum):
    SMS = "sms"
    EMAIL = "email"


class OutboundMessage(JobEntity):
    """An unsent SMS or e-mail. The row is deleted once sent, because its body may hold a code."""

    __tablename__ = "outbound_messages"
    __table_args__ = (create_job_index(),)

    channel: Mapped[Channel]
    recipient: Mapped[str]
    # The subject of an e-mail, or the template name of an SMS.
    subject: Mapped[str]
    body: Mapped[str]
    sender_name: Mapped[str] = mapped_column(default="Safardesk")
    reply_to: Mapped[str | None]
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]

    attachment: Mapped[Upload | None] = relationship(lazy="joined")
