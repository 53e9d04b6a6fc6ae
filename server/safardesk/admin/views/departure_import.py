"""Upload a file of departures, preview it, then import it."""

from datetime import timedelta
from io import BytesIO
from typing import cast
from uuid import UUID, uuid4

from flask import Response, flash, redirect, request, send_file, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from flask_login import current_user
from flask_wtf import FlaskForm
from flask_wtf.file import FileField, FileRequired
from werkzeug.exceptions import RequestEntityTooLarge

from safardesk.admin.base import ConsoleView
from safardesk.admin.forms import ReasonForm
from safardesk.audit.models import AuditEntry
from safardesk.extensions import db, get_redis
from safardesk.inventory.departures.columns import COLUMNS
from safardesk.inventory.departures.importer import ImportRefusedError, parse_departures, save_departures
from safardesk.inventory.departures.preview import DEPARTURE_CELLS
from safardesk.inventory.tables import FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES

PREVIEW_LIFETIME = timedelta(hours=1)
MAX_SHOWN_ROW_COUNT = 200
FORM_OVERHEAD_BYTES = 64 * 1024


class UploadForm(FlaskForm):  # type: ignore[misc]
    file = FileField(
        "CSV or XLSX file", [FileRequired("Choose a file.")], description="Up to 20,000 rows and 5 MB."
    )


class DepartureImportView(ConsoleView):
    def __init__(self) -> None:
        super().__init__(name="Upload departures", endpoint="admin_departure_import", url="departure-import")

    @expose("/", methods=("GET", "POST"))
    def upload_file(self) -> ResponseReturnValue:
        request.max_content_length = MAX_FILE_BYTES + FORM_OVERHEAD_BYTES
        try:
            form = UploadForm()
        except RequestEntityTooLarge:
            return self._render_upload_page(UploadForm(formdata=None), [FILE_TOO_LARGE_MESSAGE])
        if not form.validate_on_submit():
            return self._render_upload_page(form, [])
        file_id = uuid4()
        get_redis().set(f"departure-file:{file_id}", form.file.data.read(), ex=PREVIEW_LIFETIME)
        return redirect(url_for(".preview_file", file_id=file_id))

    @expose("/<uuid:file_id>", methods=("GET", "POST"))
    def preview_file(self, file_id: UUID) -> ResponseReturnValue:
        data = cast(bytes | None, get_redis().get(f"departure-file:{file_id}"))
        form = ReasonForm()
        try:
            if data is None:
                raise ImportRefusedError(["This preview has expired. Upload the file again."])
            departures = parse_departures(data)
            if form.validate_on_submit():
                db.session.add(_build_audit_entry(len(departures), form.reason.data))
                save_departures(departures)
                flash(f"Departures imported: {len(departures):,}.", "success")
                return redirect(url_for("admin_departures.list_records"))
        except ImportRefusedError as error:
            return self._render_upload_page(UploadForm(formdata=None), error.problems)
        return self.render_page(
            "departure_preview.html",
            form=form,
            cells=DEPARTURE_CELLS,
            departures=departures,
            max_row_count=MAX_SHOWN_ROW_COUNT,
        )

    @expose("/template.csv")
    def download_template(self) -> Response:
        lines = [
            ",".join(column.heading for column in COLUMNS),
            ",".join(column.example for column in COLUMNS),
        ]
        return send_file(
            BytesIO("\r\n".join(lines).encode()), as_attachment=True, download_name="departures.csv"
        )

    def _render_upload_page(self, form: UploadForm, problems: list[str]) -> str:
        return self.render_page(
            "departure_upload.html",
            form=form,
            columns=COLUMNS,
            problems=problems,
            max_row_count=MAX_SHOWN_ROW_COUNT,
        )


def _build_audit_entry(departure_count: int, reason: str) -> AuditEntry:
    return AuditEntry(
        admin_email=current_user.email,
        action="Departures: Import",
        subject_label="Departures",
        reason=reason,
        parameters={"Departures": str(departure_count)},
    )
