from collections.abc import Iterator

import click
from flask import Blueprint

from safardesk.integrations.errors import IntegrationError
from safardesk.integrations.supplier.protocol import Supplier, list_suppliers
from safardesk.products.buses.catalog import BUS_CATALOGS
from safardesk.products.catalog import Catalog, sync_catalog
from safardesk.products.hotels.catalog import HOTEL_CATALOGS

CATALOGS = [*HOTEL_CATALOGS, *BUS_CATALOGS]

blueprint = Blueprint("catalog", __name__)


def iterate_sources(kinds: tuple[str, ...] = ()) -> Iterator[tuple[Supplier, Catalog]]:
    for catalog in CATALOGS:
        if not kinds or catalog.kind in kinds:
            yield from ((supplier, catalog) for supplier in list_suppliers(catalog.product))


@blueprint.cli.command("sync")
@click.argument("kinds", nargs=-1, type=click.Choice([catalog.kind for catalog in CATALOGS]))
def sync_catalogs(kinds: tuple[str, ...]) -> None:
    """Fill the hotel and bus catalogues, or only KINDS, from the suppliers. An interrupted sync resumes."""
    failures = []
    for supplier, catalog in iterate_sources(kinds):
        label = f"{supplier.id} {catalog.kind}"
        try:
            for progress in sync_catalog(supplier, catalog):
                total_text = f" of {progress.total_count:,}" if progress.total_count else ""
                click.echo(f"\r{label}: {progress.item_count:,}{total_text}", nl=False)
        except IntegrationError as error:
            failures.append(f"{label}: {error.message}")
        click.echo()
    if failures:
        raise click.ClickException("\n".join([*failures, "Run the command again to resume."]))
