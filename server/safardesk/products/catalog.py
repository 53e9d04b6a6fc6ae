"""Copies suppliers' static catalogues into PostgreSQL, a page per transaction, so a sync can resume."""

import re
import unicodedata
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from difflib import get_close_matches
from typing import Any

import structlog
from pydantic import ValidationError
from sqlalchemy import JSON, ColumnElement, and_, cast, func, inspect, literal_column, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute, Mapped, mapped_column

from safardesk.core.database import get_table
from safardesk.core.model import Base, JsonObject
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.extensions import db
from safardesk.integrations.supplier.protocol import Supplier

MAX_SPELLING_CANDIDATE_COUNT = 5000
# This allows one wrong letter in five.
MIN_SPELLING_SIMILARITY = 0.8

logger = structlog.get_logger()


class CatalogCursor(Base):
    """Where an unfinished sync continues. A finished one has no row."""

    __tablename__ = "catalog_cursors"

    supplier_id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    cursor: Mapped[str]
    item_count: Mapped[int]


@dataclass(frozen=True)
class Catalog:
    kind: str
    product: Product
    item_model: type[Schema]
    store_items: Callable[[list[Any]], None]


@dataclass(frozen=True)
class SyncProgress:
    item_count: int
    total_count: int | None


def sync_catalog(supplier: Supplier, catalog: Catalog) -> Iterator[SyncProgress]:
    """Store the catalogue from where the last sync stopped, and yield after each page."""
    key = {"supplier_id": supplier.id, "kind": catalog.kind}
    saved = db.session.get(CatalogCursor, key)
    cursor, item_count = (saved.cursor, saved.item_count) if saved else (None, 0)
    db.session.commit()
    while True:
        page = supplier.list_catalog(catalog.kind, cursor)
        catalog.store_items(_parse_items(page.items, catalog))
        cursor, item_count = page.next_cursor, item_count + len(page.items)
        if cursor:
            saved = db.session.merge(CatalogCursor(**key, cursor=cursor, item_count=item_count))
        elif saved:
            db.session.delete(saved)
        db.session.commit()
        yield SyncProgress(item_count, page.total_count)
        if not cursor:
            return


def _parse_items(raw_items: list[JsonObject], catalog: Catalog) -> list[Schema]:
    items = []
    for raw_item in raw_items:
        try:
            items.append(catalog.item_model.model_validate(raw_item))
        except ValidationError as error:
            logger.warning("invalid_catalog_item_dropped", kind=catalog.kind, error=str(error))
    return items


def upsert_rows(model: type[Base], rows: list[JsonObject]) -> None:
    """Insert or update rows, which have every column, in one statement. The last row of a key wins."""
    table = get_table(model)
    key_names = [column.name for column in inspect(model).primary_key]
    rows_by_key = {tuple(row[name] for name in key_names): row for row in rows}
    records = func.json_populate_recordset(
        literal_column(f"null::{table.name}"), cast(list(rows_by_key.values()), JSON)
    ).table_valued(*table.columns.keys())
    statement = insert(table).from_select(table.columns.keys(), select(records))
    updates = {column.name: column for column in statement.excluded if column.name not in key_names}
    db.session.execute(
        statement.on_conflict_do_update(index_elements=key_names, set_=updates)
        if updates
        else statement.on_conflict_do_nothing()
    )


def normalize_search_text(text: str) -> str:
    """Lower-case words without accents or punctuation, separated by single spaces."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold())
    unaccented_text = re.sub(r"[\u0300-\u036f'’]", "", decomposed_text)
    return " ".join(re.findall(r"\w+", unaccented_text))


def list_search_terms(*names: str) -> set[str]:
    """Return each name from each of its words on, so that a prefix search finds any word."""
    word_lists = [normalize_search_text(name).split() for name in names]
    return {" ".join(words[index:])[:100] for words in word_lists for index in range(len(words))}


def match_prefix(term_column: InstrumentedAttribute[str], prefix: str) -> ColumnElement[bool]:
    """A range of a column with byte order, which an index serves even in a prepared statement."""
    return and_(term_column >= prefix, term_column < prefix + "\U0010ffff")


def correct_spelling(term_column: InstrumentedAttribute[str], text: str) -> str:
    """Return the term's first words that are closest to normalised `text`, or `text` if none is close.

    The first two letters must be right, which keeps the candidates to one range of the index.
    """
    terms = db.session.scalars(
        select(term_column).where(match_prefix(term_column, text[:2])).limit(MAX_SPELLING_CANDIDATE_COUNT)
    )
    word_count = len(text.split())
    candidates = {" ".join(term.split()[:word_count]) for term in terms}
    matches = get_close_matches(text, candidates, n=1, cutoff=MIN_SPELLING_SIMILARITY)
    return matches[0] if matches else text
