"""An application's moves. Each updates the order, which the booking then follows. Callers commit."""

from collections.abc import Sequence
from itertools import product
from uuid import UUID

from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from safardesk.bookings.models import Traveller
from safardesk.bookings.notifications import notify_user
from safardesk.core.database import get_row, lock_row
from safardesk.core.errors import InvalidTransitionError, NotFoundError
from safardesk.extensions import db
from safardesk.integrations.supplier.orders import OrderState
from safardesk.inventory.models import InventoryOrder
from safardesk.inventory.orders import get_order_quote, publish_update
from safardesk.products.visas.models import VisaApplication
from safardesk.products.visas.schemas import DocumentKind, VisaDetails, VisaState
from safardesk.uploads.models import Upload
from safardesk.uploads.service import store_upload


def get_order_details(order: InventoryOrder) -> VisaDetails:
    return VisaDetails.model_validate(get_order_quote(order).details)


def update_order_details(order: InventoryOrder, **changes: object) -> None:
    quote = get_order_quote(order)
    quote.details = get_order_details(order).model_copy(update=changes).to_json_object()
    order.quote = quote.to_json_object()


def start_review(application_id: UUID) -> None:
    application = _lock_application(application_id, VisaState.SUBMITTED)
    _publish_state(application, VisaState.IN_REVIEW)
    text = "is in review, and can no longer be cancelled."
    notify_user(application.booking, "visa_in_review", "Visa in review", text)


def issue_visa(application_id: UUID, files: Sequence[FileStorage], expected_state: VisaState) -> None:
    """Attach `files`. With `expected_state` issued, they replace those that were attached by mistake."""
    agency_id = get_row(VisaApplication, application_id).agency_id
    uploads = [store_upload(agency_id, file) for file in files]
    application = _lock_application(application_id, expected_state)
    application.visa_upload_ids = [str(upload.id) for upload in uploads]
    _publish_state(application, VisaState.ISSUED, visa_file_names=[upload.file_name for upload in uploads])
    text = "is issued. Open it in Safardesk to share the visa."
    notify_user(application.booking, "visa_issued", "Visa issued", text)


def reject_application(application_id: UUID, reason: str) -> None:
    application = _lock_application(application_id, VisaState.IN_REVIEW)
    _publish_state(application, VisaState.REJECTED, rejection_reason=reason)
    text = "was rejected. The fee is not refunded. Open it in Safardesk for the reason."
    notify_user(application.booking, "visa_rejected", "Visa rejected", text)


def list_documents(application: VisaApplication) -> list[tuple[Traveller, DocumentKind, Upload]]:
    slots = product(application.booking.travellers, get_order_details(application.order).document_kinds)
    # `docs` is empty once the agency's data is deleted.
    return [
        (traveller, kind, get_row(Upload, UUID(upload_id)))
        for (traveller, kind), upload_id in zip(slots, application.docs, strict=False)
    ]


def list_visa_uploads(application: VisaApplication) -> list[Upload]:
    return [get_row(Upload, UUID(upload_id)) for upload_id in application.visa_upload_ids]


def get_visa_upload(agency_id: UUID, booking_id: UUID, file_index: int) -> Upload:
    statement = select(VisaApplication).filter_by(agency_id=agency_id, booking_id=booking_id)
    application = db.session.scalar(statement)
    if application is None or file_index >= len(application.visa_upload_ids):
        raise NotFoundError(f"booking {booking_id} has no visa with file_index={file_index}")
    return list_visa_uploads(application)[file_index]


def _lock_application(application_id: UUID, expected_state: VisaState) -> VisaApplication:
    """Lock the order first, as a cancellation does, so that only one of the two succeeds."""
    order = lock_row(InventoryOrder, get_row(VisaApplication, application_id).order_id)
    application = lock_row(VisaApplication, application_id)
    if order.state is not OrderState.CONFIRMED:
        raise InvalidTransitionError(f"visa application {application_id} was cancelled")
    if application.state is not expected_state:
        message = (
            f"visa application {application_id} has state={application.state}, expected {expected_state}"
        )
        raise InvalidTransitionError(message)
    return application


def _publish_state(application: VisaApplication, state: VisaState, **detail_changes: object) -> None:
    application.state = state
    update_order_details(application.order, state=state, **detail_changes)
    publish_update(application.order)
