"""Relays a supplier's `bus.position` webhooks to the apps that have a booking on the trip."""

from datetime import timedelta
from uuid import UUID

from flask_socketio import SocketIO, join_room, leave_room
from pydantic import ValidationError
from sqlalchemy import select

from safardesk.accounts.models import SessionSocket, User, UserSession
from safardesk.accounts.sockets import get_socket_id
from safardesk.bookings.models import Booking, BookingStatus
from safardesk.core.errors import ApiError
from safardesk.core.model import JsonObject
from safardesk.core.schema import Schema
from safardesk.extensions import db, get_redis, socketio
from safardesk.products.buses.models import BusTrip
from safardesk.products.buses.schemas import BusPosition

POSITION_LIFETIME = timedelta(hours=12)


class TripSubscription(Schema):
    booking_id: UUID


def get_trip_room(supplier_id: str, trip_id: str) -> str:
    """Also the Redis key of the trip's last position."""
    return f"bus:{supplier_id}:{trip_id}"


def _load_position(room: str) -> BusPosition | None:
    stored_json = get_redis().get(room)
    return BusPosition.model_validate_json(stored_json) if stored_json else None


def handle_bus_position(supplier_id: str, data: JsonObject) -> None:
    try:
        position = BusPosition.model_validate(data)
    except ValidationError as error:
        raise ApiError("webhook data is not a valid BusPosition") from error
    room = get_trip_room(supplier_id, position.trip_id)
    last_position = _load_position(room)
    # Webhooks arrive in any order, and the bus must not jump back.
    if last_position is None or position.at > last_position.at:
        get_redis().set(room, position.model_dump_json(), ex=POSITION_LIFETIME)
        socketio.emit("bus:position", position.to_json_object(), to=room)


def _find_trip_room(message: object) -> str | None:
    """Return the room of the message's booking, if it is a confirmed one of the socket's agency."""
    try:
        booking_id = TripSubscription.model_validate(message).booking_id
    except ValidationError:
        return None
    socket_agency_id = (
        select(User.agency_id)
        .join(UserSession)
        .join(SessionSocket)
        .where(SessionSocket.socket_id == get_socket_id())
        .scalar_subquery()
    )
    trip = db.session.execute(
        select(Booking.supplier_id, BusTrip.trip_id)
        .join(BusTrip)
        .where(
            Booking.id == booking_id,
            Booking.agency_id == socket_agency_id,
            Booking.status == BookingStatus.CONFIRMED,
        )
    ).first()
    return get_trip_room(*trip) if trip else None


def subscribe_to_trip(message: object = None) -> JsonObject:
    """Acknowledges with `isSubscribed` and the trip's last `position`, which may be null."""
    room = _find_trip_room(message)
    if room is None:
        return {"isSubscribed": False, "position": None}
    join_room(room)
    position = _load_position(room)
    return {"isSubscribed": True, "position": position.to_json_object() if position else None}


def unsubscribe_from_trip(message: object = None) -> None:
    if room := _find_trip_room(message):
        leave_room(room)


def register_tracking_handlers(socket_server: SocketIO) -> None:
    socket_server.on_event("bus:subscribe", subscribe_to_trip)
    socket_server.on_event("bus:unsubscribe", unsubscribe_from_trip)
