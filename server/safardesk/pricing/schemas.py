from decimal import Decimal

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.pricing.models import MarkupBasis, MarkupType

MAX_MARKUP_PERCENT = 100
MAX_FIXED_MARKUP_PAISE = 100_000_000


class MarkupRuleRequest(Schema):
    type: MarkupType
    value: Decimal = Field(
        ge=0, le=MAX_FIXED_MARKUP_PAISE, decimal_places=2, description="Percent of net, or paise if fixed"
    )
    applies_to: MarkupBasis

    @field_validator("value")
    @classmethod
    def check_value(cls, value: Decimal, info: ValidationInfo) -> Decimal:
        if info.data.get("type") is MarkupType.PERCENT and value > MAX_MARKUP_PERCENT:
            raise PydanticCustomError("percent_too_large", "expected at most 100 percent")
        if info.data.get("type") is MarkupType.FIXED and value % 1:
            raise PydanticCustomError("fractional_paise", "expected whole paise")
        return value


class MarkupRuleResponse(Schema):
    product: Product
    type: MarkupType
    value: Decimal
    applies_to: MarkupBasis


class MarkupRuleList(Schema):
    items: list[MarkupRuleResponse]
