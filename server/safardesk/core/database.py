"""Row lookup, row locks and callbacks that wait for the commit."""

from collections.abc import Callable, Mapping, Sequence
from contextvars import copy_context
from functools import cache
from threading import Thread
from typing import Any, TypeVar
from uuid import UUID

import structlog
from sqlalchemy import CursorResult, Executable, Select, Table, bindparam, event, select
from sqlalchemy.orm import Session

from safardesk.core.errors import NotFoundError
from safardesk.core.model import Base, Entity
from safardesk.extensions import db

EntityT = TypeVar("EntityT", bound=Entity)
SelectT = TypeVar("SelectT", bound=Select[Any])

CALLBACK_WAIT_SECONDS = 1

logger = structlog.get_logger()


@cache
def _build_row_statement(model: type[Entity], column_names: tuple[str, ...]) -> Select[Any]:
    return select(model).filter_by(**{name: bindparam(name) for name in column_names})


def find_row(model: type[EntityT], row_id: UUID, **filters: UUID | str) -> EntityT | None:
    values = {"id": row_id, **filters}
    row: EntityT | None = db.session.scalar(_build_row_statement(model, tuple(values)), values)
    return row


def get_row(model: type[EntityT], row_id: UUID, **filters: UUID | str) -> EntityT:
    """Return the row that matches `row_id` and `filters`, usually `agency_id`, or raise a 404."""
    row = find_row(model, row_id, **filters)
    if row is None:
        raise NotFoundError(f"{model.__tablename__} has no row with id={row_id}")
    return row


def add_row_lock(statement: SelectT, of: Sequence[type[Entity]] | None = None) -> SelectT:
    """Make `statement` lock its rows until the transaction ends, and refresh loaded instances.

    The mode is FOR NO KEY UPDATE, because FOR UPDATE deadlocks with foreign-key checks. `of` names the
    models to lock, where the statement also has an outer join.
    """
    return statement.with_for_update(key_share=True, of=of).execution_options(populate_existing=True)


@cache
def _build_lock_statement(model: type[Entity]) -> Select[Any]:
    return add_row_lock(select(model).where(model.id == bindparam("row_id")))


def lock_row(model: type[EntityT], row_id: UUID) -> EntityT:
    row: EntityT = db.session.scalars(_build_lock_statement(model), {"row_id": row_id}).one()
    return row


def get_table(model: type[Base]) -> Table:
    return model.metadata.tables[model.__tablename__]


def execute_without_flush(statement: Executable, parameters: Mapping[str, Any]) -> CursorResult[Any]:
    """Run a statement on `get_table` tables in the session's transaction. It sees no unflushed change.

    The session would flush first, and so split a row's pending update in two.
    """
    return db.session.connection().execute(statement, parameters)


def require_no_transaction() -> None:
    """Guard an outbound call, during which an open transaction would hold a pooled connection."""
    if db.session().in_transaction():
        raise RuntimeError("outbound call inside a database transaction; commit the session first")


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the transaction commits. It must not use the database."""
    db.session.connection()
    db.session.info.setdefault("commit_callbacks", []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_commit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    if callbacks := session.info.pop("commit_callbacks", []):
        # Every callback calls Redis. If it hangs, they time out in the background, not in the request.
        thread = Thread(target=copy_context().run, args=(_run_callbacks, callbacks), daemon=True)
        thread.start()
        thread.join(CALLBACK_WAIT_SECONDS)


def _run_callbacks(callbacks: list[Callable[[], object]]) -> None:
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The data is committed, so the request succeeded even if Redis is unreachable.
            logger.exception("commit_callback_failed")


@event.listens_for(Session, "after_rollback")
def _discard_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop("commit_callbacks", None)
