from datetime import UTC, date, datetime, time
from io import BytesIO

import pytest
from openpyxl import Workbook
from sqlalchemy import func, select

from safardesk.extensions import db
from safardesk.inventory.departures.importer import ImportRefusedError, parse_departures
from safardesk.inventory.departures.models import Departure
from safardesk.inventory.departures.preview import DEPARTURE_CELLS
from tests.support.departures import DEPARTURE_ROW, create_airline, create_csv, create_departure

EXPECTED_CELLS = {
    "Flight": "6E 2114",
    "Route": "DEL–GOI",
    "Local times": "Wed, 10 Mar 2027, 06:15 – 08:50",
    "Fare type": "Series",
    "PNR": "K7XQ2M",
    "Net": "₹4,500",
    "Seats": "10",
    "Commission": "₹250",
    "Baggage": "7 + 15 kg",
    "Penalty": "₹3,000",
    "Infant net": "Not sold",
    "Sale cutoff": "09 Mar 2027, 06:15",
}


@pytest.fixture(autouse=True)
def airline_in_february(time_machine):
    time_machine.move_to(datetime(2027, 2, 1, tzinfo=UTC))
    create_airline()


def read_cells(data):
    [departure] = parse_departures(data)
    return {heading: format_cell(departure) for heading, format_cell in DEPARTURE_CELLS.items()}


def list_problems(data):
    with pytest.raises(ImportRefusedError) as error:
        parse_departures(data)
    return error.value.problems


def count_departures():
    return db.session.scalar(select(func.count(Departure.id)))


def run_import(app, tmp_path, text, *options):
    path = tmp_path / "departures.csv"
    path.write_text(text)
    return app.test_cli_runner().invoke(args=["inventory", "import", str(path), *options])


@pytest.mark.parametrize(
    "data",
    [
        pytest.param(create_csv(delimiter=",").encode(), id="commas"),
        pytest.param(create_csv().encode("utf-8-sig"), id="semicolons and BOM"),
        pytest.param(create_csv(delimiter="\t").encode("utf-16"), id="UTF-16 tabs"),
        pytest.param(f"March series\n\n{create_csv()}\n;;\n\n".encode(), id="title and blank rows"),
        pytest.param(create_csv().upper().replace("\n", "\r\n").encode(), id="upper case and CRLF"),
    ],
)
def test_file_layout_does_not_change_the_result(data):
    assert read_cells(data) == EXPECTED_CELLS


@pytest.mark.parametrize(
    ("heading", "text"),
    [
        ("Net", "₹4,500"),
        ("Net", "Rs. 4,500/-"),
        ("Net", "4500,00"),
        ("Date", "10-Mar-27"),
        ("Date", "2027-03-10"),
        ("Date", "Wednesday, March 10, 2027"),
        ("Departure", "6:15 am"),
        ("Departure", "0615"),
        ("Flight", "6e-2114"),
        ("Check-in baggage", "15 Kgs"),
        ("Sale cutoff", "09/03/2027 06:15"),
        ("Sale cutoff", "1 day"),
    ],
)
def test_cell_spelling_does_not_change_the_result(heading, text):
    assert read_cells(create_csv({heading: text}).encode()) == EXPECTED_CELLS


def test_workbook_with_typed_cells_reads_like_a_csv():
    workbook, output = Workbook(), BytesIO()
    row = DEPARTURE_ROW | {"Date": date(2027, 3, 10), "Departure": time(6, 15), "Seats": 10, "Net": 4500.0}
    for cells in [["March series"], [], list(row), list(row.values())]:
        workbook.active.append(cells)
    workbook.save(output)

    assert read_cells(output.getvalue()) == EXPECTED_CELLS


def test_flight_number_that_excel_made_a_number_is_recovered():
    assert read_cells(create_csv({"Flight": "6.00E+205"}).encode())["Flight"] == "6E 205"


def test_arrival_before_the_departure_time_is_on_the_next_day():
    cells = read_cells(create_csv({"Departure": "23:10", "Arrival": "01:45"}).encode())

    assert cells["Local times"] == "Wed, 10 Mar 2027, 23:10 – 01:45 +1"


@pytest.mark.parametrize(
    ("heading", "text", "cause"),
    [
        ("Date", "03/25/2027", "is not a date with the day first, such as 25/02/2027 or 25 Feb 2027"),
        ("Date", "10/01/2027", "is in the past (the day comes first)"),
        ("Net", "4.500", "is not an amount in rupees, such as 4,500 or 4500.50"),
        ("From", "Delhi", "is not an airport's three-letter code, such as DEL"),
        ("Flight", "ZZ 100", "has an airline that is not on the Airlines page"),
        ("Commission", "2251", "is more than half of Net"),
        ("Sale cutoff", "11/03/2027", "is after the departure"),
    ],
)
def test_invalid_cell_is_refused_with_row_column_and_cause(heading, text, cause):
    assert list_problems(create_csv({heading: text}).encode()) == [f"Row 2, {heading}: “{text}” {cause}."]


def test_missing_column_is_named():
    data = create_csv().replace("PNR", "Notes").encode()

    assert list_problems(data) == ["No header row has all the columns. Missing: PNR."]


def test_unquoted_comma_in_an_amount_is_refused():
    [problem] = list_problems(create_csv({"Net": "4,500"}, delimiter=",").encode())

    assert problem.startswith("Row 2 has more cells than the header")


def test_departure_that_was_already_imported_is_refused():
    create_departure()

    assert list_problems(create_csv().encode()) == [
        "Row 2, PNR: “K7XQ2M” is already in the inventory with this flight and time."
    ]


def test_more_than_20000_rows_are_refused():
    assert list_problems(create_csv(*[{}] * 20_001).encode())[0].startswith(
        "The file has more than 20,000 rows"
    )


def test_file_over_5_mb_is_refused():
    assert list_problems(b"x" * (5 * 1024 * 1024 + 1))[0].startswith("The file is larger than 5 MB")


def test_damaged_workbook_is_refused():
    assert list_problems(b"PK\x03\x04 not a workbook")[0].startswith("The workbook is damaged")


def test_command_imports_every_row(app, tmp_path):
    result = run_import(app, tmp_path, create_csv({}, {"Date": "11/03/2027"}))

    assert (result.output, count_departures()) == ("Departures imported: 2\n", 2)


def test_one_invalid_row_imports_nothing(app, tmp_path):
    result = run_import(app, tmp_path, create_csv({}, {"Date": "11/03/2027", "Seats": "ten"}))

    assert (result.exit_code, count_departures()) == (1, 0)


def test_dry_run_saves_nothing(app, tmp_path):
    result = run_import(app, tmp_path, create_csv(), "--dry-run")

    assert (result.exit_code, count_departures()) == (0, 0)
