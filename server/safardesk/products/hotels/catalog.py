"""Stores the hotel catalogue, and finds destinations and hotels in it."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, func, select

from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.products.catalog import (
    Catalog,
    correct_spelling,
    list_search_terms,
    match_prefix,
    normalize_search_text,
    upsert_rows,
)
from safardesk.products.hotels.models import Hotel, HotelArea, HotelAreaTerm, HotelTerm
from safardesk.products.hotels.schemas import (
    DestinationQuery,
    DestinationSuggestion,
    HotelAreaItem,
    HotelCriteria,
    HotelItem,
    MapBounds,
)

AREA_SUGGESTION_COUNT = 8
HOTEL_SUGGESTION_COUNT = 8
MIN_HOTEL_QUERY_LENGTH = 3
# Only this many matching terms are ranked, so a common word costs the same in any catalogue.
HOTEL_CANDIDATE_COUNT = 100
ARTICLES = {"the", "hotel", "la", "le"}


def store_areas(areas: list[HotelAreaItem]) -> None:
    upsert_rows(HotelArea, [area.model_dump(mode="json", by_alias=False) for area in areas])
    upsert_rows(
        HotelAreaTerm,
        [
            {"term": term, "area_id": area.id}
            for area in areas
            for term in list_search_terms(f"{area.name} {area.parent_name}", *area.aliases)
        ],
    )


def _list_hotel_terms(hotel: HotelItem) -> set[str]:
    """The name from each word on, then the city; and its first word with the city, as in "taj goa"."""
    city = normalize_search_text(hotel.city_name)
    words = normalize_search_text(hotel.name).split()
    first_words = [word for word in words if word not in ARTICLES][:1]
    return {f"{term} {city}" for term in [*list_search_terms(hotel.name), *first_words]}


def store_hotels(hotels: list[HotelItem]) -> None:
    upsert_rows(Hotel, [hotel.model_dump(mode="json", by_alias=False) for hotel in hotels])
    upsert_rows(
        HotelTerm,
        [{"term": term, "hotel_id": hotel.id} for hotel in hotels for term in _list_hotel_terms(hotel)],
    )


HOTEL_CATALOGS = [
    Catalog("hotel_areas", Product.HOTEL, HotelAreaItem, store_areas),
    Catalog("hotels", Product.HOTEL, HotelItem, store_hotels),
]


def suggest_destinations(query: DestinationQuery) -> list[DestinationSuggestion]:
    """Return cities and areas, then hotels. Blank text gives the most popular cities."""
    prefix = normalize_search_text(query.query)
    suggestions = _find_destinations(prefix, query)
    return suggestions or _find_destinations(correct_spelling(HotelAreaTerm.term, prefix), query)


def _find_destinations(prefix: str, query: DestinationQuery) -> list[DestinationSuggestion]:
    areas = select(HotelArea).order_by(HotelArea.rank.desc()).limit(AREA_SUGGESTION_COUNT)
    if prefix:
        areas = areas.where(
            HotelArea.id.in_(select(HotelAreaTerm.area_id).where(match_prefix(HotelAreaTerm.term, prefix)))
        )
    if query.is_city_only or not prefix:
        areas = areas.filter_by(kind="city")
    suggestions = [DestinationSuggestion.model_validate(area) for area in db.session.scalars(areas)]
    # A city's own name comes before places that merely lie in a state or city of that name.
    suggestions.sort(key=lambda area: not normalize_search_text(area.name).startswith(prefix))
    if query.is_city_only or len(prefix) < MIN_HOTEL_QUERY_LENGTH:
        return suggestions
    return suggestions + [
        DestinationSuggestion(
            kind="hotel",
            id=hotel.id,
            name=hotel.name,
            parent_name=", ".join(filter(None, [hotel.area_name, hotel.city_name])),
            country_code=hotel.country_code,
            latitude=hotel.latitude,
            longitude=hotel.longitude,
        )
        for hotel in _find_hotels_by_name(prefix)
    ]


def _find_hotels_by_name(prefix: str) -> Sequence[Hotel]:
    candidate_ids = (
        select(HotelTerm.hotel_id)
        .where(match_prefix(HotelTerm.term, prefix))
        .order_by(HotelTerm.term)
        .limit(HOTEL_CANDIDATE_COUNT)
    )
    statement = select(Hotel).where(Hotel.id.in_(candidate_ids)).order_by(Hotel.rank.desc())
    return db.session.scalars(statement.limit(HOTEL_SUGGESTION_COUNT)).all()


def list_hotel_ids(criteria: HotelCriteria, limit: int) -> Sequence[str]:
    """Return a city's or area's most popular hotels, or those nearest to the centre of a map area."""
    destination = criteria.destination
    statement = select(Hotel.id).limit(limit)
    if destination.kind == "hotel":
        return db.session.scalars(statement.where(Hotel.id == destination.id)).all()
    if criteria.star_counts:
        statement = statement.where(Hotel.star_count.in_(criteria.star_counts))
    if criteria.types:
        statement = statement.where(Hotel.type.in_(criteria.types))
    if destination.kind == "map" and destination.bounds:
        statement = _restrict_to_bounds(statement, destination.bounds)
    else:
        id_column = Hotel.city_id if destination.kind == "city" else Hotel.area_id
        statement = statement.where(id_column == destination.id).order_by(Hotel.rank.desc())
    return db.session.scalars(statement).all()


def _restrict_to_bounds(statement: Select[Any], bounds: MapBounds) -> Select[Any]:
    position = func.point(Hotel.longitude, Hotel.latitude)
    box = func.box(func.point(bounds.west, bounds.south), func.point(bounds.east, bounds.north))
    center = func.point((bounds.west + bounds.east) / 2, (bounds.south + bounds.north) / 2)
    return statement.where(position.bool_op("<@")(box)).order_by(position.op("<->")(center))
