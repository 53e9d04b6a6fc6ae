"""Socket.IO events to an agency's connected apps."""

from uuid import UUID

from safardesk.core.database import run_after_commit
from safardesk.extensions import socketio


def get_agency_room(agency_id: UUID) -> str:
    return f"agency:{agency_id}"


def emit_after_commit(agency_id: UUID, event_name: str, payload: dict[str, str]) -> None:
    run_after_commit(lambda: socketio.emit(event_name, payload, to=get_agency_room(agency_id)))


def disconnect_after_commit(socket_id: str) -> None:
    """Close the socket, in whichever process holds it."""
    run_after_commit(lambda: socketio.server.disconnect(socket_id))  # type: ignore[attr-defined]
