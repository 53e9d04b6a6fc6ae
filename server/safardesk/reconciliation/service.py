from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from safardesk.core.clock import get_now
from safardesk.extensions import db
from safardesk.reconciliation.models import CaseKind, ReconciliationCase


def open_case(
    kind: CaseKind, subject_reference: UUID | str, agency_id: UUID | None, description: str
) -> None:
    """Open a case, unless the subject has an open one of this kind. The caller commits."""
    statement = insert(ReconciliationCase).values(
        kind=kind, subject_reference=str(subject_reference), agency_id=agency_id, description=description
    )
    db.session.execute(statement.on_conflict_do_nothing())


def close_case(kind: CaseKind, subject_reference: UUID | str, resolution: str) -> None:
    """Resolve the subject's open case of this kind, if it has one. The caller commits."""
    db.session.execute(
        update(ReconciliationCase)
        .filter_by(kind=kind, subject_reference=str(subject_reference), resolved_at=None)
        .values(resolved_at=get_now(), resolution=resolution)
    )
