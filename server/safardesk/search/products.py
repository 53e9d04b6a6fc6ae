"""What a product tells the one search and booking pipeline about itself."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, Generic, TypeVar, cast
from uuid import UUID
from zoneinfo import ZoneInfo

from flask import current_app

from safardesk.core.clock import INDIA_ZONE
from safardesk.core.errors import InvalidFieldsError
from safardesk.core.model import Entity, JsonObject
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.integrations.supplier.offers import AddOn, PenaltyTier, TravellerSlot, TravellerType
from safardesk.integrations.supplier.orders import OrderTraveller
from safardesk.search.schemas import Offer

CriteriaT = TypeVar("CriteriaT", bound=Schema)
DetailsT = TypeVar("DetailsT", bound=Schema)


class NoFields(Schema):
    pass


@dataclass(frozen=True)
class TripSummary:
    """How a booking appears in lists, the calendar and the ledger."""

    title: str  # "Delhi to Mumbai"
    caption: str  # "06:15" or "3 nights"
    starts_at: datetime
    # Local dates that get a dot in the calendar, in order.
    travel_dates: list[date]
    # Ages and passport validity are measured on this date.
    last_travel_date: date
    is_passport_required: bool = False
    # The product's own progress after confirmation, such as a visa's `in_review`.
    product_state: str | None = None


class ProductDefinition(ABC, Generic[CriteriaT, DetailsT]):
    product: Product
    criteria_model: type[CriteriaT]
    # The `details` of offers, quotes, supplier orders and bookings.
    details_model: type[DetailsT]
    # Set where a supplier's offers have fewer fields, which `prepare_offers` completes.
    offer_details_model: type[Schema] | None = None
    # Choices that change a quote's price, such as bus seats.
    options_model: type[Schema] = NoFields
    # Fields of a hold that leave the price alone, such as special requests.
    extras_model: type[Schema] = NoFields
    # The table that `store_details` fills. It has a `booking_id`.
    row_model: type[Entity] | None = None

    @abstractmethod
    def count_travellers(self, criteria: CriteriaT) -> int:
        """Count the adults and children that an offer's price covers, for a `per_pax` markup."""

    def count_quoted_travellers(self, details: DetailsT, slots: list[TravellerSlot]) -> int:
        """The same count for a quote. A product that names only a lead traveller overrides it."""
        return sum(slot.type is not TravellerType.INFANT for slot in slots)

    @abstractmethod
    def summarize_trip(self, details: DetailsT) -> TripSummary: ...

    def omit_parts(self, details: DetailsT, part_indexes: list[int]) -> DetailsT:
        """Return the trip that remains when these parts are cancelled, for its title and dates."""
        return details

    def list_schedule_times(self, details: DetailsT) -> list[datetime]:
        """Return the times whose move by the supplier is a schedule change."""
        return [self.summarize_trip(details).starts_at]

    def build_supplier_criteria(self, criteria: CriteriaT, supplier_id: str) -> JsonObject | None:
        """Return what to ask this supplier, or None to leave it out of the search."""
        return criteria.to_json_object()

    def list_supplier_criteria(self, criteria: CriteriaT, supplier_id: str) -> list[JsonObject]:
        """Return the requests for this supplier. The app reads each as a source of its own."""
        supplier_criteria = self.build_supplier_criteria(criteria, supplier_id)
        return [] if supplier_criteria is None else [supplier_criteria]

    def get_deadline_zone(self, details: DetailsT) -> ZoneInfo:
        return INDIA_ZONE

    def localize_policy(
        self, policy: list[PenaltyTier] | None, details: DetailsT
    ) -> list[PenaltyTier] | None:
        """Give each tier the UTC offset in which the app shows it."""
        zone = self.get_deadline_zone(details)
        return policy and [
            PenaltyTier(starts_at=tier.starts_at.astimezone(zone), penalty_paise=tier.penalty_paise)
            for tier in policy
        ]

    def prepare_offers(self, agency_id: UUID, criteria: CriteriaT, offers: list[Offer]) -> list[Offer]:
        """Record, filter or enrich one supplier's priced offers before the app receives them."""
        return offers

    def validate_hold(
        self, agency_id: UUID, details: DetailsT, travellers: list[OrderTraveller], extras: Any
    ) -> dict[str, str]:
        """Return the product's own field errors, by path within the hold item."""
        return {}

    def store_details(self, booking_id: UUID, details: DetailsT, add_ons: list[AddOn], extras: Any) -> None:
        """Add the rows of `row_model`: at the hold, and in place of the old when the details change."""
        return


def get_product_definition(product: Product) -> ProductDefinition[Any, Any]:
    definitions = cast(dict[Product, ProductDefinition[Any, Any]], current_app.extensions["products"])
    if product not in definitions:
        raise InvalidFieldsError({"product": "not_searchable"})
    return definitions[product]
