"""The timetable of a route and date."""

from datetime import datetime, time, timedelta

from dev.sandbox.products.base import create_random
from dev.sandbox.products.buses.coaches import COACHES
from dev.sandbox.products.buses.network import has_route, list_operators
from dev.sandbox.products.cities import City, calculate_distance_km, get_cities
from dev.sandbox.supplier.stock import get_claims
from safardesk.core.clock import INDIA_ZONE, get_now
from safardesk.products.buses.schemas import BusCriteria, BusDetails, BusStop

TRIP_COUNT = 18
ROAD_KM_PER_KM = 1.25
SALE_CUTOFF = timedelta(minutes=30)
DEPARTURE_HOURS = [6, 7, 9, 13, 15, 17, 18, 19, 20, 20, 21, 21, 22, 22, 23, 23]
STOP_INTERVAL = timedelta(minutes=25)
STOPS = [
    ("Central bus stand", "Platform 4, opposite the enquiry counter"),
    ("Railway station", "Near the main gate"),
    ("Ring road junction", "Under the flyover, by the petrol pump"),
    ("Highway toll plaza", "Service road, after the toll booths"),
]
AMENITIES = ["Charging point", "Water bottle", "Reading light", "Blanket"]


def list_trips(criteria: BusCriteria) -> list[BusDetails]:
    """Return the trips on sale, each with its layout and stops."""
    origin, destination = (get_cities().get(city.id) for city in (criteria.origin, criteria.destination))
    if not (origin and destination and has_route(origin, destination)):
        return []
    trips = [_create_trip(origin, destination, criteria, index) for index in range(TRIP_COUNT)]
    return [trip for trip in trips if trip.departs_at > get_now() + SALE_CUTOFF and trip.seats_left]


def _create_trip(origin: City, destination: City, criteria: BusCriteria, index: int) -> BusDetails:
    random = create_random("bus", origin.id, destination.id, index)
    trip_id = f"{origin.id}-{destination.id}-{criteria.date:%Y%m%d}-{index}"
    coach = COACHES[index % len(COACHES)]
    operator = create_random("operator", origin.id, destination.id, index % 7).choice(list_operators())
    road_km = calculate_distance_km(origin, destination) * ROAD_KM_PER_KM
    departure_time = time(random.choice(DEPARTURE_HOURS), random.choice([0, 15, 30, 45]))
    departs_at = datetime.combine(criteria.date, departure_time, INDIA_ZONE)
    arrives_at = departs_at + timedelta(minutes=5 * round(road_km / random.uniform(48, 58) * 12) + 160)
    base_fare_paise = 12_000 + road_km * coach.paise_per_km * random.uniform(0.8, 1.1)

    day_random, claims = create_random(trip_id), get_claims(trip_id)
    layout = coach.build_layout()
    for seat in layout:
        seat.net_paise = 1000 * round(base_fare_paise * seat.net_paise / 100_000)
        seat.is_available = day_random.random() > 0.35 and seat.number not in claims
        seat.is_women_only = day_random.random() < 0.12
    return BusDetails(
        trip_id=trip_id,
        operator_id=operator.id,
        operator_name=operator.name,
        coach_name=coach.name,
        is_ac=coach.is_ac,
        has_sleepers=any(seat.length > 1 for seat in layout),
        has_seaters=any(seat.length == seat.width == 1 for seat in layout),
        has_tracking=coach.is_ac,
        amenities=AMENITIES[: 2 + 2 * coach.is_ac],
        origin_name=origin.name,
        destination_name=destination.name,
        departs_at=departs_at,
        arrives_at=arrives_at,
        seats_left=sum(seat.is_available for seat in layout),
        layout=layout,
        boarding_points=[_create_stop(origin, step, departs_at + step * STOP_INTERVAL) for step in range(4)],
        drop_points=[
            _create_stop(destination, step, arrives_at - step * STOP_INTERVAL) for step in (2, 1, 0)
        ],
    )


def _create_stop(city: City, index: int, stop_time: datetime) -> BusStop:
    name, landmark = STOPS[index]
    return BusStop(
        id=f"{city.id}-{index}",
        name=f"{name}, {city.name}",
        landmark=landmark,
        time=stop_time,
        latitude=city.latitude + 0.02 * index,
        longitude=city.longitude + 0.02 * index,
    )
