"""The airline catalogue, filled from suppliers and corrected in the admin console."""

from collections.abc import Iterable

import structlog
from pydantic import ValidationError
from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from safardesk.core.errors import ConflictError
from safardesk.core.product import Product
from safardesk.core.schema import Schema
from safardesk.extensions import db
from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.catalog import iterate_catalog_pages
from safardesk.integrations.supplier.protocol import list_suppliers
from safardesk.products.flights.models import Airline
from safardesk.products.flights.schemas import AirlineCatalogItem

logger = structlog.get_logger()


class AirlineResponse(Schema):
    code: str
    name: str
    country_name: str | None
    phone: str | None
    check_in_url: str | None


class AirlineList(Schema):
    items: list[AirlineResponse]


def list_airlines() -> AirlineList:
    return AirlineList(items=db.session.scalars(select(Airline).order_by(func.lower(Airline.name))).all())


def create_airline(item: AirlineCatalogItem) -> None:
    statement = insert(Airline).values(**dict(item), is_edited=True).on_conflict_do_nothing()
    if db.session.scalar(statement.returning(Airline.id)) is None:
        raise ConflictError(f"an airline with code {item.code} already exists")
    db.session.commit()


def update_airline(airline: Airline, item: AirlineCatalogItem) -> None:
    db.session.execute(update(Airline).filter_by(id=airline.id).values(**dict(item), is_edited=True))
    db.session.commit()


def sync_airlines() -> int:
    """Store every flight supplier's catalogue, and return the airline count. The first supplier wins."""
    db.session.commit()
    items_by_code: dict[str, AirlineCatalogItem] = {}
    for supplier in list_suppliers(Product.FLIGHT):
        try:
            raw_items = [item for page in iterate_catalog_pages(supplier, "airlines") for item in page.items]
        except IntegrationError as error:
            logger.warning("airline_catalog_skipped", supplier_id=supplier.id, error=error.message)
            continue
        for raw_item in raw_items:
            try:
                item = AirlineCatalogItem.model_validate(raw_item)
                items_by_code.setdefault(item.code, item)
            except ValidationError as error:
                logger.warning("invalid_airline_dropped", supplier_id=supplier.id, error=str(error))

    if items_by_code:
        save_airlines(items_by_code.values())
    return len(items_by_code)


def save_airlines(items: Iterable[AirlineCatalogItem]) -> None:
    """Insert or update each airline, except one that an admin user edited."""
    statement = insert(Airline)
    columns = {name: statement.excluded[name] for name in AirlineCatalogItem.model_fields}
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["code"], set_=columns, where=~Airline.is_edited),
        [dict(item) for item in items],
        execution_options={"render_nulls": True},
    )
    db.session.commit()
