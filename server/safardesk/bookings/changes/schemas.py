from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from safardesk.bookings.changes.models import ChangeState
from safardesk.bookings.hold_schemas import MAX_TRAVELLER_COUNT, ContactRequest, TravellerName
from safardesk.core.schema import Schema
from safardesk.integrations.supplier.orders import AddOnSelection, ChangeKind

Index = Annotated[int, Field(ge=0, lt=MAX_TRAVELLER_COUNT)]
IndexList = Annotated[list[Index], Field(min_length=1, max_length=MAX_TRAVELLER_COUNT)]


class NameCorrectionRequest(TravellerName):
    traveller_index: Index


class ChangeQuoteRequest(Schema):
    kind: ChangeKind
    traveller_indexes: IndexList | None = Field(None, description="cancel; null is all that remain")
    part_indexes: IndexList | None = Field(None, description="cancel and reissue; null is all that remain")
    offer_id: str | None = Field(None, max_length=100, description="reissue: an offer of a new search")
    add_ons: list[AddOnSelection] = Field([], max_length=500, description="modify")
    name_corrections: list[NameCorrectionRequest] = Field(
        [], max_length=MAX_TRAVELLER_COUNT, description="modify"
    )
    contact: ContactRequest | None = Field(None, description="modify")


class ChangeAmounts(Schema):
    id: UUID
    kind: ChangeKind
    is_partial: bool
    paid_paise: int = Field(description="cancel: what the agency paid for the cancelled part")
    penalty_paise: int
    fare_difference_paise: int
    refund_paise: int
    charge_paise: int
    commission_change_paise: int = Field(description="Negative for a reversal")


class ChangeQuoteResponse(ChangeAmounts):
    expires_at: datetime
    shortfall_paise: int
    details: dict[str, Any] | None = Field(description="reissue: the booking's new details")


class ChangeRequest(Schema):
    change_quote_id: UUID


class BookingChangeResponse(ChangeAmounts):
    state: ChangeState
    is_by_supplier: bool
    traveller_indexes: list[int] | None
    part_indexes: list[int] | None
    created_at: datetime
    applied_at: datetime | None
    finished_at: datetime | None
