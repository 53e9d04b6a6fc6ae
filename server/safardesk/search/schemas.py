from datetime import datetime
from typing import Any

from pydantic import Field

from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.integrations.supplier.offers import HoldType, PenaltyTier
from safardesk.pricing.schemas import MarkupRuleResponse


class SearchRequest(Schema):
    product: Product
    criteria: dict[str, Any] = Field(description="The product's criteria schema, such as FlightCriteria")


class SearchResponse(Schema):
    source_ids: list[str] = Field(description="One per supplier; request their offers in parallel")
    markup_rule: MarkupRuleResponse | None


class Offer(Schema):
    id: str
    source_id: str = Field(description="Offers can share a quote only if they share this")
    hold_type: HoldType
    expires_at: datetime
    net_paise: int
    commission_paise: int
    markup_paise: int
    sell_paise: int
    pairing_keys: list[str]
    cancellation_policy: list[PenaltyTier] | None
    details: Any = Field(description="The product's details schema, such as FlightDetails")


class OfferList(Schema):
    offers: list[Offer] = Field(description="Every offer of this source so far")
    is_complete: bool
