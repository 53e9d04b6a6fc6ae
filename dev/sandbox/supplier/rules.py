"""Rules of the control API, which change how the suppliers answer the requests in their scope.

A request's context has `supplierId`, and as far as they are known `product`, `criteria`, `details`,
`email` and `clientReference`. A rule applies if its `scope` is a subset of the context.
"""

import random
from typing import Literal
from uuid import uuid4

from pydantic import ConfigDict, Field

from dev.sandbox.state import get_store
from dev.sandbox.store import Document
from safardesk.core.schema import Schema
from safardesk.integrations.supplier.offers import AddOnKind, HoldType

COLLECTION = "rules"

Effect = Literal[
    "offer",  # Overrides `net_paise`, `commission_paise`, `penalty_paise` or `hold_type`.
    "latency",  # `operation` takes `seconds`.
    "refuse",  # `operation` is refused with `code`.
    "fail",  # `operation` answers a bare 503 and is not applied.
    "lose_response",  # `operation` is applied, then answers a bare 504.
    "invalid_offer",
    "incomplete_search",
    "short_hold",  # The hold lasts `seconds`.
    "price_change",  # Net moves by `delta_paise` at `operation`: create_order or confirm_order.
    "slow_ticketing",  # Confirming for `seconds`, or until a control action.
    "duplicate_ticket",
    "failed_add_on",  # Add-ons of `add_on_kind`, or all, fail at confirm.
    "rejected_change",
    "pending_change",
    "delayed_refund",
]
Operation = Literal[
    "search_offers",
    "create_quote",
    "create_order",
    "confirm_order",
    "get_order",
    "list_orders",
    "release_order",
    "create_change_quote",
    "create_change",
    "list_catalog",
]


class Rule(Schema):
    model_config = ConfigDict(extra="forbid")

    id: str = Field(default_factory=lambda: uuid4().hex)
    effect: Effect
    scope: Document = {}
    operation: Operation | None = Field(None, description="null is every operation")
    count: int | None = Field(None, ge=1, description="Applications left; null is until deleted")
    rate: float = Field(1, ge=0, le=1, description="The probability of applying")

    code: str = "sold_out"
    seconds: float | None = None
    delta_paise: int = 0
    net_paise: int | None = None
    commission_paise: int | None = None
    penalty_paise: int | None = None
    hold_type: HoldType | None = None
    add_on_kind: AddOnKind | None = None


def is_subset(expected: object, actual: object) -> bool:
    """An object matches on the expected keys only; a list matches if it contains each expected item."""
    if isinstance(expected, dict):
        return isinstance(actual, dict) and all(
            is_subset(value, actual.get(key)) for key, value in expected.items()
        )
    if isinstance(expected, list):
        return isinstance(actual, list) and all(
            any(is_subset(item, other) for other in actual) for item in expected
        )
    return expected == actual


def save_rule(rule: Rule) -> None:
    get_store().put(COLLECTION, rule.id, rule.to_json_object())


def delete_rule(rule_id: str) -> None:
    get_store().delete(COLLECTION, rule_id)


def list_rules(effect: Effect) -> list[Rule]:
    """Return the rules with `effect`, newest first."""
    documents = reversed(get_store().list_documents(COLLECTION))
    return [Rule.model_validate(document) for document in documents if document["effect"] == effect]


def take_rule(effect: Effect, context: Document, operation: Operation | None = None) -> Rule | None:
    """Return the newest rule that applies now, and count this application against it."""
    with get_store().lock():
        for rule in list_rules(effect):
            if rule.operation not in (None, operation or rule.operation) or not is_subset(
                rule.scope, context
            ):
                continue
            if random.random() >= rule.rate:
                continue
            if rule.count == 1:
                delete_rule(rule.id)
            elif rule.count:
                save_rule(rule.model_copy(update={"count": rule.count - 1}))
            return rule
    return None
