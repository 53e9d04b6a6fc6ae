"""Private file storage, in the directory or bucket that `upload_url` names."""

from io import BytesIO
from pathlib import PureWindowsPath
from urllib.parse import unquote
from uuid import UUID, uuid4

import fsspec
from flask import Response, send_file
from sqlalchemy import select
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge
from werkzeug.utils import secure_filename

from safardesk.config import get_settings
from safardesk.core.concurrency import run_in_native_thread
from safardesk.core.errors import InvalidFieldsError, NotFoundError
from safardesk.extensions import db
from safardesk.uploads.content import normalize_content
from safardesk.uploads.models import Upload

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
MAX_UPLOAD_REQUEST_BYTES = MAX_UPLOAD_BYTES + 64 * 1024
MAX_FILE_STEM_LENGTH = 80


def _get_storage_url(upload: Upload) -> str:
    return f"{get_settings().upload_url.rstrip('/')}/{upload.agency_id}/{upload.id}"


def store_upload(agency_id: UUID, file: FileStorage) -> Upload:
    """Check and store `file`, or raise a 413 or 422. The caller commits the returned row."""
    data = file.stream.read(MAX_UPLOAD_BYTES + 1)
    if len(data) > MAX_UPLOAD_BYTES:
        raise RequestEntityTooLarge(f"file is larger than {MAX_UPLOAD_BYTES} bytes")
    content = run_in_native_thread(normalize_content, data)
    # React Native percent-encodes the name. PureWindowsPath splits on both kinds of slash.
    stem = secure_filename(PureWindowsPath(unquote(file.filename or "")).stem)[:MAX_FILE_STEM_LENGTH]
    upload = Upload(
        id=uuid4(),
        agency_id=agency_id,
        file_name=f"{stem or 'document'}.{content.extension}",
        content_type=content.content_type,
        size_bytes=len(content.data),
    )
    with fsspec.open(_get_storage_url(upload), "wb") as stored_file:
        stored_file.write(content.data)
    db.session.add(upload)
    return upload


def get_agency_upload(agency_id: UUID, upload_id: UUID, *, path: str) -> Upload:
    """Return the agency's upload, or raise a 422 for the request field at `path`."""
    upload = db.session.scalar(select(Upload).filter_by(id=upload_id, agency_id=agency_id))
    if upload is None:
        raise InvalidFieldsError({path: "unknown_upload"})
    return upload


def read_upload(upload: Upload) -> bytes:
    with fsspec.open(_get_storage_url(upload), "rb") as stored_file:
        data: bytes = stored_file.read()
    return data


def erase_upload_content(upload: Upload) -> None:
    """Remove the stored file, if it still exists. The row stays, since other rows refer to it."""
    file_system, path = fsspec.core.url_to_fs(_get_storage_url(upload))
    if file_system.exists(path):
        file_system.rm_file(path)
    upload.file_name = "erased"
    upload.size_bytes = 0


def send_upload(upload: Upload) -> Response:
    """Serve the file so that no browser runs, sniffs or caches it. The caller authorises."""
    if upload.size_bytes == 0:
        raise NotFoundError(f"content of upload {upload.id} was erased")
    response = send_file(
        BytesIO(read_upload(upload)),
        mimetype=upload.content_type,
        download_name=upload.file_name,
        as_attachment=not upload.is_image,
    )
    response.direct_passthrough = False
    response.headers["Cache-Control"] = "private, no-store"
    response.headers["Content-Security-Policy"] = "default-src 'none'; sandbox"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
