"""Background work that PostgreSQL records and Celery only triggers.

A row with pending work has `next_attempt_at`. `schedule_job` enqueues a task after the commit, and
`enqueue_overdue_jobs` enqueues it again if that message is lost. A task runs a step only while it
holds the row's lease.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from typing import Any, Literal, cast
from uuid import UUID

import structlog
from celery import Celery
from flask import current_app
from sqlalchemy import ColumnElement, Index, Update, and_, bindparam, case, or_, select, text, update
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.sql.dml import ReturningUpdate

from safardesk.core.clock import get_now
from safardesk.core.database import execute_without_flush, get_table, run_after_commit
from safardesk.core.model import Entity
from safardesk.extensions import db

# Longer than the outbound calls of one step, at most three of 10 seconds each.
LEASE_DURATION = timedelta(seconds=60)
OVERDUE_BATCH_SIZE = 500
OVERDUE_TASK_EXPIRY_SECONDS = 10

logger = structlog.get_logger()


class JobEntity(Entity):
    """A row that can have pending work. Put `create_job_index` in its `__table_args__`."""

    __abstract__ = True

    next_attempt_at: Mapped[datetime | None] = mapped_column(sort_order=1)
    lease_expires_at: Mapped[datetime | None] = mapped_column(sort_order=1)


def create_job_index() -> Index:
    return Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL"))


@dataclass(frozen=True)
class Job:
    """`run_step` takes a row id and returns the time of the next step, or None when none remains."""

    model: type[JobEntity]
    run_step: Callable[[UUID], datetime | None]
    queue: Literal["suppliers", "payments", "default"]


def get_jobs() -> dict[str, Job]:
    """Return the registered jobs by table name."""
    return cast(dict[str, Job], current_app.extensions["jobs"])


def schedule_job(row: JobEntity) -> None:
    """Run the row's job as soon as this transaction commits."""
    row.next_attempt_at = get_now()
    job = get_jobs()[row.__tablename__]
    run_after_commit(lambda: _enqueue_job(job, row.id))


def calculate_retry_time(started_at: datetime, *, max_delay: timedelta = timedelta(minutes=5)) -> datetime:
    """Back off in proportion to how long the work has been pending."""
    now = get_now()
    return now + min(max((now - started_at) / 4, timedelta(seconds=1)), max_delay)


def list_due_row_ids(job: Job) -> Sequence[UUID]:
    statement = select(job.model.id).where(_is_due(job.model)).order_by(job.model.next_attempt_at)
    return db.session.scalars(statement.limit(OVERDUE_BATCH_SIZE), {"now": get_now()}).all()


def enqueue_overdue_jobs() -> None:
    for job in get_jobs().values():
        for row_id in list_due_row_ids(job):
            # The expiry keeps copies from piling up while workers are behind.
            _enqueue_job(job, row_id, expires=OVERDUE_TASK_EXPIRY_SECONDS)


def run_job(table_name: str, row_id: UUID) -> None:
    """Run the row's due steps. If a step raises, it is retried when its lease expires."""
    job = get_jobs()[table_name]
    while lease_expires_at := _acquire_lease(job.model, row_id):
        db.session.expire_all()
        step_time = job.run_step(row_id)
        next_attempt_at = _release_lease(job.model, row_id, lease_expires_at, step_time)
        if next_attempt_at is None or next_attempt_at > get_now():
            return


def _enqueue_job(job: Job, row_id: UUID, **options: Any) -> None:
    celery: Celery = current_app.extensions["celery"]
    arguments = (job.model.__tablename__, row_id)
    celery.send_task("run_job", arguments, queue=job.queue, retry=False, **options)


def _is_due(model: type[JobEntity]) -> ColumnElement[bool]:
    """The statement takes the parameter `now`."""
    now = bindparam("now", type_=model.next_attempt_at.type)
    return and_(
        model.next_attempt_at <= now,
        or_(model.lease_expires_at.is_(None), model.lease_expires_at <= now),
    )


@cache
def _build_acquire_statement(model: type[JobEntity]) -> Update:
    # This waits for a locked row: the job of each booking locks all the others of its group.
    return (
        update(get_table(model))
        .where(model.id == bindparam("row_id"), _is_due(model))
        .values(lease_expires_at=bindparam("lease_end"), next_attempt_at=bindparam("lease_end"))
    )


@cache
def _build_release_statement(model: type[JobEntity]) -> ReturningUpdate[datetime | None]:
    lease_end = bindparam("lease_end", type_=model.next_attempt_at.type)
    step_time = bindparam("step_time", type_=model.next_attempt_at.type)
    # A `schedule_job` during the step changed next_attempt_at, and that request must survive.
    next_attempt_at = case((model.next_attempt_at == lease_end, step_time), else_=model.next_attempt_at)
    return (
        update(get_table(model))
        .where(model.id == bindparam("row_id"), model.lease_expires_at == lease_end)
        .values(lease_expires_at=None, next_attempt_at=next_attempt_at)
        .returning(model.next_attempt_at)
    )


def _acquire_lease(model: type[JobEntity], row_id: UUID) -> datetime | None:
    now = get_now()
    parameters = {"row_id": row_id, "now": now, "lease_end": now + LEASE_DURATION}
    is_leased = execute_without_flush(_build_acquire_statement(model), parameters).rowcount == 1
    db.session.commit()
    return now + LEASE_DURATION if is_leased else None


def _release_lease(
    model: type[JobEntity], row_id: UUID, lease_expires_at: datetime, step_time: datetime | None
) -> datetime | None:
    # The step may have left a `schedule_job` unflushed.
    db.session.flush()
    parameters = {"row_id": row_id, "lease_end": lease_expires_at, "step_time": step_time}
    stored_time: datetime | None = execute_without_flush(_build_release_statement(model), parameters).scalar()
    db.session.commit()
    return stored_time
