"""What a product that the platform sells itself gives InventorySupplier."""

from abc import ABC, abstractmethod
from typing import Any

from safardesk.core.model import JsonObject
from safardesk.core.product import Product
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.offers import SupplierOffer, SupplierQuote
from safardesk.integrations.supplier.orders import OrderRequest
from safardesk.inventory.models import InventoryOrder


class InventoryRefusalError(IntegrationError):
    """`vendor_code` is one of the Supplier protocol's. The transaction is rolled back."""

    def __init__(self, vendor_code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message, vendor_code=vendor_code, outcome="not_applied", vendor_details=details)


class InventoryProduct(ABC):
    """Each method runs inside the supplier's transaction, and never commits."""

    product: Product

    @abstractmethod
    def list_offers(self, criteria: JsonObject) -> list[SupplierOffer]:
        """An offer's id begins with `<product>:`, has no comma, and holds all that its quote needs."""

    @abstractmethod
    def build_quote(self, quote_id: str, offer_ids: list[str]) -> SupplierQuote:
        """Price the offers as they stand. It is called again at the hold."""

    @abstractmethod
    def hold_order(self, order: InventoryOrder, offer_ids: list[str], request: OrderRequest) -> None:
        """Write the product's rows for a new order, or refuse it."""

    @abstractmethod
    def confirm_order(self, order: InventoryOrder) -> None:
        """Set the order's `pnr` and `tickets`."""

    def lock_stock(self, order: InventoryOrder) -> None:
        """Lock the rows that the order draws on. They are always locked before the order."""
        return

    def require_cancellable(self, order: InventoryOrder) -> None:
        return
