"""Searches in Redis. Losing them costs only a new search."""

from datetime import timedelta
from hashlib import blake2b
from uuid import UUID

from safardesk.core.errors import ConflictError
from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.extensions import get_redis

SEARCH_LIFETIME = timedelta(hours=1)


class SearchSource(Schema):
    """One supplier's share of a search."""

    id: str
    agency_id: UUID
    supplier_id: str
    product: Product
    criteria: JsonObject
    supplier_criteria: JsonObject
    supplier_search_id: str | None = None


class OfferExpiredError(ConflictError):
    code = "offer_expired"


def save_source(source: SearchSource) -> None:
    get_redis().set(f"source:{source.agency_id}:{source.id}", source.model_dump_json(), ex=SEARCH_LIFETIME)


def load_source(agency_id: UUID, source_id: str) -> SearchSource:
    stored_json = get_redis().get(f"source:{agency_id}:{source_id}")
    if stored_json is None:
        raise OfferExpiredError(f"search source {source_id!r} is unknown or expired")
    return SearchSource.model_validate_json(stored_json)


def save_supplier_offer_ids(source: SearchSource, supplier_offer_ids: list[str]) -> list[str]:
    """Keep the supplier's long ids on the server, and return a short offer id for each."""
    offer_ids = [
        f"{source.id}.{blake2b(supplier_offer_id.encode(), digest_size=8).hexdigest()}"
        for supplier_offer_id in supplier_offer_ids
    ]
    if offer_ids:
        pipeline = get_redis().pipeline(transaction=False)
        pipeline.hset(f"offers:{source.id}", mapping=dict(zip(offer_ids, supplier_offer_ids, strict=True)))
        pipeline.expire(f"offers:{source.id}", SEARCH_LIFETIME)
        pipeline.execute()
    return offer_ids


def load_supplier_offer_ids(agency_id: UUID, offer_ids: list[str]) -> tuple[SearchSource, list[str]]:
    """Resolve offers of one source to the source and the supplier's own ids."""
    source = load_source(agency_id, offer_ids[0].partition(".")[0])
    stored_ids = get_redis().hmget(f"offers:{source.id}", offer_ids)
    supplier_offer_ids = [stored_id.decode() for stored_id in stored_ids if isinstance(stored_id, bytes)]
    if len(supplier_offer_ids) != len(offer_ids):
        raise OfferExpiredError(f"an offer is expired or not from search source {source.id}")
    return source, supplier_offer_ids
