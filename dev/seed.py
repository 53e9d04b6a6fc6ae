"""Fills the development database, then prints the addresses and test logins. Safe to repeat."""

import socket
import time
from collections.abc import Callable
from decimal import Decimal
from urllib.parse import urlsplit

from sqlalchemy import select

from dev.agencies import TEST_PASSWORD, SampleAgency, create_agency, create_user
from dev.seed_departures import seed_departures
from dev.seed_visas import seed_visa_types
from dev.server import app
from dev.settings import ADMIN_TOTP_SECRET, API_URL, DEV_HOST, PREVIEW_PORT, SANDBOX_URL
from safardesk.accounts.models import KycStatus, Role, User
from safardesk.admin.users import find_admin_user, save_admin_user
from safardesk.core.product import Product
from safardesk.extensions import db
from safardesk.pricing.models import MarkupBasis, MarkupRule, MarkupType
from safardesk.products.buses.models import BusRoute
from safardesk.products.catalog import CatalogCursor, sync_catalog
from safardesk.products.catalog_commands import iterate_sources
from safardesk.products.flights.airlines import sync_airlines

START_TIMEOUT_SECONDS = 120


def seed_agencies() -> None:
    if db.session.scalar(select(User).filter_by(mobile="+919876543210")):
        return
    agency = create_agency(SampleAgency(balance_paise=14_825_050, credit_limit_paise=5_000_000))
    create_user(agency, Role.OWNER, "Asha Mehta", "+919876543210", "owner@example.com")
    create_user(agency, Role.STAFF, "Vikram Rao", "+919876543211", "staff@example.com")
    create_user(agency, Role.CORPORATE, "Farah Khan", "+919876543212", "corporate@example.com")
    db.session.add_all(
        MarkupRule(
            agency_id=agency.id,
            product=product,
            type=MarkupType.PERCENT,
            value=Decimal(5),
            applies_to=MarkupBasis.PER_BOOKING,
        )
        for product in Product
    )
    new_agency = create_agency(SampleAgency(name="Nair Holidays", kyc_status=KycStatus.PENDING_KYC))
    create_user(new_agency, Role.OWNER, "Meera Nair", "+919876543213", "new@example.com")


def seed_admin_user() -> None:
    if not find_admin_user("admin@example.com"):
        save_admin_user("admin@example.com", TEST_PASSWORD, ADMIN_TOTP_SECRET)


def seed_catalogs() -> None:
    # Routes are synced last, so a sync that stored some and left no cursor has finished.
    if db.session.scalar(select(BusRoute).limit(1)) and not db.session.scalar(select(CatalogCursor).limit(1)):
        return
    for supplier, catalog in iterate_sources():
        list(sync_catalog(supplier, catalog))


# Each step is safe to repeat.
SEED_STEPS: list[Callable[[], object]] = [
    seed_agencies,
    seed_admin_user,
    sync_airlines,
    seed_catalogs,
    seed_departures,
    seed_visa_types,
]


def wait_for_server(url: str) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with socket.socket() as connection:
            if connection.connect_ex((DEV_HOST, urlsplit(url).port)) == 0:
                return
        time.sleep(0.2)
    raise TimeoutError(f"{url} accepted no connection within {START_TIMEOUT_SECONDS} seconds")


def print_summary() -> None:
    print(f"""Safardesk is running. Ctrl-C stops it.
  App preview    http://{DEV_HOST}:{PREVIEW_PORT}
  Admin console  {API_URL}/admin
  SMS and mail   {SANDBOX_URL}/inbox
  App logins     owner@, staff@, corporate@ or new@example.com, password {TEST_PASSWORD}
  Admin login    admin@example.com, the same password, and the code from `npm run admin-code`""")


if __name__ == "__main__":
    wait_for_server(SANDBOX_URL)
    with app.app_context():
        for run_step in SEED_STEPS:
            run_step()
            db.session.commit()
    wait_for_server(API_URL)
    print_summary()
