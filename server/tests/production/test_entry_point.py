import sys
from socket import SHUT_RDWR
from uuid import uuid4

import pytest

from dev.processes import build_worker_command, wait_until
from safardesk.accounts.models import SessionSocket
from safardesk.extensions import db
from tests.support.bookings import read_booking
from tests.support.sandbox import find_free_port
from tests.support.sockets import EVENT, TIMEOUT_SECONDS, TRANSPORT_CLOSE, open_socket
from tests.support.wallet import pay_at_gateway


def count_sockets():
    socket_count = db.session.query(SessionSocket).count()
    db.session.commit()
    return socket_count


def test_api_is_ready_without_the_dev_directory(deployment):
    api = deployment.start_api()

    assert api.get("/ready").json() == {"status": "ok"}
    assert api.post("/dev/agencies", json={}).status_code == 404


@pytest.mark.parametrize("name", ["SECRET_KEY", "GATEWAY_WEBHOOK_SECRET"])
def test_entry_point_refuses_to_start_without_a_secret(deployment, name):
    del deployment.environment[name]

    process = deployment.start_process("wsgi", [sys.executable, "-m", "safardesk.wsgi"])

    assert process.child.wait(60) == 1
    assert f"{name.lower()}\n  Field required" in process.log_path.read_text()


def test_api_is_healthy_but_not_ready_without_postgresql(deployment):
    deployment.environment["DATABASE_URL"] = f"postgresql://127.0.0.1:{find_free_port()}/safardesk"

    assert deployment.start_api().get("/ready").status_code == 503


def test_metrics_need_their_token(client):
    assert client.get("/metrics").status_code == 401


def test_metrics_count_the_requests_of_every_worker(deployment):
    api = deployment.start_api(worker_count=2)
    for _ in range(40):
        api.get("/wallet", headers={"Connection": "close"})

    metrics = api.get(
        "/metrics", headers={"Authorization": f"Bearer {deployment.environment['METRICS_TOKEN']}"}
    )

    assert 'safardesk_request_duration_seconds_count{route="GET /wallet",status="401"} 40.0' in metrics.text
    assert 'safardesk_job_delay_seconds{job="bookings"} 0.0' in metrics.text


def test_payment_worker_pays_and_notifies_while_no_supplier_job_runs(
    deployment, client, sandbox, held_group, authorization
):
    api = deployment.start_api()
    deployment.start_process("worker", build_worker_command("payments"))
    socket, _ = open_socket(api.base_url.port, client.token)
    body = {
        "amountPaise": 500_000,
        "method": "upi",
        "bookingGroupId": held_group["id"],
        "expectedPayablePaise": 500_000,
    }
    top_up = api.post("/top-ups", json=body, headers=authorization | {"Idempotency-Key": str(uuid4())}).json()
    pay_at_gateway(sandbox, top_up["id"])

    [webhook] = sandbox.list_webhooks()
    sandbox.state.outbox.deliver_webhook(
        webhook, lambda path, text, headers: api.post(path, content=text, headers=headers).is_success
    )

    # Only the worker's process changes the booking, so this event crossed Redis.
    wait_until(lambda: (socket.receive(1) or "").startswith(EVENT + '["booking:updated"'))
    assert read_booking(client, held_group)["status"] == "pending_payment"


def test_closed_sockets_leave_no_row_and_log_no_error(deployment, client):
    port = deployment.start_api().base_url.port
    closed_socket, dropped_socket = (open_socket(port, client.token)[0] for _ in range(2))
    assert count_sockets() == 2

    closed_socket.close()
    dropped_socket.sock.shutdown(SHUT_RDWR)

    wait_until(lambda: count_sockets() == 0)
    deployment.api.child.terminate()
    deployment.api.child.wait(60)
    assert [event for event in deployment.read_api_events() if event["level"] != "info"] == []


def test_shutdown_closes_sockets_instead_of_waiting_for_them(deployment, client):
    socket, _ = open_socket(deployment.start_api().base_url.port, client.token)

    deployment.api.child.terminate()

    assert socket.receive(TIMEOUT_SECONDS) == TRANSPORT_CLOSE
    assert deployment.api.child.wait(60) == 0
    assert [event for event in deployment.read_api_events() if event["level"] != "info"] == []
