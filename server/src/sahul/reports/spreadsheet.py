"""Writes a table to a worksheet, ready to read on a phone and to print."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Alignment, Border, Font, PatternFill, Side
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.properties import PageSetupProperties
from openpyxl.worksheet.worksheet import Worksheet

from sahul.core.types import PAISE_PER_RUPEE

CellValue = str | float | date | None

# Excel has no pattern for Indian grouping, so crores and lakhs get their own sections.
_RUPEE_FORMAT = r'[>=10000000]"₹"##\,##\,##\,##0.00;[>=100000]"₹"##\,##\,##0.00;"₹"#,##0.00'
_DATE_FORMAT = "dd/mm/yyyy"
_HEADER_ROW = 4
_MAX_SHEET_NAME_LENGTH = 31
_LINE = Side(style="thin", color="FFD1D5DB")
_BORDER = Border(left=_LINE, right=_LINE, top=_LINE, bottom=_LINE)
_BOLD = Font(bold=True)


@dataclass(frozen=True)
class Column:
    title: str
    width: int = 14
    # The values of a money column are paise, and are written as rupees.
    is_money: bool = False
    has_total: bool = False


@dataclass(frozen=True)
class Table:
    name: str
    subtitle: str
    columns: Sequence[Column]
    rows: Sequence[Sequence[CellValue]]
    total_label: str
    note: str | None = None


def _write_value(sheet: Worksheet, row: int, column: int, value: CellValue) -> None:
    cell = sheet.cell(row, column, value)
    if isinstance(value, str):
        # openpyxl would store "=…" as a formula; the prefix also keeps it text when edited.
        cell.data_type = "s"
        cell.quotePrefix = True


def _write_row(
    sheet: Worksheet, row: int, columns: Sequence[Column], values: Sequence[CellValue]
) -> None:
    for index, (column, value) in enumerate(zip(columns, values, strict=True), start=1):
        cell = sheet.cell(row, index)
        cell.border = _BORDER
        if column.is_money and isinstance(value, int):
            value = value / PAISE_PER_RUPEE
            cell.number_format = _RUPEE_FORMAT
        elif isinstance(value, date):
            cell.number_format = _DATE_FORMAT
        _write_value(sheet, row, index, value)


def _calculate_totals(table: Table) -> list[CellValue]:
    """Totals are values, since the viewers on phones do not calculate formulas."""
    totals: list[CellValue] = [table.total_label]
    for index, column in enumerate(table.columns[1:], start=1):
        numbers = [value for row in table.rows if isinstance(value := row[index], int | float)]
        totals.append(sum(numbers) if column.has_total else None)
    return totals


def _write_table(sheet: Worksheet, table: Table) -> None:
    for row, text in enumerate((table.name, table.subtitle, table.note), start=1):
        _write_value(sheet, row, 1, text)
    sheet["A1"].font = Font(bold=True, size=14)
    sheet.row_dimensions[1].height = 28

    rows = [[column.title for column in table.columns], *table.rows, _calculate_totals(table)]
    for row, values in enumerate(rows, start=_HEADER_ROW):
        _write_row(sheet, row, table.columns, values)
    for index, column in enumerate(table.columns, start=1):
        sheet.column_dimensions[get_column_letter(index)].width = column.width
        header = sheet.cell(_HEADER_ROW, index)
        header.font = Font(bold=True, color="FFFFFF")
        header.fill = PatternFill("solid", fgColor="D23C0A")
        header.alignment = Alignment(horizontal="center", vertical="center", wrap_text=True)
        sheet.cell(_HEADER_ROW + len(rows) - 1, index).font = _BOLD
    sheet.row_dimensions[_HEADER_ROW].height = 36

    sheet.freeze_panes = f"B{_HEADER_ROW + 1}"
    sheet.print_title_rows = f"{_HEADER_ROW}:{_HEADER_ROW}"
    sheet.page_setup.orientation = "landscape"
    sheet.page_setup.paperSize = sheet.PAPERSIZE_A4
    sheet.page_setup.fitToHeight = 0
    sheet.sheet_properties.pageSetUpPr = PageSetupProperties(fitToPage=True)


def render_workbook(*tables: Table) -> bytes:
    """Return an .xlsx file with one worksheet for each of `tables`."""
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    for table in tables:
        _write_table(workbook.create_sheet(table.name[:_MAX_SHEET_NAME_LENGTH]), table)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
