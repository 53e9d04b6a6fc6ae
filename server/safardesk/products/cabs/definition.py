from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.products.cabs.schemas import CabCriteria, CabDetails, CabExtras
from safardesk.products.places import resolve_place
from safardesk.products.rides import summarize_ride
from safardesk.products.travel_dates import require_bookable_date
from safardesk.search.products import ProductDefinition, TripSummary


class CabDefinition(ProductDefinition[CabCriteria, CabDetails]):
    product = Product.CAB
    criteria_model = CabCriteria
    details_model = CabDetails
    extras_model = CabExtras

    def count_travellers(self, criteria: CabCriteria) -> int:
        return 1

    def summarize_trip(self, details: CabDetails) -> TripSummary:
        titles = {
            "one_way": f"{details.pickup_name} to {details.drop_name}",
            "return": f"{details.pickup_name} to {details.drop_name} and back",
            "hourly": f"{details.hour_count} hours in {details.pickup_name}",
        }
        return summarize_ride(details, titles[details.trip_type], details.return_date)

    def build_supplier_criteria(self, criteria: CabCriteria, supplier_id: str) -> JsonObject:
        require_bookable_date(criteria.date, "date")
        return criteria.to_json_object() | {
            "pickup": resolve_place(criteria.pickup, "pickup"),
            "drop": resolve_place(criteria.drop, "drop") if criteria.drop else None,
        }
