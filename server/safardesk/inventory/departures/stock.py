from collections import Counter
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select

from safardesk.core.database import add_row_lock
from safardesk.extensions import db
from safardesk.inventory.departures.models import Departure, SeatAllocation
from safardesk.inventory.models import InventoryOrder
from safardesk.inventory.orders import is_order_live


def count_sold_seats(departure_ids: Collection[UUID]) -> Counter[UUID]:
    """Count held and confirmed seats by departure. The count stays true only under `lock_departures`."""
    rows = db.session.execute(
        select(SeatAllocation.departure_id, func.sum(SeatAllocation.seat_count))
        .join(InventoryOrder)
        .where(SeatAllocation.departure_id.in_(departure_ids), is_order_live())
        .group_by(SeatAllocation.departure_id)
    )
    return Counter({departure_id: int(seat_count) for departure_id, seat_count in rows})


def lock_departures(departure_ids: Collection[UUID]) -> dict[UUID, Departure]:
    statement = select(Departure).where(Departure.id.in_(departure_ids)).order_by(Departure.id)
    return {departure.id: departure for departure in db.session.scalars(add_row_lock(statement))}


def list_allocations(order: InventoryOrder) -> list[SeatAllocation]:
    statement = select(SeatAllocation).filter_by(order_id=order.id).order_by(SeatAllocation.part_index)
    return list(db.session.scalars(statement))
