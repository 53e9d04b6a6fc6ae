"""Authenticates Socket.IO connections, which then receive their agency's events."""

import time
from collections.abc import Callable
from threading import Thread
from typing import Any, cast

from flask import request
from flask_socketio import SocketIO, join_room
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from safardesk.accounts.models import SessionSocket
from safardesk.accounts.sessions import authenticate_token
from safardesk.core.errors import UnauthorizedError
from safardesk.core.events import get_agency_room
from safardesk.extensions import db, socketio

SHUTDOWN_CHECK_SECONDS = 0.5


def get_socket_id() -> str:
    return str(cast(Any, request).sid)


def accept_socket(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        user, session_id = authenticate_token(str(token))
        db.session.add(SessionSocket(session_id=session_id, socket_id=get_socket_id()))
        db.session.commit()
    except (UnauthorizedError, IntegrityError):  # The insert fails if the session was just revoked.
        return False
    join_room(get_agency_room(user.agency_id))
    return True


def delete_socket(_reason: object = None) -> None:
    db.session.execute(delete(SessionSocket).filter_by(socket_id=get_socket_id()))
    db.session.commit()


def register_socket_handlers(server: SocketIO) -> None:
    server.on_event("connect", accept_socket)
    server.on_event("disconnect", delete_socket)


def close_sockets_at_shutdown(is_running: Callable[[], bool]) -> None:
    """Close this process's sockets once it stops, so that they reconnect elsewhere and do not delay it."""

    def wait_and_close() -> None:
        while is_running():
            time.sleep(SHUTDOWN_CHECK_SECONDS)
        socketio.server.eio.disconnect()  # type: ignore[attr-defined]

    Thread(target=wait_and_close, daemon=True).start()
