from typing import Any

from sqlalchemy import SQLColumnExpression
from wtforms import StringField
from wtforms.validators import DataRequired, Length, Optional, Regexp

from safardesk.admin.forms import ReasonForm, create_text_field
from safardesk.admin.records import Action, RecordView
from safardesk.products.flights.airlines import create_airline, update_airline
from safardesk.products.flights.models import Airline
from safardesk.products.flights.schemas import (
    AIRLINE_CODE_PATTERN,
    CHECK_IN_URL_PATTERN,
    PHONE_PATTERN,
    AirlineCatalogItem,
)


def strip_text(text: str | None) -> str | None:
    return (text or "").replace("\0", "").strip() or None


class AirlineForm(ReasonForm):
    name = create_text_field("Name")
    country_name = StringField("Country", [Optional(), Length(max=100)], filters=[strip_text])
    phone = StringField(
        "Phone",
        [Optional(), Regexp(PHONE_PATTERN, message="Enter one number, such as +91 124 000 0000.")],
        filters=[strip_text],
    )
    check_in_url = StringField(
        "Web check-in link",
        [
            Optional(),
            Length(max=500),
            Regexp(CHECK_IN_URL_PATTERN, message="Enter a link that begins with https://."),
        ],
        filters=[strip_text],
        description="Leave it empty if the airline has no web check-in.",
    )


class NewAirlineForm(AirlineForm):
    code = StringField(
        "Code",
        [DataRequired(), Regexp(AIRLINE_CODE_PATTERN, message="Enter the two-character IATA code.")],
        filters=[lambda text: (text or "").strip().upper()],
    )


class AirlineView(RecordView[Airline]):
    title = "Airlines"
    slug = "airlines"
    model = Airline
    search_hint = "Name or code"
    columns = {
        "Name": lambda airline: airline.name,
        "Code": lambda airline: airline.code,
        "Country": lambda airline: airline.country_name,
        "Phone": lambda airline: airline.phone,
        "Web check-in": lambda airline: airline.check_in_url,
    }
    details = {"Source": lambda airline: "Edited here" if airline.is_edited else "Supplier's catalogue"}
    actions = [
        Action(
            "edit",
            "Edit",
            lambda airline, form: update_airline(airline, AirlineCatalogItem(code=airline.code, **form.data)),
            form_class=AirlineForm,
            description="Suppliers' catalogues no longer overwrite an airline that was edited.",
            is_prefilled=True,
        )
    ]
    list_actions = [
        Action(
            "add",
            "Add an airline",
            lambda _row, form: create_airline(AirlineCatalogItem(**form.data)),
            form_class=NewAirlineForm,
        )
    ]

    def list_search_columns(self) -> list[SQLColumnExpression[Any]]:
        return [Airline.name, Airline.code]
