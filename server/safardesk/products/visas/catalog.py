"""The visas on sale, which admin users edit."""

from sqlalchemy import func, select

from safardesk.core.errors import ApiError
from safardesk.extensions import db
from safardesk.products.visas.models import VisaType
from safardesk.products.visas.schemas import VisaCountry


def list_visa_countries() -> list[VisaCountry]:
    name = func.min(VisaType.country_name).label("name")
    fastest_day_count = func.min(func.least(VisaType.working_day_count, VisaType.express_working_day_count))
    statement = (
        select(VisaType.country.label("code"), name, fastest_day_count.label("working_day_count"))
        .where(VisaType.is_on_sale)
        .group_by(VisaType.country)
        .order_by(name)
    )
    return [VisaCountry.model_validate(row) for row in db.session.execute(statement)]


def save_visa_type(visa_type: VisaType) -> None:
    """Check a new or edited row. Orders keep the terms that they were held on. The caller commits."""
    if visa_type.net_paise == 0 or visa_type.commission_paise > visa_type.net_paise // 2:
        raise ApiError("the net must be above zero, and the commission at most half of it")
    if (visa_type.express_working_day_count or 0) >= visa_type.working_day_count:
        raise ApiError("express delivery must take fewer working days than normal delivery")
    db.session.add(visa_type)
