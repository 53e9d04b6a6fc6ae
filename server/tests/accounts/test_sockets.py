"""Speaks Socket.IO's wire format to the app on a loopback port."""

import json
from threading import Thread

import pytest
from simple_websocket import Client
from werkzeug.serving import make_server

from tests.support.factories import credit_agency

CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"
TIMEOUT_SECONDS = 10


@pytest.fixture
def connect_socket(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
    sockets = []

    def connect(token):
        socket = Client.connect(f"ws://127.0.0.1:{server.port}/socket.io/?EIO=4&transport=websocket")
        sockets.append(socket)
        socket.send(CONNECT + json.dumps({"token": token}))
        socket.receive(TIMEOUT_SECONDS)  # Engine.IO's handshake.
        return socket, socket.receive(TIMEOUT_SECONDS)[:2]

    yield connect
    for socket in sockets:
        socket.close()
    server.shutdown()


def test_socket_without_a_session_is_refused(connect_socket):
    assert connect_socket("not a token")[1] == CONNECT_ERROR


def test_socket_receives_its_agency_events(connect_socket, client, agency):
    socket, _ = connect_socket(client.token)

    credit_agency(agency, 100)

    assert socket.receive(TIMEOUT_SECONDS) == EVENT + '["wallet:updated",{}]'


def test_sign_out_disconnects_the_socket(connect_socket, client):
    socket, _ = connect_socket(client.token)

    client.post("/auth/sign-out")

    assert socket.receive(TIMEOUT_SECONDS) == DISCONNECT
