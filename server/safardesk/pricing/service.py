from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from safardesk.core.money import calculate_percent_paise
from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.pricing.models import MarkupBasis, MarkupRule, MarkupType
from safardesk.pricing.schemas import MarkupRuleRequest

SELECT_RULE = select(MarkupRule).filter_by(agency_id=bindparam("agency_id"), product=bindparam("product"))


def calculate_markup_paise(rule: MarkupRule | None, net_paise: int, traveller_count: int) -> int:
    """`traveller_count` excludes infants. A percent markup applies once, whatever the count."""
    if rule is None:
        return 0
    if rule.type is MarkupType.PERCENT:
        return calculate_percent_paise(net_paise, rule.value)
    return int(rule.value) * (traveller_count if rule.applies_to is MarkupBasis.PER_PAX else 1)


def cap_commission_paise(commission_paise: int, net_paise: int) -> int:
    return min(commission_paise, net_paise // 2)


def find_markup_rule(agency_id: UUID, product: Product) -> MarkupRule | None:
    return db.session.scalar(SELECT_RULE, {"agency_id": agency_id, "product": product})


def list_markup_rules(agency_id: UUID) -> Sequence[MarkupRule]:
    return db.session.scalars(select(MarkupRule).filter_by(agency_id=agency_id)).all()


def save_markup_rule(agency_id: UUID, product: Product, request: MarkupRuleRequest) -> MarkupRule:
    values = request.model_dump(by_alias=False)
    statement = (
        insert(MarkupRule)
        .values(agency_id=agency_id, product=product, **values)
        .on_conflict_do_update(index_elements=["agency_id", "product"], set_=values)
    )
    rule = db.session.scalars(statement.returning(MarkupRule)).one()
    db.session.commit()
    return rule
