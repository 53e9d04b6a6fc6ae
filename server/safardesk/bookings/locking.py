from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from safardesk.accounts.agencies import lock_agency
from safardesk.accounts.models import Agency
from safardesk.bookings.models import Booking, BookingGroup
from safardesk.core.database import add_row_lock
from safardesk.core.errors import NotFoundError
from safardesk.extensions import db


@dataclass(frozen=True)
class LockedGroup:
    agency: Agency
    group: BookingGroup
    bookings: list[Booking]


def lock_group(agency_id: UUID, group_id: UUID) -> LockedGroup:
    """Lock and refresh the agency, the group and its bookings, always in that order."""
    agency = lock_agency(agency_id)
    group = db.session.scalar(add_row_lock(select(BookingGroup).filter_by(id=group_id, agency_id=agency_id)))
    if group is None:
        raise NotFoundError(f"booking_groups has no row with id={group_id}")
    bookings = db.session.scalars(
        add_row_lock(select(Booking).filter_by(group_id=group_id).order_by(Booking.id))
    )
    return LockedGroup(agency, group, sorted(bookings, key=lambda booking: booking.item_index))


def lock_booking(booking: Booking) -> LockedGroup:
    """Lock the booking's group, which also refreshes `booking`."""
    return lock_group(booking.agency_id, booking.group_id)
