from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safardesk.bookings.models import Booking
from safardesk.core.model import Entity, PaiseColumn
from safardesk.inventory.models import InventoryOrder
from safardesk.products.visas.schemas import VisaSpeed, VisaState


class VisaType(Entity):
    """A visa of the catalogue. Its amounts are per traveller."""

    __tablename__ = "visa_types"

    country: Mapped[str] = mapped_column(index=True)
    country_name: Mapped[str]
    name: Mapped[str]
    stay_day_count: Mapped[int]
    is_multiple_entry: Mapped[bool]
    # DocumentKind values, beyond the passport and photo.
    extra_document_kinds: Mapped[list[str]]
    net_paise: Mapped[PaiseColumn]
    commission_paise: Mapped[PaiseColumn]
    working_day_count: Mapped[int]
    # Null where express delivery is not sold.
    express_working_day_count: Mapped[int | None]
    express_surcharge_paise: Mapped[PaiseColumn]
    is_on_sale: Mapped[bool]


class VisaApplication(Entity):
    """Created when its order is confirmed. The order's row lock guards `state`."""

    __tablename__ = "visa_applications"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), unique=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("inventory_orders.id"), unique=True)
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    country: Mapped[str]
    speed: Mapped[VisaSpeed]
    # Upload ids, by traveller and then in the order of the details' `document_kinds`.
    docs: Mapped[list[str]]
    state: Mapped[VisaState] = mapped_column(index=True)
    visa_upload_ids: Mapped[list[str]] = mapped_column(default=list)

    booking: Mapped[Booking] = relationship()
    order: Mapped[InventoryOrder] = relationship()
