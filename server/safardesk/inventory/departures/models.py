from datetime import UTC, date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import DateTime, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safardesk.core.model import Base, Entity, PaiseColumn
from safardesk.products.flights.airports import get_airports
from safardesk.products.flights.models import Airline
from safardesk.products.flights.schemas import FareType

BLOCK_FARE_TYPES = (FareType.SERIES, FareType.PRE_PURCHASED, FareType.GROUP)


def convert_to_instant(local_time: datetime, airport_code: str) -> datetime:
    return local_time.replace(tzinfo=ZoneInfo(get_airports()[airport_code].time_zone)).astimezone(UTC)


class Departure(Entity):
    """A block of seats that the platform holds on one non-stop flight, under one airline PNR."""

    __tablename__ = "departures"
    __table_args__ = (
        UniqueConstraint("pnr", "flight_no", "departure_time", "fare_type"),
        Index(None, "origin", "destination", "departure_time"),
    )

    airline_code: Mapped[str] = mapped_column(ForeignKey("airlines.code"))
    flight_no: Mapped[str]
    origin: Mapped[str] = mapped_column(String(3))
    destination: Mapped[str] = mapped_column(String(3))
    # Local to each airport.
    departure_time: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    arrival_time: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    departure_terminal: Mapped[str | None]
    arrival_terminal: Mapped[str | None]
    fare_type: Mapped[FareType]
    seat_count: Mapped[int]
    # Amounts are per seat.
    net_paise: Mapped[PaiseColumn]
    commission_paise: Mapped[PaiseColumn]
    # Null is non-refundable.
    penalty_paise: Mapped[PaiseColumn | None]
    # Null where infants are not sold.
    infant_net_paise: Mapped[PaiseColumn | None]
    cabin_bag_kg: Mapped[int]
    checkin_bag_kg: Mapped[int]
    sale_closes_at: Mapped[datetime]
    pnr: Mapped[str]
    cancelled_at: Mapped[datetime | None]

    airline: Mapped[Airline] = relationship(lazy="selectin")

    @property
    def departure_date(self) -> date:
        return self.departure_time.date()

    @property
    def departs_at(self) -> datetime:
        return convert_to_instant(self.departure_time, self.origin)

    @property
    def arrives_at(self) -> datetime:
        return convert_to_instant(self.arrival_time, self.destination)


class SeatAllocation(Base):
    """Seats of a departure in one part of an order. They count as sold while the order is live."""

    __tablename__ = "seat_allocations"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("inventory_orders.id"), primary_key=True)
    part_index: Mapped[int] = mapped_column(primary_key=True)
    departure_id: Mapped[UUID] = mapped_column(ForeignKey("departures.id"), index=True)
    offer_id: Mapped[str]
    seat_count: Mapped[int]
