from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.idempotency import IdempotentEntity


class ForexSimKind(StrEnum):
    FOREX = "forex"
    SIM = "sim"


class ForexSimStatus(StrEnum):
    REQUESTED = "requested"
    DISPATCHED = "dispatched"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


OPEN_STATUSES = (ForexSimStatus.REQUESTED, ForexSimStatus.DISPATCHED)


class ForexSimRequest(IdempotentEntity):
    """A request for home delivery of foreign currency or a SIM card. It moves no balance."""

    __tablename__ = "forex_sim_requests"
    __table_args__ = (Index(None, "agency_id", "created_at", "id"),)

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ForexSimKind]
    status: Mapped[ForexSimStatus] = mapped_column(index=True)
    country: Mapped[str]
    travel_date: Mapped[date]
    currency: Mapped[str | None]
    # In units of `currency`.
    amount: Mapped[Decimal | None] = mapped_column(Numeric(12, 2))
    sim_plan: Mapped[str | None]
    recipient_name: Mapped[str]
    recipient_mobile: Mapped[str]
    address: Mapped[str]
    pin_code: Mapped[str]
    # The courier's details, or why an admin user cancelled.
    note: Mapped[str | None]

    @property
    def reference(self) -> str:
        return f"FS-{self.id.hex[:8].upper()}"
