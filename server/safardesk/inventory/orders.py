"""State changes of inventory orders. The caller commits."""

from sqlalchemy import ColumnElement, and_, or_

from safardesk.bookings.order_sync import request_order_sync
from safardesk.core.clock import get_now
from safardesk.integrations.supplier.offers import SupplierQuote
from safardesk.integrations.supplier.orders import OrderState, SupplierCancellation, SupplierOrder
from safardesk.inventory.models import INVENTORY_SUPPLIER_ID, InventoryOrder


def is_order_live() -> ColumnElement[bool]:
    """Match the orders that occupy stock. A hold stops matching at its expiry, with no job to wait for."""
    return or_(
        InventoryOrder.state == OrderState.CONFIRMED,
        and_(InventoryOrder.state == OrderState.HELD, InventoryOrder.expires_at > get_now()),
    )


def get_order_state(order: InventoryOrder) -> OrderState:
    is_expired = order.state is OrderState.HELD and order.expires_at and order.expires_at <= get_now()
    return OrderState.EXPIRED if is_expired else order.state


def get_order_quote(order: InventoryOrder) -> SupplierQuote:
    return SupplierQuote.model_validate(order.quote)


def record_update(order: InventoryOrder, state: OrderState | None = None) -> None:
    order.state = state or order.state
    order.version += 1
    order.updated_at = get_now()


def publish_update(order: InventoryOrder, state: OrderState | None = None) -> None:
    """Record an update that the booking did not ask for, and do what a vendor's webhook does."""
    record_update(order, state)
    request_order_sync(INVENTORY_SUPPLIER_ID, order.client_reference)


def cancel_by_supplier(order: InventoryOrder) -> None:
    """Cancel a confirmed order with a full refund, or fail a held one."""
    if order.state is OrderState.CONFIRMED:
        order.cancellation = SupplierCancellation(penalty_paise=0, refund_status="completed").to_json_object()
        publish_update(order, OrderState.CANCELLED)
    else:
        order.failure_code = "sold_out"
        publish_update(order, OrderState.FAILED)


def serialize_order(order: InventoryOrder) -> SupplierOrder:
    quote = get_order_quote(order) if order.quote else None
    return SupplierOrder(
        client_reference=order.client_reference,
        supplier_ref=f"INV{order.id.hex[:10].upper()}",
        version=order.version,
        state=get_order_state(order),
        updated_at=order.updated_at,
        expires_at=order.expires_at,
        net_paise=quote.net_paise if quote else 0,
        failure_code=order.failure_code,
        pnr=order.pnr,
        tickets=order.tickets,
        details=quote.details if quote else None,
        changes=order.changes,
        cancellation=order.cancellation,
    )
