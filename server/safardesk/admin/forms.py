"""Form parts that the console's actions share."""

import re
from decimal import Decimal
from typing import Any

from flask_wtf import FlaskForm
from wtforms import Field, StringField
from wtforms.validators import DataRequired, Length
from wtforms.widgets import TextInput

from safardesk.core.fields import collapse_whitespace
from safardesk.core.schema import MAX_AMOUNT_PAISE

RUPEES_PATTERN = re.compile(r"[0-9]{1,10}(\.[0-9]{1,2})?")


def create_text_field(label: str, *, max_length: int = 200, description: str = "") -> Any:
    """A required line of text."""
    return StringField(
        label,
        [DataRequired(), Length(max=max_length)],
        filters=[lambda text: collapse_whitespace((text or "").replace("\0", ""))],
        description=description,
    )


class RupeesField(Field):
    """Takes rupees as people type them. Its `data` is integer paise."""

    widget = TextInput()

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else str(Decimal(self.data) / 100)

    def process_formdata(self, valuelist: list[Any]) -> None:
        digits = re.sub(r"[₹,\s]", "", valuelist[0] if valuelist else "")
        if not RUPEES_PATTERN.fullmatch(digits) or Decimal(digits) * 100 > MAX_AMOUNT_PAISE:
            raise ValueError("Enter an amount in rupees, such as 25,000 or 1024.10.")
        self.data = int(Decimal(digits) * 100)


class ReasonForm(FlaskForm):  # type: ignore[misc]
    """The base of every action's form. The reason goes to the audit log."""

    reason = create_text_field("Reason", max_length=500)


class SharedReasonForm(ReasonForm):
    reason = create_text_field("Reason", max_length=500, description="The agency sees this.")
