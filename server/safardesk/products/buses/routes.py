from flask import Blueprint

from safardesk.accounts.sessions import require_user
from safardesk.core.api import validate_endpoint
from safardesk.products.buses import catalog
from safardesk.products.buses.schemas import BusCityList, BusCityQuery, BusOperatorItem

blueprint = Blueprint("buses", __name__)


@blueprint.get("/buses/cities")
@require_user()
@validate_endpoint
def list_bus_cities(query: BusCityQuery) -> BusCityList:
    """Suggest cities for typed text, the most popular first."""
    return BusCityList(items=catalog.suggest_cities(query))


@blueprint.get("/buses/operators/<operator_id>")
@require_user()
@validate_endpoint
def get_bus_operator(operator_id: str) -> BusOperatorItem:
    return BusOperatorItem.model_validate(catalog.get_operator(operator_id))
