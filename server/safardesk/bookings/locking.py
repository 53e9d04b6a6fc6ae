from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import BigInteger, bindparam, func, select
from sqlalchemy.orm import contains_eager, joinedload
from sqlalchemy.orm.attributes import set_committed_value

from safardesk.accounts.agencies import lock_agency
from safardesk.accounts.models import Agency
from safardesk.bookings.models import Booking, BookingGroup
from safardesk.core.database import add_row_lock, execute_without_flush
from safardesk.core.errors import NotFoundError
from safardesk.extensions import db

LOCK_GROUP_BOOKINGS = add_row_lock(
    select(Booking)
    .join(Booking.group)
    .options(contains_eager(Booking.group), joinedload(Booking.travellers))
    .where(BookingGroup.id == bindparam("group_id"), BookingGroup.agency_id == bindparam("agency_id"))
    .order_by(Booking.item_index),
    of=[Booking, BookingGroup],
)
LOCK_HOLDS = select(func.pg_advisory_xact_lock(bindparam("key", type_=BigInteger)))


@dataclass(frozen=True)
class LockedGroup:
    agency: Agency
    group: BookingGroup
    bookings: list[Booking]


def lock_holds(agency_id: UUID) -> None:
    """Make the agency's other new holds wait for this transaction. Its payments go on meanwhile."""
    execute_without_flush(LOCK_HOLDS, {"key": int.from_bytes(agency_id.bytes[:8], signed=True)})


def lock_group_rows(agency_id: UUID, group_id: UUID) -> BookingGroup:
    """Lock and refresh the group with its bookings, for a step that moves no money.

    The transaction must not lock the agency afterwards, which could deadlock.
    """
    result = db.session.scalars(LOCK_GROUP_BOOKINGS, {"agency_id": agency_id, "group_id": group_id})
    bookings = list(result.unique())
    if not bookings:
        raise NotFoundError(f"booking_groups has no row with id={group_id}")
    group = bookings[0].group
    set_committed_value(group, "bookings", bookings)
    return group


def lock_group(agency_id: UUID, group_id: UUID) -> LockedGroup:
    """Lock and refresh the agency, then the group with its bookings."""
    agency = lock_agency(agency_id)
    group = lock_group_rows(agency_id, group_id)
    return LockedGroup(agency, group, list(group.bookings))


def lock_booking(booking: Booking) -> LockedGroup:
    """Lock the booking's group, which also refreshes `booking`."""
    return lock_group(booking.agency_id, booking.group_id)
