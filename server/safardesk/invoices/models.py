from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safardesk.core.idempotency import IdempotentEntity
from safardesk.core.model import JsonObject, PaiseColumn


class PriceMode(StrEnum):
    NONE = "none"
    NET = "net"
    MARKED_UP = "marked_up"


class InvoiceKind(StrEnum):
    STATEMENT = "statement"
    INVOICE = "invoice"
    TAX_INVOICE = "tax_invoice"
    CREDIT_NOTE = "credit_note"
    TAX_CREDIT_NOTE = "tax_credit_note"


class Invoice(IdempotentEntity):
    """An issued document. It never changes, so it holds its own copy of all that it prints."""

    __tablename__ = "invoices"
    __table_args__ = (UniqueConstraint("agency_id", "kind", "financial_year", "sequence_number"),)

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    # For a package, its first booking.
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    kind: Mapped[InvoiceKind]
    price_mode: Mapped[PriceMode]
    issue_date: Mapped[date]
    # The calendar year of its 1 April.
    financial_year: Mapped[int]
    sequence_number: Mapped[int]
    number: Mapped[str]

    # Party objects.
    seller: Mapped[JsonObject]
    customer: Mapped[JsonObject]
    lines: Mapped[list[JsonObject]]
    # TaxBreakdown.
    tax: Mapped[JsonObject | None]
    total_paise: Mapped[PaiseColumn]
    # The InvoiceRequest, from which a markup edit issues the replacement. Null on a credit note.
    request: Mapped[JsonObject | None]
    original_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"), index=True)

    original: Mapped["Invoice | None"] = relationship(remote_side="Invoice.id", back_populates="credit_notes")
    credit_notes: Mapped[list["Invoice"]] = relationship(back_populates="original")

    @property
    def customer_name(self) -> str:
        return str(self.customer["name"])

    @property
    def customer_gstin(self) -> str | None:
        gstin: str | None = self.customer["gstin"]
        return gstin

    @property
    def creditable_paise(self) -> int:
        if self.kind not in (InvoiceKind.INVOICE, InvoiceKind.TAX_INVOICE):
            return 0
        return self.total_paise - sum(note.total_paise for note in self.credit_notes)
