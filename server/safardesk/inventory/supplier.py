"""The Supplier protocol on the platform's own tables."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime, timedelta

from flask import current_app
from sqlalchemy import func, select

from safardesk.config import get_settings
from safardesk.core.clock import get_now
from safardesk.core.database import lock_row
from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.integrations.supplier.offers import (
    CatalogPage,
    SupplierQuote,
    SupplierQuoteRequest,
    SupplierSearchRequest,
    SupplierSearchResult,
)
from safardesk.integrations.supplier.orders import (
    ChangeKind,
    ConfirmRequest,
    OrderRequest,
    OrderState,
    SupplierChange,
    SupplierChangeQuote,
    SupplierChangeQuoteRequest,
    SupplierChangeRequest,
    SupplierOrder,
    SupplierOrderPage,
)
from safardesk.integrations.supplier.policies import get_penalty_paise
from safardesk.inventory.models import INVENTORY_SUPPLIER_ID, InventoryOrder
from safardesk.inventory.orders import get_order_quote, get_order_state, record_update, serialize_order
from safardesk.inventory.products import InventoryProduct, InventoryRefusalError

CHANGE_QUOTE_LIFETIME = timedelta(minutes=10)
ORDER_PAGE_SIZE = 500


@contextmanager
def open_transaction() -> Iterator[None]:
    """Use a session of its own, so that a refusal's rollback leaves the caller's rows loaded."""
    with current_app.app_context():
        yield
        db.session.commit()


class InventorySupplier:
    """Nothing is stored before the hold: a quote's id is its offers' ids."""

    id = INVENTORY_SUPPLIER_ID

    def __init__(self, inventory_products: Sequence[InventoryProduct]) -> None:
        self._inventory_products = {item.product: item for item in inventory_products}
        self.products = list(self._inventory_products)

    def search_offers(self, request: SupplierSearchRequest, search_id: str | None) -> SupplierSearchResult:
        with open_transaction():
            offers = self._inventory_products[request.product].list_offers(request.criteria)
            return SupplierSearchResult(search_id="", is_complete=True, offers=offers)

    def create_quote(self, request: SupplierQuoteRequest) -> SupplierQuote:
        with open_transaction():
            return self._get_offer_product(request.offer_ids[0]).build_quote(
                ",".join(request.offer_ids), request.offer_ids
            )

    def create_order(self, client_reference: str, request: OrderRequest) -> SupplierOrder:
        with open_transaction():
            if order := self._lock_order(client_reference):
                return serialize_order(order)
            offer_ids = request.quote_id.split(",")
            inventory_product = self._get_offer_product(offer_ids[0])
            order = _add_order(client_reference, OrderState.HELD)
            order.product = inventory_product.product
            order.expires_at = get_now() + timedelta(seconds=get_settings().hold_seconds)
            inventory_product.hold_order(order, offer_ids, request)
            # Built once the stock is locked, so that a concurrent retiming or repricing is not missed.
            quote = inventory_product.build_quote(request.quote_id, offer_ids)
            if quote.net_paise != request.expected_net_paise:
                message = f"net is {quote.net_paise}, expected_net_paise={request.expected_net_paise}"
                raise InventoryRefusalError("price_changed", message, {"quote": quote.to_json_object()})
            order.quote = quote.to_json_object()
            return serialize_order(order)

    def confirm_order(self, client_reference: str, request: ConfirmRequest) -> SupplierOrder:
        with open_transaction():
            order = _require_order(self._lock_order(client_reference), client_reference)
            state = get_order_state(order)
            if state is OrderState.HELD:
                self._get_order_product(order).confirm_order(order)
                record_update(order, OrderState.CONFIRMED)
            elif state not in (OrderState.CONFIRMED, OrderState.FAILED):
                code = "expired" if state is OrderState.EXPIRED else "invalid_state"
                raise InventoryRefusalError(code, f"order has state={state}, expected held")
            return serialize_order(order)

    def get_order(self, client_reference: str) -> SupplierOrder:
        with open_transaction():
            # The lock waits for a confirm in flight, so that `expired` is never reported and then undone.
            return serialize_order(_require_order(self._lock_order(client_reference), client_reference))

    def list_orders(self, updated_since: datetime, cursor: str | None) -> SupplierOrderPage:
        with open_transaction():
            orders = db.session.scalars(
                select(InventoryOrder)
                .where(
                    InventoryOrder.updated_at >= updated_since,
                    InventoryOrder.client_reference > (cursor or ""),
                )
                .order_by(InventoryOrder.client_reference)
                .limit(ORDER_PAGE_SIZE)
            ).all()
            next_cursor = orders[-1].client_reference if len(orders) == ORDER_PAGE_SIZE else None
            return SupplierOrderPage(
                items=[serialize_order(order) for order in orders], next_cursor=next_cursor
            )

    def release_order(self, client_reference: str) -> SupplierOrder:
        with open_transaction():
            order = self._lock_order(client_reference) or _add_order(client_reference, OrderState.RELEASED)
            if order.state in (OrderState.CONFIRMED, OrderState.CANCELLED):
                raise InventoryRefusalError("invalid_state", f"order has state={order.state}")
            if order.state is OrderState.HELD:
                record_update(order, OrderState.RELEASED)
            return serialize_order(order)

    def create_change_quote(
        self, client_reference: str, request: SupplierChangeQuoteRequest
    ) -> SupplierChangeQuote:
        with open_transaction():
            order = _require_order(self._lock_order(client_reference), client_reference)
            quote = self._get_cancellable_quote(order)
            if request.kind is not ChangeKind.CANCEL or not _is_whole_order(request, quote):
                raise InventoryRefusalError("not_allowed", "only the whole order can be cancelled")
            penalty_paise = _calculate_penalty_paise(quote)
            return SupplierChangeQuote(
                change_quote_id=ChangeKind.CANCEL,
                expires_at=get_now() + CHANGE_QUOTE_LIFETIME,
                penalty_paise=penalty_paise,
                refund_paise=quote.net_paise - penalty_paise,
            )

    def create_change(
        self, client_reference: str, change_reference: str, request: SupplierChangeRequest
    ) -> SupplierChange:
        with open_transaction():
            order = _require_order(self._lock_order(client_reference), client_reference)
            for change in map(SupplierChange.model_validate, order.changes):
                if change.change_reference == change_reference:
                    return change
            penalty_paise = _calculate_penalty_paise(self._get_cancellable_quote(order))
            if penalty_paise > request.max_penalty_paise:
                message = f"penalty is {penalty_paise}, max_penalty_paise={request.max_penalty_paise}"
                raise InventoryRefusalError("price_changed", message)
            change = SupplierChange(
                change_reference=change_reference,
                state="completed",
                penalty_paise=penalty_paise,
                refund_status="completed",
            )
            order.changes = [*order.changes, change.to_json_object()]
            order.tickets = []
            record_update(order, OrderState.CANCELLED)
            return change

    def list_catalog(self, kind: str, cursor: str | None) -> CatalogPage:
        return CatalogPage(items=[], next_cursor=None)

    def _get_offer_product(self, offer_id: str) -> InventoryProduct:
        return self._inventory_products[Product(offer_id.partition(":")[0])]

    def _get_order_product(self, order: InventoryOrder) -> InventoryProduct:
        if order.product is None:
            raise InventoryRefusalError("invalid_state", f"order {order.client_reference} was never held")
        return self._inventory_products[order.product]

    def _get_cancellable_quote(self, order: InventoryOrder) -> SupplierQuote:
        if order.state is not OrderState.CONFIRMED:
            raise InventoryRefusalError("invalid_state", f"order has state={order.state}, expected confirmed")
        self._get_order_product(order).require_cancellable(order)
        return get_order_quote(order)

    def _lock_order(self, client_reference: str) -> InventoryOrder | None:
        """Lock the reference, which may have no row yet, then the order's stock, then the order."""
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(client_reference, 0))))
        order = db.session.scalar(select(InventoryOrder).filter_by(client_reference=client_reference))
        if order is None:
            return None
        if order.product:
            self._get_order_product(order).lock_stock(order)
        return lock_row(InventoryOrder, order.id)


def _add_order(client_reference: str, state: OrderState) -> InventoryOrder:
    order = InventoryOrder(client_reference=client_reference, state=state, version=1, updated_at=get_now())
    db.session.add(order)
    db.session.flush()
    return order


def _require_order(order: InventoryOrder | None, client_reference: str) -> InventoryOrder:
    if order is None:
        raise InventoryRefusalError("not_found", f"no order has client_reference={client_reference}")
    return order


def _is_whole_order(request: SupplierChangeQuoteRequest, quote: SupplierQuote) -> bool:
    return all(
        (request.traveller_indexes is None or line.traveller_index in request.traveller_indexes)
        and (request.part_indexes is None or line.part_index in request.part_indexes)
        for line in quote.price_lines
    )


def _calculate_penalty_paise(quote: SupplierQuote) -> int:
    if quote.cancellation_policy is None:
        return quote.net_paise
    return min(get_penalty_paise(quote.cancellation_policy, get_now()), quote.net_paise)
