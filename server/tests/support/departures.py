from safardesk.inventory.departures.importer import parse_departures, save_departures
from safardesk.products.flights.airlines import save_airlines
from safardesk.products.flights.schemas import AirlineCatalogItem

DEPARTURE_ROW = {
    "Flight": "6E 2114",
    "From": "DEL",
    "To": "GOI",
    "Date": "10/03/2027",
    "Departure": "06:15",
    "Arrival": "08:50",
    "Fare type": "Series",
    "Seats": "10",
    "Net": "4500",
    "Commission": "250",
    "Cabin baggage": "7",
    "Check-in baggage": "15",
    "Penalty": "3000",
    "Sale cutoff": "24",
    "PNR": "K7XQ2M",
}


def create_airline():
    save_airlines([AirlineCatalogItem(code="6E", name="IndiGo")])


def create_csv(*changes, delimiter=";"):
    """Return a file with one DEPARTURE_ROW for each mapping of changed cells."""
    rows = [DEPARTURE_ROW | cells for cells in changes or [{}]]
    return "\n".join(delimiter.join(cells) for cells in [rows[0], *(row.values() for row in rows)])


def create_departure(cells=None):
    create_airline()
    [departure] = parse_departures(create_csv(cells or {}).encode())
    save_departures([departure])
    return departure
