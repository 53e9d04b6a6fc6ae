"""Imports departures from a CSV or XLSX file: every row, or none."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from safardesk.core.clock import get_now
from safardesk.core.concurrency import run_in_native_thread
from safardesk.core.errors import ApiError
from safardesk.extensions import db
from safardesk.inventory.departures.columns import COLUMNS
from safardesk.inventory.departures.models import Departure, convert_to_instant
from safardesk.inventory.departures.updates import MAX_FLIGHT_DURATION
from safardesk.inventory.tables import TableError, TableRow, read_table
from safardesk.products.flights.models import Airline

INSERT_BATCH_SIZE = 250

DepartureKey = tuple[str, str, datetime, str]


class ImportRefusedError(ApiError):
    code = "import_refused"

    def __init__(self, problems: list[str]) -> None:
        super().__init__(problems[0].removesuffix("."))
        self.problems = problems


@dataclass(frozen=True)
class CellProblem:
    heading: str
    cause: str

    def describe(self, row: TableRow) -> str:
        text = row.cells.get(self.heading)
        return f"Row {row.number}, {self.heading}: {f'“{text}”' if text else 'the cell'} {self.cause}."


def parse_departures(data: bytes) -> list[Departure]:
    """Return unsaved departures, or raise ImportRefusedError with every problem."""
    airline_codes = set(db.session.scalars(select(Airline.code)))
    upcoming_departures = select(
        Departure.pnr, Departure.flight_no, Departure.departure_time, Departure.fare_type
    )
    earliest_time = get_now().replace(tzinfo=None) - timedelta(days=1)
    existing_keys = {
        tuple(row)
        for row in db.session.execute(upcoming_departures.where(Departure.departure_time > earliest_time))
    }
    db.session.commit()
    return run_in_native_thread(_parse_file, data, airline_codes, existing_keys)


def save_departures(departures: list[Departure]) -> None:
    """Insert in batches. Other requests of a gevent worker run between them, unlike in one large flush."""
    try:
        for start_index in range(0, len(departures), INSERT_BATCH_SIZE):
            db.session.add_all(departures[start_index : start_index + INSERT_BATCH_SIZE])
            db.session.flush()
        db.session.commit()
    except IntegrityError as error:
        db.session.rollback()
        raise ImportRefusedError(["Some of these departures were imported a moment ago."]) from error


def _parse_file(data: bytes, airline_codes: set[str], existing_keys: set[DepartureKey]) -> list[Departure]:
    aliases = {column.heading: column.aliases for column in COLUMNS}
    try:
        rows = read_table(data, aliases, [column.heading for column in COLUMNS if column.is_required])
    except TableError as error:
        raise ImportRefusedError([str(error)]) from error

    locations = dict.fromkeys(existing_keys, "the inventory")
    departures, messages = [], []
    for row in rows:
        values, problems = _parse_cells(row)
        if not problems:
            departure = _build_departure(values)
            problems = _check_departure(departure, airline_codes)
            key = (departure.pnr, departure.flight_no, departure.departure_time, departure.fare_type)
            if key in locations:
                problems.append(
                    CellProblem("PNR", f"is already in {locations[key]} with this flight and time")
                )
            locations[key] = f"row {row.number}"
            departures.append(departure)
        messages += [problem.describe(row) for problem in problems]
    if messages:
        raise ImportRefusedError(messages)
    return departures


def _parse_cells(row: TableRow) -> tuple[dict[str, Any], list[CellProblem]]:
    values, problems = {}, []
    for column in COLUMNS:
        text = row.cells.get(column.heading, "")
        try:
            if not text and column.is_required:
                raise ValueError("is empty")
            is_blank = not column.is_required and text.lower() in ("", "-", "na", "n/a")
            values[column.heading] = None if is_blank else column.parse(text)
        except ValueError as error:
            problems.append(CellProblem(column.heading, str(error)))
    return values, problems


def _build_departure(values: dict[str, Any]) -> Departure:
    departure_time = datetime.combine(values["Date"], values["Departure"])
    departs_at = convert_to_instant(departure_time, values["From"])
    # The row has no arrival date. It is the first day on which the local time follows the departure.
    arrival_times = (
        datetime.combine(values["Date"] + timedelta(days=day), values["Arrival"]) for day in range(-2, 4)
    )
    return Departure(
        airline_code=values["Flight"][0],
        flight_no=values["Flight"][1],
        origin=values["From"],
        destination=values["To"],
        departure_time=departure_time,
        arrival_time=next(
            item for item in arrival_times if convert_to_instant(item, values["To"]) > departs_at
        ),
        departure_terminal=values["Departure terminal"],
        arrival_terminal=values["Arrival terminal"],
        fare_type=values["Fare type"],
        seat_count=values["Seats"],
        net_paise=values["Net"],
        commission_paise=values["Commission"],
        penalty_paise=values["Penalty"],
        infant_net_paise=values["Infant net"],
        cabin_bag_kg=values["Cabin baggage"],
        checkin_bag_kg=values["Check-in baggage"],
        sale_closes_at=_resolve_sale_cutoff(values["Sale cutoff"], departs_at, values["From"]),
        pnr=values["PNR"],
    )


def _resolve_sale_cutoff(
    cutoff: timedelta | tuple[date, time | None], departs_at: datetime, origin: str
) -> datetime:
    """A date without a time closes the sale as that day begins."""
    if isinstance(cutoff, timedelta):
        return departs_at - cutoff
    return convert_to_instant(datetime.combine(cutoff[0], cutoff[1] or time.min), origin)


def _check_departure(departure: Departure, airline_codes: set[str]) -> list[CellProblem]:
    departs_at, now = departure.departs_at, get_now()
    checks = [
        (
            departure.airline_code in airline_codes,
            "Flight",
            "has an airline that is not on the Airlines page",
        ),
        (departure.origin != departure.destination, "To", "is the same as From"),
        (departs_at > now, "Date", "is in the past (the day comes first)"),
        (
            departure.arrives_at - departs_at <= MAX_FLIGHT_DURATION,
            "Arrival",
            "makes the flight over 20 hours long",
        ),
        (departure.seat_count > 0, "Seats", "must be at least 1"),
        (departure.net_paise > 0, "Net", "must be above zero"),
        (departure.commission_paise <= departure.net_paise // 2, "Commission", "is more than half of Net"),
        (departure.sale_closes_at <= departs_at, "Sale cutoff", "is after the departure"),
        (departure.sale_closes_at > now or departs_at <= now, "Sale cutoff", "has already passed"),
    ]
    return [CellProblem(heading, cause) for is_valid, heading, cause in checks if not is_valid]
