"""Checks that PostgreSQL and Redis answer, then creates and migrates the development database."""

import sys

import psycopg
from flask_migrate import upgrade
from redis import Redis, RedisError

from dev.database import create_database
from dev.server import app
from dev.settings import DATABASE_URL, IS_E2E_STACK, REDIS_URL


def prepare_backends() -> None:
    try:
        create_database(DATABASE_URL, is_replaced=IS_E2E_STACK)
    except psycopg.Error as error:
        sys.exit(
            f"PostgreSQL is not usable: {error}\n"
            "Start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/safardesk_dev"
        )
    try:
        redis = Redis.from_url(REDIS_URL)
        redis.ping()
    except RedisError as error:
        sys.exit(f"Redis is not usable: {error}\nStart it, or set REDIS_URL=redis://HOST:6379/0")
    if IS_E2E_STACK:
        redis.flushdb()
    with app.app_context():
        upgrade()


if __name__ == "__main__":
    prepare_backends()
