from safardesk.core.concurrency import map_concurrently
from safardesk.core.jobs import get_jobs, list_due_row_ids, run_job
from safardesk.extensions import db


def list_due_jobs():
    due_jobs = [(name, row_id) for name, job in get_jobs().items() for row_id in list_due_row_ids(job)]
    db.session.commit()
    return due_jobs


def run_due_jobs():
    """Do what the workers would do now, until no job is due."""
    while due_jobs := list_due_jobs():
        for due_job in due_jobs:
            map_concurrently(lambda arguments: run_job(*arguments), [due_job])


def call_concurrently(function, call_count):
    return map_concurrently(lambda _: function(), range(call_count))
