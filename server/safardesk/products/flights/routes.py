from uuid import UUID

import click
from flask import Blueprint

from safardesk.accounts.sessions import get_current_user, require_user
from safardesk.core.api import validate_endpoint
from safardesk.products.flights import airlines, check_in, lowest_fares
from safardesk.products.flights.airlines import AirlineList
from safardesk.products.flights.check_in import CheckInRequest, CheckInResponse
from safardesk.products.flights.lowest_fares import LowestFareList, LowestFareRequest

blueprint = Blueprint("flights", __name__, cli_group="airlines")


@blueprint.get("/airlines")
@require_user()
@validate_endpoint
def list_airlines() -> AirlineList:
    """List every airline by name, with its contact and check-in link."""
    return airlines.list_airlines()


@blueprint.post("/flights/lowest-fares")
@require_user()
@validate_endpoint
def list_lowest_fares(json: LowestFareRequest) -> LowestFareList:
    """List the lowest fares already seen on days near a leg's date. Calls no supplier."""
    return lowest_fares.list_lowest_fares(get_current_user().agency_id, json)


@blueprint.post("/bookings/<uuid:booking_id>/check-in")
@require_user()
@validate_endpoint
def open_check_in(booking_id: UUID, json: CheckInRequest) -> CheckInResponse:
    """Get the airline's check-in link, from 48 hours to 1 hour before departure."""
    return check_in.open_check_in(get_current_user().agency_id, booking_id, json.part_index)


@blueprint.cli.command("sync")
def sync_airlines() -> None:
    """Fill the airline catalogue from the flight suppliers."""
    airline_count = airlines.sync_airlines()
    if not airline_count:
        raise click.ClickException("no supplier returned an airline catalogue")
    click.echo(f"Stored {airline_count} airlines.")
