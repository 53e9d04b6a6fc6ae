from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from safardesk.core.schema import Schema
from safardesk.support.models import SupportReason


class NewSupportRequest(Schema):
    reason: SupportReason
    message: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]
    attachment_id: UUID | None = None


class SupportRequestResponse(Schema):
    id: UUID
    created_at: datetime
    reason: SupportReason
    message: str
    attachment_id: UUID | None
    reply: str | None
    answered_at: datetime | None


class SupportRequestList(Schema):
    phone: str = Field(description="The platform's support line")
    items: list[SupportRequestResponse]
