"""Departures as text, for the admin console and the import command."""

from collections.abc import Callable
from zoneinfo import ZoneInfo

from safardesk.core.money import format_paise
from safardesk.inventory.departures.models import Departure
from safardesk.products.flights.airports import get_airports


def format_times(departure: Departure) -> str:
    day_offset = (departure.arrival_time.date() - departure.departure_date).days
    times = f"{departure.departure_time:%a, %d %b %Y, %H:%M} – {departure.arrival_time:%H:%M}"
    return f"{times} {day_offset:+}" if day_offset else times


def format_sale_cutoff(departure: Departure) -> str:
    zone = ZoneInfo(get_airports()[departure.origin].time_zone)
    return f"{departure.sale_closes_at.astimezone(zone):%d %b %Y, %H:%M}"


def format_optional_paise(amount_paise: int | None, fallback: str) -> str:
    return fallback if amount_paise is None else format_paise(amount_paise)


DEPARTURE_CELLS: dict[str, Callable[[Departure], str]] = {
    "Flight": lambda row: f"{row.airline_code} {row.flight_no}",
    "Route": lambda row: f"{row.origin}–{row.destination}",
    "Local times": format_times,
    "Fare type": lambda row: row.fare_type.replace("_", "-").capitalize(),
    "PNR": lambda row: row.pnr,
    "Net": lambda row: format_paise(row.net_paise),
    "Seats": lambda row: str(row.seat_count),
    "Commission": lambda row: format_paise(row.commission_paise),
    "Baggage": lambda row: f"{row.cabin_bag_kg} + {row.checkin_bag_kg} kg",
    "Penalty": lambda row: format_optional_paise(row.penalty_paise, "Non-refundable"),
    "Infant net": lambda row: format_optional_paise(row.infant_net_paise, "Not sold"),
    "Sale cutoff": format_sale_cutoff,
}
