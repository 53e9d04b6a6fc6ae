from datetime import datetime, time
from typing import Any

from dev.sandbox.products.base import ProductOffer, SandboxProduct, create_random
from dev.sandbox.store import Document
from dev.sandbox.supplier.prices import create_price_lines
from safardesk.core.clock import INDIA_ZONE
from safardesk.core.product import Product
from safardesk.integrations.supplier.offers import PenaltyTier, TravellerSlot, TravellerType
from safardesk.products.insurance.schemas import Cover, InsuranceCriteria, InsuranceDetails

COMMISSION_PERCENT = 25
DAILY_RUPEES_BY_REGION = {
    "india": 12,
    "asia": 35,
    "schengen": 50,
    "worldwide_without_americas": 55,
    "worldwide": 85,
}
COVER_NAMES = ["Medical expenses", "Accidental death", "Lost baggage", "Trip cancellation", "Flight delay"]
RUPEES_OF_COVER_PER_DOLLAR = 10
# Invented insurers. Each plan has its price in percent, and its covers in dollars; 0 is no cover.
PLANS = [
    ("Kavach General", "Essential", 100, [50_000, 10_000, 300, 0, 0]),
    ("Abhaya Assurance", "Silver", 135, [100_000, 15_000, 500, 500, 0]),
    ("Kavach General", "Plus", 180, [250_000, 20_000, 750, 1_000, 100]),
    ("Abhaya Assurance", "Platinum", 260, [500_000, 30_000, 1_000, 2_000, 250]),
]
RULES = [
    "Illnesses that began before the trip are not covered.",
    "Call the insurer before any hospital stay.",
]


def get_age_weight(age: int) -> int:
    return 2 + (age > 40) + 2 * (age > 60) + 3 * (age > 70)


class SandboxInsurance(SandboxProduct):
    product = Product.INSURANCE

    def list_offers(self, supplier_id: str, criteria: Document) -> list[ProductOffer]:
        search = InsuranceCriteria.model_validate(criteria)
        is_domestic = search.region == "india"
        base_rupees = (
            DAILY_RUPEES_BY_REGION[search.region]
            * (search.day_count + 5)
            * sum(map(get_age_weight, search.ages))
            // 2
        )
        offers = []
        for insurer_name, plan_name, price_percent, amounts in PLANS:
            net_paise = base_rupees * price_percent // 100 * 100
            details = InsuranceDetails(
                **dict(search),
                insurer_name=insurer_name,
                plan_name=plan_name,
                currency="INR" if is_domestic else "USD",
                covers=[
                    Cover(name=name, amount=amount * (RUPEES_OF_COVER_PER_DOLLAR if is_domestic else 1))
                    for name, amount in zip(COVER_NAMES, amounts, strict=True)
                    if amount
                ],
                claim_phone="+91 00000 01800",
            )
            starts_at = datetime.combine(search.start_date, time.min, INDIA_ZONE)
            offers.append(
                ProductOffer(
                    key=plan_name,
                    net_paise=net_paise,
                    commission_paise=net_paise * COMMISSION_PERCENT // 100,
                    details=details.to_json_object(),
                    cancellation_policy=[PenaltyTier(starts_at=starts_at, penalty_paise=net_paise)],
                    hold_type="none",
                )
            )
        return offers

    def create_quote(
        self, criteria: Document, offers: list[ProductOffer], options: Document
    ) -> dict[str, Any]:
        search = InsuranceCriteria.model_validate(criteria)
        weights = {(index, 0): get_age_weight(age) for index, age in enumerate(search.ages)}
        return {
            "traveller_slots": [
                TravellerSlot(type=TravellerType.ADULT if age >= 12 else TravellerType.CHILD, age=age)
                for age in search.ages
            ],
            "price_lines": create_price_lines(offers[0].net_paise, offers[0].commission_paise, weights),
            "required_fields": ["dob"] if search.region == "india" else ["dob", "passport"],
            "rules": RULES,
        }

    def create_pnr(self, client_reference: str) -> str:
        return f"TI{create_random('policy', client_reference).randrange(10**7, 10**8)}"
