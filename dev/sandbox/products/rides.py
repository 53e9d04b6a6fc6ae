"""Cabs and airport transfers."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from dev.sandbox.products.base import ProductOffer, SandboxProduct, create_random
from dev.sandbox.products.cities import calculate_distance_km
from dev.sandbox.products.places import get_price_factor, get_zone
from dev.sandbox.store import Document
from dev.sandbox.supplier.prices import create_price_lines
from safardesk.core.clock import get_now
from safardesk.core.product import Product
from safardesk.integrations.supplier.offers import PenaltyTier, TravellerSlot, TravellerType
from safardesk.products.cabs.schemas import CabDetails
from safardesk.products.flights.airports import get_airports
from safardesk.products.places import Place
from safardesk.products.rides import Driver, RideDetails, Vehicle
from safardesk.products.transfers.schemas import TransferDetails

ROAD_KM_PER_KM = 1.3
MAX_CAB_KM = 1200
MAX_TRANSFER_KM = 250
MIN_DAILY_KM = 250
KM_PER_HIRED_HOUR = 10
SALE_CUTOFF = timedelta(hours=2)
DRIVER_NOTICE = timedelta(days=2)


@dataclass(frozen=True)
class VehicleClass:
    vehicle: Vehicle
    paise_per_km: int


def _create_class(
    name: str, model_names: str, seat_count: int, luggage_count: int, paise_per_km: int
) -> VehicleClass:
    vehicle = Vehicle(
        class_name=name, model_names=model_names, seat_count=seat_count, luggage_count=luggage_count
    )
    return VehicleClass(vehicle, paise_per_km)


VEHICLE_CLASSES = [
    _create_class("Hatchback", "Swift, WagonR or similar", 4, 2, 1100),
    _create_class("Sedan", "Dzire, Etios or similar", 4, 3, 1300),
    _create_class("SUV", "Ertiga, Carens or similar", 6, 4, 1700),
    _create_class("Premium SUV", "Innova Crysta or similar", 7, 6, 2200),
    _create_class("Minibus", "Tempo Traveller or similar", 12, 14, 2900),
]


def combine_local_time(criteria: Document, zone: ZoneInfo) -> datetime:
    return datetime.combine(date.fromisoformat(criteria["date"]), time.fromisoformat(criteria["time"]), zone)


def create_ride_offer(details: RideDetails, fare_paise: float) -> ProductOffer:
    net_paise = 1000 * round(fare_paise / 1000)
    return ProductOffer(
        key=details.vehicle.class_name,
        net_paise=net_paise,
        commission_paise=net_paise // 10_000 * 800,
        details=details.to_json_object(),
        cancellation_policy=[
            PenaltyTier(starts_at=details.pickup_at - timedelta(hours=24), penalty_paise=net_paise // 4),
            PenaltyTier(starts_at=details.pickup_at - timedelta(hours=1), penalty_paise=net_paise),
        ],
        hold_type="none",
    )


class SandboxRides(SandboxProduct):
    def create_quote(
        self, criteria: Document, offers: list[ProductOffer], options: Document
    ) -> dict[str, Any]:
        return {
            "traveller_slots": [TravellerSlot(type=TravellerType.ADULT, label="Lead traveller")],
            "price_lines": create_price_lines(
                offers[0].net_paise, offers[0].commission_paise, {(None, 0): 1}
            ),
            "is_gst_claim_allowed": True,
            "rules": ["The driver’s details arrive before the pickup."],
        }

    def add_confirmation_details(self, details: Document, client_reference: str) -> Document:
        """A near pickup gets its driver at once. The `set_details` action assigns one to any other."""
        if datetime.fromisoformat(details["pickupAt"]) > get_now() + DRIVER_NOTICE:
            return details
        number = create_random("driver", client_reference).randrange(1000, 10_000)
        driver = Driver(name="Suresh Kumar", phone=f"+91 00000 0{number}", vehicle_no=f"DL 1Z C {number}")
        return details | {"driver": driver.to_json_object()}


class SandboxCabs(SandboxRides):
    product = Product.CAB

    def list_offers(self, supplier_id: str, criteria: Document) -> list[ProductOffer]:
        pickup, trip_type = Place.model_validate(criteria["pickup"]), criteria["tripType"]
        pickup_at = combine_local_time(criteria, get_zone(pickup))
        if trip_type == "hourly":
            trip = {
                "hour_count": criteria["hourCount"],
                "included_km": criteria["hourCount"] * KM_PER_HIRED_HOUR,
            }
            billed_km = trip["included_km"] * 2
        else:
            drop = Place.model_validate(criteria["drop"])
            road_km = 10 * round(calculate_distance_km(pickup, drop) * ROAD_KM_PER_KM / 10) + 10
            if road_km > MAX_CAB_KM or drop.country_code != pickup.country_code:
                return []
            trip, billed_km = {"drop_name": drop.name, "included_km": road_km}, road_km * 1.2
            if trip_type == "return":
                day_count = (date.fromisoformat(criteria["returnDate"]) - pickup_at.date()).days + 1
                billed_km = max(2 * road_km, day_count * MIN_DAILY_KM)
                trip |= {"return_date": criteria["returnDate"], "included_km": billed_km}
        if pickup_at < get_now() + SALE_CUTOFF:
            return []

        offers = []
        for vehicle_class in VEHICLE_CLASSES:
            paise_per_km = 100 * round(vehicle_class.paise_per_km * get_price_factor(pickup) / 100)
            details = CabDetails(
                **trip,
                trip_type=trip_type,
                vehicle=vehicle_class.vehicle,
                pickup_name=pickup.name,
                pickup_at=pickup_at,
                extra_km_paise=paise_per_km,
                extra_hour_paise=12 * paise_per_km if trip_type == "hourly" else None,
                inclusions=["Fuel", "Driver’s allowance"],
                exclusions=["Tolls", "Parking"],
            )
            offers.append(create_ride_offer(details, 30_000 + billed_km * paise_per_km))
        return offers


class SandboxTransfers(SandboxRides):
    product = Product.TRANSFER

    def list_offers(self, supplier_id: str, criteria: Document) -> list[ProductOffer]:
        airport, place = get_airports()[criteria["airportCode"]], Place.model_validate(criteria["place"])
        road_km = calculate_distance_km(airport, place) * ROAD_KM_PER_KM + 5
        pickup_at = combine_local_time(criteria, ZoneInfo(airport.time_zone))
        if road_km > MAX_TRANSFER_KM or pickup_at < get_now() + SALE_CUTOFF:
            return []
        is_arrival = criteria["direction"] == "from_airport"
        names = [f"{airport.city} airport", place.name]
        pickup_name, drop_name = names if is_arrival else reversed(names)
        return [
            create_ride_offer(
                TransferDetails(
                    direction=criteria["direction"],
                    vehicle=vehicle_class.vehicle,
                    pickup_name=pickup_name,
                    drop_name=drop_name,
                    pickup_at=pickup_at,
                    duration_minutes=15 + 5 * round(road_km * 0.3),
                    traveller_count=criteria["travellerCount"],
                    luggage_count=criteria["luggageCount"],
                    inclusions=["Tolls and parking", "Meet and greet", "60 minutes of waiting"]
                    if is_arrival
                    else ["Tolls and parking", "15 minutes of waiting"],
                ),
                (road_km + 25) * vehicle_class.paise_per_km * 1.3 * get_price_factor(place),
            )
            for vehicle_class in VEHICLE_CLASSES
            if vehicle_class.vehicle.seat_count >= criteria["travellerCount"]
            and vehicle_class.vehicle.luggage_count >= criteria["luggageCount"]
        ]
