from typing import Any

from sqlalchemy import SQLColumnExpression
from wtforms import BooleanField, IntegerField, SelectChoice, SelectMultipleField, StringField
from wtforms.validators import DataRequired, InputRequired, NumberRange, Optional, Regexp
from wtforms.widgets import CheckboxInput, ListWidget

from safardesk.admin.cells import format_label, render_state
from safardesk.admin.forms import ReasonForm, RupeesField, create_text_field
from safardesk.admin.records import Action, RecordView
from safardesk.core.money import format_paise
from safardesk.products.visas.catalog import save_visa_type
from safardesk.products.visas.models import VisaType
from safardesk.products.visas.schemas import MANDATORY_DOCUMENT_KINDS, DocumentKind

WORKING_DAY_RANGE = NumberRange(1, 120)


class VisaTypeForm(ReasonForm):
    country = StringField(
        "Country code",
        [DataRequired(), Regexp(r"^[A-Z]{2}$", message="Enter the two-letter ISO code, such as AE.")],
        filters=[lambda text: (text or "").strip().upper()],
    )
    country_name = create_text_field("Country name", max_length=60)
    name = create_text_field("Visa name", max_length=60, description="Such as “Tourist visa”.")
    stay_day_count = IntegerField("Stay in days", [InputRequired(), NumberRange(1, 3650)])
    is_multiple_entry = BooleanField("Multiple entry")
    extra_document_kinds = SelectMultipleField(
        "Documents besides the passport and photo",
        choices=[
            SelectChoice(kind.value, format_label(kind))
            for kind in DocumentKind
            if kind not in MANDATORY_DOCUMENT_KINDS
        ],
        widget=ListWidget(prefix_label=False),
        option_widget=CheckboxInput(),
    )
    net_paise = RupeesField("Net per traveller (₹)")
    commission_paise = RupeesField("Commission per traveller (₹)", default=0)
    working_day_count = IntegerField("Working days, normal", [InputRequired(), WORKING_DAY_RANGE])
    express_working_day_count = IntegerField(
        "Working days, express",
        [Optional(), WORKING_DAY_RANGE],
        description="Leave it empty if there is no express delivery.",
    )
    express_surcharge_paise = RupeesField("Express surcharge per traveller (₹)", default=0)
    is_on_sale = BooleanField("On sale", default=True)


def save_form(visa_type: VisaType | None, form: VisaTypeForm) -> None:
    visa_type = visa_type or VisaType()
    for field in form:
        if hasattr(VisaType, field.name):
            field.populate_obj(visa_type, field.name)
    save_visa_type(visa_type)


def describe_express(visa_type: VisaType) -> str | None:
    if visa_type.express_working_day_count is None:
        return None
    return f"{visa_type.express_working_day_count} (+{format_paise(visa_type.express_surcharge_paise)})"


class VisaTypeView(RecordView[VisaType]):
    title = "Visa catalogue"
    slug = "visa_types"
    model = VisaType
    search_hint = "Country or visa"
    columns = {
        "Visa": lambda visa_type: f"{visa_type.name}, {visa_type.country_name}",
        "Stay": lambda visa_type: f"{visa_type.stay_day_count} days",
        "Entry": lambda visa_type: "Multiple" if visa_type.is_multiple_entry else "Single",
        "Net": lambda visa_type: format_paise(visa_type.net_paise),
        "Working days": lambda visa_type: visa_type.working_day_count,
        "Express days": describe_express,
        "State": lambda visa_type: render_state("active" if visa_type.is_on_sale else "withdrawn"),
    }
    details = {
        "Commission": lambda visa_type: format_paise(visa_type.commission_paise),
        "Documents": lambda visa_type: ", ".join(
            map(format_label, [*MANDATORY_DOCUMENT_KINDS, *visa_type.extra_document_kinds])
        ),
    }
    actions = [
        Action(
            "edit",
            "Edit",
            save_form,
            form_class=VisaTypeForm,
            description="Applications that are already held or paid keep their price.",
            is_prefilled=True,
        )
    ]
    list_actions = [Action("add", "Add a visa", save_form, form_class=VisaTypeForm)]

    def list_search_columns(self) -> list[SQLColumnExpression[Any]]:
        return [VisaType.country_name, VisaType.country, VisaType.name]
