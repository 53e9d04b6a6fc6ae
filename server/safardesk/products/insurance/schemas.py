from datetime import date
from typing import Annotated, Literal

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from safardesk.core.fields import PersonName
from safardesk.core.schema import Schema

MAX_COVER_DAY_COUNT = 180
MAX_INSURED_AGE = 85

InsuranceRegion = Literal["india", "asia", "schengen", "worldwide_without_americas", "worldwide"]


class InsuranceCriteria(Schema):
    region: InsuranceRegion
    start_date: date
    end_date: date
    ages: list[Annotated[int, Field(ge=0, le=MAX_INSURED_AGE)]] = Field(
        min_length=1, max_length=9, description="On `startDate`"
    )

    @field_validator("end_date")
    @classmethod
    def limit_day_count(cls, end_date: date, info: ValidationInfo) -> date:
        if (
            "start_date" in info.data
            and not 0 <= (end_date - info.data["start_date"]).days < MAX_COVER_DAY_COUNT
        ):
            raise PydanticCustomError("invalid_day_count", "expected a cover of 1 to 180 days")
        return end_date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1


class Cover(Schema):
    name: str = Field(description="The same across plans, so that they can be compared")
    amount: int = Field(description="The limit per traveller, in whole units of the plan's currency")


class InsuranceDetails(InsuranceCriteria):
    insurer_name: str
    plan_name: str
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    covers: list[Cover] = Field(min_length=1, description="The main cover first")
    claim_phone: str


class InsuranceExtras(Schema):
    nominee_name: PersonName
    nominee_relationship: Literal["spouse", "parent", "child", "sibling", "other"]
