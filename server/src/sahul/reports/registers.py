"""The layout of the muster roll and the wage register."""

from collections.abc import Sequence
from datetime import timedelta

from sahul.attendance.models import Mark
from sahul.core.clock import count_days, get_india_date
from sahul.core.translation import Language, format_date, translate
from sahul.payments.models import PaymentStatus
from sahul.payments.receipt_rendering import format_period
from sahul.reports.queries import ReportRow, SiteReport
from sahul.reports.spreadsheet import CellValue, Column, Table, render_workbook

_DAY_VALUES = {Mark.PRESENT: 1, Mark.HALF: 0.5, Mark.ABSENT: 0}


def _build_table(
    report: SiteReport,
    language: Language,
    name_key: str,
    columns: Sequence[Column],
    rows: Sequence[tuple[ReportRow, Sequence[CellValue]]],
    note: str | None = None,
) -> Table:
    """Put the worker's name and work in front of `columns` and of each row's values."""
    period = format_period(language, report.start_date, report.end_date)
    return Table(
        name=translate(language, name_key),
        subtitle=f"{report.site_name}, {period}",
        columns=[
            Column(translate(language, "report.worker"), width=26),
            Column(translate(language, "receipt.work")),
            *columns,
        ],
        rows=[
            [
                row.worker_name or translate(language, "common.formerUser"),
                translate(language, f"skill.{row.booking.role}"),
                *values,
            ]
            for row, values in rows
        ],
        total_label=translate(language, "report.total"),
        note=note,
    )


def _build_day_column(title: str, width: int = 10) -> Column:
    return Column(title, width, has_total=True)


def _build_money_column(title: str) -> Column:
    return Column(title, width=16, is_money=True, has_total=True)


def _sum_days(row: ReportRow) -> float:
    return sum(_DAY_VALUES[mark] for mark in row.marks.values())


def render_muster_roll(report: SiteReport, language: Language) -> bytes:
    days = [
        report.start_date + timedelta(days=index)
        for index in range(count_days(report.start_date, report.end_date))
    ]
    columns = [
        _build_day_column(translate(language, "report.paidDays")),
        *(_build_day_column(format_date(language, day, "d\nMMM"), width=6) for day in days),
    ]
    rows = [
        (
            row,
            [
                _sum_days(row),
                *(_DAY_VALUES[row.marks[day]] if day in row.marks else None for day in days),
            ],
        )
        for row in report.rows
    ]
    legend = translate(language, "report.legend")
    return render_workbook(
        _build_table(report, language, "report.musterRoll", columns, rows, note=legend)
    )


def _list_wage_values(row: ReportRow) -> list[CellValue]:
    return [
        row.booking.rate_per_day,
        row.count_marks(Mark.PRESENT),
        row.count_marks(Mark.HALF),
        round(row.booking.rate_per_day * _sum_days(row)),
        row.sum_payments(PaymentStatus.PAID),
        row.sum_payments(PaymentStatus.PENDING),
        row.booking.amount_due,
        row.booking.advance_amount,
    ]


def _build_wage_table(report: SiteReport, language: Language) -> Table:
    columns = [
        Column(translate(language, "receipt.rate"), is_money=True),
        _build_day_column(translate(language, "receipt.fullDays")),
        _build_day_column(translate(language, "receipt.halfDays")),
        _build_money_column(translate(language, "report.earned")),
        _build_money_column(translate(language, "report.paid")),
        _build_money_column(translate(language, "report.pending")),
        _build_money_column(translate(language, "report.dueToday")),
        _build_money_column(translate(language, "report.advanceToday")),
    ]
    rows = [(row, _list_wage_values(row)) for row in report.rows]
    return _build_table(report, language, "report.wageRegister", columns, rows)


def _build_payment_table(report: SiteReport, language: Language) -> Table:
    columns = [
        Column(translate(language, "receipt.date")),
        _build_money_column(translate(language, "report.amount")),
        Column(translate(language, "receipt.method")),
        Column(translate(language, "receipt.number"), width=26),
    ]
    rows: list[tuple[ReportRow, list[CellValue]]] = [
        (
            row,
            [
                get_india_date(payment.created_at),
                payment.amount,
                translate(language, f"method.{payment.method}"),
                payment.receipt_no,
            ],
        )
        for row in report.rows
        for payment in row.payments
        if payment.status == PaymentStatus.PAID
    ]
    return _build_table(report, language, "report.payments", columns, rows)


def render_wage_register(report: SiteReport, language: Language) -> bytes:
    return render_workbook(
        _build_wage_table(report, language), _build_payment_table(report, language)
    )
