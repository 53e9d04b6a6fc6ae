"""Checks the rules that keep money right. `flask ledger verify` and a daily job run them."""

from dataclasses import dataclass
from uuid import UUID

import click
from flask import Blueprint
from sqlalchemy import text

from safardesk.extensions import db
from safardesk.reconciliation.models import CaseKind
from safardesk.reconciliation.service import open_case

blueprint = Blueprint("ledger", __name__)

BOOKING_TOTALS = """
    SELECT b.id, b.agency_id, b.status, b.confirmed_at,
        coalesce(sum(e.amount_paise), 0) AS total_paise,
        coalesce(sum(e.amount_paise) FILTER (WHERE e.type IN ('debit', 'refund')), 0) AS net_refund_paise,
        count(e.id) FILTER (WHERE e.type = 'debit' AND e.source_id = b.id) AS debit_count
    FROM bookings b LEFT JOIN ledger_entries e ON e.booking_id = b.id AND e.state = 'settled'
    GROUP BY b.id
"""

# Each query selects the id and the agency of the rows that break its rule.
INVARIANT_QUERIES = {
    "an agency's balance equals the sum of its settled entries": """
        SELECT a.id, a.id FROM agencies a
        LEFT JOIN ledger_entries e ON e.agency_id = a.id AND e.state = 'settled'
        GROUP BY a.id HAVING a.balance_paise <> coalesce(sum(e.amount_paise), 0)
    """,
    "each entry's balance follows from the one before": """
        SELECT id, agency_id FROM (
            SELECT id, agency_id, balance_after_paise - amount_paise AS stated_paise,
                lag(balance_after_paise, 1, 0::bigint)
                    OVER (PARTITION BY agency_id ORDER BY sequence_number) AS previous_paise
            FROM ledger_entries WHERE state = 'settled'
        ) entries WHERE stated_paise <> previous_paise
    """,
    "a failed or unpaid booking nets to zero": f"""
        SELECT id, agency_id FROM ({BOOKING_TOTALS}) b WHERE status IN ('failed', 'held') AND total_paise <> 0
    """,
    "a booking's refunds never exceed its debits": f"""
        SELECT id, agency_id FROM ({BOOKING_TOTALS}) b WHERE net_refund_paise > 0
    """,
    "a paid booking has exactly one debit": f"""
        SELECT id, agency_id FROM ({BOOKING_TOTALS}) b
        WHERE status NOT IN ('failed', 'held') AND debit_count <> 1
    """,
    "a captured payment is credited or has a case": """
        SELECT w.id, NULL FROM gateway_webhooks w
        WHERE w.type = 'payment.captured'
        AND NOT EXISTS (
            SELECT FROM ledger_entries WHERE gateway_payment_id = w.payment_id AND state = 'settled'
        )
        AND NOT EXISTS (
            SELECT FROM reconciliation_cases WHERE subject_reference = w.body->'data'->>'orderReference'
        )
    """,
    "an unfinished row has a next attempt or an open case": """
        SELECT id, agency_id FROM (
            SELECT id, agency_id, next_attempt_at FROM bookings WHERE status IN ('held', 'pending_payment')
            UNION ALL
            SELECT id, agency_id, next_attempt_at FROM booking_changes
            WHERE state IN ('requested', 'refund_pending')
            UNION ALL
            SELECT id, agency_id, next_attempt_at FROM top_ups WHERE state = 'pending'
        ) unfinished WHERE next_attempt_at IS NULL AND NOT EXISTS (
            SELECT FROM reconciliation_cases
            WHERE subject_reference = unfinished.id::text AND resolved_at IS NULL
        )
    """,
}


@dataclass(frozen=True)
class Violation:
    invariant: str
    row_id: UUID
    agency_id: UUID | None


def list_violations() -> list[Violation]:
    violations = [
        Violation(invariant, row_id, agency_id)
        for invariant, query in INVARIANT_QUERIES.items()
        for row_id, agency_id in db.session.execute(text(query)).all()
    ]
    db.session.commit()
    return violations


def verify_ledger() -> None:
    """Open a case for each violation."""
    for violation in list_violations():
        description = f"Row {violation.row_id} breaks the rule that {violation.invariant}."
        open_case(CaseKind.LEDGER_MISMATCH, violation.row_id, violation.agency_id, description)
    db.session.commit()


@blueprint.cli.command("verify")
def print_violations() -> None:
    """Check the ledger's invariants, and exit with status 1 if any is broken."""
    violations = list_violations()
    for violation in violations:
        click.echo(f"{violation.row_id}: expected that {violation.invariant}")
    if violations:
        raise click.ClickException(f"violation_count={len(violations)}")
    click.echo(f"All {len(INVARIANT_QUERIES)} invariants hold.")
