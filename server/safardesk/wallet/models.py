from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safardesk.core.idempotency import IdempotentEntity
from safardesk.core.jobs import JobEntity, create_job_index
from safardesk.core.model import Entity, JsonObject, PaiseColumn
from safardesk.integrations.gateway import PaymentMethod
from safardesk.uploads.models import Upload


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
        Index(None, "created_at"),
        Index(None, "agency_id", "created_at", "id"),
        Index(None, "agency_id", "type", "created_at", "id"),
        Index(None, "agency_id", "state", "created_at", "id", postgresql_where=text("state <> 'settled'")),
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


class TopUpState(StrEnum):
    PENDING = "pending"
    SETTLED = "settled"
    FAILED = "failed"
    ABANDONED = "abandoned"


class TopUp(IdempotentEntity, JobEntity):
    """An order at the payment gateway, whose reference there is this row's id."""

    __tablename__ = "top_ups"
    __table_args__ = (create_job_index(),)

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    state: Mapped[TopUpState] = mapped_column(default=TopUpState.PENDING)
    amount_paise: Mapped[PaiseColumn]
    method: Mapped[PaymentMethod]
    checkout_url: Mapped[str]
    gateway_payment_id: Mapped[str | None]
    failure_reason: Mapped[str | None]
    booking_group_id: Mapped[UUID | None]
    expected_payable_paise: Mapped[PaiseColumn | None]


class GatewayWebhook(Entity):
    """A correctly signed event from the gateway, whether or not it was credited."""

    __tablename__ = "gateway_webhooks"
    __table_args__ = (UniqueConstraint("payment_id", "type", "amount_paise"),)

    payment_id: Mapped[str]
    type: Mapped[str]
    amount_paise: Mapped[PaiseColumn]
    body: Mapped[JsonObject]


class DepositMethod(StrEnum):
    CASH = "cash"
    IMPS = "imps"
    NEFT = "neft"


class DepositClaim(IdempotentEntity):
    __tablename__ = "deposit_claims"
    __table_args__ = (Index(None, "bank_reference", unique=True, postgresql_where=text("state = 'settled'")),)

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    state: Mapped[LedgerEntryState] = mapped_column(default=LedgerEntryState.PENDING, index=True)
    amount_paise: Mapped[PaiseColumn]
    method: Mapped[DepositMethod]
    bank_reference: Mapped[str]
    slip_upload_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"))
    rejection_reason: Mapped[str | None]

    slip_upload: Mapped[Upload] = relationship()
