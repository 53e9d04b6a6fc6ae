"""An admin user's changes to a departure, which reach its bookings through their orders."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from safardesk.core.clock import get_now
from safardesk.core.database import add_row_lock, lock_row
from safardesk.core.errors import ApiError, InvalidTransitionError
from safardesk.extensions import db
from safardesk.inventory.departures.models import Departure, SeatAllocation
from safardesk.inventory.departures.offers import DepartureOffer
from safardesk.inventory.departures.stock import count_sold_seats, list_allocations
from safardesk.inventory.models import InventoryOrder
from safardesk.inventory.orders import cancel_by_supplier, get_order_quote, is_order_live, publish_update
from safardesk.products.flights.schemas import FlightDetails

MAX_FLIGHT_DURATION = timedelta(hours=20)


def retime_departure(departure_id: UUID, departure_time: datetime, arrival_time: datetime) -> None:
    """Both times are local. The sale cutoff moves with the departure; sold seats keep their penalties."""
    departure = _lock_open_departure(departure_id)
    if any(not 2000 <= local_time.year < 2100 for local_time in (departure_time, arrival_time)):
        raise ApiError("both times must be in this century")
    cutoff_lead_time = departure.departs_at - departure.sale_closes_at
    with db.session.no_autoflush:
        departure.departure_time, departure.arrival_time = departure_time, arrival_time
        if not timedelta(0) < departure.arrives_at - departure.departs_at <= MAX_FLIGHT_DURATION:
            raise ApiError("the arrival must be after the departure, by at most 20 hours")
        if _has_duplicate(departure):
            raise ApiError("this PNR and flight already have a departure at that time")
    departure.sale_closes_at = departure.departs_at - cutoff_lead_time

    for order in _lock_live_orders(departure_id):
        journeys = [DepartureOffer.load(item.offer_id).build_journey() for item in list_allocations(order)]
        quote = get_order_quote(order)
        quote.details = FlightDetails(journeys=journeys).to_json_object()
        order.quote = quote.to_json_object()
        publish_update(order)
    db.session.commit()


def cancel_departure(departure_id: UUID) -> None:
    """Stop the sale, and cancel every order on the departure with a full refund."""
    _lock_open_departure(departure_id).cancelled_at = get_now()
    for order in _lock_live_orders(departure_id):
        cancel_by_supplier(order)
    db.session.commit()


def update_departure_stock(
    departure_id: UUID, *, seat_count: int, net_paise: int, commission_paise: int
) -> None:
    """Seats that are already held or sold keep their price."""
    departure = _lock_open_departure(departure_id)
    sold_count = count_sold_seats([departure_id])[departure_id]
    if seat_count < sold_count:
        raise ApiError(f"{sold_count} seats are held or sold, so there cannot be fewer")
    if net_paise == 0 or commission_paise > net_paise // 2:
        raise ApiError("the net must be above zero, and the commission at most half of it")
    departure.seat_count, departure.net_paise, departure.commission_paise = (
        seat_count,
        net_paise,
        commission_paise,
    )
    db.session.commit()


def _lock_open_departure(departure_id: UUID) -> Departure:
    departure = lock_row(Departure, departure_id)
    if departure.cancelled_at:
        raise InvalidTransitionError(f"departure {departure_id} is cancelled")
    return departure


def _has_duplicate(departure: Departure) -> bool:
    statement = select(Departure.id).filter_by(
        pnr=departure.pnr,
        flight_no=departure.flight_no,
        departure_time=departure.departure_time,
        fare_type=departure.fare_type,
    )
    return db.session.scalar(statement.where(Departure.id != departure.id)) is not None


def _lock_live_orders(departure_id: UUID) -> Sequence[InventoryOrder]:
    order_ids = select(SeatAllocation.order_id).filter_by(departure_id=departure_id)
    statement = select(InventoryOrder).where(InventoryOrder.id.in_(order_ids), is_order_live())
    return db.session.scalars(add_row_lock(statement.order_by(InventoryOrder.id))).all()
