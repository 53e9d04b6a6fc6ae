"""Base class and field types of the JSON that the API and its integrations exchange."""

from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

# 100 crore rupees. Sums of amounts under this bound stay exact in JavaScript and in BIGINT.
MAX_AMOUNT_PAISE = 100_000_000_000

Paise = Annotated[int, Field(ge=0, le=MAX_AMOUNT_PAISE)]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )

    def to_json_object(self) -> dict[str, Any]:
        return self.model_dump(mode="json")


class EmptyResponse(Schema):
    pass


class ErrorResponse(Schema):
    code: str
    message: str
    details: dict[str, Any]
