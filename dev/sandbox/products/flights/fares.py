"""The fares that each supplier sells on a flight."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.sandbox.products.base import ProductOffer, create_random
from dev.sandbox.products.flights.schedule import Flight, calculate_distance_km
from safardesk.core.clock import get_india_date
from safardesk.integrations.supplier.offers import PenaltyTier, TravellerType
from safardesk.products.flights.schemas import (
    Baggage,
    CabinClass,
    ExtraBaggage,
    FareType,
    FlightCriteria,
    FlightDetails,
    Journey,
)


@dataclass(frozen=True)
class FareRules:
    price_percent: int
    commission_percent: int
    # Fees are per seat, before the late period. None is non-refundable, or not changeable.
    cancellation_rupees: int | None = 2_999
    reissue_rupees: int | None = 2_250
    extra_weight_kg: int = 0
    is_meal_included: bool = False
    # A block fare takes no add-on, GST claim or modification.
    is_block_fare: bool = False


FARE_RULES = {
    FareType.REGULAR: FareRules(100, 3),
    FareType.SAVER: FareRules(96, 3),
    FareType.HAND_BAGGAGE: FareRules(91, 2),
    FareType.FLEXI: FareRules(118, 4, 499, 0, is_meal_included=True),
    FareType.SME: FareRules(109, 4, 999, 499),
    FareType.CORPORATE: FareRules(113, 5, 350, 250, 5, is_meal_included=True),
    FareType.SPECIAL: FareRules(92, 4),
    FareType.FAMILY: FareRules(98, 3, extra_weight_kg=5),
    FareType.SALE: FareRules(89, 2, None),
    FareType.RETAIL: FareRules(101, 4),
    FareType.TACTICAL: FareRules(93, 5, None),
    FareType.COUPON: FareRules(95, 6),
    FareType.DEAL: FareRules(94, 7),
    FareType.GROUP: FareRules(92, 5, None, None, is_block_fare=True),
    FareType.SERIES: FareRules(88, 8, None, None, is_block_fare=True),
    FareType.PRE_PURCHASED: FareRules(90, 9, None, None, is_block_fare=True),
    FareType.OTHER: FareRules(104, 3, extra_weight_kg=10),
}
# A supplier sells its base fare on every flight, and its pairs of other fares in rotation.
BASE_FARE_TYPES = {"swift": "regular", "atlas": "retail"}
ROTATING_FARE_TYPES = {
    "swift": [("saver", "flexi"), ("hand_baggage", "sme"), ("special", "corporate"), ("family", "sale")],
    "atlas": [
        ("tactical", "coupon"),
        ("deal", "other"),
        ("series", "group"),
        ("coupon", "deal"),
        ("tactical", "other"),
        ("deal", "tactical"),
        ("pre_purchased", "coupon"),
    ],
}
CABIN_PRICE_PERCENT = {
    CabinClass.ECONOMY: 100,
    CabinClass.PREMIUM_ECONOMY: 165,
    CabinClass.BUSINESS: 380,
    CabinClass.FIRST: 640,
}
TRAVELLER_PRICE_PERCENT = {TravellerType.ADULT: 100, TravellerType.CHILD: 100, TravellerType.INFANT: 25}
EXTRA_BAGGAGE_PAISE_PER_KG = 45_000
SMALLEST_EXTRA_BAGGAGE_KG = 3
PIECE_CONCEPT_MIN_DISTANCE_KM = 6_000
LATE_FEE_RUPEES = 500


def list_fare_types(supplier_id: str, criteria: FlightCriteria, flight_index: int) -> list[FareType]:
    """A search for some fare types finds them on every flight."""
    pairs = ROTATING_FARE_TYPES[supplier_id]
    if criteria.fare_types:
        sold_names = {BASE_FARE_TYPES[supplier_id], *(name for pair in pairs for name in pair)}
        return [fare_type for fare_type in FareType if fare_type in sold_names & set(criteria.fare_types)]
    return [FareType(name) for name in (BASE_FARE_TYPES[supplier_id], *pairs[flight_index % len(pairs)])]


def create_offer(
    criteria: FlightCriteria, flights_by_leg: dict[int, Flight], fare_type: FareType
) -> ProductOffer:
    rules = FARE_RULES[fare_type]
    flights = list(flights_by_leg.values())
    adult_rupees = sum(_calculate_adult_rupees(criteria, flight, rules) for flight in flights)
    net_paise = sum(
        adult_rupees * TRAVELLER_PRICE_PERCENT[type_] // 100 * 100 for type_ in criteria.traveller_types
    )
    journeys = [
        _create_journey(criteria, index, flight, fare_type) for index, flight in flights_by_leg.items()
    ]
    departs_at = journeys[0].departure.time
    fee_count = criteria.seat_count * len(journeys)
    is_paired = fare_type is FareType.SPECIAL and criteria.is_return and len(journeys) == 1
    return ProductOffer(
        key="_".join([*(f"{index}{flight.key}" for index, flight in flights_by_leg.items()), fare_type]),
        net_paise=net_paise,
        commission_paise=net_paise * rules.commission_percent // 10_000 * 100,
        details=FlightDetails(journeys=journeys).to_json_object(),
        cancellation_policy=_create_policy(departs_at, rules.cancellation_rupees, fee_count, net_paise),
        reissue_policy=(
            None
            if rules.reissue_rupees is None
            else _create_policy(departs_at, rules.reissue_rupees, fee_count, net_paise)
        ),
        hold_type="none" if rules.is_block_fare else "inventory",
        pairing_keys=[f"special-return-{flights[0].carrier.code}"] if is_paired else [],
    )


def _calculate_flight_distance_km(flight: Flight) -> float:
    return calculate_distance_km(
        flight.segments[0].departure.airport_code, flight.segments[-1].arrival.airport_code
    )


def _calculate_adult_rupees(criteria: FlightCriteria, flight: Flight, rules: FareRules) -> int:
    departure = flight.segments[0].departure
    fixed_rupees, rupees_per_km = (4_500, 3.4) if criteria.is_international else (1_900, 2.1)
    days_to_departure = max(0, (departure.time.date() - get_india_date()).days)
    factor = (
        (1 + 0.7 * 0.87**days_to_departure)
        * create_random(departure.airport_code, departure.time.date()).uniform(0.93, 1.12)
        * create_random(flight.key, departure.time).uniform(0.92, 1.25)
        * (1.1 if flight.carrier.is_full_service else 1)
        * CABIN_PRICE_PERCENT[criteria.cabin_class]
        / 100
        * rules.price_percent
        / 100
    )
    return round((fixed_rupees + rupees_per_km * _calculate_flight_distance_km(flight)) * factor)


def _get_check_in_baggage(criteria: FlightCriteria, flight: Flight, fare_type: FareType) -> Baggage:
    if fare_type is FareType.HAND_BAGGAGE:
        return Baggage(weight_kg=0)
    if fare_type is FareType.COUPON and criteria.is_international:
        return Baggage()
    if _calculate_flight_distance_km(flight) > PIECE_CONCEPT_MIN_DISTANCE_KM:
        return Baggage(piece_count=2)
    base_weight_kg = 30 if criteria.is_international else 15
    cabin_weight_kg = 0 if criteria.cabin_class is CabinClass.ECONOMY else 10
    return Baggage(weight_kg=base_weight_kg + cabin_weight_kg + FARE_RULES[fare_type].extra_weight_kg)


def _create_journey(criteria: FlightCriteria, leg_index: int, flight: Flight, fare_type: FareType) -> Journey:
    rules = FARE_RULES[fare_type]
    departs_at, arrives_at = flight.segments[0].departure.time, flight.segments[-1].arrival.time
    extra_baggage = ExtraBaggage(
        weight_kg=SMALLEST_EXTRA_BAGGAGE_KG,
        price_paise=SMALLEST_EXTRA_BAGGAGE_KG * EXTRA_BAGGAGE_PAISE_PER_KG,
    )
    return Journey(
        leg_index=leg_index,
        segments=flight.segments,
        duration_minutes=(arrives_at - departs_at) // timedelta(minutes=1),
        cabin_class=criteria.cabin_class,
        fare_type=fare_type,
        fare_label="Extra luggage" if fare_type is FareType.OTHER else None,
        is_refundable=rules.cancellation_rupees is not None,
        is_meal_included=rules.is_meal_included or flight.carrier.is_full_service,
        cabin_baggage=Baggage(weight_kg=7, piece_count=1),
        check_in_baggage=_get_check_in_baggage(criteria, flight, fare_type),
        extra_baggage=None if rules.is_block_fare else extra_baggage,
        seats_left=max(criteria.seat_count, create_random(flight.key, departs_at, fare_type).randint(2, 24)),
    )


def _create_policy(
    departs_at: datetime, fee_rupees: int | None, fee_count: int, net_paise: int
) -> list[PenaltyTier]:
    sale_start = timedelta(days=400)
    if fee_rupees is None:
        penalties = {sale_start: net_paise}
    else:
        penalties = {
            sale_start: fee_rupees * 100 * fee_count,
            timedelta(hours=72): (fee_rupees + LATE_FEE_RUPEES) * 100 * fee_count,
            timedelta(hours=3): net_paise,
        }
    return [
        PenaltyTier(starts_at=departs_at - lead_time, penalty_paise=min(penalty_paise, net_paise))
        for lead_time, penalty_paise in penalties.items()
    ]
