from datetime import datetime
from typing import Protocol, cast

from flask import current_app

from safardesk.core.product import Product
from safardesk.integrations.supplier.offers import (
    CatalogPage,
    SupplierQuote,
    SupplierQuoteRequest,
    SupplierSearchRequest,
    SupplierSearchResult,
)
from safardesk.integrations.supplier.orders import (
    ConfirmRequest,
    OrderRequest,
    SupplierChange,
    SupplierChangeQuote,
    SupplierChangeQuoteRequest,
    SupplierChangeRequest,
    SupplierOrder,
    SupplierOrderPage,
)


class Supplier(Protocol):
    """A source of inventory. Callers hold no database transaction.

    A failure raises IntegrationError. Refusals have these vendor codes: `not_found`, `expired`,
    `sold_out`, `add_on_unavailable`, `invalid_request`, `invalid_state`, `not_allowed` and
    `price_changed`, which from `create_order` carries the new SupplierQuote in `details.quote`.
    """

    id: str
    products: list[Product]

    def search_offers(self, request: SupplierSearchRequest, search_id: str | None) -> SupplierSearchResult:
        """Start a search, or continue the incomplete one that `search_id` names."""

    def create_quote(self, request: SupplierQuoteRequest) -> SupplierQuote: ...

    def create_order(self, client_reference: str, request: OrderRequest) -> SupplierOrder:
        """Place the hold. A repeated `client_reference` returns the existing order."""

    def confirm_order(self, client_reference: str, request: ConfirmRequest) -> SupplierOrder: ...

    def get_order(self, client_reference: str) -> SupplierOrder: ...

    def list_orders(self, updated_since: datetime, cursor: str | None) -> SupplierOrderPage: ...

    def release_order(self, client_reference: str) -> SupplierOrder:
        """Block any later hold or confirm, even of an unseen reference.

        Refuses with `invalid_state` if the order is confirming, confirmed or cancelled.
        """

    def create_change_quote(
        self, client_reference: str, request: SupplierChangeQuoteRequest
    ) -> SupplierChangeQuote: ...

    def create_change(
        self, client_reference: str, change_reference: str, request: SupplierChangeRequest
    ) -> SupplierChange:
        """Apply a change quote. A repeated `change_reference` returns the change's current state."""

    def list_catalog(self, kind: str, cursor: str | None) -> CatalogPage: ...


def get_suppliers() -> dict[str, Supplier]:
    """Return the registered suppliers by id."""
    return cast(dict[str, Supplier], current_app.extensions["suppliers"])


def list_suppliers(product: Product) -> list[Supplier]:
    return [supplier for supplier in get_suppliers().values() if product in supplier.products]
