"""Writes rows to an XLSX file in which text stays text."""

from base64 import b64encode
from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO

from xlsxwriter import Workbook

from safardesk.core.clock import INDIA_ZONE
from safardesk.core.concurrency import run_in_native_thread
from safardesk.core.errors import ApiError
from safardesk.core.schema import Schema

MAX_ROW_COUNT = 100_000

Cell = str | Decimal | date | None


class SpreadsheetResponse(Schema):
    file_name: str
    base64: str


def convert_to_rupees(amount_paise: int | None) -> Decimal | None:
    return None if amount_paise is None else Decimal(amount_paise) / 100


def _write_workbook(column_widths: dict[str, int], rows: Sequence[Sequence[Cell]]) -> bytes:
    output = BytesIO()
    with Workbook(output, {"constant_memory": True, "remove_timezone": True}) as workbook:
        sheet = workbook.add_worksheet()
        heading_format = workbook.add_format({"bold": True, "bg_color": "#1A1A2E", "font_color": "#FFFFFF"})
        amount_format = workbook.add_format({"num_format": "#,##0.00"})
        time_format = workbook.add_format({"num_format": "dd mmm yyyy hh:mm", "align": "left"})
        date_format = workbook.add_format({"num_format": "dd mmm yyyy", "align": "left"})
        sheet.freeze_panes(1, 0)
        for column_index, (heading, width) in enumerate(column_widths.items()):
            sheet.set_column(column_index, column_index, width)
            sheet.write_string(0, column_index, heading, heading_format)
        for row_index, row in enumerate(rows, start=1):
            for column_index, cell in enumerate(row):
                if isinstance(cell, str):
                    # `write` would store a value that starts with = as a formula.
                    sheet.write_string(row_index, column_index, cell)
                elif isinstance(cell, Decimal):
                    sheet.write_number(row_index, column_index, cell, amount_format)
                elif isinstance(cell, datetime):
                    sheet.write_datetime(row_index, column_index, cell.astimezone(INDIA_ZONE), time_format)
                elif isinstance(cell, date):
                    sheet.write_datetime(row_index, column_index, cell, date_format)
    return output.getvalue()


def build_spreadsheet(
    file_name: str, column_widths: dict[str, int], rows: Sequence[Sequence[Cell]]
) -> SpreadsheetResponse:
    if len(rows) > MAX_ROW_COUNT:
        raise ApiError(f"date range has more than {MAX_ROW_COUNT} rows", code="export_too_large")
    content = run_in_native_thread(_write_workbook, column_widths, rows)
    return SpreadsheetResponse(file_name=file_name, base64=b64encode(content).decode())
