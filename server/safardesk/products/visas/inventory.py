"""Sells the visa catalogue through InventorySupplier."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from safardesk.bookings.models import Booking
from safardesk.core.clock import get_now
from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.integrations.supplier.offers import SupplierOffer, SupplierQuote, TravellerSlot
from safardesk.integrations.supplier.orders import OrderRequest, Ticket
from safardesk.inventory.models import InventoryOrder
from safardesk.inventory.products import InventoryProduct, InventoryRefusalError
from safardesk.products.visas.applications import get_order_details, update_order_details
from safardesk.products.visas.models import VisaApplication, VisaType
from safardesk.products.visas.offers import VisaOffer
from safardesk.products.visas.schemas import VisaCriteria, VisaDetails, VisaExtras, VisaSpeed, VisaState

OFFER_LIFETIME = timedelta(hours=1)
VISA_RULES = [
    "Cancellation is free until the review begins. After that, the application cannot be cancelled.",
    "The visa is granted by the country’s government. A rejected application is not refunded.",
    "The expected date is an estimate. Public holidays and extra checks can delay it.",
]


class VisaInventory(InventoryProduct):
    product = Product.VISA

    def list_offers(self, criteria: JsonObject) -> list[SupplierOffer]:
        search = VisaCriteria.model_validate(criteria)
        statement = select(VisaType).filter_by(country=search.country).order_by(VisaType.net_paise)
        offers = [
            VisaOffer(visa_type, speed, search.travel_date, search.traveller_types)
            for visa_type in db.session.scalars(statement)
            for speed in VisaSpeed
        ]
        return [_serialize_offer(offer, details) for offer in offers if (details := offer.build_details())]

    def build_quote(self, quote_id: str, offer_ids: list[str]) -> SupplierQuote:
        if len(offer_ids) != 1:
            raise InventoryRefusalError("invalid_request", f"got {len(offer_ids)} visa offers, expected 1")
        offer = VisaOffer.load(offer_ids[0])
        details = offer.build_details()
        if details is None:
            raise InventoryRefusalError("expired", f"visa offer {offer.id} is no longer on sale")
        return SupplierQuote(
            quote_id=quote_id,
            hold_type="none",
            expires_at=get_now() + OFFER_LIFETIME,
            details=details.to_json_object(),
            traveller_slots=[TravellerSlot(type=type_) for type_ in offer.traveller_types],
            price_lines=offer.build_price_lines(),
            cancellation_policy=[],
            rules=VISA_RULES,
        )

    def hold_order(self, order: InventoryOrder, offer_ids: list[str], request: OrderRequest) -> None:
        """There is no stock. An order is refused only if the catalogue now asks for other documents."""
        details = VisaDetails.model_validate(self.build_quote(request.quote_id, offer_ids).details)
        documents = VisaExtras.model_validate(request.extras).documents
        if any(upload_ids.keys() != set(details.document_kinds) for upload_ids in documents):
            raise InventoryRefusalError("expired", f"expected the documents {details.document_kinds}")

    def confirm_order(self, order: InventoryOrder) -> None:
        booking = db.session.get_one(Booking, UUID(order.client_reference))
        details = get_order_details(order)
        documents = VisaExtras.model_validate(booking.extras).documents
        db.session.add(
            VisaApplication(
                booking_id=booking.id,
                order_id=order.id,
                agency_id=booking.agency_id,
                country=details.country,
                speed=details.speed,
                docs=[str(upload_ids[kind]) for upload_ids in documents for kind in details.document_kinds],
                state=VisaState.SUBMITTED,
            )
        )
        update_order_details(order, state=VisaState.SUBMITTED)
        order.pnr = pnr = f"{details.country}{order.id.hex[:6].upper()}"
        order.tickets = [
            Ticket(traveller_index=index, pnr=pnr, number=f"{pnr}-{index + 1}").to_json_object()
            for index in range(len(documents))
        ]

    def require_cancellable(self, order: InventoryOrder) -> None:
        state = get_order_details(order).state
        if state is not VisaState.SUBMITTED:
            raise InventoryRefusalError("not_allowed", f"application has state={state}, expected submitted")


def _serialize_offer(offer: VisaOffer, details: VisaDetails) -> SupplierOffer:
    lines = offer.build_price_lines()
    return SupplierOffer(
        offer_id=offer.id,
        hold_type="none",
        expires_at=get_now() + OFFER_LIFETIME,
        net_paise=sum(line.net_paise for line in lines),
        commission_paise=sum(line.commission_paise for line in lines),
        cancellation_policy=[],
        details=details.to_json_object(),
    )
