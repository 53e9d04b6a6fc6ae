from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.model import Entity, JsonObject


class FlightSegment(Entity):
    """One flight of a booking. Its times are local to the zones beside them."""

    __tablename__ = "flight_segments"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    part_index: Mapped[int]
    segment_index: Mapped[int]
    airline_code: Mapped[str] = mapped_column(String(2))
    flight_no: Mapped[str]
    from_airport: Mapped[str] = mapped_column(String(3))
    to_airport: Mapped[str] = mapped_column(String(3))
    depart: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    depart_time_zone: Mapped[str]
    arrive: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    arrive_time_zone: Mapped[str]
    fare_type: Mapped[str]
    # Null where the fare states only pieces, or nothing.
    cabin_bag_kg: Mapped[int | None]
    checkin_bag_kg: Mapped[int | None]
    add_ons: Mapped[list[JsonObject]]
    # When a user followed the airline's check-in link.
    check_in_opened_at: Mapped[datetime | None]


class Airline(Entity):
    __tablename__ = "airlines"

    code: Mapped[str] = mapped_column(String(2), unique=True)
    name: Mapped[str]
    country_name: Mapped[str | None]
    phone: Mapped[str | None]
    # Null where the airline has no web check-in.
    check_in_url: Mapped[str | None]
    # An admin user edited the row, so suppliers' catalogues no longer overwrite it.
    is_edited: Mapped[bool] = mapped_column(default=False)
