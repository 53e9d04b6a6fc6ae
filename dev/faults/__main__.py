"""`npm run test:faults`: books under injected faults, then compares the ledger with the sandbox."""

import argparse
import json
import signal
import sys
import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import httpx

from dev.agencies import SampleAgency, create_agency, create_user
from dev.faults import comparison
from dev.faults.injection import add_sandbox_faults, inject_faults
from dev.faults.stack import DATA_DIRECTORY, SANDBOX_URL, Stack, run_stack
from dev.faults.traffic import Agent
from safardesk.accounts.models import Role
from safardesk.accounts.sessions import create_session_token
from safardesk.extensions import db
from safardesk.reports.invariants import list_violations

# Few agencies and many threads, so that requests contend for each balance.
AGENCY_COUNT = 4
THREAD_COUNT = 24
MIN_TRAFFIC_TIMEOUT_SECONDS = 180
TRAFFIC_TIMEOUT_SECONDS_PER_BOOKING = 0.5
RECOVERY_TIMEOUT_SECONDS = 600


def create_tokens_by_agency_id() -> dict[str, str]:
    tokens = {}
    for index in range(AGENCY_COUNT):
        agency = create_agency(SampleAgency())
        user = create_user(agency, Role.OWNER, "Asha Mehta", f"+91987000000{index}", f"{index}@example.com")
        tokens[str(agency.id)] = create_session_token(user)
    db.session.commit()
    return tokens


def run_traffic(stack: Stack, agents: list[Agent], booking_count: int) -> tuple[int, Counter[str]]:
    """Return the number of faults, and the errors with which agents gave up."""
    is_finished = Event()
    with ThreadPoolExecutor(THREAD_COUNT + 1) as executor:
        injection = executor.submit(inject_faults, stack, is_finished)
        try:
            bookings = [
                executor.submit(agents[index % len(agents)].book_flight) for index in range(booking_count)
            ]
            errors = Counter(repr(error) for booking in bookings if (error := booking.exception()))
        finally:
            is_finished.set()
            executor.shutdown(cancel_futures=True)
    db.session.remove()
    return injection.result(), errors


def wait_for_recovery() -> None:
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while (row_count := comparison.count_unfinished_rows()) and time.monotonic() < deadline:
        print(f"Waiting for {row_count} unfinished rows", flush=True)
        time.sleep(10)


def run_fault_test(stack: Stack, sandbox: httpx.Client, booking_count: int) -> bool:
    tokens = create_tokens_by_agency_id()
    add_sandbox_faults(sandbox, list(tokens))
    timeout_seconds = MIN_TRAFFIC_TIMEOUT_SECONDS + booking_count * TRAFFIC_TIMEOUT_SECONDS_PER_BOOKING
    agents = [Agent(token, sandbox, time.monotonic() + timeout_seconds) for token in tokens.values()]
    print(f"Making {booking_count} bookings. The processes' logs are in {DATA_DIRECTORY}", flush=True)
    fault_count, errors = run_traffic(stack, agents, booking_count)
    wait_for_recovery()

    orders = sandbox.post("/control/orders/query", json={}).raise_for_status().json()
    gateway_orders = sandbox.get("/control/gateway/orders").raise_for_status().json()["orders"]
    print("Supplier orders by state:", dict(Counter(order["state"] for order in orders)))
    print("Gateway orders:", len(gateway_orders))
    for error, error_count in errors.most_common(5):
        print(f"{error_count} bookings ended with {error}")
    failures = {
        "differencePaise": comparison.calculate_difference_paise(orders, gateway_orders),
        "duplicateTicketCount": comparison.count_duplicate_tickets(orders),
        "unresolvedBookingCount": comparison.read_number(comparison.UNRESOLVED_BOOKINGS),
        "violationCount": len(list_violations()),
        "serverErrorCount": sum(len(agent.server_errors) for agent in agents),
        "clientErrorCount": errors.total(),
    }
    stored_count = comparison.read_number("SELECT count(*) FROM bookings")
    print(json.dumps({"bookingCount": stored_count, "faultCount": fault_count, **failures}))
    return stored_count >= booking_count and not any(failures.values())


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--bookings", type=int, default=5000, help="how many bookings to make")
    arguments = parser.parse_args()
    # Unwinds like Ctrl-C, so that the child processes are killed.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with (
        run_stack() as stack,
        stack.app.app_context(),
        httpx.Client(base_url=SANDBOX_URL, timeout=120) as sandbox,
    ):
        is_passed = run_fault_test(stack, sandbox, arguments.bookings)
    sys.exit(0 if is_passed else 1)
