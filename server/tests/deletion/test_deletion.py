from datetime import timedelta

import pytest
from sqlalchemy import func, select

from safardesk.accounts.models import Role
from safardesk.accounts.passwords import hash_password
from safardesk.bookings.models import Traveller
from safardesk.core.clock import get_now
from safardesk.customers.models import SavedTraveller
from safardesk.extensions import db
from safardesk.uploads.models import Upload
from safardesk.uploads.service import read_upload
from safardesk.wallet.adjustments import post_payout
from safardesk.wallet.models import LedgerEntry
from tests.support.api import ApiClient, get_json
from tests.support.changes import MONDAY, book_trip
from tests.support.factories import create_agency, create_user, credit_agency, reload_row
from tests.support.jobs import run_due_jobs
from tests.support.uploads import create_upload_id

PASSWORD = "correct horse"


@pytest.fixture(autouse=True)
def fixed_time(time_machine):
    time_machine.move_to(MONDAY)


@pytest.fixture
def owner(agency, fixed_time):
    return create_user(agency, password_hash=hash_password(PASSWORD))


@pytest.fixture
def booking(client, agency, sandbox):
    """A trip on 10 March that leaves the balance at zero."""
    sandbox.set_fare(500_000)
    credit_agency(agency, 500_000)
    return book_trip(client)


def request_deletion(client):
    deletion = get_json(client.put("/me/deletion", {"password": PASSWORD}))
    run_due_jobs()
    return deletion


def run_jobs_after(time_machine, **duration):
    time_machine.move_to(get_now() + timedelta(**duration))
    run_due_jobs()


def test_request_needs_the_password(client):
    assert client.put("/me/deletion", {"password": "wrong"}).json["details"]["fields"] == {
        "password": "wrong_password"
    }


def test_agency_deletion_ends_every_session(client, agency):
    staff_client = ApiClient(create_user(agency, role=Role.STAFF))

    request_deletion(client)

    assert (client.get("/me").status_code, staff_client.get("/me").status_code) == (401, 401)


def test_staff_deletion_anonymizes_only_that_user(agency, owner):
    staff = create_user(agency, role=Role.STAFF, password_hash=hash_password(PASSWORD))

    request_deletion(ApiClient(staff))

    assert (reload_row(staff).name, staff.mobile, staff.email) == ("Deleted user", "", "")
    assert reload_row(owner).name == "Asha Mehta"


def test_deletion_waits_until_the_balance_is_paid_out(client, agency, time_machine):
    credit_agency(agency, 100)
    assert request_deletion(client)["blockers"] == ["positive_balance"]
    assert client.get("/me").status_code == 200

    post_payout(agency.id, 100, "UTR1")
    run_jobs_after(time_machine, hours=1)

    assert client.get("/me").status_code == 401


def test_deletion_waits_for_an_upcoming_trip(client, booking):
    assert request_deletion(client)["blockers"] == ["open_trips"]


def test_withdrawn_request_deletes_nothing(client, booking, time_machine):
    request_deletion(client)

    get_json(client.delete("/me/deletion"))
    run_jobs_after(time_machine, days=12)

    assert client.get("/me").status_code == 200


def test_deletion_removes_travellers_and_keeps_the_ledger(client, booking, time_machine):
    request_deletion(client)
    run_jobs_after(time_machine, days=12)

    assert db.session.scalars(select(Traveller.first_name)).all() == ["Deleted"]
    assert db.session.scalars(select(SavedTraveller)).all() == []
    assert db.session.scalar(select(func.count(LedgerEntry.id))) == 2


def test_deletion_erases_only_its_own_files(client):
    own_upload = db.session.get(Upload, create_upload_id(client))
    other_upload = db.session.get(Upload, create_upload_id(ApiClient(create_user(create_agency()))))

    request_deletion(client)

    assert read_upload(other_upload).startswith(b"\xff\xd8")
    with pytest.raises(FileNotFoundError):
        read_upload(own_upload)
