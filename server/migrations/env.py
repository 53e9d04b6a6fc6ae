"""Alembic environment, run by `flask db` inside an app context."""

from alembic import context

from safardesk.extensions import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, transaction_per_migration=True)
    with context.begin_transaction():
        context.run_migrations()
