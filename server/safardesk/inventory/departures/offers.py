"""A departure, priced for one leg and party of a search."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Self
from uuid import UUID

from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.integrations.supplier.offers import PenaltyTier, PriceLine, TravellerType
from safardesk.inventory.departures.models import Departure
from safardesk.products.flights.schemas import Baggage, CabinClass, FlightEndpoint, Journey, JourneySegment


@dataclass(frozen=True)
class DepartureOffer:
    departure: Departure
    leg_index: int
    traveller_types: list[TravellerType]

    @classmethod
    def load(cls, offer_id: str) -> Self:
        _, departure_id, leg_index, *traveller_types = offer_id.split(":")
        departure = db.session.get_one(Departure, UUID(departure_id))
        return cls(departure, int(leg_index), [TravellerType(name) for name in traveller_types])

    @property
    def id(self) -> str:
        return ":".join([Product.FLIGHT, self.departure.id.hex, str(self.leg_index), *self.traveller_types])

    @property
    def seat_count(self) -> int:
        return len(self.traveller_types) - self.traveller_types.count(TravellerType.INFANT)

    def build_price_lines(self, part_index: int = 0) -> list[PriceLine]:
        departure = self.departure
        return [
            PriceLine(
                traveller_index=index,
                part_index=part_index,
                base_fare_paise=departure.infant_net_paise
                if type_ is TravellerType.INFANT
                else departure.net_paise,
                tax_paise=0,
                commission_paise=0 if type_ is TravellerType.INFANT else departure.commission_paise,
            )
            for index, type_ in enumerate(self.traveller_types)
        ]

    def build_cancellation_policy(self, net_paise: int) -> list[PenaltyTier]:
        """After the sale cutoff the seats cannot be sold again, so nothing is refunded."""
        departure = self.departure
        if departure.penalty_paise is None:
            return [PenaltyTier(starts_at=departure.created_at, penalty_paise=net_paise)]
        return [
            PenaltyTier(
                starts_at=departure.created_at,
                penalty_paise=min(departure.penalty_paise * self.seat_count, net_paise),
            ),
            PenaltyTier(starts_at=departure.sale_closes_at, penalty_paise=net_paise),
        ]

    def build_journey(self, seats_left: int | None = None) -> Journey:
        departure = self.departure
        duration_minutes = (departure.arrives_at - departure.departs_at) // timedelta(minutes=1)
        segment = JourneySegment(
            airline_code=departure.airline_code,
            airline_name=departure.airline.name,
            flight_no=departure.flight_no,
            departure=FlightEndpoint.from_airport(
                departure.origin, departure.departs_at, departure.departure_terminal
            ),
            arrival=FlightEndpoint.from_airport(
                departure.destination, departure.arrives_at, departure.arrival_terminal
            ),
            duration_minutes=duration_minutes,
        )
        return Journey(
            leg_index=self.leg_index,
            segments=[segment],
            duration_minutes=duration_minutes,
            cabin_class=CabinClass.ECONOMY,
            fare_type=departure.fare_type,
            is_refundable=departure.penalty_paise is not None,
            cabin_baggage=Baggage(weight_kg=departure.cabin_bag_kg),
            check_in_baggage=Baggage(weight_kg=departure.checkin_bag_kg),
            seats_left=seats_left,
        )
