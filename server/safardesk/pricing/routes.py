from flask import Blueprint

from safardesk.accounts.models import Role
from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.core.api import validate_endpoint
from safardesk.core.product import Product
from safardesk.pricing import service
from safardesk.pricing.schemas import MarkupRuleList, MarkupRuleRequest, MarkupRuleResponse

blueprint = Blueprint("pricing", __name__)


@blueprint.get("/markup-rules")
@require_user()
@validate_endpoint
def list_markup_rules() -> MarkupRuleList:
    """List the agency's default markups. A product without a rule has no markup."""
    return MarkupRuleList.model_validate({"items": service.list_markup_rules(get_current_user().agency_id)})


@blueprint.put(f"/markup-rules/<any({', '.join(Product)}):product>")
@require_user(Role.OWNER)
@validate_endpoint
def save_markup_rule(product: str, json: MarkupRuleRequest) -> MarkupRuleResponse:
    """Set the default markup of one product."""
    rule = service.save_markup_rule(get_current_user().agency_id, Product(product), json)
    return MarkupRuleResponse.model_validate(rule)
