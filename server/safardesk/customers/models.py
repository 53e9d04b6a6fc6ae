from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.model import Entity
from safardesk.integrations.supplier.offers import TravellerType


class SavedTraveller(Entity):
    """A traveller from an earlier booking, with that booking's contact."""

    __tablename__ = "saved_travellers"
    __table_args__ = (
        UniqueConstraint("agency_id", "search_name", "dob", postgresql_nulls_not_distinct=True),
        Index(None, "agency_id", "used_at"),
    )

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    # The full name in lower case.
    search_name: Mapped[str]
    type: Mapped[TravellerType]
    title: Mapped[str]
    first_name: Mapped[str]
    last_name: Mapped[str]
    gender: Mapped[str]
    dob: Mapped[date | None]
    passport_no: Mapped[str | None]
    passport_expiry: Mapped[date | None]
    nationality: Mapped[str | None]
    pan: Mapped[str | None]
    mobile: Mapped[str]
    email: Mapped[str]
    used_at: Mapped[datetime]


class GstProfile(Entity):
    __tablename__ = "gst_profiles"
    __table_args__ = (UniqueConstraint("agency_id", "gstin"),)

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    gstin: Mapped[str]
    company_name: Mapped[str]
    address: Mapped[str]
    mobile: Mapped[str]
    email: Mapped[str]
    used_at: Mapped[datetime]
