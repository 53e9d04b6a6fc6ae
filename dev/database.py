"""Derives and creates databases on the servers that DATABASE_URL and REDIS_URL name."""

from urllib.parse import urlsplit

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def add_redis_index_offset(redis_url: str, offset: int) -> str:
    url = urlsplit(redis_url)
    return url._replace(path=f"/{int(url.path.lstrip('/') or 0) + offset}").geturl()


def _connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def create_database(database_url: str, *, is_replaced: bool = False) -> None:
    """Create the database if it is missing. With `is_replaced`, drop an existing one first."""
    if is_replaced:
        drop_database(database_url)
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_connections(database_url: str) -> None:
    """Close every other connection to this one database, as a failover would."""
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND backend_type = 'client backend'"
            " AND pid <> pg_backend_pid()"
        )
