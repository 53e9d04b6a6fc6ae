"""Seats, meals, baggage and insurance on a flight quote."""

from dev.sandbox.products.base import create_random
from dev.sandbox.products.flights.fares import EXTRA_BAGGAGE_PAISE_PER_KG, SMALLEST_EXTRA_BAGGAGE_KG
from dev.sandbox.supplier.stock import get_claims
from safardesk.integrations.supplier.offers import AddOn, AddOnKind, SeatMap
from safardesk.products.flights.schemas import CabinClass, Journey, JourneySegment

MEAL_PRICES_PAISE = {
    "Paneer tikka sandwich": 40_000,
    "Vegetable biryani": 45_000,
    "Chicken junglee sandwich": 50_000,
    "Jain meal": 45_000,
}
EXTRA_BAGGAGE_WEIGHTS_KG = [SMALLEST_EXTRA_BAGGAGE_KG, 5, 10, 15]
CABIN_LAYOUTS = {
    CabinClass.ECONOMY: {"rows": list(range(1, 31)), "column_groups": ["ABC", "DEF"], "exit_rows": [12, 13]},
    CabinClass.PREMIUM_ECONOMY: {"rows": [41, 42, 43, 44], "column_groups": ["ABC", "DEF"]},
    CabinClass.BUSINESS: {"rows": [51, 52, 53, 54, 55], "column_groups": ["AC", "DF"]},
    CabinClass.FIRST: {"rows": [61, 62, 63, 64, 65, 66], "column_groups": ["A", "F"]},
}
OCCUPIED_SEAT_RATE = 0.3


def get_stock_group(segment: JourneySegment) -> str:
    departure = segment.departure
    return (
        f"flight:{segment.airline_code}{segment.flight_no}:{departure.airport_code}:{departure.time.date()}"
    )


def create_insurance_add_on(is_international: bool) -> AddOn:
    price_paise = 64_900 if is_international else 19_900
    return AddOn(
        code="insurance", kind=AddOnKind.INSURANCE, label="Travel insurance", price_paise=price_paise
    )


def list_seat_maps(part_index: int, journey: Journey) -> list[SeatMap]:
    return [
        SeatMap(part_index=part_index, segment_index=segment_index, **CABIN_LAYOUTS[journey.cabin_class])
        for segment_index in range(len(journey.segments))
    ]


def list_journey_add_ons(part_index: int, journey: Journey) -> list[AddOn]:
    def create_add_on(kind: AddOnKind, label: str, price_paise: int, segment_index: int | None) -> AddOn:
        return AddOn(
            code=f"{kind}:{part_index}:{segment_index or 0}:{label}",
            kind=kind,
            label=label,
            price_paise=price_paise,
            part_index=part_index,
            segment_index=segment_index,
        )

    add_ons = [
        create_add_on(
            AddOnKind.BAGGAGE, f"Extra {weight_kg} kg", weight_kg * EXTRA_BAGGAGE_PAISE_PER_KG, None
        )
        for weight_kg in EXTRA_BAGGAGE_WEIGHTS_KG
    ]
    for seat_map in list_seat_maps(part_index, journey):
        for label, price_paise in MEAL_PRICES_PAISE.items():
            meal_paise = 0 if journey.is_meal_included else price_paise
            add_ons.append(create_add_on(AddOnKind.MEAL, label, meal_paise, seat_map.segment_index))
        for label, price_paise in _get_free_seat_prices(journey, seat_map).items():
            add_ons.append(create_add_on(AddOnKind.SEAT, label, price_paise, seat_map.segment_index))
    return add_ons


def _get_free_seat_prices(journey: Journey, seat_map: SeatMap) -> dict[str, int]:
    group = get_stock_group(journey.segments[seat_map.segment_index])
    claims, random = get_claims(group), create_random(group)
    prices = {}
    for row in seat_map.rows:
        for column in "".join(seat_map.column_groups):
            label = f"{row}{column}"
            if random.random() >= OCCUPIED_SEAT_RATE and label not in claims:
                prices[label] = (
                    _get_seat_paise(seat_map, row, column) if journey.cabin_class is CabinClass.ECONOMY else 0
                )
    return prices


def _get_seat_paise(seat_map: SeatMap, row: int, column: str) -> int:
    if row == seat_map.rows[0] or row in seat_map.exit_rows:
        return 120_000
    if column in "BE":
        return 0 if row > 10 else 15_000
    return 25_000 if row > 10 else 45_000
