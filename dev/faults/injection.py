"""Faults in the run's own processes, Redis, database connections and sandbox."""

import time
from collections.abc import Callable
from itertools import cycle
from random import choice
from threading import Event

import httpx
from redis import Redis

from dev.database import drop_connections
from dev.faults.stack import SETTINGS, Stack

FAULT_INTERVAL_SECONDS = 3
REDIS_DOWNTIME_SECONDS = 2
NET_PAISE = 500_001
COMMISSION_PAISE = 20_003
SUPPLIER_RULES = [
    {"effect": "offer", "netPaise": NET_PAISE, "commissionPaise": COMMISSION_PAISE, "penaltyPaise": 300_007},
    # Any confirm that is wrongly repeated issues a second ticket.
    {"effect": "duplicate_ticket"},
    {"effect": "lose_response", "rate": 0.05},
    {"effect": "fail", "rate": 0.03},
    {"effect": "refuse", "operation": "confirm_order", "rate": 0.02},
    {"effect": "price_change", "operation": "confirm_order", "deltaPaise": 10_000, "rate": 0.02},
    {"effect": "slow_ticketing", "seconds": 3, "rate": 0.05},
    {"effect": "rejected_change", "rate": 0.1},
]


def add_sandbox_faults(sandbox: httpx.Client, agency_ids: list[str]) -> None:
    for rule in SUPPLIER_RULES:
        sandbox.post("/control/rules", json=rule).raise_for_status()
    for agency_id in agency_ids:
        webhook_rule = {"copyCount": 3, "delaySeconds": 0}
        sandbox.put(f"/control/gateway/webhooks/{agency_id}", json=webhook_rule).raise_for_status()


def kill_worker(stack: Stack) -> None:
    choice(stack.workers).restart()


def kill_api(stack: Stack) -> None:
    choice(stack.apis).restart()


def flush_redis(_stack: Stack) -> None:
    with Redis.from_url(SETTINGS.redis_url) as redis:
        redis.flushdb()


def restart_redis(stack: Stack) -> None:
    stack.redis.kill()
    time.sleep(REDIS_DOWNTIME_SECONDS)
    stack.redis.start()


def drop_database_connections(_stack: Stack) -> None:
    drop_connections(SETTINGS.database_url)


FAULTS: list[Callable[[Stack], None]] = [
    kill_worker,
    drop_database_connections,
    flush_redis,
    kill_api,
    restart_redis,
]


def inject_faults(stack: Stack, is_traffic_finished: Event) -> int:
    """Inject the faults in turn, each at least once, until the traffic ends. Return their count."""
    fault_count = 0
    for inject_fault in cycle(FAULTS):
        if is_traffic_finished.is_set() and fault_count >= len(FAULTS):
            break
        time.sleep(FAULT_INTERVAL_SECONDS)
        inject_fault(stack)
        fault_count += 1
    return fault_count
