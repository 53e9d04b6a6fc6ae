from datetime import datetime, time
from uuid import UUID

from safardesk.core.clock import INDIA_ZONE
from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.integrations.supplier.orders import OrderTraveller
from safardesk.products.insurance.schemas import InsuranceCriteria, InsuranceDetails, InsuranceExtras
from safardesk.products.travel_dates import require_bookable_date
from safardesk.search.products import ProductDefinition, TripSummary


class InsuranceDefinition(ProductDefinition[InsuranceCriteria, InsuranceDetails]):
    product = Product.INSURANCE
    criteria_model = InsuranceCriteria
    details_model = InsuranceDetails
    extras_model = InsuranceExtras

    def count_travellers(self, criteria: InsuranceCriteria) -> int:
        return len(criteria.ages)

    def summarize_trip(self, details: InsuranceDetails) -> TripSummary:
        return TripSummary(
            title=f"{details.insurer_name} {details.plan_name}",
            caption="1 day" if details.day_count == 1 else f"{details.day_count} days",
            starts_at=datetime.combine(details.start_date, time.min, INDIA_ZONE),
            travel_dates=[details.start_date],
            last_travel_date=details.end_date,
        )

    def build_supplier_criteria(self, criteria: InsuranceCriteria, supplier_id: str) -> JsonObject:
        require_bookable_date(criteria.start_date, "startDate")
        return criteria.to_json_object()

    def validate_hold(
        self,
        agency_id: UUID,
        details: InsuranceDetails,
        travellers: list[OrderTraveller],
        extras: InsuranceExtras,
    ) -> dict[str, str]:
        names = [f"{traveller.first_name} {traveller.last_name}".strip().lower() for traveller in travellers]
        return {"extras.nomineeName": "nominee_is_insured"} if names == [extras.nominee_name.lower()] else {}
