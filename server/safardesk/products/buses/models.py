from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.model import Base, Entity


class BusCity(Base):
    __tablename__ = "bus_cities"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    state_name: Mapped[str]
    rank: Mapped[int] = mapped_column(index=True)


class BusCityTerm(Base):
    """Text by whose prefix a city is found."""

    __tablename__ = "bus_city_terms"

    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    city_id: Mapped[str] = mapped_column(primary_key=True)


class BusOperator(Base):
    __tablename__ = "bus_operators"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    phone: Mapped[str | None]


class BusRoute(Base):
    __tablename__ = "bus_routes"

    origin_id: Mapped[str] = mapped_column(primary_key=True)
    destination_id: Mapped[str] = mapped_column(primary_key=True)


class BusTrip(Entity):
    __tablename__ = "bus_trips"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), unique=True)
    trip_id: Mapped[str]
    operator: Mapped[str]
    seats: Mapped[list[str]]
    boarding_point: Mapped[str]
    vehicle_no: Mapped[str | None]
