from datetime import datetime
from urllib.parse import quote

from safardesk.config import SupplierSettings
from safardesk.integrations.http import JsonClient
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


class HttpSupplier:
    """A Supplier that speaks the HTTP contract of docs/integrations.md."""

    def __init__(self, settings: SupplierSettings) -> None:
        self.id = settings.id
        self.products = settings.products
        # Searches have their own connection pool, so that slow ones never delay an order.
        self._search_client = JsonClient(settings.url, settings.api_key)
        self._client = JsonClient(settings.url, settings.api_key)

    def search_offers(self, request: SupplierSearchRequest, search_id: str | None) -> SupplierSearchResult:
        if search_id is None:
            return self._search_client.send_request("POST", "/searches", SupplierSearchResult, body=request)
        path = f"/searches/{quote(search_id, safe='')}"
        return self._search_client.send_request("GET", path, SupplierSearchResult)

    def create_quote(self, request: SupplierQuoteRequest) -> SupplierQuote:
        return self._client.send_request("POST", "/quotes", SupplierQuote, body=request)

    def create_order(self, client_reference: str, request: OrderRequest) -> SupplierOrder:
        return self._client.send_request("PUT", f"/orders/{client_reference}", SupplierOrder, body=request)

    def confirm_order(self, client_reference: str, request: ConfirmRequest) -> SupplierOrder:
        path = f"/orders/{client_reference}/confirm"
        return self._client.send_request("POST", path, SupplierOrder, body=request)

    def get_order(self, client_reference: str) -> SupplierOrder:
        return self._client.send_request("GET", f"/orders/{client_reference}", SupplierOrder)

    def list_orders(self, updated_since: datetime, cursor: str | None) -> SupplierOrderPage:
        params = {"updated_since": updated_since.isoformat(), "cursor": cursor}
        return self._client.send_request("GET", "/orders", SupplierOrderPage, params=params)

    def release_order(self, client_reference: str) -> SupplierOrder:
        return self._client.send_request("POST", f"/orders/{client_reference}/release", SupplierOrder)

    def create_change_quote(
        self, client_reference: str, request: SupplierChangeQuoteRequest
    ) -> SupplierChangeQuote:
        path = f"/orders/{client_reference}/change-quotes"
        return self._client.send_request("POST", path, SupplierChangeQuote, body=request)

    def create_change(
        self, client_reference: str, change_reference: str, request: SupplierChangeRequest
    ) -> SupplierChange:
        path = f"/orders/{client_reference}/changes/{change_reference}"
        return self._client.send_request("PUT", path, SupplierChange, body=request)

    def list_catalog(self, kind: str, cursor: str | None) -> CatalogPage:
        return self._client.send_request("GET", f"/catalog/{kind}", CatalogPage, params={"cursor": cursor})
