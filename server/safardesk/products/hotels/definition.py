from datetime import datetime, time
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from safardesk.bookings.models import Booking
from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.integrations.supplier.offers import AddOn
from safardesk.products.hotels.catalog import list_hotel_ids
from safardesk.products.hotels.models import Hotel, HotelStay
from safardesk.products.hotels.schemas import (
    HotelContent,
    HotelCriteria,
    HotelDetails,
    HotelExtras,
    HotelRate,
    HotelRateCriteria,
)
from safardesk.products.travel_dates import require_bookable_date
from safardesk.search.products import ProductDefinition, TripSummary
from safardesk.search.schemas import Offer

MAX_HOTEL_COUNT = 200
BATCH_SIZE = 50


class HotelDefinition(ProductDefinition[HotelCriteria, HotelDetails]):
    product = Product.HOTEL
    criteria_model = HotelCriteria
    details_model = HotelDetails
    row_model = HotelStay
    offer_details_model = HotelRate
    extras_model = HotelExtras

    def count_travellers(self, criteria: HotelCriteria) -> int:
        return criteria.guest_count

    def summarize_trip(self, details: HotelDetails) -> TripSummary:
        hotel, night_count = details.hotel, details.night_count
        return TripSummary(
            title=f"{hotel.name}, {hotel.city_name}",
            caption=f"{night_count} night" if night_count == 1 else f"{night_count} nights",
            starts_at=datetime.combine(
                details.check_in, time.fromisoformat(hotel.check_in_time), ZoneInfo(hotel.time_zone)
            ),
            travel_dates=[details.check_in],
            last_travel_date=details.check_out,
        )

    def get_deadline_zone(self, details: HotelDetails) -> ZoneInfo:
        return ZoneInfo(details.hotel.time_zone)

    def list_supplier_criteria(self, criteria: HotelCriteria, supplier_id: str) -> list[JsonObject]:
        require_bookable_date(criteria.check_in, "checkIn")
        hotel_ids = list_hotel_ids(criteria, MAX_HOTEL_COUNT)
        return [
            HotelRateCriteria(
                check_in=criteria.check_in,
                check_out=criteria.check_out,
                rooms=criteria.rooms,
                nationality=criteria.nationality,
                hotel_ids=hotel_ids[start_index : start_index + BATCH_SIZE],
                includes_all_rooms=criteria.destination.kind == "hotel",
            ).to_json_object()
            for start_index in range(0, len(hotel_ids), BATCH_SIZE)
        ]

    def prepare_offers(self, agency_id: UUID, criteria: HotelCriteria, offers: list[Offer]) -> list[Offer]:
        """Add each hotel's content from the catalogue. A rate for an unknown hotel is dropped."""
        hotels = db.session.scalars(
            select(Hotel).where(Hotel.id.in_({offer.details.hotel_id for offer in offers}))
        )
        contents_by_id = {hotel.id: HotelContent.model_validate(hotel) for hotel in hotels}
        known_offers = [offer for offer in offers if offer.details.hotel_id in contents_by_id]
        for offer in known_offers:
            offer.details = HotelDetails(**dict(offer.details), hotel=contents_by_id[offer.details.hotel_id])
            offer.cancellation_policy = self.localize_policy(offer.cancellation_policy, offer.details)
        return known_offers

    def store_details(
        self, booking_id: UUID, details: HotelDetails, add_ons: list[AddOn], extras: Any
    ) -> None:
        db.session.add(
            HotelStay(
                booking_id=booking_id,
                hotel_id=details.hotel_id,
                check_in=details.check_in,
                check_out=details.check_out,
                rooms=len(details.rooms),
                meal_plan=details.meal_plan,
                free_cancel_until=db.session.get_one(Booking, booking_id).free_cancel_until,
            )
        )
