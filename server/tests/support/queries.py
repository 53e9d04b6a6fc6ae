from sqlalchemy import event

from safardesk.extensions import db


def count_queries(function):
    """Return how many SQL statements `function` runs."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)
