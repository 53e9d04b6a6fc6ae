"""Stores the bus catalogue, and finds cities in it."""

from collections.abc import Sequence

from sqlalchemy import select

from safardesk.core.errors import NotFoundError
from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.extensions import db
from safardesk.products.buses.models import BusCity, BusCityTerm, BusOperator, BusRoute
from safardesk.products.buses.schemas import BusCityItem, BusCityQuery, BusOperatorItem, BusRouteItem
from safardesk.products.catalog import (
    Catalog,
    correct_spelling,
    list_search_terms,
    match_prefix,
    normalize_search_text,
    upsert_rows,
)

SUGGESTION_COUNT = 12


def _build_rows(items: Sequence[Schema]) -> list[JsonObject]:
    return [item.model_dump(by_alias=False) for item in items]


def store_cities(cities: list[BusCityItem]) -> None:
    upsert_rows(BusCity, _build_rows(cities))
    upsert_rows(
        BusCityTerm,
        [
            {"term": term, "city_id": city.id}
            for city in cities
            for term in list_search_terms(city.name, *city.aliases)
        ],
    )


def store_operators(operators: list[BusOperatorItem]) -> None:
    upsert_rows(BusOperator, _build_rows(operators))


def store_routes(routes: list[BusRouteItem]) -> None:
    upsert_rows(BusRoute, _build_rows(routes))


BUS_CATALOGS = [
    Catalog("bus_cities", Product.BUS, BusCityItem, store_cities),
    Catalog("bus_operators", Product.BUS, BusOperatorItem, store_operators),
    Catalog("bus_routes", Product.BUS, BusRouteItem, store_routes),
]


def suggest_cities(query: BusCityQuery) -> Sequence[BusCity]:
    prefix = normalize_search_text(query.query)
    cities = _find_cities(prefix, query)
    return cities or _find_cities(correct_spelling(BusCityTerm.term, prefix), query)


def _find_cities(prefix: str, query: BusCityQuery) -> Sequence[BusCity]:
    statement = select(BusCity).order_by(BusCity.rank.desc()).limit(SUGGESTION_COUNT)
    if prefix:
        statement = statement.where(
            BusCity.id.in_(select(BusCityTerm.city_id).where(match_prefix(BusCityTerm.term, prefix)))
        )
    if query.origin_id:
        statement = statement.where(
            BusCity.id.in_(select(BusRoute.destination_id).filter_by(origin_id=query.origin_id))
        )
    return db.session.scalars(statement).all()


def get_operator(operator_id: str) -> BusOperator:
    operator = db.session.get(BusOperator, operator_id)
    if operator is None:
        raise NotFoundError(f"bus_operators has no row with id={operator_id!r}")
    return operator
