"""Authenticates Socket.IO connections, which then receive their agency's events."""

from typing import Any, cast

from flask import request
from flask_socketio import SocketIO, join_room
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from safardesk.accounts.models import SessionSocket
from safardesk.accounts.sessions import authenticate_token
from safardesk.core.errors import UnauthorizedError
from safardesk.core.events import get_agency_room
from safardesk.extensions import db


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


def register_socket_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", accept_socket)
    socketio.on_event("disconnect", delete_socket)
