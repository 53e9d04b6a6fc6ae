"""Speaks Socket.IO's wire format to the app on a loopback port."""

import json
from threading import Thread

import pytest
from simple_websocket import Client
from werkzeug.serving import make_server

CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"
TRANSPORT_CLOSE = "1"
TIMEOUT_SECONDS = 10


def open_socket(port, token):
    """Return the socket, and the type of the server's answer to the token."""
    socket = Client.connect(f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket")
    socket.send(CONNECT + json.dumps({"token": token}))
    socket.receive(TIMEOUT_SECONDS)  # Engine.IO's handshake.
    return socket, socket.receive(TIMEOUT_SECONDS)[:2]


@pytest.fixture
def connect_socket(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
    sockets = []

    def connect(token):
        socket, packet_type = open_socket(server.port, token)
        sockets.append(socket)
        return socket, packet_type

    yield connect
    for socket in sockets:
        socket.close()
    server.shutdown()
