"""The lowest fare that any search has seen for a day, kept in Redis for the date strip."""

import datetime
from typing import cast
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from safardesk.core.clock import get_india_date
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.extensions import get_redis
from safardesk.pricing.service import calculate_markup_paise, find_markup_rule
from safardesk.products.flights.schemas import FlightCriteria
from safardesk.search.schemas import Offer

FARE_LIFETIME = datetime.timedelta(hours=6)
NEARBY_DAY_COUNT = 7


class LowestFareRequest(Schema):
    criteria: FlightCriteria
    leg_index: int = Field(0, ge=0, description="The leg whose date varies")

    @field_validator("leg_index")
    @classmethod
    def require_existing_leg(cls, leg_index: int, info: ValidationInfo) -> int:
        if "criteria" in info.data and leg_index >= len(info.data["criteria"].legs):
            raise PydanticCustomError("unknown_leg", "legIndex exceeds the last leg's index")
        return leg_index


class LowestFare(Schema):
    date: datetime.date
    sell_paise: int


class LowestFareList(Schema):
    items: list[LowestFare] = Field(description="Nearby days that a recent search has priced")


def record_lowest_fares(criteria: FlightCriteria, offers: list[Offer]) -> None:
    """Paired fares are left out, since they cannot be bought alone."""
    lowest_net_by_legs: dict[tuple[int, ...], int] = {}
    for offer in offers:
        if not offer.pairing_keys:
            leg_indexes = tuple(journey.leg_index for journey in offer.details.journeys)
            lowest_net_by_legs[leg_indexes] = min(
                offer.net_paise, lowest_net_by_legs.get(leg_indexes, offer.net_paise)
            )
    pipeline = get_redis().pipeline(transaction=False)
    for leg_indexes, net_paise in lowest_net_by_legs.items():
        key = _create_key(criteria, {index: criteria.legs[index].date for index in leg_indexes})
        pipeline.zadd(key, {"net_paise": net_paise}, lt=True)
        # The first sighting sets the expiry, so that a fare that has gone cannot stay for ever.
        pipeline.expire(key, FARE_LIFETIME, nx=True)
    pipeline.execute()


def list_lowest_fares(agency_id: UUID, request: LowestFareRequest) -> LowestFareList:
    criteria, leg_index = request.criteria, request.leg_index
    is_sold_together = criteria.is_return and criteria.is_international
    fixed_dates = {index: leg.date for index, leg in enumerate(criteria.legs) if is_sold_together}
    ordinal = criteria.legs[leg_index].date.toordinal()
    first_ordinal = max(ordinal - NEARBY_DAY_COUNT, get_india_date().toordinal())
    last_ordinal = min(ordinal + NEARBY_DAY_COUNT, datetime.date.max.toordinal())
    dates = [datetime.date.fromordinal(day) for day in range(first_ordinal, last_ordinal + 1)]

    pipeline = get_redis().pipeline(transaction=False)
    for date in dates:
        pipeline.zscore(_create_key(criteria, fixed_dates | {leg_index: date}), "net_paise")
    scores = cast(list[float | None], pipeline.execute())

    rule = find_markup_rule(agency_id, Product.FLIGHT)
    net_by_date = {date: int(score) for date, score in zip(dates, scores, strict=True) if score}
    return LowestFareList(
        items=[
            LowestFare(
                date=date, sell_paise=net_paise + calculate_markup_paise(rule, net_paise, criteria.seat_count)
            )
            for date, net_paise in net_by_date.items()
        ]
    )


def _create_key(criteria: FlightCriteria, dates_by_leg: dict[int, datetime.date]) -> str:
    legs = [
        f"{criteria.legs[index].origin}-{criteria.legs[index].destination}-{date}"
        for index, date in dates_by_leg.items()
    ]
    travellers = f"{criteria.adult_count}-{criteria.child_count}-{criteria.infant_count}"
    return ":".join(["lowest-fare", *legs, travellers, criteria.cabin_class, *sorted(criteria.fare_types)])
