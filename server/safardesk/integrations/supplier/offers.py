"""What a supplier says before an order exists: offers, quotes and catalogues.

`details`, `criteria` and `options` are JSON objects whose shape each product defines.
"""

from enum import StrEnum
from typing import Any, Literal

from pydantic import AwareDatetime, Field

from safardesk.core.product import Product
from safardesk.core.schema import Paise, Schema

Gender = Literal["male", "female"]
# `inventory`: the supplier reserves the seat or room. `none`: it reserves nothing until confirm.
HoldType = Literal["inventory", "none"]
TravellerField = Literal["dob", "passport", "nationality", "pan"]


class TravellerType(StrEnum):
    ADULT = "adult"
    CHILD = "child"
    INFANT = "infant"


class AddOnKind(StrEnum):
    SEAT = "seat"
    MEAL = "meal"
    BAGGAGE = "baggage"
    INSURANCE = "insurance"


class PenaltyTier(Schema):
    """The penalty for the whole order from `starts_at` until the next tier. Before the first it is 0."""

    starts_at: AwareDatetime
    penalty_paise: Paise


class SupplierSearchRequest(Schema):
    product: Product
    criteria: dict[str, Any]


class SupplierOffer(Schema):
    offer_id: str = Field(min_length=1, max_length=1200)
    hold_type: HoldType
    expires_at: AwareDatetime
    net_paise: Paise = Field(gt=0, description="Before commission")
    commission_paise: Paise
    pairing_keys: list[str] = Field([], description="If any, sold only with an offer that shares one")
    cancellation_policy: list[PenaltyTier] | None = Field(description="null is unknown, which is not free")
    details: dict[str, Any]


class SupplierSearchResult(Schema):
    search_id: str
    is_complete: bool
    # The caller validates each as a SupplierOffer, so that an invalid one hides no other.
    offers: list[Any] = Field(description="Every offer found so far")


class TravellerSlot(Schema):
    """A traveller whom the quote covers. Orders list their travellers in the same order."""

    type: TravellerType
    label: str | None = Field(None, description="The traveller's room or seat")
    part_index: int | None = Field(
        None, description="Set where the traveller is in one part only, such as a room"
    )
    age: int | None = Field(None, description="The age that was priced, on the first travel date")
    gender: Gender | None = Field(None, description="Set where only one gender may take the slot")


class PriceLine(Schema):
    """The price of one traveller in one part. A part is a direction or a room."""

    traveller_index: int | None = Field(description="null where travellers share the price")
    part_index: int = 0
    base_fare_paise: Paise
    tax_paise: Paise
    commission_paise: Paise

    @property
    def net_paise(self) -> int:
        return self.base_fare_paise + self.tax_paise


class AddOn(Schema):
    """An extra for one traveller, who may take one of each kind per part and segment."""

    code: str = Field(description="Unique within the quote")
    kind: AddOnKind
    label: str
    price_paise: Paise
    part_index: int | None = Field(None, description="null where it covers the whole trip")
    segment_index: int | None = Field(None, description="Within the part; null where it covers the part")


class SeatMap(Schema):
    """The cabin of one segment. A seat is free if a seat add-on has its label, such as `14A`."""

    part_index: int
    segment_index: int
    rows: list[int]
    column_groups: list[str] = Field(description='Letters between aisles, such as ["ABC", "DEF"]')
    exit_rows: list[int] = []


class SupplierQuoteRequest(Schema):
    offer_ids: list[str] = Field(min_length=1)
    options: dict[str, Any] = {}


class SupplierFare(Schema):
    """A quote without its add-ons."""

    quote_id: str
    hold_type: HoldType
    expires_at: AwareDatetime
    details: dict[str, Any]
    traveller_slots: list[TravellerSlot] = Field(min_length=1)
    price_lines: list[PriceLine] = Field(min_length=1)
    cancellation_policy: list[PenaltyTier] | None
    reissue_policy: list[PenaltyTier] | None = None
    allowed_changes: list[Literal["cancel", "partial_cancel", "reissue", "modify"]] = ["cancel"]
    required_fields: list[TravellerField] = []
    is_gst_claim_allowed: bool = False
    rules: list[str] = Field([], description="Conditions of sale, as sentences for the agent")

    @property
    def net_paise(self) -> int:
        return sum(line.net_paise for line in self.price_lines)


class SupplierQuote(SupplierFare):
    add_ons: list[AddOn] = []
    seat_maps: list[SeatMap] = []


class CatalogPage(Schema):
    items: list[dict[str, Any]]
    next_cursor: str | None
    total_count: int | None = None
