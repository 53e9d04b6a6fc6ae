from typing import BinaryIO

import click
from flask import Blueprint

from safardesk.inventory.departures.importer import ImportRefusedError, parse_departures, save_departures
from safardesk.inventory.departures.preview import DEPARTURE_CELLS
from safardesk.inventory.tables import MAX_FILE_BYTES

blueprint = Blueprint("inventory", __name__)


@blueprint.cli.command("import")
@click.argument("file", type=click.File("rb"))
@click.option("--dry-run", "is_dry_run", is_flag=True, help="Print the departures as read, and save nothing.")
def import_departures(file: BinaryIO, is_dry_run: bool) -> None:
    """Import series, pre-purchased and group departures from a CSV or XLSX file."""
    try:
        departures = parse_departures(file.read(MAX_FILE_BYTES + 1))
        if not is_dry_run:
            save_departures(departures)
    except ImportRefusedError as error:
        raise click.ClickException("\n".join(["Nothing was imported.", *error.problems])) from error
    if is_dry_run:
        click.echo("\t".join(DEPARTURE_CELLS))
        for departure in departures:
            click.echo("\t".join(format_cell(departure) for format_cell in DEPARTURE_CELLS.values()))
    click.echo(f"Departures {'ready to import' if is_dry_run else 'imported'}: {len(departures)}")
