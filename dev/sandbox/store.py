import json
import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from threading import RLock
from typing import Any

Document = dict[str, Any]


class Store:
    """JSON documents by collection and key, in one SQLite file that survives a restart."""

    def __init__(self, path: Path) -> None:
        self._lock = RLock()
        self._connection = sqlite3.connect(path, check_same_thread=False, isolation_level=None)
        self._connection.executescript(
            """
            PRAGMA journal_mode = WAL;
            PRAGMA synchronous = OFF;
            CREATE TABLE IF NOT EXISTS documents (collection, key, body, PRIMARY KEY (collection, key));
            """
        )

    @contextmanager
    def lock(self) -> Iterator[None]:
        """Exclude other requests during a read followed by a write."""
        with self._lock:
            yield

    def get(self, collection: str, key: str) -> Document | None:
        rows = self._execute("SELECT body FROM documents WHERE collection = ? AND key = ?", collection, key)
        return json.loads(rows[0][0]) if rows else None

    def put(self, collection: str, key: str, document: Document) -> None:
        statement = "INSERT INTO documents VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET body = excluded.body"
        self._execute(statement, collection, key, json.dumps(document))

    def delete(self, collection: str, key: str) -> None:
        self._execute("DELETE FROM documents WHERE collection = ? AND key = ?", collection, key)

    def list_documents(self, collection: str) -> list[Document]:
        """Return the collection's documents, oldest first."""
        rows = self._execute("SELECT body FROM documents WHERE collection = ? ORDER BY rowid", collection)
        return [json.loads(body) for (body,) in rows]

    def clear(self) -> None:
        self._execute("DELETE FROM documents")

    def _execute(self, statement: str, *parameters: str) -> list[tuple[str]]:
        with self._lock:
            return self._connection.execute(statement, parameters).fetchall()
