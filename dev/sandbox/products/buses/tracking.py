"""Moves each booked bus along its route, and sends its position as a webhook."""

from datetime import datetime, timedelta

from dev.sandbox.state import get_state, get_store
from safardesk.core.clock import get_now
from safardesk.products.buses.schemas import BusDetails, BusPosition

COLLECTION = "tracked_buses"
REPORT_INTERVAL = timedelta(seconds=5)
SUPPLIER_ID = "swift"


def track_trip(trip: BusDetails) -> None:
    if trip.has_tracking:
        get_store().put(
            COLLECTION, trip.trip_id, {"trip": trip.to_json_object(), "dueAt": trip.departs_at.isoformat()}
        )


def calculate_position(trip: BusDetails, now: datetime) -> BusPosition:
    start, end = trip.boarding_point, trip.drop_point
    progress = (now - trip.departs_at) / (trip.arrives_at - trip.departs_at)
    return BusPosition(
        trip_id=trip.trip_id,
        lat=start.latitude + (end.latitude - start.latitude) * progress,
        lng=start.longitude + (end.longitude - start.longitude) * progress,
        at=now,
    )


def report_bus_positions() -> None:
    now = get_now()
    for document in get_store().list_documents(COLLECTION):
        if datetime.fromisoformat(document["dueAt"]) > now:
            continue
        trip = BusDetails.model_validate(document["trip"])
        if now > trip.arrives_at:
            get_store().delete(COLLECTION, trip.trip_id)
            continue
        get_store().put(COLLECTION, trip.trip_id, document | {"dueAt": (now + REPORT_INTERVAL).isoformat()})
        event = {"type": "bus.position", "data": calculate_position(trip, now).to_json_object()}
        get_state().outbox.enqueue_webhook(f"/webhooks/suppliers/{SUPPLIER_ID}", event)
