"""The columns of a departures file, and how each cell is read."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, time, timedelta
from typing import Any

from safardesk.inventory.cells import parse_count, parse_date, parse_date_and_time, parse_rupees, parse_time
from safardesk.inventory.departures.models import BLOCK_FARE_TYPES
from safardesk.products.flights.airports import get_airports
from safardesk.products.flights.schemas import FareType


def parse_flight(text: str) -> tuple[str, str]:
    """Return the airline's code and the flight's number."""
    # Excel reads `6E205` as a number, and writes it as `6.00E+205`.
    flight = re.sub(r"^([0-9])(?:[.,]0+)?E\+", r"\1E", text.upper())
    match = re.fullmatch(r"([A-Z][A-Z0-9]|[0-9][A-Z])[ -]*0*([1-9][0-9]{0,3})", flight)
    if match is None:
        raise ValueError("is not a flight number, such as 6E 2114")
    return match[1], match[2]


def parse_airport(text: str) -> str:
    if text.upper() not in get_airports():
        raise ValueError("is not an airport's three-letter code, such as DEL")
    return text.upper()


def parse_fare_type(text: str) -> FareType:
    letters = re.sub(r"[^a-z]", "", text.lower()).removesuffix("fare")
    for fare_type in BLOCK_FARE_TYPES:
        if letters in (fare_type.replace("_", ""), fare_type.replace("_", "").removesuffix("d")):
            return fare_type
    raise ValueError("is not Series, Pre-purchased or Group")


def parse_weight_kg(text: str) -> int:
    return 0 if text.lower() in ("nil", "none") else parse_count(text, unit_pattern=r"kgs?\.?")


def parse_penalty(text: str) -> int | None:
    is_non_refundable = re.sub(r"[^a-z0-9%]", "", text.lower()) in ("nonrefundable", "nr", "100%")
    return None if is_non_refundable else parse_rupees(text)


def parse_sale_cutoff(text: str) -> timedelta | tuple[date, time | None]:
    """Return the time before departure, or a local date with an optional time."""
    if match := re.fullmatch(r"([0-9]{1,3})(?:[.,]0+)? ?(h|hrs?|hours?|days?)?( before)?", text.lower()):
        return timedelta(hours=int(match[1]) * (24 if (match[2] or "").startswith("day") else 1))
    return parse_date_and_time(text)


def parse_pnr(text: str) -> str:
    if not re.fullmatch(r"[A-Z0-9]{5,8}", text.upper()):
        raise ValueError("is not a PNR of 5 to 8 letters and digits")
    return text.upper()


def parse_terminal(text: str) -> str:
    match = re.fullmatch(r"(?:TERMINAL|T)? ?([A-Z0-9]{1,3})", text.upper())
    if match is None:
        raise ValueError("is not a terminal, such as 1 or T3")
    return match[1]


@dataclass(frozen=True)
class Column:
    heading: str
    parse: Callable[[str], Any]
    example: str
    aliases: tuple[str, ...] = ()
    is_required: bool = True


COLUMNS = [
    Column("Flight", parse_flight, "6E 2114", ("Flight no", "Flight number")),
    Column("From", parse_airport, "DEL", ("Origin",)),
    Column("To", parse_airport, "GOI", ("Destination",)),
    Column("Date", parse_date, "25/12/2027", ("Departure date", "Travel date", "Dep date")),
    Column("Departure", parse_time, "06:15", ("Departure time", "Dep time", "Dep", "Departs", "ETD")),
    Column("Arrival", parse_time, "08:50", ("Arrival time", "Arr time", "Arr", "Arrives", "ETA")),
    Column("Fare type", parse_fare_type, "Series"),
    Column("Seats", parse_count, "20", ("Seat count", "No of seats")),
    Column("Net", parse_rupees, "4500", ("Net fare", "Net price")),
    Column("Commission", parse_rupees, "250", ("Comm",)),
    Column("Cabin baggage", parse_weight_kg, "7 kg", ("Cabin bag", "Hand baggage")),
    Column("Check-in baggage", parse_weight_kg, "15 kg", ("Check-in bag", "Baggage")),
    Column("Penalty", parse_penalty, "Non-refundable", ("Cancellation penalty", "Cancellation fee")),
    Column("Sale cutoff", parse_sale_cutoff, "24 hours", ("Cutoff",)),
    Column("PNR", parse_pnr, "K7XQ2M", ("Airline PNR",)),
    Column("Infant net", parse_rupees, "1750", ("Infant fare",), is_required=False),
    Column("Departure terminal", parse_terminal, "1", is_required=False),
    Column("Arrival terminal", parse_terminal, "", is_required=False),
]
