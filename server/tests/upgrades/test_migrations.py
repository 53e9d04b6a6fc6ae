import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask_migrate import downgrade, upgrade
from sqlalchemy import text

from safardesk.app import MIGRATIONS_DIRECTORY
from safardesk.extensions import db
from safardesk.reports.invariants import list_violations
from tests.support.records import create_records

MONEY_TOTALS = """
    SELECT (SELECT sum(balance_paise) FROM agencies),
        (SELECT count(*) FROM ledger_entries),
        (SELECT count(*) FROM bookings)
"""


def read_money_totals():
    totals = db.session.execute(text(MONEY_TOTALS)).one()
    db.session.commit()
    return totals


def read_rows(table_name):
    rows = set(db.session.execute(db.metadata.tables[table_name].select()))
    db.session.commit()
    return rows


@pytest.fixture
def revisions():
    """Every revision, oldest first."""
    yield [script.revision for script in ScriptDirectory(str(MIGRATIONS_DIRECTORY)).walk_revisions()][::-1]
    db.session.rollback()
    upgrade()


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_each_migration_keeps_the_money_of_a_populated_database(revisions, funded_client, agency, sandbox):
    # Only today's code can write records, so they reach the first schema by downgrades.
    create_records(funded_client, agency, sandbox)
    expected_totals = read_money_totals()
    downgrade(revision=revisions[0])

    for revision in revisions:
        upgrade(revision=revision)
        assert read_money_totals() == expected_totals, revision

    assert list_violations() == []


@pytest.mark.usefixtures("revisions")
@pytest.mark.parametrize("table_name", ["booking_dates", "booking_search_terms"])
def test_upgrade_fills_the_columns_that_are_copied_from_bookings(table_name, funded_client, agency, sandbox):
    create_records(funded_client, agency, sandbox)
    expected_rows = read_rows(table_name)
    downgrade(revision="0001")

    upgrade()

    assert read_rows(table_name) == expected_rows
