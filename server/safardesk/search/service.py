from typing import Any
from uuid import UUID, uuid4

import structlog
from pydantic import ValidationError

from safardesk.accounts.rate_limits import count_search
from safardesk.core.api import parse_json_object
from safardesk.core.schema import Schema
from safardesk.extensions import db
from safardesk.integrations.supplier.offers import SupplierOffer, SupplierSearchRequest
from safardesk.integrations.supplier.protocol import get_suppliers, list_suppliers
from safardesk.pricing.service import calculate_markup_paise, cap_commission_paise, find_markup_rule
from safardesk.search.products import get_product_definition
from safardesk.search.schemas import Offer, OfferList, SearchRequest, SearchResponse
from safardesk.search.store import SearchSource, load_source, save_source, save_supplier_offer_ids

logger = structlog.get_logger()


def create_search(agency_id: UUID, request: SearchRequest, supplier_id: str | None = None) -> SearchResponse:
    """Record the sources of every supplier, or of `supplier_id`. None is called until offers are read."""
    count_search(agency_id)
    definition = get_product_definition(request.product)
    criteria = parse_json_object(definition.criteria_model, request.criteria, path="criteria")
    sources = [
        SearchSource(
            id=uuid4().hex,
            agency_id=agency_id,
            supplier_id=supplier.id,
            product=request.product,
            criteria=criteria.to_json_object(),
            supplier_criteria=supplier_criteria,
        )
        for supplier in list_suppliers(request.product)
        if supplier_id in (None, supplier.id)
        for supplier_criteria in definition.list_supplier_criteria(criteria, supplier.id)
    ]
    for source in sources:
        save_source(source)
    source_ids = [source.id for source in sources]
    return SearchResponse.model_validate(
        {"source_ids": source_ids, "markup_rule": find_markup_rule(agency_id, request.product)}
    )


def fetch_offers(agency_id: UUID, source_id: str) -> OfferList:
    source = load_source(agency_id, source_id)
    definition = get_product_definition(source.product)
    criteria = parse_json_object(definition.criteria_model, source.criteria, path="criteria")
    markup_rule = find_markup_rule(agency_id, source.product)
    db.session.commit()

    request = SupplierSearchRequest(product=source.product, criteria=source.supplier_criteria)
    result = get_suppliers()[source.supplier_id].search_offers(request, source.supplier_search_id)
    if not result.is_complete:
        save_source(source.model_copy(update={"supplier_search_id": result.search_id}))

    details_model = definition.offer_details_model or definition.details_model
    valid_offers = _parse_offers(result.offers, details_model, source.supplier_id)
    offer_ids = save_supplier_offer_ids(source, [offer.offer_id for offer, _ in valid_offers])
    traveller_count = definition.count_travellers(criteria)
    offers = []
    for offer_id, (offer, details) in zip(offer_ids, valid_offers, strict=True):
        markup_paise = calculate_markup_paise(markup_rule, offer.net_paise, traveller_count)
        offers.append(
            Offer(
                id=offer_id,
                source_id=source.id,
                hold_type=offer.hold_type,
                expires_at=offer.expires_at,
                net_paise=offer.net_paise,
                commission_paise=cap_commission_paise(offer.commission_paise, offer.net_paise),
                markup_paise=markup_paise,
                sell_paise=offer.net_paise + markup_paise,
                pairing_keys=offer.pairing_keys,
                cancellation_policy=offer.cancellation_policy,
                details=details,
            )
        )
    offers = definition.prepare_offers(agency_id, criteria, offers)
    return OfferList(offers=offers, is_complete=result.is_complete)


def _parse_offers(
    raw_offers: list[Any], details_model: type[Schema], supplier_id: str
) -> list[tuple[SupplierOffer, Schema]]:
    valid_offers = []
    for raw_offer in raw_offers:
        try:
            offer = SupplierOffer.model_validate(raw_offer)
            valid_offers.append((offer, details_model.model_validate(offer.details)))
        except ValidationError as error:
            logger.warning("invalid_offer_dropped", supplier_id=supplier_id, error=str(error))
    return valid_offers
