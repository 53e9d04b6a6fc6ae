from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safardesk.bookings.models import Booking, BookingGroup, BookingStatus
from safardesk.bookings.sale import get_sale
from safardesk.core.model import Entity, JsonObject

# A package has the first of these statuses that any of its items has.
STATUS_PRECEDENCE = (
    BookingStatus.FAILED,
    BookingStatus.HELD,
    BookingStatus.PENDING_PAYMENT,
    BookingStatus.CANCEL_REQUESTED,
    BookingStatus.CONFIRMED,
    BookingStatus.CANCELLED,
    BookingStatus.REFUNDED,
)


class Package(Entity):
    """The trip that an atomic booking group covers. Its status and total follow from its bookings."""

    __tablename__ = "packages"

    id: Mapped[UUID] = mapped_column(ForeignKey("booking_groups.id"), primary_key=True, sort_order=-2)
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    start_date: Mapped[date]
    # PackageDestination objects, in the order of travel.
    destinations: Mapped[list[JsonObject]]

    group: Mapped[BookingGroup] = relationship()

    @property
    def bookings(self) -> list[Booking]:
        return self.group.bookings

    @property
    def status(self) -> BookingStatus:
        return min((booking.status for booking in self.bookings), key=STATUS_PRECEDENCE.index)

    @property
    def total_paise(self) -> int:
        """What the customer pays, which is also the total of the package's invoice."""
        return get_sale(self.bookings[0]).customer_total_paise
