"""Flask extensions, which `create_app` binds to the application."""

from typing import cast

from flask import current_app
from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy
from redis import Redis

from safardesk.core.model import Base

# Without expire_on_commit, reading an attribute after a commit opens no new transaction, so no
# connection is held during the outbound call that follows. The lock functions refresh their rows.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
jwt = JWTManager()
limiter = Limiter(get_remote_address)
socketio = SocketIO()


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])
