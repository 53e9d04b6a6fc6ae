from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.model import Entity


class CaseKind(StrEnum):
    CONFIRM_UNRESOLVED = "confirm_unresolved"
    TICKET_AFTER_REFUND = "ticket_after_refund"
    COMPENSATION_PENALTY = "compensation_penalty"
    COMPENSATION_FAILED = "compensation_failed"
    CHANGE_UNRESOLVED = "change_unresolved"
    REFUND_OVERDUE = "refund_overdue"
    ORDER_MISMATCH = "order_mismatch"
    WEBHOOK_MISSING = "webhook_missing"
    PAYMENT_MISMATCH = "payment_mismatch"
    LEDGER_MISMATCH = "ledger_mismatch"


class ReconciliationCase(Entity):
    """A mismatch with a supplier or the gateway that an admin user must resolve."""

    __tablename__ = "reconciliation_cases"
    __table_args__ = (
        Index(None, "subject_reference", "kind", unique=True, postgresql_where=text("resolved_at IS NULL")),
    )

    kind: Mapped[CaseKind]
    # The id of the booking, change or top-up, or the vendor's reference if no row of ours matches.
    subject_reference: Mapped[str]
    agency_id: Mapped[UUID | None] = mapped_column(ForeignKey("agencies.id"))
    description: Mapped[str]
    resolved_at: Mapped[datetime | None]
    resolution: Mapped[str | None]
