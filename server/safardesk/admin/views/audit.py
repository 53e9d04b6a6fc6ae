from typing import Any

from sqlalchemy import SQLColumnExpression

from safardesk.admin.cells import format_time, render_agency_link
from safardesk.admin.records import RecordView
from safardesk.audit.models import AuditEntry


class AuditView(RecordView[AuditEntry]):
    title = "Audit log"
    slug = "audit"
    model = AuditEntry
    search_hint = "Action, subject, admin user or reason"
    columns = {
        "Action": lambda entry: entry.action,
        "Subject": lambda entry: entry.subject_label,
        "Admin user": lambda entry: entry.admin_email,
        "Reason": lambda entry: entry.reason,
        "Time": lambda entry: format_time(entry.created_at),
    }
    details = {
        "Agency": lambda entry: render_agency_link(entry.agency_id),
        "Values": lambda entry: "; ".join(f"{label}: {value}" for label, value in entry.parameters.items()),
    }

    def list_search_columns(self) -> list[SQLColumnExpression[Any]]:
        return [AuditEntry.action, AuditEntry.subject_label, AuditEntry.admin_email, AuditEntry.reason]
