from sqlalchemy import text

from safardesk.extensions import db, get_redis


def reset_backends(sandbox):
    """Empty the sandbox, the database and Redis."""
    sandbox.reset()
    db.session.remove()
    tables = reversed(db.metadata.sorted_tables)
    db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
    db.session.commit()
    get_redis().flushdb()
