from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.jobs import JobEntity, create_job_index
from safardesk.core.model import JsonObject, PaiseColumn
from safardesk.integrations.supplier.orders import ChangeKind


class ChangeState(StrEnum):
    REQUESTED = "requested"
    # The supplier applied a cancellation, and has not yet paid its refund.
    REFUND_PENDING = "refund_pending"
    COMPLETED = "completed"
    REJECTED = "rejected"


class BookingChange(JobEntity):
    """A cancellation, reissue or modification. Its id is its quote's, and the supplier's reference."""

    __tablename__ = "booking_changes"
    __table_args__ = (
        create_job_index(),
        Index(None, "booking_id", "created_at"),
        Index(None, "booking_id", unique=True, postgresql_where=text("state = 'requested'")),
        Index(None, "agency_id", "applied_at", postgresql_where=text("state = 'refund_pending'")),
    )

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"))
    # Null where the supplier cancelled the order itself.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ChangeKind]
    state: Mapped[ChangeState]
    is_partial: Mapped[bool]
    # SupplierChangeQuoteRequest, and the SupplierChangeQuote that answered it.
    request: Mapped[JsonObject]
    supplier_quote: Mapped[JsonObject | None]

    # What the agency paid for the cancelled lines and add-ons.
    paid_paise: Mapped[PaiseColumn]
    penalty_paise: Mapped[PaiseColumn]
    fare_difference_paise: Mapped[PaiseColumn]
    # Signed: a reversal is negative.
    commission_change_paise: Mapped[PaiseColumn]

    applied_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]

    @property
    def is_by_supplier(self) -> bool:
        return self.user_id is None

    @property
    def traveller_indexes(self) -> list[int] | None:
        return self.request.get("travellerIndexes")

    @property
    def part_indexes(self) -> list[int] | None:
        return self.request.get("partIndexes")

    @property
    def refund_paise(self) -> int:
        return max(0, self.paid_paise - self.penalty_paise)

    @property
    def charge_paise(self) -> int:
        """The debit of a reissue or modification. A cancellation's penalty comes out of its refund."""
        return 0 if self.kind is ChangeKind.CANCEL else self.penalty_paise + self.fare_difference_paise
