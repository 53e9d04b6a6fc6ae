import re
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from safardesk.core.fields import CountryCode, Mobile, PersonName, ShortText, TextLine
from safardesk.core.schema import Schema
from safardesk.forex_sim.models import ForexSimKind, ForexSimStatus

PIN_CODE_PATTERN = re.compile(r"[1-9][0-9]{5}")

SimPlan = Literal["3gb_7_days", "10gb_15_days", "20gb_30_days", "unlimited_30_days"]
SIM_PLAN_LABELS = {
    "3gb_7_days": "3 GB for 7 days",
    "10gb_15_days": "10 GB for 15 days",
    "20gb_30_days": "20 GB for 30 days",
    "unlimited_30_days": "Unlimited for 30 days",
}


def parse_pin_code(text: str) -> str:
    pin_code = "".join(text.split())
    if not PIN_CODE_PATTERN.fullmatch(pin_code):
        raise PydanticCustomError("invalid_pin_code", "expected 6 digits, of which the first is not 0")
    return pin_code


class NewForexSimRequest(Schema):
    kind: ForexSimKind
    country: CountryCode
    travel_date: date
    currency: str | None = Field(None, pattern=r"^[A-Z]{3}$", description="Required for forex")
    amount: Decimal | None = Field(
        None, gt=0, max_digits=12, decimal_places=2, description="Required for forex"
    )
    sim_plan: SimPlan | None = Field(None, description="Required for a SIM")
    recipient_name: PersonName
    recipient_mobile: Mobile
    address: TextLine
    pin_code: Annotated[ShortText, AfterValidator(parse_pin_code)]


class ForexSimResponse(Schema):
    id: UUID
    reference: str
    created_at: datetime
    kind: ForexSimKind
    status: ForexSimStatus
    country: str
    travel_date: date
    currency: str | None
    amount: Decimal | None
    sim_plan: SimPlan | None
    recipient_name: str
    recipient_mobile: str
    address: str
    pin_code: str
    note: str | None


class ForexSimPage(Schema):
    items: list[ForexSimResponse]
    next_cursor: str | None
