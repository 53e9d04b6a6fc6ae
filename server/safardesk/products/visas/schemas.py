from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from safardesk.core.fields import CountryCode
from safardesk.core.schema import Schema
from safardesk.integrations.supplier.offers import TravellerType

MAX_COUNT_PER_TRAVELLER_TYPE = 9


class VisaSpeed(StrEnum):
    NORMAL = "normal"
    EXPRESS = "express"


class VisaState(StrEnum):
    SUBMITTED = "submitted"
    IN_REVIEW = "in_review"
    ISSUED = "issued"
    REJECTED = "rejected"


class DocumentKind(StrEnum):
    PASSPORT = "passport"
    PHOTO = "photo"
    RETURN_TICKET = "return_ticket"
    HOTEL_BOOKING = "hotel_booking"
    BANK_STATEMENT = "bank_statement"
    INVITATION_LETTER = "invitation_letter"


MANDATORY_DOCUMENT_KINDS = [DocumentKind.PASSPORT, DocumentKind.PHOTO]
PENDING_STATES = (VisaState.SUBMITTED, VisaState.IN_REVIEW)


class VisaCriteria(Schema):
    country: CountryCode
    travel_date: date
    adult_count: int = Field(1, ge=1, le=MAX_COUNT_PER_TRAVELLER_TYPE)
    child_count: int = Field(0, ge=0, le=MAX_COUNT_PER_TRAVELLER_TYPE)
    infant_count: int = Field(0, ge=0, le=MAX_COUNT_PER_TRAVELLER_TYPE)

    @property
    def traveller_types(self) -> list[TravellerType]:
        return (
            [TravellerType.ADULT] * self.adult_count
            + [TravellerType.CHILD] * self.child_count
            + [TravellerType.INFANT] * self.infant_count
        )


class VisaDetails(Schema):
    visa_type_id: UUID
    country: CountryCode
    country_name: str
    name: str
    stay_day_count: int
    is_multiple_entry: bool
    document_kinds: list[DocumentKind] = Field(description="What each traveller uploads")
    speed: VisaSpeed
    working_day_count: int
    expected_date: date
    travel_date: date
    state: VisaState | None = Field(None, description="null until the booking is confirmed")
    rejection_reason: str | None = None
    visa_file_names: list[str] = []


class VisaExtras(Schema):
    documents: list[dict[DocumentKind, UUID]] = Field(
        [], max_length=3 * MAX_COUNT_PER_TRAVELLER_TYPE, description="Each traveller's upload ids"
    )


class VisaCountry(Schema):
    code: str
    name: str
    working_day_count: int = Field(description="Of its fastest visa")


class VisaCountryList(Schema):
    items: list[VisaCountry]


class VisaFileResponse(Schema):
    base64: str
