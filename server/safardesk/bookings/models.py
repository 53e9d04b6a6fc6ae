from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safardesk.bookings.changes.models import BookingChange
from safardesk.core.idempotency import IdempotentEntity
from safardesk.core.jobs import JobEntity, create_job_index
from safardesk.core.model import Base, Entity, JsonObject, PaiseColumn
from safardesk.core.product import Product
from safardesk.integrations.supplier.offers import AddOnKind, TravellerType


class BookingStatus(StrEnum):
    HELD = "held"
    PENDING_PAYMENT = "pending_payment"
    CONFIRMED = "confirmed"
    CANCEL_REQUESTED = "cancel_requested"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"
    FAILED = "failed"


class FailureCode(StrEnum):
    HOLD_EXPIRED = "hold_expired"
    HOLD_RELEASED = "hold_released"
    FARE_CHANGED = "fare_changed"
    SOLD_OUT = "sold_out"
    SUPPLIER_REFUSED = "supplier_refused"
    # Another booking of the group failed.
    GROUP_FAILED = "group_failed"


class Actor(StrEnum):
    USER = "user"
    SUPPLIER = "supplier"
    ADMIN_USER = "admin_user"
    SYSTEM = "system"


class BookingGroup(IdempotentEntity):
    """Bookings that are held and paid together. In an atomic group, all confirm or none does."""

    __tablename__ = "booking_groups"

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    is_atomic: Mapped[bool]
    title: Mapped[str]
    # A markup on the whole group, which a package has in place of its bookings' own.
    markup_paise: Mapped[PaiseColumn] = mapped_column(default=0)
    paid_at: Mapped[datetime | None]

    bookings: Mapped[list["Booking"]] = relationship(back_populates="group", order_by="Booking.item_index")


class Booking(JobEntity):
    __tablename__ = "bookings"
    __table_args__ = (
        create_job_index(),
        Index(None, "created_at"),
        Index(None, "agency_id", "created_at", "id"),
        Index(None, "agency_id", "status", "created_at", "id"),
        Index(None, "agency_id", "product", "created_at", "id"),
        Index(
            "ix_bookings_package_items",
            "agency_id",
            "created_at",
            "id",
            postgresql_where=text("package_id IS NOT NULL"),
        ),
        Index(None, "agency_id", "status", "travel_date", "starts_at"),
        Index(None, "agency_id", "trip_fingerprint"),
        Index(None, "agency_id", "free_cancel_until", postgresql_where=text("free_cancel_until IS NOT NULL")),
        Index(
            None, "agency_id", "schedule_changed_at", postgresql_where=text("schedule_changed_at IS NOT NULL")
        ),
        Index(None, "agency_id", "hold_expires_at", postgresql_where=text("status = 'held'")),
        Index(
            None,
            "agency_id",
            "confirmed_at",
            postgresql_include=["status", "markup_paise", "commission_paise", "package_id", "item_index"],
        ),
    )

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    group_id: Mapped[UUID] = mapped_column(ForeignKey("booking_groups.id"), index=True)
    item_index: Mapped[int]
    package_id: Mapped[UUID | None]
    reference: Mapped[str] = mapped_column(unique=True)
    product: Mapped[Product]
    status: Mapped[BookingStatus]
    failure_code: Mapped[FailureCode | None]
    # See TripSummary.product_state.
    product_state: Mapped[str | None]

    title: Mapped[str]
    caption: Mapped[str]
    starts_at: Mapped[datetime]
    travel_date: Mapped[date]
    last_travel_date: Mapped[date]
    # A hash of the trip and the travellers' names, which detects a repeated booking.
    trip_fingerprint: Mapped[str]
    criteria: Mapped[JsonObject]
    details: Mapped[JsonObject]
    extras: Mapped[JsonObject]
    # BookingTerms, from the quote.
    terms: Mapped[JsonObject]
    # AddOnCatalog, from the quote. Seat maps make it large.
    add_on_catalog: Mapped[JsonObject] = mapped_column(deferred=True)
    # Parts that `details` still lists, although nobody travels in them any more.
    cancelled_part_indexes: Mapped[list[int]]
    free_cancel_until: Mapped[datetime | None]
    # Set when the supplier moves the trip, and cleared when a user acknowledges it.
    schedule_changed_at: Mapped[datetime | None]

    net_paise: Mapped[PaiseColumn]
    add_ons_paise: Mapped[PaiseColumn]
    commission_paise: Mapped[PaiseColumn]
    markup_paise: Mapped[PaiseColumn]
    # What the supplier kept for reissues, modifications and partial cancellations.
    penalty_paise: Mapped[PaiseColumn] = mapped_column(default=0)
    # The net that the supplier asked for when the booking failed with `fare_changed`.
    changed_net_paise: Mapped[PaiseColumn | None]

    contact_mobile: Mapped[str]
    contact_email: Mapped[str]
    gstin: Mapped[str | None]
    gst_details: Mapped[JsonObject | None]

    supplier_id: Mapped[str]
    supplier_quote_id: Mapped[str]
    supplier_ref: Mapped[str | None] = mapped_column(index=True)
    supplier_version: Mapped[int] = mapped_column(default=0)
    pnr: Mapped[str | None] = mapped_column(index=True)
    tickets: Mapped[list[JsonObject]] = mapped_column(default=list)

    # Null until the supplier accepts the hold. Users never see such a booking.
    held_at: Mapped[datetime | None]
    hold_expires_at: Mapped[datetime]
    confirm_sent_at: Mapped[datetime | None]
    # Precedes confirmed_at while the rest of an atomic group is pending.
    supplier_confirmed_at: Mapped[datetime | None]
    confirmed_at: Mapped[datetime | None]

    group: Mapped[BookingGroup] = relationship(back_populates="bookings")
    travellers: Mapped[list["Traveller"]] = relationship(order_by="Traveller.index")
    price_lines: Mapped[list["BookingPriceLine"]] = relationship(
        order_by="(BookingPriceLine.part_index, BookingPriceLine.traveller_index)",
        cascade="all, delete-orphan",
    )
    add_ons: Mapped[list["BookingAddOn"]] = relationship(
        order_by="BookingAddOn.created_at", cascade="all, delete-orphan"
    )
    changes: Mapped[list[BookingChange]] = relationship(order_by=BookingChange.created_at)
    dates: Mapped[list["BookingDate"]] = relationship(cascade="all, delete-orphan")
    events: Mapped[list["BookingEvent"]] = relationship(order_by="BookingEvent.id")

    @property
    def client_reference(self) -> str:
        return str(self.id)

    @property
    def travel_dates(self) -> list[date]:
        return sorted(row.travel_date for row in self.dates)

    @property
    def sell_paise(self) -> int:
        return self.net_paise + self.markup_paise

    @property
    def payable_paise(self) -> int:
        return self.net_paise + self.add_ons_paise

    @property
    def customer_total_paise(self) -> int:
        return self.sell_paise + self.add_ons_paise + self.penalty_paise

    @property
    def package_markup_paise(self) -> int | None:
        return self.group.markup_paise if self.group.is_atomic else None


class Traveller(Entity):
    __tablename__ = "travellers"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    index: Mapped[int]
    type: Mapped[TravellerType]
    # The traveller's room or seat.
    label: Mapped[str | None]
    # Set where the traveller is in one part only, such as a room.
    part_index: Mapped[int | None]
    title: Mapped[str]
    first_name: Mapped[str]
    last_name: Mapped[str]
    gender: Mapped[str]
    dob: Mapped[date | None]
    passport_no: Mapped[str | None]
    passport_expiry: Mapped[date | None]
    nationality: Mapped[str | None]
    pan: Mapped[str | None]
    is_cancelled: Mapped[bool] = mapped_column(default=False)


class BookingPriceLine(Entity):
    __tablename__ = "booking_price_lines"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    traveller_index: Mapped[int | None]
    part_index: Mapped[int]
    base_fare_paise: Mapped[PaiseColumn]
    tax_paise: Mapped[PaiseColumn]
    commission_paise: Mapped[PaiseColumn]


class BookingAddOn(Entity):
    __tablename__ = "booking_add_ons"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    traveller_index: Mapped[int]
    part_index: Mapped[int | None]
    segment_index: Mapped[int | None]
    code: Mapped[str]
    kind: Mapped[AddOnKind]
    label: Mapped[str]
    price_paise: Mapped[PaiseColumn]
    # The supplier issued the ticket without this add-on, and its price was refunded.
    is_failed: Mapped[bool] = mapped_column(default=False)


class BookingDate(Base):
    """One travel date of a booking, for the calendar."""

    __tablename__ = "booking_dates"
    __table_args__ = (Index(None, "agency_id", "travel_date", "product", "package_id"),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    travel_date: Mapped[date] = mapped_column(primary_key=True)
    # Copies of the booking's, so that the index alone answers a filter. They never change after the hold.
    agency_id: Mapped[UUID]
    product: Mapped[Product]
    package_id: Mapped[UUID | None]


class BookingSearchTerm(Base):
    """One lower-case word by which a booking is found."""

    __tablename__ = "booking_search_terms"
    __table_args__ = (Index(None, "agency_id", "term", "created_at", "booking_id"),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    # Byte order makes a prefix one range of the index.
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # Copies of the booking's, so that the index alone finds and orders the matches of a common name.
    agency_id: Mapped[UUID]
    created_at: Mapped[datetime]


class BookingEvent(Base):
    """One entry of a booking's timeline."""

    __tablename__ = "booking_events"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    created_at: Mapped[datetime]
    status: Mapped[BookingStatus]
    actor: Mapped[Actor]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
