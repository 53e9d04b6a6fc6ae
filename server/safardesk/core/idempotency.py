"""Makes a repeated request return the resource that the first one created.

The resource's id derives from the agency and the `Idempotency-Key`, so its primary key enforces
that there is one.
"""

from dataclasses import dataclass
from hashlib import sha256
from typing import TypeVar
from uuid import UUID, uuid5

from pydantic import Field
from sqlalchemy.orm import Mapped

from safardesk.core.database import find_row
from safardesk.core.errors import ConflictError
from safardesk.core.model import Entity
from safardesk.core.schema import Schema


class IdempotencyHeaders(Schema):
    idempotency_key: UUID = Field(alias="Idempotency-Key")


class IdempotentEntity(Entity):
    __abstract__ = True

    request_hash: Mapped[str]


IdempotentEntityT = TypeVar("IdempotentEntityT", bound=IdempotentEntity)


@dataclass(frozen=True)
class RequestIdentity:
    resource_id: UUID
    request_hash: str


def identify_request(agency_id: UUID, headers: IdempotencyHeaders, body: Schema) -> RequestIdentity:
    return RequestIdentity(
        resource_id=uuid5(agency_id, str(headers.idempotency_key)),
        request_hash=sha256(body.model_dump_json().encode()).hexdigest(),
    )


def find_replayed_row(model: type[IdempotentEntityT], identity: RequestIdentity) -> IdempotentEntityT | None:
    """Return the row of an earlier request with this key. Take a lock before an insert relies on it."""
    row = find_row(model, identity.resource_id)
    if row is not None and row.request_hash != identity.request_hash:
        raise ConflictError("Idempotency-Key was used with a different body", code="idempotency_key_reused")
    return row
