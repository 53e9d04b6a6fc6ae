from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.integrations.supplier.offers import TravellerSlot
from safardesk.products.activities.schemas import ActivityCriteria, ActivityDetails, ActivityOptions
from safardesk.products.places import resolve_place
from safardesk.products.travel_dates import require_bookable_date
from safardesk.search.products import ProductDefinition, TripSummary


class ActivityDefinition(ProductDefinition[ActivityCriteria, ActivityDetails]):
    product = Product.ACTIVITY
    criteria_model = ActivityCriteria
    details_model = ActivityDetails
    options_model = ActivityOptions

    def count_travellers(self, criteria: ActivityCriteria) -> int:
        return criteria.adult_count + criteria.child_count

    def count_quoted_travellers(self, details: ActivityDetails, slots: list[TravellerSlot]) -> int:
        return sum(ticket.count for ticket in details.selection.tickets) if details.selection else len(slots)

    def summarize_trip(self, details: ActivityDetails) -> TripSummary:
        starts_at = details.selection.starts_at if details.selection else details.options[0].start_times[0]
        return TripSummary(
            title=details.title,
            caption=f"{starts_at:%H:%M}",
            starts_at=starts_at,
            travel_dates=[starts_at.date()],
            last_travel_date=starts_at.date(),
        )

    def build_supplier_criteria(self, criteria: ActivityCriteria, supplier_id: str) -> JsonObject:
        require_bookable_date(criteria.date, "date")
        return criteria.to_json_object() | {"city": resolve_place(criteria.city, "city")}
