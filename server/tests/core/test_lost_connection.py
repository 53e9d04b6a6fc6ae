"""PostgreSQL closes the connection in the middle of a request."""

from flask import request_finished
from sqlalchemy import event

from dev.database import drop_connections
from safardesk.config import get_settings
from safardesk.extensions import db
from tests.support.changes import book_trip


def test_loss_after_the_last_query_keeps_the_response(app, client):
    def drop_app_connections(*_, **__):
        drop_connections(get_settings().database_url)

    with request_finished.connected_to(drop_app_connections, app):
        assert client.get("/wallet").status_code == 200


def test_loss_while_the_response_loads_a_relationship_is_a_503(funded_client):
    booking = book_trip(funded_client)

    def drop_before_events_load(_connection, _cursor, statement, *_):
        if "FROM booking_events" in statement:
            drop_connections(get_settings().database_url)

    event.listen(db.engine, "before_cursor_execute", drop_before_events_load)
    try:
        assert funded_client.get(f"/bookings/{booking['id']}").status_code == 503
    finally:
        event.remove(db.engine, "before_cursor_execute", drop_before_events_load)
