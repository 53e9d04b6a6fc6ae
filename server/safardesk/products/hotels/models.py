from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.model import Base, Entity
from safardesk.products.hotels.schemas import HotelType, MealPlan


class HotelArea(Base):
    __tablename__ = "hotel_areas"
    __table_args__ = (Index(None, "kind", "rank"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[str]
    name: Mapped[str]
    parent_name: Mapped[str]
    country_code: Mapped[str]
    latitude: Mapped[float]
    longitude: Mapped[float]
    airport_code: Mapped[str | None]
    rank: Mapped[int]


class HotelAreaTerm(Base):
    """Text by whose prefix an area is found."""

    __tablename__ = "hotel_area_terms"

    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    area_id: Mapped[str] = mapped_column(primary_key=True)


class Hotel(Base):
    __tablename__ = "hotels"
    __table_args__ = (
        Index(None, "city_id", "rank"),
        Index(None, "area_id", "rank"),
        Index("ix_hotels_position", text("point(longitude, latitude)"), postgresql_using="gist"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    type: Mapped[HotelType]
    star_count: Mapped[int]
    city_id: Mapped[str]
    city_name: Mapped[str]
    area_id: Mapped[str | None]
    area_name: Mapped[str | None]
    address: Mapped[str]
    country_code: Mapped[str]
    latitude: Mapped[float]
    longitude: Mapped[float]
    time_zone: Mapped[str]
    check_in_time: Mapped[str]
    check_out_time: Mapped[str]
    amenities: Mapped[list[str]]
    photo_urls: Mapped[list[str]]
    rank: Mapped[int]


class HotelTerm(Base):
    """Text by whose prefix a hotel is found. A renamed hotel keeps its former name's terms."""

    __tablename__ = "hotel_terms"

    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    hotel_id: Mapped[str] = mapped_column(primary_key=True)


class HotelStay(Entity):
    __tablename__ = "hotel_stays"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), unique=True)
    hotel_id: Mapped[str]
    check_in: Mapped[date]
    check_out: Mapped[date]
    rooms: Mapped[int]
    meal_plan: Mapped[MealPlan]
    free_cancel_until: Mapped[datetime | None]
