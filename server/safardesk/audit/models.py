from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.model import Entity, JsonObject


class AuditEntry(Entity):
    """One action of an admin user. Rows are never changed or deleted."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    admin_email: Mapped[str]
    action: Mapped[str]
    subject_id: Mapped[UUID | None] = mapped_column(index=True)
    subject_label: Mapped[str]
    agency_id: Mapped[UUID | None] = mapped_column(ForeignKey("agencies.id"), index=True)
    reason: Mapped[str]
    # The action's form values, by field label.
    parameters: Mapped[JsonObject]
