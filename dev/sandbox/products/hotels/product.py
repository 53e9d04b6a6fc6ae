from dataclasses import dataclass
from datetime import datetime, time, timedelta
from functools import cache
from typing import Any
from zoneinfo import ZoneInfo

from dev.sandbox.products.base import ProductOffer, SandboxProduct, create_random
from dev.sandbox.products.hotels.catalog import SandboxHotel, get_hotels, list_areas
from dev.sandbox.store import Document
from dev.sandbox.supplier.prices import create_price_lines
from safardesk.core.product import Product
from safardesk.integrations.supplier.offers import PenaltyTier, TravellerSlot, TravellerType
from safardesk.products.hotels.schemas import HotelContent, HotelFee, HotelRate, HotelRateCriteria, MealPlan

NIGHTLY_RUPEES_BY_STAR_COUNT = [700, 900, 1400, 2400, 4200, 8000, 16000, 32000]
# The name, the description and the price relative to the first.
ROOM_TYPES = [
    ("Standard room", "1 double bed · 22 m²", 1),
    ("Deluxe room", "1 king bed or 2 twin beds · 30 m²", 1.25),
    ("Suite", "1 king bed and a living room · 52 m²", 1.9),
]
# The label, the currency and the amount per room and night.
FEES_BY_COUNTRY = {
    "AE": ("Tourism fee", "AED", 15),
    "MY": ("Tourism tax", "MYR", 10),
    "FR": ("City tax", "EUR", 5),
}
RULES = [
    "Every adult shows a photo ID at check-in.",
    "Special requests depend on availability, and are not guaranteed.",
]


@dataclass(frozen=True)
class RatePlan:
    meal_plan: MealPlan
    is_refundable: bool
    price_factor: float
    min_star_count: int = 0


RATE_PLANS = [
    RatePlan(MealPlan.ROOM_ONLY, False, 0.9),
    RatePlan(MealPlan.BREAKFAST, True, 1.08),
    RatePlan(MealPlan.HALF_BOARD, True, 1.35, min_star_count=4),
    RatePlan(MealPlan.ALL_INCLUSIVE, True, 1.8, min_star_count=6),
]


class SandboxHotels(SandboxProduct):
    product = Product.HOTEL

    def list_offers(self, supplier_id: str, criteria: Document) -> list[ProductOffer]:
        search = HotelRateCriteria.model_validate(criteria)
        hotels = [get_hotels()[hotel_id] for hotel_id in search.hotel_ids if hotel_id in get_hotels()]
        return [
            create_offer(supplier_id, search, hotel, room_index, plan)
            for hotel in hotels
            if supplier_id == "swift" or create_random(supplier_id, hotel.item.id).random() < 0.5
            for room_index in range(len(ROOM_TYPES) if search.includes_all_rooms else 1)
            # A third of the hotels sell no non-refundable rate.
            for plan in RATE_PLANS[hotel.item.rank % 3 == 0 :]
            if hotel.item.star_count >= plan.min_star_count
        ]

    def create_quote(
        self, criteria: Document, offers: list[ProductOffer], options: Document
    ) -> dict[str, Any]:
        offer = offers[0]
        rate = HotelRate.model_validate(offer.details)
        hotel = HotelContent.model_validate(dict(get_hotels()[rate.hotel_id].item))
        slots = [
            TravellerSlot(
                type=TravellerType.ADULT if age is None else TravellerType.CHILD,
                age=age,
                label=f"Room {room_index + 1}",
                part_index=room_index,
            )
            for room_index, room in enumerate(rate.rooms)
            for age in [None] * room.adult_count + room.child_ages
        ]
        weights = {(None, room_index): 1 for room_index in range(len(rate.rooms))}
        return {
            "details": offer.details | {"hotel": hotel.to_json_object()},
            "traveller_slots": slots,
            "price_lines": create_price_lines(offer.net_paise, offer.commission_paise, weights),
            "allowed_changes": ["cancel", "partial_cancel"],
            "is_gst_claim_allowed": hotel.country_code == "IN",
            "rules": RULES,
        }

    def create_pnr(self, client_reference: str) -> str:
        return f"H{create_random('voucher', client_reference).randrange(10**6, 10**7)}"

    def list_catalog_items(self, supplier_id: str, kind: str) -> list[Document] | None:
        return get_catalogs().get(kind)


@cache
def get_catalogs() -> dict[str, list[Document]]:
    return {
        "hotel_areas": [area.to_json_object() for area in list_areas()],
        "hotels": [hotel.item.to_json_object() for hotel in get_hotels().values()],
    }


def create_offer(
    supplier_id: str, search: HotelRateCriteria, hotel: SandboxHotel, room_index: int, plan: RatePlan
) -> ProductOffer:
    item = hotel.item
    random = create_random(supplier_id, item.id, search.check_in)
    room_name, room_description, room_factor = ROOM_TYPES[room_index]
    occupancy_factor = sum(
        0.7 + 0.15 * room.adult_count + 0.1 * len(room.child_ages) for room in search.rooms
    )
    nightly_rupees = (
        NIGHTLY_RUPEES_BY_STAR_COUNT[item.star_count] * hotel.price_factor * random.uniform(0.95, 1.1)
    )
    net_paise = (
        1000
        * round(nightly_rupees * room_factor * plan.price_factor * occupancy_factor / 10)
        * search.night_count
    )
    fees = []
    if item.country_code in FEES_BY_COUNTRY:
        label, currency, amount = FEES_BY_COUNTRY[item.country_code]
        fees.append(
            HotelFee(label=label, currency=currency, amount=amount * search.night_count * len(search.rooms))
        )
    rate = HotelRate(
        check_in=search.check_in,
        check_out=search.check_out,
        rooms=search.rooms,
        hotel_id=item.id,
        room_name=room_name,
        room_description=room_description,
        meal_plan=plan.meal_plan,
        fees_at_hotel=fees,
        rooms_left=len(search.rooms) + random.randint(1, 9),
    )
    check_in_time = datetime.combine(
        search.check_in, time.fromisoformat(item.check_in_time), ZoneInfo(item.time_zone)
    )
    penalties_by_day_count = (
        {random.randint(2, 4): net_paise // search.night_count, 0: net_paise}
        if plan.is_refundable
        else {400: net_paise}
    )
    return ProductOffer(
        key=f"{item.id}.{room_index}.{plan.meal_plan}",
        net_paise=net_paise,
        commission_paise=net_paise // 10_000 * 100 * random.randint(6, 12),
        details=rate.to_json_object(),
        cancellation_policy=[
            PenaltyTier(starts_at=check_in_time - timedelta(days=day_count), penalty_paise=penalty_paise)
            for day_count, penalty_paise in penalties_by_day_count.items()
        ],
        hold_type="none",
    )
