from datetime import date
from typing import Any, Literal
from uuid import UUID

from pydantic import Field, field_validator

from safardesk.core.fields import (
    CountryCode,
    Email,
    Gstin,
    Mobile,
    Pan,
    PassportNumber,
    PersonName,
    ShortText,
    TextLine,
    parse_person_name,
)
from safardesk.core.schema import Paise, Schema
from safardesk.integrations.supplier.offers import Gender
from safardesk.integrations.supplier.orders import AddOnSelection

MAX_ITEM_COUNT = 40
MAX_TRAVELLER_COUNT = 40


class TravellerName(Schema):
    first_name: PersonName
    last_name: ShortText = Field(description="Empty where the ID has none")

    @field_validator("last_name")
    @classmethod
    def parse_last_name(cls, text: str) -> str:
        return parse_person_name(text) if text.strip() else ""


class TravellerRequest(TravellerName):
    title: Literal["Mr", "Ms", "Mrs", "Mstr", "Miss"]
    gender: Gender
    dob: date | None = None
    passport_no: PassportNumber | None = None
    passport_expiry: date | None = None
    nationality: CountryCode | None = None
    pan: Pan | None = None


class ContactRequest(Schema):
    mobile: Mobile
    email: Email


class GstDetailsRequest(ContactRequest):
    gstin: Gstin
    company_name: TextLine
    address: TextLine


class HoldItem(Schema):
    quote_id: UUID
    expected_net_paise: Paise
    travellers: list[TravellerRequest] = Field(min_length=1, max_length=MAX_TRAVELLER_COUNT)
    add_ons: list[AddOnSelection] = Field([], max_length=500)
    markup_paise: Paise | None = Field(None, description="Overrides the agency's default markup")
    extras: dict[str, Any] = Field({}, description="The product's extras schema")


class HoldRequest(Schema):
    items: list[HoldItem] = Field(min_length=1, max_length=MAX_ITEM_COUNT)
    contact: ContactRequest
    gst: GstDetailsRequest | None = None
    is_duplicate_accepted: bool = False


class PayRequest(Schema):
    expected_payable_paise: Paise
