"""Reads the ledger, and keeps the entries that have not settled."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, select

from safardesk.core.clock import get_india_day_end, get_india_day_start
from safardesk.core.database import add_row_lock
from safardesk.core.events import emit_after_commit
from safardesk.core.pagination import fetch_page
from safardesk.extensions import db
from safardesk.wallet.models import LedgerEntry, LedgerEntryState, LedgerEntryType
from safardesk.wallet.schemas import LedgerEntryResponse, LedgerPage, LedgerQuery


def build_date_conditions(from_date: date | None, to_date: date | None) -> list[ColumnElement[bool]]:
    conditions = []
    if from_date:
        conditions.append(LedgerEntry.created_at >= get_india_day_start(from_date))
    if to_date:
        conditions.append(LedgerEntry.created_at <= get_india_day_end(to_date))
    return conditions


def list_ledger_entries(agency_id: UUID, query: LedgerQuery) -> LedgerPage:
    filters = query.model_dump(by_alias=False, include={"type", "state"}, exclude_none=True)
    statement = select(LedgerEntry).filter_by(agency_id=agency_id, **filters)
    statement = statement.where(*build_date_conditions(query.from_date, query.to_date))
    entries, next_cursor = fetch_page(statement, LedgerEntry, query)
    items = [LedgerEntryResponse.model_validate(entry) for entry in entries]
    return LedgerPage(items=items, next_cursor=next_cursor)


def lock_source_entry(source_id: UUID, entry_type: LedgerEntryType) -> LedgerEntry:
    statement = select(LedgerEntry).filter_by(source_id=source_id, type=entry_type)
    return db.session.scalars(add_row_lock(statement)).one()


def add_pending_entry(entry: LedgerEntry) -> None:
    db.session.add(entry)
    emit_after_commit(entry.agency_id, "wallet:updated", {})


def reject_pending_entry(entry: LedgerEntry) -> None:
    entry.state = LedgerEntryState.REJECTED
    emit_after_commit(entry.agency_id, "wallet:updated", {})
