from uuid import UUID

from sqlalchemy import select

from safardesk.bookings.models import Booking
from safardesk.bookings.quote_schemas import BookingTerms
from safardesk.core.clock import get_india_day_start, get_now
from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.integrations.supplier.offers import AddOn, PenaltyTier
from safardesk.integrations.supplier.orders import OrderTraveller
from safardesk.inventory.models import INVENTORY_SUPPLIER_ID
from safardesk.products.travel_dates import require_bookable_date
from safardesk.products.visas.schemas import VisaCriteria, VisaDetails, VisaExtras, VisaState
from safardesk.search.products import ProductDefinition, TripSummary
from safardesk.uploads.models import Upload


class VisaDefinition(ProductDefinition[VisaCriteria, VisaDetails]):
    product = Product.VISA
    criteria_model = VisaCriteria
    details_model = VisaDetails
    extras_model = VisaExtras

    def count_travellers(self, criteria: VisaCriteria) -> int:
        return criteria.adult_count + criteria.child_count

    def summarize_trip(self, details: VisaDetails) -> TripSummary:
        return TripSummary(
            title=f"{details.name}, {details.country_name}",
            caption=f"{details.stay_day_count} days",
            starts_at=get_india_day_start(details.travel_date),
            travel_dates=[details.travel_date],
            last_travel_date=details.travel_date,
            is_passport_required=True,
            product_state=details.state,
        )

    def build_supplier_criteria(self, criteria: VisaCriteria, supplier_id: str) -> JsonObject | None:
        require_bookable_date(criteria.travel_date, "travelDate")
        # The documents are uploads, which an outside supplier cannot read.
        return criteria.to_json_object() if supplier_id == INVENTORY_SUPPLIER_ID else None

    def validate_hold(
        self, agency_id: UUID, details: VisaDetails, travellers: list[OrderTraveller], extras: VisaExtras
    ) -> dict[str, str]:
        if len(extras.documents) != len(travellers):
            return {"extras.documents": "wrong_count"}
        upload_ids = [upload_id for documents in extras.documents for upload_id in documents.values()]
        own_ids = set(
            db.session.scalars(
                select(Upload.id).where(Upload.agency_id == agency_id, Upload.id.in_(upload_ids))
            )
        )
        errors = {}
        for index, (traveller, documents) in enumerate(zip(travellers, extras.documents, strict=True)):
            if any(other.passport_no == traveller.passport_no for other in travellers[:index]):
                errors[f"travellers.{index}.passportNo"] = "duplicate_passport"
            for kind in {*details.document_kinds, *documents}:
                path = f"extras.documents.{index}.{kind}"
                if kind not in documents:
                    errors[path] = "missing"
                elif kind not in details.document_kinds:
                    errors[path] = "unexpected_document"
                elif documents[kind] not in own_ids:
                    errors[path] = "unknown_upload"
        return errors

    def store_details(
        self, booking_id: UUID, details: VisaDetails, add_ons: list[AddOn], extras: VisaExtras
    ) -> None:
        """Once the review has begun, the booking's terms no longer offer a cancellation."""
        booking = db.session.get_one(Booking, booking_id)
        terms = BookingTerms.model_validate(booking.terms)
        if terms.allowed_changes and details.state not in (None, VisaState.SUBMITTED):
            terms.allowed_changes = []
            terms.cancellation_policy = [PenaltyTier(starts_at=get_now(), penalty_paise=booking.net_paise)]
            booking.terms = terms.to_json_object()
