import time
from dataclasses import dataclass
from typing import cast

from flask import current_app

from dev.sandbox.outbox import Outbox
from dev.sandbox.store import Store


@dataclass(frozen=True)
class SandboxState:
    store: Store
    outbox: Outbox
    # The sandbox's own address, for links that a browser opens.
    public_url: str
    has_latency: bool


def get_state() -> SandboxState:
    return cast(SandboxState, current_app.extensions["sandbox"])


def get_store() -> Store:
    return get_state().store


def simulate_latency(seconds: float) -> None:
    if get_state().has_latency:
        time.sleep(seconds)
