"""Compares our ledger with the sandbox's own records. Callers provide an app context."""

from collections import Counter

from sqlalchemy import text

from dev.faults.injection import COMMISSION_PAISE
from safardesk.core.model import JsonObject
from safardesk.extensions import db

UNRESOLVED_BOOKINGS = """
    SELECT count(*) FROM bookings
    WHERE status NOT IN ('confirmed', 'refunded', 'failed') OR next_attempt_at IS NOT NULL
"""
UNFINISHED_TOP_UPS = "SELECT count(*) FROM top_ups WHERE state = 'pending'"
# A booking's entries are keyed by its id, and a top-up's by the gateway's payment id.
LEDGER_TOTALS = """
    SELECT coalesce(booking_id::text, gateway_payment_id), sum(amount_paise)::bigint
    FROM ledger_entries WHERE state = 'settled' GROUP BY 1
"""


def read_number(query: str) -> int:
    number = db.session.scalar(text(query))
    db.session.commit()
    return int(number)


def count_unfinished_rows() -> int:
    return read_number(UNRESOLVED_BOOKINGS) + read_number(UNFINISHED_TOP_UPS)


def calculate_difference_paise(orders: list[JsonObject], gateway_orders: list[JsonObject]) -> int:
    """Add up the error of each booking, of each payment and of the balances, so that none offsets another."""
    expected_paise: Counter[str] = Counter()
    for order in orders:
        commission_paise = COMMISSION_PAISE if order["state"] == "confirmed" else 0
        expected_paise[order["clientReference"]] = (
            commission_paise + order["refundedPaise"] - order["chargedPaise"]
        )
    for gateway_order in gateway_orders:
        for payment in gateway_order["payments"]:
            expected_paise[payment["id"]] = payment["amountPaise"] if payment["status"] == "captured" else 0

    balance_error_paise = read_number("SELECT sum(balance_paise) FROM agencies") - expected_paise.total()
    error_paise = Counter(dict(db.session.execute(text(LEDGER_TOTALS)).all()))
    error_paise.subtract(expected_paise)
    return sum(map(abs, error_paise.values())) + abs(balance_error_paise)


def count_duplicate_tickets(orders: list[JsonObject]) -> int:
    return sum(max(0, order["issueCount"] - 1) for order in orders)
