"""Keyset pagination, newest first."""

from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, Subquery, tuple_

from safardesk.core.errors import InvalidFieldsError
from safardesk.core.model import Entity
from safardesk.core.schema import Schema
from safardesk.extensions import db

EntityT = TypeVar("EntityT", bound=Entity)


class PageQuery(Schema):
    cursor: str | None = Field(None, max_length=100)
    limit: int = Field(30, ge=1, le=100)


def _parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        created_at, row_id = cursor.split("_")
        return datetime.fromisoformat(created_at), UUID(row_id)
    except ValueError:
        raise InvalidFieldsError({"cursor": "invalid_cursor"}) from None


def fetch_page(
    statement: Select[EntityT], source: type[EntityT] | Subquery, query: PageQuery
) -> tuple[Sequence[EntityT], str | None]:
    """Return one page of rows, and the cursor of the next page if there is one.

    The order is that of `source`: the rows' model, or a joined subquery with their `created_at` and `id`.
    """
    columns = source.c if isinstance(source, Subquery) else source
    if query.cursor:
        statement = statement.where(tuple_(columns.created_at, columns.id) < _parse_cursor(query.cursor))
    statement = statement.order_by(columns.created_at.desc(), columns.id.desc()).limit(query.limit + 1)
    rows = db.session.scalars(statement).all()
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    return rows[: query.limit], f"{last_row.created_at.isoformat()}_{last_row.id}"
