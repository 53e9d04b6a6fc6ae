from datetime import timedelta
from pathlib import Path

from sqlalchemy import select

from safardesk.config import get_settings
from safardesk.deletion.uploads import delete_unattached_uploads
from safardesk.extensions import db
from safardesk.uploads.models import Upload
from tests.support.console import open_console
from tests.support.uploads import create_upload_id
from tests.support.visas import book_visa, create_visa_type, issue_visa
from tests.support.wallet import post_deposit_claim


def count_rows_and_files(agency):
    files = list(Path(get_settings().upload_url, str(agency.id)).iterdir())
    return len(db.session.scalars(select(Upload)).all()), len(files)


def test_unattached_upload_is_deleted_after_30_days(funded_client, agency, time_machine):
    create_upload_id(funded_client)
    time_machine.shift(timedelta(days=31))

    delete_unattached_uploads()

    assert count_rows_and_files(agency) == (0, 0)


def test_recent_upload_is_kept(funded_client, agency, time_machine):
    create_upload_id(funded_client)
    time_machine.shift(timedelta(days=29))

    delete_unattached_uploads()

    assert count_rows_and_files(agency) == (1, 1)


def test_attached_upload_is_kept(funded_client, agency, time_machine):
    post_deposit_claim(funded_client)
    time_machine.shift(timedelta(days=31))

    delete_unattached_uploads()

    assert count_rows_and_files(agency) == (1, 1)


def test_documents_and_issued_file_of_a_visa_are_kept(funded_client, agency, time_machine):
    create_visa_type()
    book_visa(funded_client)
    issue_visa(open_console())
    time_machine.shift(timedelta(days=31))

    delete_unattached_uploads()

    assert count_rows_and_files(agency) == (3, 3)
