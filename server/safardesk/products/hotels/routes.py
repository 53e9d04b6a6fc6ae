from flask import Blueprint

from safardesk.accounts.sessions import require_user
from safardesk.core.api import validate_endpoint
from safardesk.products.hotels.catalog import suggest_destinations
from safardesk.products.hotels.schemas import DestinationList, DestinationQuery

blueprint = Blueprint("hotels", __name__)


@blueprint.get("/hotels/destinations")
@require_user()
@validate_endpoint
def list_hotel_destinations(query: DestinationQuery) -> DestinationList:
    """Suggest cities, areas and hotels for typed text."""
    return DestinationList(items=suggest_destinations(query))
