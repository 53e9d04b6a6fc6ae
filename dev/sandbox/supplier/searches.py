"""Searches and quotes. Offers are not stored: an offer's id names its search, which is run again."""

import hashlib
import json
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from dev.sandbox.errors import RefusalError
from dev.sandbox.products.base import ProductOffer, create_random
from dev.sandbox.products.registry import PRODUCTS_BY_NAME
from dev.sandbox.state import get_state
from dev.sandbox.store import Document
from dev.sandbox.supplier.prices import reprice_policy, scale_price_lines
from dev.sandbox.supplier.records import PartTerms, QuoteRecord, SearchRecord
from dev.sandbox.supplier.rules import Rule, is_subset, list_rules, take_rule
from dev.settings import SUPPLIER_PRODUCTS
from safardesk.core.clock import get_now
from safardesk.integrations.supplier.offers import (
    PenaltyTier,
    SupplierOffer,
    SupplierQuote,
    SupplierQuoteRequest,
    SupplierSearchRequest,
    SupplierSearchResult,
)
from safardesk.integrations.supplier.policies import merge_policies

OFFER_LIFETIME = timedelta(minutes=30)
QUOTE_LIFETIME = timedelta(minutes=30)
INCOMPLETE_SEARCH_RATES = {"atlas": 0.4}
EPOCH = datetime(2020, 1, 1, tzinfo=UTC)


def create_search(supplier_id: str, request: SupplierSearchRequest) -> SearchRecord:
    if request.product not in SUPPLIER_PRODUCTS[supplier_id] or request.product not in PRODUCTS_BY_NAME:
        raise RefusalError(
            "invalid_request", f"supplier {supplier_id} does not sell product={request.product}"
        )
    search_id = hashlib.sha256(json.dumps(request.to_json_object(), sort_keys=True).encode()).hexdigest()[:24]
    search = SearchRecord(
        supplier_id=supplier_id, id=search_id, product=request.product, criteria=request.criteria
    )
    search.save()
    return search


def get_search_result(search: SearchRecord, expiry_timestamp: int | None = None) -> SupplierSearchResult:
    """A continued search passes its first call's `expiry_timestamp`, so that its offers keep their ids."""
    is_first_call = expiry_timestamp is None
    expires_at = expiry_timestamp or int((get_now() + OFFER_LIFETIME).timestamp())
    search_id = f"{search.id}.{expires_at}"
    rules = list_rules("offer")
    offers = [
        SupplierOffer(
            offer_id=f"{search_id}.{offer.key}",
            hold_type=offer.hold_type,
            expires_at=expires_at,
            net_paise=offer.net_paise,
            commission_paise=offer.commission_paise,
            pairing_keys=offer.pairing_keys,
            cancellation_policy=offer.cancellation_policy,
            details=offer.details,
        ).to_json_object()
        for offer in (_override_offer(search, offer, rules) for offer in _list_offers(search))
    ]
    is_incomplete = is_first_call and _is_incomplete_at_first(search)
    if is_incomplete:
        offers = offers[::2]
    if take_rule("invalid_offer", search.context):
        offers.insert(0, {"offerId": "invalid", "netPaise": "call for price"})
    return SupplierSearchResult(search_id=search_id, is_complete=not is_incomplete, offers=offers)


def build_quote(supplier_id: str, request: SupplierQuoteRequest) -> QuoteRecord:
    """Price the offers together. The caller saves the record."""
    search, listed_offers = _find_offers(supplier_id, request.offer_ids)
    rules = list_rules("offer")
    offers = [_override_offer(search, offer, rules) for offer in listed_offers]
    default_fields = {
        "quote_id": uuid4().hex,
        "expires_at": get_now() + QUOTE_LIFETIME,
        "details": offers[0].details,
        "hold_type": "none" if any(offer.hold_type == "none" for offer in offers) else "inventory",
        "cancellation_policy": merge_policies([offer.cancellation_policy for offer in offers]),
        "reissue_policy": merge_policies([offer.reissue_policy for offer in offers]),
    }
    fields = PRODUCTS_BY_NAME[search.product].create_quote(search.criteria, offers, request.options)
    quote = SupplierQuote(**(default_fields | fields))
    # A product may price its quote from `options`, such as bus seats, but an exact fare still holds.
    if len(offers) == 1 and offers[0].net_paise not in (listed_offers[0].net_paise, quote.net_paise):
        quote = reprice_quote(quote, offers[0].net_paise, offers[0].commission_paise)
    return QuoteRecord(
        supplier_id=supplier_id,
        id=quote.quote_id,
        context=search.context | {"details": quote.details},
        quote=quote,
        terms_by_part=_get_terms_by_part(quote, offers),
    )


def reprice_quote(quote: SupplierQuote, net_paise: int, commission_paise: int | None = None) -> SupplierQuote:
    return quote.model_copy(
        update={
            "quote_id": uuid4().hex,
            "price_lines": scale_price_lines(quote.price_lines, net_paise, commission_paise),
            "cancellation_policy": reprice_policy(quote.cancellation_policy, quote.net_paise, net_paise),
        }
    )


def _list_offers(search: SearchRecord) -> list[ProductOffer]:
    return PRODUCTS_BY_NAME[search.product].list_offers(search.supplier_id, search.criteria)


def _is_incomplete_at_first(search: SearchRecord) -> bool:
    rate = INCOMPLETE_SEARCH_RATES.get(search.supplier_id, 0) if get_state().has_latency else 0
    return bool(take_rule("incomplete_search", search.context)) or create_random(search.id).random() < rate


def _find_offers(supplier_id: str, offer_ids: list[str]) -> tuple[SearchRecord, list[ProductOffer]]:
    search = SearchRecord.get(supplier_id, offer_ids[0].split(".")[0])
    offers_by_key = {offer.key: offer for offer in _list_offers(search)}
    offers = []
    for offer_id in offer_ids:
        expiry, _, key = offer_id.removeprefix(f"{search.id}.").partition(".")
        if not expiry.isdecimal():
            raise RefusalError("invalid_request", f"offerId={offer_id} is not from search {search.id}")
        if int(expiry) < get_now().timestamp():
            raise RefusalError("expired", f"offerId={offer_id} has expired")
        if key not in offers_by_key:
            raise RefusalError("sold_out", f"offerId={offer_id} is no longer on sale")
        offers.append(offers_by_key[key])
    return search, offers


def _override_offer(search: SearchRecord, offer: ProductOffer, rules: list[Rule]) -> ProductOffer:
    context = search.context | {"details": offer.details}
    for rule in reversed(rules):
        if not is_subset(rule.scope, context):
            continue
        if rule.net_paise is not None:
            policy = reprice_policy(offer.cancellation_policy, offer.net_paise, rule.net_paise)
            offer = replace(offer, net_paise=rule.net_paise, cancellation_policy=policy)
        if rule.commission_paise is not None:
            offer = replace(offer, commission_paise=rule.commission_paise)
        if rule.penalty_paise is not None:
            policy = [PenaltyTier(starts_at=EPOCH, penalty_paise=rule.penalty_paise)]
            offer = replace(offer, cancellation_policy=policy, reissue_policy=offer.reissue_policy and policy)
        if rule.hold_type is not None:
            offer = replace(offer, hold_type=rule.hold_type)
    return offer


def _get_terms_by_part(quote: SupplierQuote, offers: list[ProductOffer]) -> dict[int, PartTerms]:
    part_indexes = sorted({line.part_index for line in quote.price_lines})
    is_one_offer_per_part = len(offers) == len(part_indexes) > 1
    return {
        part_index: PartTerms.model_validate(offers[part_index] if is_one_offer_per_part else quote)
        for part_index in part_indexes
    }


def get_catalog_items(supplier_id: str, kind: str) -> list[Document]:
    for product in PRODUCTS_BY_NAME.values():
        is_sold = product.product in SUPPLIER_PRODUCTS[supplier_id]
        if is_sold and (items := product.list_catalog_items(supplier_id, kind)) is not None:
            return items
    raise RefusalError("not_found", f"supplier {supplier_id} has no catalogue of kind={kind}")
