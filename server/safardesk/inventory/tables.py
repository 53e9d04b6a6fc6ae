"""Reads a CSV or XLSX file into rows of text under known column names."""

import csv
import io
import re
import zipfile
from collections.abc import Collection, Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import islice

from charset_normalizer import from_bytes
from openpyxl import load_workbook

from safardesk.core.fields import collapse_whitespace

MAX_FILE_BYTES = 5 * 1024 * 1024
FILE_TOO_LARGE_MESSAGE = "The file is larger than 5 MB. Split it into smaller files."
MAX_UNZIPPED_BYTES = 100 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 60
MAX_CELL_LENGTH = 200
HEADER_SEARCH_ROW_COUNT = 30
DELIMITERS = ",;\t|"
XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x1a\u200b-\u200f\ufeff]")

Grid = Iterator[list[str]]


class TableError(Exception):
    """The file as a whole cannot be read. The message is shown to the admin user."""


@dataclass(frozen=True)
class TableRow:
    # As the spreadsheet numbers it, from 1.
    number: int
    cells: dict[str, str]


def read_table(
    data: bytes, aliases: Mapping[str, Collection[str]], required: Collection[str]
) -> list[TableRow]:
    """Return the non-blank rows below the header. `aliases` lists other headings of each column."""
    if len(data) > MAX_FILE_BYTES:
        raise TableError(FILE_TOO_LARGE_MESSAGE)
    if data.startswith(XLS_SIGNATURE):
        raise TableError("The file is an old or password-protected workbook. Save it as XLSX or CSV.")
    names = {
        _normalize_heading(heading): name for name, others in aliases.items() for heading in (name, *others)
    }
    grids = _open_sheets(data) if data.startswith(XLSX_SIGNATURE) else _open_delimited_grids(data)

    best_columns: list[str | None] = []
    tables = []
    for grid in grids:
        for row_number, cells in enumerate(islice(grid, HEADER_SEARCH_ROW_COUNT), start=1):
            columns = [names.get(_normalize_heading(cell)) for cell in cells]
            if set(required) <= set(columns):
                tables.append(_read_rows(grid, columns, row_number, names))
                break
            best_columns = max(best_columns, columns, key=lambda candidate: len(set(candidate)))
    if not tables:
        missing_names = ", ".join(name for name in required if name not in best_columns)
        raise TableError(f"No header row has all the columns. Missing: {missing_names}.")
    if sum(map(bool, tables)) > 1:
        raise TableError("More than one sheet has rows to import. Upload one sheet at a time.")
    if not any(tables):
        raise TableError("The file has a header but no rows.")
    return max(tables, key=len)


def _read_rows(
    grid: Grid, columns: list[str | None], header_number: int, names: dict[str, str]
) -> list[TableRow]:
    for name in filter(None, columns):
        if columns.count(name) > 1:
            raise TableError(f"Row {header_number} has more than one “{name}” column.")
    rows = []
    for row_number, cells in enumerate(grid, start=header_number + 1):
        if any(cells[len(columns) :]):
            raise TableError(
                f"Row {row_number} has more cells than the header. Put an amount with a comma in quotes."
            )
        is_repeated_header = any(cells) and names.get(_normalize_heading(cells[0]), "") == columns[0]
        if any(cells) and not is_repeated_header:
            rows.append(
                TableRow(row_number, {name: cell for name, cell in zip(columns, cells, strict=False) if name})
            )
        if len(rows) > MAX_ROW_COUNT:
            raise TableError("The file has more than 20,000 rows. Split it into smaller files.")
    return rows


def _normalize_heading(heading: str) -> str:
    """Drop case, punctuation and a unit in brackets: `Net Fare (₹)` becomes `netfare`."""
    return re.sub(r"\(.*\)|[^a-z0-9]", "", heading.lower())


def _clean_cells(texts: Iterable[str]) -> list[str]:
    return [collapse_whitespace(INVISIBLE_CHARACTERS.sub("", text[:MAX_CELL_LENGTH])) for text in texts]


def _open_delimited_grids(data: bytes) -> list[Grid]:
    """Return the file under each delimiter. The right one is that under which the header matches."""
    match = from_bytes(data, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if match is None:
        raise TableError("The file is not readable text. Save it as XLSX or as CSV (UTF-8).")
    return [_read_delimited_grid(str(match), delimiter) for delimiter in DELIMITERS]


def _read_delimited_grid(text: str, delimiter: str) -> Grid:
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    try:
        for cells in reader:
            yield _clean_cells(cells)
    except csv.Error as error:
        raise TableError(f"Row {reader.line_num} cannot be read: {error}. Check its quotes.") from error


def _open_sheets(data: bytes) -> list[Grid]:
    try:
        with zipfile.ZipFile(io.BytesIO(data)) as archive:
            if sum(member.file_size for member in archive.infolist()) > MAX_UNZIPPED_BYTES:
                raise TableError("The workbook is too large once unpacked. Split it into smaller files.")
        workbook = load_workbook(io.BytesIO(data), read_only=True, data_only=True)
    except TableError:
        raise
    except Exception as error:  # openpyxl has no common exception for a damaged file.
        raise TableError("The workbook is damaged or not XLSX. Save it again as XLSX or CSV.") from error
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    return [
        _read_sheet_grid(
            sheet.iter_rows(max_row=10 * MAX_ROW_COUNT, max_col=MAX_COLUMN_COUNT, values_only=True)
        )
        for sheet in sheets
    ]


def _read_sheet_grid(rows: Iterable[Iterable[object]]) -> Grid:
    try:
        for values in rows:
            yield _clean_cells(_format_cell(value) for value in values)
    except Exception as error:
        raise TableError("The workbook is damaged. Save it again as XLSX or CSV.") from error


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        return f"{value:%Y-%m-%d}" if value.time() == time.min else f"{value:%Y-%m-%d %H:%M}"
    if isinstance(value, date | time | timedelta):
        return str(value).partition(".")[0]
    # Excel keeps 15 significant digits, so this drops the error of a binary fraction.
    return f"{value:.15g}" if isinstance(value, float) else str(value)
