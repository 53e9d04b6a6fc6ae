"""One visa type at one speed, for the travellers of a search."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Self
from uuid import UUID

from dateutil.rrule import DAILY, FR, MO, TH, TU, WE, rrule

from safardesk.core.clock import get_india_date
from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.integrations.supplier.offers import PriceLine, TravellerType
from safardesk.products.visas.models import VisaType
from safardesk.products.visas.schemas import MANDATORY_DOCUMENT_KINDS, VisaDetails, VisaSpeed


def calculate_expected_date(working_day_count: int) -> date:
    """Count Mondays to Fridays from tomorrow."""
    first_date = get_india_date() + timedelta(days=1)
    working_days = rrule(DAILY, first_date, count=working_day_count, byweekday=(MO, TU, WE, TH, FR))
    return max(working_days).date()


@dataclass(frozen=True)
class VisaOffer:
    visa_type: VisaType
    speed: VisaSpeed
    travel_date: date
    traveller_types: list[TravellerType]

    @classmethod
    def load(cls, offer_id: str) -> Self:
        _, visa_type_id, speed, travel_date, *traveller_types = offer_id.split(":")
        return cls(
            db.session.get_one(VisaType, UUID(visa_type_id)),
            VisaSpeed(speed),
            date.fromisoformat(travel_date),
            [TravellerType(type_) for type_ in traveller_types],
        )

    @property
    def id(self) -> str:
        parts = [Product.VISA, self.visa_type.id, self.speed, self.travel_date, *self.traveller_types]
        return ":".join(map(str, parts))

    def build_details(self) -> VisaDetails | None:
        """Return None unless the visa is on sale at this speed, and expected before the travel date."""
        visa_type = self.visa_type
        is_express = self.speed is VisaSpeed.EXPRESS
        working_day_count = visa_type.express_working_day_count if is_express else visa_type.working_day_count
        if not visa_type.is_on_sale or working_day_count is None:
            return None
        expected_date = calculate_expected_date(working_day_count)
        if expected_date >= self.travel_date:
            return None
        return VisaDetails(
            visa_type_id=visa_type.id,
            country=visa_type.country,
            country_name=visa_type.country_name,
            name=visa_type.name,
            stay_day_count=visa_type.stay_day_count,
            is_multiple_entry=visa_type.is_multiple_entry,
            document_kinds=[*MANDATORY_DOCUMENT_KINDS, *visa_type.extra_document_kinds],
            speed=self.speed,
            working_day_count=working_day_count,
            expected_date=expected_date,
            travel_date=self.travel_date,
        )

    def build_price_lines(self) -> list[PriceLine]:
        surcharge_paise = self.visa_type.express_surcharge_paise if self.speed is VisaSpeed.EXPRESS else 0
        return [
            PriceLine(
                traveller_index=traveller_index,
                base_fare_paise=self.visa_type.net_paise + surcharge_paise,
                tax_paise=0,
                commission_paise=self.visa_type.commission_paise,
            )
            for traveller_index in range(len(self.traveller_types))
        ]
