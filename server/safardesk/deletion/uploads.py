"""Deletes uploads that were never attached to anything."""

from datetime import timedelta

from sqlalchemy import ColumnElement, Text, cast, exists, select

from safardesk.core.clock import get_now
from safardesk.extensions import db
from safardesk.products.visas.models import VisaApplication
from safardesk.uploads.models import Upload
from safardesk.uploads.service import erase_upload_content

# Long enough for a form that is left as a draft on the phone.
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=30)
BATCH_SIZE = 500
# Foreign keys are found in the metadata. A column that holds upload ids as JSON must be listed here.
UPLOAD_ID_LIST_COLUMNS = [VisaApplication.docs, VisaApplication.visa_upload_ids]


def _list_references() -> list[ColumnElement[bool]]:
    foreign_key_references = [
        foreign_key.parent == Upload.id
        for table in db.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Upload.__table__
    ]
    list_references = [
        (column.class_.agency_id == Upload.agency_id) & column.has_key(cast(Upload.id, Text))
        for column in UPLOAD_ID_LIST_COLUMNS
    ]
    return foreign_key_references + list_references


def delete_unattached_uploads() -> None:
    is_old = Upload.created_at < get_now() - UNATTACHED_UPLOAD_LIFETIME
    is_unreferenced = [~exists().where(reference) for reference in _list_references()]
    # FOR UPDATE makes a foreign key that is being inserted now wait, and then fail.
    statement = select(Upload).where(is_old, *is_unreferenced).with_for_update(skip_locked=True)
    while uploads := db.session.scalars(statement.limit(BATCH_SIZE)).all():
        for upload in uploads:
            erase_upload_content(upload)
            db.session.delete(upload)
        db.session.commit()
