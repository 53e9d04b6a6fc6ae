from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.model import Entity, PaiseColumn


class LedgerEntryType(StrEnum):
    TOPUP = "topup"
    DEBIT = "debit"
    REFUND = "refund"
    COMMISSION = "commission"
    CASH_DEPOSIT = "cash_deposit"


class LedgerEntryState(StrEnum):
    PENDING = "pending"
    SETTLED = "settled"
    REJECTED = "rejected"


class LedgerEntry(Entity):
    """One signed movement of an agency's balance. A settled entry never changes."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        UniqueConstraint("source_id", "type"),
        UniqueConstraint("agency_id", "sequence_number"),
        CheckConstraint(
            "(state = 'settled') = (balance_after_paise IS NOT NULL)", name="balance_when_settled"
        ),
        Index(None, "agency_id", "created_at", "id"),
    )

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    type: Mapped[LedgerEntryType]
    state: Mapped[LedgerEntryState] = mapped_column(default=LedgerEntryState.PENDING)
    amount_paise: Mapped[PaiseColumn]
    description: Mapped[str]
    # The row that caused the entry. With `type`, it makes each posting happen once.
    source_id: Mapped[UUID]
    booking_id: Mapped[UUID | None] = mapped_column(index=True)
    gateway_payment_id: Mapped[str | None] = mapped_column(unique=True)

    settled_at: Mapped[datetime | None]
    # The entry's position among its agency's settled entries, from 1.
    sequence_number: Mapped[int | None] = mapped_column(BigInteger)
    balance_after_paise: Mapped[PaiseColumn | None]
