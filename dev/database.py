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


def create_database(database_url: str, *, is_replaced: bool = False) -> None:
    """Create the database if it is missing. With `is_replaced`, drop an existing one first."""
    url = make_url(database_url)
    name = sql.Identifier(str(url.database))
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(
        maintenance_url.render_as_string(hide_password=False), autocommit=True
    ) as connection:
        if is_replaced:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [url.database]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
