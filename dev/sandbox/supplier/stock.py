"""Ownership of seats, so that none is sold twice. Callers that write hold the store's lock."""

import time
from collections.abc import Sequence
from datetime import datetime

from dev.sandbox.errors import RefusalError
from dev.sandbox.products.base import StockUnit
from dev.sandbox.state import get_store
from dev.sandbox.store import Document

COLLECTION = "stock"


def get_claims(group: str) -> Document:
    """Return the group's unexpired claims by unit name."""
    claims = get_store().get(COLLECTION, group) or {}
    now = time.time()
    return {name: claim for name, claim in claims.items() if (claim["expiresAt"] or now) >= now}


def require_free_units(units: Sequence[StockUnit], client_reference: str) -> None:
    if len({(unit.group, unit.name) for unit in units}) < len(units):
        raise RefusalError("invalid_request", "the request names one seat twice")
    for unit in units:
        claim = get_claims(unit.group).get(unit.name)
        if claim and claim["clientReference"] != client_reference:
            raise RefusalError(unit.refusal_code, f"{unit.name} of {unit.group} belongs to another order")


def claim_units(units: Sequence[StockUnit], client_reference: str, expires_at: datetime | None) -> None:
    require_free_units(units, client_reference)
    claim = {"clientReference": client_reference, "expiresAt": expires_at and expires_at.timestamp()}
    for unit in units:
        get_store().put(COLLECTION, unit.group, get_claims(unit.group) | {unit.name: claim})


def release_units(units: Sequence[StockUnit], client_reference: str) -> None:
    for unit in units:
        claims = get_claims(unit.group)
        if claims.get(unit.name, {}).get("clientReference") == client_reference:
            del claims[unit.name]
            get_store().put(COLLECTION, unit.group, claims)
