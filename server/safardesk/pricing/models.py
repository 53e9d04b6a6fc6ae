from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.model import Entity
from safardesk.core.product import Product


class MarkupType(StrEnum):
    FIXED = "fixed"
    PERCENT = "percent"


class MarkupBasis(StrEnum):
    PER_PAX = "per_pax"
    PER_BOOKING = "per_booking"


class MarkupRule(Entity):
    """An agency's default markup for one product."""

    __tablename__ = "markup_rules"
    __table_args__ = (UniqueConstraint("agency_id", "product"),)

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    product: Mapped[Product]
    type: Mapped[MarkupType]
    # A percentage of net, or an amount in paise if `type` is fixed.
    value: Mapped[Decimal] = mapped_column(Numeric(14, 2))
    applies_to: Mapped[MarkupBasis]
