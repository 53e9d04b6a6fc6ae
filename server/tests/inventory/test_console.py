import re
from datetime import UTC, datetime
from io import BytesIO

import pytest

from tests.support.api import get_json
from tests.support.console import open_console
from tests.support.departures import create_airline, create_csv, create_departure

UPLOAD_PATH = "/admin/departure-import/"


@pytest.fixture(autouse=True)
def console(time_machine):
    time_machine.move_to(datetime(2027, 2, 1, tzinfo=UTC))
    create_airline()
    return open_console()


def upload_text(console, text):
    return console.submit(UPLOAD_PATH, file=(BytesIO(text.encode()), "departures.csv"))


def test_preview_shows_the_rows_and_imports_nothing(console):
    assert "Wed, 10 Mar 2027, 06:15 – 08:50" in upload_text(console, create_csv()).text
    assert "K7XQ2M" not in console.get("/admin/departures/").text


def test_confirmed_preview_lists_the_departure(console):
    preview = upload_text(console, create_csv())

    assert "0 of 10" in console.submit(preview.request.path).text


def test_refused_file_shows_the_row_and_column(console):
    assert "Row 2, Seats: “ten”" in upload_text(console, create_csv({"Seats": "ten"})).text


def test_oversized_upload_names_the_limit(console):
    assert "larger than 5 MB" in upload_text(console, "x" * 6_000_000).text


def test_template_is_a_valid_file(console):
    assert (
        "Departures: <strong>1</strong>"
        in upload_text(console, console.get(f"{UPLOAD_PATH}template.csv").text).text
    )


def test_departure_page_links_to_its_name_list(console):
    page = console.get(f"/admin/departures/{create_departure().id}")

    response = console.get(re.search(r'href="([^"]+name-list)"', page.text)[1])

    assert response.headers["Content-Disposition"] == "attachment; filename=6E2114-2027-03-10-K7XQ2M.xlsx"


def test_retiming_to_an_arrival_before_the_departure_is_refused(console):
    path = f"/admin/departures/{create_departure().id}/actions/retime"

    page = console.submit(path, departure_time="2027-03-10T09:00", arrival_time="2027-03-10T08:00")

    assert "the arrival must be after the departure" in page.text


def test_added_airline_reaches_the_api(console, client):
    console.submit("/admin/airlines/actions/add", code="zz", name="Zed Air", phone="+91 00000 00001")

    assert get_json(client.get("/airlines"))["items"][1] == {
        "code": "ZZ",
        "name": "Zed Air",
        "countryName": None,
        "phone": "+91 00000 00001",
        "checkInUrl": None,
    }
