from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.integrations.supplier.offers import (
    AddOn,
    HoldType,
    PenaltyTier,
    PriceLine,
    SeatMap,
    TravellerField,
    TravellerSlot,
)
from safardesk.pricing.schemas import MarkupRuleResponse


class QuoteRequest(Schema):
    offer_ids: list[Annotated[str, Field(max_length=100)]] = Field(
        min_length=1, max_length=9, description="Offers of one search source"
    )
    options: dict[str, Any] = Field({}, description="The product's options schema")


class BookingTerms(Schema):
    hold_type: HoldType
    cancellation_policy: list[PenaltyTier] | None
    reissue_policy: list[PenaltyTier] | None
    allowed_changes: list[str]
    is_gst_claim_allowed: bool
    rules: list[str]


class AddOnCatalog(Schema):
    add_ons: list[AddOn]
    seat_maps: list[SeatMap]


class QuotedTraveller(TravellerSlot):
    required_fields: list[TravellerField]


class QuoteResponse(Schema):
    id: UUID
    product: Product
    expires_at: datetime
    title: str
    caption: str
    travel_date: date
    last_travel_date: date
    details: dict[str, Any]
    terms: BookingTerms
    traveller_slots: list[QuotedTraveller]
    price_lines: list[PriceLine]
    add_ons: list[AddOn]
    seat_maps: list[SeatMap]
    net_paise: int
    commission_paise: int
    markup_paise: int
    sell_paise: int
    markup_rule: MarkupRuleResponse | None
