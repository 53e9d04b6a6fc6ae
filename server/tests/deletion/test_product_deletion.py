from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from safardesk.bookings.models import Booking
from safardesk.deletion.blockers import list_blockers
from safardesk.deletion.erasure import anonymize_agency, erase_agency_files
from safardesk.deletion.service import build_request
from safardesk.extensions import db
from safardesk.forex_sim.models import ForexSimRequest
from safardesk.inventory.models import InventoryOrder
from safardesk.uploads.models import Upload
from tests.support.api import get_json
from tests.support.console import open_console
from tests.support.forex_sim import cancel_request, post_request
from tests.support.jobs import run_due_jobs
from tests.support.visas import book_visa, create_visa_type, get_application_path, issue_visa, reject_visa


@pytest.fixture
def visa_booking(funded_client):
    create_visa_type()
    return book_visa(funded_client)


def test_undecided_visa_blocks_after_its_travel_date(time_machine, owner, visa_booking):
    time_machine.move_to(datetime(2027, 4, 1, tzinfo=UTC))

    assert "open_trips" in list_blockers(build_request(owner))


def test_rejected_visa_does_not_block(owner, visa_booking):
    reject_visa(open_console())
    run_due_jobs()

    assert "open_trips" not in list_blockers(build_request(owner))


def test_forex_request_blocks_until_it_is_cancelled(funded_client, owner):
    request = get_json(post_request(funded_client))
    assert "open_deliveries" in list_blockers(build_request(owner))

    cancel_request(funded_client, request)

    assert "open_deliveries" not in list_blockers(build_request(owner))


def test_erasure_removes_forex_requests(funded_client, agency):
    get_json(post_request(funded_client))

    anonymize_agency(agency.id)

    assert db.session.scalar(select(func.count(ForexSimRequest.id))) == 0


def test_erasure_removes_the_rejection_reason_and_extras(agency, visa_booking):
    reject_visa(open_console())
    run_due_jobs()

    anonymize_agency(agency.id)

    details, extras = db.session.execute(select(Booking.details, Booking.extras)).one()
    order_details = db.session.scalar(select(InventoryOrder.quote))["details"]
    assert (details["rejectionReason"], order_details["rejectionReason"], extras) == (None, None, {})


def test_erasure_removes_documents_and_visas(agency, visa_booking):
    console = open_console()
    issue_visa(console)

    anonymize_agency(agency.id)
    erase_agency_files(agency.id)

    assert db.session.scalars(select(Upload.size_bytes)).all() == [0, 0, 0]
    page = console.get(get_application_path())
    assert (page.status_code, "Z1234567" in page.text) == (200, False)
