from datetime import date
from uuid import UUID

from pydantic import Field

from safardesk.core.fields import ShortText
from safardesk.core.schema import Schema
from safardesk.integrations.supplier.offers import TravellerType


class SuggestionQuery(Schema):
    text: ShortText = ""
    limit: int = Field(5, ge=1, le=100)


class TravellerSuggestionQuery(SuggestionQuery):
    type: TravellerType | None = None


class SavedTravellerResponse(Schema):
    id: UUID
    type: TravellerType
    title: str
    first_name: str
    last_name: str
    gender: str
    dob: date | None
    passport_no: str | None
    passport_expiry: date | None
    nationality: str | None
    pan: str | None
    mobile: str
    email: str


class SavedTravellerList(Schema):
    items: list[SavedTravellerResponse]


class GstProfileResponse(Schema):
    id: UUID
    gstin: str
    company_name: str
    address: str
    mobile: str
    email: str


class GstProfileList(Schema):
    items: list[GstProfileResponse]
