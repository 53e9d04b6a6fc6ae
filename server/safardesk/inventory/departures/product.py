"""Series, pre-purchased and group seats."""

from datetime import datetime, time, timedelta

from sqlalchemy import select

from safardesk.core.clock import get_now
from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.integrations.supplier.offers import SupplierOffer, SupplierQuote, TravellerSlot
from safardesk.integrations.supplier.orders import OrderRequest, Ticket
from safardesk.integrations.supplier.policies import merge_policies
from safardesk.inventory.departures.models import Departure, SeatAllocation
from safardesk.inventory.departures.offers import DepartureOffer
from safardesk.inventory.departures.stock import count_sold_seats, list_allocations, lock_departures
from safardesk.inventory.models import InventoryOrder
from safardesk.inventory.orders import get_order_quote
from safardesk.inventory.products import InventoryProduct, InventoryRefusalError
from safardesk.products.flights.schemas import CabinClass, FlightCriteria, FlightDetails, FlightLeg

OFFER_LIFETIME = timedelta(minutes=30)
FARE_RULES = [
    "The PNR is shared with other travellers. Names show on the airline's site once the sale has closed.",
    "The date and names cannot be changed. Seats and meals are bought from the airline.",
]


class DepartureInventory(InventoryProduct):
    product = Product.FLIGHT

    def list_offers(self, criteria: JsonObject) -> list[SupplierOffer]:
        search = FlightCriteria.model_validate(criteria)
        if search.cabin_class is not CabinClass.ECONOMY:
            return []
        offers = [
            DepartureOffer(departure, leg_index, search.traveller_types)
            for leg_index, leg in enumerate(search.legs)
            for departure in _list_departures_on_sale(leg)
            if not search.infant_count or departure.infant_net_paise is not None
        ]
        sold_counts = count_sold_seats([offer.departure.id for offer in offers])
        return [
            _serialize_offer(offer, seats_left)
            for offer in offers
            if (seats_left := offer.departure.seat_count - sold_counts[offer.departure.id])
            >= offer.seat_count
        ]

    def build_quote(self, quote_id: str, offer_ids: list[str]) -> SupplierQuote:
        offers = [DepartureOffer.load(offer_id) for offer_id in offer_ids]
        for offer in offers:
            if offer.departure.cancelled_at or offer.departure.sale_closes_at <= get_now():
                raise InventoryRefusalError(
                    "sold_out", f"departure {offer.departure.id} is no longer on sale"
                )
        lines_by_part = [offer.build_price_lines(part_index) for part_index, offer in enumerate(offers)]
        policies = [
            offer.build_cancellation_policy(sum(line.net_paise for line in lines))
            for offer, lines in zip(offers, lines_by_part, strict=True)
        ]
        return SupplierQuote(
            quote_id=quote_id,
            hold_type="inventory",
            expires_at=get_now() + OFFER_LIFETIME,
            details=FlightDetails(journeys=[offer.build_journey() for offer in offers]).to_json_object(),
            traveller_slots=[TravellerSlot(type=type_) for type_ in offers[0].traveller_types],
            price_lines=[line for lines in lines_by_part for line in lines],
            cancellation_policy=merge_policies(policies),
            rules=FARE_RULES,
        )

    def hold_order(self, order: InventoryOrder, offer_ids: list[str], request: OrderRequest) -> None:
        offers = [DepartureOffer.load(offer_id) for offer_id in offer_ids]
        departures = lock_departures([offer.departure.id for offer in offers])
        db.session.add_all(
            SeatAllocation(
                order_id=order.id,
                part_index=part_index,
                departure_id=offer.departure.id,
                offer_id=offer.id,
                seat_count=offer.seat_count,
            )
            for part_index, offer in enumerate(offers)
        )
        for departure_id, sold_count in count_sold_seats(list(departures)).items():
            if sold_count > departures[departure_id].seat_count:
                raise InventoryRefusalError("sold_out", f"departure {departure_id} has too few seats left")

    def confirm_order(self, order: InventoryOrder) -> None:
        pnrs = [db.session.get_one(Departure, item.departure_id).pnr for item in list_allocations(order)]
        order.pnr = " / ".join(dict.fromkeys(pnrs))
        # The airline issues ticket numbers from the name list, so until then the PNR stands in.
        order.tickets = [
            Ticket(
                traveller_index=line.traveller_index,
                part_index=line.part_index,
                pnr=pnrs[line.part_index],
                number=pnrs[line.part_index],
            ).to_json_object()
            for line in get_order_quote(order).price_lines
        ]

    def lock_stock(self, order: InventoryOrder) -> None:
        lock_departures([allocation.departure_id for allocation in list_allocations(order)])


def _list_departures_on_sale(leg: FlightLeg) -> list[Departure]:
    statement = select(Departure).where(
        Departure.origin == leg.origin,
        Departure.destination == leg.destination,
        Departure.departure_time.between(
            datetime.combine(leg.date, time.min), datetime.combine(leg.date, time.max)
        ),
        Departure.sale_closes_at > get_now(),
        Departure.cancelled_at.is_(None),
    )
    return list(db.session.scalars(statement))


def _serialize_offer(offer: DepartureOffer, seats_left: int) -> SupplierOffer:
    lines = offer.build_price_lines()
    net_paise = sum(line.net_paise for line in lines)
    return SupplierOffer(
        offer_id=offer.id,
        hold_type="inventory",
        expires_at=min(get_now() + OFFER_LIFETIME, offer.departure.sale_closes_at),
        net_paise=net_paise,
        commission_paise=sum(line.commission_paise for line in lines),
        cancellation_policy=offer.build_cancellation_policy(net_paise),
        details=FlightDetails(journeys=[offer.build_journey(seats_left)]).to_json_object(),
    )
