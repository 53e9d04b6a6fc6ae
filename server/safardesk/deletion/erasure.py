"""What a deletion removes. The ledger, invoices and the agency's tax identity stay, as the law requires."""

from uuid import UUID

from sqlalchemy import Delete, Update, delete, select, update

from safardesk.accounts.models import Agency, KycStatus, KycSubmission, User
from safardesk.accounts.team import deactivate_user
from safardesk.bookings.changes.models import BookingChange
from safardesk.bookings.models import Booking, BookingSearchTerm, Traveller
from safardesk.core.product import Product
from safardesk.customers.models import GstProfile, SavedTraveller
from safardesk.extensions import db
from safardesk.forex_sim.models import ForexSimRequest
from safardesk.inventory.models import InventoryOrder
from safardesk.products.visas.models import VisaApplication
from safardesk.support.models import SupportRequest
from safardesk.uploads.models import Upload
from safardesk.uploads.service import erase_upload_content

ERASED_VISA_DETAILS: dict[str, object] = {"rejectionReason": None, "visaFileNames": []}


def _build_erasure_statements(agency_id: UUID) -> list[Update | Delete]:
    """A new table that holds personal data adds one statement here."""
    booking_ids = select(Booking.id).filter_by(agency_id=agency_id)
    return [
        update(Agency)
        .filter_by(id=agency_id)
        .values(kyc_status=KycStatus.SUSPENDED, logo_url=None, phone=None, email=None, invoice_header=""),
        delete(KycSubmission).filter_by(agency_id=agency_id),
        update(Booking)
        .filter_by(agency_id=agency_id)
        .values(contact_mobile="", contact_email="", gst_details=None, extras={}, trip_fingerprint=""),
        update(Traveller)
        .where(Traveller.booking_id.in_(booking_ids))
        .values(
            first_name="Deleted",
            last_name="traveller",
            dob=None,
            passport_no=None,
            passport_expiry=None,
            nationality=None,
            pan=None,
        ),
        delete(BookingSearchTerm).filter_by(agency_id=agency_id),
        update(BookingChange)
        .filter_by(agency_id=agency_id)
        .values(request=BookingChange.request.concat({"nameCorrections": [], "contact": None})),
        update(VisaApplication).filter_by(agency_id=agency_id).values(docs=[], visa_upload_ids=[]),
        update(Booking)
        .filter_by(agency_id=agency_id, product=Product.VISA)
        .values(details=Booking.details.concat(ERASED_VISA_DETAILS)),
        update(InventoryOrder)
        .where(InventoryOrder.id.in_(select(VisaApplication.order_id).filter_by(agency_id=agency_id)))
        .values(
            {InventoryOrder.quote["details"]: InventoryOrder.quote["details"].concat(ERASED_VISA_DETAILS)}
        ),
        delete(ForexSimRequest).filter_by(agency_id=agency_id),
        delete(SupportRequest).filter_by(agency_id=agency_id),
        delete(SavedTraveller).filter_by(agency_id=agency_id),
        delete(GstProfile).filter_by(agency_id=agency_id),
    ]


def anonymize_user(user: User) -> None:
    deactivate_user(user)
    user.name = "Deleted user"
    user.mobile = ""
    user.email = ""


def anonymize_agency(agency_id: UUID) -> None:
    for user in db.session.scalars(select(User).filter_by(agency_id=agency_id)).all():
        anonymize_user(user)
    for statement in _build_erasure_statements(agency_id):
        db.session.execute(statement)


def erase_agency_files(agency_id: UUID) -> None:
    uploads = db.session.scalars(
        select(Upload).where(Upload.agency_id == agency_id, Upload.size_bytes > 0)
    ).all()
    db.session.commit()
    for upload in uploads:
        erase_upload_content(upload)
        db.session.commit()
