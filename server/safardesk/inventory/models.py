from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from safardesk.core.model import Entity, JsonObject
from safardesk.core.product import Product
from safardesk.integrations.supplier.orders import OrderState

INVENTORY_SUPPLIER_ID = "inventory"


class InventoryOrder(Entity):
    """The platform's record of a sale as its own supplier. The travellers are on the booking."""

    __tablename__ = "inventory_orders"

    client_reference: Mapped[str] = mapped_column(unique=True)
    # Null for a reference that was released before it was held.
    product: Mapped[Product | None]
    state: Mapped[OrderState]
    version: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime | None]
    failure_code: Mapped[str | None]
    # The SupplierQuote that was held, with its details and policy kept current.
    quote: Mapped[JsonObject | None]
    pnr: Mapped[str | None]
    tickets: Mapped[list[JsonObject]] = mapped_column(default=list)
    changes: Mapped[list[JsonObject]] = mapped_column(default=list)
    cancellation: Mapped[JsonObject | None]
