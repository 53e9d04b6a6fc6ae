from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.integrations.supplier.offers import TravellerSlot
from safardesk.products.places import resolve_place
from safardesk.products.rides import summarize_ride
from safardesk.products.transfers.schemas import TransferCriteria, TransferDetails, TransferExtras
from safardesk.products.travel_dates import require_bookable_date
from safardesk.search.products import ProductDefinition, TripSummary


class TransferDefinition(ProductDefinition[TransferCriteria, TransferDetails]):
    product = Product.TRANSFER
    criteria_model = TransferCriteria
    details_model = TransferDetails
    extras_model = TransferExtras

    def count_travellers(self, criteria: TransferCriteria) -> int:
        return criteria.traveller_count

    def count_quoted_travellers(self, details: TransferDetails, slots: list[TravellerSlot]) -> int:
        return details.traveller_count

    def summarize_trip(self, details: TransferDetails) -> TripSummary:
        return summarize_ride(details, f"{details.pickup_name} to {details.drop_name}")

    def build_supplier_criteria(self, criteria: TransferCriteria, supplier_id: str) -> JsonObject:
        require_bookable_date(criteria.date, "date")
        return criteria.to_json_object() | {"place": resolve_place(criteria.place, "place")}
