"""The list, detail page and audited actions that a table gets by subclassing RecordView."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from flask import Response, abort, flash, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from flask_login import current_user
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, or_, select
from werkzeug.datastructures import FileStorage

from safardesk.admin.base import ConsoleView
from safardesk.admin.forms import ReasonForm
from safardesk.audit.models import AuditEntry
from safardesk.core.database import get_row
from safardesk.core.errors import ApiError
from safardesk.core.model import Entity
from safardesk.core.pagination import PageQuery, fetch_page
from safardesk.extensions import db
from safardesk.uploads.models import Upload
from safardesk.uploads.service import send_upload

RowT = TypeVar("RowT", bound=Entity)

# Maps a heading to a function that takes the row and returns text, Markup or None.
Cells = Mapping[str, Callable[[Any], object]]

PAGE_SIZE = 50


@dataclass(frozen=True)
class Action:
    """A form that calls a service function. Its audit entry commits with the function's changes.

    `run` takes the row (None for a list action) and the validated form. An ApiError that it raises
    is shown above the form.
    """

    name: str
    label: str
    run: Callable[[Any, Any], object]
    form_class: type[ReasonForm] = ReasonForm
    is_available: Callable[[Any], bool] = lambda _row: True
    description: str = ""
    is_destructive: bool = False
    # Fills each field from the row's attribute of the same name.
    is_prefilled: bool = False
    # Raises the limit on the request's size, for a form with files.
    max_request_bytes: int | None = None


class RecordView(ConsoleView, Generic[RowT]):
    title: str
    # The page's path under /admin. Its endpoint is `admin_<slug>`.
    slug: str
    model: type[RowT]
    # The first column links to the detail page, and titles it.
    columns: Cells
    # Shown on the detail page, after the columns.
    details: Cells = {}
    actions: Sequence[Action] = ()
    list_actions: Sequence[Action] = ()
    # Makes the view a queue: the matching rows are counted, and listed first.
    queue_condition: ColumnElement[bool] | None = None
    search_hint = ""

    def __init__(self) -> None:
        super().__init__(name=self.title, endpoint=f"admin_{self.slug}", url=self.slug.replace("_", "-"))

    def list_search_columns(self) -> Sequence[SQLColumnExpression[Any]]:
        return ()

    def build_search_condition(self, text: str) -> ColumnElement[bool]:
        return or_(*(column.icontains(text, autoescape=True) for column in self.list_search_columns()))

    def list_uploads(self, row: RowT) -> Mapping[str, Upload | None]:
        """Return the row's documents by label. Only these can be opened from its page."""
        return {}

    def get_agency_id(self, row: RowT) -> UUID | None:
        return getattr(row, "agency_id", None)

    def describe_row(self, row: RowT) -> str:
        return str(next(iter(self.columns.values()))(row))

    def count_queued_rows(self) -> int | None:
        if self.queue_condition is None:
            return None
        return db.session.scalar(select(func.count()).select_from(self.model).where(self.queue_condition))

    def _build_list_statement(self) -> Select[RowT]:
        statement = select(self.model)
        if self.queue_condition is not None and "all" not in request.args:
            statement = statement.where(self.queue_condition)
        agency_id = request.args.get("agency_id", type=UUID)
        if agency_id and hasattr(self.model, "agency_id"):
            statement = statement.filter_by(agency_id=agency_id)
        if self.search_hint and (text := request.args.get("q", "").strip()):
            statement = statement.where(self.build_search_condition(text))
        return statement

    @expose("/")
    def list_records(self) -> str:
        page_query = PageQuery(cursor=request.args.get("cursor", "")[:100], limit=PAGE_SIZE)
        rows, next_cursor = fetch_page(self._build_list_statement(), self.model, page_query)
        return self.render_page("list.html", rows=rows, next_cursor=next_cursor)

    @expose("/<uuid:row_id>")
    def show_record(self, row_id: UUID) -> str:
        row = get_row(self.model, row_id)
        history = select(AuditEntry).filter_by(subject_id=row_id).order_by(AuditEntry.created_at.desc())
        return self.render_page(
            "record.html",
            row=row,
            actions=[action for action in self.actions if action.is_available(row)],
            uploads={label: upload for label, upload in self.list_uploads(row).items() if upload},
            history=db.session.scalars(history.limit(PAGE_SIZE)).all(),
        )

    @expose("/<uuid:row_id>/uploads/<uuid:upload_id>")
    def show_upload(self, row_id: UUID, upload_id: UUID) -> Response:
        uploads = self.list_uploads(get_row(self.model, row_id)).values()
        return send_upload(
            next((item for item in uploads if item and item.id == upload_id), None) or abort(404)
        )

    @expose("/<uuid:row_id>/actions/<action_name>", methods=("GET", "POST"))
    def run_action(self, row_id: UUID, action_name: str) -> ResponseReturnValue:
        row = get_row(self.model, row_id)
        action = _get_action(self.actions, action_name)
        return_url = url_for(".show_record", row_id=row_id)
        if not action.is_available(row):
            flash(f"“{action.label}” no longer applies. Nothing was changed.", "error")
            return redirect(return_url)
        return self._handle_action_form(action, row, return_url)

    @expose("/actions/<action_name>", methods=("GET", "POST"))
    def run_list_action(self, action_name: str) -> ResponseReturnValue:
        return self._handle_action_form(
            _get_action(self.list_actions, action_name), None, url_for(".list_records")
        )

    def _handle_action_form(self, action: Action, row: RowT | None, return_url: str) -> ResponseReturnValue:
        request.max_content_length = action.max_request_bytes
        form = action.form_class(obj=row if action.is_prefilled else None)
        subject_label = self.describe_row(row) if row else self.title
        if form.validate_on_submit():
            db.session.add(self._build_audit_entry(action, row, subject_label, form))
            try:
                action.run(row, form)
                db.session.commit()
            except ApiError as error:
                db.session.rollback()
                flash(f"Not done: {error.message}.", "error")
            else:
                flash(f"Done: {action.label}.", "success")
                return redirect(return_url)
        return self.render_page(
            "action.html", action=action, form=form, subject_label=subject_label, return_url=return_url
        )

    def _build_audit_entry(
        self, action: Action, row: RowT | None, label: str, form: ReasonForm
    ) -> AuditEntry:
        fields = [field for field in form if field.name not in ("reason", "csrf_token")]
        return AuditEntry(
            admin_email=current_user.email,
            action=f"{self.title}: {action.label}",
            subject_id=row.id if row else None,
            subject_label=label,
            agency_id=self.get_agency_id(row) if row else None,
            reason=form.reason.data,
            parameters={
                field.label.text: ", ".join(map(_format_input, field.raw_data or [])) for field in fields
            },
        )


def _format_input(value: object) -> str:
    return str(value.filename if isinstance(value, FileStorage) else value)


def _get_action(actions: Sequence[Action], name: str) -> Action:
    return next((action for action in actions if action.name == name), None) or abort(404)
