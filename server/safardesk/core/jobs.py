"""Background work that PostgreSQL records and Celery only triggers.

A row with pending work has `next_attempt_at`. `schedule_job` enqueues a task after the commit, and
`enqueue_overdue_jobs` enqueues it again if that message is lost. A task runs a step only while it
holds the row's lease.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, Literal, cast
from uuid import UUID

import structlog
from celery import Celery
from flask import current_app
from sqlalchemy import ColumnElement, Index, and_, case, or_, select, text, update
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.clock import get_now
from safardesk.core.database import run_after_commit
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
    return db.session.scalars(statement.limit(OVERDUE_BATCH_SIZE)).all()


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
    now = get_now()
    return and_(
        model.next_attempt_at <= now,
        or_(model.lease_expires_at.is_(None), model.lease_expires_at <= now),
    )


def _acquire_lease(model: type[JobEntity], row_id: UUID) -> datetime | None:
    lease_expires_at = get_now() + LEASE_DURATION
    # This waits for a locked row: the job of each booking locks all the others of its group.
    due_row = select(model.id).where(model.id == row_id, _is_due(model))
    leased_id = db.session.scalar(
        update(model)
        .where(model.id == due_row.with_for_update(key_share=True).scalar_subquery())
        .values(lease_expires_at=lease_expires_at, next_attempt_at=lease_expires_at)
        .returning(model.id),
        execution_options={"synchronize_session": False},
    )
    db.session.commit()
    return lease_expires_at if leased_id else None


def _release_lease(
    model: type[JobEntity], row_id: UUID, lease_expires_at: datetime, step_time: datetime | None
) -> datetime | None:
    # A `schedule_job` during the step changed next_attempt_at, and that request must survive.
    next_attempt_at = case(
        (model.next_attempt_at == lease_expires_at, step_time), else_=model.next_attempt_at
    )
    stored_time = db.session.scalar(
        update(model)
        .where(model.id == row_id, model.lease_expires_at == lease_expires_at)
        .values(lease_expires_at=None, next_attempt_at=next_attempt_at)
        .returning(model.next_attempt_at),
        execution_options={"synchronize_session": False},
    )
    db.session.commit()
    return stored_time
