from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.jobs import JobEntity, create_job_index


class DeletionScope(StrEnum):
    USER = "user"
    AGENCY = "agency"


class DeletionState(StrEnum):
    WAITING = "waiting"
    COMPLETED = "completed"
    WITHDRAWN = "withdrawn"


class DeletionRequest(JobEntity):
    __tablename__ = "deletion_requests"
    __table_args__ = (
        create_job_index(),
        Index(None, "user_id", unique=True, postgresql_where=text("state = 'waiting'")),
    )

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    scope: Mapped[DeletionScope]
    state: Mapped[DeletionState] = mapped_column(default=DeletionState.WAITING)
    completed_at: Mapped[datetime | None]
