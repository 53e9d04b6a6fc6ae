from tests.support.factories import credit_agency
from tests.support.sockets import CONNECT_ERROR, DISCONNECT, EVENT, TIMEOUT_SECONDS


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
