from typing import Any
from uuid import UUID

from flask import Response, send_file, url_for
from flask_admin import expose
from markupsafe import Markup
from sqlalchemy import SQLColumnExpression
from wtforms import DateTimeLocalField, IntegerField
from wtforms.validators import InputRequired, NumberRange

from safardesk.admin.cells import render_link, render_state
from safardesk.admin.forms import ReasonForm, RupeesField
from safardesk.admin.records import Action, RecordView
from safardesk.core.clock import get_now
from safardesk.core.database import get_row
from safardesk.inventory.departures import updates
from safardesk.inventory.departures.models import Departure
from safardesk.inventory.departures.name_list import export_name_list
from safardesk.inventory.departures.preview import DEPARTURE_CELLS
from safardesk.inventory.departures.stock import count_sold_seats

LIST_HEADINGS = ["Flight", "Route", "Local times", "Fare type", "PNR", "Net"]
LOCAL_TIME_FORMAT = "%Y-%m-%dT%H:%M"


class RetimeForm(ReasonForm):
    departure_time = DateTimeLocalField("Departure, local time", [InputRequired()], format=LOCAL_TIME_FORMAT)
    arrival_time = DateTimeLocalField("Arrival, local time", [InputRequired()], format=LOCAL_TIME_FORMAT)


class StockForm(ReasonForm):
    seat_count = IntegerField("Seats", [InputRequired(), NumberRange(0, 999)])
    net_paise = RupeesField("Net per seat")
    commission_paise = RupeesField("Commission per seat")


def is_not_cancelled(departure: Departure) -> bool:
    return departure.cancelled_at is None


def render_sale_state(departure: Departure) -> Markup:
    if departure.cancelled_at:
        return render_state("cancelled")
    return render_state("active" if departure.sale_closes_at > get_now() else "sale_closed")


class DepartureView(RecordView[Departure]):
    title = "Departures"
    slug = "departures"
    model = Departure
    search_hint = "Flight, airport or PNR"
    columns = {
        **{heading: DEPARTURE_CELLS[heading] for heading in LIST_HEADINGS},
        "Sold": lambda row: f"{count_sold_seats([row.id])[row.id]} of {row.seat_count}",
        "State": render_sale_state,
    }
    details = {
        **{heading: cell for heading, cell in DEPARTURE_CELLS.items() if heading not in LIST_HEADINGS},
        "Name list": lambda row: render_link("Download XLSX", url_for(".download_name_list", row_id=row.id)),
    }
    actions = [
        Action(
            "retime",
            "Retime",
            lambda row, form: updates.retime_departure(
                row.id, form.departure_time.data, form.arrival_time.data
            ),
            form_class=RetimeForm,
            is_available=is_not_cancelled,
            description="Every booking on this departure gets the new times.",
            is_prefilled=True,
        ),
        Action(
            "edit",
            "Change seats or price",
            lambda row, form: updates.update_departure_stock(
                row.id,
                seat_count=form.seat_count.data,
                net_paise=form.net_paise.data,
                commission_paise=form.commission_paise.data,
            ),
            form_class=StockForm,
            is_available=is_not_cancelled,
            description="Seats that are already held or sold keep their price.",
            is_prefilled=True,
        ),
        Action(
            "cancel",
            "Cancel departure",
            lambda row, _form: updates.cancel_departure(row.id),
            is_available=is_not_cancelled,
            description="Stops the sale. Every booking on this departure is cancelled and refunded in full.",
            is_destructive=True,
        ),
    ]

    def list_search_columns(self) -> list[SQLColumnExpression[Any]]:
        flight = Departure.airline_code + " " + Departure.flight_no
        return [flight, Departure.origin, Departure.destination, Departure.pnr]

    @expose("/<uuid:row_id>/name-list")
    def download_name_list(self, row_id: UUID) -> Response:
        departure = get_row(Departure, row_id)
        file_name = (
            f"{departure.airline_code}{departure.flight_no}-{departure.departure_date}-{departure.pnr}.xlsx"
        )
        return send_file(export_name_list(departure), as_attachment=True, download_name=file_name)
