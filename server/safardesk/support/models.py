from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safardesk.bookings.models import Booking
from safardesk.core.idempotency import IdempotentEntity
from safardesk.uploads.models import Upload


class SupportReason(StrEnum):
    NO_SHOW_REFUND = "no_show_refund"
    WAIVER = "waiver"
    CHANGE_NOT_QUOTED = "change_not_quoted"
    REFUND_DELAYED = "refund_delayed"
    OTHER = "other"


class SupportRequest(IdempotentEntity):
    """An agent's question about a booking, which an admin user answers once."""

    __tablename__ = "support_requests"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("answered_at IS NULL")),)

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[SupportReason]
    message: Mapped[str]
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"))
    reply: Mapped[str | None]
    answered_at: Mapped[datetime | None]

    booking: Mapped[Booking] = relationship()
    attachment: Mapped[Upload | None] = relationship()
