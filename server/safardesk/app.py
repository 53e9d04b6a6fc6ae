"""The application factory, and the lists that register each feature."""

import logging
from datetime import timedelta
from pathlib import Path
from typing import Any

from celery.schedules import crontab
from flask import Blueprint, Flask, Response, request
from flask_compress import Compress
from flask_mail import Mail
from flask_migrate import Migrate
from pydantic_core import from_json, to_json
from redis import BlockingConnectionPool, Redis
from socketio import RedisManager
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from safardesk.accounts import auth_routes
from safardesk.accounts import routes as account_routes
from safardesk.accounts.registration import delete_expired_credentials
from safardesk.accounts.sockets import register_socket_handlers
from safardesk.admin.console import register_admin_console
from safardesk.bookings import management_routes as booking_management_routes
from safardesk.bookings import routes as booking_routes
from safardesk.bookings import webhooks as supplier_webhooks
from safardesk.bookings.changes import routes as booking_change_routes
from safardesk.bookings.changes.tasks import BOOKING_CHANGE_JOB
from safardesk.bookings.hold import HoldListener
from safardesk.bookings.payment import pay_after_top_up
from safardesk.bookings.reconciliation import reconcile_orders
from safardesk.bookings.tasks import BOOKING_JOB
from safardesk.config import Settings
from safardesk.core.celery_app import Schedules, create_celery
from safardesk.core.error_handlers import register_error_handlers
from safardesk.core.jobs import Job
from safardesk.customers import routes as customer_routes
from safardesk.customers.service import save_group_customers
from safardesk.deletion import routes as deletion_routes
from safardesk.deletion.service import DELETION_JOB
from safardesk.deletion.uploads import delete_unattached_uploads
from safardesk.extensions import db, jwt, limiter, socketio
from safardesk.forex_sim import routes as forex_sim_routes
from safardesk.integrations.gateway import HttpPaymentGateway
from safardesk.integrations.sms import KannelSmsSender
from safardesk.integrations.supplier.client import HttpSupplier
from safardesk.integrations.supplier.protocol import Supplier
from safardesk.inventory import commands as inventory_commands
from safardesk.inventory.departures.product import DepartureInventory
from safardesk.inventory.products import InventoryProduct
from safardesk.inventory.supplier import InventorySupplier
from safardesk.invoices import routes as invoice_routes
from safardesk.messages.service import MESSAGE_JOB
from safardesk.monitoring import routes as monitoring_routes
from safardesk.monitoring.requests import register_request_monitoring
from safardesk.packages import routes as package_routes
from safardesk.pricing import routes as pricing_routes
from safardesk.products import catalog_commands
from safardesk.products.activities.definition import ActivityDefinition
from safardesk.products.buses import routes as bus_routes
from safardesk.products.buses.definition import BusDefinition
from safardesk.products.buses.tracking import handle_bus_position, register_tracking_handlers
from safardesk.products.cabs.definition import CabDefinition
from safardesk.products.flights import routes as flight_routes
from safardesk.products.flights.definition import FlightDefinition
from safardesk.products.hotels import routes as hotel_routes
from safardesk.products.hotels.definition import HotelDefinition
from safardesk.products.insurance.definition import InsuranceDefinition
from safardesk.products.transfers.definition import TransferDefinition
from safardesk.products.visas import routes as visa_routes
from safardesk.products.visas.definition import VisaDefinition
from safardesk.products.visas.inventory import VisaInventory
from safardesk.reports import accounting_routes, alerts, home, invariants
from safardesk.search import routes as search_routes
from safardesk.search.products import ProductDefinition
from safardesk.support import routes as support_routes
from safardesk.wallet import routes as wallet_routes
from safardesk.wallet.reconciliation import reconcile_payments
from safardesk.wallet.top_ups import create_top_up_job

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_BODY_BYTES = 1024 * 1024
MAX_SOCKET_MESSAGE_BYTES = 16 * 1024
# PostgreSQL takes longer to compile a report's query than to run it, so JIT is off.
DATABASE_OPTIONS = "-c timezone=UTC -c lock_timeout=10s -c jit=off"
REDIS_TIMEOUTS = {"socket_connect_timeout": 1, "socket_timeout": 2}

PRODUCTS: list[ProductDefinition[Any, Any]] = [
    FlightDefinition(),
    HotelDefinition(),
    BusDefinition(),
    VisaDefinition(),
    CabDefinition(),
    TransferDefinition(),
    ActivityDefinition(),
    InsuranceDefinition(),
]

# What the platform sells from its own tables.
INVENTORY_PRODUCTS: list[InventoryProduct] = [
    DepartureInventory(),
    VisaInventory(),
]

BLUEPRINTS: list[Blueprint] = [
    auth_routes.blueprint,
    account_routes.blueprint,
    wallet_routes.blueprint,
    customer_routes.blueprint,
    deletion_routes.blueprint,
    accounting_routes.blueprint,
    pricing_routes.blueprint,
    search_routes.blueprint,
    booking_routes.blueprint,
    booking_change_routes.blueprint,
    booking_management_routes.blueprint,
    package_routes.blueprint,
    alerts.blueprint,
    invoice_routes.blueprint,
    support_routes.blueprint,
    supplier_webhooks.blueprint,
    flight_routes.blueprint,
    hotel_routes.blueprint,
    bus_routes.blueprint,
    visa_routes.blueprint,
    forex_sim_routes.blueprint,
    catalog_commands.blueprint,
    inventory_commands.blueprint,
    home.blueprint,
    invariants.blueprint,
    monitoring_routes.blueprint,
]

SUPPLIER_EVENT_HANDLERS: dict[str, supplier_webhooks.SupplierEventHandler] = {
    "order.updated": supplier_webhooks.handle_order_updated,
    "bus.position": handle_bus_position,
}

HOLD_LISTENERS: list[HoldListener] = [save_group_customers]

JOBS: list[Job] = [
    BOOKING_JOB,
    BOOKING_CHANGE_JOB,
    MESSAGE_JOB,
    DELETION_JOB,
    create_top_up_job(pay_after_top_up),
]

SCHEDULES: Schedules = {
    invariants.verify_ledger: crontab(hour=3, minute=0),
    reconcile_orders: crontab(hour=2, minute=0),
    reconcile_payments: crontab(hour=2, minute=30),
    delete_unattached_uploads: crontab(hour=4, minute=0),
    delete_expired_credentials: timedelta(hours=1),
}


def forbid_private_caching(response: Response) -> Response:
    """iOS otherwise keeps responses on disk, with their passport numbers, beyond a sign-out."""
    if "Authorization" in request.headers or request.path.startswith("/auth/"):
        response.headers.setdefault("Cache-Control", "private, no-store")
    return response


def create_app(settings: Settings) -> Flask:
    app = Flask("safardesk", static_folder=None)
    # The default pool raises when it is full; this one waits.
    redis_pool = BlockingConnectionPool.from_url(settings.redis_url, timeout=5, **REDIS_TIMEOUTS)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "max_overflow": settings.database_pool_overflow,
            "pool_timeout": 10,
            "pool_pre_ping": True,
            "hide_parameters": True,
            "json_serializer": to_json,
            "json_deserializer": from_json,
            "connect_args": {"connect_timeout": 5, "options": DATABASE_OPTIONS},
        },
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"connection_pool": redis_pool},
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_LEVEL=1,
    )
    suppliers: list[Supplier] = [HttpSupplier(supplier) for supplier in settings.suppliers]
    suppliers.append(InventorySupplier(INVENTORY_PRODUCTS))
    app.extensions.update(
        settings=settings,
        hold_listeners=HOLD_LISTENERS,
        gateway=HttpPaymentGateway(settings.gateway_url, settings.gateway_api_key),
        sms_sender=KannelSmsSender(settings.sms),
        redis=Redis(connection_pool=redis_pool),
        celery=create_celery(app, settings.redis_url, SCHEDULES),
        jobs={job.model.__tablename__: job for job in JOBS},
        suppliers={supplier.id: supplier for supplier in suppliers},
        supplier_event_handlers=SUPPLIER_EVENT_HANDLERS,
        products={definition.product: definition for definition in PRODUCTS},
    )

    register_request_monitoring(app)
    db.init_app(app)
    jwt.init_app(app)
    limiter.init_app(app)
    # Redis channels ignore the database index, so the channel's name keeps deployments apart.
    channel = f"socketio:{make_url(settings.database_url).database}"
    socketio.init_app(  # type: ignore[call-arg]
        app,
        client_manager=RedisManager(settings.redis_url, channel, redis_options=REDIS_TIMEOUTS),
        async_mode="threading",
        transports=["websocket"],
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Compress(app)
    Mail(app)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    app.after_request(forbid_private_caching)
    register_error_handlers(app)
    register_socket_handlers(socketio)
    register_tracking_handlers(socketio)
    register_admin_console(app, settings)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
