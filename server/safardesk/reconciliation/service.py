from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import insert

from safardesk.core.clock import get_now
from safardesk.core.database import execute_without_flush, get_table
from safardesk.extensions import db
from safardesk.reconciliation.models import CaseKind, ReconciliationCase

# Each daily run covers this period, so that two runs in a row may fail and nothing is missed.
RECONCILIATION_PERIOD = timedelta(days=3)

# Built once, because every confirmation runs it while it holds the agency's lock.
CLOSE_CASE = (
    update(get_table(ReconciliationCase))
    .filter_by(kind=bindparam("case_kind"), subject_reference=bindparam("subject"), resolved_at=None)
    .values(resolved_at=bindparam("now"), resolution=bindparam("text"))
)


def open_case(
    kind: CaseKind, subject_reference: UUID | str, agency_id: UUID | None, description: str
) -> None:
    """Open a case, unless the subject has an open one of this kind. The caller commits."""
    statement = insert(ReconciliationCase).values(
        kind=kind, subject_reference=str(subject_reference), agency_id=agency_id, description=description
    )
    db.session.execute(statement.on_conflict_do_nothing())


def open_first_case(
    kind: CaseKind, subject_reference: UUID | str, agency_id: UUID | None, description: str
) -> None:
    """Open a case, unless this finding already had one, so that a daily check reopens none."""
    is_known = exists().where(
        ReconciliationCase.subject_reference == str(subject_reference),
        ReconciliationCase.kind == kind,
        ReconciliationCase.description == description,
    )
    if not db.session.scalar(select(is_known)):
        open_case(kind, subject_reference, agency_id, description)


def close_case(kind: CaseKind, subject_reference: UUID | str, resolution: str) -> None:
    """Resolve the subject's open case of this kind, if it has one. The caller commits."""
    parameters = {"case_kind": kind, "subject": str(subject_reference), "now": get_now(), "text": resolution}
    execute_without_flush(CLOSE_CASE, parameters)
